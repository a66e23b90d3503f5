import { FakeRelay } from '@alcove/api/fake-relay';
import {
  ACK_TIMEOUT_MS,
  HOUR_MS,
  SECOND_MS,
  type Envelope,
  type HandshakeErrorCode,
} from '@alcove/protocol';
import { describe, expect, it, onTestFinished } from 'vitest';
import { FakeClock } from '../../dev/fakes/fake-clock';
import { createRelayConnection } from './relay-connection';

const ENVELOPE: Envelope = {
  to: 'a'.repeat(32),
  fromDevice: 'b'.repeat(32),
  type: 'message',
  nonce: 'c'.repeat(24),
  ciphertext: Buffer.from([1, 2, 3]),
};

/** Resolves when the first handshake has been accepted or refused. */
async function openConnection(handshakeError: HandshakeErrorCode | null = null) {
  const relay = new FakeRelay();
  relay.handshakeError = handshakeError;
  const clock = new FakeClock();
  const connection = createRelayConnection({
    serverUrl: await relay.startServer(),
    sessionToken: 'd'.repeat(64),
    clock,
  });
  onTestFinished(async () => {
    connection.dispose();
    await relay.dispose();
  });
  const getStatus = () => connection.store.getState().status;
  connection.openConnection();
  await expect.poll(getStatus).not.toBe('connecting');
  return { relay, clock, connection, getStatus };
}

describe('sendEnvelope', () => {
  it.each(['stored', 'retry', 'rejected'] as const)(
    "resolves with the relay's %s",
    async (status) => {
      const { relay, connection } = await openConnection();
      relay.ackStatus = status;

      expect(await connection.sendEnvelope(ENVELOPE)).toBe(status);
    },
  );

  it('sends the five envelope fields and nothing else', async () => {
    const { relay, connection } = await openConnection();
    const outboxRow = { ...ENVELOPE, plaintext: 'hello' };

    await connection.sendEnvelope(outboxRow);

    expect(relay.receivedEnvelopes).toEqual([ENVELOPE]);
  });

  it('resolves with retry while disconnected', async () => {
    const { connection } = await openConnection('unavailable');

    expect(await connection.sendEnvelope(ENVELOPE)).toBe('retry');
  });

  it('resolves with retry when the connection drops before the ack', async () => {
    const { relay, connection } = await openConnection();
    relay.ackStatus = null;
    const status = connection.sendEnvelope(ENVELOPE);

    relay.dropConnections();

    expect(await status).toBe('retry');
  });

  it('replaces a half-open socket when the ack times out', async () => {
    const { relay, clock, connection, getStatus } = await openConnection();
    relay.ackStatus = null;
    const status = connection.sendEnvelope(ENVELOPE);

    clock.advanceTime(ACK_TIMEOUT_MS);

    expect(await status).toBe('retry');
    await expect.poll(getStatus).toBe('connected');
    expect(relay.handshakeCount).toBe(2);
  });
});

describe('subscribePresence', () => {
  it('rejects with noConnection when the reply times out', async () => {
    const { relay, clock, connection } = await openConnection();
    relay.ackStatus = null;
    const presences = connection.subscribePresence([]);

    clock.advanceTime(ACK_TIMEOUT_MS);

    await expect(presences).rejects.toMatchObject({ code: 'noConnection' });
  });
});

describe('onEnvelope', () => {
  it('drops a malformed envelope', async () => {
    const { relay, connection } = await openConnection();
    const received: Envelope[] = [];
    connection.onEnvelope((envelope) => received.push(envelope));

    for (const value of [null, { ...ENVELOPE, nonce: 1 }, ENVELOPE])
      relay.emitEvent('envelope', value);

    await expect.poll(() => received).toEqual([ENVELOPE]);
  });
});

describe('reconnection', () => {
  it.each(['dropConnections', 'disconnectSockets'] as const)('follows %s', async (method) => {
    const { relay, getStatus } = await openConnection();

    relay[method]();

    await expect.poll(() => relay.handshakeCount).toBe(2);
    await expect.poll(getStatus).toBe('connected');
  });

  it('follows a refused handshake after a delay', async () => {
    const { relay, clock, getStatus } = await openConnection('unavailable');
    relay.handshakeError = null;

    clock.advanceTime(SECOND_MS);

    await expect.poll(getStatus).toBe('connected');
  });

  it('starts at once on openConnection', async () => {
    const { relay, connection, getStatus } = await openConnection('unavailable');
    relay.handshakeError = null;

    connection.openConnection();

    await expect.poll(getStatus).toBe('connected');
  });

  it('stops when the relay refuses the token', async () => {
    const { clock, connection, getStatus } = await openConnection('unauthorized');

    clock.advanceTime(HOUR_MS);
    connection.openConnection();

    expect(getStatus()).toBe('removed');
  });
});
