import { truncateSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import type { FakeAdapters } from '../../dev/fakes/fake-adapters';
import { getStoragePaths } from '../../src/keys/storage-paths';
import { setUpHarness, waitUntil, type TestClient } from '../harness';
import { fillStorage, listActiveDevices, listStoredLocations } from './device-state';

const { createRegisteredClient, installTestClient } = setUpHarness();

function failReadBack({ faults }: FakeAdapters): void {
  faults.failOperations(/^keychain\.read/);
}

describe('start-up', () => {
  it('sends nothing when the write succeeds and the read-back fails', async () => {
    const client = installTestClient();

    await client.launchApp(failReadBack);

    expect(client.state).toEqual({ status: 'unavailable' });
    expect(client.readTraffic()).toEqual([]);
  });

  it('reaches sign-up when a failed first launch is tried again', async () => {
    const client = installTestClient();
    await client.launchApp(failReadBack);
    client.adapters.faults.clearFaults();

    await client.lifecycle.startApp();

    expect(client.state.status).toBe('signedOut');
  });

  it('generates one identity when two starts are requested at once', async () => {
    const client = installTestClient();
    await client.launchApp(({ keychain }) => (keychain.isLocked = true));
    client.adapters.keychain.isLocked = false;

    await Promise.all([client.lifecycle.startApp(), client.lifecycle.startApp()]);

    expect(
      client.adapters.faults.operations.filter((name) => name === 'keychain.write'),
    ).toHaveLength(1);
  });

  it('leaves the locked state when the app becomes active', async () => {
    const client = await createRegisteredClient({ operatingSystem: 'ios' });
    await client.launchApp(({ keychain, appState }) => {
      keychain.isLocked = true;
      appState.setStatus('background');
    });
    client.requireState('locked');

    client.adapters.keychain.isLocked = false;
    client.adapters.appState.setStatus('active');

    await expect.poll(() => client.state.status).toBe('signedIn');
  });

  it('empties the temporary directory', async () => {
    const client = await createRegisteredClient({ operatingSystem: 'ios' });
    await fillStorage(client);

    await client.launchApp();

    const { fileSystem } = client.adapters;
    expect(await fileSystem.listDirectory(fileSystem.directories.temporary)).toEqual([]);
  });

  it('does not start the account with default settings when the saved ones cannot be read', async () => {
    const client = await createRegisteredClient();

    await client.launchApp(({ faults }) => faults.failOperations(/^asyncStorage\.read settings/));

    expect(client.state).toEqual({ status: 'unavailable' });
  });

  it('does not revoke the original phone when its AsyncStorage is restored on another', async () => {
    const original = await createRegisteredClient();
    const restored = installTestClient({ phoneE164: original.phoneE164 });
    for (const [key, value] of original.storage.asyncStorageItems) {
      restored.storage.asyncStorageItems.set(key, value);
    }

    await restored.launchApp();
    await restored.signUp();

    expect(await listActiveDevices(restored, restored.accountId)).toHaveLength(2);
  });
});

describe('an unreadable phone', () => {
  it.each<[string, (client: TestClient) => void]>([
    [
      'the keystore throws on every read',
      ({ adapters }) => (adapters.keychain.isWrappingKeyLost = true),
    ],
    ['the keystore entry is gone', ({ storage }) => storage.keychainItems.clear()],
    [
      'the database is truncated',
      ({ adapters }) => truncateSync(getStoragePaths(adapters.fileSystem).database, 100),
    ],
  ])('is erased and revoked on request when %s', async (_condition, damageStorage) => {
    const client = await createRegisteredClient();
    await client.launchApp(() => damageStorage(client));
    client.requireState('unreadable');

    await client.lifecycle.eraseDevice();

    await waitUntil(() => listStoredLocations(client).length === 0);
    await client.lifecycle.startApp();
    await client.submitCode();
    expect(await listActiveDevices(client, client.accountId)).toMatchObject([
      { id: client.deviceId },
    ]);
  });
});
