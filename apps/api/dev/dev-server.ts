import type { Socket } from 'node:net';
import {
  DEFAULT_FILE_QUOTA_BYTES,
  MINUTE_MS,
  RELAY_LIMITS,
  type RelayLimits,
} from '@alcove/protocol';
import cors from '@fastify/cors';
import { z } from 'zod';
import type { HttpServer } from '../src/routes/http-server';
import { createServer, type ServerDependencies } from '../src/server';
import type { AdjustableClock } from './adjustable-clock';
import type { FakeSmsGateway } from './fake-sms-gateway';
import { TEST_LOGIN_PHONES } from './test-logins';

const LOOPBACK_ORIGIN = /^http:\/\/(([\w-]+\.)?localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;
const UNLIMITED = { points: 1_000_000, windowMs: MINUTE_MS };

/** Every development client has the same address, and test logins sign in many times a day. */
const DEV_LIMITS: RelayLimits = {
  ...RELAY_LIMITS,
  codesPerNumber: UNLIMITED,
  codesPerAddress: UNLIMITED,
  anonymousRequestsPerAddress: UNLIMITED,
};

export interface DevServerOptions extends Partial<
  Pick<ServerDependencies, 'turn' | 'fileQuotaBytes' | 'trustedProxies'>
> {
  limits?: Partial<RelayLimits>;
}

interface DevServerDependencies extends Pick<
  ServerDependencies,
  'database' | 'logStream' | 'phoneHashSecret' | 'fileStorageDirectory'
> {
  clock: AdjustableClock;
  smsGateway: FakeSmsGateway;
}

function registerDevRoutes(server: HttpServer, { clock, smsGateway }: DevServerDependencies): void {
  const options = { config: { access: 'public' }, logLevel: 'warn' } as const;
  const readTime = (): object => ({ time: clock.getTime(), offsetMs: clock.offsetMs });

  server.get('/dev/test-logins', options, () => ({ phones: TEST_LOGIN_PHONES }));
  server.get('/dev/last-code', options, () => smsGateway.lastSentCode);
  server.get('/dev/codes/:phone', {
    ...options,
    schema: { params: z.object({ phone: z.string() }) },
    handler: (request) => ({ code: smsGateway.findLastCode(request.params.phone) }),
  });
  server.get('/dev/time', options, readTime);
  server.post('/dev/time', {
    ...options,
    schema: { body: z.object({ advanceMs: z.int().nonnegative() }) },
    async handler(request) {
      await clock.advanceTime(request.body.advanceMs);
      return readTime();
    },
  });
}

/** A browser's spare connections, and a client that is offline, would each delay `close`. */
function destroyConnectionsOnClose(server: HttpServer): void {
  const connections = new Set<Socket>();
  server.server.on('connection', (connection) => {
    connections.add(connection);
    connection.on('close', () => connections.delete(connection));
  });
  server.addHook('preClose', (done) => {
    for (const connection of connections) connection.destroy();
    done();
  });
}

/** The real relay, plus the routes and the CORS policy that the browser preview needs. */
export function createDevServer(
  dependencies: DevServerDependencies,
  options: DevServerOptions = {},
): HttpServer {
  const server = createServer({
    ...dependencies,
    limits: { ...DEV_LIMITS, ...options.limits },
    fileQuotaBytes: options.fileQuotaBytes ?? DEFAULT_FILE_QUOTA_BYTES,
    turn: options.turn ?? null,
    trustedProxies: options.trustedProxies ?? [],
    redisUrl: null,
  });
  server.register(cors, { origin: LOOPBACK_ORIGIN, methods: ['GET', 'POST', 'PUT', 'DELETE'] });
  registerDevRoutes(server, dependencies);
  destroyConnectionsOnClose(server);
  return server;
}
