// What the outbox does with each kind of reply: an ack, a delivery receipt and a resend request.
import { MAX_RESEND_COUNT } from '@alcove/protocol';
import { and, eq, inArray, lt, sql } from 'drizzle-orm';
import type { Transaction } from '../database/database';
import { outboxEntries, outboxPayloads, outboxRecipients } from '../database/schema/delivery';
import type { Device } from '../database/schema/devices';
import type { ReportProgress } from './delivery-progress';
import { moveToInternet, type DeadlineContext } from './outbox-deadlines';
import {
  closeRecipient,
  deletePayloadIfUnused,
  failPayloadIfUnused,
  matchAccountEntries,
} from './outbox-rows';
import type { SendStatus, TransportKind } from './transport';

export interface Ack {
  payloadId: string;
  recipient: Device;
  nonce: string;
  transport: TransportKind;
  status: SendStatus;
}

export async function applyAck(
  transaction: Transaction,
  context: DeadlineContext,
  ack: Ack,
): Promise<void> {
  const { reportProgress } = context;
  const { payloadId, recipient, nonce, transport, status } = ack;
  // A resend request clears the nonce, so a late ack does not mark the resend as sent.
  const isEntry = and(eq(outboxEntries.deviceId, recipient.id), eq(outboxEntries.nonce, nonce));

  if (status === 'retry') {
    // The payload may have moved to another transport while this envelope was in flight.
    await reportProgress(transaction, { payloadId, status: 'queued' });
  } else if (status === 'rejected') {
    await transaction.delete(outboxEntries).where(isEntry);
    await closeRecipient(transaction, payloadId, recipient.accountId);
    await failPayloadIfUnused(transaction, reportProgress, {
      payloadId,
      failureReason: 'rejected',
    });
  } else if (status === 'delivered') {
    await applyDeliveryReceipt(transaction, reportProgress, recipient, [payloadId]);
    await resolveRemainingCopies(transaction, context, payloadId, recipient.accountId);
  } else {
    await transaction.update(outboxEntries).set({ isSent: true, ciphertext: null }).where(isEntry);
    await closeRecipient(transaction, payloadId, recipient.accountId);
    await reportProgress(transaction, { payloadId, status: 'sent', transport });
  }
}

/** Acts only on the payloads that were addressed to `sender`. */
export async function applyDeliveryReceipt(
  transaction: Transaction,
  reportProgress: ReportProgress,
  sender: Device,
  payloadIds: string[],
): Promise<void> {
  const deliveredEntries = await transaction
    .delete(outboxEntries)
    .where(and(inArray(outboxEntries.payloadId, payloadIds), eq(outboxEntries.deviceId, sender.id)))
    .returning({ payloadId: outboxEntries.payloadId });
  for (const { payloadId } of deliveredEntries) {
    await closeRecipient(transaction, payloadId, sender.accountId);
    await deletePayloadIfUnused(transaction, payloadId);
    await reportProgress(transaction, { payloadId, status: 'delivered' });
  }
}

/** Queues an envelope's payload again, only for the device that it was first sent to. */
export async function applyResendRequest(
  transaction: Transaction,
  sender: Device,
  nonce: string,
): Promise<void> {
  const resendCount = sql`${outboxEntries.resendCount} + 1`;
  await transaction
    .update(outboxEntries)
    .set({ isSent: false, nonce: null, ciphertext: null, resendCount })
    .where(
      and(
        eq(outboxEntries.deviceId, sender.id),
        eq(outboxEntries.nonce, nonce),
        lt(outboxEntries.resendCount, MAX_RESEND_COUNT),
      ),
    );
}

/** After one device received a payload over Bluetooth, drops or reroutes the other devices' copies. */
async function resolveRemainingCopies(
  transaction: Transaction,
  { getTransportMode }: DeadlineContext,
  payloadId: string,
  accountId: string,
): Promise<void> {
  const payload = await transaction
    .select({ transport: outboxPayloads.transport, fallback: outboxPayloads.fallback })
    .from(outboxPayloads)
    .where(eq(outboxPayloads.id, payloadId))
    .get();
  if (payload?.transport !== 'bluetooth') return;

  if (payload.fallback === 'internet' && getTransportMode() !== 'bluetoothOnly') {
    const isOpen = eq(outboxRecipients.payloadId, payloadId);
    // Members of a group who have not received it keep the rest of the Bluetooth timeout.
    if ((await transaction.$count(outboxRecipients, isOpen)) === 0) {
      await moveToInternet(transaction, payloadId);
    }
  } else {
    await transaction
      .delete(outboxEntries)
      .where(
        and(eq(outboxEntries.payloadId, payloadId), matchAccountEntries(transaction, accountId)),
      );
    await deletePayloadIfUnused(transaction, payloadId);
  }
}
