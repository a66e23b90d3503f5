import { randomBytes } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { sendRequest } from '../support/http';
import { generatePhoneNumber, signUpDevice } from '../support/test-device';
import { connectSocket, createEnvelope } from '../support/test-socket';
import { startTestCluster } from './test-cluster';

/** Connects a sender to the first instance and a recipient to the second. */
async function startConnectedCluster() {
  const cluster = await startTestCluster();
  const [senderDevice, recipientDevice] = [
    await signUpDevice(cluster.first),
    await signUpDevice(cluster.first),
  ];
  return {
    ...cluster,
    senderDevice,
    recipientDevice,
    sender: await connectSocket(cluster.first, senderDevice),
    recipient: await connectSocket(cluster.second, recipientDevice),
  };
}

describe('two instances', () => {
  it('deliver to each other without waiting for a poll', async () => {
    const { sender, senderDevice, recipient, recipientDevice } = await startConnectedCluster();
    const envelopes = Array.from({ length: 50 }, () =>
      createEnvelope(senderDevice, recipientDevice),
    );

    // Each envelope waits for the previous one, so polling alone would need 50 intervals.
    for (const envelope of envelopes) {
      await sender.sendEnvelope(envelope);
      await expect.poll(() => recipient.envelopes).toContainEqual(envelope);
    }

    expect(recipient.envelopes).toEqual(envelopes);
  });

  it('announce a new device to each other', async () => {
    const { first, senderDevice, recipient } = await startConnectedCluster();
    await recipient.subscribePresence([senderDevice.accountId]);

    await signUpDevice(first, senderDevice.phone);

    await expect
      .poll(() => recipient.presences)
      .toMatchObject([{ accountId: senderDevice.accountId }]);
  });

  it("close a removed device's socket on the other instance", async () => {
    const { recipient, recipientDevice } = await startConnectedCluster();

    await recipientDevice.sendRequest(`DELETE /devices/${recipientDevice.deviceId}`);

    await expect.poll(() => recipient.socket.connected).toBe(false);
  });

  it('keep one socket for a device', async () => {
    const { first, second, sender, senderDevice } = await startConnectedCluster();

    await connectSocket(second, senderDevice);

    await expect.poll(() => sender.socket.connected).toBe(false);
    await expect(connectSocket(first, { ...senderDevice, replaceExisting: false })).rejects.toThrow(
      'alreadyConnected',
    );
  });

  it('share blobs', async () => {
    const { second, senderDevice } = await startConnectedCluster();
    const [path, content] = [`/files/${'a'.repeat(32)}`, randomBytes(100)];

    await senderDevice.sendRequest(`PUT ${path}`, content);

    expect((await sendRequest(second, `GET ${path}`, senderDevice)).body).toEqual(content);
  });
});

describe('two instances that have lost Redis', () => {
  async function sendToBoth(
    instances: { url: string }[],
    route: string,
    body: object,
  ): Promise<number[]> {
    const requests = instances.flatMap((instance) =>
      Array.from({ length: 10 }, () => sendRequest(instance, route, { body })),
    );
    return (await Promise.all(requests)).map(({ status }) => status);
  }

  it('still deliver', async () => {
    const { killRedis, sender, senderDevice, recipient, recipientDevice } =
      await startConnectedCluster();
    await killRedis();
    const envelope = createEnvelope(senderDevice, recipientDevice);

    await sender.sendEnvelope(envelope);

    await expect.poll(() => recipient.envelopes).toEqual([envelope]);
  });

  it('still share the lockout', async () => {
    const { first, second, killRedis } = await startTestCluster();
    await killRedis();
    const phone = generatePhoneNumber();
    await sendRequest(first, 'POST /auth/code', { body: { phone } });
    const code = first.getLastCode(phone) === '000000' ? '000001' : '000000';

    const statuses = await sendToBoth([first, second], 'POST /auth/verify', { phone, code });

    expect(statuses.filter((status) => status !== 429)).toEqual([401, 401, 401, 401]);
  });

  it('still share rate limits', async () => {
    const { first, second, killRedis } = await startTestCluster();
    await killRedis();

    const statuses = await sendToBoth([first, second], 'POST /auth/code', {
      phone: generatePhoneNumber(),
    });

    expect(statuses.filter((status) => status === 204)).toHaveLength(10);
  });

  it('still shut down cleanly', async () => {
    const { first, killRedis } = await startConnectedCluster();
    await killRedis();

    expect(await first.stopProcess('SIGTERM')).toBe(0);
  });
});
