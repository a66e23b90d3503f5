import type { Position } from '@alcove/protocol';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { messagePack } from '../columns';
import { conversations, messages } from './messages';

/** The state of each live-location message, sent or received. Only the latest position is kept. */
export const liveLocations = sqliteTable('live_locations', {
  messageSequence: integer('message_sequence')
    .primaryKey()
    .references(() => messages.sequence, { onDelete: 'cascade' }),
  expiresAt: integer('expires_at').notNull(),
  stoppedAt: integer('stopped_at'),
  position: messagePack('position').$type<Position>(),
  updateIndex: integer('update_index').notNull().default(-1),
  updatedAt: integer('updated_at').notNull(),
});

/** The shares that this device is sending. A row is deleted when its share ends. */
export const outgoingShares = sqliteTable(
  'outgoing_shares',
  {
    id: text('id').primaryKey(),
    conversationId: text('conversation_id')
      .notNull()
      .unique()
      .references(() => conversations.id, { onDelete: 'cascade' }),
    /** Null once the message is deleted. The row stays until the stop has been queued. */
    messageSequence: integer('message_sequence').references(() => messages.sequence, {
      onDelete: 'set null',
    }),
    startedAt: integer('started_at').notNull(),
    expiresAt: integer('expires_at').notNull(),
    nextUpdateAt: integer('next_update_at').notNull(),
    /** The user answered "Send over internet?" with Yes when starting it in Bluetooth only mode. */
    hasInternetConsent: integer('has_internet_consent', { mode: 'boolean' }).notNull(),
    hasBluetoothFailed: integer('has_bluetooth_failed', { mode: 'boolean' }).notNull(),
  },
  (table) => [index('outgoing_shares_message').on(table.messageSequence)],
);

export type LiveLocation = typeof liveLocations.$inferSelect;
export type OutgoingShareRow = typeof outgoingShares.$inferSelect;
