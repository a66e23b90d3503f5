import { computeFingerprint } from '@alcove/crypto';
import type { ApiClient } from '../api/api-client';
import { hasErrorCode } from '../api/api-error';
import type { DeviceKeys } from './device-keys';
import { verifyStoredKeys, type KeyStorage } from './key-storage';
import { InvalidEntryError } from './keystore-entry';

type KeyCheckStatus =
  'intact' | 'keystoreUnreadable' | 'keysDamaged' | 'serverMismatch' | 'serverUnreachable';

export interface KeyCheckResult {
  /** The first check that failed. The server's copy is checked last. */
  status: KeyCheckStatus;
  checkedAt: number;
}

interface KeyCheckOptions {
  storage: KeyStorage;
  api: Pick<ApiClient, 'listDevices'>;
  accountId: string;
  keys: DeviceKeys;
}

/** Compares the keys in memory with the keystore's and with the public keys on the server. */
export async function checkDeviceKeys({
  storage,
  api,
  accountId,
  keys,
}: KeyCheckOptions): Promise<KeyCheckStatus> {
  try {
    await verifyStoredKeys(storage, keys);
  } catch (error) {
    return error instanceof InvalidEntryError ? 'keysDamaged' : 'keystoreUnreadable';
  }

  try {
    const { deviceId, fingerprint } = keys.identity;
    const device = (await api.listDevices(accountId)).find(({ id }) => id === deviceId);
    const isListed =
      device?.status === 'active' && computeFingerprint(storage.crypto, device) === fingerprint;
    return isListed ? 'intact' : 'serverMismatch';
  } catch (error) {
    return hasErrorCode(error, 'unauthorized') ? 'serverMismatch' : 'serverUnreachable';
  }
}
