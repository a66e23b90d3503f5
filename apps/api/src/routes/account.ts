import { runTransaction } from '../db/database';
import { deleteAccount } from '../devices/remove-devices';
import { deleteFiles } from '../files/stored-files';
import type { Services } from '../services';
import type { HttpServer } from './http-server';

export function registerAccountRoutes(
  server: HttpServer,
  services: Services<'database' | 'clock' | 'realtime' | 'blobStorage'>,
): void {
  const { database, clock, realtime } = services;

  server.delete('/account', {
    // A client that lost the reply asks again with the deleted account's token.
    config: { access: ['registered', 'accountDeleted'] },
    async handler({ session }, reply) {
      if (session?.state === 'registered') {
        const { deviceIds, blobNames } = await runTransaction(database, (transaction) =>
          deleteAccount(transaction, session, clock.getTime()),
        );
        realtime.announceDeviceChange({
          accountId: session.accountId,
          signedOutDeviceIds: deviceIds,
        });
        await deleteFiles(services, blobNames);
      }
      return reply.code(204).send();
    },
  });
}
