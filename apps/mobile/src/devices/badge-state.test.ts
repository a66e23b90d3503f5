import { describe, expect, it } from 'vitest';
import { deriveBadgeState, selectLeastTrustedState } from './badge-state';

describe('deriveBadgeState', () => {
  it.each([
    ['checking', 'no list is stored', false, [], []],
    ['checking', "a verified contact's list is out of date", false, ['a'], ['a']],
    ['pending', 'nothing was verified', true, ['a'], []],
    ['verified', 'every active key was verified', true, ['a', 'b'], ['a', 'b']],
    ['verified', 'a verified device has retired', true, ['a'], ['a', 'b']],
    ['keyChanged', 'the key was replaced', true, ['b'], ['a']],
    ['keyChanged', 'an unverified device was added', true, ['a', 'b'], ['a']],
    ['keyChanged', 'a list with a changed key is out of date', false, ['b'], ['a']],
  ])(
    'returns %s when %s',
    (expected, _, isDeviceListCurrent, activeFingerprints, verifiedFingerprints) => {
      expect(
        deriveBadgeState({ isDeviceListCurrent, activeFingerprints, verifiedFingerprints }),
      ).toBe(expected);
    },
  );
});

describe('selectLeastTrustedState', () => {
  it.each([
    ['verified', 'verified', 'verified'],
    ['verified', 'pending', 'pending'],
    ['pending', 'checking', 'checking'],
    ['checking', 'keyChanged', 'keyChanged'],
  ] as const)('gives a group of %s and %s members the badge %s', (first, second, expected) => {
    expect(selectLeastTrustedState([first, second])).toBe(expected);
  });
});
