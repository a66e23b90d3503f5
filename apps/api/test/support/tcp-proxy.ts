import { once } from 'node:events';
import {
  createConnection,
  createServer,
  type AddressInfo,
  type Server,
  type Socket,
} from 'node:net';
import { onTestFinished } from 'vitest';

const HOST = '127.0.0.1';

interface TcpProxy {
  url: string;
  /** Stops reading from the relay, while the client's data still reaches it. */
  pauseDownstream: () => void;
}

export async function listenOnFreePort(server: Server): Promise<number> {
  await once(server.listen(0, HOST), 'listening');
  return (server.address() as AddressInfo).port;
}

/** Forwards connections to the relay at `relayUrl`, until the test ends. */
export async function startTcpProxy(relayUrl: string): Promise<TcpProxy> {
  const relayConnections: Socket[] = [];
  const server = createServer((client) => {
    const relay = createConnection(Number(new URL(relayUrl).port), HOST);
    relayConnections.push(relay);
    client.on('error', () => relay.destroy()).pipe(relay);
    relay.on('error', () => client.destroy()).pipe(client);
  });
  onTestFinished(() => {
    server.close();
    for (const connection of relayConnections) connection.destroy();
  });

  return {
    url: `http://${HOST}:${await listenOnFreePort(server)}`,
    pauseDownstream() {
      for (const connection of relayConnections) connection.unpipe().pause();
    },
  };
}
