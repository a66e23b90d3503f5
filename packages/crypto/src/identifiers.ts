import { hex, utf8 } from '@scure/base';

import type { CryptoPrimitives } from './primitives/crypto-primitives';
import { hashLabelled } from './primitives/labelled';

export const ID_BYTES = 16;

/** Returns 128 random bits as 32 hex digits. */
export function generateRandomId(primitives: CryptoPrimitives): string {
  return hex.encode(primitives.generateRandomBytes(ID_BYTES));
}

/** Plain SHA-256 as 64 hex digits. Phone numbers can be enumerated, so it is not a secret. */
export function hashPhoneNumber(primitives: CryptoPrimitives, phoneE164: string): string {
  return hex.encode(primitives.computeSha256(utf8.decode(phoneE164)));
}

/** Returns 64 hex digits that do not depend on the order of `activeDeviceIds`. */
export function hashDeviceList(
  primitives: CryptoPrimitives,
  activeDeviceIds: readonly string[],
): string {
  return hex.encode(hashLabelled(primitives, 'device-list', sortUnique(activeDeviceIds)));
}

/** Returns 32 hex digits that do not depend on the order of `memberIds`. */
export function deriveGroupId(primitives: CryptoPrimitives, memberIds: readonly string[]): string {
  const hash = hashLabelled(primitives, 'group-id', sortUnique(memberIds));
  return hex.encode(hash.subarray(0, ID_BYTES));
}

/** The canonical form of a set of ids or fingerprints. */
export function sortUnique(values: readonly string[]): string[] {
  return [...new Set(values)].sort();
}
