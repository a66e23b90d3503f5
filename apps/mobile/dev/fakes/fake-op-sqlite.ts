import { mkdirSync } from 'node:fs';
import BetterSqlite from 'better-sqlite3-multiple-ciphers';
import type {
  SqliteLibrary,
  SqliteLibraryDatabase,
  SqliteOpenOptions,
} from '../../src/native/sqlite';
import type { SqlValue } from '../../src/platform/sqlite';
import { FaultInjector } from './fault-injector';

/** op-sqlite returns a blob as an ArrayBuffer. */
function toLibraryValue(value: unknown): unknown {
  return Buffer.isBuffer(value) ? new Uint8Array(value).buffer : value;
}

function executeStatement(
  database: BetterSqlite.Database,
  sql: string,
  parameters: SqlValue[],
): unknown[][] {
  const statement = database.prepare<SqlValue[], unknown[]>(sql);
  if (!statement.reader) {
    statement.run(...parameters);
    return [];
  }
  const rows = statement.raw().all(...parameters);
  return rows.map((row) => row.map(toLibraryValue));
}

/** Imitates @op-engineering/op-sqlite on real files in the SQLCipher 4 format. */
export class FakeOpSqlite implements SqliteLibrary {
  /** False imitates a build without SQLCipher, which ignores the key. */
  hasSqlCipher = true;

  /** Only a power cut loses a commit that was not flushed, so tests skip the wait for the disk. */
  constructor(
    private readonly faults = new FaultInjector(),
    private readonly isFlushingEnabled = false,
  ) {}

  isSQLCipher(): boolean {
    return this.hasSqlCipher;
  }

  async openAsync(options: SqliteOpenOptions): Promise<SqliteLibraryDatabase> {
    const database = await this.faults.runOperation(`sqlite.open ${options.name}`, () =>
      this.openFile(options),
    );
    return {
      executeRaw: (sql, parameters) =>
        this.faults.runOperation(`sqlite.execute ${sql}`, () => {
          const isFlushSkipped = !this.isFlushingEnabled && sql.startsWith('PRAGMA synchronous =');
          return {
            rawRows: executeStatement(
              database,
              isFlushSkipped ? 'PRAGMA synchronous = OFF' : sql,
              parameters,
            ),
          };
        }),
      closeAsync: () =>
        this.faults.runOperation('sqlite.close', () => {
          database.close();
        }),
    };
  }

  private openFile({ name, location, encryptionKey }: SqliteOpenOptions): BetterSqlite.Database {
    mkdirSync(location, { recursive: true });
    const database = new BetterSqlite(`${location}/${name}`);
    // Closing releases the file lock and discards an open transaction, as a killed process does.
    this.faults.onCrash(() => database.close());
    if (this.hasSqlCipher) {
      database.pragma("cipher = 'sqlcipher'");
      database.pragma('legacy = 4');
      database.pragma(`key = "${encryptionKey}"`);
    }
    return database;
  }
}
