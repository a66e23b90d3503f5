import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { closeDatabase, openDatabase } from '../src/db/database';
import { migrateDatabase } from '../src/db/migrate-database';
import { findCompleteFile } from '../src/files/stored-files';
import { AdjustableClock } from './adjustable-clock';
import {
  createSqlExecutor,
  createTestDatabase,
  dropTestDatabase,
  type ExecuteSql,
} from './dev-databases';
import { createDevServer, type DevServerOptions } from './dev-server';
import { FakeSmsGateway } from './fake-sms-gateway';

const HOST = '127.0.0.1';
/** Test files run in parallel against one PostgreSQL server. */
const POOL_SIZE = 3;

export const TEST_PHONE_HASH_SECRET = 'test-only-phone-hash-secret-0123456789';

export interface TestServerOptions extends DevServerOptions {
  /** By default, a free port. */
  port?: number;
}

export interface TestServer {
  url: string;
  databaseUrl: string;
  fileStorageDirectory: string;
  clock: AdjustableClock;
  smsGateway: FakeSmsGateway;
  /** Throws if no code was sent to the number. */
  getLastCode: (phoneE164: string) => string;
  executeSql: ExecuteSql;
  /** Every row of every table, one on each line, with bytes in hexadecimal. */
  dumpDatabase: () => Promise<string>;
  getBlobPath: (fileId: string) => Promise<string>;
  getLog: () => string;
  stopServer: () => Promise<void>;
  /** Starts a new relay on the same port, database and directory, stopping a running one first. */
  restartServer: () => Promise<void>;
  dispose: () => Promise<void>;
}

async function dumpDatabase(executeSql: ExecuteSql): Promise<string> {
  const tables = await executeSql<{ name: string }>(
    "select tablename as name from pg_tables where schemaname = 'public' order by name",
  );
  let dump = '';
  for (const { name } of tables) {
    const rows = await executeSql<{ json: string }>(
      `select to_json(entry)::text as json from ${pg.escapeIdentifier(name)} entry order by json`,
    );
    dump += rows.map(({ json }) => `${name} ${json}\n`).join('');
  }
  return dump;
}

/** Starts the real relay in this process, with a database and a blob directory of its own. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const databaseUrl = await createTestDatabase();
  await migrateDatabase(databaseUrl);
  const logLines: string[] = [];
  const dependencies = {
    database: openDatabase(databaseUrl, POOL_SIZE),
    clock: new AdjustableClock(),
    smsGateway: new FakeSmsGateway(),
    logStream: { write: (line: string) => logLines.push(line) },
    phoneHashSecret: TEST_PHONE_HASH_SECRET,
    fileStorageDirectory: await mkdtemp(join(tmpdir(), 'alcove-blobs-')),
  };
  const { database, clock, smsGateway, fileStorageDirectory } = dependencies;
  const executeSql = createSqlExecutor(database);
  let server = createDevServer(dependencies, options);
  const url = await server.listen({ host: HOST, port: options.port ?? 0 });

  async function stopServer(): Promise<void> {
    if (server.server.listening) await server.close();
  }

  return {
    url,
    databaseUrl,
    fileStorageDirectory,
    clock,
    smsGateway,
    getLastCode: (phone) => smsGateway.getLastCode(phone),
    executeSql,
    dumpDatabase: () => dumpDatabase(executeSql),
    async getBlobPath(fileId) {
      const file = await findCompleteFile(database, fileId);
      if (!file) throw new Error(`no complete file has the id ${fileId}`);
      return join(fileStorageDirectory, file.blobName);
    },
    getLog: () => logLines.join(''),
    stopServer,
    async restartServer() {
      await stopServer();
      await migrateDatabase(databaseUrl);
      server = createDevServer(dependencies, options);
      await server.listen({ host: HOST, port: Number(new URL(url).port) });
    },
    async dispose() {
      await stopServer();
      await closeDatabase(database);
      await dropTestDatabase(databaseUrl);
      await rm(fileStorageDirectory, { recursive: true, force: true });
    },
  };
}
