import { writeFileSync } from 'node:fs';
import { SECOND_MS } from '@alcove/protocol';
import { describe, expect, it } from 'vitest';
import { readLocalAccount } from '../../src/features/auth/local-account';
import { setUpHarness, waitUntil } from '../harness';
import { deliverText, listAllTexts } from '../harness/chat';
import {
  createFilledOfflineClient,
  getRevocationLocation,
  listStoredLocations,
  waitUntilStorageEmpty,
} from './device-state';

const harness = setUpHarness();
const { createContactPair, createRegisteredClient, installTestClient } = harness;

describe('sign-out', () => {
  it('leaves only the unsent revocation on an offline phone', async () => {
    const client = await createFilledOfflineClient(harness);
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
    const client = await createFilledOfflineClient(harness);

    await Promise.all([client.lifecycle.signOut(), client.lifecycle.eraseDevice()]);

    expect(client.state).toMatchObject({ status: 'wiped', reason: 'signOut' });
  });

  it('shows the result of an interrupted wipe at the next launch', async () => {
    const client = await createFilledOfflineClient(harness);
    const pause = client.adapters.faults.pauseOperation(/^keychain\.delete/);
    void client.lifecycle.eraseDevice();
    await pause;

    await client.launchApp();

    expect(client.state).toEqual({ status: 'wiped', reason: 'erase', remainingLocations: [] });
  });

  it('zeroes the database key in memory', async () => {
    const client = await createFilledOfflineClient(harness);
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
