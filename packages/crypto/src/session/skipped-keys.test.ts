import { describe, expect, it } from 'vitest';

import { primitives } from '../../dev/test-support';
import { deriveMessageKey } from './chain';
import { MAX_STORED_SKIPPED_KEYS } from './limits';
import { skipMessages, takeSkippedKey } from './skipped-keys';

const initial = { chain: { epoch: 0, index: 0, key: new Uint8Array(32) }, skippedRanges: [] };

describe('skipMessages', () => {
  it('stores the keys of the last messages of a jump above the storage limit', () => {
    const { skippedRanges } = skipMessages(primitives, initial, MAX_STORED_SKIPPED_KEYS + 10, 0);
    const expectedKey = deriveMessageKey(
      primitives,
      skipMessages(primitives, initial, 10, 0).chain,
    );

    expect(takeSkippedKey(skippedRanges, { epoch: 0, index: 9 })).toBeNull();
    expect(takeSkippedKey(skippedRanges, { epoch: 0, index: 10 })?.messageKey).toEqual(expectedKey);
  });
});

describe('takeSkippedKey', () => {
  it('splits a range around the taken key', () => {
    const { skippedRanges } = skipMessages(primitives, initial, 5, 0);

    expect(takeSkippedKey(skippedRanges, { epoch: 0, index: 1 })?.skippedRanges).toMatchObject([
      { startIndex: 0, endIndex: 1 },
      { startIndex: 2, endIndex: 5 },
    ]);
  });

  it('removes a range with its last key', () => {
    const { skippedRanges } = skipMessages(primitives, initial, 1, 0);

    expect(takeSkippedKey(skippedRanges, { epoch: 0, index: 0 })?.skippedRanges).toEqual([]);
  });
});
