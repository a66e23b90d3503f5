import { and, eq, inArray } from 'drizzle-orm';
import type { Database, LiveQuery } from '../../database/database';
import { conversations, messages } from '../../database/schema/messages';
import { createTransactionEvent, type TransactionListener } from '../../database/transaction-event';
import type { PayloadHandler } from '../../delivery/incoming-payload';
import { INTERNET_ROUTE, selectRoute, type Route } from '../../delivery/route';
import { readLatestMessages, type MessagePage } from './conversation-queries';
import { markMessagesRead, storeReceivedMessage } from './incoming-messages';
import { applyProgress, applyReceipt } from './message-progress';
import { findOutgoingMessage, updateMessage, type ChatMessage } from './message-rows';
import { UNSENT_STATUSES } from './message-status';
import {
  createOutgoingMessages,
  type OutgoingDependencies,
  type OutgoingMessages,
} from './outgoing-messages';

export interface MessagingService extends Omit<OutgoingMessages, 'requeueMessage'> {
  /** The latest `messageCount` messages. A larger count pages back in history. */
  watchMessages: (conversationId: string, messageCount: number) => LiveQuery<MessagePage>;
  countUnsentMessages: () => Promise<number>;
  /** Sends 1 to `MAX_TEXT_LENGTH` characters and clears the draft. */
  sendText: (conversationId: string, text: string) => Promise<void>;
  /** Sends a failed message again. */
  retryMessage: (sequence: number) => Promise<void>;
  /** Answers "Send over internet?" with Yes. */
  sendOverInternet: (sequence: number) => Promise<void>;
  /** Answers "Send over internet?" with Keep trying. */
  retryOverBluetooth: (sequence: number) => Promise<void>;
  markConversationRead: (conversationId: string) => Promise<void>;
  /** Deletes a message on this device. If it is still queued, it is never sent. */
  deleteMessage: (sequence: number) => Promise<void>;
  /** Reports each message that arrives, the copies from the user's other devices included. */
  onMessageReceived: (listener: TransactionListener<ChatMessage>) => void;
  handleMessage: PayloadHandler<'chatMessage' | 'sentCopy'>;
  handleReceipt: PayloadHandler<'receipt'>;
}

export function createMessagingService(
  dependencies: OutgoingDependencies & { database: Database },
): MessagingService {
  const { database, outbox } = dependencies;
  const { requeueMessage, ...outgoing } = createOutgoingMessages(dependencies);
  const messageReceived = createTransactionEvent<ChatMessage>();

  function resendMessage(sequence: number, route: Route): Promise<void> {
    return database.runTransaction(async (transaction) => {
      const needsUser = inArray(messages.status, ['failed', 'awaitingChoice']);
      const message = await findOutgoingMessage(
        transaction,
        and(eq(messages.sequence, sequence), needsUser),
      );
      if (message) await requeueMessage(transaction, message, route);
    });
  }

  outbox.onProgress((transaction, progress) => applyProgress(transaction, dependencies, progress));

  return {
    ...outgoing,
    watchMessages: (conversationId, messageCount) =>
      database.watchQuery((reader) => readLatestMessages(reader, conversationId, messageCount)),
    countUnsentMessages: () =>
      database.runQuery((reader) =>
        reader.$count(messages, inArray(messages.status, UNSENT_STATUSES)),
      ),
    sendText: (conversationId, text) =>
      database.runTransaction(async (transaction) => {
        await outgoing.addMessage(transaction, conversationId, { kind: 'text', text });
        await transaction
          .update(conversations)
          .set({ draft: '' })
          .where(eq(conversations.id, conversationId));
      }),
    retryMessage: (sequence) =>
      resendMessage(sequence, selectRoute(dependencies.getTransportMode())),
    sendOverInternet: (sequence) => resendMessage(sequence, INTERNET_ROUTE),
    retryOverBluetooth: (sequence) =>
      database.runTransaction(async (transaction) => {
        const message = await findOutgoingMessage(transaction, eq(messages.sequence, sequence));
        if (message?.status !== 'awaitingChoice') return;
        const isQueued = await outbox.postponeFallback(transaction, message.id);
        if (isQueued) await updateMessage(transaction, sequence, { status: 'queued' });
      }),
    markConversationRead: (conversationId) =>
      database.runTransaction((transaction) =>
        markMessagesRead(transaction, outbox, conversationId),
      ),
    deleteMessage: (sequence) =>
      database.runTransaction(async (transaction) => {
        await transaction.delete(messages).where(eq(messages.sequence, sequence));
      }),
    onMessageReceived: messageReceived.addListener,
    async handleMessage(transaction, payload, context) {
      const message = await storeReceivedMessage(transaction, dependencies, payload, context);
      if (message) await messageReceived.emitEvent(transaction, message);
    },
    async handleReceipt(transaction, receipt, { sender }) {
      await outbox.handleDeliveryReceipt(transaction, sender, receipt.payloadIds);
      await applyReceipt(transaction, dependencies, receipt, sender.accountId);
    },
  };
}
