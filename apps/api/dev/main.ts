import { fileURLToPath } from 'node:url';
import { prepareDatabase } from '../src/db/prepare-database';
import { prepareStorageDirectory, runServer } from '../src/run-server';
import { runEntryPoint } from '../src/setup-error';
import { AdjustableClock } from './adjustable-clock';
import { createDatabaseIfMissing } from './dev-databases';
import { createDevServer } from './dev-server';
import { readDevSettings } from './dev-settings';
import { FakeSmsGateway } from './fake-sms-gateway';

await runEntryPoint(async () => {
  const settings = readDevSettings();
  const fileStorageDirectory = fileURLToPath(new URL('../.data/files', import.meta.url));
  await prepareStorageDirectory(fileStorageDirectory);
  await createDatabaseIfMissing(settings.DATABASE_URL);
  const database = await prepareDatabase(settings.DATABASE_URL, settings.PHONE_HASH_SECRET);

  const server = createDevServer({
    database,
    fileStorageDirectory,
    clock: new AdjustableClock(),
    smsGateway: new FakeSmsGateway(({ phone, code }) => console.log(`Code for ${phone}: ${code}`)),
    logStream: process.stdout,
    phoneHashSecret: settings.PHONE_HASH_SECRET,
  });
  // A line for each request would bury the codes.
  server.log.level = 'warn';
  const url = await runServer(server, database, { host: settings.HOST, port: settings.PORT });
  console.log(`Relay: ${url}`);
});
