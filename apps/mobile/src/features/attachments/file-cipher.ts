// Encrypts and decrypts files on disk, with one chunk in memory at a time.
import {
  createFileDecryptor,
  createFileEncryptor,
  DecryptionError,
  generateRandomId,
  getEncryptedFileSize,
  listFileChunks,
  type CryptoPrimitives,
  type FileChunk,
} from '@alcove/crypto';
import type { FileReference } from '@alcove/protocol';
import { hex } from '@scure/base';
import { throwIfAborted } from '../../platform/abort-signal';
import type { FileSystem } from '../../platform/file-system';
import { rethrowWithCode } from './attachment-error';

export interface ProgressOptions {
  signal?: AbortSignal;
  /** Receives a fraction from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export interface PlaintextFile {
  path: string;
  mime: string;
}

export type ChunkWriter = (bytes: Uint8Array) => Promise<void> | void;

interface Dependencies {
  crypto: CryptoPrimitives;
  fileSystem: FileSystem;
}

export function createFileWriter(fileSystem: FileSystem, path: string): ChunkWriter {
  return (bytes) => fileSystem.appendFile(path, bytes).catch(rethrowWithCode('writeFailed'));
}

/** Encrypts under a new key. */
export async function encryptFile(
  { crypto, fileSystem }: Dependencies,
  { path, mime }: PlaintextFile,
  writeChunk: ChunkWriter,
  options?: ProgressOptions,
): Promise<FileReference> {
  const sizeBytes = await fileSystem.getFileSize(path);
  const encryptor = createFileEncryptor(crypto, sizeBytes);
  for (const { plaintextOffset, plaintextLength } of iterateChunks(sizeBytes, options)) {
    const plaintext = await fileSystem.readFileRange(path, plaintextOffset, plaintextLength);
    const { ciphertext, tag } = encryptor.encryptChunk(plaintext);
    await writeChunk(ciphertext);
    await writeChunk(tag);
  }
  const { key, sha256 } = encryptor.finishEncryption();
  const storageId = generateRandomId(crypto);
  return { storageId, fileKey: key, sha256: hex.encode(sha256), sizeBytes, mime };
}

/** Rejects with a `DecryptionError`. The written chunks are authentic only once it resolves. */
export async function decryptFile(
  { crypto, fileSystem }: Dependencies,
  { path, fileKey, sha256, sizeBytes }: FileReference & { path: string },
  writeChunk: ChunkWriter,
  options?: ProgressOptions,
): Promise<void> {
  if ((await fileSystem.getFileSize(path)) !== getEncryptedFileSize(sizeBytes)) {
    throw new DecryptionError('malformedInput', 'the size of the blob does not match sizeBytes');
  }
  const secrets = { key: fileKey, sha256: hex.decode(sha256), sizeBytes };
  const decryptor = createFileDecryptor(crypto, secrets);
  for (const { encryptedOffset, encryptedLength } of iterateChunks(sizeBytes, options)) {
    const encrypted = await fileSystem.readFileRange(path, encryptedOffset, encryptedLength);
    await writeChunk(decryptor.decryptChunk(encrypted));
  }
  decryptor.finishDecryption();
}

function* iterateChunks(
  sizeBytes: number,
  { signal, onProgress }: ProgressOptions = {},
): Generator<FileChunk> {
  const chunks = listFileChunks(sizeBytes);
  for (const [index, chunk] of chunks.entries()) {
    yield chunk;
    throwIfAborted(signal);
    onProgress?.((index + 1) / chunks.length);
  }
}
