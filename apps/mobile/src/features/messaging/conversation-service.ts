import { deriveGroupId, generateRandomId, type CryptoPrimitives } from '@alcove/crypto';
import { eq } from 'drizzle-orm';
import { union, without } from 'es-toolkit/array';
import type { Database, LiveQuery, Transaction } from '../../database/database';
import {
  conversations,
  messages,
  type ConversationRow,
  type LocalContent,
  type Notice,
} from '../../database/schema/messages';
import type { PayloadHandler } from '../../delivery/incoming-payload';
import type { Outbox } from '../../delivery/outbox';
import { selectRoute, type TransportMode } from '../../delivery/route';
import type { DeviceDirectory } from '../../devices/device-directory';
import type { LocalDevice } from '../../devices/local-device';
import type { Clock } from '../../platform/clock';
import {
  findConversationRow,
  listConversations,
  listRecipientIds,
  readConversation,
  readConversationRow,
  type Conversation,
  type ConversationSummary,
} from './conversation-queries';
import { selectTrustNotice } from './trust-notice';

interface StoredConversation extends ConversationRow {
  /** The other person, or the members of a group who have not left and are not blocked. */
  recipientIds: string[];
}

interface LocalMessage {
  conversationId: string;
  /** The person that the line is about. */
  senderId: string;
  content: LocalContent;
  isUnread?: boolean;
  createdAt?: number;
}

/** A direct conversation's id is the other person's account id. */
export interface ConversationService {
  watchConversations: () => LiveQuery<ConversationSummary[]>;
  watchConversation: (conversationId: string) => LiveQuery<Conversation>;
  saveDraft: (conversationId: string, draft: string) => Promise<void>;
  /** Deletes the messages and the draft on this device. */
  deleteConversation: (conversationId: string) => Promise<void>;
  leaveGroup: (conversationId: string) => Promise<void>;
  /** Returns a stored conversation, or stores the direct one with the account `conversationId`. */
  ensureConversation: (
    transaction: Transaction,
    conversationId: string,
  ) => Promise<StoredConversation>;
  /**
   * Returns or stores the conversation of sorted `memberIds` that `senderId` wrote to. Returns
   * undefined unless both that sender and the user are members.
   */
  resolveConversation: (
    transaction: Transaction,
    memberIds: string[],
    senderId: string,
  ) => Promise<ConversationRow | undefined>;
  /** Returns the line's `sequence`. */
  addLocalMessage: (transaction: Transaction, message: LocalMessage) => Promise<number>;
  /** Adds a line to the direct conversation with `accountId`, if there is one. */
  addNotice: (
    transaction: Transaction,
    accountId: string,
    notice: Notice['notice'],
  ) => Promise<void>;
  handleGroupLeave: PayloadHandler<'groupLeave'>;
}

interface Dependencies {
  clock: Clock;
  crypto: CryptoPrimitives;
  database: Database;
  devices: Pick<DeviceDirectory, 'trackAccounts' | 'onTrustChange'>;
  getTransportMode: () => TransportMode;
  localDevice: LocalDevice;
  outbox: Outbox;
}

