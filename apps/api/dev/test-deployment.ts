import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import Fastify from 'fastify';
import { bundleEntryPoint } from '../scripts/bundle-entry-point';
import type { Sms } from '../src/auth/sms-gateway';
import { closeDatabase, openDatabase } from '../src/db/database';
import {
  createSqlExecutor,
  createTestDatabase,
  dropTestDatabase,
  type ExecuteSql,
} from './dev-databases';
import { FakeSmsGateway } from './fake-sms-gateway';
import { seedDevices, type SeededDevice } from './seed-devices';
import { startServerProcess, type ServerProcess } from './server-process';

export type { SeededDevice };

/** Tells the instances' PostgreSQL connections from the test's own. */
const APPLICATION_NAME = 'alcove-test-instance';

export interface RelayInstance extends Pick<ServerProcess, 'pid' | 'stopProcess'> {
  url: string;
  getLastCode: (phoneE164: string) => string;
}

export interface TestDeployment {
  databaseUrl: string;
  /** `settings` are added to, or replace, the environment variables of a valid deployment. */
  startInstance: (settings?: Record<string, string>) => Promise<RelayInstance>;
  /** Needs the tables, which the first instance creates. */
  seedDevices: (count: number) => Promise<SeededDevice[]>;
  executeSql: ExecuteSql;
  terminateDatabaseConnections: () => Promise<void>;
  dispose: () => Promise<void>;
}

/** Runs the production bundle in child processes that share one database and one directory. */
export async function createTestDeployment(): Promise<TestDeployment> {
  const databaseUrl = await createTestDatabase();
  const database = openDatabase(databaseUrl, 1);
  const executeSql = createSqlExecutor(database);
  // The bundle finds the migrations only from a directory at the depth of dist/.
  const bundlePath = fileURLToPath(new URL(`../.data/relay-${randomUUID()}.js`, import.meta.url));
  await bundleEntryPoint('src/main.ts', bundlePath);

  const smsGateway = new FakeSmsGateway();
  const smsServer = Fastify().post<{ Body: Sms }>('/', (request) =>
    smsGateway.sendSms(request.body),
  );
  const environment = {
    DATABASE_URL: databaseUrl,
    PGAPPNAME: APPLICATION_NAME,
    PHONE_HASH_SECRET: randomUUID(),
    SMS_GATEWAY_URL: await smsServer.listen({ host: '127.0.0.1', port: 0 }),
    SMS_GATEWAY_TOKEN: randomUUID(),
    FILE_STORAGE_DIRECTORY: await mkdtemp(join(tmpdir(), 'alcove-blobs-')),
    TURN_URLS: 'turn:127.0.0.1:3478',
    TURN_SECRET: randomUUID(),
    PORT: '0',
  };
  const processes: ServerProcess[] = [];

  return {
    databaseUrl,
    async startInstance(settings) {
      const started = await startServerProcess(process.execPath, [bundlePath], {
        env: { ...environment, ...settings },
        readyPattern: /Server listening at (http:[^"]+)/,
      });
      processes.push(started);
      return {
        ...started,
        url: started.readyValue,
        getLastCode: (phone) => smsGateway.getLastCode(phone),
      };
    },
    seedDevices: (count) => seedDevices(database, count),
    executeSql,
    async terminateDatabaseConnections() {
      await executeSql(
        `select pg_terminate_backend(pid) from pg_stat_activity
         where datname = current_database() and application_name = $1`,
        [APPLICATION_NAME],
      );
    },
    async dispose() {
      await Promise.all(processes.map(({ stopProcess }) => stopProcess('SIGKILL')));
      await Promise.all([smsServer.close(), closeDatabase(database), rm(bundlePath)]);
      await dropTestDatabase(databaseUrl);
      await rm(environment.FILE_STORAGE_DIRECTORY, { recursive: true });
    },
  };
}
