import type {
  AckStatus,
  ClientToRelayEvents,
  Envelope,
  RelayToClientEvents,
} from '@alcove/protocol';
import { io, type Socket } from 'socket.io-client';
import { onTestFinished } from 'vitest';
import type { SeededDevice } from '../../dev/test-deployment';
import { createEnvelope } from '../support/test-socket';

const RECONNECT_DELAY_MS = 20;

export interface RetryingClient {
  /** How many envelopes the relay has answered with `stored`. They are numbered from 0. */
  getStoredCount: () => number;
  /** The numbers of the received envelopes, after dropping repeated nonces as the app does. */
  receivedNumbers: number[];
  /** Resolves when the envelope in flight is stored. */
  stopSending: () => Promise<void>;
}

/** Sends numbered envelopes as the app's outbox does, and changes instance after each failure. */
export function startRetryingClient(
  urls: string[],
  device: SeededDevice,
  recipient: SeededDevice,
): RetryingClient {
  const receivedNonces = new Set<string>();
  const receivedNumbers: number[] = [];
  let storedCount = 0;
  let attemptCount = 0;
  let inFlight = createNextEnvelope();
  let onStopped: (() => void) | undefined;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let socket = openSocket();

  function createNextEnvelope(): Envelope | null {
    return createEnvelope(device, recipient, { ciphertext: Buffer.from(String(storedCount)) });
  }

  function transmitEnvelope(): void {
    if (inFlight) socket.emit('envelope', inFlight);
  }

  function handleAck(status: AckStatus): void {
    if (status === 'stored') {
      storedCount += 1;
      inFlight = onStopped ? null : createNextEnvelope();
      onStopped?.();
    }
    transmitEnvelope();
  }

  function handleEnvelope({ fromDevice, nonce, ciphertext }: Envelope): void {
    if (!receivedNonces.has(nonce))
      receivedNumbers.push(Number(Buffer.from(ciphertext).toString()));
    receivedNonces.add(nonce);
    socket.emit('ack', { fromDevice, nonce });
  }

  function scheduleReconnect(): void {
    clearTimeout(reconnectTimer);
    reconnectTimer = setTimeout(() => (socket = openSocket()), RECONNECT_DELAY_MS);
  }

  function openSocket(): Socket<RelayToClientEvents, ClientToRelayEvents> {
    attemptCount += 1;
    const opened: typeof socket = io(urls[attemptCount % urls.length], {
      auth: { sessionToken: device.sessionToken },
      transports: ['websocket'],
      forceNew: true,
      reconnection: false,
    });
    return opened
      .on('connect', transmitEnvelope)
      .on('ack', ({ status }) => handleAck(status))
      .on('envelope', handleEnvelope)
      .on('disconnect', scheduleReconnect)
      .on('connect_error', scheduleReconnect);
  }

  onTestFinished(() => {
    socket.disconnect();
    clearTimeout(reconnectTimer);
  });

  return {
    getStoredCount: () => storedCount,
    receivedNumbers,
    stopSending: () => new Promise((resolve) => (onStopped = resolve)),
  };
}
