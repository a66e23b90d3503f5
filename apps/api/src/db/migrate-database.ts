import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { unwrapQueryError } from '../logging';
import { MIGRATIONS_DIRECTORY } from '../migrations-directory';
import { SetupError } from '../setup-error';
import { CONNECTION_TIMEOUT_MS } from './database';

function describeFailure(databaseUrl: string, error: unknown): string {
  const { username, host, pathname } = new URL(databaseUrl);
  // Node reports a host with several addresses as an AggregateError without a message.
  const cause = unwrapQueryError(error instanceof AggregateError ? error.errors[0] : error);
  return [
    `Cannot use PostgreSQL at ${username}@${host}${pathname}: ${cause.message}`,
    'Start PostgreSQL, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/DATABASE.',
  ].join('\n');
}

/** Runs `work` on a connection of its own. A failure becomes a `SetupError`. */
export async function runSetupStatements(
  databaseUrl: string,
  work: (client: pg.Client) => Promise<unknown>,
): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await work(client);
  } catch (error) {
    throw new SetupError(describeFailure(databaseUrl, error));
  } finally {
    await client.end();
  }
}

export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await runSetupStatements(databaseUrl, async (client) => {
    // Instances that start together migrate one after another. The lock ends with the connection.
    await client.query("select pg_advisory_lock(hashtext('alcove migrations'))");
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  });
}
