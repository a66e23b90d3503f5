import { onTestFinished, test } from 'vitest';
import { startTestServer, type TestServer, type TestServerOptions } from '../../dev/test-server';
import { signUpDevice, type TestDevice } from './test-device';

/** `server` is shared by a file's tests. `device` and `peer` each belong to a new account. */
export const it = test
  .extend('port', { scope: 'file' }, 0)
  .extend('server', { scope: 'file' }, async ({ port }, { onCleanup }) => {
    const server = await startTestServer({ port });
    onCleanup(server.dispose);
    return server;
  })
  .extend('device', ({ server }) => signUpDevice(server))
  .extend('peer', ({ server }) => signUpDevice(server));

/** Starts a server with its own settings, until the test ends. */
export async function startDedicatedServer(options?: TestServerOptions): Promise<TestServer> {
  const server = await startTestServer(options);
  onTestFinished(server.dispose);
  return server;
}

export async function countQueuedEnvelopes(
  server: Pick<TestServer, 'executeSql'>,
  { deviceId }: TestDevice,
): Promise<number> {
  return (await server.executeSql('select from envelopes where to_device = $1', [deviceId])).length;
}
