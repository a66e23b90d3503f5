import { hashDeviceList, type CryptoPrimitives } from '@alcove/crypto';
import type { Presence } from '@alcove/protocol';
import { Mutex } from 'async-mutex';
import { eq, inArray } from 'drizzle-orm';
import { chunk } from 'es-toolkit/array';
import type { ApiClient } from '../api/api-client';
import type { Database, Transaction } from '../database/database';
import { accounts } from '../database/schema/devices';
import { createTransactionEvent, type TransactionListener } from '../database/transaction-event';
import type { Diagnostics } from '../diagnostics/diagnostics';
import type { Clock } from '../platform/clock';
import { createBackgroundJob } from '../scheduling/background-job';
import { checkListedDevice, storeDevices, type CheckedDevice } from './device-lists';
import {
  addAcceptedFingerprints,
  readTrust,
  replaceVerifiedFingerprints,
  type AccountTrust,
} from './trust';

const CONCURRENT_FETCH_COUNT = 20;

export interface TrustChange {
  accountId: string;
  previousTrust: AccountTrust;
  trust: AccountTrust;
  /** True when the account's device list was stored for the first time. */
  isFirstDeviceList: boolean;
}

type FingerprintUpdate = (
  transaction: Transaction,
  accountId: string,
  fingerprints: string[],
) => Promise<void>;

/** Keeps the device list of every known account current, and owns every change to trust. */
export interface DeviceDirectory {
  /** Starts following the device lists of `accountIds`. */
  trackAccounts: (transaction: Transaction, accountIds: string[]) => Promise<void>;
  refreshDeviceList: (accountId: string) => Promise<void>;
  /** Fetches the list of `accountId`, and stores it only if it contains `deviceId`. */
  discoverDevice: (accountId: string, deviceId: string) => Promise<void>;
  /** Marks the lists whose hash differs as out of date, and starts fetching them. */
  applyPresence: (presences: Presence[]) => Promise<void>;
  /** Records "Continue anyway" for the fingerprints that the user was shown. */
  acceptFingerprints: FingerprintUpdate;
  /** Replaces the account's verified fingerprints. */
  verifyFingerprints: FingerprintUpdate;
  onAccountsAdded: (listener: TransactionListener<void>) => void;
  onTrustChange: (listener: TransactionListener<TrustChange>) => void;
  dispose: () => void;
}

interface Dependencies {
  api: Pick<ApiClient, 'listDevices'>;
  clock: Clock;
  crypto: CryptoPrimitives;
  database: Database;
  diagnostics: Diagnostics;
}

