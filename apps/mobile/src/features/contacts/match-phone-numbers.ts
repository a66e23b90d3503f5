import { hashPhoneNumber, type CryptoPrimitives } from '@alcove/crypto';
import { listPhoneNumberVariants, MAX_MATCH_HASHES_PER_REQUEST } from '@alcove/protocol';
import { chunk, uniq } from 'es-toolkit/array';
import type { ApiClient } from '../../api/api-client';
import type { Database } from '../../database/database';
import type { Clock } from '../../platform/clock';
import { readNumbersByAccount } from './contact-rows';
import { mapInSlices } from './map-in-slices';

export interface PhoneNumberMatch {
  accountId: string;
  phoneE164: string;
  organizationName: string | null;
}

export interface MatchDependencies {
  api: Pick<ApiClient, 'matchContacts'>;
  clock: Clock;
  crypto: CryptoPrimitives;
  database: Database;
}

/** Asks the relay which of `phoneNumbers` have an account. Only their hashes are sent. */
export async function matchPhoneNumbers(
  { api, clock, crypto, database }: MatchDependencies,
  phoneNumbers: string[],
): Promise<PhoneNumberMatch[]> {
  const matches: PhoneNumberMatch[] = [];
  for (const batch of chunk(uniq(phoneNumbers), MAX_MATCH_HASHES_PER_REQUEST)) {
    const numbersByHash = new Map<string, string>(
      await mapInSlices(clock, batch, (number) => [hashPhoneNumber(crypto, number), number]),
    );
    const reply = await api.matchContacts([...numbersByHash.keys()]);
    for (const { hash, accountId, organizationName } of reply) {
      const phoneE164 = numbersByHash.get(hash);
      if (phoneE164) matches.push({ accountId, phoneE164, organizationName });
    }
  }
  if (matches.length === 0) return matches;
  return dropConflictingMatches(matches, await database.runQuery(readNumbersByAccount));
}

/**
 * A stored number keeps its account, and a stored account keeps its number. Otherwise the relay
 * could put one person's name on another's keys.
 */
function dropConflictingMatches(
  matches: PhoneNumberMatch[],
  numbersByAccount: Map<string, string>,
): PhoneNumberMatch[] {
  const storedNumbers = new Set(numbersByAccount.values());
  return matches.filter(({ accountId, phoneE164 }) =>
    numbersByAccount.has(accountId)
      ? numbersByAccount.get(accountId) === phoneE164
      : !listPhoneNumberVariants(phoneE164).some((variant) => storedNumbers.has(variant)),
  );
}
