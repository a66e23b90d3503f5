import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook, maxFontScales, sizes, spacing } from '../theme';
import { Text } from './Text';

/** A small outlined label: an organization or an algorithm. */
export function Tag({ label }: { label: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.tag}>
      <Text
        variant="caption"
        color="textSecondary"
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScales.fixedBox}
      >
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tag: {
    maxWidth: '100%',
    minHeight: sizes.counter,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderWidth: sizes.border,
    borderColor: colors.border,
  },
}));
