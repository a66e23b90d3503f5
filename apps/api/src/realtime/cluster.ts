import { SECOND_MS } from '@alcove/protocol';
import { createAdapter } from '@socket.io/redis-adapter';
import { Redis } from 'ioredis';
import type { Logger } from '../logging';
import type { ClusterEvent, SocketServer } from './socket-types';

const REDIS_RESPONSE_TIMEOUT_MS = 5 * SECOND_MS;

/** The other instances. While Redis is unreachable, they appear not to exist. */
export interface Cluster {
  publishEvent: (event: ClusterEvent) => void;
  hasSocket: (deviceId: string) => Promise<boolean>;
  dispose: () => void;
}

export function joinCluster(io: SocketServer, redisUrl: string, logger: Logger): Cluster {
  // The adapter leaves rejected commands unhandled, so commands wait for Redis instead of failing.
  const publisher = new Redis(redisUrl, {
    maxRetriesPerRequest: null,
    socketTimeout: REDIS_RESPONSE_TIMEOUT_MS,
  });
  const subscriber = publisher.duplicate();
  for (const client of [publisher, subscriber]) {
    client.on('error', (error) => logger.warn({ err: error }, 'Redis connection failed'));
  }
  io.adapter(createAdapter(publisher, subscriber, { key: 'alcove' }));

  // Checked before each command, so that commands do not accumulate during an outage.
  const isReachable = (): boolean => publisher.status === 'ready';

  return {
    publishEvent(event) {
      if (isReachable()) io.serverSideEmit('clusterEvent', event);
    },
    async hasSocket(deviceId) {
      return isReachable() && (await io.in(deviceId).fetchSockets()).length > 0;
    },
    dispose() {
      publisher.disconnect();
      subscriber.disconnect();
    },
  };
}
