import { generateRandomId, hashDeviceList } from '@alcove/crypto';
import {
  DEVICE_RETIREMENT_MS,
  MAX_PRESENCE_ACCOUNTS,
  MINUTE_MS,
  type Presence,
} from '@alcove/protocol';
import { describe, expect } from 'vitest';
import type { TestServer } from '../../dev/test-server';
import { it } from '../../test/support/fixtures';
import { signUpDevice, type TestDevice } from '../../test/support/test-device';
import { connectSocket, type TestSocket } from '../../test/support/test-socket';
import { primitives } from '../primitives';

function createPresence(accountId: string, activeDevices: TestDevice[]): Presence {
  const deviceIds = activeDevices.map((device) => device.deviceId);
  return { accountId, deviceListHash: hashDeviceList(primitives, deviceIds) };
}

async function connectSubscriber(server: TestServer, accountId: string): Promise<TestSocket> {
  const subscriber = await connectSocket(server, await signUpDevice(server));
  await subscriber.subscribePresence([accountId]);
  return subscriber;
}

function generateAccountIds(count: number): string[] {
  return Array.from({ length: count }, () => generateRandomId(primitives));
}

describe('presence', () => {
  it('answers a subscription with the hash of each device list', async ({
    server,
    device,
    peer,
  }) => {
    const subscriber = await connectSocket(server, peer);
    const unknownId = generateRandomId(primitives);

    expect(await subscriber.subscribePresence([device.accountId, unknownId])).toEqual({
      presences: [createPresence(device.accountId, [device]), createPresence(unknownId, [])],
    });
  });

  it('announces a new device', async ({ server, device }) => {
    const { presences } = await connectSubscriber(server, device.accountId);

    const newDevice = await signUpDevice(server, device.phone);

    await expect
      .poll(() => presences)
      .toEqual([createPresence(device.accountId, [device, newDevice])]);
  });

  it('announces a removal', async ({ server, device }) => {
    const { presences } = await connectSubscriber(server, device.accountId);

    await device.sendRequest(`DELETE /devices/${device.deviceId}`);

    await expect.poll(() => presences).toEqual([createPresence(device.accountId, [])]);
  });

  it('announces a retirement and the return from it', async ({ server, device }) => {
    const { presences } = await connectSubscriber(server, device.accountId);

    await server.clock.advanceTime(DEVICE_RETIREMENT_MS);
    await connectSocket(server, device);

    await expect
      .poll(() => presences)
      .toEqual([createPresence(device.accountId, []), createPresence(device.accountId, [device])]);
  });

  it('does not reveal that a device connects', async ({ server, device }) => {
    const subscriber = await connectSubscriber(server, device.accountId);

    await connectSocket(server, device);
    await subscriber.subscribePresence([device.accountId]);

    expect(subscriber.presences).toEqual([]);
  });

  it('replaces the previous subscription', async ({ server, device }) => {
    const subscriber = await connectSubscriber(server, device.accountId);
    await subscriber.subscribePresence([]);

    await signUpDevice(server, device.phone);
    await server.clock.advanceTime(MINUTE_MS);
    await subscriber.subscribePresence([]);

    expect(subscriber.presences).toEqual([]);
  });

  it('accepts 10,000 accounts', async ({ server, device }) => {
    const subscriber = await connectSocket(server, device);

    const response = await subscriber.subscribePresence(generateAccountIds(MAX_PRESENCE_ACCOUNTS));

    expect(response).toHaveProperty('presences.length', MAX_PRESENCE_ACCOUNTS);
  });

  it('refuses 10,001 accounts', async ({ server, device }) => {
    const subscriber = await connectSocket(server, device);

    const response = await subscriber.subscribePresence(
      generateAccountIds(MAX_PRESENCE_ACCOUNTS + 1),
    );

    expect(response).toEqual({ error: 'invalidRequest' });
  });
});
