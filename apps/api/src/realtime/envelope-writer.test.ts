import { randomBytes } from 'node:crypto';
import {
  MAX_CIPHERTEXT_BYTES,
  MAX_SOCKET_FRAME_BYTES,
  MINUTE_MS,
  type AckStatus,
  type RelayLimits,
} from '@alcove/protocol';
import fc from 'fast-check';
import { describe, expect } from 'vitest';
import { countQueuedEnvelopes, it, startDedicatedServer } from '../../test/support/fixtures';
import { signUpDevice } from '../../test/support/test-device';
import { connectSocket, createEnvelope } from '../../test/support/test-socket';

describe('sending an envelope', () => {
  it('answers stored once the row is committed', async ({ server, device, peer }) => {
    const sender = await connectSocket(server, device);
    const ciphertext = randomBytes(MAX_CIPHERTEXT_BYTES);

    expect(await sender.sendEnvelope(createEnvelope(device, peer, { ciphertext }))).toBe('stored');
    expect(await countQueuedEnvelopes(server, peer)).toBe(1);
  });

  it('stores a repeated envelope once', async ({ server, device, peer }) => {
    const sender = await connectSocket(server, device);
    const envelope = createEnvelope(device, peer);
    await sender.sendEnvelope(envelope);

    expect(await sender.sendEnvelope(envelope)).toBe('stored');
    expect(await countQueuedEnvelopes(server, peer)).toBe(1);
  });

  it.for([
    { fault: 'an unknown recipient', override: { to: '0'.repeat(32) } },
    { fault: 'an extra field', override: { text: 'hello' } },
    { fault: 'a malformed nonce', override: { nonce: 'abc' } },
    { fault: 'a text ciphertext', override: { ciphertext: 'hello' } },
    {
      fault: 'an oversized ciphertext',
      override: { ciphertext: randomBytes(MAX_CIPHERTEXT_BYTES + 1) },
    },
  ])('rejects $fault', async ({ override }, { server, device, peer }) => {
    const sender = await connectSocket(server, device);

    expect(await sender.sendEnvelope({ ...createEnvelope(device, peer), ...override })).toBe(
      'rejected',
    );
    expect(await countQueuedEnvelopes(server, peer)).toBe(0);
  });

  it('rejects an envelope for a removed device', async ({ server, device, peer }) => {
    const sender = await connectSocket(server, device);
    await peer.sendRequest(`DELETE /devices/${peer.deviceId}`);

    expect(await sender.sendEnvelope(createEnvelope(device, peer))).toBe('rejected');
  });

  it('answers retry while the database refuses writes', async () => {
    const server = await startDedicatedServer();
    const device = await signUpDevice(server);
    const sender = await connectSocket(server, device);
    await server.executeSql('alter table envelopes add check (false)');

    expect(await sender.sendEnvelope(createEnvelope(device, device))).toBe('retry');
  });

  it('closes a socket that sends an oversized frame', async ({ server, device }) => {
    const { socket } = await connectSocket(server, device);

    socket.emit('envelope', 'x'.repeat(MAX_SOCKET_FRAME_BYTES));

    await expect.poll(() => socket.connected).toBe(false);
  });

  it('keeps serving a socket after events with arbitrary arguments', async ({
    server,
    device,
    peer,
  }) => {
    const sender = await connectSocket(server, device);
    const events = fc.tuple(
      fc.constantFrom('envelope', 'ack', 'presence'),
      fc.array(fc.jsonValue()),
    );

    for (const [event, values] of fc.sample(events, { seed: 1, numRuns: 300 })) {
      sender.socket.emit(event, ...values);
      sender.socket.emit(event, values[0], () => undefined);
    }

    expect(await sender.sendEnvelope(createEnvelope(device, peer))).toBe('stored');
  });
});

describe('limits on sending', () => {
  const UNLIMITED = 1_000_000;

  /** `connectSender` resolves with a function that sends the recipient a 32-byte envelope. */
  async function startScenario(limits: Partial<RelayLimits>) {
    const server = await startDedicatedServer({ limits });
    const recipient = await signUpDevice(server);
    async function connectSender() {
      const device = await signUpDevice(server);
      const { sendEnvelope } = await connectSocket(server, device);
      return () => sendEnvelope(createEnvelope(device, recipient));
    }
    return { server, recipient, connectSender };
  }

  async function sendInSequence(sendEnvelope: () => Promise<AckStatus>, count: number) {
    const statuses: AckStatus[] = [];
    for (let index = 0; index < count; index++) statuses.push(await sendEnvelope());
    return statuses;
  }

  const senderQueueReserve = { envelopeCount: 1, sizeBytes: 32 };

  it.for([
    { envelopeCount: 2, sizeBytes: UNLIMITED },
    { envelopeCount: UNLIMITED, sizeBytes: 64 },
  ])('stops only the sender that has used its queue share of %j', async (senderQueueShare) => {
    const { connectSender } = await startScenario({ senderQueueShare, senderQueueReserve });

    expect(await sendInSequence(await connectSender(), 3)).toEqual(['stored', 'stored', 'retry']);
    expect(await sendInSequence(await connectSender(), 2)).toEqual(['stored', 'stored']);
  });

  it('keeps a reserve for each sender in a full queue', async () => {
    const deviceQueue = { envelopeCount: 3, sizeBytes: UNLIMITED };
    const { connectSender } = await startScenario({ deviceQueue, senderQueueReserve });
    await sendInSequence(await connectSender(), 3);

    expect(await sendInSequence(await connectSender(), 2)).toEqual(['stored', 'retry']);
  });

  it('frees the share when the recipient acknowledges', async () => {
    const limits = { senderQueueShare: senderQueueReserve, senderQueueReserve };
    const { server, recipient, connectSender } = await startScenario(limits);
    const sendEnvelope = await connectSender();
    const { socket } = await connectSocket(server, recipient);
    socket.on('envelope', (envelope) => socket.emit('ack', envelope));

    await sendEnvelope();

    await expect.poll(sendEnvelope).toBe('stored');
  });

  it('answers retry above the rate limit', async () => {
    const { connectSender } = await startScenario({
      envelopesPerDevice: { points: 2, windowMs: MINUTE_MS },
    });

    expect(await sendInSequence(await connectSender(), 3)).toEqual(['stored', 'stored', 'retry']);
  });

  it('answers retry while a socket has too many uncommitted bytes', async () => {
    const { connectSender } = await startScenario({ maxUncommittedBytesPerSocket: 32 });
    const sendEnvelope = await connectSender();

    const statuses = await Promise.all(Array.from({ length: 50 }, sendEnvelope));

    expect(new Set(statuses)).toEqual(new Set(['stored', 'retry']));
  });
});
