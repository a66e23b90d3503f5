import { signDeviceRevocation, type DeviceRevocation } from '@alcove/crypto';
import {
  DAY_MS,
  DEVICE_RETIREMENT_MS,
  deviceRevocationSchema,
  UNREGISTERED_TOKEN_TTL_MS,
} from '@alcove/protocol';
import { describe, expect } from 'vitest';
import type { TestServer } from '../../dev/test-server';
import { countQueuedEnvelopes, it } from '../../test/support/fixtures';
import { sendRequest, type HttpResponse } from '../../test/support/http';
import {
  createRegistrationBody,
  fetchDevices,
  generateIdentity,
  registerIdentity,
  signIn,
  signUpDevice,
} from '../../test/support/test-device';
import { connectSocket, createEnvelope } from '../../test/support/test-socket';

function sendRevocation(server: TestServer, revocation: DeviceRevocation): Promise<HttpResponse> {
  return sendRequest(server, 'POST /devices/revoke', {
    body: deviceRevocationSchema.encode(revocation),
  });
}

describe('POST /devices', () => {
  it('lists the keys under the id that they hash to', async ({ device, peer }) => {
    expect(await fetchDevices(peer, device.accountId)).toMatchObject([
      { id: device.deviceId, status: 'active', ...device.identity.publicKeys },
    ]);
  });

  it('is idempotent', async ({ server, device }) => {
    const response = await registerIdentity(server, device.identity, device.sessionToken);

    expect(response.status).toBe(204);
    expect(await fetchDevices(device, device.accountId)).toHaveLength(1);
  });

  it('refuses a signature that was made for another token', async ({ server, device }) => {
    const { sessionToken } = await signIn(server);
    const body = createRegistrationBody(device.identity, device.sessionToken);

    const response = await sendRequest(server, 'POST /devices', { sessionToken, body });

    expect(response.body).toMatchObject({ code: 'invalidSignature' });
  });

  it('refuses a second device for one token', async ({ server, device }) => {
    const response = await registerIdentity(server, generateIdentity(), device.sessionToken);

    expect(response.status).toBe(409);
    expect(await fetchDevices(device, device.accountId)).toHaveLength(1);
  });

  it('refuses a token that has been unregistered for 10 minutes', async ({ server }) => {
    const { sessionToken } = await signIn(server);

    await server.clock.advanceTime(UNREGISTERED_TOKEN_TTL_MS);

    expect((await registerIdentity(server, generateIdentity(), sessionToken)).status).toBe(401);
  });

  it('moves a device that signs in again under another number', async ({
    server,
    device,
    peer,
  }) => {
    const { accountId, sessionToken } = await signIn(server);

    await registerIdentity(server, device.identity, sessionToken);

    expect(await fetchDevices(peer, accountId)).toMatchObject([{ id: device.deviceId }]);
    expect(await fetchDevices(peer, device.accountId)).toEqual([]);
    expect((await device.sendRequest('GET /prekeys')).status).toBe(401);
  });

  it('never accepts removed keys again', async ({ server, device }) => {
    await device.sendRequest(`DELETE /devices/${device.deviceId}`);
    const { sessionToken } = await signIn(server, device.phone);

    const response = await registerIdentity(server, device.identity, sessionToken);

    expect(response.body).toMatchObject({ code: 'deviceRemoved' });
  });

  it('removes the device seen longest ago when a sixth registers', async ({
    server,
    device,
    peer,
  }) => {
    for (let index = 0; index < 5; index++) await signUpDevice(server, device.phone);

    const devices = await fetchDevices(peer, device.accountId);

    expect(devices).toHaveLength(6);
    expect(devices.filter(({ status }) => status === 'retired')).toMatchObject([
      { id: device.deviceId },
    ]);
  });
});

describe('GET /devices/:accountId', () => {
  it('lists no devices for an unknown account', async ({ device }) => {
    expect(await fetchDevices(device, '0'.repeat(32))).toEqual([]);
  });

  it('rounds lastSeenAt to the day for other accounts', async ({ device, peer }) => {
    const devices = await fetchDevices(peer, device.accountId);

    expect(devices.map(({ lastSeenAt }) => lastSeenAt % DAY_MS)).toEqual([0]);
  });

  it('retires a device that was not seen for 30 days', async ({ server, device, peer }) => {
    await server.clock.advanceTime(DEVICE_RETIREMENT_MS);

    expect(await fetchDevices(peer, device.accountId)).toMatchObject([
      { status: 'retired', removedAt: null },
    ]);
  });

  it('keeps a connected device active', async ({ server, device, peer }) => {
    await connectSocket(server, device);

    await server.clock.advanceTime(DEVICE_RETIREMENT_MS);

    expect(await fetchDevices(peer, device.accountId)).toMatchObject([{ status: 'active' }]);
  });

  it('reactivates a retired device that connected once', async ({ server, device, peer }) => {
    await server.clock.advanceTime(DEVICE_RETIREMENT_MS);

    await connectSocket(server, device);
    await server.restartServer();

    expect(await fetchDevices(peer, device.accountId)).toMatchObject([{ status: 'active' }]);
  });
});

describe('GET /device-owners/:deviceId', () => {
  it('returns the account of a device', async ({ device, peer }) => {
    const response = await peer.sendRequest(`GET /device-owners/${device.deviceId}`);

    expect(response.body).toEqual({ accountId: device.accountId });
  });

  it('answers 404 for an unknown device', async ({ device }) => {
    expect((await device.sendRequest(`GET /device-owners/${'0'.repeat(32)}`)).status).toBe(404);
  });
});

describe('DELETE /devices/:deviceId', () => {
  it('closes the socket of the removed device', async ({ server, device }) => {
    const secondDevice = await signUpDevice(server, device.phone);
    const { socket } = await connectSocket(server, secondDevice);

    await device.sendRequest(`DELETE /devices/${secondDevice.deviceId}`);

    await expect.poll(() => socket.connected).toBe(false);
  });

  it('deletes the queue of the removed device', async ({ server, device, peer }) => {
    const sender = await connectSocket(server, peer);
    await sender.sendEnvelope(createEnvelope(peer, device));

    await device.sendRequest(`DELETE /devices/${device.deviceId}`);

    expect(await countQueuedEnvelopes(server, device)).toBe(0);
  });
});

describe('POST /devices/revoke', () => {
  it('removes the device that signed it', async ({ server, device, peer }) => {
    await sendRevocation(server, signDeviceRevocation(device.identity));

    expect(await fetchDevices(peer, device.accountId)).toMatchObject([{ status: 'retired' }]);
  });

  it("refuses another device's signature", async ({ server, device, peer }) => {
    const revocation = { ...signDeviceRevocation(peer.identity), deviceId: device.deviceId };

    const response = await sendRevocation(server, revocation);

    expect(response.body).toMatchObject({ code: 'invalidSignature' });
    expect(await fetchDevices(peer, device.accountId)).toMatchObject([{ status: 'active' }]);
  });

  it('succeeds when it is repeated', async ({ server, device }) => {
    await sendRevocation(server, signDeviceRevocation(device.identity));

    expect((await sendRevocation(server, signDeviceRevocation(device.identity))).status).toBe(204);
  });

  it('succeeds for a device that never registered', async ({ server }) => {
    expect((await sendRevocation(server, signDeviceRevocation(generateIdentity()))).status).toBe(
      204,
    );
  });
});
