import type { VoiceContent } from '@alcove/protocol';
import { clamp } from 'es-toolkit/math';
import { useRef, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, type GestureResponderEvent } from 'react-native';
import { formatDuration } from '../../components/formatting/quantities';
import type { BubbleColors } from '../chat/bubble-colors';
import { Waveform } from './Waveform';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const ACCESSIBILITY_STEP_MS = 5_000;

interface SeekBarProps {
  content: VoiceContent;
  positionMs: number;
  colors: BubbleColors;
  onSeek: (positionMs: number) => void;
}

/** A waveform that seeks on a tap, or at the end of a drag. */
export function SeekBar({ content, positionMs, colors, onSeek }: SeekBarProps): ReactElement {
  const { durationMs, waveform } = content;
  const touchRef = useRef({ left: 0, width: 1, fraction: 0 });
  const [draggedFraction, setDraggedFraction] = useState<number | null>(null);

  function startDrag(event: GestureResponderEvent): void {
    touchRef.current.left = event.nativeEvent.pageX - event.nativeEvent.locationX;
    updateDrag(event);
  }

  function updateDrag({ nativeEvent }: GestureResponderEvent): void {
    const touch = touchRef.current;
    touch.fraction = clamp((nativeEvent.pageX - touch.left) / touch.width, 0, 1);
    setDraggedFraction(touch.fraction);
  }

  function stepPosition(actionName: string): void {
    const stepMs = actionName === 'increment' ? ACCESSIBILITY_STEP_MS : -ACCESSIBILITY_STEP_MS;
    onSeek(clamp(positionMs + stepMs, 0, durationMs));
  }

  return (
    <Pressable
      role="slider"
      aria-label="Position"
      aria-valuetext={`${formatDuration(positionMs)} of ${formatDuration(durationMs)}`}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => stepPosition(nativeEvent.actionName)}
      onLayout={({ nativeEvent }) => (touchRef.current.width = nativeEvent.layout.width)}
      onPressIn={startDrag}
      onPressMove={updateDrag}
      onPressOut={() => setDraggedFraction(null)}
      onPress={() => onSeek(touchRef.current.fraction * durationMs)}
      style={styles.seekBar}
    >
      <Waveform
        waveform={waveform}
        fraction={draggedFraction ?? positionMs / durationMs}
        colors={colors}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  seekBar: { flex: 1, flexDirection: 'row' },
});
