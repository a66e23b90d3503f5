import { generateRandomId, type CryptoPrimitives } from '@alcove/crypto';
import type { MessageContent } from '@alcove/protocol';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../../database/database';
import { messages, type Message } from '../../database/schema/messages';
import { createTransactionEvent, type TransactionListener } from '../../database/transaction-event';
import type { Outbox } from '../../delivery/outbox';
import { INTERNET_ROUTE, selectRoute, type Route, type TransportMode } from '../../delivery/route';
import type { LocalDevice } from '../../devices/local-device';
import type { Clock } from '../../platform/clock';
import type { ProfileService } from '../profile/profile-service';
import type { ConversationService } from './conversation-service';
import { findOutgoingMessage, updateMessage, type ChatMessage } from './message-rows';

export interface OutgoingMessages {
  /** Stores a message and queues it, by default over the route of the transport mode. */
  addMessage: (
    transaction: Transaction,
    conversationId: string,
    content: MessageContent,
    route?: Route,
  ) => Promise<ChatMessage>;
  /** Queues a stored message again, for the devices that are active now. */
  requeueMessage: (transaction: Transaction, message: ChatMessage, route: Route) => Promise<void>;
  /** Reports a message that may now upload its blob. It is not queued until `completeUpload`. */
  onUploadDue: (listener: TransactionListener<ChatMessage>) => void;
  completeUpload: (transaction: Transaction, sequence: number) => Promise<void>;
  /** Asks "Send over internet?" for a message whose upload was withdrawn. */
  holdUpload: (transaction: Transaction, sequence: number) => Promise<void>;
  failUpload: (
    transaction: Transaction,
    sequence: number,
    reason: Message['failureReason'],
  ) => Promise<void>;
}

export interface OutgoingDependencies {
  clock: Clock;
  conversations: ConversationService;
  crypto: CryptoPrimitives;
  getTransportMode: () => TransportMode;
  localDevice: LocalDevice;
  outbox: Outbox;
  profile: Pick<ProfileService, 'shareProfile'>;
}

export function createOutgoingMessages(dependencies: OutgoingDependencies): OutgoingMessages {
  const { clock, conversations, crypto, getTransportMode, localDevice, outbox, profile } =
    dependencies;
  const uploadDue = createTransactionEvent<ChatMessage>();

  async function routeMessage(
    transaction: Transaction,
    message: ChatMessage,
    route: Route,
  ): Promise<void> {
    if (!('file' in message.content)) return enqueueMessage(transaction, message, route);

    // A blob needs the internet, so an attachment takes the route's fallback at once.
    if (route.fallback === 'askUser') return markAwaitingChoice(transaction, message.sequence);
    await markQueued(transaction, message.sequence, INTERNET_ROUTE);
    await uploadDue.emitEvent(transaction, message);
  }

  async function enqueueMessage(
    transaction: Transaction,
    message: ChatMessage,
    route: Route,
  ): Promise<void> {
    const { id, sequence, conversationId, content, createdAt } = message;
    const { hasLeft, memberIds, recipientIds } = await conversations.ensureConversation(
      transaction,
      conversationId,
    );
    // The other members would take the message for a sign that the user has rejoined.
    if (hasLeft) return markFailed(transaction, sequence, 'leftGroup');
    await markQueued(transaction, sequence, route);
    await profile.shareProfile(transaction, recipientIds, route);
    await outbox.enqueuePayload(transaction, {
      id,
      messageSequence: sequence,
      to: { accountIds: recipientIds },
      type: 'message',
      route,
      payload: { kind: 'chatMessage', memberIds, sentAt: createdAt, content },
    });
  }

  return {
    async addMessage(
      transaction,
      conversationId,
      content,
      route = selectRoute(getTransportMode()),
    ) {
      await conversations.ensureConversation(transaction, conversationId);
      const row = await transaction
        .insert(messages)
        .values({
          id: generateRandomId(crypto),
          conversationId,
          senderId: localDevice.accountId,
          direction: 'outgoing',
          content,
          transport: route.transport,
          status: 'queued',
          createdAt: clock.getTime(),
        })
        .returning()
        .get();
      const message = { ...row, content };
      await routeMessage(transaction, message, route);
      return message;
    },
    requeueMessage: routeMessage,
    onUploadDue: uploadDue.addListener,
    async completeUpload(transaction, sequence) {
      const message = await findOutgoingMessage(transaction, eq(messages.sequence, sequence));
      if (message) await enqueueMessage(transaction, message, INTERNET_ROUTE);
    },
    holdUpload: markAwaitingChoice,
    failUpload: markFailed,
  };
}

function markFailed(
  transaction: Transaction,
  sequence: number,
  failureReason: Message['failureReason'],
): Promise<void> {
  return updateMessage(transaction, sequence, { status: 'failed', failureReason });
}

function markAwaitingChoice(transaction: Transaction, sequence: number): Promise<void> {
  return updateMessage(transaction, sequence, { status: 'awaitingChoice' });
}

function markQueued(
  transaction: Transaction,
  sequence: number,
  { transport }: Route,
): Promise<void> {
  return updateMessage(transaction, sequence, { status: 'queued', failureReason: null, transport });
}
