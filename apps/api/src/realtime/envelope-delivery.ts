import { recipientAckSchema } from '@alcove/protocol';
import type { Services } from '../services';
import { createBatcher } from './batcher';
import { createDeliveryWindow, type DeliveryWindow } from './delivery-window';
import {
  deleteEnvelopes,
  readQueues,
  type QueueRead,
  type StoredEnvelope,
} from './envelope-queries';
import type { DeviceSocket } from './socket-types';

/** Each queue can return a whole delivery window, so this bounds the size of one result. */
const MAX_QUEUES_PER_READ = 100;
const MAX_ENVELOPES_PER_DELETION = 1000;

interface EnvelopeDelivery {
  /** Sends the socket its device's queue. The device's previous socket must be closed. */
  addSocket: (socket: DeviceSocket) => void;
  /** Sends new envelopes to those of `deviceIds` that are connected to this instance. */
  deliverQueues: (deviceIds: Iterable<string>) => void;
  waitUntilIdle: () => Promise<void>;
}

interface Recipient {
  socket: DeviceSocket;
  window: DeliveryWindow;
  /** The queue may hold envelopes that this socket has not been sent. */
  hasBacklog: boolean;
  isReadScheduled: boolean;
}

interface Acknowledgement {
  recipient: Recipient;
  to: string;
  id: string;
}

function hasReachedBounds(envelopes: StoredEnvelope[], read: QueueRead): boolean {
  const sizeBytes = envelopes.reduce((total, { ciphertext }) => total + ciphertext.length, 0);
  return envelopes.length >= read.maxCount || sizeBytes >= read.maxBytes;
}

/**
 * The recipient's half of the relay. Envelopes are always read back from PostgreSQL, even when the
 * sender is on this instance, so there is one path and it yields each sender's order.
 */
export function createEnvelopeDelivery(
  services: Services<'database' | 'clock' | 'limits' | 'logger'>,
): EnvelopeDelivery {
  const { database, clock, limits, logger } = services;
  const recipientsByDeviceId = new Map<string, Recipient>();
  const readBatcher = createBatcher(sendQueues, MAX_QUEUES_PER_READ);
  const deletionBatcher = createBatcher(deleteAcknowledged, MAX_ENVELOPES_PER_DELETION);

  function scheduleRead(recipient: Recipient): void {
    const { socket, window, hasBacklog, isReadScheduled } = recipient;
    if (!hasBacklog || isReadScheduled || window.isFull() || !socket.connected) return;
    recipient.isReadScheduled = true;
    void readBatcher.addItem(recipient);
  }

  function startRead(recipient: Recipient): QueueRead {
    recipient.isReadScheduled = false;
    recipient.hasBacklog = false;
    return { deviceId: recipient.socket.data.deviceId, ...recipient.window.getReadBounds() };
  }

  function sendEnvelopes({ socket, window }: Recipient, envelopes: StoredEnvelope[]): void {
    for (const envelope of envelopes) {
      const { to, fromDevice, type, nonce, ciphertext } = envelope;
      window.addEnvelope(envelope);
      socket.emit('envelope', { to, fromDevice, type, nonce, ciphertext });
    }
  }

  // The client reconnects, and a new connection starts again from the stored queue.
  function closeConnections(recipients: Recipient[], error: unknown): void {
    logger.error({ err: error }, 'delivering envelopes failed');
    for (const { socket } of recipients) socket.conn.close();
  }

  async function sendQueues(recipients: Recipient[]): Promise<void> {
    const requests = recipients.map((recipient) => ({ recipient, read: startRead(recipient) }));
    try {
      const reads = requests.map((request) => request.read);
      const queues = await readQueues(database, reads, clock.getTime());
      requests.forEach(({ recipient, read }, index) => {
        const envelopes = queues[index] ?? [];
        sendEnvelopes(recipient, envelopes);
        recipient.hasBacklog ||= hasReachedBounds(envelopes, read);
        scheduleRead(recipient);
      });
    } catch (error) {
      closeConnections(recipients, error);
    }
  }

  async function deleteAcknowledged(acknowledgements: Acknowledgement[]): Promise<void> {
    try {
      await deleteEnvelopes(database, acknowledgements);
      for (const { recipient, id } of acknowledgements) {
        recipient.window.removeEnvelope(id);
        scheduleRead(recipient);
      }
    } catch (error) {
      const recipients = acknowledgements.map((acknowledgement) => acknowledgement.recipient);
      closeConnections(recipients, error);
    }
  }

  function addSocket(socket: DeviceSocket): void {
    const { deviceId } = socket.data;
    const window = createDeliveryWindow(limits.deliveryWindow);
    const recipient = { socket, window, hasBacklog: true, isReadScheduled: false };
    recipientsByDeviceId.set(deviceId, recipient);
    socket.on('disconnect', () => recipientsByDeviceId.delete(deviceId));
    socket.on('ack', (value) => {
      const ack = recipientAckSchema.safeParse(value).data;
      const id = ack && window.acceptAck(ack);
      if (id !== undefined) void deletionBatcher.addItem({ recipient, to: deviceId, id });
    });
    scheduleRead(recipient);
  }

  return {
    addSocket,
    deliverQueues(deviceIds) {
      for (const deviceId of deviceIds) {
        const recipient = recipientsByDeviceId.get(deviceId);
        if (!recipient) continue;
        recipient.hasBacklog = true;
        scheduleRead(recipient);
      }
    },
    async waitUntilIdle() {
      await deletionBatcher.waitUntilProcessed();
      await readBatcher.waitUntilProcessed();
    },
  };
}
