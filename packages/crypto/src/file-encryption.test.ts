import { concatBytes } from '@noble/hashes/utils.js';
import { assert, describe, expect, it } from 'vitest';

import { corruptByte, primitives } from '../dev/test-support';
import { DecryptionError } from './errors';
import {
  createFileDecryptor,
  createFileEncryptor,
  FILE_CHUNK_BYTES,
  getEncryptedFileSize,
  listFileChunks,
  type FileSecrets,
} from './file-encryption';

function encryptFile(plaintext: Uint8Array) {
  const encryptor = createFileEncryptor(primitives, plaintext.length);
  const chunks = listFileChunks(plaintext.length).map(({ plaintextOffset, plaintextLength }) => {
    const chunk = plaintext.subarray(plaintextOffset, plaintextOffset + plaintextLength);
    const { ciphertext, tag } = encryptor.encryptChunk(chunk);
    return concatBytes(ciphertext, tag);
  });
  return { chunks, secrets: encryptor.finishEncryption() };
}

function decryptFile(secrets: FileSecrets, chunks: readonly Uint8Array[]): Uint8Array {
  const decryptor = createFileDecryptor(primitives, secrets);
  const plaintext = concatBytes(...chunks.map((chunk) => decryptor.decryptChunk(chunk)));
  decryptor.finishDecryption();
  return plaintext;
}

describe.each([0, 1, FILE_CHUNK_BYTES, FILE_CHUNK_BYTES + 1])('a file of %d bytes', (sizeBytes) => {
  const plaintext = primitives.generateRandomBytes(sizeBytes);
  const { chunks, secrets } = encryptFile(plaintext);
  const blob = concatBytes(...chunks);

  it('decrypts from the listed offsets of its blob', () => {
    const storedChunks = listFileChunks(sizeBytes).map(({ encryptedOffset, encryptedLength }) =>
      blob.subarray(encryptedOffset, encryptedOffset + encryptedLength),
    );

    expect(Buffer.compare(decryptFile(secrets, storedChunks), plaintext)).toBe(0);
  });

  it('has the predicted encrypted size', () => {
    expect(getEncryptedFileSize(sizeBytes)).toBe(blob.length);
  });
});

describe('createFileEncryptor', () => {
  it('uses a new key for each encryption', () => {
    const plaintext = Uint8Array.of(1);

    expect(encryptFile(plaintext).secrets.key).not.toEqual(encryptFile(plaintext).secrets.key);
  });

  it('rejects a chunk of the wrong length', () => {
    expect(() => createFileEncryptor(primitives, 10).encryptChunk(new Uint8Array(9))).toThrow(
      'chunk 0 must be 10 bytes, received 9',
    );
  });

  it('does not finish before the last chunk', () => {
    expect(() => createFileEncryptor(primitives, 10).finishEncryption()).toThrow(RangeError);
  });
});

describe('createFileDecryptor', () => {
  const { chunks, secrets } = encryptFile(new Uint8Array(2 * FILE_CHUNK_BYTES + 1));
  const [first, second, last] = chunks;
  assert(first && second && last);

  it.each([
    ['a changed byte', [first, corruptByte(second), last]],
    ['reordered chunks', [second, first, last]],
    ['a missing last chunk', [first, second]],
    ['an appended chunk', [first, second, last, last]],
    ['a chunk shorter than a tag', [first, second, last.subarray(0, 3)]],
    ['no chunks', []],
  ])('rejects %s', (_case, changedChunks) => {
    expect(() => decryptFile(secrets, changedChunks)).toThrow(DecryptionError);
  });

  it('rejects an inner chunk presented as the last', () => {
    expect(() => decryptFile({ ...secrets, sizeBytes: FILE_CHUNK_BYTES }, [first])).toThrow(
      'tag of chunk 0 is invalid',
    );
  });

  it('rejects valid chunks whose plaintext has another hash', () => {
    expect(() => decryptFile({ ...secrets, sha256: corruptByte(secrets.sha256) }, chunks)).toThrow(
      'plaintext does not match sha256',
    );
  });

  it('rejects valid chunks whose plaintext has another size', () => {
    expect(() => decryptFile({ ...secrets, sizeBytes: secrets.sizeBytes + 1 }, chunks)).toThrow(
      'decrypted chunks do not add up to sizeBytes',
    );
  });
});
