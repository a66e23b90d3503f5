import { beforeEach, describe, expect, it } from 'vitest';
import { createFakeAdapters } from '../../dev/fakes/fake-adapters';
import { FakePhoneStorage } from '../../dev/fakes/fake-phone-storage';
import { zeroDeviceKeys, type DeviceKeys } from './device-keys';
import { createStoredKeys, verifyStoredKeys, type KeyStorage } from './key-storage';

let adapters: KeyStorage;
let keys: DeviceKeys;

beforeEach(async () => {
  const storage = new FakePhoneStorage();
  adapters = createFakeAdapters({ serverUrl: '', storage });
  keys = await createStoredKeys(adapters, 0);
  return () => storage.dispose();
});

describe('verifyStoredKeys', () => {
  it('rejects a database key that differs from the stored one', async () => {
    keys.databaseKey.reverse();

    await expect(verifyStoredKeys(adapters, keys)).rejects.toMatchObject({ code: 'mismatch' });
  });

  it('rejects a private key that does not match its public key', async () => {
    keys.identity.signingSeed.reverse();

    await expect(verifyStoredKeys(adapters, keys)).rejects.toMatchObject({ code: 'inconsistent' });
  });
});

describe('zeroDeviceKeys', () => {
  it('zeroes every private key', () => {
    const { signingSeed, agreementPrivateKey, pqPrivateKey } = keys.identity;

    zeroDeviceKeys(keys);

    const bytes = [...signingSeed, ...agreementPrivateKey, ...pqPrivateKey, ...keys.databaseKey];
    expect(new Set(bytes)).toEqual(new Set([0]));
  });
});
