import type { MessageContent } from '@alcove/protocol';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Reader, Transaction } from '../../database/database';
import { defineStatement } from '../../database/prepared-statement';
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

const selectMessageById = defineStatement((reader) =>
  reader
    .select()
    .from(messages)
    .where(
      and(
        eq(messages.senderId, sql.placeholder('senderId')),
        eq(messages.id, sql.placeholder('id')),
        eq(messages.direction, 'outgoing'),
      ),
    ),
);

export async function findOutgoingMessageById(
  reader: Reader,
  senderId: string,
  id: string,
): Promise<ChatMessage | undefined> {
  return (await selectMessageById(reader).get({ senderId, id })) as ChatMessage | undefined;
}

export async function updateMessage(
  transaction: Transaction,
  sequence: number,
  changes: Partial<Message>,
): Promise<void> {
  await transaction.update(messages).set(changes).where(eq(messages.sequence, sequence));
}
