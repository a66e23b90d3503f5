import type { CryptoPrimitives } from '@alcove/crypto';
import { hex } from '@scure/base';
import { eq } from 'drizzle-orm';
import type { Reader, Transaction } from '../../database/database';
import { removedContacts } from '../../database/schema/contact-matching';
import { contacts } from '../../database/schema/contacts';
import { accounts } from '../../database/schema/devices';
import type { DeviceDirectory } from '../../devices/device-directory';
import { readContact } from './contact-queries';

type AccountTracker = Pick<DeviceDirectory, 'trackAccounts'>;

/** Creates the row or updates the given columns, and follows the account's device list. */
export async function storeContact(
  transaction: Transaction,
  devices: AccountTracker,
  row: typeof contacts.$inferInsert,
): Promise<void> {
  await devices.trackAccounts(transaction, [row.accountId]);
  await transaction
    .insert(contacts)
    .values(row)
    .onConflictDoUpdate({ target: contacts.accountId, set: row });
}

export async function deleteContact(
  transaction: Transaction,
  { crypto, devices }: { crypto: CryptoPrimitives; devices: AccountTracker },
  accountId: string,
): Promise<void> {
  const { isBlocked, phoneE164 } = await readContact(transaction, accountId);
  await transaction.delete(accounts).where(eq(accounts.id, accountId));
  await transaction
    .insert(removedContacts)
    .values({ accountIdHash: hashAccountId(crypto, accountId) })
    .onConflictDoNothing();
  if (isBlocked) await storeContact(transaction, devices, { accountId, isBlocked, phoneE164 });
}

export function hashAccountId(primitives: CryptoPrimitives, accountId: string): string {
  return hex.encode(primitives.computeSha256(hex.decode(accountId)));
}

/** The confirmed number of every account that has one. */
export async function readNumbersByAccount(reader: Reader): Promise<Map<string, string>> {
  const rows = await reader
    .select({ accountId: contacts.accountId, phoneE164: contacts.phoneE164 })
    .from(contacts);
  return new Map(
    rows.flatMap(({ accountId, phoneE164 }) => (phoneE164 ? [[accountId, phoneE164]] : [])),
  );
}