export function createConversationService(dependencies: Dependencies): ConversationService {
  const { clock, crypto, database, devices, getTransportMode, outbox } = dependencies;
  const ownAccountId = dependencies.localDevice.accountId;

  async function storeConversation(
    transaction: Transaction,
    memberIds: string[],
  ): Promise<ConversationRow> {
    const otherIds = without(memberIds, ownAccountId);
    const contactId = otherIds.length === 1 ? otherIds[0] : undefined;
    const id = contactId ?? deriveGroupId(crypto, memberIds);
    const storedRow = await findConversationRow(transaction, id);
    // A stored group can name a person who has since been removed from the contacts.
    if (!storedRow?.contactId) await devices.trackAccounts(transaction, otherIds);
    return (
      storedRow ??
      transaction.insert(conversations).values({ id, contactId, memberIds }).returning().get()
    );
  }

  async function ensureConversation(
    transaction: Transaction,
    id: string,
  ): Promise<StoredConversation> {
    const { memberIds } = await readConversationRow(transaction, ownAccountId, id);
    const row = await storeConversation(transaction, memberIds);
    const recipientIds = row.contactId
      ? [row.contactId]
      : await listRecipientIds(transaction, ownAccountId, id);
    return { ...row, recipientIds };
  }

  async function resolveConversation(
    transaction: Transaction,
    memberIds: string[],
    senderId: string,
  ): Promise<ConversationRow | undefined> {
    if (!memberIds.includes(ownAccountId) || !memberIds.includes(senderId)) return undefined;
    const conversation = await storeConversation(transaction, memberIds);
    // Leaving applies to one device, so a former member can rejoin by writing from another.
    if (conversation.formerMemberIds.includes(senderId)) {
      const formerMemberIds = without(conversation.formerMemberIds, senderId);
      await updateConversation(transaction, conversation.id, { formerMemberIds });
    }
    return conversation.hasLeft ? undefined : conversation;
  }

  async function addLocalMessage(transaction: Transaction, message: LocalMessage): Promise<number> {
    const row = await transaction
      .insert(messages)
      .values({
        ...message,
        id: generateRandomId(crypto),
        direction: 'local',
        transport: 'internet',
        status: 'delivered',
        createdAt: message.createdAt ?? clock.getTime(),
      })
      .returning({ sequence: messages.sequence })
      .get();
    return row.sequence;
  }

  async function addNotice(
    transaction: Transaction,
    accountId: string,
    notice: Notice['notice'],
  ): Promise<void> {
    if ((await transaction.$count(conversations, eq(conversations.id, accountId))) === 0) return;
    const content = { kind: 'notice', notice } as const;
    await addLocalMessage(transaction, { conversationId: accountId, senderId: accountId, content });
  }

  devices.onTrustChange(async (transaction, change) => {
    const notice = selectTrustNotice(change);
    if (notice) await addNotice(transaction, change.accountId, notice);
  });

  return {
    watchConversations: () =>
      database.watchQuery((reader) => listConversations(reader, ownAccountId)),
    watchConversation: (id) =>
      database.watchQuery((reader) => readConversation(reader, ownAccountId, id)),
    saveDraft: (id, draft) =>
      database.runTransaction(async (transaction) => {
        if (draft !== '') await ensureConversation(transaction, id);
        await updateConversation(transaction, id, { draft });
      }),
    deleteConversation: (id) =>
      database.runTransaction(async (transaction) => {
        await transaction.delete(messages).where(eq(messages.conversationId, id));
        await updateConversation(transaction, id, { draft: '' });
      }),
    leaveGroup: (id) =>
      database.runTransaction(async (transaction) => {
        const { memberIds, recipientIds } = await ensureConversation(transaction, id);
        await updateConversation(transaction, id, { hasLeft: true, draft: '' });
        await outbox.enqueuePayload(transaction, {
          to: { accountIds: recipientIds },
          type: 'message',
          route: selectRoute(getTransportMode()),
          payload: { kind: 'groupLeave', memberIds },
        });
      }),
    ensureConversation,
    resolveConversation,
    addLocalMessage,
    addNotice,
    async handleGroupLeave(transaction, { memberIds }, { sender }) {
      const conversation = await resolveConversation(transaction, memberIds, sender.accountId);
      if (!conversation || conversation.contactId) return;
      const formerMemberIds = union(conversation.formerMemberIds, [sender.accountId]);
      await updateConversation(transaction, conversation.id, { formerMemberIds });
      await addLocalMessage(transaction, {
        conversationId: conversation.id,
        senderId: sender.accountId,
        content: { kind: 'notice', notice: 'memberLeft' },
      });
    },
  };
}

async function updateConversation(
  transaction: Transaction,
  id: string,
  changes: Partial<ConversationRow>,
): Promise<void> {
  await transaction.update(conversations).set(changes).where(eq(conversations.id, id));
}
