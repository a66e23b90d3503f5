import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { PermissionStatus } from '../../platform/permissions';

/** The latest match of the address book. The table has at most one row. */
export const contactMatching = sqliteTable('contact_matching', {
  id: integer('id').primaryKey(),
  matchedAt: integer('matched_at').notNull(),
  permissionStatus: text('permission_status').$type<PermissionStatus>().notNull(),
  quotaResetsAt: integer('quota_resets_at').notNull(),
  remainingHashCount: integer('remaining_hash_count').notNull(),
});

/** Keeps a match from adding a removed contact again. Nothing else about them is stored. */
export const removedContacts = sqliteTable('removed_contacts', {
  accountIdHash: text('account_id_hash').primaryKey(),
});
