import { signUpDevice } from '@alcove/api/test-device';
import { startTestServer, type TestServer } from '@alcove/api/testing';
import { MINUTE_MS } from '@alcove/protocol';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { FakeClock } from '../dev/fakes/fake-clock';
import { createApiClient } from '../src/api/api-client';
import { createRelayConnection } from '../src/api/relay-connection';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.dispose());

async function openConnection({ sessionToken }: { sessionToken: string }) {
  const clock = new FakeClock();
  const connection = createRelayConnection({ serverUrl: server.url, sessionToken, clock });
  onTestFinished(connection.dispose);
  const statuses: string[] = [];
  connection.store.subscribe(({ status }) => statuses.push(status));
  connection.openConnection();
  await expect.poll(() => statuses).toContain('connected');
  return { clock, connection, statuses };
}

describe('ApiClient', () => {
  it('reports the attempts that are left after a wrong code', async () => {
    const api = createApiClient({ serverUrl: server.url });
    const phone = '+12025550150';
    await api.requestCode(phone);
    const wrongCode = server.getLastCode(phone) === '000000' ? '000001' : '000000';

    await expect(api.verifyCode(phone, wrongCode)).rejects.toMatchObject({
      code: 'wrongCode',
      attemptsLeft: 4,
    });
  });

  it('reports noConnection while the relay is down', async () => {
    await server.stopServer();
    onTestFinished(server.restartServer);

    const request = createApiClient({ serverUrl: server.url }).requestCode('+12025550151');

    await expect(request).rejects.toMatchObject({ code: 'noConnection' });
  });
});

describe('RelayConnection', () => {
  it('reports a removal while it is connected', async () => {
    const device = await signUpDevice(server);
    const { statuses } = await openConnection(device);

    await createApiClient({ serverUrl: server.url, ...device }).removeDevice(device.deviceId);

    await expect.poll(() => statuses.at(-1)).toBe('removed');
  });

  it('does not evict the socket that replaced it, and returns when that one closes', async () => {
    const device = await signUpDevice(server);
    const previous = await openConnection(device);
    const current = await openConnection(device);
    // The retry timer shows that the relay has refused the previous connection's next attempt.
    await expect.poll(() => previous.clock.countTimers()).toBe(1);
    expect(current.statuses).toEqual(['connecting', 'connected']);

    current.connection.dispose();

    await expect
      .poll(() => {
        previous.clock.advanceTime(MINUTE_MS);
        return previous.statuses.at(-1);
      })
      .toBe('connected');
  });
});
