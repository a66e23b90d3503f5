import type { SQL } from 'drizzle-orm';
import { hasErrorCode } from '../../api/api-error';
import { blobs, type BlobRow } from '../../database/schema/blobs';
import { createQueryJob, type QueryJobDependencies } from './query-job';

/** The backoff between these attempts outlasts the socket's detection of a lost network. */
const MAX_ATTEMPT_COUNT = 8;

export interface TransferQueue {
  /** Continues at once. Call it when `canTransfer` may have become true. */
  resumeQueue: () => void;
  /** Resolves when no transfer of that blob is running. */
  abortTransfer: (id: string) => Promise<void>;
  dispose: () => Promise<void>;
}

interface TransferQueueOptions {
  /** Selects the blobs of this queue. */
  condition: SQL | undefined;
  canTransfer: () => boolean;
  /** Moves the bytes and records the success. */
  transferBlob: (blob: BlobRow, signal: AbortSignal) => Promise<void>;
  /** Records a failure that is not retried. */
  failTransfer: (blob: BlobRow, error: unknown) => Promise<void>;
}

/** Transfers one blob at a time, oldest first. The queue is in the database, so it outlasts a restart. */
export function createTransferQueue(
  dependencies: QueryJobDependencies,
  { condition, canTransfer, transferBlob, failTransfer }: TransferQueueOptions,
): TransferQueue {
  let current: { id: string; controller: AbortController; completion: Promise<void> } | undefined;
  let attemptCount = 0;
  let isDisposed = false;

  const job = createQueryJob(dependencies, {
    name: 'attachments.transferBlob',
    query: (reader) =>
      reader.select().from(blobs).where(condition).orderBy(blobs.messageSequence).limit(1),
    async run([blob]) {
      if (isDisposed || !canTransfer()) return;
      attemptCount = blob.id === current?.id ? attemptCount + 1 : 1;
      const controller = new AbortController();
      current = { id: blob.id, controller, completion: attemptTransfer(blob, controller.signal) };
      await current.completion;
      attemptCount = 0;
    },
  });

  /** Rejects to have the job try again with backoff. */
  async function attemptTransfer(blob: BlobRow, signal: AbortSignal): Promise<void> {
    try {
      await transferBlob(blob, signal);
    } catch (error) {
      if (signal.aborted) return;
      if (hasErrorCode(error, 'noConnection') && attemptCount < MAX_ATTEMPT_COUNT) throw error;
      dependencies.diagnostics.recordError('attachments.transferBlob', error);
      await failTransfer(blob, error);
    }
  }

  async function abortCurrentTransfer(): Promise<void> {
    current?.controller.abort();
    await Promise.allSettled([current?.completion]);
  }

  return {
    resumeQueue() {
      attemptCount = 0;
      job.retryNow();
    },
    async abortTransfer(id) {
      if (current?.id !== id) return;
      await abortCurrentTransfer();
      // The next blob does not inherit this one's backoff.
      job.retryNow();
    },
    dispose() {
      isDisposed = true;
      job.dispose();
      return abortCurrentTransfer();
    },
  };
}
