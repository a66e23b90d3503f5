import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { createStylesHook, sizes, spacing } from '../../theme';

export function EncryptionLabel(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.dot} />
      <Text variant="labelSmall" color="textSecondary" style={styles.label}>
        End-to-end encrypted
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
  },
  dot: { width: sizes.statusDot, height: sizes.statusDot, backgroundColor: colors.accentText },
  label: { flexShrink: 1 },
}));
