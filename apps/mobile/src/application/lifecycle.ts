import { computeNumericFingerprint } from '@alcove/crypto';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createApiClient } from '../api/api-client';
import { isStorageFailure } from '../database/database-error';
import { sessions } from '../database/schema/sessions';
import { createDiagnostics, type Diagnostics } from '../diagnostics/diagnostics';
import { recordFailure } from '../diagnostics/record-failure';
import {
  requestAccountDeletion,
  type AccountDeletionResult,
} from '../features/auth/account-deletion';
import { createSettingsService, type SettingsService } from '../features/settings/settings-service';
import { checkDeviceKeys, type KeyCheckResult } from '../keys/check-device-keys';
import { loadDeviceKeys, type OpenDevice } from '../keys/load-device-keys';
import { sendQueuedRevocations } from '../keys/revocation-queue';
import { wipeDevice } from '../keys/wipe-device';
import type { WipeReason } from '../keys/wipe-marker';
import { emptyDirectory } from '../keys/wipe-steps';
import type { PlatformAdapters } from '../platform/platform-adapters';
import { createBackgroundJob } from '../scheduling/background-job';
import { createLifecycleSession, type LifecycleSession } from './lifecycle-session';
import type { LifecycleState, SignedInState } from './lifecycle-state';

export interface KeySummary {
  numericFingerprint: string;
  createdAt: number;
  /** The number of devices that this one has a session with. */
  sessionCount: number;
}

export interface Lifecycle {
  readonly store: StoreApi<LifecycleState>;
  readonly settings: SettingsService;
  readonly diagnostics: Diagnostics;
  /** Starts the app. Call it again to retry a failed start, or to leave the wipe result. */
  startApp: () => Promise<void>;
  signOut: () => Promise<void>;
  eraseDevice: () => Promise<void>;
  retryWipe: () => Promise<void>;
  /** Wipes the device only after the server confirms the deletion. */
  deleteAccount: () => Promise<AccountDeletionResult>;
  /** Stops repeating a pending deletion. It cannot undo one that reached the server. */
  cancelAccountDeletion: () => Promise<void>;
  getKeySummary: () => Promise<KeySummary>;
  checkKeys: () => Promise<KeyCheckResult>;
  dispose: () => Promise<void>;
}

export function createLifecycle(adapters: PlatformAdapters): Lifecycle {
  const { serverUrl, clock, crypto, fileSystem, keyValueStorage } = adapters;
  const store = createStore<LifecycleState>(() => ({ status: 'starting' }));
  const diagnostics = createDiagnostics(clock);
  const settings = createSettingsService(keyValueStorage);
  // A start and a wipe never overlap.
  const mutex = new Mutex();
  let session: LifecycleSession | null = null;
  let pendingWipe: Promise<void> | null = null;

  const revocationJob = createBackgroundJob({
    name: 'revocations.sendQueue',
    clock,
    diagnostics,
    run: () => sendQueuedRevocations(keyValueStorage, createApiClient({ serverUrl })),
  });

  const unsubscribeFromAppState = adapters.appState.onStatusChange((appStatus) => {
    if (appStatus !== 'active') return;
    void mutex.runExclusive(async () => {
      if (store.getState().status === 'locked') await runStartup();
      else revocationJob.retryNow();
    });
  });

  function setState(state: LifecycleState): void {
    if (state.status !== store.getState().status) diagnostics.recordEvent(`app.${state.status}`);
    store.setState(state, true);
  }

  async function runStartup(): Promise<void> {
    if (session) return;
    setState({ status: 'starting' });
    const result = await loadDeviceKeys(adapters, diagnostics);
    if (result.status === 'wipePending') return runWipe(result.reason);

    if (result.status !== 'locked') {
      const { temporary } = fileSystem.directories;
      await recordFailure(
        diagnostics,
        'app.emptyTemporaryDirectory',
        emptyDirectory(fileSystem, temporary),
      );
      revocationJob.retryNow();
    }
    if (result.status === 'ready') await openSession(result.device);
    else setState(result);
  }

  async function openSession(device: OpenDevice): Promise<void> {
    function onStateChange(state: LifecycleState): void {
      if (!pendingWipe) setState(state);
    }

    session = createLifecycleSession({ adapters, device, settings, diagnostics, onStateChange });
    try {
      // With default settings, "Bluetooth only" messages would be sent over the internet.
      await settings.loadSettings();
      await session.openSession();
    } catch (error) {
      diagnostics.recordError('app.openSession', error);
      await closeSession();
      // A damaged page passes the open and fails at a query. Only `unreadable` offers to erase.
      setState({ status: isStorageFailure(error) ? 'unreadable' : 'unavailable' });
    }
    const state = store.getState();
    if (state.status === 'signedIn' && state.account.isDeletionPending) void deleteAccount();
  }

  async function closeSession(): Promise<void> {
    await session?.closeSession();
    session = null;
    await settings.resetStore();
  }

  async function runWipe(reason: WipeReason): Promise<void> {
    setState({ status: 'wiping', reason });
    const remainingLocations = await wipeDevice({
      adapters,
      diagnostics,
      reason,
      closeDevice: closeSession,
    });
    setState({ status: 'wiped', reason, remainingLocations });
    revocationJob.retryNow();
  }

  /** A request during a wipe joins it. */
  function requestWipe(reason: WipeReason): Promise<void> {
    pendingWipe ??= mutex.runExclusive(async () => {
      await runWipe(reason);
      pendingWipe = null;
    });
    return pendingWipe;
  }

  function getSignedInSession(): LifecycleSession & SignedInState {
    const state = store.getState();
    if (!session || state.status !== 'signedIn') {
      throw new Error(`status must be signedIn, received ${state.status}`);
    }
    return { ...session, ...state };
  }

  async function deleteAccount(): Promise<AccountDeletionResult> {
    const { device, services, updateAccount } = getSignedInSession();
    const result = await requestAccountDeletion({ api: services.api, diagnostics, updateAccount });
    // A late reply must not erase the keys of a later sign-in.
    if (result === 'deleted' && session?.device === device) await requestWipe('accountDeletion');
    return result;
  }

  return {
    store,
    settings,
    diagnostics,
    startApp: () => mutex.runExclusive(runStartup),
    signOut: () => requestWipe('signOut'),
    eraseDevice: () => requestWipe('erase'),
    deleteAccount,

    async retryWipe() {
      const state = store.getState();
      if (state.status === 'wiped') await requestWipe(state.reason);
    },

    async cancelAccountDeletion() {
      await getSignedInSession().updateAccount({ isDeletionPending: false });
    },

    async getKeySummary() {
      const { keys, database } = getSignedInSession().device;
      const peerDevices = await database.runQuery((reader) =>
        reader.selectDistinct({ deviceId: sessions.deviceId }).from(sessions),
      );
      return {
        numericFingerprint: computeNumericFingerprint(crypto, keys.identity.fingerprint),
        createdAt: keys.createdAt,
        sessionCount: peerDevices.length,
      };
    },

    async checkKeys() {
      const { device, services, account } = getSignedInSession();
      const status = await checkDeviceKeys({
        storage: adapters,
        api: services.api,
        accountId: account.accountId,
        keys: device.keys,
      });
      return { status, checkedAt: clock.getTime() };
    },

    dispose() {
      unsubscribeFromAppState();
      revocationJob.dispose();
      return mutex.runExclusive(closeSession);
    },
  };
}
