import { getEncryptedFileSize } from '@alcove/crypto';
import { MAX_AUTOMATIC_DOWNLOAD_BYTES } from '@alcove/protocol';
import { and, eq, gt, isNotNull, not, or, type SQL } from 'drizzle-orm';
import { omit } from 'es-toolkit/object';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { RelayConnection } from '../../api/relay-connection';
import { blobs, type BlobRow } from '../../database/schema/blobs';
import { recordFailure } from '../../diagnostics/record-failure';
import type { Clock } from '../../platform/clock';
import type { SettingsService } from '../settings/settings-service';
import { changeBlobState } from './blob-rows';
import {
  downloadBlob,
  endDownload,
  endUpload,
  failTransfer,
  holdUpload,
  uploadBlob,
  type TransferDependencies,
} from './blob-transfers';
import { createTransferQueue, type TransferQueue } from './transfer-queue';

const IS_UPLOAD = eq(blobs.state, 'uploading');
const IS_DOWNLOAD = eq(blobs.state, 'downloading');
const IS_ATTACHMENT = isNotNull(blobs.messageSequence);
const IS_AVATAR = isNotNull(blobs.avatarAccountId);
const IS_LARGE = gt(blobs.sizeBytes, MAX_AUTOMATIC_DOWNLOAD_BYTES);

export interface TransferService {
  /** The fraction done of each running transfer, by blob id. */
  store: StoreApi<Record<string, number>>;
  requestDownload: (blobId: string) => Promise<void>;
  /** A cancelled upload fails its message, which can be retried. */
  cancelTransfer: (blobId: string) => Promise<void>;
  dispose: () => Promise<void>;
}

interface Dependencies extends TransferDependencies {
  clock: Clock;
  connection: Pick<RelayConnection, 'store'>;
  settings: Pick<SettingsService, 'store'>;
}

export function createTransferService(dependencies: Dependencies): TransferService {
  const { blobStore, connection, database, diagnostics, settings } = dependencies;
  const store = createStore<Record<string, number>>(() => ({}));
  const isConnected = (): boolean => connection.store.getState().status === 'connected';
  const canTransferAvatars = (): boolean =>
    isConnected() && settings.store.getState().transportMode !== 'bluetoothOnly';

  // Uploads share a queue to keep their order. A large download does not delay the small ones.
  const queues = [
    createQueue([IS_ATTACHMENT, IS_UPLOAD], isConnected),
    createQueue([IS_ATTACHMENT, IS_DOWNLOAD, not(IS_LARGE)], isConnected),
    createQueue([IS_ATTACHMENT, IS_DOWNLOAD, IS_LARGE], isConnected),
    createQueue([IS_AVATAR, IS_UPLOAD], canTransferAvatars),
    createQueue([IS_AVATAR, IS_DOWNLOAD], canTransferAvatars),
  ];
  const subscriptions = [
    connection.store.subscribe(resumeQueues),
    settings.store.subscribe(({ transportMode }, previousSettings) => {
      if (transportMode === previousSettings.transportMode) return;
      if (transportMode !== 'bluetoothOnly') resumeQueues();
      else void recordFailure(diagnostics, 'attachments.holdTransfers', holdTransfers());
    }),
  ];
  blobStore.onBeforeDelete(abortTransfer);

  function createQueue(conditions: SQL[], canTransfer: () => boolean): TransferQueue {
    return createTransferQueue(dependencies, {
      condition: and(...conditions),
      canTransfer,
      transferBlob,
      failTransfer: (blob, error) => failTransfer(dependencies, blob, error),
    });
  }

  async function transferBlob(blob: BlobRow, signal: AbortSignal): Promise<void> {
    const totalBytes = getEncryptedFileSize(blob.sizeBytes);
    const onProgress = (bytes: number): void => store.setState({ [blob.id]: bytes / totalBytes });
    const runTransfer = blob.state === 'uploading' ? uploadBlob : downloadBlob;
    onProgress(0);
    try {
      await runTransfer(dependencies, blob, { signal, onProgress });
    } finally {
      store.setState((fractions) => omit(fractions, [blob.id]), true);
    }
  }

  function resumeQueues(): void {
    if (isConnected()) for (const queue of queues) queue.resumeQueue();
  }

  /** Makes the attachments that were queued under another transport mode wait for the user. */
  async function holdTransfers(): Promise<void> {
    const isQueued = and(IS_ATTACHMENT, or(IS_UPLOAD, IS_DOWNLOAD));
    const rows = await database.runQuery((reader) => reader.select().from(blobs).where(isQueued));
    for (const { id } of rows) {
      await holdUpload(dependencies, id);
      await endDownload(dependencies, id, 'remote');
    }
    for (const { id } of rows) await abortTransfer(id);
  }

  async function abortTransfer(blobId: string): Promise<void> {
    await Promise.all(queues.map((queue) => queue.abortTransfer(blobId)));
  }

  return {
    store,
    async requestDownload(blobId) {
      await database.runTransaction((transaction) =>
        changeBlobState(transaction, blobId, {
          from: ['remote', 'failed', 'damaged'],
          to: 'downloading',
        }),
      );
    },
    async cancelTransfer(blobId) {
      await endUpload(dependencies, blobId, 'uploadCancelled');
      await endDownload(dependencies, blobId, 'remote');
      await abortTransfer(blobId);
    },
    async dispose() {
      for (const unsubscribe of subscriptions) unsubscribe();
      await Promise.all(queues.map((queue) => queue.dispose()));
    },
  };
}
