import { formatPhoneNumber, type FileReference } from '@alcove/protocol';
import { eq, inArray } from 'drizzle-orm';
import type { Reader } from '../../database/database';
import { defineStatement } from '../../database/prepared-statement';
import { contacts } from '../../database/schema/contacts';
import { deriveBadgeState, type BadgeState } from '../../devices/badge-state';
import {
  ACCOUNT_IDS,
  listUnacceptedFingerprints,
  readTrustByAccount,
  type AccountTrust,
} from '../../devices/trust';

/** Another person as every screen shows them, saved as a contact or not. */
export interface Contact {
  accountId: string;
  displayName: string;
  phoneE164: string | null;
  avatar: FileReference | null;
  organizationName: string | null;
  isSaved: boolean;
  isBlocked: boolean;
  badgeState: BadgeState;
  /** Not empty while a key change holds back sending. */
  unacceptedFingerprints: string[];
  verifiedInPersonAt: number | null;
  pendingFirstCallGreen: boolean;
}

const selectContacts = defineStatement((reader) =>
  reader.select().from(contacts).where(inArray(contacts.accountId, ACCOUNT_IDS)),
);

/** Returns one contact for each id, in order. An id with nothing stored gives an unknown person. */
export async function readContacts(reader: Reader, accountIds: string[]): Promise<Contact[]> {
  const rows = await selectContacts(reader).all({ accountIdsJson: JSON.stringify(accountIds) });
  const rowsById = new Map(rows.map((row) => [row.accountId, row]));
  const trustById = await readTrustByAccount(reader, accountIds);
  return accountIds.map((id) => buildContact(id, rowsById.get(id), trustById.get(id)));
}

export async function readContact(reader: Reader, accountId: string): Promise<Contact> {
  const [contact = buildContact(accountId)] = await readContacts(reader, [accountId]);
  return contact;
}

/** Lists the saved or the blocked contacts, sorted by name. */
export async function listContacts(
  reader: Reader,
  flag: 'isSaved' | 'isBlocked',
): Promise<Contact[]> {
  const rows = await reader
    .select({ accountId: contacts.accountId })
    .from(contacts)
    .where(eq(contacts[flag], true));
  const unsorted = await readContacts(
    reader,
    rows.map(({ accountId }) => accountId),
  );
  const collator = new Intl.Collator();
  return unsorted.sort((first, second) => collator.compare(first.displayName, second.displayName));
}

export async function isAccountBlocked(reader: Reader, accountId: string): Promise<boolean> {
  const row = await reader
    .select({ isBlocked: contacts.isBlocked })
    .from(contacts)
    .where(eq(contacts.accountId, accountId))
    .get();
  return row?.isBlocked ?? false;
}

function buildContact(
  accountId: string,
  row?: typeof contacts.$inferSelect,
  trust?: AccountTrust,
): Contact {
  const phoneE164 = row?.phoneE164 ?? null;
  const name = row?.localName ?? row?.addressBookName ?? row?.profileName;
  return {
    accountId,
    displayName: name ?? (phoneE164 ? formatPhoneNumber(phoneE164) : 'Unknown person'),
    phoneE164,
    avatar: row?.avatar ?? null,
    organizationName: row?.organizationName ?? null,
    isSaved: row?.isSaved ?? false,
    isBlocked: row?.isBlocked ?? false,
    badgeState: trust ? deriveBadgeState(trust) : 'checking',
    unacceptedFingerprints: trust ? listUnacceptedFingerprints(trust) : [],
    verifiedInPersonAt: row?.verifiedInPersonAt ?? null,
    pendingFirstCallGreen: row?.pendingFirstCallGreen ?? false,
  };
}
