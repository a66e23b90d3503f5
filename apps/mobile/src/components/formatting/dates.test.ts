import { expect, it } from 'vitest';
import { formatTime, formatTimestamp } from './dates';

const NOW = new Date('2027-01-08T00:10').getTime();

it.each([
  ['2027-01-08T00:05', '00:05'],
  ['2027-01-07T23:55', 'Yesterday'],
  ['2027-01-02T12:00', 'Sat'],
  ['2027-01-01T12:00', '1 Jan'],
  ['2026-11-02T12:00', '2 Nov 2026'],
])('formats %s as "%s" just after midnight on 8 January', (localTime, expected) => {
  expect(formatTimestamp(new Date(localTime).getTime(), NOW, 'h23')).toBe(expected);
});

it.each([
  ['2027-01-08T00:05', '12:05\u00a0AM'],
  ['2027-01-08T14:32', '2:32\u00a0PM'],
])('formats %s as "%s" on a 12-hour clock', (localTime, expected) => {
  expect(formatTime(new Date(localTime).getTime(), 'h12')).toBe(expected);
});
