import type { Database } from '../../database/database';
import { localAccount, type LocalAccount } from '../../database/schema/account';

export type AccountFlags = Partial<
  Pick<LocalAccount, 'isRegistered' | 'isRemoved' | 'isDeletionPending'>
>;

export function readLocalAccount(database: Database): Promise<LocalAccount | undefined> {
  return database.runQuery((reader) => reader.select().from(localAccount).get());
}

export function replaceLocalAccount(database: Database, account: LocalAccount): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.delete(localAccount);
    await transaction.insert(localAccount).values(account);
  });
}

export async function updateLocalAccount(database: Database, flags: AccountFlags): Promise<void> {
  await database.runTransaction((transaction) => transaction.update(localAccount).set(flags));
}
