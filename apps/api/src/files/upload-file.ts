import { randomUUID } from 'node:crypto';
import type { Readable } from 'node:stream';
import {
  BLOB_TTL_MS,
  MAX_AVATAR_BLOB_SIZE_BYTES,
  MAX_BLOB_SIZE_BYTES,
  MIN_BLOB_QUOTA_COST_BYTES,
  UPLOAD_TIMEOUT_MS,
} from '@alcove/protocol';
import { and, eq, gt, isNotNull, isNull, sql, sum } from 'drizzle-orm';
import { runTransaction, type Queryable } from '../db/database';
import { accounts, files } from '../db/schema';
import { RequestError } from '../request-error';
import type { Services } from '../services';
import { deleteFiles, findCompleteFile } from './stored-files';

interface Upload {
  id: string;
  accountId: string;
  sizeBytes: number;
  isAvatar: boolean;
}

/** Serializes the account's quota checks and avatar changes. */
async function lockAccount(transaction: Queryable, accountId: string): Promise<void> {
  const [account] = await transaction
    .select()
    .from(accounts)
    .where(eq(accounts.id, accountId))
    .for('no key update');
  if (!account) throw new RequestError('unauthorized', 'account was deleted');
}

async function isAlreadyUploaded(database: Queryable, upload: Upload): Promise<boolean> {
  const file = await findCompleteFile(database, upload.id);
  if (file && (file.accountId !== upload.accountId || file.sizeBytes !== upload.sizeBytes)) {
    throw new RequestError('conflict', 'id belongs to another file');
  }
  return file !== null;
}

async function assertWithinQuota(
  transaction: Queryable,
  upload: Upload,
  quotaBytes: number,
): Promise<void> {
  const [usage] = await transaction
    .select({ totalBytes: sum(sql`greatest(${files.sizeBytes}, ${MIN_BLOB_QUOTA_COST_BYTES})`) })
    .from(files)
    .where(eq(files.accountId, upload.accountId));
  const costBytes = Math.max(upload.sizeBytes, MIN_BLOB_QUOTA_COST_BYTES);
  if (Number(usage?.totalBytes ?? 0) + costBytes > quotaBytes) {
    throw new RequestError('quotaExceeded', `account quota is ${quotaBytes} bytes`);
  }
}

/** Resolves with false if a concurrent attempt at the same upload finished first. */
async function completeUpload(
  transaction: Queryable,
  upload: Upload & { blobName: string },
  now: number,
): Promise<boolean> {
  const { id, accountId, isAvatar, blobName } = upload;
  const expiresAt = now + BLOB_TTL_MS;
  await lockAccount(transaction, accountId);
  if (await isAlreadyUploaded(transaction, upload)) return false;

  if (isAvatar) {
    const isPreviousAvatar = and(eq(files.accountId, accountId), isNull(files.expiresAt));
    await transaction.update(files).set({ expiresAt }).where(isPreviousAvatar);
    await transaction.update(accounts).set({ avatarFileId: id }).where(eq(accounts.id, accountId));
  }
  const { rowCount } = await transaction
    .update(files)
    .set({ isComplete: true, expiresAt: isAvatar ? null : expiresAt })
    .where(and(eq(files.blobName, blobName), gt(files.expiresAt, now)));
  if (rowCount === 0) throw new RequestError('conflict', 'upload expired before it finished');
  return true;
}

/** A retried message repeats its upload, and its blob must last as long as its new envelope. */
async function renewExpiry(database: Queryable, id: string, now: number): Promise<void> {
  await database
    .update(files)
    .set({ expiresAt: now + BLOB_TTL_MS })
    .where(and(eq(files.id, id), files.isComplete, isNotNull(files.expiresAt)));
}

/** Stores `content` once under `upload.id`. Repeating a finished upload only renews its expiry. */
export async function uploadFile(
  services: Services<'database' | 'clock' | 'blobStorage' | 'fileQuotaBytes'>,
  upload: Upload,
  content: Readable,
): Promise<void> {
  const { database, clock, blobStorage, fileQuotaBytes } = services;
  const { id, accountId, sizeBytes, isAvatar } = upload;
  const maxSizeBytes = isAvatar ? MAX_AVATAR_BLOB_SIZE_BYTES : MAX_BLOB_SIZE_BYTES;
  if (sizeBytes > maxSizeBytes) {
    const message = `body must be at most ${maxSizeBytes} bytes, received ${sizeBytes}`;
    throw new RequestError('payloadTooLarge', message);
  }
  if (await isAlreadyUploaded(database, upload)) return renewExpiry(database, id, clock.getTime());

  // The incomplete row reserves the quota, and expires with its blob if this process ends.
  const blobName = randomUUID();
  await runTransaction(database, async (transaction) => {
    await lockAccount(transaction, accountId);
    await assertWithinQuota(transaction, upload, fileQuotaBytes);
    const expiresAt = clock.getTime() + UPLOAD_TIMEOUT_MS;
    await transaction.insert(files).values({ blobName, id, accountId, sizeBytes, expiresAt });
  });

  try {
    await blobStorage.writeBlob(blobName, content);
  } catch (error) {
    await deleteFiles(services, [blobName]);
    throw error;
  }

  const isFirstToFinish = await runTransaction(database, (transaction) =>
    completeUpload(transaction, { ...upload, blobName }, clock.getTime()),
  );
  if (!isFirstToFinish) await deleteFiles(services, [blobName]);
}
