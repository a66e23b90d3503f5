import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type {
  AckStatus,
  ClientToRelayEvents,
  Envelope,
  HandshakeErrorCode,
  RelayToClientEvents,
  UnvalidatedEvents,
} from '@alcove/protocol';
import { Server } from 'socket.io';

/** An in-memory socket server for client tests. It echoes acks and can drop connections. */
export class FakeRelay {
  /** Null withholds every reply, as a half-open socket does. */
  ackStatus: AckStatus | null = 'stored';
  handshakeError: HandshakeErrorCode | null = null;
  handshakeCount = 0;
  readonly receivedEnvelopes: Envelope[] = [];
  private readonly httpServer = createServer();
  private readonly io = new Server<ClientToRelayEvents, UnvalidatedEvents<RelayToClientEvents>>(
    this.httpServer,
  );

  constructor() {
    this.io.use((_socket, next) => {
      this.handshakeCount += 1;
      next(this.handshakeError ? new Error(this.handshakeError) : undefined);
    });
    this.io.on('connection', (socket) => {
      socket.on('envelope', (envelope) => {
        this.receivedEnvelopes.push(envelope);
        if (this.ackStatus) socket.emit('ack', { nonce: envelope.nonce, status: this.ackStatus });
      });
      socket.on('presence', (_request, respond) => {
        if (this.ackStatus) respond({ presences: [] });
      });
    });
  }

  /** Resolves with the server's URL. */
  async startServer(): Promise<string> {
    await once(this.httpServer.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${(this.httpServer.address() as AddressInfo).port}`;
  }

  emitEvent(event: keyof RelayToClientEvents, value: unknown): void {
    this.io.emit(event, value);
  }

  /** Closes the transports, as a network failure does. */
  dropConnections(): void {
    for (const socket of this.io.sockets.sockets.values()) socket.conn.close();
  }

  /** Ends the Socket.IO sessions, after which Socket.IO does not reconnect by itself. */
  disconnectSockets(): void {
    this.io.disconnectSockets(true);
  }

  dispose(): Promise<void> {
    return this.io.close();
  }
}
