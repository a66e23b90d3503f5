import { and, eq, inArray } from 'drizzle-orm';
import type { RelayConnection } from '../api/relay-connection';
import type { Database } from '../database/database';
import { outboxEntries, outboxPayloads } from '../database/schema/delivery';

interface Dependencies {
  connection: Pick<RelayConnection, 'store'>;
  database: Database;
}

/**
 * Resolves when the relay has every internet envelope of `payloadIds`, or at once while offline.
 * For a service's `dispose`, which sign-out bounds with a timeout.
 */
export async function waitForTransmission(
  { connection, database }: Dependencies,
  payloadIds: string[],
): Promise<void> {
  if (payloadIds.length === 0 || connection.store.getState().status !== 'connected') return;
  const unsentEntries = database.watchQuery((reader) =>
    reader
      .select({ id: outboxEntries.id })
      .from(outboxEntries)
      .innerJoin(outboxPayloads, eq(outboxPayloads.id, outboxEntries.payloadId))
      .where(
        and(
          inArray(outboxPayloads.id, payloadIds),
          eq(outboxPayloads.transport, 'internet'),
          eq(outboxEntries.isSent, false),
        ),
      ),
  );
  await new Promise<void>((resolve, reject) => {
    const unsubscribe = unsentEntries.subscribe((entries) => {
      if (entries.length > 0) return;
      unsubscribe();
      resolve();
    }, reject);
  });
}
