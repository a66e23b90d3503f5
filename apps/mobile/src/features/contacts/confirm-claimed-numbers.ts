import { and, eq, isNotNull, isNull } from 'drizzle-orm';
import { contacts } from '../../database/schema/contacts';
import { matchPhoneNumbers, type MatchDependencies } from './match-phone-numbers';

/** Keeps the number in an unknown sender's profile only if the relay matches it to their account. */
export async function confirmClaimedNumbers(dependencies: MatchDependencies): Promise<void> {
  const { database } = dependencies;
  const isUnconfirmed = and(isNull(contacts.phoneE164), isNotNull(contacts.claimedPhoneE164));
  const rows = await database.runQuery((reader) =>
    reader.select().from(contacts).where(isUnconfirmed),
  );
  const claimedNumbers = rows.flatMap(({ claimedPhoneE164 }) => claimedPhoneE164 ?? []);
  const matches = await matchPhoneNumbers(dependencies, claimedNumbers);

  await database.runTransaction(async (transaction) => {
    for (const { accountId } of rows) {
      const match = matches.find((candidate) => candidate.accountId === accountId);
      await transaction
        .update(contacts)
        .set({ ...match, claimedPhoneE164: null })
        .where(eq(contacts.accountId, accountId));
    }
  });
}
