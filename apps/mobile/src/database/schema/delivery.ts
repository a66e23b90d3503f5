import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';
import { bytes } from '../columns';
import { accountReference, deviceReference } from './devices';
import { messages } from './messages';

/** One plaintext to send. It is kept while it has an open recipient or an entry. */
export const outboxPayloads = sqliteTable(
  'outbox_payloads',
  {
    id: text('id').primaryKey(),
    /** Deleting this message also deletes the payload. */
    messageSequence: integer('message_sequence').references(() => messages.sequence, {
      onDelete: 'cascade',
    }),
    type: text('type', { enum: ['message', 'call', 'transient'] }).notNull(),
    transport: text('transport', { enum: ['internet', 'bluetooth'] }).notNull(),
    /** What follows if Bluetooth has not delivered by `fallbackAt`. */
    fallback: text('fallback', { enum: ['internet', 'askUser'] }),
    fallbackAt: integer('fallback_at'),
    /** Until it is sent, choosing a Bluetooth mode gives it that mode's route. */
    followsTransportMode: integer('follows_transport_mode', { mode: 'boolean' })
      .notNull()
      .default(false),
    /** The queues pass over it until this time. */
    sendAt: integer('send_at').notNull().default(0),
    expiresAt: integer('expires_at').notNull(),
    isVerificationStep: integer('is_verification_step', { mode: 'boolean' }).notNull(),
    plaintext: bytes('plaintext').notNull(),
  },
  (table) => [
    index('outbox_payloads_message').on(table.messageSequence),
    index('outbox_payloads_fallback').on(table.fallbackAt),
    index('outbox_payloads_send_time').on(table.sendAt),
    index('outbox_payloads_expiry').on(table.expiresAt),
  ],
);

const payloadReference = {
  payloadId: text('payload_id')
    .notNull()
    .references(() => outboxPayloads.id, { onDelete: 'cascade' }),
};

/** An account to which a payload has not been sent yet, so a device that it adds gets an entry. */
export const outboxRecipients = sqliteTable(
  'outbox_recipients',
  { id: integer('id').primaryKey(), ...payloadReference, ...accountReference },
  (table) => [
    uniqueIndex('outbox_recipients_payload').on(table.payloadId, table.accountId),
    index('outbox_recipients_account').on(table.accountId),
  ],
);

/** A payload in one device's queue. Once sent, it stays for a resend until that device's receipt. */
export const outboxEntries = sqliteTable(
  'outbox_entries',
  {
    id: integer('id').primaryKey({ autoIncrement: true }),
    ...payloadReference,
    ...deviceReference,
    /** A queue sends lower values first. */
    priority: integer('priority').notNull(),
    isSent: integer('is_sent', { mode: 'boolean' }).notNull().default(false),
    resendCount: integer('resend_count').notNull().default(0),
    nonce: text('nonce'),
    ciphertext: bytes('ciphertext'),
  },
  (table) => [
    uniqueIndex('outbox_entries_payload').on(table.payloadId, table.deviceId),
    index('outbox_entries_nonce').on(table.deviceId, table.nonce),
    index('outbox_entries_queue')
      .on(table.deviceId, table.priority)
      .where(sql`is_sent = 0`),
  ],
);

/** The nonces and payload ids that each account has sent, for dropping duplicates. */
export const receivedIds = sqliteTable(
  'received_ids',
  { ...accountReference, id: text('id').notNull(), receivedAt: integer('received_at').notNull() },
  (table) => [
    primaryKey({ columns: [table.accountId, table.id] }),
    index('received_ids_time').on(table.receivedAt),
  ],
);

export type OutboxPayload = typeof outboxPayloads.$inferSelect;
export type OutboxEntry = typeof outboxEntries.$inferSelect;
