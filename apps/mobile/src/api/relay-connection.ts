import {
  envelopeSchema,
  presenceResponseSchema,
  presenceSchema,
  relayAckSchema,
  type AckStatus,
  type Envelope,
  type Presence,
  type RecipientAck,
  type RelayToClientEvents,
} from '@alcove/protocol';
import type { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import type { Unsubscribe } from '../platform/unsubscribe';
import { ApiError } from './api-error';
import { createPendingReplies } from './pending-replies';
import { createRelaySocket, type ConnectionState, type RelaySocketOptions } from './relay-socket';

export interface RelayConnection {
  store: StoreApi<ConnectionState>;
  /** Connects for the first time, or ends the wait before the next attempt. */
  openConnection: () => void;
  /** Resolves with `retry` while disconnected, and when no ack arrives. Never rejects. */
  sendEnvelope: (envelope: Envelope) => Promise<AckStatus>;
  /** An envelope that is not acknowledged arrives again on the next connection. */
  onEnvelope: (listener: (envelope: Envelope) => void) => Unsubscribe;
  acknowledgeEnvelope: (envelope: RecipientAck) => void;
  /** Replaces the subscription, which lasts until the socket closes. Rejects with an `ApiError`. */
  subscribePresence: (accountIds: string[]) => Promise<Presence[]>;
  onPresence: (listener: (presence: Presence) => void) => Unsubscribe;
  dispose: () => void;
}

export function createRelayConnection(options: RelaySocketOptions): RelayConnection {
  const { socket, store, restartSocket, dispose } = createRelaySocket(options);
  // A reply that times out means a half-open socket, which heartbeats would detect much later.
  const pendingAcks = createPendingReplies<AckStatus>(options.clock, restartSocket);
  const pendingSubscriptions = createPendingReplies<unknown>(options.clock, restartSocket);
  let subscriptionCount = 0;

  function addListener<T>(
    event: keyof RelayToClientEvents,
    schema: z.ZodType<T>,
    listener: (value: T) => void,
  ): Unsubscribe {
    const validatingListener = (value: unknown): void => {
      const parsed = schema.safeParse(value);
      if (parsed.success) listener(parsed.data);
    };
    socket.on(event, validatingListener);
    return () => {
      socket.off(event, validatingListener);
    };
  }

  async function sendEnvelope(envelope: Envelope): Promise<AckStatus> {
    if (!socket.connected) return 'retry';
    // Fields are picked, so that nothing else on the caller's object can reach the relay.
    const { to, fromDevice, type, nonce, ciphertext } = envelope;
    const ack = pendingAcks.waitForReply(nonce);
    socket.emit('envelope', { to, fromDevice, type, nonce, ciphertext });
    return (await ack) ?? 'retry';
  }

  async function subscribePresence(accountIds: string[]): Promise<Presence[]> {
    if (!socket.connected) throw new ApiError('noConnection');
    subscriptionCount += 1;
    const key = String(subscriptionCount);
    const pendingReply = pendingSubscriptions.waitForReply(key);
    socket.emit('presence', { accountIds }, (response) => {
      pendingSubscriptions.resolveReply(key, response);
    });

    const reply = await pendingReply;
    if (reply === null) throw new ApiError('noConnection');
    const parsed = presenceResponseSchema.safeParse(reply);
    if (!parsed.success) throw new ApiError('invalidResponse');
    if ('error' in parsed.data) throw new ApiError(parsed.data.error);
    return parsed.data.presences;
  }

  addListener('ack', relayAckSchema, (ack) => pendingAcks.resolveReply(ack.nonce, ack.status));
  socket.on('disconnect', () => {
    pendingAcks.cancelReplies();
    pendingSubscriptions.cancelReplies();
  });

  return {
    store,
    openConnection() {
      if (store.getState().status === 'disconnected') restartSocket();
    },
    sendEnvelope,
    onEnvelope: (listener) => addListener('envelope', envelopeSchema, listener),
    acknowledgeEnvelope({ fromDevice, nonce }) {
      if (socket.connected) socket.emit('ack', { fromDevice, nonce });
    },
    subscribePresence,
    onPresence: (listener) => addListener('presence', presenceSchema, listener),
    dispose,
  };
}
