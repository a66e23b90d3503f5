import { describe, expect, it } from 'vitest';
import type { WipeLocation } from '../../src/keys/wipe-steps';
import { setUpHarness } from '../harness';
import {
  createFilledOfflineClient,
  getRevocationLocation,
  listStoredLocations,
} from './device-state';

const harness = setUpHarness();

describe('a wipe with a failing step', () => {
  it.each<[WipeLocation, RegExp, string]>([
    ['keystoreEntry', /^keychain\.delete/, 'keychain alcove.device-keys'],
    ['files', /^fs\.unlink images/, 'file caches/images/content'],
    ['settings', /^asyncStorage\.delete settings/, 'asyncStorage settings'],
  ])('reports %s and erases the rest', async (location, operationPattern, expectedLocation) => {
    const client = await createFilledOfflineClient(harness);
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
    const client = await createFilledOfflineClient(harness);
    client.adapters.keychain.isResetIgnored = true;

    await client.lifecycle.signOut();

    expect(client.requireState('wiped').remainingLocations).toEqual(['keystoreEntry']);
  });

  it.each(['Snapshots', 'com.apple.dyld'])('does not report the iOS cache %s', async (name) => {
    const client = await createFilledOfflineClient(harness);
    const { faults, fileSystem } = client.adapters;
    await fileSystem.createDirectory(`${fileSystem.directories.caches}/${name}`);
    faults.failOperations(new RegExp(`unlink ${name}`));

    await client.lifecycle.signOut();

    expect(client.requireState('wiped').remainingLocations).toEqual([]);
  });

  it('reports a location that it cannot check', async () => {
    const client = await createFilledOfflineClient(harness);
    client.adapters.faults.failOperations(/^keychain\.has/);

    await client.lifecycle.signOut();

    expect(client.requireState('wiped').remainingLocations).toEqual(['keystoreEntry']);
  });

  it('deletes the installation secret and the database when their directory cannot be deleted', async () => {
    const client = await createFilledOfflineClient(harness);
    client.adapters.faults.failOperations(/^fs\.unlink data$/);

    await client.lifecycle.signOut();

    const dataFiles = [...client.storage.readFiles().keys()];
    expect(dataFiles).toEqual(['documents/data/files/content']);
  });

  it('does not return to the account when nothing could be deleted', async () => {
    const client = await createFilledOfflineClient(harness);
    client.adapters.faults.failOperations(/^(fs\.unlink (?!wipe-marker)|keychain\.delete)/);
    await client.lifecycle.signOut();

    await client.launchApp();

    expect(client.state).toMatchObject({ status: 'wiped', remainingLocations: [] });
  });

  it('finishes when it is tried again', async () => {
    const client = await createFilledOfflineClient(harness);
    client.adapters.faults.failOperations(/^keychain\.delete/);
    await client.lifecycle.signOut();
    client.adapters.faults.clearFaults();

    await client.lifecycle.retryWipe();

    expect(client.requireState('wiped').remainingLocations).toEqual([]);
  });
});
