import { count, desc, eq, inArray, max, sql, type SQL } from 'drizzle-orm';
import { partition, without } from 'es-toolkit/array';
import type { Reader } from '../../database/database';
import { defineStatement } from '../../database/prepared-statement';
import {
  conversations,
  messages,
  type ConversationRow,
  type Message,
} from '../../database/schema/messages';
import { selectLeastTrustedState, type BadgeState } from '../../devices/badge-state';
import { readContacts, type Contact } from '../contacts/contact-queries';

/** A literal, because SQLite picks a partial index when it prepares the statement. */
export const IS_UNREAD: SQL = sql`${messages.isUnread} = 1`;

export interface Conversation {
  id: string;
  type: 'direct' | 'group';
  title: string;
  /** Everyone but the user and those who have left. */
  members: Contact[];
  formerMembers: Contact[];
  badgeState: BadgeState;
  draft: string;
  hasLeft: boolean;
}

export interface ConversationSummary extends Conversation {
  lastMessage: Message | null;
  unreadCount: number;
}

export interface MessagePage {
  /** Oldest first. */
  messages: Message[];
  hasOlderMessages: boolean;
}

const selectConversation = defineStatement((reader) =>
  reader
    .select()
    .from(conversations)
    .where(eq(conversations.id, sql.placeholder('id'))),
);

export function findConversationRow(
  reader: Reader,
  id: string,
): Promise<ConversationRow | undefined> {
  return selectConversation(reader).get({ id });
}

/** A direct conversation that has no row yet reads as an empty one. */
export async function readConversationRow(
  reader: Reader,
  ownAccountId: string,
  id: string,
): Promise<ConversationRow> {
  const row = await findConversationRow(reader, id);
  return (
    row ?? {
      id,
      contactId: id,
      memberIds: [ownAccountId, id].sort(),
      formerMemberIds: [],
      draft: '',
      hasLeft: false,
    }
  );
}

/** The other members, without those who left and those whom the user blocked. */
export async function listRecipientIds(
  reader: Reader,
  ownAccountId: string,
  id: string,
): Promise<string[]> {
  const { members } = await readConversation(reader, ownAccountId, id);
  return members.filter(({ isBlocked }) => !isBlocked).map(({ accountId }) => accountId);
}

export async function readConversation(
  reader: Reader,
  ownAccountId: string,
  id: string,
): Promise<Conversation> {
  const row = await readConversationRow(reader, ownAccountId, id);
  return buildConversation(row, await readContacts(reader, without(row.memberIds, ownAccountId)));
}

/** Lists the conversations that have a message or a draft, latest arrival first. */
export async function listConversations(
  reader: Reader,
  ownAccountId: string,
): Promise<ConversationSummary[]> {
  const lastSequence = reader
    .select({ sequence: max(messages.sequence) })
    .from(messages)
    .where(eq(messages.conversationId, conversations.id));
  const rows = await reader
    .select({ conversation: conversations, lastMessage: messages })
    .from(conversations)
    .leftJoin(messages, inArray(messages.sequence, lastSequence))
    .orderBy(desc(messages.sequence));
  const unreadRows = await reader
    .select({ conversationId: messages.conversationId, unreadCount: count() })
    .from(messages)
    .where(IS_UNREAD)
    .groupBy(messages.conversationId);
  const unreadCounts = new Map(unreadRows.map((row) => [row.conversationId, row.unreadCount]));

  const otherIds = new Set(rows.flatMap(({ conversation }) => conversation.memberIds));
  otherIds.delete(ownAccountId);
  const contacts = await readContacts(reader, [...otherIds]);
  const contactsById = new Map(contacts.map((contact) => [contact.accountId, contact]));

  return rows
    .filter(({ conversation, lastMessage }) => lastMessage !== null || conversation.draft !== '')
    .map(({ conversation, lastMessage }) => {
      const members = conversation.memberIds.flatMap((id) => contactsById.get(id) ?? []);
      const unreadCount = unreadCounts.get(conversation.id) ?? 0;
      return { ...buildConversation(conversation, members), lastMessage, unreadCount };
    });
}

export async function readLatestMessages(
  reader: Reader,
  conversationId: string,
  messageCount: number,
): Promise<MessagePage> {
  const rows = await reader
    .select()
    .from(messages)
    .where(eq(messages.conversationId, conversationId))
    .orderBy(desc(messages.sequence))
    .limit(messageCount + 1);
  return {
    messages: rows.slice(0, messageCount).reverse(),
    hasOlderMessages: rows.length > messageCount,
  };
}

function buildConversation(row: ConversationRow, contacts: Contact[]): Conversation {
  const [formerMembers, members] = partition(contacts, ({ accountId }) =>
    row.formerMemberIds.includes(accountId),
  );
  // A group that everyone else has left still needs a title.
  const titleMembers = members.length > 0 ? members : formerMembers;
  const names = titleMembers.map(({ displayName }) => displayName).sort();
  const prefix = !row.contactId && names.length === 1 ? 'Group with ' : '';
  return {
    id: row.id,
    type: row.contactId ? 'direct' : 'group',
    title: prefix + names.join(', '),
    members,
    formerMembers,
    badgeState: selectLeastTrustedState(titleMembers.map(({ badgeState }) => badgeState)),
    draft: row.draft,
    hasLeft: row.hasLeft,
  };
}
