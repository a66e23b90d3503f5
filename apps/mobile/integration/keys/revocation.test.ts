import { MAX_RETRY_DELAY_MS } from '@alcove/protocol';
import { beforeAll, describe, expect, it } from 'vitest';
import { setUpHarness, waitUntil, type TestClient } from '../harness';
import { listActiveDevices, waitUntilStorageEmpty } from './device-state';

const { createRegisteredClient } = setUpHarness();

describe('the revocation', () => {
  let observer: TestClient;

  beforeAll(async () => {
    observer = await createRegisteredClient();
  });

  it('removes the device from the server at once when online', async () => {
    const client = await createRegisteredClient();
    const { accountId } = client;

    await client.lifecycle.signOut();

    await waitUntilStorageEmpty(client);
    expect(await listActiveDevices(observer, accountId)).toEqual([]);
  });

  it.each<[string, (client: TestClient) => unknown]>([
    ['at the next launch', (client) => client.launchApp()],
    ['after the backoff', (client) => client.clock.advanceTime(MAX_RETRY_DELAY_MS)],
    ['when the app becomes active', (client) => client.adapters.appState.setStatus('active')],
  ])('of an offline sign-out is sent %s', async (_occasion, triggerRetry) => {
    const client = await createRegisteredClient();
    const { accountId } = client;
    await client.goOffline();
    await client.lifecycle.signOut();
    await waitUntil(() => client.readLog().includes('revocations.send'));
    client.adapters.appState.setStatus('background');
    await client.goOnline();

    await triggerRetry(client);

    await expect.poll(() => listActiveDevices(observer, accountId)).toEqual([]);
  });
});
