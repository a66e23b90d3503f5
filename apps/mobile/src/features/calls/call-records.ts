import { and, desc, eq } from 'drizzle-orm';
import type { Reader, Transaction } from '../../database/database';
import { calls, type CallRecord } from '../../database/schema/calls';
import { accounts } from '../../database/schema/devices';
import { messages } from '../../database/schema/messages';
import type { Clock } from '../../platform/clock';
import { readConversation, type Conversation } from '../messaging/conversation-queries';
import type { ConversationService } from '../messaging/conversation-service';
import type { CallSetup } from './machine/call';

export interface CallHistoryEntry {
  messageSequence: number;
  record: CallRecord;
  startedAt: number;
  conversation: Conversation;
}

export interface RecordDependencies {
  clock: Clock;
  conversations: ConversationService;
}

export function isMissedCall({ endReason }: CallRecord): boolean {
  return endReason === 'missed' || endReason === 'full';
}

/** The `sequence` of the call's chat line. */
export async function findRecordSequence(
  reader: Reader,
  { callId, caller }: CallSetup,
): Promise<number | undefined> {
  const row = await reader
    .select()
    .from(calls)
    .where(and(eq(calls.callerId, caller.accountId), eq(calls.callId, callId)))
    .get();
  return row?.messageSequence;
}

/** Adds the call's chat line, or updates it. */
export async function storeCallRecord(
  transaction: Transaction,
  { clock, conversations }: RecordDependencies,
  setup: CallSetup,
  record: CallRecord,
): Promise<void> {
  const sequence = await findRecordSequence(transaction, setup);
  if (sequence !== undefined) {
    await transaction
      .update(messages)
      .set({ content: record })
      .where(eq(messages.sequence, sequence));
    return;
  }
  const callerId = setup.caller.accountId;
  // The caller was removed during the call. A failed insert would also roll back the hang-up.
  if ((await transaction.$count(accounts, eq(accounts.id, callerId))) === 0) return;
  const messageSequence = await conversations.addLocalMessage(transaction, {
    conversationId: setup.conversationId,
    senderId: callerId,
    content: record,
    isUnread: isMissedCall(record),
    createdAt: Math.min(setup.startedAt, clock.getTime()),
  });
  await transaction.insert(calls).values({ messageSequence, callId: setup.callId, callerId });
}

/** The latest `entryCount` calls, newest first. */
export async function listCallHistory(
  reader: Reader,
  ownAccountId: string,
  entryCount: number,
): Promise<CallHistoryEntry[]> {
  const rows = await reader
    .select({ message: messages })
    .from(calls)
    .innerJoin(messages, eq(messages.sequence, calls.messageSequence))
    .orderBy(desc(calls.messageSequence))
    .limit(entryCount);

  const conversationsById = new Map<string, Conversation>();
  const entries: CallHistoryEntry[] = [];
  for (const { message } of rows) {
    const { sequence, content, createdAt, conversationId } = message;
    if (content.kind !== 'call') continue;
    const conversation =
      conversationsById.get(conversationId) ??
      (await readConversation(reader, ownAccountId, conversationId));
    conversationsById.set(conversationId, conversation);
    entries.push({
      messageSequence: sequence,
      record: content,
      startedAt: createdAt,
      conversation,
    });
  }
  return entries;
}
