import type { MessageContent } from '@alcove/protocol';
import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import { messagePack } from '../columns';
import type { CallRecord } from './calls';
import { accounts } from './devices';

/** A line that this device adds to a chat. The row's `senderId` is the person it is about. */
export interface Notice {
  kind: 'notice';
  notice:
    'keyChanged' | 'newDevice' | 'undecryptable' | 'verified' | 'firstCallConfirmed' | 'memberLeft';
}

/** Content that is stored in a chat and never sent. */
export type LocalContent = Notice | CallRecord;

export const conversations = sqliteTable(
  'conversations',
  {
    /** The other account's id for a direct conversation; a hash of `memberIds` for a group. */
    id: text('id').primaryKey(),
    /** Null for a group. */
    contactId: text('contact_id').references(() => accounts.id, { onDelete: 'cascade' }),
    /** Sorted, with the own account. */
    memberIds: text('member_ids', { mode: 'json' }).$type<string[]>().notNull(),
    /** The other members who have left the group. They stay in `memberIds`, which defines its id. */
    formerMemberIds: text('former_member_ids', { mode: 'json' })
      .$type<string[]>()
      .notNull()
      .default([]),
    draft: text('draft').notNull().default(''),
    hasLeft: integer('has_left', { mode: 'boolean' }).notNull().default(false),
  },
  (table) => [index('conversations_contact').on(table.contactId)],
);

export const messages = sqliteTable(
  'messages',
  {
    /** The order of arrival on this device, and the row's local identifier. */
    sequence: integer('sequence').primaryKey({ autoIncrement: true }),
    /** Chosen by the sender, so unique only together with `senderId`. */
    id: text('id').notNull(),
    conversationId: text('conversation_id')
      .notNull()
      .references(() => conversations.id, { onDelete: 'cascade' }),
    senderId: text('sender_id')
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    direction: text('direction', { enum: ['incoming', 'outgoing', 'local'] }).notNull(),
    content: messagePack('content').$type<MessageContent | LocalContent>().notNull(),
    transport: text('transport', { enum: ['internet', 'bluetooth'] }).notNull(),
    status: text('status', {
      enum: ['queued', 'sending', 'sent', 'delivered', 'read', 'failed', 'awaitingChoice'],
    }).notNull(),
    failureReason: text('failure_reason', {
      enum: [
        'noActiveDevice',
        'expired',
        'rejected',
        'uploadFailed',
        'uploadCancelled',
        'quotaExceeded',
        'leftGroup',
      ],
    }),
    isUnread: integer('is_unread', { mode: 'boolean' }).notNull().default(false),
    /** It came from an unverified key of a contact who had been verified. */
    isFromUnverifiedKey: integer('is_from_unverified_key', { mode: 'boolean' })
      .notNull()
      .default(false),
    /** Its key also depended on the secret of a call in progress. */
    isCallProtected: integer('is_call_protected', { mode: 'boolean' }).notNull().default(false),
    /** The sender's time, but never later than arrival. */
    createdAt: integer('created_at').notNull(),
  },
  (table) => [
    uniqueIndex('messages_sender').on(table.senderId, table.id),
    index('messages_conversation').on(table.conversationId),
    index('messages_unread')
      .on(table.conversationId, table.isUnread)
      .where(sql`is_unread = 1`),
  ],
);

export type ConversationRow = typeof conversations.$inferSelect;
export type Message = typeof messages.$inferSelect;
export type MessageStatus = Message['status'];
