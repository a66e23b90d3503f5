import type { ListedDevice } from '@alcove/protocol';
import { waitUntil, type Harness, type TestClient } from '../harness';

/** What a launched app stores before sign-up. */
export const FIRST_LAUNCH_LOCATIONS = [
  'file documents/data/alcove.db',
  'file documents/data/installation-secret',
  'keychain alcove.device-keys',
];

export function getRevocationLocation(deviceId: string): string {
  return `asyncStorage revocation.queued.${deviceId}`;
}

export function listStoredLocations(client: TestClient): string[] {
  return Object.keys(client.storage.takeSnapshot());
}

/** Adds data to each location that signing up leaves empty. */
export async function fillStorage(client: TestClient): Promise<void> {
  const { fileSystem } = client.adapters;
  const { data, temporary, caches } = fileSystem.directories;
  for (const directory of [`${data}/files`, `${temporary}/picked`, `${caches}/images`]) {
    await fileSystem.createDirectory(directory);
    await fileSystem.writeFile(`${directory}/content`, Buffer.from(directory));
  }
  await client.lifecycle.settings.updateSettings({ theme: 'light' });
}

/** On iOS the caches and the temporary directory are separate. Offline, the revocation stays. */
export async function createFilledOfflineClient(harness: Harness): Promise<TestClient> {
  const client = await harness.createRegisteredClient({ operatingSystem: 'ios' });
  await client.goOffline();
  await fillStorage(client);
  return client;
}

export async function waitUntilStorageEmpty(client: TestClient): Promise<void> {
  await waitUntil(() => listStoredLocations(client).length === 0);
}

export async function listActiveDevices(
  observer: TestClient,
  accountId: string,
): Promise<ListedDevice[]> {
  const devices = await observer.services.api.listDevices(accountId);
  return devices.filter(({ status }) => status === 'active');
}
