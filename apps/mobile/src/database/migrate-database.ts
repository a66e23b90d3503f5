import type { SqliteConnection } from '../platform/sqlite';
import { runAtomically } from './transaction';

export class NewerDatabaseError extends Error {
  override readonly name = 'NewerDatabaseError';
}

/**
 * Applies the `migrations` that the file lacks, each in one transaction. `user_version` counts
 * the applied ones. A file from a newer release is left unchanged.
 */
export async function migrateDatabase(
  { executeSql }: Pick<SqliteConnection, 'executeSql'>,
  migrations: string[][],
): Promise<void> {
  const rows = await executeSql('PRAGMA user_version', []);
  const storedVersion = Number(rows[0]?.[0]);
  if (storedVersion > migrations.length) {
    throw new NewerDatabaseError(
      `user_version must be at most ${migrations.length}, received ${storedVersion}`,
    );
  }
  for (const [index, statements] of migrations.entries()) {
    if (index < storedVersion) continue;
    await runAtomically(executeSql, async () => {
      for (const statement of statements) await executeSql(statement, []);
      await executeSql(`PRAGMA user_version = ${index + 1}`, []);
    });
  }
}
