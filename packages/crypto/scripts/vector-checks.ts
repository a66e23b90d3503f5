// Runs each known-answer vector through the wrappers that the protocols use.
import assert from 'node:assert/strict';
import nodeCrypto from 'node:crypto';

import { hex } from '@scure/base';
import { z } from 'zod';

import {
  computeAgreementSecret,
  decapsulateSecret,
  derivePqKeyPair,
  encapsulateSecret,
} from '../src/primitives/key-agreement';
import { createCryptoPrimitives } from '../src/primitives/node-crypto';
import { deriveSigningPublicKey, signMessage, verifySignature } from '../src/primitives/signature';

/** Throws if `vector` is malformed or an output differs from it. */
export type VectorCheck = (vector: unknown) => void;

const primitives = createCryptoPrimitives(nodeCrypto);
const bytes = z.string().transform((digits) => hex.decode(digits));

function defineCheck<Vector>(
  schema: z.ZodType<Vector>,
  check: (vector: Vector) => void,
): VectorCheck {
  return (vector) => {
    check(schema.parse(vector));
  };
}

function assertField(name: string, actual: Uint8Array | null, expected: Uint8Array): void {
  assert.deepEqual(actual, expected, `computed ${name} differs from the vector`);
}

/** By file name. */
export const VECTOR_CHECKS: Record<string, VectorCheck> = {
  'ml-kem-1024-keygen.json': defineCheck(
    z.object({ d: bytes, z: bytes, ek: bytes, dk: bytes }),
    (vector) => {
      const { publicKey, privateKey } = derivePqKeyPair(Uint8Array.of(...vector.d, ...vector.z));
      assertField('ek', publicKey, vector.ek);
      assertField('dk', privateKey, vector.dk);
    },
  ),

  'ml-kem-1024-encapsulation.json': defineCheck(
    z.object({ ek: bytes, m: bytes, c: bytes, k: bytes }),
    ({ ek, m, c, k }) => {
      const output = encapsulateSecret({ ...primitives, generateRandomBytes: () => m }, ek);
      assertField('c', output.ciphertext, c);
      assertField('k', output.secret, k);
    },
  ),

  'ml-kem-1024-decapsulation.json': defineCheck(
    z.object({ dk: bytes, c: bytes, k: bytes }),
    ({ dk, c, k }) => {
      assertField('k', decapsulateSecret(dk, c), k);
    },
  ),

  'x25519-rfc7748.json': defineCheck(
    z.object({ scalar: bytes, u: bytes, output: bytes }),
    ({ scalar, u, output }) => {
      assertField('output', computeAgreementSecret(scalar, u), output);
    },
  ),

  'ed25519-rfc8032.json': defineCheck(
    z.object({ secretKey: bytes, publicKey: bytes, message: bytes, signature: bytes }),
    ({ secretKey, publicKey, message, signature }) => {
      assertField('publicKey', deriveSigningPublicKey(secretKey), publicKey);
      assertField('signature', signMessage(secretKey, message), signature);
      assert(verifySignature(publicKey, message, signature), 'signature does not verify');
    },
  ),

  'hkdf-sha256-rfc5869.json': defineCheck(
    z.object({ ikm: bytes, salt: bytes, info: bytes, length: z.int(), prk: bytes, okm: bytes }),
    ({ ikm, salt, info, length, prk, okm }) => {
      assertField('prk', primitives.computeHmacSha256(salt, ikm), prk);
      assertField('okm', primitives.computeHkdfSha256({ secret: ikm, salt, info, length }), okm);
    },
  ),

  'aes-256-gcm-nist.json': defineCheck(
    z.object({
      key: bytes,
      iv: bytes,
      aad: bytes,
      plaintext: bytes,
      ciphertext: bytes,
      tag: bytes,
    }),
    ({ key, iv, aad, plaintext, ciphertext, tag }) => {
      const parameters = { key, nonce: iv, associatedData: aad };
      const encrypted = primitives.encryptAesGcm(parameters, plaintext);
      assertField('ciphertext', encrypted.ciphertext, ciphertext);
      assertField('tag', encrypted.tag, tag);
      assertField('plaintext', primitives.decryptAesGcm(parameters, encrypted), plaintext);
    },
  ),
};
