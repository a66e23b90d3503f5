import { randomBytes } from 'node:crypto';
import {
  ENVELOPE_TTL_MS,
  ENVELOPE_TYPES,
  MAX_CIPHERTEXT_BYTES,
  MINUTE_MS,
  type Envelope,
} from '@alcove/protocol';
import { describe, expect } from 'vitest';
import type { TestServer } from '../../dev/test-server';
import { countQueuedEnvelopes, it } from '../../test/support/fixtures';
import type { TestDevice } from '../../test/support/test-device';
import { connectSocket, createEnvelope, type TestSocket } from '../../test/support/test-socket';

async function queueEnvelopes(
  server: TestServer,
  sender: TestDevice,
  envelopes: Envelope[],
): Promise<void> {
  const { sendEnvelope } = await connectSocket(server, sender);
  await Promise.all(envelopes.map(sendEnvelope));
}

/** Makes the relay read the queue once more, and waits until the result has arrived. */
async function flushDelivery(server: TestServer, recipient: TestSocket): Promise<void> {
  await server.clock.advanceTime(MINUTE_MS);
  await recipient.subscribePresence([]);
}

describe('delivering envelopes', () => {
  it('delivers exactly the five fields to a connected recipient', async ({
    server,
    device,
    peer,
  }) => {
    const recipient = await connectSocket(server, peer);
    const envelope = createEnvelope(device, peer);

    await queueEnvelopes(server, device, [envelope]);

    await expect.poll(() => recipient.envelopes).toEqual([envelope]);
  });

  it('sends an unacknowledged envelope once on a connection', async ({ server, device, peer }) => {
    const recipient = await connectSocket(server, peer);
    await queueEnvelopes(server, device, [createEnvelope(device, peer)]);

    await flushDelivery(server, recipient);

    expect(recipient.envelopes).toHaveLength(1);
  });

  it('repeats an unacknowledged envelope after a restart', async ({ server, device, peer }) => {
    const envelope = createEnvelope(device, peer);
    await queueEnvelopes(server, device, [envelope]);
    await flushDelivery(server, await connectSocket(server, peer));

    await server.restartServer();
    const recipient = await connectSocket(server, peer);

    await expect.poll(() => recipient.envelopes).toEqual([envelope]);
  });

  it('delivers a backlog once and in order, and deletes it', async ({ server, device, peer }) => {
    const backlog = Array.from({ length: 1000 }, () => createEnvelope(device, peer));
    await queueEnvelopes(server, device, backlog);

    const { socket, envelopes } = await connectSocket(server, peer);
    for (const envelope of envelopes) socket.emit('ack', envelope);
    socket.on('envelope', (envelope) => socket.emit('ack', envelope));

    await expect.poll(() => countQueuedEnvelopes(server, peer)).toBe(0);
    expect(envelopes.map(({ nonce }) => nonce)).toEqual(backlog.map(({ nonce }) => nonce));
  });

  it.for([
    { sizeBytes: 32, expectedCount: 256 },
    { sizeBytes: MAX_CIPHERTEXT_BYTES, expectedCount: 8 },
  ])(
    'sends at most $expectedCount unacknowledged envelopes of $sizeBytes bytes',
    async ({ sizeBytes, expectedCount }, { server, device, peer }) => {
      const ciphertext = randomBytes(sizeBytes);
      const backlog = Array.from({ length: expectedCount + 5 }, () =>
        createEnvelope(device, peer, { ciphertext }),
      );
      const recipient = await connectSocket(server, peer);

      await queueEnvelopes(server, device, backlog);
      await flushDelivery(server, recipient);

      expect(recipient.envelopes.length).toBe(expectedCount);
    },
  );

  it('delivers a row that commits after one with a higher id', async ({ server, device, peer }) => {
    const recipient = await connectSocket(server, peer);
    await queueEnvelopes(server, device, [createEnvelope(device, peer)]);
    await flushDelivery(server, recipient);
    const late = createEnvelope(device, peer);

    await server.executeSql(
      `insert into envelopes (id, to_device, from_device, from_account, type, nonce, ciphertext, expires_at)
       select 0, to_device, from_device, from_account, type, $2, $3, expires_at
       from envelopes where to_device = $1`,
      [late.to, late.nonce, late.ciphertext],
    );
    await flushDelivery(server, recipient);

    expect(recipient.envelopes).toContainEqual(late);
  });

  it('withholds an expired envelope that is not yet deleted', async ({ server, device, peer }) => {
    const [expired, current] = [createEnvelope(device, peer), createEnvelope(device, peer)];
    await queueEnvelopes(server, device, [expired, current]);
    await server.executeSql('update envelopes set expires_at = 0 where nonce = $1', [
      expired.nonce,
    ]);

    const recipient = await connectSocket(server, peer);

    await expect.poll(() => recipient.envelopes).toEqual([current]);
  });

  it.for(ENVELOPE_TYPES)(
    'deletes a %s envelope when it expires',
    async (type, { server, device, peer }) => {
      await queueEnvelopes(server, device, [createEnvelope(device, peer, { type })]);

      await server.clock.advanceTime(ENVELOPE_TTL_MS[type]);

      expect(await countQueuedEnvelopes(server, peer)).toBe(0);
      expect(
        await server.executeSql('select from queue_usage where to_device = $1', [peer.deviceId]),
      ).toEqual([]);
    },
  );
});
