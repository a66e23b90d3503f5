import { eq } from 'drizzle-orm';
import { outboxEntries } from '../../src/database/schema/delivery';
import { waitUntil, type Harness, type TestClient } from '../harness';

/** Ends every call and deletes its history, so that the next test can use the same clients. */
export async function resetCalls(harness: Harness, clients: TestClient[]): Promise<void> {
  await Promise.all(clients.map((client) => client.goOnline()));
  for (const client of clients) client.services.calls.leaveCall();
  await waitForEmptyQueues(harness, clients);
  for (const { services } of clients) {
    services.calls.leaveCall();
    for (const { id } of await services.conversations.watchConversations().getValue()) {
      await services.conversations.deleteConversation(id);
    }
  }
}

/** Waits until `clients` have nothing left to send, and the relay holds nothing for them. */
export async function waitForEmptyQueues(harness: Harness, clients: TestClient[]): Promise<void> {
  const deviceIds = clients.map(({ deviceId }) => deviceId);
  await waitUntil(async () => {
    for (const client of clients) {
      const unsentCount = await client.services.database.runQuery((reader) =>
        reader.$count(outboxEntries, eq(outboxEntries.isSent, false)),
      );
      if (unsentCount > 0) return false;
    }
    const query = 'SELECT 1 FROM envelopes WHERE to_device = ANY($1)';
    return (await harness.getServer().executeSql(query, [deviceIds])).length === 0;
  });
}
