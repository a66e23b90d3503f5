// X25519 (RFC 7748), ML-KEM-1024 (FIPS 203), and hybrid key pairs that hold one key of each.
import { x25519 } from '@noble/curves/ed25519.js';
import { clean, createView } from '@noble/hashes/utils.js';
import { ml_kem1024 } from '@noble/post-quantum/ml-kem.js';

import { KeyExchangeError } from '../errors';
import type { CryptoPrimitives } from './crypto-primitives';

export const AGREEMENT_KEY_BYTES = 32;
export const PQ_SEED_BYTES = 64;
export const PQ_PUBLIC_KEY_BYTES = 1568;
export const PQ_PRIVATE_KEY_BYTES = 3168;
export const PQ_CIPHERTEXT_BYTES = 1568;
const PQ_RANDOMNESS_BYTES = 32;
const PQ_COEFFICIENT_BYTES = 1536;
const PQ_MODULUS = 3329;

export interface HybridPublicKey {
  agreementPublicKey: Uint8Array;
  pqPublicKey: Uint8Array;
}

export interface HybridPrivateKey {
  agreementPrivateKey: Uint8Array;
  pqPrivateKey: Uint8Array;
}

interface KeyPair<PublicKey = Uint8Array, PrivateKey = Uint8Array> {
  publicKey: PublicKey;
  privateKey: PrivateKey;
}

export function deriveAgreementPublicKey(privateKey: Uint8Array): Uint8Array {
  return x25519.getPublicKey(privateKey);
}

export function generateAgreementKeyPair(primitives: CryptoPrimitives): KeyPair {
  const privateKey = primitives.generateRandomBytes(AGREEMENT_KEY_BYTES);
  return { publicKey: deriveAgreementPublicKey(privateKey), privateKey };
}

/** @throws KeyExchangeError if `publicKey` has the wrong length or a small order. */
export function computeAgreementSecret(privateKey: Uint8Array, publicKey: Uint8Array): Uint8Array {
  try {
    return x25519.getSharedSecret(privateKey, publicKey);
  } catch (cause) {
    throw new KeyExchangeError('X25519 public key is invalid', { cause });
  }
}

/** For a key that is stored before its first use. noble checks a key only in an agreement. */
export function assertAgreementPublicKey(publicKey: Uint8Array): void {
  computeAgreementSecret(new Uint8Array(AGREEMENT_KEY_BYTES), publicKey);
}

export function derivePqKeyPair(seed: Uint8Array): KeyPair {
  const { publicKey, secretKey } = ml_kem1024.keygen(seed);
  return { publicKey, privateKey: secretKey };
}

/** The modulus check of FIPS 203, section 7.2, for a key that is stored before its first use. */
export function assertPqPublicKey(publicKey: Uint8Array): void {
  const view = createView(publicKey);
  // Three bytes hold two 12-bit coefficients, little-endian.
  for (let offset = 0; offset < PQ_COEFFICIENT_BYTES; offset += 3) {
    const first = view.getUint16(offset, true) & 0xfff;
    const second = view.getUint16(offset + 1, true) >>> 4;
    if (first >= PQ_MODULUS || second >= PQ_MODULUS) {
      throw new KeyExchangeError(`ML-KEM public key has an unreduced coefficient at ${offset}`);
    }
  }
}

/** @throws KeyExchangeError if `publicKey` fails the input checks of FIPS 203, section 7.2. */
export function encapsulateSecret(
  primitives: CryptoPrimitives,
  publicKey: Uint8Array,
): { ciphertext: Uint8Array; secret: Uint8Array } {
  const randomness = primitives.generateRandomBytes(PQ_RANDOMNESS_BYTES);
  try {
    const { cipherText, sharedSecret } = ml_kem1024.encapsulate(publicKey, randomness);
    return { ciphertext: cipherText, secret: sharedSecret };
  } catch (cause) {
    throw new KeyExchangeError('ML-KEM public key is invalid', { cause });
  } finally {
    clean(randomness);
  }
}

/**
 * A forged `ciphertext` yields an unrelated secret and no error (implicit rejection).
 * @throws KeyExchangeError if `ciphertext` has the wrong length.
 */
export function decapsulateSecret(privateKey: Uint8Array, ciphertext: Uint8Array): Uint8Array {
  try {
    return ml_kem1024.decapsulate(ciphertext, privateKey);
  } catch (cause) {
    throw new KeyExchangeError('ML-KEM ciphertext or private key is invalid', { cause });
  }
}

export function generateHybridKeyPair(
  primitives: CryptoPrimitives,
): KeyPair<HybridPublicKey, HybridPrivateKey> {
  const agreement = generateAgreementKeyPair(primitives);
  const pqSeed = primitives.generateRandomBytes(PQ_SEED_BYTES);
  const pq = derivePqKeyPair(pqSeed);
  clean(pqSeed);
  return {
    publicKey: { agreementPublicKey: agreement.publicKey, pqPublicKey: pq.publicKey },
    privateKey: { agreementPrivateKey: agreement.privateKey, pqPrivateKey: pq.privateKey },
  };
}
