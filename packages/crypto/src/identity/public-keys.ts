import { hex } from '@scure/base';

import { ID_BYTES } from '../identifiers';
import type { CryptoPrimitives } from '../primitives/crypto-primitives';
import { hashLabelled } from '../primitives/labelled';
import { SIGNING_KEY_BYTES } from '../primitives/signature';

export interface DevicePublicKeys {
  /** The Ed25519 key followed by the X25519 key. */
  identityPublicKey: Uint8Array;
  /** ML-KEM-1024. */
  pqPublicKey: Uint8Array;
}

export function getSigningPublicKey({ identityPublicKey }: DevicePublicKeys): Uint8Array {
  return identityPublicKey.subarray(0, SIGNING_KEY_BYTES);
}

export function getAgreementPublicKey({ identityPublicKey }: DevicePublicKeys): Uint8Array {
  return identityPublicKey.subarray(SIGNING_KEY_BYTES);
}

/** Returns 64 hex digits that commit to all three public keys of a device. */
export function computeFingerprint(
  primitives: CryptoPrimitives,
  { identityPublicKey, pqPublicKey }: DevicePublicKeys,
): string {
  return hex.encode(hashLabelled(primitives, 'fingerprint', [identityPublicKey, pqPublicKey]));
}

/** A device id is an address. Trust decisions compare the whole fingerprint. */
export function deriveDeviceId(fingerprint: string): string {
  return fingerprint.slice(0, 2 * ID_BYTES);
}
