import type { Envelope } from '@alcove/protocol';
import type { ApiClient } from '../api/api-client';
import { hasErrorCode } from '../api/api-error';
import type { Database } from '../database/database';
import type { DeviceDirectory } from '../devices/device-directory';
import { findDevice, InvalidDeviceListError } from '../devices/device-lists';
import { createBackgroundJob } from '../scheduling/background-job';
import { processEnvelopes, type ProcessingContext } from './process-envelopes';
import type { Transport } from './transport';

/** One commit for each envelope is slow; one for a whole backlog would starve the screens. */
const MAX_BATCH_SIZE = 50;

export interface ReceiverDependencies extends Omit<ProcessingContext, 'transport'> {
  api: Pick<ApiClient, 'getDeviceOwner'>;
  database: Database;
  devices: Pick<DeviceDirectory, 'discoverDevice'>;
}

/** Commits the envelopes of one transport in order, and acknowledges each after its commit. */
export function createReceiver(
  dependencies: ReceiverDependencies,
  transport: Transport,
): { dispose: () => void } {
  const { api, clock, database, devices, diagnostics } = dependencies;
  const context = { ...dependencies, transport: transport.kind };
  /** Keyed by sender and nonce, because a new connection repeats what is not yet acknowledged. */
  const pendingEnvelopes = new Map<string, Envelope>();
  const receiveJob = createBackgroundJob({
    name: `${transport.kind}.receiveEnvelopes`,
    clock,
    diagnostics,
    run: drainPendingEnvelopes,
  });

  async function drainPendingEnvelopes(): Promise<void> {
    while (pendingEnvelopes.size > 0) {
      const batch = [...pendingEnvelopes.values()].slice(0, MAX_BATCH_SIZE);
      for (const deviceId of new Set(batch.map(({ fromDevice }) => fromDevice))) {
        await discoverSender(deviceId);
      }
      await database.runTransaction((transaction) => processEnvelopes(transaction, context, batch));
      for (const envelope of batch) {
        pendingEnvelopes.delete(getEnvelopeKey(envelope));
        transport.acknowledgeEnvelope(envelope);
      }
      await clock.yieldToEventLoop();
    }
  }

  /** The handshake binds the account id, so a wrong owner from the relay only fails decryption. */
  async function discoverSender(deviceId: string): Promise<void> {
    if (await database.runQuery((reader) => findDevice(reader, deviceId))) return;
    try {
      await devices.discoverDevice(await api.getDeviceOwner(deviceId), deviceId);
    } catch (error) {
      const isRefuted = hasErrorCode(error, 'notFound') || error instanceof InvalidDeviceListError;
      if (!isRefuted) throw error;
      diagnostics.recordError('delivery.discoverSender', error);
    }
  }

  const removeEnvelopeListener = transport.onEnvelope((envelope) => {
    pendingEnvelopes.set(getEnvelopeKey(envelope), envelope);
    receiveJob.retryNow();
  });

  return {
    dispose() {
      removeEnvelopeListener();
      receiveJob.dispose();
    },
  };
}

function getEnvelopeKey({ fromDevice, nonce }: Envelope): string {
  return `${fromDevice}/${nonce}`;
}
