import { decodePlaintext, type Envelope } from '@alcove/protocol';
import { groupBy } from 'es-toolkit/array';
import type { Reader, Transaction } from '../database/database';
import { isStorageFailure } from '../database/database-error';
import type { Device } from '../database/schema/devices';
import { findDevice } from '../devices/device-lists';
import type { Diagnostics } from '../diagnostics/diagnostics';
import type { Clock } from '../platform/clock';
import type { SessionService } from '../sessions/session-service';
import type { PayloadHandler } from './incoming-payload';
import type { Outbox } from './outbox';
import { enqueueReceipt } from './receipts';
import { recordReceivedIds, wasIdReceived } from './received-ids';
import type { TransportKind } from './transport';

/** What the features do with incoming envelopes. */
export interface IncomingHandlers {
  isAccountBlocked: (reader: Reader, accountId: string) => Promise<boolean>;
  handlePayload: PayloadHandler;
  /** Called at most once an hour for each device, when a message could not be decrypted. */
  handleUndecryptableMessage: (transaction: Transaction, sender: Device) => Promise<void>;
}

export interface ProcessingContext {
  clock: Clock;
  diagnostics: Diagnostics;
  handlers: IncomingHandlers;
  outbox: Outbox;
  sessions: Pick<SessionService, 'decryptEnvelope' | 'resetSessions'>;
  transport: TransportKind;
}

interface DueReceipt {
  accountId: string;
  payloadId: string;
}

/** Decrypts and handles `envelopes`, then queues one delivery receipt for each sender. */
export async function processEnvelopes(
  transaction: Transaction,
  context: ProcessingContext,
  envelopes: Envelope[],
): Promise<void> {
  const dueReceipts: DueReceipt[] = [];
  for (const envelope of envelopes) {
    const dueReceipt = await processEnvelope(transaction, context, envelope);
    if (dueReceipt) dueReceipts.push(dueReceipt);
  }
  const receiptsByAccount = groupBy(dueReceipts, ({ accountId }) => accountId);
  for (const [accountId, receipts] of Object.entries(receiptsByAccount)) {
    await enqueueReceipt(transaction, context.outbox, {
      accountId,
      status: 'delivered',
      payloadIds: receipts.map(({ payloadId }) => payloadId),
      transport: context.transport,
    });
  }
}

async function processEnvelope(
  transaction: Transaction,
  context: ProcessingContext,
  envelope: Envelope,
): Promise<DueReceipt | undefined> {
  const { clock, diagnostics, handlers, sessions, transport } = context;
  const sender = await findDevice(transaction, envelope.fromDevice);
  if (!sender) return undefined;
  const { accountId } = sender;
  if (await wasIdReceived(transaction, accountId, envelope.nonce)) return undefined;

  // A blocked sender's envelopes still advance the ratchet, so the session works after Unblock.
  const decrypted = await sessions.decryptEnvelope(transaction, sender, envelope);
  const isBlocked = await handlers.isAccountBlocked(transaction, accountId);
  if (!decrypted) {
    diagnostics.recordEvent('envelope.undecryptable');
    if (!isBlocked) await recoverSession(transaction, context, sender, envelope);
    return undefined;
  }

  // A dropped payload's id is not recorded, or a retry after Unblock would count as a duplicate.
  const plaintext = isBlocked ? null : decodePlaintext(decrypted.plaintext);
  const ids = plaintext ? [envelope.nonce, plaintext.id] : [envelope.nonce];
  const newIds = await recordReceivedIds(transaction, accountId, ids, clock.getTime());
  if (!plaintext) return undefined;

  const { id: payloadId, payload } = plaintext;
  const payloadContext = {
    payloadId,
    sender,
    transport,
    isCallProtected: decrypted.isCallProtected,
  };
  try {
    if (newIds.includes(payloadId)) {
      await transaction.runSavepoint(async () => {
        await handlers.handlePayload(transaction, payload, payloadContext);
      });
    }
  } catch (error) {
    if (isStorageFailure(error)) throw error;
    // The same payload would fail again, and block every envelope behind it.
    diagnostics.recordError(`payload.${payload.kind}`, error);
    return undefined;
  }
  const needsReceipt = envelope.type === 'message' && payload.kind !== 'receipt';
  return needsReceipt ? { accountId, payloadId } : undefined;
}

async function recoverSession(
  transaction: Transaction,
  { handlers, outbox, sessions, transport }: ProcessingContext,
  sender: Device,
  envelope: Envelope,
): Promise<void> {
  const reply = { to: { deviceId: sender.id }, type: 'message', route: { transport } } as const;
  const { wasReset, retryAt } = await sessions.resetSessions(transaction, envelope);
  if (wasReset) {
    await outbox.enqueuePayload(transaction, { ...reply, payload: { kind: 'sessionReset' } });
  }
  if (envelope.type !== 'message') return;
  await outbox.enqueuePayload(transaction, {
    ...reply,
    sendAt: retryAt,
    payload: { kind: 'resendRequest', nonce: envelope.nonce },
  });
  if (wasReset) await handlers.handleUndecryptableMessage(transaction, sender);
}
