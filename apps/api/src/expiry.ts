import { MINUTE_MS } from '@alcove/protocol';
import { deleteExpiredSessionTokens } from './auth/sessions';
import { deleteAbandonedSignIns } from './auth/sign-in';
import { deleteExpiredFiles } from './files/stored-files';
import { startPeriodicTask, type PeriodicTask } from './periodic-task';
import { deleteExpiredRateLimits } from './rate-limiter';
import { deleteExpiredEnvelopes } from './realtime/envelope-queries';
import type { Services } from './services';

/** Frees storage. Reads compare expiry times themselves and do not depend on this task. */
export function startExpiry(
  services: Services<'database' | 'clock' | 'logger' | 'blobStorage'>,
): PeriodicTask {
  const { database, clock } = services;
  return startPeriodicTask(services, {
    name: 'deleting expired data',
    intervalMs: MINUTE_MS,
    async run() {
      const now = clock.getTime();
      await deleteExpiredEnvelopes(database, now);
      await deleteExpiredSessionTokens(database, now);
      await deleteAbandonedSignIns(database, now);
      await deleteExpiredRateLimits(database);
      await deleteExpiredFiles(services, now);
    },
  });
}
