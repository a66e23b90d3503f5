import { MAX_PRESENCE_ACCOUNTS, MINUTE_MS } from '@alcove/protocol';
import { describe, expect } from 'vitest';
import { it, startDedicatedServer } from '../../test/support/fixtures';
import { startTcpProxy } from '../../test/support/tcp-proxy';
import { signUpDevice } from '../../test/support/test-device';
import { connectSocket } from '../../test/support/test-socket';

describe('sockets', () => {
  it("replaces a device's previous socket", async ({ server, device }) => {
    const previous = await connectSocket(server, device);

    const current = await connectSocket(server, device);

    await expect.poll(() => previous.socket.connected).toBe(false);
    expect(current.socket.connected).toBe(true);
  });

  it('refuses a second socket that asks not to replace the first', async ({ server, device }) => {
    await connectSocket(server, device);

    const second = connectSocket(server, { ...device, replaceExisting: false });

    await expect(second).rejects.toThrow('alreadyConnected');
  });

  it('closes a socket whose token was deleted on another instance', async ({ server, device }) => {
    const { socket } = await connectSocket(server, device);
    await server.executeSql('delete from session_tokens where device_id = $1', [device.deviceId]);

    await server.clock.advanceTime(MINUTE_MS);

    await expect.poll(() => socket.connected).toBe(false);
  });

  it('does not report a database failure as an invalid token', async () => {
    const server = await startDedicatedServer();
    const device = await signUpDevice(server);
    await server.executeSql('drop table session_tokens');

    await expect(connectSocket(server, device)).rejects.toThrow('unavailable');
  });

  it("refuses sockets above the instance's limit", async () => {
    const server = await startDedicatedServer({ limits: { maxSocketsPerInstance: 1 } });
    await connectSocket(server, await signUpDevice(server));

    await expect(connectSocket(server, await signUpDevice(server))).rejects.toThrow('websocket');
  });

  it('closes the socket of a client that requests replies and never reads them', async ({
    server,
    device,
  }) => {
    const proxy = await startTcpProxy(server.url);
    const { subscribePresence } = await connectSocket(proxy, device);
    const accountIds = Array<string>(MAX_PRESENCE_ACCOUNTS).fill(device.accountId);
    proxy.pauseDownstream();

    for (let index = 0; index < 20; index++) void subscribePresence(accountIds);

    await expect
      .poll(() => connectSocket(server, { ...device, replaceExisting: false }))
      .toHaveProperty('socket.connected', true);
  });
});
