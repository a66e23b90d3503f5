// Keys of messages that have not arrived. Expired envelopes leave long gaps and a session is
// serialized for every message, so consecutive keys share one buffer instead of one object each.
import { KEY_BYTES, type CryptoPrimitives } from '../primitives/crypto-primitives';
import { advanceChain, deriveMessageKey, type Chain } from './chain';
import { MAX_STORED_SKIPPED_KEYS, SKIPPED_KEY_LIFETIME_MS } from './limits';

/** The concatenated keys of the messages from `startIndex` up to, but excluding, `endIndex`. */
export interface SkippedRange {
  readonly epoch: number;
  readonly startIndex: number;
  readonly endIndex: number;
  readonly messageKeys: Uint8Array;
  readonly expiresAt: number;
}

/** Oldest first. */
export type SkippedRanges = readonly SkippedRange[];

/** Advances `chain` to `endIndex`, and adds the keys that it passes to `skippedRanges`. */
export function skipMessages(
  primitives: CryptoPrimitives,
  state: { chain: Chain; skippedRanges: SkippedRanges },
  endIndex: number,
  now: number,
): { chain: Chain; skippedRanges: SkippedRanges } {
  let { chain } = state;
  if (endIndex <= chain.index) return state;

  const startIndex = Math.max(chain.index, endIndex - MAX_STORED_SKIPPED_KEYS);
  while (chain.index < startIndex) chain = advanceChain(primitives, chain);

  const messageKeys = new Uint8Array((endIndex - startIndex) * KEY_BYTES);
  while (chain.index < endIndex) {
    messageKeys.set(deriveMessageKey(primitives, chain), (chain.index - startIndex) * KEY_BYTES);
    chain = advanceChain(primitives, chain);
  }

  const expiresAt = now + SKIPPED_KEY_LIFETIME_MS;
  const range = { epoch: chain.epoch, startIndex, endIndex, messageKeys, expiresAt };
  return { chain, skippedRanges: evictOldestKeys([...state.skippedRanges, range]) };
}

/** Returns one message's key and the ranges without it, or `null` if that key is not stored. */
export function takeSkippedKey(
  ranges: SkippedRanges,
  { epoch, index }: { epoch: number; index: number },
): { messageKey: Uint8Array; skippedRanges: SkippedRanges } | null {
  const match = ranges.find(
    (range) => range.epoch === epoch && range.startIndex <= index && index < range.endIndex,
  );
  if (!match) return null;
  const remainders = [
    sliceRange(match, match.startIndex, index),
    sliceRange(match, index + 1, match.endIndex),
  ].filter((range) => countKeys(range) > 0);
  return {
    messageKey: sliceRange(match, index, index + 1).messageKeys,
    skippedRanges: ranges.flatMap((range) => (range === match ? remainders : [range])),
  };
}

export function removeExpiredKeys(ranges: SkippedRanges, now: number): SkippedRanges {
  return ranges.filter((range) => now < range.expiresAt);
}

function evictOldestKeys(ranges: SkippedRanges): SkippedRanges {
  const keyCount = ranges.reduce((sum, range) => sum + countKeys(range), 0);
  let excessCount = keyCount - MAX_STORED_SKIPPED_KEYS;
  const retained: SkippedRange[] = [];
  for (const range of ranges) {
    if (excessCount <= 0) {
      retained.push(range);
    } else if (excessCount < countKeys(range)) {
      retained.push(sliceRange(range, range.startIndex + excessCount, range.endIndex));
    }
    excessCount -= countKeys(range);
  }
  return retained;
}

function countKeys(range: SkippedRange): number {
  return range.endIndex - range.startIndex;
}

/** Copies the keys, so that the result retains none from outside its bounds. */
function sliceRange(range: SkippedRange, startIndex: number, endIndex: number): SkippedRange {
  const messageKeys = range.messageKeys.slice(
    (startIndex - range.startIndex) * KEY_BYTES,
    (endIndex - range.startIndex) * KEY_BYTES,
  );
  return { ...range, startIndex, endIndex, messageKeys };
}
