import type { FileReference } from '@alcove/protocol';
import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { messagePack } from '../columns';
import { accountReference } from './devices';

/** At most one row. */
export const ownProfile = sqliteTable('own_profile', {
  id: integer('id').primaryKey(),
  displayName: text('display_name').notNull(),
  avatar: messagePack('avatar').$type<FileReference>(),
});

/** The people that the user has written to or called, who therefore receive the profile. */
export const profileRecipients = sqliteTable(
  'profile_recipients',
  {
    ...accountReference,
    /** How the profile was last queued for them; null if it must go again with the next message. */
    transport: text('transport', { enum: ['internet', 'bluetooth'] }),
    payloadId: text('payload_id').notNull(),
  },
  (table) => [primaryKey({ columns: [table.accountId] })],
);

/** The user's removed or replaced avatars, until the relay has deleted them. */
export const obsoleteAvatars = sqliteTable('obsolete_avatars', {
  storageId: text('storage_id').primaryKey(),
});
