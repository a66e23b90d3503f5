// AES-256-GCM (NIST SP 800-38D) with the tag appended to the ciphertext.
import { concatBytes } from '@noble/hashes/utils.js';

import {
  NONCE_BYTES,
  TAG_BYTES,
  type AesGcmParameters,
  type CryptoPrimitives,
} from './crypto-primitives';
import { encodeLabelled } from './labelled';

export function encryptAead(
  primitives: CryptoPrimitives,
  parameters: AesGcmParameters,
  plaintext: Uint8Array,
): Uint8Array {
  const { ciphertext, tag } = primitives.encryptAesGcm(parameters, plaintext);
  return concatBytes(ciphertext, tag);
}

/** Returns `null` if authentication fails. */
export function decryptAead(
  primitives: CryptoPrimitives,
  parameters: AesGcmParameters,
  encrypted: Uint8Array,
): Uint8Array | null {
  return primitives.decryptAesGcm(parameters, {
    ciphertext: encrypted.subarray(0, -TAG_BYTES),
    tag: encrypted.subarray(-TAG_BYTES),
  });
}

/** Encrypts data at rest as `random nonce ‖ ciphertext ‖ tag`. `label` names its purpose. */
export function sealBytes(
  primitives: CryptoPrimitives,
  key: Uint8Array,
  label: string,
  plaintext: Uint8Array,
): Uint8Array {
  const nonce = primitives.generateRandomBytes(NONCE_BYTES);
  const associatedData = encodeLabelled(label);
  return concatBytes(nonce, encryptAead(primitives, { key, nonce, associatedData }, plaintext));
}

/** Reverses `sealBytes`. Returns `null` if `key`, `label` or any byte of `sealed` differs. */
export function unsealBytes(
  primitives: CryptoPrimitives,
  key: Uint8Array,
  label: string,
  sealed: Uint8Array,
): Uint8Array | null {
  if (sealed.length < NONCE_BYTES) return null;
  const nonce = sealed.subarray(0, NONCE_BYTES);
  const associatedData = encodeLabelled(label);
  return decryptAead(primitives, { key, nonce, associatedData }, sealed.subarray(NONCE_BYTES));
}
