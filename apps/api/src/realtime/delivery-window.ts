import type { RecipientAck, RelayLimits } from '@alcove/protocol';
import type { QueueRead, StoredEnvelope } from './envelope-queries';

/** The envelopes that one socket has been sent and whose rows are not yet deleted. */
export interface DeliveryWindow {
  isFull: () => boolean;
  getReadBounds: () => Omit<QueueRead, 'deviceId'>;
  addEnvelope: (envelope: StoredEnvelope) => void;
  /** Returns the id of the row that `ack` names, once, or undefined if it names none. */
  acceptAck: (ack: RecipientAck) => string | undefined;
  /** Call only after the row's deletion has committed, or a read could return it again. */
  removeEnvelope: (id: string) => void;
}

function getAckKey({ fromDevice, nonce }: RecipientAck): string {
  return fromDevice + nonce;
}

export function createDeliveryWindow(capacity: RelayLimits['deliveryWindow']): DeliveryWindow {
  const sizeById = new Map<string, number>();
  const idByAckKey = new Map<string, string>();
  let usedBytes = 0;

  return {
    isFull: () => sizeById.size >= capacity.envelopeCount || usedBytes >= capacity.sizeBytes,
    getReadBounds: () => ({
      excludedIds: [...sizeById.keys()],
      maxCount: capacity.envelopeCount - sizeById.size,
      maxBytes: capacity.sizeBytes - usedBytes,
    }),
    addEnvelope(envelope) {
      sizeById.set(envelope.id, envelope.ciphertext.length);
      idByAckKey.set(getAckKey(envelope), envelope.id);
      usedBytes += envelope.ciphertext.length;
    },
    acceptAck(ack) {
      const key = getAckKey(ack);
      const id = idByAckKey.get(key);
      idByAckKey.delete(key);
      return id;
    },
    removeEnvelope(id) {
      usedBytes -= sizeById.get(id) ?? 0;
      sizeById.delete(id);
    },
  };
}
