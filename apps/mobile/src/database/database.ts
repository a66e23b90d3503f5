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
import {
  createQueryBuilder,
  createTransaction,
  runAtomically,
  type Reader,
  type Transaction,
} from './transaction';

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
  let closing: Promise<void> | undefined;

  async function executeSql(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]> {
    if (closing) throw new DatabaseError('the database is closed');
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
    const reader = createQueryBuilder((sql, parameters) => {
      if (readTables) findReadTables(sql).forEach((table) => readTables.add(table));
      return executeSql(sql, parameters);
    });
    return mutex.runExclusive(async () => query(reader));
  }

  async function runTransaction<T>(work: (transaction: Transaction) => PromiseLike<T>): Promise<T> {
    const writtenTables = new Set<string>();
    const commitCallbacks: (() => void)[] = [];
    const transaction = createTransaction((sql, parameters) => {
      findWrittenTables(sql, foreignKeys).forEach((table) => writtenTables.add(table));
      return executeSql(sql, parameters);
    }, commitCallbacks);

    const result = await mutex.runExclusive(async () => {
      try {
        const value = await runAtomically(executeSql, async () => work(transaction));
        if (writtenTables.size > 0) reportCommit([...writtenTables]);
        return value;
      } catch (error) {
        if (!closing && isStorageFailure(error)) store.setState({ isWriteFailing: true });
        throw error;
      }
    });
    for (const callback of commitCallbacks) callback();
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
