import { MAX_FILE_SIZE_BYTES } from '@alcove/protocol';
import { expect, it } from 'vitest';
import { formatDuration, formatFileSize } from './quantities';

it.each([
  [0, '0 B'],
  [1_048_575, '1023 KB'],
  [2_202_010, '2.1 MB'],
  [MAX_FILE_SIZE_BYTES, '100 MB'],
])('formats %i bytes as "%s"', (sizeBytes, expected) => {
  expect(formatFileSize(sizeBytes)).toBe(expected);
});

it.each([
  [-1, '0:00'],
  [42_900, '0:42'],
  [760_000, '12:40'],
  [3_723_000, '1:02:03'],
])('formats %i ms as "%s"', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});
