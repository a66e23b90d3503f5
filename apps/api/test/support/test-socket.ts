import { randomBytes } from 'node:crypto';
import type {
  AckStatus,
  ClientToRelayEvents,
  Envelope,
  Presence,
  RelayAck,
  RelayToClientEvents,
  SocketAuth,
  UnvalidatedEvents,
} from '@alcove/protocol';
import { io, type Socket } from 'socket.io-client';
import { onTestFinished } from 'vitest';

export interface TestSocket {
  socket: Socket<RelayToClientEvents, UnvalidatedEvents<ClientToRelayEvents>>;
  /** Everything received so far. Nothing is acknowledged automatically. */
  envelopes: Envelope[];
  presences: Presence[];
  sendEnvelope: (envelope: { nonce: string }) => Promise<AckStatus>;
  subscribePresence: (accountIds: string[]) => Promise<unknown>;
}

export function createEnvelope(
  sender: { deviceId: string },
  recipient: { deviceId: string },
  overrides: Partial<Envelope> = {},
): Envelope {
  return {
    to: recipient.deviceId,
    fromDevice: sender.deviceId,
    type: 'message',
    nonce: randomBytes(12).toString('hex'),
    ciphertext: randomBytes(32),
    ...overrides,
  };
}

/** Connects once, until the test ends. Rejects with the error of a refused handshake. */
export async function connectSocket(
  { url }: { url: string },
  { sessionToken, replaceExisting }: Partial<SocketAuth>,
): Promise<TestSocket> {
  const socket: TestSocket['socket'] = io(url, {
    auth: { sessionToken, replaceExisting },
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
  });
  onTestFinished(() => {
    socket.disconnect();
  });
  const envelopes: Envelope[] = [];
  const presences: Presence[] = [];
  const ackListeners = new Map<string, (status: AckStatus) => void>();
  socket.on('envelope', (envelope) => envelopes.push(envelope));
  socket.on('presence', (presence) => presences.push(presence));
  socket.on('ack', ({ nonce, status }: RelayAck) => ackListeners.get(nonce)?.(status));
  await new Promise<void>((resolve, reject) => {
    socket.once('connect', resolve).once('connect_error', reject);
  });

  return {
    socket,
    envelopes,
    presences,
    sendEnvelope: (envelope) =>
      new Promise((resolve) => {
        ackListeners.set(envelope.nonce, resolve);
        socket.emit('envelope', envelope);
      }),
    subscribePresence: (accountIds) =>
      new Promise((resolve) => socket.emit('presence', { accountIds }, resolve)),
  };
}
