import { HOUR_MS, MINUTE_MS } from '@alcove/protocol';
import { expect, it } from 'vitest';
import { formatAccuracy, formatCoordinates, formatTimeLeft } from './location-text';

it('formats coordinates with five decimals', () => {
  const position = { latitude: 1e-7, longitude: -77.036375001, accuracyMeters: 5 };

  expect(formatCoordinates(position)).toBe('0.00000, -77.03638');
});

it.each([
  [0.2, 'Accurate to 1 m'],
  [12.4, 'Accurate to 12 m'],
  [999.6, 'Accurate to 1 km'],
  [2440, 'Accurate to 2.4 km'],
])('formats an accuracy of %d meters as "%s"', (accuracyMeters, expected) => {
  expect(formatAccuracy({ latitude: 0, longitude: 0, accuracyMeters })).toBe(expected);
});

it.each([
  [1, '1 min left'],
  [47 * MINUTE_MS + 1, '48 min left'],
  [HOUR_MS - 1, '1 h left'],
  [7 * HOUR_MS + 12 * MINUTE_MS, '7 h 12 min left'],
])('formats %d remaining milliseconds as "%s"', (durationMs, expected) => {
  expect(formatTimeLeft(durationMs)).toBe(expected);
});
