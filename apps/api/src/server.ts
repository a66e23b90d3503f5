import type { RelayLimits } from '@alcove/protocol';
import { createKeyedHashes } from './auth/keyed-hashes';
import type { SmsGateway } from './auth/sms-gateway';
import type { Clock } from './clock';
import type { Database } from './db/database';
import { startExpiry } from './expiry';
import { createBlobStorage } from './files/blob-storage';
import { createRateLimiter } from './rate-limiter';
import { startRealtime } from './realtime/realtime';
import { registerAccountRoutes } from './routes/account';
import { registerAuthRoutes } from './routes/auth';
import { registerAuthentication } from './routes/authentication';
import { registerCallRoutes } from './routes/calls';
import { registerContactRoutes } from './routes/contacts';
import { registerDeviceRoutes } from './routes/devices';
import { registerFileRoutes } from './routes/files';
import { registerHealthRoute } from './routes/health';
import { createHttpServer, type HttpServer, type HttpServerOptions } from './routes/http-server';
import { registerPrekeyRoutes } from './routes/prekeys';
import type { TurnSettings } from './services';

export interface ServerDependencies extends HttpServerOptions {
  /** Already migrated. The caller closes it, after the server. */
  database: Database;
  clock: Clock;
  smsGateway: SmsGateway;
  limits: RelayLimits;
  phoneHashSecret: string;
  /** An existing directory. */
  fileStorageDirectory: string;
  fileQuotaBytes: number;
  turn: TurnSettings | null;
  redisUrl: string | null;
}

/** Builds the relay. `listen` starts it, and `close` ends it after the work in progress. */
export function createServer(dependencies: ServerDependencies): HttpServer {
  const { database, clock, limits, smsGateway, fileQuotaBytes, turn, redisUrl } = dependencies;
  const server = createHttpServer(dependencies);
  const logger = server.log;
  const hashes = createKeyedHashes(dependencies.phoneHashSecret);
  const realtime = startRealtime(server.server, { database, clock, limits, logger }, redisUrl);
  const services = {
    database,
    clock,
    logger,
    hashes,
    realtime,
    smsGateway,
    fileQuotaBytes,
    turn,
    rateLimiter: createRateLimiter(database, hashes, limits),
    blobStorage: createBlobStorage(dependencies.fileStorageDirectory),
  };

  registerAuthentication(server, services);
  registerAuthRoutes(server, services);
  registerDeviceRoutes(server, services);
  registerPrekeyRoutes(server, services);
  registerContactRoutes(server, services);
  registerFileRoutes(server, services);
  registerCallRoutes(server, services);
  registerAccountRoutes(server, services);
  registerHealthRoute(server, services);

  const expiry = startExpiry(services);
  server.addHook('preClose', async () => {
    await Promise.all([realtime.dispose(), expiry.dispose()]);
  });
  return server;
}
