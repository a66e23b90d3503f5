import { MAX_PRESENCE_ACCOUNTS } from '@alcove/protocol';
import { desc, eq, sql } from 'drizzle-orm';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { RelayConnection } from '../api/relay-connection';
import type { Database } from '../database/database';
import { contacts } from '../database/schema/contacts';
import { accounts } from '../database/schema/devices';
import type { Diagnostics } from '../diagnostics/diagnostics';
import type { Clock } from '../platform/clock';
import { createBackgroundJob } from '../scheduling/background-job';
import type { DeviceDirectory } from './device-directory';

export interface PresenceSubscription {
  /** `isSynchronized`: connected, and every list that changed while offline is marked outdated. */
  store: StoreApi<{ isSynchronized: boolean }>;
  dispose: () => void;
}

interface Dependencies {
  clock: Clock;
  connection: Pick<RelayConnection, 'store' | 'subscribePresence' | 'onPresence'>;
  database: Database;
  devices: DeviceDirectory;
  diagnostics: Diagnostics;
}

/** Subscribes to the device-list changes of every known account, on each connection. */
export function createPresenceSubscription(dependencies: Dependencies): PresenceSubscription {
  const { clock, connection, database, devices, diagnostics } = dependencies;
  const store = createStore(() => ({ isSynchronized: false }));
  const subscribeJob = createBackgroundJob({
    name: 'devices.subscribeToPresence',
    clock,
    diagnostics,
    run: subscribeToAccounts,
  });

  async function subscribeToAccounts(): Promise<void> {
    const connectionState = connection.store.getState();
    if (connectionState.status !== 'connected') return;
    const rows = await database.runQuery((reader) =>
      // Saved contacts first and then the oldest, so that unknown senders cannot displace either.
      reader
        .select({ id: accounts.id })
        .from(accounts)
        .leftJoin(contacts, eq(contacts.accountId, accounts.id))
        .orderBy(desc(sql`${contacts.isSaved} is true`), sql`${accounts}.rowid`)
        .limit(MAX_PRESENCE_ACCOUNTS),
    );
    await devices.applyPresence(await connection.subscribePresence(rows.map(({ id }) => id)));
    store.setState({ isSynchronized: connection.store.getState() === connectionState });
  }

  connection.store.subscribe(() => {
    store.setState({ isSynchronized: false });
    subscribeJob.retryNow();
  });
  connection.onPresence((presence) => {
    // If the change cannot be stored, a new subscription reports it again.
    devices.applyPresence([presence]).catch(subscribeJob.requestRun);
  });
  devices.onAccountsAdded((transaction) => transaction.afterCommit(subscribeJob.requestRun));

  return { store, dispose: subscribeJob.dispose };
}
