import { and, eq, inArray, notExists, type SQL } from 'drizzle-orm';
import type { Reader, Transaction } from '../database/database';
import { outboxEntries, outboxPayloads, outboxRecipients } from '../database/schema/delivery';
import { devices } from '../database/schema/devices';
import type { DeliveryFailureReason, ReportProgress } from './delivery-progress';

/** Matches the entries addressed to an account's devices, optionally only the retired ones. */
export function matchAccountEntries(reader: Reader, accountId: string, status?: 'retired'): SQL {
  const deviceIds = reader
    .select({ id: devices.id })
    .from(devices)
    .where(and(eq(devices.accountId, accountId), status && eq(devices.status, status)));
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
  const entries = transaction
    .select({ id: outboxEntries.id })
    .from(outboxEntries)
    .where(eq(outboxEntries.payloadId, payloadId));
  const recipients = transaction
    .select({ id: outboxRecipients.id })
    .from(outboxRecipients)
    .where(eq(outboxRecipients.payloadId, payloadId));
  const deletedRows = await transaction
    .delete(outboxPayloads)
    .where(and(eq(outboxPayloads.id, payloadId), notExists(entries), notExists(recipients)))
    .returning({ id: outboxPayloads.id });
  return deletedRows.length > 0;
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
