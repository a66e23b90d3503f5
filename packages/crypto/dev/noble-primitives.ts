import { gcm } from '@noble/ciphers/aes.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, randomBytes } from '@noble/hashes/utils.js';

import { TAG_BYTES, type CryptoPrimitives } from '../src/primitives/crypto-primitives';

/** The quota of one `crypto.getRandomValues` call. */
const MAX_RANDOM_BYTES = 65_536;

/** Primitives in pure JavaScript, for a browser or a bare Hermes, where `node:crypto` is absent. */
export const noblePrimitives: CryptoPrimitives = {
  generateRandomBytes(length) {
    const bytes = new Uint8Array(length);
    for (let offset = 0; offset < length; offset += MAX_RANDOM_BYTES) {
      bytes.set(randomBytes(Math.min(length - offset, MAX_RANDOM_BYTES)), offset);
    }
    return bytes;
  },
  computeSha256: (data) => sha256(data),
  createSha256: () => sha256.create(),
  computeHmacSha256: (key, data) => hmac(sha256, key, data),
  computeHkdfSha256: ({ secret, salt, info, length }) => hkdf(sha256, secret, salt, info, length),

  encryptAesGcm({ key, nonce, associatedData }, plaintext) {
    const encrypted = gcm(key, nonce, associatedData).encrypt(plaintext);
    return { ciphertext: encrypted.subarray(0, -TAG_BYTES), tag: encrypted.subarray(-TAG_BYTES) };
  },

  decryptAesGcm({ key, nonce, associatedData }, { ciphertext, tag }) {
    if (tag.length !== TAG_BYTES) return null;
    const cipher = gcm(key, nonce, associatedData);
    try {
      return cipher.decrypt(concatBytes(ciphertext, tag));
    } catch {
      return null;
    }
  },
};
