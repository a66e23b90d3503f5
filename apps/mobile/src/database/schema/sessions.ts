import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { PublicPrekey } from '@alcove/crypto';
import { bytes, messagePack } from '../columns';
import { deviceReference } from './devices';

export const prekeys = sqliteTable('prekeys', {
  /** AUTOINCREMENT never reuses an id. */
  id: integer('id').primaryKey({ autoIncrement: true }),
  kind: text('kind', { enum: ['signed', 'oneTime'] }).notNull(),
  privatePrekey: bytes('private_prekey').notNull(),
  publicPrekey: messagePack('public_prekey').$type<PublicPrekey>(),
  isUploaded: integer('is_uploaded', { mode: 'boolean' }).notNull().default(false),
  createdAt: integer('created_at').notNull(),
  /** When it was replaced, or first missing from the relay's list. */
  retiredAt: integer('retired_at'),
});

/** Remembered as long as the signed prekey, so that a replayed handshake opens no second session. */
export const acceptedHandshakes = sqliteTable('accepted_handshakes', {
  sessionId: text('session_id').primaryKey(),
  signedPrekeyId: integer('signed_prekey_id')
    .notNull()
    .references(() => prekeys.id, { onDelete: 'cascade' }),
});

export const sessions = sqliteTable(
  'sessions',
  {
    id: text('id').primaryKey(),
    ...deviceReference,
    /** The session with a device's highest value was most recently created or decrypted. */
    recency: integer('recency').notNull(),
    /** False after a decryption failure, until the session decrypts again. */
    canSend: integer('can_send', { mode: 'boolean' }).notNull(),
    state: bytes('state').notNull(),
  },
  (table) => [index('sessions_device').on(table.deviceId, table.recency)],
);

export const sessionResets = sqliteTable(
  'session_resets',
  {
    ...deviceReference,
    resetAt: integer('reset_at').notNull(),
    /** The session of the envelope that caused the reset; null if its header was malformed. */
    failedSessionId: text('failed_session_id'),
  },
  (table) => [primaryKey({ columns: [table.deviceId] })],
);

/** Keys from calls, mixed into the keys of the messages sent during them. */
export const chatKeys = sqliteTable(
  'chat_keys',
  {
    ...deviceReference,
    id: text('id').notNull(),
    key: bytes('key').notNull(),
    createdAt: integer('created_at').notNull(),
  },
  (table) => [primaryKey({ columns: [table.deviceId, table.id] })],
);
