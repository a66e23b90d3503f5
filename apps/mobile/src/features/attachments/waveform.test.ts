import { WAVEFORM_BAR_COUNT } from '@alcove/protocol';
import { expect, it } from 'vitest';
import { computeBarLevel, computeLiveWaveform, computeWaveform } from './waveform';

function repeatLevel(level: number, count: number) {
  return Array<number>(count).fill(level);
}

it.each([
  [-Infinity, 0],
  [-160, 0],
  [-25, 64],
  [3, 255],
])('converts %d dB to the level %i', (levelDb, expected) => {
  expect(computeBarLevel(levelDb)).toBe(expected);
});

it.each([2, 1_600])('keeps the shape of a recording with %i levels in each half', (count) => {
  const waveform = computeWaveform([...repeatLevel(0, count), ...repeatLevel(200, count)]);

  const barCount = WAVEFORM_BAR_COUNT / 2;
  expect([...waveform]).toEqual([...repeatLevel(0, barCount), ...repeatLevel(255, barCount)]);
});

it('puts the latest level of a running recording in the last bar', () => {
  expect([...computeLiveWaveform([7, 9])]).toEqual([
    ...repeatLevel(0, WAVEFORM_BAR_COUNT - 2),
    7,
    9,
  ]);
});
