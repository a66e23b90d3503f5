import type { Readable } from 'node:stream';
import { and, eq, lte } from 'drizzle-orm';
import { isAnyOf, type Queryable } from '../db/database';
import { accounts, files } from '../db/schema';
import type { Services } from '../services';

const DELETION_BATCH_SIZE = 1000;

export type StoredFile = typeof files.$inferSelect;

export async function findCompleteFile(
  database: Queryable,
  id: string,
): Promise<StoredFile | null> {
  const [file] = await database
    .select()
    .from(files)
    .where(and(eq(files.id, id), files.isComplete));
  return file ?? null;
}

/** Resolves with null if the file does not exist or has expired. */
export async function openFile(
  { database, clock, blobStorage }: Services<'database' | 'clock' | 'blobStorage'>,
  id: string,
): Promise<{ sizeBytes: number; content: Readable } | null> {
  const file = await findCompleteFile(database, id);
  if (!file || (file.expiresAt !== null && file.expiresAt <= clock.getTime())) return null;
  const content = await blobStorage.readBlob(file.blobName);
  return content && { sizeBytes: file.sizeBytes, content };
}

/** Deletes blobs before their rows, so that a crash leaves no blob without a row. */
export async function deleteFiles(
  { database, blobStorage }: Services<'database' | 'blobStorage'>,
  blobNames: string[],
): Promise<void> {
  for (const blobName of blobNames) await blobStorage.deleteBlob(blobName);
  await database.delete(files).where(isAnyOf(files.blobName, blobNames));
}

/** Does nothing unless `accountId` uploaded the file. */
export async function deleteOwnFile(
  services: Services<'database' | 'blobStorage'>,
  accountId: string,
  id: string,
): Promise<void> {
  const { database } = services;
  const file = await findCompleteFile(database, id);
  if (file?.accountId !== accountId) return;
  await database
    .update(accounts)
    .set({ avatarFileId: null })
    .where(and(eq(accounts.id, accountId), eq(accounts.avatarFileId, id)));
  await deleteFiles(services, [file.blobName]);
}

export async function deleteExpiredFiles(
  services: Services<'database' | 'blobStorage'>,
  now: number,
): Promise<void> {
  for (;;) {
    const expiredFiles = await services.database
      .select({ blobName: files.blobName })
      .from(files)
      .where(lte(files.expiresAt, now))
      .limit(DELETION_BATCH_SIZE);
    if (expiredFiles.length === 0) return;
    const blobNames = expiredFiles.map((file) => file.blobName);
    await deleteFiles(services, blobNames);
  }
}
