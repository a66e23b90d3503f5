import type { Server as NodeHttpServer } from 'node:http';
import { MAX_SOCKET_FRAME_BYTES, MINUTE_MS, SECOND_MS } from '@alcove/protocol';
import { Server } from 'socket.io';
import { filterRegisteredTokens } from '../auth/sessions';
import { updateLastSeen } from '../devices/device-lists';
import { startPeriodicTask } from '../periodic-task';
import type { Realtime, Services } from '../services';
import { createBatcher } from './batcher';
import { joinCluster } from './cluster';
import { createEnvelopeDelivery } from './envelope-delivery';
import { createEnvelopeWriter } from './envelope-writer';
import { registerHandshake } from './handshake';
import { limitUnsentBytes } from './limit-unsent-bytes';
import { createPresenceTracker } from './presence';
import type { ClusterEvent, DeviceSocket, SocketServer } from './socket-types';

const HANDSHAKE_TIMEOUT_MS = 10 * SECOND_MS;
/** The longest delay of an envelope whose hint was lost with Redis. */
const QUEUE_POLL_INTERVAL_MS = 5 * SECOND_MS;
const MAX_SOCKETS_PER_CHECK = 1000;

export function startRealtime(
  httpServer: NodeHttpServer,
  services: Services<'database' | 'clock' | 'limits' | 'logger'>,
  redisUrl: string | null,
): Realtime & { dispose: () => Promise<void> } {
  const { database, clock, limits, logger } = services;
  const socketsByDeviceId = new Map<string, DeviceSocket>();
  const isConnected = (deviceId: string): boolean => socketsByDeviceId.has(deviceId);
  let isDisposed = false;

  const io: SocketServer = new Server(httpServer, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_SOCKET_FRAME_BYTES,
    connectTimeout: HANDSHAKE_TIMEOUT_MS,
    allowRequest(_request, respond) {
      respond(null, !isDisposed && io.engine.clientsCount < limits.maxSocketsPerInstance);
    },
  });
  const cluster = redisUrl === null ? null : joinCluster(io, redisUrl, logger);
  const presence = createPresenceTracker(services, isConnected);
  const delivery = createEnvelopeDelivery(services);
  const writer = createEnvelopeWriter(services, (deviceIds) => {
    broadcastEvent({ kind: 'envelopesStored', deviceIds });
  });
  const socketChecks = createBatcher(checkSockets, MAX_SOCKETS_PER_CHECK);

  function handleEvent(event: ClusterEvent): void {
    switch (event.kind) {
      case 'envelopesStored':
        delivery.deliverQueues(event.deviceIds);
        return;
      case 'deviceConnected': {
        const socket = socketsByDeviceId.get(event.deviceId);
        if (socket?.id !== event.socketId) socket?.disconnect(true);
        presence.refreshAccount(event.accountId);
        return;
      }
      case 'devicesChanged':
        for (const id of event.signedOutDeviceIds) socketsByDeviceId.get(id)?.disconnect(true);
        presence.refreshAccount(event.accountId);
    }
  }

  function broadcastEvent(event: ClusterEvent): void {
    handleEvent(event);
    cluster?.publishEvent(event);
  }

  /** Records the devices as seen, and closes a socket whose token ended without a hint. */
  async function checkSockets(sockets: DeviceSocket[]): Promise<void> {
    const tokenHashes = sockets.map((socket) => socket.data.tokenHash);
    const deviceIds = sockets.map((socket) => socket.data.deviceId);
    try {
      await updateLastSeen(database, deviceIds, clock.getTime());
      const registeredTokens = await filterRegisteredTokens(database, tokenHashes);
      for (const socket of sockets) {
        if (!registeredTokens.has(socket.data.tokenHash)) socket.disconnect(true);
      }
    } catch (error) {
      logger.error({ err: error }, 'checking sockets failed');
    }
  }

  function addSocket(socket: DeviceSocket): void {
    const { accountId, deviceId } = socket.data;
    broadcastEvent({ kind: 'deviceConnected', accountId, deviceId, socketId: socket.id });
    socketsByDeviceId.set(deviceId, socket);
    socket.on('disconnect', () => {
      socketsByDeviceId.delete(deviceId);
      // Otherwise one device could keep any number of transports open.
      socket.conn.close();
    });
    void socket.join(deviceId);
    void socketChecks.addItem(socket);
    limitUnsentBytes(socket, limits.maxUnsentBytesPerSocket);
    for (const handler of [writer, delivery, presence]) handler.addSocket(socket);
  }

  registerHandshake(io, services, async (deviceId) => {
    return isConnected(deviceId) || (cluster !== null && (await cluster.hasSocket(deviceId)));
  });
  io.on('connection', addSocket);
  io.on('clusterEvent', handleEvent);

  // Retirement is the passing of time, which no request announces.
  const reconciliation = startPeriodicTask(services, {
    name: 'reconciling sockets',
    intervalMs: MINUTE_MS,
    async run() {
      await Promise.all(Array.from(socketsByDeviceId.values(), socketChecks.addItem));
      await presence.refreshAllAccounts();
    },
  });
  const polling = startPeriodicTask(services, {
    name: 'polling queues',
    intervalMs: cluster ? QUEUE_POLL_INTERVAL_MS : MINUTE_MS,
    async run() {
      delivery.deliverQueues(socketsByDeviceId.keys());
      await delivery.waitUntilIdle();
    },
  });

  return {
    isConnected,
    announceDeviceChange: (change) => broadcastEvent({ kind: 'devicesChanged', ...change }),
    async dispose() {
      isDisposed = true;
      await Promise.all([writer.dispose(), reconciliation.dispose(), polling.dispose()]);
      // Closing the transports, not the Socket.IO sockets, makes clients reconnect by themselves.
      io.engine.close();
      await Promise.all([
        delivery.waitUntilIdle(),
        presence.waitUntilIdle(),
        socketChecks.waitUntilProcessed(),
      ]);
      cluster?.dispose();
    },
  };
}
