import type { ListedDevice } from '@alcove/protocol';
import type { TestClient } from '../harness';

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

export async function listActiveDevices(
  observer: TestClient,
  accountId: string,
): Promise<ListedDevice[]> {
  const devices = await observer.services.api.listDevices(accountId);
  return devices.filter(({ status }) => status === 'active');
}
