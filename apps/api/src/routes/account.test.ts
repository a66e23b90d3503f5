import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { generateRandomId, hashSessionToken } from '@alcove/crypto';
import { DELETED_ACCOUNT_TOKEN_TTL_MS } from '@alcove/protocol';
import { describe, expect } from 'vitest';
import { it } from '../../test/support/fixtures';
import { createPrekeyUploadBody, signUpDevice } from '../../test/support/test-device';
import { connectSocket, createEnvelope } from '../../test/support/test-socket';
import { primitives } from '../primitives';

describe('DELETE /account', () => {
  it('leaves no row that names the account or its device', async ({ server, device, peer }) => {
    await device.sendRequest('PUT /prekeys', createPrekeyUploadBody(device.identity, 1, [2]));
    await (await connectSocket(server, device)).sendEnvelope(createEnvelope(device, peer));
    await (await connectSocket(server, peer)).sendEnvelope(createEnvelope(peer, device));

    await device.sendRequest('DELETE /account');

    const dump = await server.dumpDatabase();
    expect(dump).not.toContain(device.accountId);
    expect(dump).not.toContain(device.deviceId);
    expect(dump).toContain(peer.deviceId);
  });

  it.for(['', '?purpose=avatar'])(
    'deletes a blob uploaded with %j',
    async (query, { server, device }) => {
      const fileId = generateRandomId(primitives);
      await device.sendRequest(`PUT /files/${fileId}${query}`, randomBytes(16));
      const blobPath = await server.getBlobPath(fileId);

      await device.sendRequest('DELETE /account');

      expect(existsSync(blobPath)).toBe(false);
    },
  );

  it("signs out the account's other devices", async ({ server, device }) => {
    const secondDevice = await signUpDevice(server, device.phone);
    const { socket } = await connectSocket(server, secondDevice);

    await device.sendRequest('DELETE /account');

    await expect.poll(() => socket.connected).toBe(false);
    expect((await secondDevice.sendRequest('GET /prekeys')).status).toBe(401);
  });

  it('can be repeated without harming a new account of the number', async ({ server, device }) => {
    await device.sendRequest('DELETE /account');
    const newDevice = await signUpDevice(server, device.phone);

    expect((await device.sendRequest('DELETE /account')).status).toBe(204);
    expect((await newDevice.sendRequest('GET /prekeys')).status).toBe(200);
  });

  it('leaves the token valid for no other route', async ({ device }) => {
    await device.sendRequest('DELETE /account');

    expect((await device.sendRequest('GET /calls/ice-servers')).status).toBe(401);
  });

  it('forgets the token after 30 days', async ({ server, device }) => {
    await device.sendRequest('DELETE /account');

    await server.clock.advanceTime(DELETED_ACCOUNT_TOKEN_TTL_MS);

    expect(await server.dumpDatabase()).not.toContain(
      hashSessionToken(primitives, device.sessionToken),
    );
  });
});
