import type { Diagnostics } from '../diagnostics/diagnostics';
import { recordFailure } from '../diagnostics/record-failure';
import type { FileSystem } from '../platform/file-system';
import type { KeyValueStorage } from '../platform/key-value-storage';
import type { Keystore } from '../platform/keystore';
import type { PlatformAdapters } from '../platform/platform-adapters';
import { isRevocationKey } from './revocation-queue';
import { getStoragePaths } from './storage-paths';

/** iOS creates these in an app's directories, and may refuse to delete them or create them again. */
const IOS_SYSTEM_ENTRY_NAME = /^(Snapshots$|com\.apple\.)/;

export type WipeLocation =
  | 'installationSecret'
  | 'keystoreEntry'
  | 'database'
  | 'files'
  | 'settings'
  | 'notifications'
  | 'shortcuts';

/** A step needs neither the keys nor the network, and can run any number of times. */
interface WipeStep {
  location: WipeLocation;
  eraseData: () => Promise<void>;
  /** Reads the location again. The result of `eraseData` is not trusted. */
  hasData: () => Promise<boolean>;
}

function listWipeSteps(adapters: PlatformAdapters): WipeStep[] {
  const { assistantShortcuts, fileSystem, localNotifications } = adapters;
  const paths = getStoragePaths(fileSystem);
  const { externalCaches } = fileSystem.directories;
  return [
    // Either of the first two steps makes all account data undecryptable.
    createPathStep('installationSecret', fileSystem, paths.installationSecret),
    createKeystoreStep(adapters.keystore),
    {
      location: 'notifications',
      eraseData: () => localNotifications.cancelAllNotifications(),
      hasData: () => localNotifications.hasNotifications(),
    },
    {
      location: 'shortcuts',
      eraseData: () => assistantShortcuts.setContacts([]),
      hasData: () => assistantShortcuts.hasContacts(),
    },
    createPathStep('database', fileSystem, paths.database),
    createPathStep('files', fileSystem, fileSystem.directories.data),
    createSystemDirectoryStep(fileSystem, fileSystem.directories.temporary),
    createSystemDirectoryStep(fileSystem, fileSystem.directories.caches),
    ...(externalCaches === null ? [] : [createSystemDirectoryStep(fileSystem, externalCaches)]),
    createSettingsStep(adapters.keyValueStorage),
  ];
}

/** Runs every step in order. A failed step does not stop the others. */
export async function eraseAllLocations(
  adapters: PlatformAdapters,
  diagnostics: Diagnostics,
): Promise<void> {
  for (const { location, eraseData } of listWipeSteps(adapters)) {
    await recordFailure(diagnostics, `wipe.${location}`, eraseData());
  }
}

/** Lists the locations that still hold data, or that cannot be checked. */
export async function findRemainingLocations(adapters: PlatformAdapters): Promise<WipeLocation[]> {
  const remainingLocations = new Set<WipeLocation>();
  for (const { location, hasData } of listWipeSteps(adapters)) {
    if (await hasData().catch(() => true)) remainingLocations.add(location);
  }
  return [...remainingLocations];
}

/** Deletes every entry that can be deleted, then rejects if any could not. */
export async function emptyDirectory(fileSystem: FileSystem, directory: string): Promise<void> {
  const names = await fileSystem.listDirectory(directory);
  const results = await Promise.allSettled(
    names.map((name) => fileSystem.deletePath(`${directory}/${name}`)),
  );
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}

function createKeystoreStep(keystore: Keystore): WipeStep {
  return { location: 'keystoreEntry', eraseData: keystore.deleteEntry, hasData: keystore.hasEntry };
}

function createPathStep(location: WipeLocation, fileSystem: FileSystem, path: string): WipeStep {
  return {
    location,
    eraseData: () => fileSystem.deletePath(path),
    hasData: () => fileSystem.hasPath(path),
  };
}

/** The system owns `directory`, so only its contents are deleted. */
function createSystemDirectoryStep(fileSystem: FileSystem, directory: string): WipeStep {
  return {
    location: 'files',
    eraseData: () => emptyDirectory(fileSystem, directory),
    async hasData() {
      const names = await fileSystem.listDirectory(directory);
      return names.some((name) => !IOS_SYSTEM_ENTRY_NAME.test(name));
    },
  };
}

function createSettingsStep(storage: KeyValueStorage): WipeStep {
  async function listSettingKeys(): Promise<string[]> {
    return (await storage.listKeys()).filter((key) => !isRevocationKey(key));
  }

  return {
    location: 'settings',
    async eraseData() {
      for (const key of await listSettingKeys()) await storage.deleteValue(key);
    },
    hasData: async () => (await listSettingKeys()).length > 0,
  };
}
