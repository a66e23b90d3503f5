import { DUPLICATE_DETECTION_WINDOW_MS } from '@alcove/protocol';
import { and, eq, lte, sql } from 'drizzle-orm';
import type { Reader, Transaction } from '../database/database';
import { defineStatement } from '../database/prepared-statement';
import { receivedIds } from '../database/schema/delivery';

const selectReceivedId = defineStatement((reader) =>
  reader
    .select({ id: receivedIds.id })
    .from(receivedIds)
    .where(
      and(
        eq(receivedIds.accountId, sql.placeholder('accountId')),
        eq(receivedIds.id, sql.placeholder('id')),
      ),
    ),
);

export async function wasIdReceived(
  reader: Reader,
  accountId: string,
  id: string,
): Promise<boolean> {
  return (await selectReceivedId(reader).get({ accountId, id })) !== undefined;
}

/** Records an account's nonces and payload ids. Returns those that were not recorded before. */
export async function recordReceivedIds(
  transaction: Transaction,
  accountId: string,
  ids: string[],
  receivedAt: number,
): Promise<string[]> {
  const rows = await transaction
    .insert(receivedIds)
    .values(ids.map((id) => ({ accountId, id, receivedAt })))
    .onConflictDoNothing()
    .returning({ id: receivedIds.id });
  return rows.map(({ id }) => id);
}

export async function deleteExpiredReceivedIds(
  transaction: Transaction,
  time: number,
): Promise<void> {
  await transaction
    .delete(receivedIds)
    .where(lte(receivedIds.receivedAt, time - DUPLICATE_DETECTION_WINDOW_MS));
}
