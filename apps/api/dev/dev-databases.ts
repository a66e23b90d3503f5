import { randomBytes } from 'node:crypto';
import pg from 'pg';
import type { Database } from '../src/db/database';
import { runSetupStatements } from '../src/db/migrate-database';
import { SetupError } from '../src/setup-error';
import { readDevSettings } from './dev-settings';

const MAINTENANCE_DATABASE = 'postgres';

export type ExecuteSql = <Row extends pg.QueryResultRow = Record<string, unknown>>(
  text: string,
  values?: unknown[],
) => Promise<Row[]>;

export function createSqlExecutor({ $client: pool }: Database): ExecuteSql {
  return async <Row extends pg.QueryResultRow>(text: string, values?: unknown[]) =>
    (await pool.query<Row>(text, values)).rows;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  try {
    await runSetupStatements(
      replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE),
      async (client) => {
        const { rowCount } = await client.query('select from pg_database where datname = $1', [
          name,
        ]);
        if (rowCount === 0) await client.query(`create database ${pg.escapeIdentifier(name)}`);
      },
    );
  } catch (error) {
    if (!(error instanceof SetupError)) throw error;
    throw new SetupError(`${error.message}\nThe role needs CREATEDB. See .env.example.`);
  }
}

/** Creates an empty database on the server of `DATABASE_URL`, and resolves with its URL. */
export async function createTestDatabase(): Promise<string> {
  const name = `alcove_test_${randomBytes(8).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(readDevSettings().DATABASE_URL, name);
  await createDatabaseIfMissing(databaseUrl);
  return databaseUrl;
}

export async function dropTestDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await runSetupStatements(replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE), (client) =>
    client.query(`drop database if exists ${name} with (force)`),
  );
}
