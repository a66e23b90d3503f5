import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_BAR_LEVEL } from '../../features/attachments/waveform';
import { opacities, sizes, useColors } from '../../theme';
import type { BubbleColors } from '../chat/bubble-colors';

interface WaveformProps {
  waveform: Uint8Array;
  /** The part of the bars, from 0 to 1, that is highlighted. */
  fraction: number;
  colors: BubbleColors;
}

export function Waveform({ waveform, fraction, colors }: WaveformProps): ReactElement {
  const themeColors = useColors();
  const playedStyle = { backgroundColor: themeColors[colors.accent] };
  const unplayedStyle = {
    backgroundColor: themeColors[colors.secondary],
    opacity: opacities.pressed,
  };
  return (
    <View aria-hidden style={styles.bars}>
      {Array.from(waveform, (level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            index < fraction * waveform.length ? playedStyle : unplayedStyle,
            { height: (level / MAX_BAR_LEVEL) * sizes.waveformHeight },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: sizes.waveformGap,
    // A touch must be measured against the whole waveform, and not against one bar.
    pointerEvents: 'none',
  },
  bar: { flex: 1, minHeight: sizes.waveformGap },
});
