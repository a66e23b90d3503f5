import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { SqliteConnection, SqlValue } from '../platform/sqlite';

export type ExecuteSql = SqliteConnection['executeSql'];

/** Read access, given to a function while it holds the database's mutex. */
export type Reader = Pick<SqliteRemoteDatabase, 'select' | 'selectDistinct' | '$count'>;

export interface Transaction
  extends Reader, Pick<SqliteRemoteDatabase, 'insert' | 'update' | 'delete'> {
  /** Defers an effect until the commit. A rollback discards it. */
  afterCommit: (callback: () => void) => void;
  /** If `work` rejects, undoes only its writes and deferred effects, then rethrows. */
  runSavepoint: (work: () => Promise<void>) => Promise<void>;
}

function createQueryBuilder(executeSql: ExecuteSql): SqliteRemoteDatabase {
  return drizzle(async (sql, parameters: SqlValue[], method) => {
    const rows = await executeSql(sql, parameters);
    // For `get`, Drizzle expects the first row or undefined, although its type says otherwise.
    return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
  });
}

/** Deferred effects are added to `commitCallbacks`. */
export function createTransaction(
  executeSql: ExecuteSql,
  commitCallbacks: (() => void)[],
): Transaction {
  return Object.assign(createQueryBuilder(executeSql), {
    afterCommit(callback: () => void): void {
      commitCallbacks.push(callback);
    },
    async runSavepoint(work: () => Promise<void>): Promise<void> {
      const callbackCount = commitCallbacks.length;
      await executeSql('SAVEPOINT work', []);
      try {
        await work();
      } catch (error) {
        commitCallbacks.splice(callbackCount);
        await executeSql('ROLLBACK TO work', []);
        throw error;
      } finally {
        await executeSql('RELEASE work', []);
      }
    },
  });
}

export async function runAtomically<T>(executeSql: ExecuteSql, work: () => Promise<T>): Promise<T> {
  try {
    await executeSql('BEGIN IMMEDIATE', []);
    const result = await work();
    await executeSql('COMMIT', []);
    return result;
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite may have rolled back already, and ROLLBACK fails.
    await executeSql('ROLLBACK', []).catch(() => undefined);
    throw error;
  }
}
