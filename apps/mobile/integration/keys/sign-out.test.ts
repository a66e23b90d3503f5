import { cpSync, writeFileSync } from 'node:fs';
import { MAX_RETRY_DELAY_MS, SECOND_MS } from '@alcove/protocol';
import { beforeAll, describe, expect, it } from 'vitest';
import { readLocalAccount } from '../../src/features/auth/local-account';
import type { WipeLocation } from '../../src/keys/wipe-steps';
import { setUpHarness, waitUntil, type TestClient } from '../harness';
import { deliverText, listAllTexts } from '../harness/chat';
import {
  fillStorage,
  getRevocationLocation,
  listActiveDevices,
  listStoredLocations,
} from './device-state';

const { createContactPair, createRegisteredClient, installTestClient } = setUpHarness();

/** On iOS the caches and the temporary directory are separate. Offline, the revocation stays. */
async function createFilledOfflineClient(): Promise<TestClient> {
  const client = await createRegisteredClient({ operatingSystem: 'ios' });
  await client.goOffline();
  await fillStorage(client);
  return client;
}

async function waitUntilStorageEmpty(client: TestClient): Promise<void> {
  await waitUntil(() => listStoredLocations(client).length === 0);
}

describe('sign-out', () => {
  it('leaves only the unsent revocation on an offline phone', async () => {
    const client = await createFilledOfflineClient();
    const { deviceId } = client;

    await client.lifecycle.signOut();

    expect(client.state).toEqual({ status: 'wiped', reason: 'signOut', remainingLocations: [] });
    expect(listStoredLocations(client)).toEqual([getRevocationLocation(deviceId)]);
  });

  it('removes notifications and shortcuts, also with no services running', async () => {
    const client = installTestClient();
    await client.launchApp();
    const { assistantShortcuts, localNotifications } = client.adapters;
    await localNotifications.showChatNotification({ conversationId: '1', title: 'New message' });
    await assistantShortcuts.setContacts([{ accountId: '1', displayName: 'Contact' }]);

    await client.lifecycle.eraseDevice();

    expect(await localNotifications.hasNotifications()).toBe(false);
    expect(await assistantShortcuts.hasContacts()).toBe(false);
  });

  it("deletes the map tiles in Android's external cache directory", async () => {
    const client = installTestClient({ operatingSystem: 'android' });
    await client.launchApp();
    writeFileSync(`${client.storage.externalCachesDirectory}/map_cache.db`, 'tiles');

    await client.lifecycle.eraseDevice();

    expect(listStoredLocations(client)).toEqual([]);
  });

  it('closes the database that the services hold', async () => {
    const client = await createRegisteredClient();
    const { database } = client.services;

    await client.lifecycle.signOut();

    await expect(readLocalAccount(database)).rejects.toThrow();
  });

  it('joins a wipe that is already running', async () => {
    const client = await createFilledOfflineClient();

    await Promise.all([client.lifecycle.signOut(), client.lifecycle.eraseDevice()]);

    expect(client.state).toMatchObject({ status: 'wiped', reason: 'signOut' });
  });

  it('shows the result of an interrupted wipe at the next launch', async () => {
    const client = await createFilledOfflineClient();
    const pause = client.adapters.faults.pauseOperation(/^keychain\.delete/);
    void client.lifecycle.eraseDevice();
    await pause;

    await client.launchApp();

    expect(client.state).toEqual({ status: 'wiped', reason: 'erase', remainingLocations: [] });
  });

  it('zeroes the database key in memory', async () => {
    const client = await createFilledOfflineClient();
    let databaseKey: Uint8Array | undefined;
    await client.launchApp(({ sqlite }) => {
      const { openConnection } = sqlite;
      sqlite.openConnection = (path, key) => {
        databaseKey = key;
        return openConnection(path, key);
      };
    });

    await client.lifecycle.signOut();

    expect(databaseKey).toEqual(new Uint8Array(32));
  });

  it('leaves no timer running', async () => {
    const [sender, recipient] = await createContactPair();
    await deliverText(sender, recipient, 'hello');

    await sender.lifecycle.signOut();

    await waitUntilStorageEmpty(sender);
    expect(sender.clock.countTimers()).toBe(0);
  });

  it('continues after 2 seconds when a service does not finish disposing', async () => {
    const client = await createRegisteredClient();
    await client.waitUntilConnected();
    const { services } = client;
    const pause = new Promise<void>((onDispose) => {
      Object.assign(services, {
        stalledService: { dispose: () => new Promise(() => onDispose()) },
      });
    });
    const signOut = client.lifecycle.signOut();
    await pause;

    client.clock.advanceTime(2 * SECOND_MS);

    await signOut;
    expect(client.state).toMatchObject({ status: 'wiped', remainingLocations: [] });
    expect(services.connection.store.getState().status).toBe('disconnected');
  });

  it('writes nothing for a message that was being decrypted', async () => {
    const [sender, recipient] = await createContactPair();
    const { faults } = recipient.adapters;
    const pause = faults.pauseOperation(/insert into "messages"/);
    await sender.services.messaging.sendText(recipient.accountId, 'hello');
    const resumeDecryption = await pause;
    void recipient.lifecycle.signOut();
    // Services that wait for the paused transaction run into the disposal timeout.
    await waitUntil(() => {
      recipient.clock.advanceTime(SECOND_MS);
      return recipient.state.status === 'wiped';
    });
    await waitUntilStorageEmpty(recipient);

    resumeDecryption();

    await recipient.waitUntilIdle();
    expect(listStoredLocations(recipient)).toEqual([]);
  });

  it('uses no old message, token, key or setting after signing in without a restart', async () => {
    const [sender, recipient] = await createContactPair();
    await deliverText(sender, recipient, 'before');
    await recipient.lifecycle.settings.updateSettings({ bluetoothConsent: true });
    const previousKeys = recipient.keys;
    const previousToken = recipient.requireState('signedIn').account.sessionToken;

    await recipient.lifecycle.signOut();
    await recipient.lifecycle.startApp();
    await recipient.signUp();

    expect(await listAllTexts(recipient)).toEqual([]);
    expect(recipient.deviceId).not.toBe(previousKeys.identity.deviceId);
    expect(recipient.keys.databaseKey).not.toEqual(previousKeys.databaseKey);
    expect(recipient.requireState('signedIn').account.sessionToken).not.toBe(previousToken);
    expect(recipient.lifecycle.settings.store.getState().bluetoothConsent).toBe(false);
  });
});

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

