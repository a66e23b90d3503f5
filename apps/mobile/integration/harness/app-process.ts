import {
  createFakeAdapters,
  type FakeAdapterOptions,
  type FakeAdapters,
} from '../../dev/fakes/fake-adapters';
import type { AccountServices } from '../../src/application/account-services';
import { createLifecycle, type Lifecycle } from '../../src/application/lifecycle';
import type { SqliteConnection } from '../../src/platform/sqlite';
import { startTcpProxy, type TcpProxy } from './tcp-proxy';

/** One launch of the app. After `adapters.faults.crashProcess` it reaches neither storage nor server. */
export interface AppProcess {
  readonly adapters: FakeAdapters;
  readonly lifecycle: Lifecycle;
  readonly network: TcpProxy;
  /** Resolves when the process crashes. Its own pending calls never settle after that. */
  readonly crash: Promise<void>;
  executeSql: SqliteConnection['executeSql'];
}

export async function createAppProcess(options: FakeAdapterOptions): Promise<AppProcess> {
  const network = await startTcpProxy(options.serverUrl);
  const fakeAdapters = createFakeAdapters({ ...options, serverUrl: network.url });
  let connection: SqliteConnection | undefined;
  let services: AccountServices | undefined;

  async function openConnection(path: string, key: Uint8Array): Promise<SqliteConnection> {
    connection = await fakeAdapters.sqlite.openConnection(path, key);
    return connection;
  }

  const adapters = { ...fakeAdapters, sqlite: { openConnection } };
  const lifecycle = createLifecycle(adapters);
  lifecycle.store.subscribe((state) => {
    if (state.status === 'signedIn') services = state.services;
  });

  adapters.faults.onCrash(() => {
    network.setOnline(false);
    // A crashed wipe blocks `dispose`, and the socket would go on reconnecting in real time.
    services?.connection.dispose();
    void lifecycle.dispose();
  });

  return {
    adapters,
    lifecycle,
    network,
    crash: new Promise((resolve) => adapters.faults.onCrash(resolve)),
    executeSql(sql, parameters) {
      if (!connection) throw new Error('the app has not opened its database');
      return connection.executeSql(sql, parameters);
    },
  };
}
