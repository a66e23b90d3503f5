import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { opacities, sizes, spacing, useColors, type ColorName } from '../theme';

/** Indeterminate progress, centred in the available space. */
export function Spinner({ label = 'Loading' }: { label?: string }): ReactElement {
  const colors = useColors();
  return <ActivityIndicator aria-label={label} color={colors.accentText} style={styles.spinner} />;
}

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
}

export function ProgressBar({
  label,
  fraction,
  color = 'accentText',
}: ProgressBarProps): ReactElement {
  const backgroundColor = useColors()[color];
  const percentage = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
    >
      <View style={[StyleSheet.absoluteFill, styles.track, { backgroundColor }]} />
      <View style={[styles.bar, { backgroundColor, width: `${percentage}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: spacing.lg },
  track: { opacity: opacities.disabled },
  bar: { height: sizes.stripe },
});
