import type { FileReference } from '@alcove/protocol';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { messagePack } from '../columns';
import { accounts } from './devices';
import { messages } from './messages';

/**
 * One encrypted file, owned by a message or used as an account's avatar. Deleting the owner leaves
 * the row without one until its file is deleted, so that a crash cannot leave the file behind.
 */
export const blobs = sqliteTable(
  'blobs',
  {
    /** The file's name: `file.storageId` if this device encrypted it, and otherwise a random id. */
    id: text('id').primaryKey(),
    messageSequence: integer('message_sequence')
      .unique()
      .references(() => messages.sequence, { onDelete: 'set null' }),
    avatarAccountId: text('avatar_account_id')
      .unique()
      .references(() => accounts.id, { onDelete: 'set null' }),
    file: messagePack('file').$type<FileReference>().notNull(),
    /** Repeats `file.sizeBytes` for queries. */
    sizeBytes: integer('size_bytes').notNull(),
    /** Only `stored` and `uploading` have a usable file. The last three follow a download. */
    state: text('state', {
      enum: ['stored', 'uploading', 'remote', 'downloading', 'failed', 'expired', 'damaged'],
    }).notNull(),
  },
  (table) => [
    index('blobs_state').on(table.state, table.messageSequence),
    index('blobs_owner').on(table.messageSequence, table.avatarAccountId),
  ],
);

export type BlobRow = typeof blobs.$inferSelect;
export type BlobState = BlobRow['state'];
