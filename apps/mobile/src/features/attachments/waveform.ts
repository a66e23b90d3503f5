import { WAVEFORM_BAR_COUNT } from '@alcove/protocol';
import { clamp, mean } from 'es-toolkit/math';

export const MAX_BAR_LEVEL = 255;
/** A quiet room. Anything below it is drawn as silence. */
const SILENCE_DB = -50;

export function computeBarLevel(levelDb: number): number {
  // Speech spans few decibels, and squaring spreads them over the bar's height.
  return Math.round(clamp(1 - levelDb / SILENCE_DB, 0, 1) ** 2 * MAX_BAR_LEVEL);
}

/** Resamples the levels of a whole recording to `WAVEFORM_BAR_COUNT` bars, the highest full. */
export function computeWaveform(levels: readonly number[]): Uint8Array {
  const levelsPerBar = levels.length / WAVEFORM_BAR_COUNT;
  const bars = Array.from({ length: WAVEFORM_BAR_COUNT }, (_, index) =>
    mean(levels.slice(Math.floor(index * levelsPerBar), Math.ceil((index + 1) * levelsPerBar))),
  );
  const peakLevel = Math.max(...bars, 1);
  return Uint8Array.from(bars, (level) => (level / peakLevel) * MAX_BAR_LEVEL);
}

/** The latest levels of a running recording, aligned with the last bar. */
export function computeLiveWaveform(levels: readonly number[]): Uint8Array {
  const latestLevels = levels.slice(-WAVEFORM_BAR_COUNT);
  const waveform = new Uint8Array(WAVEFORM_BAR_COUNT);
  waveform.set(latestLevels, WAVEFORM_BAR_COUNT - latestLevels.length);
  return waveform;
}
