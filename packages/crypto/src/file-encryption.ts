// The STREAM construction (Hoang, Reyhanitabar, Rogaway and Vizár, 2015) over AES-256-GCM. Each
// chunk's nonce holds its index and a last-chunk flag, so reordering and truncation fail.
import { equalBytes } from '@noble/curves/utils.js';

import { DecryptionError } from './errors';
import { decryptAead } from './primitives/aead';
import { assertLength, encodeUint32, UINT32_BYTES } from './primitives/bytes';
import {
  KEY_BYTES,
  NONCE_BYTES,
  TAG_BYTES,
  type AesGcmOutput,
  type AesGcmParameters,
  type CryptoPrimitives,
} from './primitives/crypto-primitives';
import { encodeLabelled } from './primitives/labelled';

export const FILE_CHUNK_BYTES = 1024 * 1024;
const ASSOCIATED_DATA = encodeLabelled('file/chunk');

/** What a recipient needs to open a file. It travels only inside an envelope. */
export interface FileSecrets {
  key: Uint8Array;
  /** Of the plaintext. Every recipient knows `key`, so only the hash ties the file to its sender. */
  sha256: Uint8Array;
  sizeBytes: number;
}

export interface FileChunk {
  plaintextOffset: number;
  plaintextLength: number;
  encryptedOffset: number;
  encryptedLength: number;
}

export interface FileEncryptor {
  /** Encrypts the next chunk. Its stored form is `ciphertext ‖ tag`. */
  encryptChunk(plaintext: Uint8Array): AesGcmOutput;
  finishEncryption(): FileSecrets;
}

/** Both methods throw `DecryptionError`. */
export interface FileDecryptor {
  /** Decrypts the next chunk. Show none of the plaintext before `finishDecryption` returns. */
  decryptChunk(encrypted: Uint8Array): Uint8Array;
  finishDecryption(): void;
}

export function getEncryptedFileSize(sizeBytes: number): number {
  return sizeBytes + countChunks(sizeBytes) * TAG_BYTES;
}

export function listFileChunks(sizeBytes: number): FileChunk[] {
  return Array.from({ length: countChunks(sizeBytes) }, (_, index) => {
    const plaintextOffset = index * FILE_CHUNK_BYTES;
    const plaintextLength = Math.min(sizeBytes - plaintextOffset, FILE_CHUNK_BYTES);
    return {
      plaintextOffset,
      plaintextLength,
      encryptedOffset: plaintextOffset + index * TAG_BYTES,
      encryptedLength: plaintextLength + TAG_BYTES,
    };
  });
}

/** Generates the key itself: the nonces are counters, so a key must never encrypt two files. */
export function createFileEncryptor(
  primitives: CryptoPrimitives,
  sizeBytes: number,
): FileEncryptor {
  const key = primitives.generateRandomBytes(KEY_BYTES);
  const hash = primitives.createSha256();
  const chunks = listFileChunks(sizeBytes);
  let index = 0;

  return {
    encryptChunk(plaintext) {
      const chunk = chunks[index];
      if (!chunk) throw new RangeError(`all ${chunks.length} chunks are already encrypted`);
      assertLength(`chunk ${index}`, plaintext, chunk.plaintextLength);
      const parameters = createChunkParameters(key, index, chunks.length);
      index++;
      hash.update(plaintext);
      return primitives.encryptAesGcm(parameters, plaintext);
    },

    finishEncryption() {
      if (index < chunks.length) {
        throw new RangeError(`file must have ${chunks.length} chunks, received ${index}`);
      }
      return { key, sha256: hash.digest(), sizeBytes };
    },
  };
}

export function createFileDecryptor(
  primitives: CryptoPrimitives,
  { key, sha256, sizeBytes }: FileSecrets,
): FileDecryptor {
  const hash = primitives.createSha256();
  const chunkCount = countChunks(sizeBytes);
  let index = 0;
  let decryptedBytes = 0;

  return {
    decryptChunk(encrypted) {
      const parameters = createChunkParameters(key, index, chunkCount);
      const plaintext = decryptAead(primitives, parameters, encrypted);
      if (!plaintext) {
        throw new DecryptionError('authenticationFailed', `tag of chunk ${index} is invalid`);
      }
      index++;
      decryptedBytes += plaintext.length;
      hash.update(plaintext);
      return plaintext;
    },

    finishDecryption() {
      if (index !== chunkCount || decryptedBytes !== sizeBytes) {
        throw new DecryptionError('malformedInput', 'decrypted chunks do not add up to sizeBytes');
      }
      if (!equalBytes(hash.digest(), sha256)) {
        throw new DecryptionError('authenticationFailed', 'plaintext does not match sha256');
      }
    },
  };
}

/** An empty file has one empty chunk, so that it is authenticated too. */
function countChunks(sizeBytes: number): number {
  return Math.max(Math.ceil(sizeBytes / FILE_CHUNK_BYTES), 1);
}

function createChunkParameters(
  key: Uint8Array,
  index: number,
  chunkCount: number,
): AesGcmParameters {
  const flagOffset = NONCE_BYTES - 1;
  const nonce = new Uint8Array(NONCE_BYTES);
  nonce.set(encodeUint32(index), flagOffset - UINT32_BYTES);
  nonce[flagOffset] = index === chunkCount - 1 ? 1 : 0;
  return { key, nonce, associatedData: ASSOCIATED_DATA };
}
