import { verifyKeyConsistency } from '@alcove/crypto';
import type { PlatformAdapters } from '../platform/platform-adapters';
import {
  areKeysEqual,
  deriveDeviceKeys,
  generateKeyMaterial,
  zeroDeviceKeys,
  zeroKeyMaterial,
  type DeviceKeys,
} from './device-keys';
import {
  assertSupportedVersion,
  decodeEntry,
  encodeEntry,
  InvalidEntryError,
} from './keystore-entry';
import { getStoragePaths } from './storage-paths';

const INSTALLATION_SECRET_BYTES = 32;

export type KeyStorage = Pick<PlatformAdapters, 'crypto' | 'fileSystem' | 'keystore'>;

/** Generates and stores new keys, replacing any others. Resolves only after reading them back. */
export async function createStoredKeys(
  storage: KeyStorage,
  createdAt: number,
): Promise<DeviceKeys> {
  const { crypto, fileSystem, keystore } = storage;
  const secretPath = getStoragePaths(fileSystem).installationSecret;
  const installationSecret = crypto.generateRandomBytes(INSTALLATION_SECRET_BYTES);
  const material = generateKeyMaterial(crypto, createdAt);
  try {
    await fileSystem.createDirectory(fileSystem.directories.data);
    await fileSystem.writeFile(secretPath, installationSecret);
    await fileSystem.syncFile(secretPath);
    await keystore.writeEntry(encodeEntry(crypto, installationSecret, material));
    const keys = deriveDeviceKeys(crypto, material);
    await verifyStoredKeys(storage, keys);
    return keys;
  } finally {
    installationSecret.fill(0);
    zeroKeyMaterial(material);
  }
}

/** Decrypts `entry`, the result of `Keystore.readEntry`, with the stored installation secret. */
export async function decryptStoredKeys(
  { crypto, fileSystem }: KeyStorage,
  entry: Uint8Array | null,
): Promise<DeviceKeys> {
  if (!entry) throw new InvalidEntryError('missing');
  assertSupportedVersion(entry);
  const secret = await fileSystem.readFile(getStoragePaths(fileSystem).installationSecret);
  try {
    return decodeEntry(crypto, secret, entry);
  } finally {
    secret.fill(0);
  }
}

/** Rejects unless the stored keys equal `expectedKeys` and pass the pairwise consistency test. */
export async function verifyStoredKeys(
  storage: KeyStorage,
  expectedKeys: DeviceKeys,
): Promise<void> {
  const storedKeys = await decryptStoredKeys(storage, await storage.keystore.readEntry());
  const isEqual = areKeysEqual(storedKeys, expectedKeys);
  zeroDeviceKeys(storedKeys);
  if (!isEqual) throw new InvalidEntryError('mismatch');
  if (!verifyKeyConsistency(storage.crypto, expectedKeys.identity)) {
    throw new InvalidEntryError('inconsistent');
  }
}
