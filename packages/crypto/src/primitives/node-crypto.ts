import { assertLength } from './bytes';
import {
  KEY_BYTES,
  NONCE_BYTES,
  TAG_BYTES,
  type AesGcmParameters,
  type CryptoPrimitives,
} from './crypto-primitives';

interface NodeHash {
  update(data: Uint8Array): NodeHash;
  digest(): Uint8Array;
}

interface NodeCipher {
  setAAD(associatedData: Uint8Array): unknown;
  update(data: Uint8Array): Uint8Array;
  final(): Uint8Array;
}

/** The subset of `node:crypto` in use. react-native-quick-crypto implements it too. */
export interface NodeCryptoModule {
  randomBytes(length: number): Uint8Array;
  createHash(algorithm: 'sha256'): NodeHash;
  createHmac(algorithm: 'sha256', key: Uint8Array): NodeHash;
  hkdfSync(
    algorithm: 'sha256',
    secret: Uint8Array,
    salt: Uint8Array,
    info: Uint8Array,
    length: number,
  ): ArrayBuffer | Uint8Array;
  createCipheriv(
    algorithm: 'aes-256-gcm',
    key: Uint8Array,
    nonce: Uint8Array,
  ): NodeCipher & { getAuthTag(): Uint8Array };
  createDecipheriv(
    algorithm: 'aes-256-gcm',
    key: Uint8Array,
    nonce: Uint8Array,
  ): NodeCipher & { setAuthTag(tag: Uint8Array): unknown };
}

export function createCryptoPrimitives(crypto: NodeCryptoModule): CryptoPrimitives {
  return {
    generateRandomBytes: (length) => unwrapBuffer(crypto.randomBytes(length)),

    computeSha256: (data) => unwrapBuffer(crypto.createHash('sha256').update(data).digest()),

    createSha256() {
      const hash = crypto.createHash('sha256');
      return {
        update(data) {
          hash.update(data);
        },
        digest: () => unwrapBuffer(hash.digest()),
      };
    },

    computeHmacSha256: (key, data) =>
      unwrapBuffer(crypto.createHmac('sha256', key).update(data).digest()),

    computeHkdfSha256({ secret, salt, info, length }) {
      const output = crypto.hkdfSync('sha256', secret, salt, info, length);
      return ArrayBuffer.isView(output) ? unwrapBuffer(output) : new Uint8Array(output);
    },

    encryptAesGcm(parameters, plaintext) {
      assertAesGcmParameters(parameters);
      const cipher = crypto.createCipheriv('aes-256-gcm', parameters.key, parameters.nonce);
      cipher.setAAD(parameters.associatedData);
      // GCM is a stream mode: `update` returns every byte and `final` only computes the tag.
      const ciphertext = unwrapBuffer(cipher.update(plaintext));
      cipher.final();
      return { ciphertext, tag: unwrapBuffer(cipher.getAuthTag()) };
    },

    decryptAesGcm(parameters, { ciphertext, tag }) {
      assertAesGcmParameters(parameters);
      // Both modules accept a truncated tag, which is easier to forge.
      if (tag.length !== TAG_BYTES) return null;
      const decipher = crypto.createDecipheriv('aes-256-gcm', parameters.key, parameters.nonce);
      decipher.setAAD(parameters.associatedData);
      decipher.setAuthTag(tag);
      const plaintext = unwrapBuffer(decipher.update(ciphertext));
      try {
        decipher.final();
        return plaintext;
      } catch {
        plaintext.fill(0);
        return null;
      }
    },
  };
}

function assertAesGcmParameters({ key, nonce }: AesGcmParameters): void {
  assertLength('key', key, KEY_BYTES);
  assertLength('nonce', nonce, NONCE_BYTES);
}

/** Returns a plain view of the same memory, because a `Buffer` overrides `slice` not to copy. */
function unwrapBuffer(buffer: Uint8Array): Uint8Array {
  return new Uint8Array(buffer.buffer, buffer.byteOffset, buffer.byteLength);
}
