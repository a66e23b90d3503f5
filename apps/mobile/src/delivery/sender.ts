import type { Envelope } from '@alcove/protocol';
import { eq } from 'drizzle-orm';
import type { Database, Transaction } from '../database/database';
import { outboxEntries } from '../database/schema/delivery';
import type { LocalDevice } from '../devices/local-device';
import type { Diagnostics } from '../diagnostics/diagnostics';
import type { Clock } from '../platform/clock';
import { createBackgroundJob, type BackgroundJob } from '../scheduling/background-job';
import type { SessionService } from '../sessions/session-service';
import { findQueueHead, listSendableDeviceIds, type QueueHead } from './device-queue';
import type { Outbox } from './outbox';
import type { Ack } from './outbox-replies';
import type { Transport } from './transport';

class EnvelopeNotStoredError extends Error {
  override readonly name = 'EnvelopeNotStoredError';
}

interface QueueStep extends QueueHead {
  envelope: Envelope | undefined;
}

export interface SenderDependencies {
  clock: Clock;
  database: Database;
  diagnostics: Diagnostics;
  localDevice: LocalDevice;
  outbox: Outbox;
  sessions: Pick<SessionService, 'encryptEnvelope' | 'startSession'>;
}

/** Drains the outbox over one transport: one queue for each device, one envelope in flight. */
export function createSender(
  dependencies: SenderDependencies,
  transport: Transport,
): { dispose: () => void } {
  const { clock, database, diagnostics, localDevice, outbox, sessions } = dependencies;
  const jobOptions = { name: `${transport.kind}.sendEnvelopes`, clock, diagnostics };
  const dispatchJob = createBackgroundJob({ ...jobOptions, run: startQueues });
  const queueJobs = new Map<string, BackgroundJob>();

  async function startQueues(): Promise<void> {
    const deviceIds = await database.runQuery((reader) => listSendableDeviceIds(reader, transport));
    for (const deviceId of deviceIds) {
      const job =
        queueJobs.get(deviceId) ??
        createBackgroundJob({ ...jobOptions, run: () => drainQueue(deviceId) });
      queueJobs.set(deviceId, job);
      job.requestRun();
    }
  }

  async function drainQueue(deviceId: string): Promise<void> {
    let step = await advanceQueue(deviceId);
    while (step) {
      if (step.envelope) {
        step = await advanceQueue(deviceId, await transmitEnvelope(step, step.envelope));
      } else {
        await sessions.startSession(step.recipient, await transport.fetchPrekeyBundle(deviceId));
        step = await advanceQueue(deviceId);
      }
    }
  }

  /** Records the previous envelope's `ack` and prepares the next envelope, in one commit. */
  async function advanceQueue(deviceId: string, ack?: Ack): Promise<QueueStep | undefined> {
    const mustBackOff = ack?.status === 'retry';
    const step = await database.runTransaction(async (transaction) => {
      if (ack) await outbox.handleAck(transaction, ack);
      if (mustBackOff || !transport.isReachable(deviceId)) return undefined;
      const position = { deviceId, transport: transport.kind, time: clock.getTime() };
      const head = await findQueueHead(transaction, position, localDevice.accountId);
      return head && { ...head, envelope: await prepareEnvelope(transaction, head) };
    });
    if (mustBackOff) throw new EnvelopeNotStoredError('ack status is retry');
    return step;
  }

  /** Returns undefined if the entry needs a session first. */
  async function prepareEnvelope(
    transaction: Transaction,
    { recipient, entry, payload }: QueueHead,
  ): Promise<Envelope | undefined> {
    const { type, plaintext } = payload;
    if (entry.nonce && entry.ciphertext) {
      const { nonce, ciphertext } = entry;
      return {
        to: recipient.id,
        fromDevice: localDevice.identity.deviceId,
        type,
        nonce,
        ciphertext,
      };
    }
    const encrypted = await sessions.encryptEnvelope(transaction, recipient.id, type, plaintext);
    if (!encrypted) return undefined;

    const { envelope, isCallProtected } = encrypted;
    await transaction
      .update(outboxEntries)
      .set({ nonce: envelope.nonce, ciphertext: envelope.ciphertext })
      .where(eq(outboxEntries.id, entry.id));
    await outbox.reportProgress(transaction, {
      payloadId: payload.id,
      status: 'sending',
      isCallProtected,
    });
    return envelope;
  }

  async function transmitEnvelope(
    { recipient, payload }: QueueHead,
    envelope: Envelope,
  ): Promise<Ack> {
    const status = await transport.sendEnvelope(envelope);
    const { nonce } = envelope;
    return { payloadId: payload.id, recipient, nonce, transport: transport.kind, status };
  }

  outbox.onEntriesReady(dispatchJob.requestRun);
  const removeReachableListener = transport.onReachable(() => {
    queueJobs.forEach((job) => job.retryNow());
    dispatchJob.retryNow();
  });

  return {
    dispose() {
      removeReachableListener();
      dispatchJob.dispose();
      queueJobs.forEach((job) => job.dispose());
    },
  };
}
