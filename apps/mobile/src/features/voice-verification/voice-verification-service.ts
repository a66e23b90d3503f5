import { once } from 'es-toolkit/function';
import { omit } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Database, LiveQuery } from '../../database/database';
import type { Diagnostics } from '../../diagnostics/diagnostics';
import type { Clock } from '../../platform/clock';
import { decodeBackgroundModel } from './recognition/background-model';
import { createSliceScheduler } from './slice-scheduler';
import {
  createVoiceCheck,
  type VoiceCheck,
  type VoiceSource,
  type VoiceStatus,
} from './voice-check';
import { deleteVoiceProfile, hasVoiceProfile } from './voice-profiles';

interface VoiceVerificationState {
  /** By account id. An entry exists while that account's check runs. */
  statuses: Record<string, VoiceStatus>;
}

export interface VoiceVerificationService {
  store: StoreApi<VoiceVerificationState>;
  /** Replaces the account's running check, if any. */
  startCheck: (source: VoiceSource) => void;
  /** Discards speech that has not become a profile. Does nothing if no check runs. */
  stopCheck: (accountId: string) => void;
  watchHasProfile: (accountId: string) => LiveQuery<boolean>;
  /** Deletes the profile. A running check starts to learn again. */
  resetProfile: (accountId: string) => Promise<void>;
  dispose: () => void;
}

interface VoiceVerificationDependencies {
  database: Database;
  clock: Clock;
  diagnostics: Diagnostics;
}

export function createVoiceVerificationService(
  dependencies: VoiceVerificationDependencies,
): VoiceVerificationService {
  const { database, clock } = dependencies;
  const store = createStore<VoiceVerificationState>(() => ({ statuses: {} }));
  const scheduler = createSliceScheduler(clock);
  const loadModel = once(() => scheduler.runInSlices(decodeBackgroundModel()));
  const checks = new Map<string, VoiceCheck>();

  function startCheck(source: VoiceSource): void {
    const { accountId } = source;
    const onStatus = (status: VoiceStatus): void => setStatus(accountId, status);
    stopCheck(accountId);
    checks.set(
      accountId,
      createVoiceCheck({ ...dependencies, scheduler, loadModel, source, onStatus }),
    );
  }

  function stopCheck(accountId: string): void {
    checks.get(accountId)?.dispose();
    checks.delete(accountId);
    store.setState(({ statuses }) => ({ statuses: omit(statuses, [accountId]) }));
  }

  function setStatus(accountId: string, status: VoiceStatus): void {
    const { statuses } = store.getState();
    if (isEqual(statuses[accountId], status)) return;
    store.setState({ statuses: { ...statuses, [accountId]: status } });
  }

  return {
    store,
    startCheck,
    stopCheck,
    watchHasProfile: (accountId) =>
      database.watchQuery((reader) => hasVoiceProfile(reader, accountId)),
    resetProfile: (accountId) =>
      database.runTransaction(async (transaction) => {
        await deleteVoiceProfile(transaction, accountId);
        transaction.afterCommit(() => {
          const check = checks.get(accountId);
          if (check) startCheck(check.source);
        });
      }),
    dispose: () => [...checks.keys()].forEach(stopCheck),
  };
}
