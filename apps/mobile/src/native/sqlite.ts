import { hex } from '@scure/base';
import { splitPath } from '../platform/file-system';
import type { Sqlite, SqliteConnection, SqlValue } from '../platform/sqlite';

export interface SqliteLibraryDatabase {
  executeRaw: (sql: string, parameters: SqlValue[]) => Promise<{ rawRows: unknown[][] }>;
  closeAsync: () => Promise<void>;
}

export interface SqliteOpenOptions {
  name: string;
  location: string;
  encryptionKey: string;
}

/** The part of @op-engineering/op-sqlite that the adapter uses. */
export interface SqliteLibrary {
  isSQLCipher: () => boolean;
  openAsync: (options: SqliteOpenOptions) => Promise<SqliteLibraryDatabase>;
}

function toSqlValue(value: unknown): SqlValue {
  if (value === null || typeof value === 'string' || typeof value === 'number') return value;
  if (value instanceof ArrayBuffer) return new Uint8Array(value);
  throw new TypeError(`unsupported column value of type ${typeof value}`);
}

function createConnection(database: SqliteLibraryDatabase): SqliteConnection {
  return {
    async executeSql(sql, parameters) {
      const { rawRows } = await database.executeRaw(sql, parameters);
      return rawRows.map((row) => row.map(toSqlValue));
    },
    closeConnection: () => database.closeAsync(),
  };
}

export function createSqlite(library: SqliteLibrary): Sqlite {
  return {
    async openConnection(path, key) {
      // Without SQLCipher the library ignores `encryptionKey` and writes plaintext.
      if (!library.isSQLCipher()) {
        throw new Error(
          'op-sqlite was built without SQLCipher: set "op-sqlite".sqlcipher in package.json',
        );
      }
      const { directory, name } = splitPath(path);
      // SQLCipher uses x'…' as the raw key and skips its password derivation.
      const encryptionKey = `x'${hex.encode(key)}'`;
      return createConnection(
        await library.openAsync({ name, location: directory, encryptionKey }),
      );
    },
  };
}
