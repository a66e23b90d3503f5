import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { connect, createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { expect } from '@playwright/test';

const CONFIG_PATH = fileURLToPath(new URL('../../../../infra/turnserver.conf', import.meta.url));
const HOST = '127.0.0.1';

interface TurnServer {
  urls: string[];
  secret: string;
  dispose: () => Promise<void>;
}

/** Runs coturn with the operator's configuration, moved to loopback. Needs `turnserver` on PATH. */
export async function startTurnServer(): Promise<TurnServer> {
  const port = await findFreePort();
  const secret = randomBytes(32).toString('hex');
  const stateDirectory = await mkdtemp(join(tmpdir(), 'alcove-turn-'));
  const options = [
    `--static-auth-secret=${secret}`,
    `--listening-ip=${HOST}`,
    `--listening-port=${port}`,
    `--relay-ip=${HOST}`,
    `--allowed-peer-ip=${HOST}`,
    '--allow-loopback-peers',
    '--no-tls',
    `--pidfile=${join(stateDirectory, 'pid')}`,
    `--db=${join(stateDirectory, 'database')}`,
  ];
  const child = spawn('turnserver', ['-c', CONFIG_PATH, ...options], { stdio: 'ignore' });
  await once(child, 'spawn');
  await expect(() => checkPortIsOpen(port)).toPass();

  return {
    urls: [`turn:${HOST}:${port}`],
    secret,
    async dispose() {
      child.kill('SIGKILL');
      await rm(stateDirectory, { recursive: true });
    },
  };
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, HOST);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

async function checkPortIsOpen(port: number): Promise<void> {
  const socket = connect(port, HOST);
  await once(socket, 'connect');
  socket.destroy();
}
