// Ed25519 (RFC 8032).
import { ed25519 } from '@noble/curves/ed25519.js';

export const SIGNING_KEY_BYTES = 32;
const SIGNATURE_BYTES = 64;

// The first curve operation builds a table of base point multiples, which delays every launch of
// the app. With this window the table has 776 points; with noble's default of 6 bits it has 2,080.
const BASE_POINT_WINDOW_BITS = 4;
ed25519.Point.BASE.precompute(BASE_POINT_WINDOW_BITS);

export function deriveSigningPublicKey(seed: Uint8Array): Uint8Array {
  return ed25519.getPublicKey(seed);
}

export function signMessage(seed: Uint8Array, message: Uint8Array): Uint8Array {
  return ed25519.sign(message, seed);
}

export function verifySignature(
  publicKey: Uint8Array,
  message: Uint8Array,
  signature: Uint8Array,
): boolean {
  if (publicKey.length !== SIGNING_KEY_BYTES || signature.length !== SIGNATURE_BYTES) return false;
  // The default, ZIP 215, accepts small-order keys, for which one signature fits every message.
  return ed25519.verify(signature, message, publicKey, { zip215: false });
}
