export type SqlValue = string | number | Uint8Array | null;

export interface SqliteConnection {
  /** Runs one statement and returns its rows, each as an array of column values. */
  executeSql: (sql: string, parameters: SqlValue[]) => Promise<SqlValue[][]>;
  closeConnection: () => Promise<void>;
}

export interface Sqlite {
  /** Opens or creates the encrypted database at `path` with a raw 32-byte `key`. */
  openConnection: (path: string, key: Uint8Array) => Promise<SqliteConnection>;
}
