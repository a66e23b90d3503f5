import nodeCrypto from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createCryptoPrimitives } from '@alcove/crypto';
import type { FakePhoneStorage } from '../../dev/fakes/fake-phone-storage';
import type { DeviceKeys } from '../../src/keys/device-keys';
import { decodeEntry } from '../../src/keys/keystore-entry';

const crypto = createCryptoPrimitives(nodeCrypto);
// Deriving an identity takes milliseconds, and tests read `deviceId` while they poll.
const keysByEntry = new Map<string, DeviceKeys>();

export function readInstallationSecret(storage: FakePhoneStorage): Buffer {
  return readFileSync(`${storage.documentsDirectory}/data/installation-secret`);
}

/** Reads the keys from `storage` directly, which the app does not see as a storage operation. */
export function readStoredKeys(storage: FakePhoneStorage): DeviceKeys {
  const [entry] = storage.keychainItems.values();
  if (entry === undefined) throw new Error('the keychain has no item');
  const keys =
    keysByEntry.get(entry) ??
    decodeEntry(crypto, readInstallationSecret(storage), Buffer.from(entry, 'base64'));
  keysByEntry.set(entry, keys);
  return keys;
}
