import { eq } from 'drizzle-orm';
import { messages, type Message } from '../../src/database/schema/messages';
import type { TestClient } from './test-client';
import { waitUntil } from './wait-until';

/** Saves each client as the other's contact. */
export async function addMutualContacts(first: TestClient, second: TestClient): Promise<void> {
  await Promise.all([
    first.services.contacts.addContactByNumber(second.phoneE164),
    second.services.contacts.addContactByNumber(first.phoneE164),
  ]);
}

/** The stored messages in order of arrival, of one conversation or of all. */
export function listMessages(client: TestClient, conversationId?: string): Promise<Message[]> {
  return client.services.database.runQuery((reader) =>
    reader
      .select()
      .from(messages)
      .where(conversationId === undefined ? undefined : eq(messages.conversationId, conversationId))
      .orderBy(messages.sequence),
  );
}

export async function listTexts(client: TestClient, conversationId?: string): Promise<string[]> {
  const rows = await listMessages(client, conversationId);
  return rows.flatMap(({ content }) => (content.kind === 'text' ? [content.text] : []));
}

/** Waits for a message with `text`, and with `status` if one is given. */
export function waitForText(
  client: TestClient,
  text: string,
  status?: Message['status'],
): Promise<Message> {
  return waitUntil(async () => {
    const rows = await listMessages(client);
    const message = rows.find(({ content }) => content.kind === 'text' && content.text === text);
    return (status === undefined || message?.status === status) && message;
  });
}

/** Sends `text` to a contact, and resolves when the sender has the delivery receipt. */
export async function deliverText(
  sender: TestClient,
  recipient: TestClient,
  text: string,
): Promise<void> {
  await sender.services.messaging.sendText(recipient.accountId, text);
  await waitForText(sender, text, 'delivered');
}
