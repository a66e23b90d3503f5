import { NewerDatabaseError, openDatabase, type Database } from '../database/database';
import type { Diagnostics } from '../diagnostics/diagnostics';
import { KeystoreLockedError } from '../platform/keystore';
import type { PlatformAdapters } from '../platform/platform-adapters';
import { zeroDeviceKeys, type DeviceKeys } from './device-keys';
import { createStoredKeys, decryptStoredKeys } from './key-storage';
import { NewerEntryError } from './keystore-entry';
import { getStoragePaths } from './storage-paths';
import { readWipeMarker, type WipeReason } from './wipe-marker';
import { eraseAllLocations } from './wipe-steps';

/** No keystore error code separates a transient failure from a permanent one. */
const MAX_READ_ATTEMPTS = 3;

export interface OpenDevice {
  keys: DeviceKeys;
  database: Database;
}

export type StartupFailure =
  | { status: 'locked' }
  | { status: 'unavailable' }
  | { status: 'unreadable' }
  | { status: 'needsAppUpdate' };

type LoadResult =
  | { status: 'ready'; device: OpenDevice }
  | { status: 'wipePending'; reason: WipeReason }
  | StartupFailure;

/**
 * Opens this device's keys and database, and creates them at the first launch. It never rejects.
 * The database file is the commit point: keys are generated only when it is known to be absent.
 */
export async function loadDeviceKeys(
  adapters: PlatformAdapters,
  diagnostics: Diagnostics,
): Promise<LoadResult> {
  for (let attempt = 1; attempt <= MAX_READ_ATTEMPTS; attempt += 1) {
    const result = await attemptLoad(adapters, diagnostics);
    if (result.status !== 'unreadable') return result;
  }
  return { status: 'unreadable' };
}

async function attemptLoad(
  adapters: PlatformAdapters,
  diagnostics: Diagnostics,
): Promise<LoadResult> {
  const { fileSystem } = adapters;
  let hasDatabase = false;
  try {
    const reason = await readWipeMarker(fileSystem);
    if (reason) return { status: 'wipePending', reason };

    const entry = await readEntryUnlessLocked(adapters, diagnostics);
    hasDatabase = await fileSystem.hasPath(getStoragePaths(fileSystem).database);
    const keys = hasDatabase
      ? await decryptStoredKeys(adapters, entry)
      : await initializeDevice(adapters, diagnostics);
    return { status: 'ready', device: await openDevice(adapters, keys) };
  } catch (error) {
    diagnostics.recordError('keys.loadDeviceKeys', error);
    if (error instanceof KeystoreLockedError) return { status: 'locked' };
    if (error instanceof NewerEntryError || error instanceof NewerDatabaseError) {
      return { status: 'needsAppUpdate' };
    }
    return { status: hasDatabase ? 'unreadable' : 'unavailable' };
  }
}

/** Resolves null for an unreadable entry: one left by an earlier install must not block a new one. */
async function readEntryUnlessLocked(
  { keystore }: PlatformAdapters,
  diagnostics: Diagnostics,
): Promise<Uint8Array | null> {
  try {
    return await keystore.readEntry();
  } catch (error) {
    if (error instanceof KeystoreLockedError) throw error;
    diagnostics.recordError('keys.readEntry', error);
    return null;
  }
}

async function initializeDevice(
  adapters: PlatformAdapters,
  diagnostics: Diagnostics,
): Promise<DeviceKeys> {
  const { clock, fileSystem, sqlite } = adapters;
  const paths = getStoragePaths(fileSystem);
  await eraseAllLocations(adapters, diagnostics);
  const keys = await createStoredKeys(adapters, clock.getTime());

  // The rename is atomic, so a file at `paths.database` was once a complete database.
  const connection = await sqlite.openConnection(paths.uncommittedDatabase, keys.databaseKey);
  const database = await openDatabase(connection);
  await database.closeDatabase();
  await fileSystem.moveFile(paths.uncommittedDatabase, paths.database);
  await fileSystem.syncFile(paths.database);
  diagnostics.recordEvent('keys.created');
  return keys;
}

async function openDevice(
  { fileSystem, sqlite }: PlatformAdapters,
  keys: DeviceKeys,
): Promise<OpenDevice> {
  const path = getStoragePaths(fileSystem).database;
  try {
    // SQLite opens a file of 0 or 1 bytes as a new database, which would hide the loss of data.
    const sizeBytes = await fileSystem.getFileSize(path);
    if (sizeBytes <= 1) throw new Error(`database file is truncated to ${sizeBytes} bytes`);
    const connection = await sqlite.openConnection(path, keys.databaseKey);
    return { keys, database: await openDatabase(connection) };
  } catch (error) {
    zeroDeviceKeys(keys);
    throw error;
  }
}
