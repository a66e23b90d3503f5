import { MINUTE_MS } from '@alcove/protocol';
import { beforeEach, describe, expect, it } from 'vitest';
import { setUpHarness, type TestClient } from '../harness';
import { listActiveDevices } from './device-state';

const REGISTRATION_REQUEST = /^POST \/devices /;

const { advanceTime, createRegisteredClient, getServer, installTestClient } = setUpHarness();

describe('sign-up', () => {
  let client: TestClient;
  let code: string;

  const enterCode = () => client.auth.verifyCode(client.phoneE164, code);
  const enterWrongCode = () =>
    client.auth.verifyCode(client.phoneE164, code === '000000' ? '000001' : '000000');

  beforeEach(async () => {
    client = installTestClient();
    await client.launchApp();
    await client.auth.requestCode(client.phoneE164);
    code = getServer().getLastCode(client.phoneE164);
  });

  it('registers the public keys of the first launch', async () => {
    const { publicKeys } = client.keys.identity;

    await enterCode();

    expect(await listActiveDevices(client, client.accountId)).toMatchObject([publicKeys]);
  });

  it('reports the attempts that are left after a wrong code', async () => {
    expect(await enterWrongCode()).toEqual({ status: 'wrongCode', attemptsLeft: 4 });
  });

  it('reports when the lockout ends', async () => {
    for (let attempt = 1; attempt <= 5; attempt += 1) await enterWrongCode();

    expect(await enterCode()).toEqual({
      status: 'rateLimited',
      retryAt: expect.closeTo(client.clock.getTime() + 10 * MINUTE_MS, -5) as number,
    });
  });

  it('reports an expired code', async () => {
    await advanceTime(11 * MINUTE_MS);

    expect(await enterCode()).toEqual({ status: 'codeExpired' });
  });

  it('reports an unreachable server', async () => {
    await client.goOffline();

    expect(await client.auth.requestCode(client.phoneE164)).toEqual({ status: 'offline' });
  });

  it('accepts a code that is submitted twice at once', async () => {
    expect(await Promise.all([enterCode(), enterCode()])).toEqual([
      { status: 'signedIn' },
      { status: 'signedIn' },
    ]);
  });

  it('accepts a new code after the token of an unfinished sign-up has expired', async () => {
    client.adapters.faults.failOperations(/^asyncStorage\.write/);
    await enterCode();
    client.adapters.faults.clearFaults();
    await advanceTime(11 * MINUTE_MS);

    expect(await client.submitCode()).toEqual({ status: 'signedIn' });
  });

  describe("after the registration's reply was lost", () => {
    beforeEach(async () => {
      client.network.dropNextReply(REGISTRATION_REQUEST);
      await enterCode();
      client.requireState('signedOut');
    });

    it('accepts the used code again', async () => {
      expect(await enterCode()).toEqual({ status: 'signedIn' });
    });

    it('finishes at a much later launch without a code', async () => {
      await advanceTime(60 * MINUTE_MS);

      await client.launchApp();

      await expect.poll(() => client.state.status).toBe('signedIn');
    });

    it('can continue with another number', async () => {
      const { phoneE164 } = installTestClient();

      await client.submitCode(phoneE164);

      expect(client.requireState('signedIn').account.phoneE164).toBe(phoneE164);
    });

    it('keeps the keys when the server refuses them as removed', async () => {
      const { deviceId, phoneE164 } = client;
      const otherDevice = await createRegisteredClient({ phoneE164 });
      await otherDevice.services.api.removeDevice(deviceId);

      const result = await client.submitCode();

      expect(result).toEqual({ status: 'deviceRejected' });
      expect(client.deviceId).toBe(deviceId);
    });
  });
});
