import { DAY_MS } from '@alcove/protocol';
import { createBackgroundJob } from '../scheduling/background-job';
import { deleteExpiredReceivedIds } from './received-ids';
import { createReceiver, type ReceiverDependencies } from './receiver';
import { createSender, type SenderDependencies } from './sender';
import type { Transport } from './transport';

/** Sends the outbox and receives envelopes over each of `transports`. */
export function startDelivery(
  dependencies: SenderDependencies & ReceiverDependencies,
  transports: Transport[],
): { dispose: () => void } {
  const { clock, database, diagnostics } = dependencies;
  const expiryJob = createBackgroundJob({
    name: 'delivery.deleteExpiredIds',
    clock,
    diagnostics,
    async run() {
      const time = clock.getTime();
      await database.runTransaction((transaction) => deleteExpiredReceivedIds(transaction, time));
      return time + DAY_MS;
    },
  });
  expiryJob.requestRun();

  const workers = transports.flatMap((transport) => [
    createSender(dependencies, transport),
    createReceiver(dependencies, transport),
  ]);
  return { dispose: () => [expiryJob, ...workers].forEach((worker) => worker.dispose()) };
}