export function createDeviceDirectory(dependencies: Dependencies): DeviceDirectory {
  const { api, clock, crypto, database, diagnostics } = dependencies;
  const accountsAdded = createTransactionEvent<undefined>();
  const trustChange = createTransactionEvent<TrustChange>();
  /** Orders the fetches of one account, so that an older reply cannot overwrite a newer one. */
  const fetchMutexes = new Map<string, Mutex>();
  /** The hash announced for each account since its latest fetch began. */
  const announcedHashes = new Map<string, string>();
  const refreshJob = createBackgroundJob({
    name: 'devices.fetchLists',
    clock,
    diagnostics,
    run: refreshOutdatedLists,
  });

  async function refreshOutdatedLists(): Promise<void> {
    const outdatedAccounts = await database.runQuery((reader) =>
      reader.select().from(accounts).where(eq(accounts.isDeviceListCurrent, false)),
    );
    const errors: unknown[] = [];
    for (const batch of chunk(outdatedAccounts, CONCURRENT_FETCH_COUNT)) {
      const results = await Promise.allSettled(batch.map(({ id }) => refreshDeviceList(id)));
      const failures = results.filter((result) => result.status === 'rejected');
      errors.push(...failures.map((failure): unknown => failure.reason));
      if (failures.length === batch.length) break;
    }
    if (errors.length > 0) throw errors[0];
  }

  function fetchDeviceList(
    accountId: string,
    handleList: (transaction: Transaction, listedDevices: CheckedDevice[]) => Promise<void>,
  ): Promise<void> {
    const mutex = fetchMutexes.get(accountId) ?? new Mutex();
    fetchMutexes.set(accountId, mutex);
    return mutex.runExclusive(async () => {
      announcedHashes.delete(accountId);
      const reply = await api.listDevices(accountId);
      const listedDevices = reply.map((device) => checkListedDevice(crypto, accountId, device));
      await database.runTransaction((transaction) => handleList(transaction, listedDevices));
    });
  }

  function refreshDeviceList(accountId: string): Promise<void> {
    return fetchDeviceList(accountId, (transaction, listedDevices) =>
      storeDeviceList(transaction, accountId, listedDevices),
    );
  }

  async function storeDeviceList(
    transaction: Transaction,
    accountId: string,
    listedDevices: CheckedDevice[],
  ): Promise<void> {
    const isAccount = eq(accounts.id, accountId);
    const account = await transaction.select().from(accounts).where(isAccount).get();
    if (!account) return; // The contact was removed during the fetch.

    const activeIds = listedDevices.filter(({ status }) => status === 'active').map(({ id }) => id);
    const deviceListHash = hashDeviceList(crypto, activeIds);
    const isDeviceListCurrent =
      (announcedHashes.get(accountId) ?? deviceListHash) === deviceListHash;
    const previousTrust = await readTrust(transaction, accountId);
    await transaction
      .update(accounts)
      .set({ deviceListHash, isDeviceListCurrent })
      .where(isAccount);
    await storeDevices(transaction, accountId, listedDevices);
    await trustChange.emitEvent(transaction, {
      accountId,
      previousTrust,
      trust: await readTrust(transaction, accountId),
      isFirstDeviceList: account.deviceListHash === null,
    });
  }

  async function trackAccounts(transaction: Transaction, accountIds: string[]): Promise<void> {
    if (accountIds.length === 0) return;
    const addedAccounts = await transaction
      .insert(accounts)
      .values(accountIds.map((id) => ({ id })))
      .onConflictDoNothing()
      .returning({ id: accounts.id });
    if (addedAccounts.length === 0) return;
    transaction.afterCommit(refreshJob.retryNow);
    await accountsAdded.emitEvent(transaction, undefined);
  }

  function withTrustChange(updateFingerprints: FingerprintUpdate): FingerprintUpdate {
    return async (transaction, accountId, fingerprints) => {
      const previousTrust = await readTrust(transaction, accountId);
      await updateFingerprints(transaction, accountId, fingerprints);
      const trust = await readTrust(transaction, accountId);
      await trustChange.emitEvent(transaction, {
        accountId,
        previousTrust,
        trust,
        isFirstDeviceList: false,
      });
    };
  }

  async function applyPresence(presences: Presence[]): Promise<void> {
    const hashes = new Map(presences.map((entry) => [entry.accountId, entry.deviceListHash]));
    hashes.forEach((hash, accountId) => announcedHashes.set(accountId, hash));
    await database.runTransaction(async (transaction) => {
      const rows = await transaction
        .select()
        .from(accounts)
        .where(inArray(accounts.id, [...hashes.keys()]));
      const outdatedIds = rows
        .filter((row) => row.deviceListHash !== hashes.get(row.id))
        .map(({ id }) => id);
      if (outdatedIds.length === 0) return;
      await transaction
        .update(accounts)
        .set({ isDeviceListCurrent: false })
        .where(inArray(accounts.id, outdatedIds));
    });
    refreshJob.retryNow();
  }

  return {
    trackAccounts,
    refreshDeviceList,
    discoverDevice: (accountId, deviceId) =>
      fetchDeviceList(accountId, async (transaction, listedDevices) => {
        if (!listedDevices.some(({ id }) => id === deviceId)) return;
        await trackAccounts(transaction, [accountId]);
        await storeDeviceList(transaction, accountId, listedDevices);
      }),
    applyPresence,
    acceptFingerprints: withTrustChange(addAcceptedFingerprints),
    verifyFingerprints: withTrustChange(replaceVerifiedFingerprints),
    onAccountsAdded: accountsAdded.addListener,
    onTrustChange: trustChange.addListener,
    dispose: refreshJob.dispose,
  };
}
