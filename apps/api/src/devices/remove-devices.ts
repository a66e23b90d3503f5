import { DELETED_ACCOUNT_TOKEN_TTL_MS } from '@alcove/protocol';
import { and, eq, isNull, or } from 'drizzle-orm';
import type { SessionInState } from '../auth/sessions';
import { isAnyOf, type Queryable } from '../db/database';
import {
  accounts,
  devices,
  envelopes,
  files,
  oneTimePrekeys,
  queueUsage,
  sessionTokens,
  signedPrekeys,
  signIns,
} from '../db/schema';

/** Keeps each device's row, which contacts list as retired, and deletes all that belongs to it. */
export async function removeDevices(
  transaction: Queryable,
  deviceIds: string[],
  now: number,
): Promise<void> {
  if (deviceIds.length === 0) return;
  await transaction
    .update(devices)
    .set({ removedAt: now })
    .where(and(isAnyOf(devices.id, deviceIds), isNull(devices.removedAt)));
  for (const table of [sessionTokens, signedPrekeys, oneTimePrekeys]) {
    await transaction.delete(table).where(isAnyOf(table.deviceId, deviceIds));
  }
  await transaction.delete(envelopes).where(isAnyOf(envelopes.toDevice, deviceIds));
}

async function deleteAccountEnvelopes(
  transaction: Queryable,
  accountId: string,
  deviceIds: string[],
): Promise<void> {
  const isSentByAccount = eq(queueUsage.fromAccount, accountId);
  // `envelopes` is indexed by recipient, so the recipients are looked up first.
  const queues = await transaction.select().from(queueUsage).where(isSentByAccount);
  const recipientIds = queues.map((queue) => queue.toDevice);
  await transaction
    .delete(envelopes)
    .where(
      or(
        isAnyOf(envelopes.toDevice, deviceIds),
        and(isAnyOf(envelopes.toDevice, recipientIds), eq(envelopes.fromAccount, accountId)),
      ),
    );
  await transaction
    .delete(queueUsage)
    .where(or(isAnyOf(queueUsage.toDevice, deviceIds), isSentByAccount));
}

/**
 * Deletes the account's rows. Its files are marked as expired, so that their blobs are deleted
 * even if the process ends before the caller has done so.
 */
export async function deleteAccount(
  transaction: Queryable,
  { accountId, tokenHash }: SessionInState<'registered'>,
  now: number,
): Promise<{ deviceIds: string[]; blobNames: string[] }> {
  await transaction.select().from(accounts).where(eq(accounts.id, accountId)).for('update');
  await transaction
    .update(sessionTokens)
    .set({ accountId: null, deviceId: null, expiresAt: now + DELETED_ACCOUNT_TOKEN_TTL_MS })
    .where(eq(sessionTokens.tokenHash, tokenHash));
  await transaction.delete(sessionTokens).where(eq(sessionTokens.accountId, accountId));
  await transaction.delete(signIns).where(eq(signIns.accountId, accountId));

  const expiredFiles = await transaction
    .update(files)
    .set({ expiresAt: 0 })
    .where(eq(files.accountId, accountId))
    .returning({ blobName: files.blobName });
  const deletedDevices = await transaction
    .delete(devices)
    .where(eq(devices.accountId, accountId))
    .returning({ id: devices.id });
  await transaction.delete(accounts).where(eq(accounts.id, accountId));

  const deviceIds = deletedDevices.map((device) => device.id);
  await deleteAccountEnvelopes(transaction, accountId, deviceIds);
  return { deviceIds, blobNames: expiredFiles.map((file) => file.blobName) };
}
