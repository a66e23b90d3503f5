import { eq } from 'drizzle-orm';
import { createKeyedHashes } from '../auth/keyed-hashes';
import { SetupError } from '../setup-error';
import { closeDatabase, openDatabase, type Database } from './database';
import { migrateDatabase } from './migrate-database';
import { secretChecks } from './schema';

/**
 * Migrates and opens the database. Refuses a secret other than the one it was first opened with,
 * because that would silently give every phone number a new account id.
 */
export async function prepareDatabase(
  databaseUrl: string,
  phoneHashSecret: string,
): Promise<Database> {
  await migrateDatabase(databaseUrl);
  const database = openDatabase(databaseUrl);

  const settingName = 'PHONE_HASH_SECRET';
  const checkValue = createKeyedHashes(phoneHashSecret).computeCheckValue();
  await database.insert(secretChecks).values({ settingName, checkValue }).onConflictDoNothing();
  const [stored] = await database
    .select()
    .from(secretChecks)
    .where(eq(secretChecks.settingName, settingName));
  if (stored?.checkValue === checkValue) return database;

  await closeDatabase(database);
  throw new SetupError(`${settingName} is not the secret that this database was created with.`);
}
