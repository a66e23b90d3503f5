import { open, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

const OWNER_READ_WRITE = 0o600;

export interface BlobStorage {
  /** Resolves once the content is on the disk. */
  writeBlob: (blobName: string, content: Readable) => Promise<void>;
  /** Resolves with null if there is no such blob. */
  readBlob: (blobName: string) => Promise<Readable | null>;
  deleteBlob: (blobName: string) => Promise<void>;
}

export function createBlobStorage(directory: string): BlobStorage {
  return {
    async writeBlob(blobName, content) {
      const file = await open(join(directory, blobName), 'wx', OWNER_READ_WRITE);
      await pipeline(content, file.createWriteStream({ flush: true }));
    },
    async readBlob(blobName) {
      try {
        return (await open(join(directory, blobName))).createReadStream();
      } catch (error) {
        if (error instanceof Error && 'code' in error && error.code === 'ENOENT') return null;
        throw error;
      }
    },
    deleteBlob: (blobName) => rm(join(directory, blobName), { force: true }),
  };
}
