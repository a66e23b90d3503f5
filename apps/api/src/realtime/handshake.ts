import { socketAuthSchema, type HandshakeErrorCode } from '@alcove/protocol';
import { findSession } from '../auth/sessions';
import type { Services } from '../services';
import type { DeviceSocket, SocketServer } from './socket-types';

/** Admits a socket only with the token of a registered device, which becomes `socket.data`. */
export function registerHandshake(
  io: SocketServer,
  { database, clock, logger }: Services<'database' | 'clock' | 'logger'>,
  hasSocket: (deviceId: string) => Promise<boolean>,
): void {
  async function authenticateSocket(socket: DeviceSocket): Promise<HandshakeErrorCode | null> {
    const auth = socketAuthSchema.safeParse(socket.handshake.auth).data;
    if (!auth) return 'unauthorized';
    try {
      const session = await findSession(database, auth.sessionToken, clock.getTime());
      if (session?.state !== 'registered') return 'unauthorized';
      if (!auth.replaceExisting && (await hasSocket(session.deviceId))) return 'alreadyConnected';
      socket.data = session;
      return null;
    } catch (error) {
      logger.error({ err: error }, 'socket handshake failed');
      return 'unavailable';
    }
  }

  io.use((socket, next) => {
    void authenticateSocket(socket).then((code) => next(code ? new Error(code) : undefined));
  });
}
