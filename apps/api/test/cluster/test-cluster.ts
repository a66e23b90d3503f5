import { createServer } from 'node:net';
import { onTestFinished } from 'vitest';
import { startServerProcess, type ServerProcess } from '../../dev/server-process';
import {
  createTestDeployment,
  type RelayInstance,
  type TestDeployment,
} from '../../dev/test-deployment';
import { listenOnFreePort } from '../support/tcp-proxy';

export interface TestCluster {
  deployment: TestDeployment;
  first: RelayInstance;
  second: RelayInstance;
  /** Starts a new instance on the port of one that has ended. */
  replaceInstance: (instance: RelayInstance) => Promise<RelayInstance>;
  killRedis: () => Promise<unknown>;
  startRedis: () => Promise<void>;
}

async function findFreePort(): Promise<number> {
  const server = createServer();
  const port = await listenOnFreePort(server);
  await new Promise((resolve) => server.close(resolve));
  return port;
}

function startRedisServer(port: number): Promise<ServerProcess> {
  const args = ['--bind', '127.0.0.1', '--port', String(port), '--save', ''];
  return startServerProcess('redis-server', args, { readyPattern: /Ready to accept connections/ });
}

/** Starts a Redis server and, at the same moment, two relay instances, until the test ends. */
export async function startTestCluster(): Promise<TestCluster> {
  const redisPort = await findFreePort();
  let redis = await startRedisServer(redisPort);
  const killRedis = async (): Promise<void> => {
    await redis.stopProcess('SIGKILL');
  };
  onTestFinished(killRedis);

  const deployment = await createTestDeployment();
  onTestFinished(deployment.dispose);
  const startInstance = (port: string): Promise<RelayInstance> =>
    deployment.startInstance({ REDIS_URL: `redis://127.0.0.1:${redisPort}`, PORT: port });
  const [first, second] = await Promise.all([startInstance('0'), startInstance('0')]);

  return {
    deployment,
    first,
    second,
    replaceInstance: ({ url }) => startInstance(new URL(url).port),
    killRedis,
    async startRedis() {
      redis = await startRedisServer(redisPort);
    },
  };
}
