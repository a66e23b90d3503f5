import type { FileReference } from '@alcove/protocol';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { messagePack } from '../columns';
import { accounts } from './devices';

/** Other people: saved contacts, and also unknown senders and members of a group. */
export const contacts = sqliteTable('contacts', {
  accountId: text('account_id')
    .primaryKey()
    .references(() => accounts.id, { onDelete: 'cascade' }),
  /** False until the user adds the person or their number is found in the address book. */
  isSaved: integer('is_saved', { mode: 'boolean' }).notNull().default(false),
  isBlocked: integer('is_blocked', { mode: 'boolean' }).notNull().default(false),
  /** A number that the relay matched to this account. */
  phoneE164: text('phone_e164'),
  /** The number in the person's profile, until the relay has confirmed or refuted it. */
  claimedPhoneE164: text('claimed_phone_e164'),
  localName: text('local_name'),
  addressBookName: text('address_book_name'),
  profileName: text('profile_name'),
  avatar: messagePack('avatar').$type<FileReference>(),
  organizationName: text('organization_name'),
  verifiedInPersonAt: integer('verified_in_person_at'),
  pendingFirstCallGreen: integer('pending_first_call_green', { mode: 'boolean' })
    .notNull()
    .default(false),
});
