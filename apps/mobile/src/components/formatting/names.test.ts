import { expect, it } from 'vitest';
import { getInitials, isolateText } from './names';

it.each([
  ['front desk', 'FD'],
  ['Night duty editor', 'NE'],
  ['Reception (London)', 'R'],
  ['👩🏽‍⚖️ Counsel', '👩🏽‍⚖️C'],
  ['+1 202 555 0101', ''],
])('gives "%s" the initials "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

it('removes the controls with which text could end its own isolation', () => {
  expect(isolateText('name\u2069\u202E')).toBe('\u2068name\u2069');
});
