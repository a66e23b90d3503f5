import { describe, expect, it } from 'vitest';

import { primitives } from '../../dev/test-support';
import { computeNumericFingerprint, computeSafetyNumber, encodeDigits } from './safety-number';

const local = { accountId: '01', fingerprints: ['aa', 'bb'] };
const peer = { accountId: '02', fingerprints: ['cc'] };
const safetyNumber = computeSafetyNumber(primitives, local, peer);

describe('encodeDigits', () => {
  it.each([
    [[0, 0, 7], '00007'],
    [[0xff, 0xff, 0xff, 0xff, 0xff], '27775'],
  ])('encodes %j as %s', (bytes, expected) => {
    expect(encodeDigits(Uint8Array.from(bytes), 5)).toBe(expected);
  });
});

describe('computeNumericFingerprint', () => {
  it('matches an independently computed value', () => {
    expect(computeNumericFingerprint(primitives, 'ab'.repeat(32))).toBe(
      '257767547648954423582858371864',
    );
  });
});

describe('computeSafetyNumber', () => {
  it('returns 60 digits', () => {
    expect(safetyNumber).toMatch(/^\d{60}$/);
  });

  it('ignores the order of accounts and fingerprints', () => {
    const reordered = { ...local, fingerprints: ['bb', 'aa'] };

    expect(computeSafetyNumber(primitives, peer, reordered)).toBe(safetyNumber);
  });

  it.each([
    ['an added device', { ...peer, fingerprints: ['cc', 'dd'] }],
    ['the account id', { ...peer, accountId: '03' }],
  ])('changes with %s', (_case, changedPeer) => {
    expect(computeSafetyNumber(primitives, local, changedPeer)).not.toBe(safetyNumber);
  });
});
