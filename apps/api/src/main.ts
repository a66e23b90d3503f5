import { RELAY_LIMITS } from '@alcove/protocol';
import { createHttpSmsGateway } from './auth/sms-gateway';
import { systemClock } from './clock';
import { productionSettingsSchema, readSettings } from './config';
import { prepareDatabase } from './db/prepare-database';
import { prepareStorageDirectory, runServer } from './run-server';
import { createServer } from './server';
import { runEntryPoint } from './setup-error';

await runEntryPoint(async () => {
  const settings = readSettings(productionSettingsSchema);
  await prepareStorageDirectory(settings.FILE_STORAGE_DIRECTORY);
  const database = await prepareDatabase(settings.DATABASE_URL, settings.PHONE_HASH_SECRET);

  const server = createServer({
    database,
    clock: systemClock,
    logStream: process.stdout,
    limits: RELAY_LIMITS,
    smsGateway: createHttpSmsGateway({
      url: settings.SMS_GATEWAY_URL,
      token: settings.SMS_GATEWAY_TOKEN,
    }),
    phoneHashSecret: settings.PHONE_HASH_SECRET,
    fileStorageDirectory: settings.FILE_STORAGE_DIRECTORY,
    fileQuotaBytes: settings.FILE_QUOTA_BYTES,
    turn: { urls: settings.TURN_URLS, secret: settings.TURN_SECRET },
    trustedProxies: settings.TRUST_PROXY,
    redisUrl: settings.REDIS_URL ?? null,
  });
  await runServer(server, database, { host: settings.HOST, port: settings.PORT });
});
