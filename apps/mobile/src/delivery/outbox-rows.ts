import { and, eq, inArray, notExists, notInArray, type SQL } from 'drizzle-orm';
import type { Reader, Transaction } from '../database/database';
import { outboxEntries, outboxPayloads, outboxRecipients } from '../database/schema/delivery';
import { devices } from '../database/schema/devices';
import type { DeliveryFailureReason, ReportProgress } from './delivery-progress';

/** Matches the entries addressed to an account's devices, except those in `excludedDeviceIds`. */
export function matchAccountEntries(
  reader: Reader,
  accountId: string,
  excludedDeviceIds: string[] = [],
): SQL {
  const deviceIds = reader
    .select({ id: devices.id })
    .from(devices)
    .where(and(eq(devices.accountId, accountId), notInArray(devices.id, excludedDeviceIds)));
  return inArray(outboxEntries.deviceId, deviceIds);
}

export async function closeRecipient(
  transaction: Transaction,
  payloadId: string,
  accountId: string,
): Promise<void> {
  await transaction
    .delete(outboxRecipients)
    .where(
      and(eq(outboxRecipients.payloadId, payloadId), eq(outboxRecipients.accountId, accountId)),
    );
}

/** Deletes the payload if it has no entry and no open recipient. Returns whether it did. */
export async function deletePayloadIfUnused(
  transaction: Transaction,
  payloadId: string,
): Promise<boolean> {
  return (await deleteUnusedPayloads(transaction, eq(outboxPayloads.id, payloadId))).length > 0;
}

async function deleteUnusedPayloads(transaction: Transaction, condition?: SQL): Promise<string[]> {
  const entries = transaction
    .select({ id: outboxEntries.id })
    .from(outboxEntries)
    .where(eq(outboxEntries.payloadId, outboxPayloads.id));
  const recipients = transaction
    .select({ id: outboxRecipients.id })
    .from(outboxRecipients)
    .where(eq(outboxRecipients.payloadId, outboxPayloads.id));
  const deletedRows = await transaction
    .delete(outboxPayloads)
    .where(and(condition, notExists(entries), notExists(recipients)))
    .returning({ id: outboxPayloads.id });
  return deletedRows.map(({ id }) => id);
}

export async function failUnusedPayloads(
  transaction: Transaction,
  reportProgress: ReportProgress,
): Promise<void> {
  for (const payloadId of await deleteUnusedPayloads(transaction)) {
    await reportProgress(transaction, {
      payloadId,
      status: 'failed',
      failureReason: 'noActiveDevice',
    });
  }
}

/** Fails the payload if no device is left that could receive it. */
export async function failPayloadIfUnused(
  transaction: Transaction,
  reportProgress: ReportProgress,
  failure: { payloadId: string; failureReason: DeliveryFailureReason },
): Promise<void> {
  if (await deletePayloadIfUnused(transaction, failure.payloadId)) {
    await reportProgress(transaction, { status: 'failed', ...failure });
  }
}
