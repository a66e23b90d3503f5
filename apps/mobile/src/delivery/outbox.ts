import { generateRandomId, type CryptoPrimitives } from '@alcove/crypto';
import {
  encodePlaintext,
  ENVELOPE_TTL_MS,
  type EnvelopeType,
  type Payload,
} from '@alcove/protocol';
import { eq } from 'drizzle-orm';
import { createNanoEvents } from 'nanoevents';
import type { RelayConnection } from '../api/relay-connection';
import type { Database, Transaction } from '../database/database';
import { outboxPayloads } from '../database/schema/delivery';
import type { Device } from '../database/schema/devices';
import { createTransactionEvent, type TransactionListener } from '../database/transaction-event';
import type { DeviceDirectory } from '../devices/device-directory';
import type { LocalDevice } from '../devices/local-device';
import type { Diagnostics } from '../diagnostics/diagnostics';
import type { Clock } from '../platform/clock';
import type { Unsubscribe } from '../platform/unsubscribe';
import { createBackgroundJob } from '../scheduling/background-job';
import type { DeliveryProgress, ReportProgress } from './delivery-progress';
import { createFanOut, type Recipients } from './fan-out';
import { applyDeadlines, applyTransportMode, computeFallbackTime } from './outbox-deadlines';
import { applyAck, applyDeliveryReceipt, applyResendRequest, type Ack } from './outbox-replies';
import { failUnusedPayloads } from './outbox-rows';
import type { Route, TransportMode } from './route';

export interface OutgoingPayload {
  to: Recipients;
  type: EnvelopeType;
  route: Route;
  payload: Payload;
  /** Random by default. A payload that is already queued under this id is replaced. */
  id?: string;
  /** The message whose deletion also deletes this payload. */
  messageSequence?: number;
  /** Only these are sent to a contact whose changed key the user has not accepted. */
  isVerificationStep?: boolean;
  /** The earliest time to send it. Later payloads do not wait for it. */
  sendAt?: number;
}

/** The durable queue of everything that this device sends. A `Sender` drains it. */
export interface Outbox {
  /** Queues a payload for known accounts or a known device, and returns its id. */
  enqueuePayload: (transaction: Transaction, outgoing: OutgoingPayload) => Promise<string>;
  /** Withdraws a payload from every device that it has not been sent to. */
  cancelPayload: (transaction: Transaction, payloadId: string) => Promise<void>;
  /** Call it after deleting an account, whose entries are deleted with it. */
  failUnusedPayloads: (transaction: Transaction) => Promise<void>;
  /** Call it after unblocking an account, whose entries were held. */
  reportEntriesReady: (transaction: Transaction) => void;
  /** Asks the user again after another Bluetooth timeout. Returns false if nothing is queued. */
  postponeFallback: (transaction: Transaction, payloadId: string) => Promise<boolean>;
  handleAck: (transaction: Transaction, ack: Ack) => Promise<void>;
  handleDeliveryReceipt: (
    transaction: Transaction,
    sender: Device,
    payloadIds: string[],
  ) => Promise<void>;
  handleResendRequest: (transaction: Transaction, sender: Device, nonce: string) => Promise<void>;
  reportProgress: ReportProgress;
  onProgress: (listener: TransactionListener<DeliveryProgress>) => void;
  /** Reports, after the commit, that some entry may have become ready to send. */
  onEntriesReady: (listener: () => void) => void;
  dispose: () => void;
}

interface Dependencies {
  clock: Clock;
  connection: Pick<RelayConnection, 'store'>;
  crypto: CryptoPrimitives;
  database: Database;
  devices: Pick<DeviceDirectory, 'onTrustChange'>;
  diagnostics: Diagnostics;
  getTransportMode: () => TransportMode;
  localDevice: LocalDevice;
  onSettingsChange: (listener: () => void) => Unsubscribe;
}

