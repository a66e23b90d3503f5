import type { PayloadOf } from '@alcove/protocol';
import { and, eq } from 'drizzle-orm';
import { groupBy } from 'es-toolkit/array';
import type { Transaction } from '../../database/database';
import { messages } from '../../database/schema/messages';
import type { PayloadContext } from '../../delivery/incoming-payload';
import type { Outbox } from '../../delivery/outbox';
import { enqueueReceipt } from '../../delivery/receipts';
import type { LocalDevice } from '../../devices/local-device';
import { listVerifiedFingerprints } from '../../devices/trust';
import type { Clock } from '../../platform/clock';
import { isAccountBlocked } from '../contacts/contact-queries';
import { IS_UNREAD } from './conversation-queries';
import type { ConversationService } from './conversation-service';
import type { ChatMessage } from './message-rows';

interface Dependencies {
  clock: Clock;
  conversations: ConversationService;
  localDevice: LocalDevice;
}

/** Stores a message, or another own device's copy. Returns undefined if it is refused or known. */
export async function storeReceivedMessage(
  transaction: Transaction,
  { clock, conversations, localDevice }: Dependencies,
  payload: PayloadOf<'chatMessage' | 'sentCopy'>,
  { payloadId, sender, transport, isCallProtected }: PayloadContext,
): Promise<ChatMessage | undefined> {
  const verifiedFingerprints = await listVerifiedFingerprints(transaction, sender.accountId);
  const isKeyVerified = verifiedFingerprints.includes(sender.fingerprint);
  const isCopy = payload.kind === 'sentCopy';
  const isOwnDevice = sender.accountId === localDevice.accountId;
  const isPermitted = isCopy ? isOwnDevice && isKeyVerified : !isOwnDevice;
  if (!isPermitted) return undefined;

  const { memberIds, sentAt, content } = payload;
  const conversation = await conversations.resolveConversation(
    transaction,
    memberIds,
    sender.accountId,
  );
  if (!conversation) return undefined;

  const [row] = await transaction
    .insert(messages)
    .values({
      ...(isCopy
        ? { id: payload.messageId, direction: 'outgoing', status: 'sent' }
        : { id: payloadId, direction: 'incoming', status: 'delivered', isUnread: true }),
      conversationId: conversation.id,
      senderId: sender.accountId,
      content,
      transport,
      isCallProtected,
      isFromUnverifiedKey: verifiedFingerprints.length > 0 && !isKeyVerified,
      createdAt: Math.min(sentAt, clock.getTime()),
    })
    .onConflictDoNothing()
    .returning();
  return row && { ...row, content };
}

export async function markMessagesRead(
  transaction: Transaction,
  outbox: Outbox,
  conversationId: string,
): Promise<void> {
  const { id, senderId, direction, transport } = messages;
  const readRows = await transaction
    .update(messages)
    .set({ isUnread: false, status: 'read' })
    .where(and(eq(messages.conversationId, conversationId), IS_UNREAD))
    .returning({ id, senderId, direction, transport });
  const incomingRows = readRows.filter((row) => row.direction === 'incoming');

  for (const [accountId, rows] of Object.entries(groupBy(incomingRows, (row) => row.senderId))) {
    if (await isAccountBlocked(transaction, accountId)) continue;
    for (const kind of transport.enumValues) {
      const payloadIds = rows.filter((row) => row.transport === kind).map((row) => row.id);
      await enqueueReceipt(transaction, outbox, {
        accountId,
        status: 'read',
        payloadIds,
        transport: kind,
      });
    }
  }
}
