import {
  hashSessionToken,
  signDeviceRegistration,
  signDeviceRevocation,
  type Identity,
} from '@alcove/crypto';
import { Mutex } from 'async-mutex';
import { createApiClient } from '../../api/api-client';
import { hasErrorCode } from '../../api/api-error';
import type { Database } from '../../database/database';
import type { LocalAccount } from '../../database/schema/account';
import { storeLocalDevice } from '../../devices/local-device';
import type { Diagnostics } from '../../diagnostics/diagnostics';
import { storeRevocation } from '../../keys/revocation-queue';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import {
  toAuthFailure,
  toVerifyFailure,
  type RequestCodeResult,
  type VerifyCodeResult,
} from './auth-results';
import { readLocalAccount, replaceLocalAccount, updateLocalAccount } from './local-account';

export type { RequestCodeResult, VerifyCodeResult };

export interface AuthService {
  requestCode: (phoneE164: string) => Promise<RequestCodeResult>;
  /** Verifies `code`, then registers this device's public keys. */
  verifyCode: (phoneE164: string, code: string) => Promise<VerifyCodeResult>;
  /** Finishes a sign-up that a crash or a lost reply interrupted after its code was verified. */
  resumeSignUp: () => Promise<void>;
}

interface AuthDependencies {
  adapters: Pick<PlatformAdapters, 'serverUrl' | 'clock' | 'crypto' | 'keyValueStorage'>;
  database: Database;
  identity: Identity;
  diagnostics: Diagnostics;
  onSignedIn: (account: LocalAccount) => void;
}

export function createAuthService(dependencies: AuthDependencies): AuthService {
  const { adapters, database, identity, diagnostics, onSignedIn } = dependencies;
  const { serverUrl, clock, crypto, keyValueStorage } = adapters;
  const api = createApiClient({ serverUrl });
  const mutex = new Mutex();

  async function registerDevice({ accountId, sessionToken }: LocalAccount): Promise<void> {
    // Stored first, so that no registered device is ever without a revocation.
    await storeRevocation(keyValueStorage, signDeviceRevocation(identity));
    const signature = signDeviceRegistration(identity, hashSessionToken(crypto, sessionToken));
    const authenticatedApi = createApiClient({ serverUrl, sessionToken });
    await authenticatedApi.registerDevice({ ...identity.publicKeys, signature });
    await database.runTransaction((transaction) =>
      storeLocalDevice(transaction, { accountId, identity }),
    );
    await updateLocalAccount(database, { isRegistered: true });
  }

  /** Resolves false if the account's token expired before the device was registered. */
  async function finishSignUp(account: LocalAccount): Promise<boolean> {
    try {
      if (!account.isRegistered) await registerDevice(account);
    } catch (error) {
      if (hasErrorCode(error, 'unauthorized')) return false;
      throw error;
    }
    onSignedIn({ ...account, isRegistered: true });
    return true;
  }

  async function signUp(phoneE164: string, code: string): Promise<VerifyCodeResult> {
    // A code is valid once, so a retry continues with the token that the first attempt received.
    const storedAccount = await readLocalAccount(database);
    const canResume =
      storedAccount?.isRegistered === true || storedAccount?.phoneE164 === phoneE164;
    if (canResume && (await finishSignUp(storedAccount))) return { status: 'signedIn' };

    const account: LocalAccount = {
      ...(await api.verifyCode(phoneE164, code)),
      phoneE164,
      isRegistered: false,
      isRemoved: false,
      isDeletionPending: false,
    };
    await replaceLocalAccount(database, account);
    return { status: (await finishSignUp(account)) ? 'signedIn' : 'codeExpired' };
  }

  return {
    async requestCode(phoneE164) {
      try {
        await api.requestCode(phoneE164);
        return { status: 'sent' };
      } catch (error) {
        diagnostics.recordError('auth.requestCode', error);
        return toAuthFailure(error, clock.getTime());
      }
    },

    async verifyCode(phoneE164, code) {
      try {
        return await mutex.runExclusive(() => signUp(phoneE164, code));
      } catch (error) {
        diagnostics.recordError('auth.verifyCode', error);
        return toVerifyFailure(error, clock.getTime());
      }
    },

    resumeSignUp: () =>
      mutex.runExclusive(async () => {
        const storedAccount = await readLocalAccount(database);
        if (storedAccount) await finishSignUp(storedAccount);
      }),
  };
}
