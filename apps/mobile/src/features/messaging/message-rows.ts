import type { MessageContent } from '@alcove/protocol';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Reader, Transaction } from '../../database/database';
import { messages, type Message } from '../../database/schema/messages';

/** A message that a person wrote, unlike a line that this device added. */
export type ChatMessage = Omit<Message, 'content'> & { content: MessageContent };

export async function findOutgoingMessage(
  reader: Reader,
  condition: SQL | undefined,
): Promise<ChatMessage | undefined> {
  const row = await reader
    .select()
    .from(messages)
    .where(and(condition, eq(messages.direction, 'outgoing')))
    .get();
  // Only rows with the direction `local` hold other content.
  return row as ChatMessage | undefined;
}

export async function updateMessage(
  transaction: Transaction,
  sequence: number,
  changes: Partial<Message>,
): Promise<void> {
  await transaction.update(messages).set(changes).where(eq(messages.sequence, sequence));
}
