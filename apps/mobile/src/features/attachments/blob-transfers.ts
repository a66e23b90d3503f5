import { getEncryptedFileSize } from '@alcove/crypto';
import { hasErrorCode } from '../../api/api-error';
import type { BlobClient } from '../../api/blob-client';
import type { Database } from '../../database/database';
import type { BlobRow, BlobState } from '../../database/schema/blobs';
import type { Message } from '../../database/schema/messages';
import { waitForAbort } from '../../platform/abort-signal';
import type { MessagingService } from '../messaging/messaging-service';
import { AttachmentError } from './attachment-error';
import { changeBlobState } from './blob-rows';
import type { BlobStore } from './blob-store';
import { runInTemporaryDirectory, type FileDependencies } from './temporary-directory';

export interface TransferDependencies extends FileDependencies {
  blobClient: BlobClient;
  blobStore: BlobStore;
  database: Database;
  messaging: Pick<MessagingService, 'completeUpload' | 'failUpload' | 'holdUpload'>;
}

interface TransferOptions {
  signal: AbortSignal;
  onProgress: (transferredBytes: number) => void;
}

export async function uploadBlob(
  dependencies: TransferDependencies,
  { id, file, avatarAccountId }: BlobRow,
  options: TransferOptions,
): Promise<void> {
  await dependencies.blobClient.uploadBlob({
    ...options,
    storageId: file.storageId,
    path: dependencies.blobStore.getBlobPath(id),
    isAvatar: avatarAccountId !== null,
  });
  await endUpload(dependencies, id, null);
}

/** Queues the blob's message, or fails it with `failureReason`. Only the first call counts. */
export function endUpload(
  { database, messaging }: TransferDependencies,
  id: string,
  failureReason: Message['failureReason'],
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const blob = await changeBlobState(transaction, id, { from: ['uploading'], to: 'stored' });
    if (!blob?.messageSequence) return;
    if (failureReason) await messaging.failUpload(transaction, blob.messageSequence, failureReason);
    else await messaging.completeUpload(transaction, blob.messageSequence);
  });
}

/** Takes an upload out of its queue until the user agrees to send it over the internet. */
export function holdUpload(
  { database, messaging }: TransferDependencies,
  id: string,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const blob = await changeBlobState(transaction, id, { from: ['uploading'], to: 'stored' });
    if (blob?.messageSequence) await messaging.holdUpload(transaction, blob.messageSequence);
  });
}

/** Stores the ciphertext unread. It is verified each time that it is decrypted. */
export function downloadBlob(
  dependencies: TransferDependencies,
  { id, file }: BlobRow,
  { signal, onProgress }: TransferOptions,
): Promise<void> {
  const { blobClient, blobStore, fileSystem } = dependencies;
  const expectedBytes = getEncryptedFileSize(file.sizeBytes);
  const controller = new AbortController();
  void waitForAbort(signal).then(() => controller.abort());

  function handleProgress(transferredBytes: number): void {
    // A sender could declare a large blob as small, to have it downloaded without a tap.
    if (transferredBytes > expectedBytes) controller.abort();
    else onProgress(transferredBytes);
  }

  return runInTemporaryDirectory(dependencies, async (directory) => {
    const path = `${directory}/ciphertext`;
    const request = { path, signal: controller.signal, onProgress: handleProgress };
    await blobClient
      .downloadBlob({ ...request, storageId: file.storageId })
      .catch((error: unknown) => {
        const isOversized = controller.signal.aborted && !signal.aborted;
        throw isOversized ? new AttachmentError('damagedBlob') : error;
      });
    if ((await fileSystem.getFileSize(path)) !== expectedBytes) {
      throw new AttachmentError('damagedBlob');
    }
    await blobStore.importBlob(id, path);
    await endDownload(dependencies, id, 'stored');
  });
}

/** Only the first call counts. */
export async function endDownload(
  { database }: TransferDependencies,
  id: string,
  state: BlobState,
): Promise<void> {
  await database.runTransaction((transaction) =>
    changeBlobState(transaction, id, { from: ['downloading'], to: state }),
  );
}

export async function failTransfer(
  dependencies: TransferDependencies,
  blob: BlobRow,
  error: unknown,
): Promise<void> {
  if (blob.state === 'downloading' && hasErrorCode(error, 'notFound')) {
    return endDownload(dependencies, blob.id, 'expired');
  }
  if (error instanceof AttachmentError) return endDownload(dependencies, blob.id, 'damaged');
  // An avatar has no Retry button, so its queue goes on trying.
  if (blob.avatarAccountId !== null) throw error;
  if (blob.state === 'downloading') return endDownload(dependencies, blob.id, 'failed');
  const reason = hasErrorCode(error, 'quotaExceeded') ? 'quotaExceeded' : 'uploadFailed';
  return endUpload(dependencies, blob.id, reason);
}
