import { primaryKey, sqliteTable } from 'drizzle-orm/sqlite-core';
import { accountReference } from './devices';

/** The contacts whose names the user has chosen to give to the voice assistant. */
export const shortcutContacts = sqliteTable('shortcut_contacts', accountReference, (table) => [
  primaryKey({ columns: [table.accountId] }),
]);
