import { and, eq, inArray } from 'drizzle-orm';
import type { Transaction } from '../../database/database';
import { blobs, type BlobRow, type BlobState } from '../../database/schema/blobs';

type NewBlob = Omit<typeof blobs.$inferInsert, 'sizeBytes'>;

export function isBlobReadable({ state }: BlobRow): boolean {
  return state === 'stored' || state === 'uploading';
}

export async function insertBlob(transaction: Transaction, blob: NewBlob): Promise<void> {
  await transaction.insert(blobs).values({ ...blob, sizeBytes: blob.file.sizeBytes });
}

/** Resolves the changed row, or undefined if the blob is deleted or in none of the states `from`. */
export async function changeBlobState(
  transaction: Transaction,
  id: string,
  { from, to }: { from: BlobState[]; to: BlobState },
): Promise<BlobRow | undefined> {
  const [blob] = await transaction
    .update(blobs)
    .set({ state: to })
    .where(and(eq(blobs.id, id), inArray(blobs.state, from)))
    .returning();
  return blob;
}
