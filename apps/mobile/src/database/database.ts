import { Mutex } from 'async-mutex';
import { createNanoEvents } from 'nanoevents';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SqliteConnection, SqlValue } from '../platform/sqlite';
import { DatabaseError, isStorageFailure } from './database-error';
import { createLiveQuery, type LiveQuery } from './live-query';
import { migrateDatabase } from './migrate-database';
import migrations from './migrations/statements.json';
import {
  findReadTables,
  findWrittenTables,
  listForeignKeys,
  type ForeignKey,
} from './table-dependencies';
import { createTransaction, runAtomically, type Reader, type Transaction } from './transaction';

export { NewerDatabaseError } from './migrate-database';
export type { LiveQuery, Reader, Transaction };

const DURABILITY_PRAGMAS = [
  // A write-ahead log or a free page would keep deleted keys.
  'PRAGMA journal_mode = DELETE',
  'PRAGMA secure_delete = ON',
  'PRAGMA temp_store = MEMORY',
  // A commit lost to a power cut would desynchronize the ratchet.
  'PRAGMA synchronous = EXTRA',
  'PRAGMA fullfsync = ON',
];

/**
 * One mutex serializes all access. It is not reentrant: inside a callback, use the `Reader` or
 * `Transaction` that it receives, and do not await the network.
 */
export interface Database {
  /** `isWriteFailing` is true from a failed write, such as on a full disk, to the next commit. */
  store: StoreApi<{ isWriteFailing: boolean }>;
  runQuery: <T>(query: (reader: Reader) => PromiseLike<T>) => Promise<T>;
  runTransaction: <T>(work: (transaction: Transaction) => PromiseLike<T>) => Promise<T>;
  watchQuery: <T>(query: (reader: Reader) => PromiseLike<T>) => LiveQuery<T>;
  /** Refuses every further statement at once, so an open transaction cannot commit. */
  closeDatabase: () => Promise<void>;
}

/** Configures and migrates the database. Closes `connection` if that fails. */
export async function openDatabase(connection: SqliteConnection): Promise<Database> {
  try {
    for (const pragma of DURABILITY_PRAGMAS) await connection.executeSql(pragma, []);
    // A migration that rebuilds a table drops the old one, which must not cascade.
    await connection.executeSql('PRAGMA foreign_keys = OFF', []);
    await migrateDatabase(connection, migrations);
    await connection.executeSql('PRAGMA foreign_keys = ON', []);
    return createDatabase(connection, await listForeignKeys(connection.executeSql));
  } catch (error) {
    await connection.closeConnection();
    throw error;
  }
}

function createDatabase(connection: SqliteConnection, foreignKeys: ForeignKey[]): Database {
  const store = createStore(() => ({ isWriteFailing: false }));
  const events = createNanoEvents<{ commit: (writtenTables: string[]) => void }>();
  const mutex = new Mutex();
  const commitCallbacks: (() => void)[] = [];
  /** One handle serves every holder of the mutex, so that its prepared statements are reused. */
  const handle = createTransaction(executeSql, commitCallbacks);
  let observeSql: ((sql: string) => void) | undefined;
  let closing: Promise<void> | undefined;

  async function executeSql(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]> {
    if (closing) throw new DatabaseError('the database is closed');
    observeSql?.(sql);
    try {
      return await connection.executeSql(sql, parameters);
    } catch (error) {
      throw new DatabaseError(error);
    }
  }

  function runQuery<T>(
    query: (reader: Reader) => PromiseLike<T>,
    readTables?: Set<string>,
  ): Promise<T> {
    return mutex.runExclusive(async () => {
      observeSql =
        readTables && ((sql) => findReadTables(sql).forEach((table) => readTables.add(table)));
      return query(handle);
    });
  }

  async function runTransaction<T>(work: (transaction: Transaction) => PromiseLike<T>): Promise<T> {
    const writtenTables = new Set<string>();
    const { result, callbacks } = await mutex.runExclusive(async () => {
      observeSql = (sql) =>
        findWrittenTables(sql, foreignKeys).forEach((table) => writtenTables.add(table));
      try {
        const result = await runAtomically(executeSql, async () => work(handle));
        if (writtenTables.size > 0) reportCommit([...writtenTables]);
        return { result, callbacks: [...commitCallbacks] };
      } catch (error) {
        if (!closing && isStorageFailure(error)) store.setState({ isWriteFailing: true });
        throw error;
      } finally {
        commitCallbacks.length = 0;
      }
    });
    for (const callback of callbacks) callback();
    return result;
  }

  function reportCommit(writtenTables: string[]): void {
    if (store.getState().isWriteFailing) store.setState({ isWriteFailing: false });
    events.emit('commit', writtenTables);
  }

  return {
    store,
    runQuery,
    runTransaction,
    watchQuery: (query) =>
      createLiveQuery({
        runQuery: (readTables) => runQuery(query, readTables),
        onCommit: (listener) => events.on('commit', listener),
      }),
    closeDatabase: () => (closing ??= connection.closeConnection()),
  };
}
