import type { KeychainLibrary, KeychainOptions } from '../../src/native/keystore';
import type { OperatingSystem } from '../../src/platform/device-info';
import type { BackingStorage } from './backing-storage';
import { FaultInjector } from './fault-injector';

function createKeychainError(code: string, message: string): Error {
  return Object.assign(new Error(message), { code });
}

/** Imitates react-native-keychain, including its failures. */
export class FakeKeychain implements KeychainLibrary {
  readonly ACCESSIBLE = {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly',
  };
  readonly STORAGE_TYPE = { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' };
  readonly ERROR_CODE = { AUTH_INTERACTION_NOT_ALLOWED: 'E_AUTH_INTERACTION_NOT_ALLOWED' };

  /** iOS between boot and the first unlock. */
  isLocked = false;
  /** Android after it lost the key that wraps the item: the item exists, and reading it throws. */
  isWrappingKeyLost = false;
  /** A reset that resolves true and deletes nothing. */
  isResetIgnored = false;
  lastWriteOptions: KeychainOptions | null = null;

  constructor(
    private readonly operatingSystem: OperatingSystem,
    private readonly items: BackingStorage = new Map<string, string>(),
    private readonly faults = new FaultInjector(),
  ) {}

  getGenericPassword({ service = '' }: KeychainOptions): Promise<false | { password: string }> {
    return this.faults.runOperation('keychain.read', () => {
      this.assertUnlocked();
      const password = this.items.get(service);
      if (password === undefined) return false;
      if (this.isWrappingKeyLost)
        throw createKeychainError('E_INTERNAL_ERROR', 'Decryption failed');
      return { password };
    });
  }

  hasGenericPassword({ service = '' }: KeychainOptions): Promise<boolean> {
    return this.faults.runOperation(
      'keychain.has',
      () => this.isLocked || this.items.get(service) !== undefined,
    );
  }

  async setGenericPassword(
    _username: string,
    password: string,
    options: KeychainOptions = {},
  ): Promise<object> {
    const { service = '' } = options;
    // iOS deletes the item before adding it, so an overwrite is not atomic.
    if (this.operatingSystem === 'ios') await this.resetGenericPassword(options);
    return this.faults.runOperation('keychain.write', () => {
      this.assertUnlocked();
      this.items.set(service, password);
      this.isWrappingKeyLost = false;
      this.lastWriteOptions = options;
      return { service };
    });
  }

  resetGenericPassword({ service = '' }: KeychainOptions): Promise<boolean> {
    return this.faults.runOperation('keychain.delete', () => {
      this.assertUnlocked();
      if (!this.isResetIgnored) this.items.delete(service);
      return true;
    });
  }

  private assertUnlocked(): void {
    if (!this.isLocked) return;
    throw createKeychainError(
      this.ERROR_CODE.AUTH_INTERACTION_NOT_ALLOWED,
      'User interaction is not allowed.',
    );
  }
}
