import { BLUETOOTH_DELIVERY_TIMEOUT_MS } from '@alcove/protocol';
import { and, eq, gt, inArray, lte, min, notExists } from 'drizzle-orm';
import type { Reader, Transaction } from '../database/database';
import { outboxEntries, outboxPayloads, outboxRecipients } from '../database/schema/delivery';
import type { Clock } from '../platform/clock';
import type { ReportProgress } from './delivery-progress';
import { selectRoute, type TransportMode } from './route';

export interface DeadlineContext {
  clock: Clock;
  getTransportMode: () => TransportMode;
  isConnected: () => boolean;
  reportProgress: ReportProgress;
}

/** Expires old payloads and applies Bluetooth timeouts. Returns the time of the next deadline. */
export async function applyDeadlines(
  transaction: Transaction,
  context: DeadlineContext,
): Promise<number | undefined> {
  const { clock, getTransportMode, isConnected, reportProgress } = context;
  const time = clock.getTime();
  const expiredPayloads = await transaction
    .delete(outboxPayloads)
    .where(lte(outboxPayloads.expiresAt, time))
    .returning({ payloadId: outboxPayloads.id });
  for (const { payloadId } of expiredPayloads) {
    await reportProgress(transaction, { payloadId, status: 'failed', failureReason: 'expired' });
  }

  // While offline only Bluetooth can deliver, so the automatic fallback waits for the connection.
  const canFallBack = isConnected() ? undefined : eq(outboxPayloads.fallback, 'askUser');
  const timedOutPayloads = await transaction
    .update(outboxPayloads)
    .set({ fallbackAt: null })
    .where(and(lte(outboxPayloads.fallbackAt, time), canFallBack))
    .returning({ payloadId: outboxPayloads.id, fallback: outboxPayloads.fallback });
  for (const { payloadId, fallback } of timedOutPayloads) {
    // The stricter of two modes applies: the one at sending and the one now.
    if (fallback === 'internet' && getTransportMode() !== 'bluetoothOnly') {
      await moveToInternet(transaction, payloadId);
      await reportProgress(transaction, { payloadId, status: 'queued', transport: 'internet' });
    } else {
      await reportProgress(transaction, { payloadId, status: 'awaitingChoice' });
    }
  }
  return findNextDeadline(transaction, time);
}

/** Moves a Bluetooth payload to the internet, for which it is encrypted again. */
export async function moveToInternet(transaction: Transaction, payloadId: string): Promise<void> {
  await transaction
    .update(outboxPayloads)
    .set({ transport: 'internet', fallback: null, fallbackAt: null })
    .where(eq(outboxPayloads.id, payloadId));
  await discardUnsentCiphertexts(transaction, payloadId);
}

/** In a Bluetooth mode, gives that mode's route to what Internet only mode queued and never sent. */
export async function applyTransportMode(
  transaction: Transaction,
  { clock, getTransportMode, reportProgress }: DeadlineContext,
): Promise<void> {
  const route = selectRoute(getTransportMode());
  if (route.transport === 'internet') return;
  const openPayloadIds = transaction
    .select({ id: outboxRecipients.payloadId })
    .from(outboxRecipients);
  const sentEntries = transaction
    .select({ id: outboxEntries.id })
    .from(outboxEntries)
    .where(and(eq(outboxEntries.payloadId, outboxPayloads.id), eq(outboxEntries.isSent, true)));
  const movedPayloads = await transaction
    .update(outboxPayloads)
    .set({ ...route, fallbackAt: computeFallbackTime(clock), followsTransportMode: false })
    .where(
      and(
        inArray(outboxPayloads.id, openPayloadIds),
        eq(outboxPayloads.followsTransportMode, true),
        notExists(sentEntries),
      ),
    )
    .returning({ payloadId: outboxPayloads.id });
  for (const { payloadId } of movedPayloads) {
    await discardUnsentCiphertexts(transaction, payloadId);
    await reportProgress(transaction, { payloadId, status: 'queued', transport: 'bluetooth' });
  }
}

async function discardUnsentCiphertexts(
  transaction: Transaction,
  payloadId: string,
): Promise<void> {
  await transaction
    .update(outboxEntries)
    .set({ nonce: null, ciphertext: null })
    .where(and(eq(outboxEntries.payloadId, payloadId), eq(outboxEntries.isSent, false)));
}

export function computeFallbackTime(clock: Clock): number {
  return clock.getTime() + BLUETOOTH_DELIVERY_TIMEOUT_MS;
}

async function findNextDeadline(reader: Reader, time: number): Promise<number | undefined> {
  const deadlines: number[] = [];
  for (const column of [
    outboxPayloads.expiresAt,
    outboxPayloads.fallbackAt,
    outboxPayloads.sendAt,
  ]) {
    const row = await reader
      .select({ time: min(column) })
      .from(outboxPayloads)
      .where(gt(column, time))
      .get();
    if (row?.time) deadlines.push(row.time);
  }
  return deadlines.length > 0 ? Math.min(...deadlines) : undefined;
}
