import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { Mutex } from 'async-mutex';
import { KeystoreLockedError, type Keystore } from '../platform/keystore';

export interface KeychainOptions {
  service?: string;
  accessible?: string;
  storage?: string;
}

/** The part of react-native-keychain that the adapter uses. */
export interface KeychainLibrary {
  readonly ACCESSIBLE: { readonly AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: string };
  readonly STORAGE_TYPE: { readonly AES_GCM_NO_AUTH: string };
  readonly ERROR_CODE: { readonly AUTH_INTERACTION_NOT_ALLOWED: string };
  getGenericPassword(options: KeychainOptions): Promise<false | { password: string }>;
  hasGenericPassword(options: KeychainOptions): Promise<boolean>;
  setGenericPassword(
    username: string,
    password: string,
    options?: KeychainOptions,
  ): Promise<false | object>;
  resetGenericPassword(options: KeychainOptions): Promise<boolean>;
}

const SERVICE = 'alcove.device-keys';
const USERNAME = 'device';

export function createKeystore(keychain: KeychainLibrary): Keystore {
  // On Android a reset can overtake a pending write, so all calls share one queue.
  const mutex = new Mutex();

  async function callKeychain<Result>(operation: () => Promise<Result>): Promise<Result> {
    try {
      return await mutex.runExclusive(operation);
    } catch (error) {
      const isLocked =
        error instanceof Error &&
        'code' in error &&
        error.code === keychain.ERROR_CODE.AUTH_INTERACTION_NOT_ALLOWED;
      throw isLocked ? new KeystoreLockedError() : error;
    }
  }

  return {
    async readEntry() {
      const item = await callKeychain(() => keychain.getGenericPassword({ service: SERVICE }));
      return item ? fromBase64(item.password) : null;
    },

    hasEntry: () => callKeychain(() => keychain.hasGenericPassword({ service: SERVICE })),

    async writeEntry(entry) {
      const result = await callKeychain(() =>
        keychain.setGenericPassword(USERNAME, toBase64(entry), {
          service: SERVICE,
          // With the library's default, the entry migrates to another phone through a backup.
          accessible: keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
          storage: keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
        }),
      );
      if (!result) throw new Error(`setGenericPassword resolved false for service ${SERVICE}`);
    },

    async deleteEntry() {
      await callKeychain(() => keychain.resetGenericPassword({ service: SERVICE }));
    },
  };
}
