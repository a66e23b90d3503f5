import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatDuration } from '../../components/formatting/quantities';
import { Text } from '../../components/Text';
import { maxFontScales, spacing, type ColorName } from '../../theme';

/** The time beside a waveform. Its width stays the same as it counts. */
export function Duration({
  durationMs,
  color,
}: {
  durationMs: number;
  color: ColorName;
}): ReactElement {
  return (
    <Text
      role="timer"
      variant="bodySmall"
      color={color}
      maxFontSizeMultiplier={maxFontScales.fixedBox}
      style={styles.duration}
    >
      {formatDuration(durationMs)}
    </Text>
  );
}

const styles = StyleSheet.create({
  duration: { paddingLeft: spacing.sm, fontVariant: ['tabular-nums'] },
});
