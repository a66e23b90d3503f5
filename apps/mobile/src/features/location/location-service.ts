import type { Position } from '@alcove/protocol';
import type { LiveQuery, Transaction } from '../../database/database';
import { liveLocations, type LiveLocation } from '../../database/schema/location';
import type { PayloadHandler } from '../../delivery/incoming-payload';
import { waitForTransmission } from '../../delivery/wait-for-transmission';
import { findChangeableShare, readLiveLocation, updateLiveLocation } from './live-locations';
import { listOutgoingShares, type OutgoingShare } from './share-queries';
import { startShareWorker, type ShareWorkerDependencies } from './share-worker';
import { createShareWriter, type ShareRequest, type ShareWriterDependencies } from './share-writer';

export interface LocationService {
  sendLocation: (conversationId: string, position: Position) => Promise<void>;
  /** Replaces this device's running share in the conversation. Requires the location permission. */
  startLiveShare: (request: ShareRequest) => Promise<void>;
  /** Stops this device's share in one conversation, or in all of them. */
  stopLiveShares: (conversationId?: string) => Promise<void>;
  watchOutgoingShares: () => LiveQuery<OutgoingShare[]>;
  /** Null unless the message is a live location. */
  watchLiveLocation: (messageSequence: number) => LiveQuery<LiveLocation | null>;
  handleUpdate: PayloadHandler<'liveLocationUpdate'>;
  handleStop: PayloadHandler<'liveLocationStop'>;
  /** Stops every share, and tells its recipients if the relay can be reached. */
  dispose: () => Promise<void>;
}

export function createLocationService(
  dependencies: ShareWriterDependencies & ShareWorkerDependencies,
): LocationService {
  const { clock, database, localDevice, messaging } = dependencies;
  const writer = createShareWriter(dependencies);
  const worker = startShareWorker(dependencies, writer);

  /** Returns the ids of the queued stop payloads. */
  async function stopShares(transaction: Transaction, conversationId?: string): Promise<string[]> {
    const payloadIds: string[] = [];
    for (const share of await listOutgoingShares(transaction, localDevice.accountId)) {
      if (conversationId === undefined || share.conversationId === conversationId) {
        payloadIds.push(await writer.stopShare(transaction, share));
      }
    }
    return payloadIds;
  }

  messaging.onMessageReceived(async (transaction, { content, createdAt, sequence }) => {
    if (content.kind !== 'liveLocation') return;
    await transaction.insert(liveLocations).values({
      messageSequence: sequence,
      expiresAt: createdAt + content.durationMs,
      updatedAt: createdAt,
    });
  });

  return {
    sendLocation: (conversationId, position) =>
      database.runTransaction(async (transaction) => {
        await messaging.addMessage(transaction, conversationId, { kind: 'location', position });
      }),
    startLiveShare: (request) =>
      database.runTransaction(async (transaction) => {
        await stopShares(transaction, request.conversationId);
        await writer.startShare(transaction, request);
      }),
    stopLiveShares: (conversationId) =>
      database.runTransaction(async (transaction) => {
        await stopShares(transaction, conversationId);
      }),
    watchOutgoingShares: () =>
      database.watchQuery((reader) => listOutgoingShares(reader, localDevice.accountId)),
    watchLiveLocation: (messageSequence) =>
      database.watchQuery((reader) => readLiveLocation(reader, messageSequence)),

    async handleUpdate(transaction, { shareId, updateIndex, position }, { sender }) {
      const time = clock.getTime();
      const share = await findChangeableShare(transaction, { sender, shareId, time });
      if (!share || updateIndex <= share.updateIndex) return;
      await updateLiveLocation(transaction, share.messageSequence, {
        position,
        updateIndex,
        updatedAt: time,
      });
    },

    async handleStop(transaction, { shareId }, { sender }) {
      const time = clock.getTime();
      const share = await findChangeableShare(transaction, { sender, shareId, time });
      if (share) await updateLiveLocation(transaction, share.messageSequence, { stoppedAt: time });
    },

    async dispose() {
      await worker.dispose();
      await waitForTransmission(dependencies, await database.runTransaction(stopShares));
    },
  };
}