describe('a wipe with a failing step', () => {
  it.each<[WipeLocation, RegExp, string]>([
    ['keystoreEntry', /^keychain\.delete/, 'keychain alcove.device-keys'],
    ['files', /^fs\.unlink images/, 'file caches/images/content'],
    ['settings', /^asyncStorage\.delete settings/, 'asyncStorage settings'],
  ])('reports %s and erases the rest', async (location, operationPattern, expectedLocation) => {
    const client = await createFilledOfflineClient();
    const { deviceId } = client;
    client.adapters.faults.failOperations(operationPattern);

    await client.lifecycle.signOut();

    expect(client.requireState('wiped').remainingLocations).toEqual([location]);
    expect(listStoredLocations(client)).toEqual([
      expectedLocation,
      getRevocationLocation(deviceId),
    ]);
  });

  it('reports an entry that the keystore claimed to have deleted', async () => {
    const client = await createFilledOfflineClient();
    client.adapters.keychain.isResetIgnored = true;

    await client.lifecycle.signOut();

    expect(client.requireState('wiped').remainingLocations).toEqual(['keystoreEntry']);
  });

  it.each(['Snapshots', 'com.apple.dyld'])('does not report the iOS cache %s', async (name) => {
    const client = await createFilledOfflineClient();
    const { faults, fileSystem } = client.adapters;
    await fileSystem.createDirectory(`${fileSystem.directories.caches}/${name}`);
    faults.failOperations(new RegExp(`unlink ${name}`));

    await client.lifecycle.signOut();

    expect(client.requireState('wiped').remainingLocations).toEqual([]);
  });

  it('reports a location that it cannot check', async () => {
    const client = await createFilledOfflineClient();
    client.adapters.faults.failOperations(/^keychain\.has/);

    await client.lifecycle.signOut();

    expect(client.requireState('wiped').remainingLocations).toEqual(['keystoreEntry']);
  });

  it('deletes the installation secret and the database when their directory cannot be deleted', async () => {
    const client = await createFilledOfflineClient();
    client.adapters.faults.failOperations(/^fs\.unlink data$/);

    await client.lifecycle.signOut();

    const dataFiles = [...client.storage.readFiles().keys()];
    expect(dataFiles).toEqual(['documents/data/files/content']);
  });

  it('does not return to the account when nothing could be deleted', async () => {
    const client = await createFilledOfflineClient();
    client.adapters.faults.failOperations(/^(fs\.unlink (?!wipe-marker)|keychain\.delete)/);
    await client.lifecycle.signOut();

    await client.launchApp();

    expect(client.state).toMatchObject({ status: 'wiped', remainingLocations: [] });
  });

  it('finishes when it is tried again', async () => {
    const client = await createFilledOfflineClient();
    client.adapters.faults.failOperations(/^keychain\.delete/);
    await client.lifecycle.signOut();
    client.adapters.faults.clearFaults();

    await client.lifecycle.retryWipe();

    expect(client.requireState('wiped').remainingLocations).toEqual([]);
  });
});

describe('erasure', () => {
  /** Copies the data directory, and returns a function that puts the copy back. */
  function copyDataDirectory(client: TestClient, filter?: (path: string) => boolean): () => void {
    const { data } = client.adapters.fileSystem.directories;
    const copyDirectory = installTestClient().storage.documentsDirectory;
    cpSync(data, copyDirectory, { recursive: true, filter });
    return () => {
      client.killApp();
      cpSync(copyDirectory, data, { recursive: true });
    };
  }

  it('opens a copy of the data directory while the user is signed in', async () => {
    const client = await createFilledOfflineClient();
    const restoreCopy = copyDataDirectory(client);

    restoreCopy();
    await client.launchApp();

    expect(client.state.status).toBe('signedIn');
  });

  it('cannot open that copy after sign-out', async () => {
    const client = await createFilledOfflineClient();
    const restoreCopy = copyDataDirectory(client);
    await client.lifecycle.signOut();

    restoreCopy();
    await client.launchApp();

    expect(client.state.status).toBe('unreadable');
  });

  it('cannot open a copy of the database with an entry that survived the sign-out', async () => {
    const client = await createFilledOfflineClient();
    const restoreCopy = copyDataDirectory(client, (path) => !path.endsWith('installation-secret'));
    client.adapters.keychain.isResetIgnored = true;
    await client.lifecycle.signOut();

    restoreCopy();
    await client.launchApp();

    expect(client.state.status).toBe('unreadable');
  });
});
