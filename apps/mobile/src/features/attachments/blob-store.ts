import { DecryptionError } from '@alcove/crypto';
import { sanitizeFileName } from '@alcove/protocol';
import { toBase64 } from '@exodus/bytes/base64.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { and, eq, inArray, isNull, notInArray } from 'drizzle-orm';
import type { Database, Transaction } from '../../database/database';
import { blobs, type BlobRow } from '../../database/schema/blobs';
import type { Clock } from '../../platform/clock';
import { AttachmentError } from './attachment-error';
import { changeBlobState, insertBlob } from './blob-rows';
import {
  createFileWriter,
  decryptFile,
  encryptFile,
  type ChunkWriter,
  type PlaintextFile,
  type ProgressOptions,
} from './file-cipher';
import { createQueryJob } from './query-job';
import { runInTemporaryDirectory, type FileDependencies } from './temporary-directory';

const DELETION_BATCH_SIZE = 100;

type BlobOwner = { messageSequence: number } | { avatarAccountId: string };

export interface PlaintextRequest extends ProgressOptions {
  blobId: string;
  name: string;
}

/** The encrypted files on this device. A blob with no owner is deleted, unless it is a draft. */
export interface BlobStore {
  getBlobPath: (id: string) => string;
  /** Moves ciphertext into the store. */
  importBlob: (id: string, sourcePath: string) => Promise<void>;
  /** Encrypts a file. The draft lasts until it is assigned or discarded, or the app ends. */
  createDraft: (
    source: PlaintextFile,
    options?: ProgressOptions,
  ) => Promise<Pick<BlobRow, 'id' | 'file'>>;
  assignDraft: (transaction: Transaction, id: string, owner: BlobOwner) => Promise<void>;
  /** Has no effect on a draft that was assigned. */
  discardDraft: (id: string) => void;
  /** Decrypts and verifies a blob into a file named `name`, which exists while `work` runs. */
  runWithPlaintext: <Result>(
    request: PlaintextRequest,
    work: (path: string) => Promise<Result>,
  ) => Promise<Result>;
  /** Resolves a `data:` URI, which the image loaders of Android and iOS never cache on disk. */
  readImageUri: (id: string) => Promise<string>;
  /** The blob's file is deleted after `listener` resolves. */
  onBeforeDelete: (listener: (id: string) => Promise<void>) => void;
  dispose: () => void;
}

export function createBlobStore(
  dependencies: FileDependencies & { clock: Clock; database: Database },
): BlobStore {
  const { database, fileSystem } = dependencies;
  const blobDirectory = `${fileSystem.directories.data}/blobs`;
  const draftIds = new Set<string>();
  const deletionListeners: ((id: string) => Promise<void>)[] = [];

  const hasNoOwner = and(isNull(blobs.messageSequence), isNull(blobs.avatarAccountId));
  const deletionJob = createQueryJob(dependencies, {
    name: 'attachments.deleteBlobs',
    query: (reader) =>
      reader
        .select({ id: blobs.id })
        .from(blobs)
        .where(and(hasNoOwner, notInArray(blobs.id, [...draftIds])))
        .limit(DELETION_BATCH_SIZE),
    run: (rows) => deleteBlobs(rows.map(({ id }) => id)),
  });

  async function deleteBlobs(ids: string[]): Promise<void> {
    for (const id of ids) {
      for (const listener of deletionListeners) await listener(id);
      await fileSystem.deletePath(getBlobPath(id));
    }
    await database.runTransaction((transaction) =>
      transaction.delete(blobs).where(inArray(blobs.id, ids)),
    );
  }

  function getBlobPath(id: string): string {
    return `${blobDirectory}/${id}`;
  }

  async function importBlob(id: string, sourcePath: string): Promise<void> {
    await fileSystem.createDirectory(blobDirectory);
    await fileSystem.moveFile(sourcePath, getBlobPath(id));
    await fileSystem.syncFile(getBlobPath(id));
  }

  async function decryptBlob(
    id: string,
    writeChunk: ChunkWriter,
    options?: ProgressOptions,
  ): Promise<BlobRow> {
    const blob = await database.runQuery((reader) =>
      reader.select().from(blobs).where(eq(blobs.id, id)).get(),
    );
    if (!blob) throw new Error('the blob was deleted');
    try {
      await decryptFile(dependencies, { ...blob.file, path: getBlobPath(id) }, writeChunk, options);
      return blob;
    } catch (error) {
      if (!(error instanceof DecryptionError)) throw error;
      await database.runTransaction((transaction) =>
        changeBlobState(transaction, id, { from: ['stored'], to: 'damaged' }),
      );
      throw new AttachmentError('damagedBlob', error);
    }
  }

  return {
    getBlobPath,
    importBlob,
    createDraft: (source, options) =>
      runInTemporaryDirectory(dependencies, async (directory) => {
        const path = `${directory}/ciphertext`;
        const writeChunk = createFileWriter(fileSystem, path);
        const file = await encryptFile(dependencies, source, writeChunk, options);
        const id = file.storageId;
        draftIds.add(id);
        // The row comes first, so that the store never holds a file without one.
        await database.runTransaction((transaction) =>
          insertBlob(transaction, { id, file, state: 'stored' }),
        );
        await importBlob(id, path);
        return { id, file };
      }),
    async assignDraft(transaction, id, owner) {
      const assignedRows = await transaction
        .update(blobs)
        .set(owner)
        .where(and(eq(blobs.id, id), hasNoOwner))
        .returning({ id: blobs.id });
      if (assignedRows.length === 0) throw new Error('the draft is already assigned or deleted');
      transaction.afterCommit(() => draftIds.delete(id));
    },
    discardDraft(id) {
      if (draftIds.delete(id)) deletionJob.requestRun();
    },
    runWithPlaintext: ({ blobId, name, ...options }, work) =>
      runInTemporaryDirectory(dependencies, async (directory) => {
        const path = `${directory}/${sanitizeFileName(name)}`;
        await decryptBlob(blobId, createFileWriter(fileSystem, path), options);
        return work(path);
      }),
    async readImageUri(id) {
      const chunks: Uint8Array[] = [];
      const { file } = await decryptBlob(id, (chunk) => void chunks.push(chunk));
      const mime = file.mime === 'image/png' ? file.mime : 'image/jpeg';
      return `data:${mime};base64,${toBase64(concatBytes(...chunks))}`;
    },
    onBeforeDelete(listener) {
      deletionListeners.push(listener);
    },
    dispose: deletionJob.dispose,
  };
}
