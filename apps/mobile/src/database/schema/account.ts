import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The account of this device. The table has at most one row. */
export const localAccount = sqliteTable('local_account', {
  accountId: text('account_id').primaryKey(),
  phoneE164: text('phone_e164').notNull(),
  sessionToken: text('session_token').notNull(),
  /** False from the code's verification until the server confirms the device's registration. */
  isRegistered: integer('is_registered', { mode: 'boolean' }).notNull(),
  /** The server refuses `sessionToken`: another device removed this one, or deleted the account. */
  isRemoved: integer('is_removed', { mode: 'boolean' }).notNull(),
  /** The user asked to delete the account, and the server has not answered. */
  isDeletionPending: integer('is_deletion_pending', { mode: 'boolean' }).notNull(),
});

export type LocalAccount = typeof localAccount.$inferSelect;
