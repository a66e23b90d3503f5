import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { sizes, spacing, useColors, type ColorName } from '../theme';

interface OutlinedBoxProps extends ViewProps {
  borderColor?: ColorName;
}

export function OutlinedBox({
  borderColor = 'border',
  style,
  ...viewProps
}: OutlinedBoxProps): ReactElement {
  const colors = useColors();
  return <View style={[styles.box, { borderColor: colors[borderColor] }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  box: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: sizes.border,
  },
});
