import type { CryptoPrimitives } from '@alcove/crypto';
import { inArray } from 'drizzle-orm';
import { isEqual } from 'es-toolkit/predicate';
import type { Transaction } from '../../database/database';
import { removedContacts } from '../../database/schema/contact-matching';
import { contacts } from '../../database/schema/contacts';
import type { DeviceDirectory } from '../../devices/device-directory';
import type { LocalDevice } from '../../devices/local-device';
import { hashAccountId, storeContact } from './contact-rows';
import type { PhoneNumberMatch } from './match-phone-numbers';

export interface StoreDependencies {
  crypto: CryptoPrimitives;
  devices: Pick<DeviceDirectory, 'trackAccounts'>;
  localDevice: Pick<LocalDevice, 'accountId'>;
}

/** Saves the matches that are in the address book, and updates every known match's organization. */
export async function storeMatches(
  transaction: Transaction,
  { crypto, devices, localDevice }: StoreDependencies,
  matches: PhoneNumberMatch[],
  namesByNumber: Map<string, string | null>,
): Promise<void> {
  const accountIds = matches.map(({ accountId }) => accountId);
  const storedRows = await transaction
    .select()
    .from(contacts)
    .where(inArray(contacts.accountId, accountIds));
  const removedRows = await transaction.select().from(removedContacts);
  const removedHashes = new Set(removedRows.map(({ accountIdHash }) => accountIdHash));

  for (const match of matches) {
    const { accountId, phoneE164 } = match;
    const storedRow = storedRows.find((row) => row.accountId === accountId);
    // The relay's word alone does not put an address-book name on keys that are already verified.
    const isVerifiedWithoutNumber = storedRow?.verifiedInPersonAt && !storedRow.phoneE164;
    if (accountId === localDevice.accountId || isVerifiedWithoutNumber) continue;

    const addressBookName = namesByNumber.get(phoneE164);
    const isRemoved = !storedRow?.isSaved && removedHashes.has(hashAccountId(crypto, accountId));
    const shouldSave = addressBookName !== undefined && !isRemoved;
    const changes = shouldSave ? { ...match, addressBookName, isSaved: true } : match;
    const isWriteNeeded = storedRow
      ? !isEqual(storedRow, { ...storedRow, ...changes })
      : shouldSave;
    if (isWriteNeeded) await storeContact(transaction, devices, changes);
  }
}
