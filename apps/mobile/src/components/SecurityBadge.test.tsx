import { expect, it } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import type { BadgeState } from '../devices/badge-state';
import { SecurityBadge } from './SecurityBadge';

it.each<[BadgeState, string]>([
  ['verified', 'Verified'],
  ['pending', 'Verification pending'],
  ['keyChanged', 'Key changed'],
  ['checking', 'Checking'],
])('gives the %s state the accessible name "%s"', (state, expectedName) => {
  render(<SecurityBadge state={state} />);

  expect(screen.getByRole('img', { name: expectedName })).toBeOnTheScreen();
});
