import { eq } from 'drizzle-orm';
import type { Reader } from '../../database/database';
import { outgoingShares, type OutgoingShareRow } from '../../database/schema/location';
import { messages, type Message } from '../../database/schema/messages';
import {
  listRecipientIds,
  readConversation,
  type Conversation,
} from '../messaging/conversation-queries';
import { findOutgoingMessage } from '../messaging/message-rows';

export interface OutgoingShare extends OutgoingShareRow {
  conversation: Conversation;
  recipientIds: string[];
  /** The start message, unless the user has deleted it. */
  message: Message | undefined;
}

/** Has no join, so that a live query runs again for each new message only during a share. */
export async function listOutgoingShares(
  reader: Reader,
  ownAccountId: string,
): Promise<OutgoingShare[]> {
  const shares: OutgoingShare[] = [];
  for (const row of await reader.select().from(outgoingShares)) {
    const { conversationId, messageSequence } = row;
    const conversation = await readConversation(reader, ownAccountId, conversationId);
    const recipientIds = await listRecipientIds(reader, ownAccountId, conversationId);
    const message =
      messageSequence === null
        ? undefined
        : await findOutgoingMessage(reader, eq(messages.sequence, messageSequence));
    shares.push({ ...row, conversation, recipientIds, message });
  }
  return shares;
}
