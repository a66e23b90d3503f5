import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { unmaskClientStream } from './websocket-frames';

const LOOPBACK_ADDRESS = '127.0.0.1';
const REQUEST_LINE = /^(GET|POST|PUT|DELETE) \//;

/** The network between one app process and the test server. */
export interface TcpProxy {
  readonly url: string;
  /** Going offline closes the open connections and resets new ones. */
  setOnline: (isOnline: boolean) => void;
  /** Makes the open connections half-open: they stay up and carry nothing. New ones work. */
  stallConnections: () => void;
  /** The open connections still carry data to the server, and none back. New ones work. */
  discardReplies: () => void;
  /** The next matching HTTP request reaches the server, and its connection closes at the reply. */
  dropNextReply: (requestPattern: RegExp) => void;
  /** Whether an HTTP request is waiting for its reply. */
  hasPendingRequest: () => boolean;
  /** The bytes of each direction of each connection so far, with WebSocket frames unmasked. */
  readTraffic: () => Buffer[];
  dispose: () => Promise<void>;
}

interface Connection {
  sentChunks: Buffer[];
  receivedChunks: Buffer[];
  mode: 'forward' | 'stall' | 'discardReplies' | 'closeAtReply';
  hasPendingRequest: boolean;
  closeSockets: () => void;
}

export async function startTcpProxy(serverUrl: string): Promise<TcpProxy> {
  const connections: Connection[] = [];
  let isOnline = true;
  let droppedReplyPattern: RegExp | null = null;

  function forwardConnection(clientSocket: Socket): void {
    const port = Number(new URL(serverUrl).port);
    const serverSocket = connect({ host: LOOPBACK_ADDRESS, port, noDelay: true });
    const connection: Connection = {
      sentChunks: [],
      receivedChunks: [],
      mode: 'forward',
      hasPendingRequest: false,
      closeSockets() {
        clientSocket.destroy();
        serverSocket.destroy();
      },
    };
    connections.push(connection);

    clientSocket.on('data', (chunk) => {
      connection.sentChunks.push(chunk);
      const text = chunk.toString('latin1');
      if (REQUEST_LINE.test(text)) connection.hasPendingRequest = true;
      if (droppedReplyPattern?.test(text)) {
        droppedReplyPattern = null;
        connection.mode = 'closeAtReply';
      }
      if (connection.mode !== 'stall') serverSocket.write(chunk);
    });
    serverSocket.on('data', (chunk) => {
      connection.receivedChunks.push(chunk);
      connection.hasPendingRequest = false;
      if (connection.mode === 'closeAtReply') connection.closeSockets();
      if (connection.mode === 'forward') clientSocket.write(chunk);
    });
    serverSocket.on('close', () => {
      connection.hasPendingRequest = false;
    });
    clientSocket.on('end', () => serverSocket.end()).on('error', connection.closeSockets);
    serverSocket.on('end', () => clientSocket.end()).on('error', connection.closeSockets);
  }

  function setOnline(value: boolean): void {
    isOnline = value;
    if (!isOnline) for (const connection of connections) connection.closeSockets();
  }

  function setMode(mode: Connection['mode']): void {
    for (const connection of connections) connection.mode = mode;
  }

  const listener = createServer({ noDelay: true }, (socket) => {
    if (isOnline) forwardConnection(socket);
    else socket.destroy();
  });
  await once(listener.listen(0, LOOPBACK_ADDRESS), 'listening');

  return {
    url: `http://${LOOPBACK_ADDRESS}:${(listener.address() as AddressInfo).port}`,
    setOnline,
    stallConnections: () => setMode('stall'),
    discardReplies: () => setMode('discardReplies'),
    dropNextReply(requestPattern) {
      droppedReplyPattern = requestPattern;
    },
    hasPendingRequest: () => connections.some(({ hasPendingRequest }) => hasPendingRequest),
    readTraffic: () =>
      connections.flatMap(({ sentChunks, receivedChunks }) => [
        unmaskClientStream(Buffer.concat(sentChunks)),
        Buffer.concat(receivedChunks),
      ]),
    async dispose() {
      setOnline(false);
      await once(listener.close(), 'close');
    },
  };
}
