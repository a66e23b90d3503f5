import { hashPhoneNumber, type CryptoPrimitives } from '@alcove/crypto';
import { MAX_MATCH_HASHES_PER_REQUEST } from '@alcove/protocol';
import { chunk } from 'es-toolkit/array';
import type { ApiClient } from '../../api/api-client';

export interface PhoneNumberMatch {
  accountId: string;
  phoneE164: string;
  organizationName: string | null;
}

export interface MatchDependencies {
  api: Pick<ApiClient, 'matchContacts'>;
  crypto: CryptoPrimitives;
}

/** Asks the relay which of `phoneNumbers` have an account. Only their hashes are sent. */
export async function matchPhoneNumbers(
  { api, crypto }: MatchDependencies,
  phoneNumbers: string[],
): Promise<PhoneNumberMatch[]> {
  const matches: PhoneNumberMatch[] = [];
  for (const batch of chunk([...new Set(phoneNumbers)], MAX_MATCH_HASHES_PER_REQUEST)) {
    const numbersByHash = new Map(batch.map((number) => [hashPhoneNumber(crypto, number), number]));
    const reply = await api.matchContacts([...numbersByHash.keys()]);
    for (const { hash, accountId, organizationName } of reply) {
      const phoneE164 = numbersByHash.get(hash);
      if (phoneE164) matches.push({ accountId, phoneE164, organizationName });
    }
  }
  return matches;
}
