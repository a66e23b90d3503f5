import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { maxFontScales, sizes, spacing } from '../../theme';

interface CallHeaderProps {
  status: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function CallHeader({ status, leading, trailing }: CallHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      {leading}
      <Text
        variant="labelSmall"
        color="accentText"
        align="center"
        maxFontSizeMultiplier={maxFontScales.bar}
        style={styles.status}
      >
        {status}
      </Text>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  status: { flex: 1, fontVariant: ['tabular-nums'] },
});
