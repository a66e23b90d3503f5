import { LIVE_LOCATION_UPDATE_INTERVAL_MS, type Position } from '@alcove/protocol';
import { and, eq } from 'drizzle-orm';
import type { RelayConnection } from '../../api/relay-connection';
import type { Transaction } from '../../database/database';
import { outboxPayloads } from '../../database/schema/delivery';
import {
  liveLocations,
  outgoingShares,
  type OutgoingShareRow,
} from '../../database/schema/location';
import type { Recipients } from '../../delivery/fan-out';
import type { Outbox } from '../../delivery/outbox';
import type { Route, TransportMode } from '../../delivery/route';
import type { TransportKind } from '../../delivery/transport';
import type { LocalDevice } from '../../devices/local-device';
import type { Clock } from '../../platform/clock';
import type { MessagingService } from '../messaging/messaging-service';
import { updateLiveLocation } from './live-locations';
import { selectShareRoute } from './share-policy';
import type { OutgoingShare } from './share-queries';

export interface ShareRequest {
  conversationId: string;
  durationMs: number;
  /** The user's answer to "Send over internet?", in Bluetooth only mode. */
  hasInternetConsent?: boolean;
}

/** Writes the rows and queues the payloads of each step in an outgoing share. */
export interface ShareWriter {
  startShare: (transaction: Transaction, request: ShareRequest) => Promise<void>;
  sendUpdate: (transaction: Transaction, share: OutgoingShare, position: Position) => Promise<void>;
  /** Returns the id of the payload that tells the recipients. */
  stopShare: (transaction: Transaction, share: OutgoingShare) => Promise<string>;
  /** Sends nothing, because each recipient ends an expired share by its own clock. */
  deleteShare: (transaction: Transaction, share: OutgoingShare) => Promise<void>;
}

export interface ShareWriterDependencies {
  clock: Clock;
  connection: Pick<RelayConnection, 'store'>;
  getTransportMode: () => TransportMode;
  localDevice: LocalDevice;
  messaging: MessagingService;
  outbox: Outbox;
}

export function createShareWriter(dependencies: ShareWriterDependencies): ShareWriter {
  const { clock, connection, getTransportMode, localDevice, messaging, outbox } = dependencies;

  function getRoute(
    flags: Pick<OutgoingShareRow, 'hasInternetConsent' | 'hasBluetoothFailed'>,
  ): Route {
    const isConnected = connection.store.getState().status === 'connected';
    return selectShareRoute({ ...flags, isConnected, transportMode: getTransportMode() });
  }

  // The user's other devices show a copy of the start message, and follow it over the internet.
  function getRecipients(accountIds: string[], { transport }: Route): Recipients {
    const ownIds = transport === 'internet' ? [localDevice.accountId] : [];
    return { accountIds: [...accountIds, ...ownIds] };
  }

  return {
    async startShare(transaction, { conversationId, durationMs, hasInternetConsent = false }) {
      const flags = { hasInternetConsent, hasBluetoothFailed: false };
      const content = { kind: 'liveLocation', durationMs } as const;
      const message = await messaging.addMessage(
        transaction,
        conversationId,
        content,
        getRoute(flags),
      );
      const { id, sequence: messageSequence, createdAt: startedAt } = message;
      const expiresAt = startedAt + durationMs;
      await transaction
        .insert(liveLocations)
        .values({ messageSequence, expiresAt, updatedAt: startedAt });
      await transaction.insert(outgoingShares).values({
        ...flags,
        id,
        conversationId,
        messageSequence,
        startedAt,
        expiresAt,
        nextUpdateAt: startedAt,
      });
    },

    async sendUpdate(transaction, share, position) {
      const { id, message, startedAt } = share;
      if (!message) return;
      const updatedAt = clock.getTime();
      const updateIndex = Math.floor((updatedAt - startedAt) / LIVE_LOCATION_UPDATE_INTERVAL_MS);
      const nextUpdateAt = startedAt + (updateIndex + 1) * LIVE_LOCATION_UPDATE_INTERVAL_MS;
      const undeliveredTransports = await withdrawUpdates(transaction, message.sequence);
      const hasBluetoothFailed =
        share.hasBluetoothFailed ||
        message.transport === 'internet' ||
        undeliveredTransports.includes('bluetooth');
      const route = { transport: getRoute({ ...share, hasBluetoothFailed }).transport };

      await updateLiveLocation(transaction, message.sequence, { position, updateIndex, updatedAt });
      await transaction
        .update(outgoingShares)
        .set({ nextUpdateAt, hasBluetoothFailed })
        .where(eq(outgoingShares.id, id));
      await outbox.enqueuePayload(transaction, {
        messageSequence: message.sequence,
        to: getRecipients(share.recipientIds, route),
        type: 'transient',
        route,
        payload: { kind: 'liveLocationUpdate', shareId: id, updateIndex, position },
      });
    },

    async stopShare(transaction, share) {
      await deleteShare(transaction, share);
      if (share.message) {
        await updateLiveLocation(transaction, share.message.sequence, {
          stoppedAt: clock.getTime(),
        });
      }
      const route = getRoute(share);
      // A member who was blocked during the share learns of its end after Unblock.
      const memberIds = share.conversation.members.map(({ accountId }) => accountId);
      return outbox.enqueuePayload(transaction, {
        to: getRecipients(memberIds, route),
        type: 'message',
        route,
        payload: { kind: 'liveLocationStop', shareId: share.id },
      });
    },

    deleteShare,
  };
}

async function deleteShare(
  transaction: Transaction,
  { id, message }: OutgoingShare,
): Promise<void> {
  await transaction.delete(outgoingShares).where(eq(outgoingShares.id, id));
  if (message) await withdrawUpdates(transaction, message.sequence);
}

/** Deletes a share's updates from the outbox, and returns the transport of each. */
async function withdrawUpdates(
  transaction: Transaction,
  messageSequence: number,
): Promise<TransportKind[]> {
  const rows = await transaction
    .delete(outboxPayloads)
    .where(
      and(
        eq(outboxPayloads.messageSequence, messageSequence),
        eq(outboxPayloads.type, 'transient'),
      ),
    )
    .returning({ transport: outboxPayloads.transport });
  return rows.map(({ transport }) => transport);
}
