import { generateRandomId, type CryptoPrimitives } from '@alcove/crypto';
import { SAS_READY_INTERVAL_MS, type VerificationPayload } from '@alcove/protocol';
import type { Database, Transaction } from '../../database/database';
import type { Device } from '../../database/schema/devices';
import type { Outbox } from '../../delivery/outbox';
import { listActiveDevices } from '../../devices/device-lists';
import type { Diagnostics } from '../../diagnostics/diagnostics';
import { recordFailure } from '../../diagnostics/record-failure';
import type { Clock } from '../../platform/clock';
import { createBackgroundJob } from '../../scheduling/background-job';

type OmitRunIds<T> = T extends unknown ? Omit<T, 'senderRunId' | 'recipientRunId'> : never;
export type VerificationStep = OmitRunIds<VerificationPayload>;

/** Announces one run to a contact's devices, and binds it to the first of them that is ready. */
export interface VerificationChannel {
  /** Returns whether `payload` belongs to this run. Of all `sasReady` payloads, only one does. */
  acceptPayload: (sender: Device, payload: VerificationPayload) => boolean;
  /** Does nothing while no device is bound. */
  sendStep: (step: VerificationStep) => void;
  stopAnnouncing: () => void;
}

export interface ChannelDependencies {
  clock: Clock;
  crypto: CryptoPrimitives;
  database: Database;
  diagnostics: Diagnostics;
  /** Whether the device is reachable over Bluetooth. */
  isNearby: (deviceId: string) => boolean;
  outbox: Pick<Outbox, 'enqueuePayload'>;
}

export function openVerificationChannel(
  dependencies: ChannelDependencies,
  accountId: string,
): VerificationChannel {
  const { clock, crypto, database, diagnostics, isNearby, outbox } = dependencies;
  const runId = generateRandomId(crypto);
  let peer: { deviceId: string; runId: string } | undefined;
  const announcementJob = createBackgroundJob({
    name: 'verification.announceReadiness',
    clock,
    diagnostics,
    run: () => database.runTransaction(announceRun),
  });

  async function announceRun(transaction: Transaction): Promise<number> {
    const payload = { kind: 'sasReady', senderRunId: runId, recipientRunId: null } as const;
    for (const { id } of await listActiveDevices(transaction, accountId)) {
      await enqueuePayload(transaction, id, payload);
    }
    return clock.getTime() + SAS_READY_INTERVAL_MS;
  }

  function enqueuePayload(
    transaction: Transaction,
    deviceId: string,
    payload: VerificationPayload,
  ): Promise<string> {
    return outbox.enqueuePayload(transaction, {
      to: { deviceId },
      type: 'transient',
      route: { transport: isNearby(deviceId) ? 'bluetooth' : 'internet' },
      payload,
      isVerificationStep: true,
    });
  }

  function sendStep(step: VerificationStep): void {
    if (!peer) return;
    const { deviceId, runId: recipientRunId } = peer;
    const commit = database.runTransaction((transaction) =>
      enqueuePayload(transaction, deviceId, { ...step, senderRunId: runId, recipientRunId }),
    );
    void recordFailure(diagnostics, 'verification.sendStep', commit);
  }

  function acceptPayload(sender: Device, payload: VerificationPayload): boolean {
    const { kind, senderRunId, recipientRunId } = payload;
    if (recipientRunId !== null && recipientRunId !== runId) return false;
    if (kind !== 'sasReady') return sender.id === peer?.deviceId && senderRunId === peer.runId;
    if (peer || sender.accountId !== accountId || sender.status !== 'active') return false;

    peer = { deviceId: sender.id, runId: senderRunId };
    announcementJob.dispose();
    sendStep({ kind: 'sasReady' });
    return true;
  }

  announcementJob.requestRun();
  return { acceptPayload, sendStep, stopAnnouncing: announcementJob.dispose };
}
