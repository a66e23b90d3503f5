import { SECOND_MS } from '@alcove/protocol';
import type { LocalAccount } from '../database/schema/account';
import type { Diagnostics } from '../diagnostics/diagnostics';
import { recordFailure } from '../diagnostics/record-failure';
import { createAuthService } from '../features/auth/auth-service';
import {
  readLocalAccount,
  updateLocalAccount,
  type AccountFlags,
} from '../features/auth/local-account';
import type { SettingsService } from '../features/settings/settings-service';
import { zeroDeviceKeys } from '../keys/device-keys';
import type { OpenDevice } from '../keys/load-device-keys';
import type { PlatformAdapters } from '../platform/platform-adapters';
import { createAccountServices, disposeAccountServices } from './account-services';
import type { LifecycleState, SignedInState } from './lifecycle-state';
import { createClosableStorage } from './lifecycle-storage';

const DISPOSAL_TIMEOUT_MS = 2 * SECOND_MS;

/** Owns the keys, the database and all that uses them, from a successful start to a wipe or exit. */
export interface LifecycleSession {
  readonly device: OpenDevice;
  /** Reports the first state, `signedOut` or `signedIn`. */
  openSession: () => Promise<void>;
  updateAccount: (flags: AccountFlags) => Promise<void>;
  /** Afterwards nothing that the session started can write, and the keys in memory are zero. */
  closeSession: () => Promise<void>;
}

interface SessionDependencies {
  adapters: PlatformAdapters;
  device: OpenDevice;
  settings: SettingsService;
  diagnostics: Diagnostics;
  onStateChange: (state: LifecycleState) => void;
}

export function createLifecycleSession(dependencies: SessionDependencies): LifecycleSession {
  const { device, diagnostics, onStateChange } = dependencies;
  const { database, keys } = device;
  const { adapters, settings, closeStorage } = createClosableStorage(dependencies);
  const serviceDependencies = { adapters, database, identity: keys.identity, diagnostics };
  let signedInState: SignedInState | null = null;
  let isClosed = false;

  function setSignedInState(state: SignedInState): void {
    signedInState = state;
    onStateChange(state);
  }

  async function updateAccount(flags: AccountFlags): Promise<void> {
    await updateLocalAccount(database, flags);
    if (!signedInState || isClosed) return;
    setSignedInState({ ...signedInState, account: { ...signedInState.account, ...flags } });
  }

  function enterSignedIn(account: LocalAccount): void {
    if (signedInState || isClosed) return;
    const services = createAccountServices({ ...serviceDependencies, account, settings });
    // Removal only sets a flag: whoever controls the server must not be able to erase a phone.
    services.connection.store.subscribe(({ status }) => {
      const isRemoved = status === 'removed';
      if (!isRemoved && status !== 'connected') return;
      if (isRemoved === signedInState?.account.isRemoved) return;
      void recordFailure(diagnostics, 'account.recordRemoval', updateAccount({ isRemoved }));
    });
    setSignedInState({ status: 'signedIn', account, services });
  }

  async function waitWithTimeout(name: string, operation: Promise<void>): Promise<void> {
    await new Promise<void>((resolve) => {
      const cancelTimer = adapters.clock.startTimer(DISPOSAL_TIMEOUT_MS, resolve);
      void recordFailure(diagnostics, name, operation).then(cancelTimer).then(resolve);
    });
  }

  return {
    device,
    updateAccount,

    async openSession() {
      const account = await readLocalAccount(database);
      if (account?.isRegistered) {
        enterSignedIn(account);
        return;
      }
      const auth = createAuthService({ ...serviceDependencies, onSignedIn: enterSignedIn });
      onStateChange({ status: 'signedOut', auth });
      if (account) void recordFailure(diagnostics, 'auth.resumeSignUp', auth.resumeSignUp());
    },

    async closeSession() {
      isClosed = true;
      if (signedInState) {
        const { services } = signedInState;
        await waitWithTimeout('app.disposeServices', disposeAccountServices(services));
        // These two are disposed last, so a timeout leaves them running.
        void services.delivery.dispose();
        services.connection.dispose();
      }
      await Promise.all([
        waitWithTimeout('app.closeStorage', closeStorage()),
        waitWithTimeout('app.closeDatabase', database.closeDatabase()),
      ]);
      zeroDeviceKeys(keys);
    },
  };
}