export function createOutbox(dependencies: Dependencies): Outbox {
  const { clock, connection, crypto, database, devices, diagnostics, getTransportMode } =
    dependencies;
  const events = createNanoEvents<{ entriesReady: () => void }>();
  const progress = createTransactionEvent<DeliveryProgress>();
  const context = { clock, getTransportMode, isConnected, reportProgress: progress.emitEvent };
  const fanOut = createFanOut(dependencies.localDevice, progress.emitEvent);
  let nextDeadline: number | undefined;
  const deadlineJob = createBackgroundJob({
    name: 'outbox.applyDeadlines',
    clock,
    diagnostics,
    run: () =>
      database.runTransaction(async (transaction) => {
        await applyTransportMode(transaction, context);
        nextDeadline = await applyDeadlines(transaction, context);
        reportEntriesReady(transaction);
        return nextDeadline;
      }),
  });

  function isConnected(): boolean {
    return connection.store.getState().status === 'connected';
  }

  function reportEntriesReady(transaction: Transaction): void {
    transaction.afterCommit(() => events.emit('entriesReady'));
  }

  async function cancelPayload(transaction: Transaction, payloadId: string): Promise<void> {
    await transaction.delete(outboxPayloads).where(eq(outboxPayloads.id, payloadId));
  }

  async function enqueuePayload(
    transaction: Transaction,
    outgoing: OutgoingPayload,
  ): Promise<string> {
    const {
      to,
      type,
      route,
      payload,
      messageSequence,
      sendAt,
      isVerificationStep = false,
    } = outgoing;
    const id = outgoing.id ?? generateRandomId(crypto);
    const expiresAt = clock.getTime() + ENVELOPE_TTL_MS[type];
    const fallbackAt = route.fallback && computeFallbackTime(clock);
    const plaintext = encodePlaintext({ id, payload });

    if (outgoing.id) await cancelPayload(transaction, outgoing.id);
    await transaction.insert(outboxPayloads).values({
      id,
      type,
      ...route,
      fallbackAt,
      sendAt,
      expiresAt,
      messageSequence,
      isVerificationStep,
      plaintext,
    });
    await fanOut.addRecipients(transaction, { id, type }, to);

    reportEntriesReady(transaction);
    if ((sendAt ?? fallbackAt ?? expiresAt) < (nextDeadline ?? Infinity)) {
      transaction.afterCommit(deadlineJob.requestRun);
    }
    return id;
  }

  devices.onTrustChange(async (transaction, { accountId, trust }) => {
    await fanOut.updateAccount(transaction, accountId, trust);
    reportEntriesReady(transaction);
  });
  connection.store.subscribe(() => {
    if (isConnected()) deadlineJob.requestRun();
  });
  const removeSettingsListener = dependencies.onSettingsChange(deadlineJob.retryNow);
  deadlineJob.requestRun();

  return {
    enqueuePayload,
    cancelPayload,
    failUnusedPayloads: (transaction) => failUnusedPayloads(transaction, progress.emitEvent),
    reportEntriesReady,
    async postponeFallback(transaction, payloadId) {
      const updatedRows = await transaction
        .update(outboxPayloads)
        .set({ fallback: 'askUser', fallbackAt: computeFallbackTime(clock) })
        .where(eq(outboxPayloads.id, payloadId))
        .returning({ id: outboxPayloads.id });
      transaction.afterCommit(deadlineJob.requestRun);
      return updatedRows.length > 0;
    },
    async handleAck(transaction, ack) {
      await applyAck(transaction, context, ack);
      if (ack.transport === 'bluetooth') reportEntriesReady(transaction);
    },
    handleDeliveryReceipt: (transaction, sender, payloadIds) =>
      applyDeliveryReceipt(transaction, progress.emitEvent, sender, payloadIds),
    async handleResendRequest(transaction, sender, nonce) {
      await applyResendRequest(transaction, sender, nonce);
      reportEntriesReady(transaction);
    },
    reportProgress: progress.emitEvent,
    onProgress: progress.addListener,
    onEntriesReady: (listener) => events.on('entriesReady', listener),
    dispose() {
      removeSettingsListener();
      deadlineJob.dispose();
    },
  };
}
