// Finds where the stored avatar blobs and the profiles disagree.
import type { FileReference } from '@alcove/protocol';
import { and, eq, isNotNull, isNull, ne } from 'drizzle-orm';
import { differenceBy } from 'es-toolkit/array';
import type { Reader } from '../../database/database';
import { blobs } from '../../database/schema/blobs';
import { contacts } from '../../database/schema/contacts';
import { accounts } from '../../database/schema/devices';
import { ownProfile } from '../../database/schema/profile';

/** Several times the size of an avatar that this app encodes. Avatars are kept in memory. */
const MAX_AVATAR_DOWNLOAD_BYTES = 512 * 1024;

export interface AvatarChange {
  accountId: string;
  /** Null for a removal. */
  file: FileReference | null;
}

/** The blobs to download or delete. Only saved contacts who are not blocked have one. */
export async function listContactAvatarChanges(
  reader: Reader,
  ownAccountId: string,
): Promise<AvatarChange[]> {
  const storedRows = await reader
    .select({ accountId: accounts.id, file: blobs.file })
    .from(blobs)
    .innerJoin(accounts, eq(accounts.id, blobs.avatarAccountId))
    .where(and(isNull(blobs.messageSequence), ne(accounts.id, ownAccountId)));
  const contactRows = await reader
    .select({ accountId: contacts.accountId, file: contacts.avatar })
    .from(contacts)
    .where(
      and(isNotNull(contacts.avatar), eq(contacts.isSaved, true), eq(contacts.isBlocked, false)),
    );
  const expectedRows = contactRows.filter(
    ({ file }) => file && file.sizeBytes <= MAX_AVATAR_DOWNLOAD_BYTES,
  );

  const removedRows = differenceBy(storedRows, expectedRows, ({ accountId }) => accountId);
  return [
    ...differenceBy(expectedRows, storedRows, ({ accountId, file }) =>
      [accountId, file?.storageId].join(),
    ),
    ...removedRows.map(({ accountId }) => ({ accountId, file: null })),
  ];
}

/** The user's uploaded or removed avatar, if the profile does not have it yet. */
export async function listOwnAvatarChanges(
  reader: Reader,
  accountId: string,
): Promise<AvatarChange[]> {
  const blob = await reader.select().from(blobs).where(eq(blobs.avatarAccountId, accountId)).get();
  const profile = await reader.select().from(ownProfile).get();
  const isPublished = profile?.avatar?.storageId === blob?.file.storageId;
  if (!profile || isPublished || blob?.state === 'uploading') return [];
  return [{ accountId, file: blob?.file ?? null }];
}
