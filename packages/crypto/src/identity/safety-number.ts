// Decimal renderings of fingerprints, for people to compare.
import { sortUnique } from '../identifiers';
import type { CryptoPrimitives } from '../primitives/crypto-primitives';
import { hashLabelled } from '../primitives/labelled';

const GROUP_COUNT = 6;
const GROUP_DIGITS = 5;
const GROUP_BYTES = 5;

export interface AccountFingerprints {
  accountId: string;
  /** Of the account's active devices, in any order. */
  fingerprints: readonly string[];
}

/** Returns 30 digits for one device. */
export function computeNumericFingerprint(
  primitives: CryptoPrimitives,
  fingerprint: string,
): string {
  return encodeDigitGroups(hashLabelled(primitives, 'numeric-fingerprint', [fingerprint]));
}

/** Returns 60 digits, 30 for each account, that do not depend on the order of the arguments. */
export function computeSafetyNumber(
  primitives: CryptoPrimitives,
  first: AccountFingerprints,
  second: AccountFingerprints,
): string {
  return [first, second]
    .map(({ accountId, fingerprints }) =>
      hashLabelled(primitives, 'safety-number', [accountId, ...sortUnique(fingerprints)]),
    )
    .map(encodeDigitGroups)
    .sort()
    .join('');
}

/** Reads `bytes` as a big-endian integer and returns its last `digitCount` decimal digits. */
export function encodeDigits(bytes: Uint8Array, digitCount: number): string {
  const modulus = 10 ** digitCount;
  const remainder = bytes.reduce((value, byte) => (value * 256 + byte) % modulus, 0);
  return String(remainder).padStart(digitCount, '0');
}

function encodeDigitGroups(hash: Uint8Array): string {
  return Array.from({ length: GROUP_COUNT }, (_, index) =>
    encodeDigits(hash.subarray(index * GROUP_BYTES, (index + 1) * GROUP_BYTES), GROUP_DIGITS),
  ).join('');
}
