import { matchRequestSchema, matchResponseSchema, type ContactMatch } from '@alcove/protocol';
import { eq } from 'drizzle-orm';
import { isAnyOf } from '../db/database';
import { accounts, organizationMembers } from '../db/schema';
import type { Services } from '../services';
import { getCaller } from './authentication';
import type { HttpServer } from './http-server';

async function matchContacts(
  { database, hashes }: Services<'database' | 'hashes'>,
  phoneHashes: string[],
): Promise<ContactMatch[]> {
  const hashByAccountId = new Map(phoneHashes.map((hash) => [hashes.deriveAccountId(hash), hash]));
  const rows = await database
    .select({ accountId: accounts.id, organizationName: organizationMembers.organizationName })
    .from(accounts)
    .leftJoin(organizationMembers, eq(organizationMembers.accountId, accounts.id))
    .where(isAnyOf(accounts.id, [...hashByAccountId.keys()]));
  return rows.flatMap((row) => {
    const hash = hashByAccountId.get(row.accountId);
    return hash === undefined ? [] : { hash, ...row };
  });
}

export function registerContactRoutes(
  server: HttpServer,
  services: Services<'database' | 'hashes' | 'rateLimiter'>,
): void {
  server.post('/contacts/match', {
    schema: { body: matchRequestSchema, response: { 200: matchResponseSchema } },
    async handler(request) {
      const { hashes } = request.body;
      const { accountId } = getCaller(request);
      await services.rateLimiter.enforceLimit('matchHashesPerAccount', accountId, hashes.length);
      return { matches: await matchContacts(services, hashes) };
    },
  });
}
