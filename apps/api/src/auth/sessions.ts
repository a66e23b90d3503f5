import { randomBytes } from 'node:crypto';
import { hashSessionToken } from '@alcove/crypto';
import { UNREGISTERED_TOKEN_TTL_MS } from '@alcove/protocol';
import { and, eq, isNotNull, lte } from 'drizzle-orm';
import { isAnyOf, type Queryable } from '../db/database';
import { sessionTokens } from '../db/schema';
import { primitives } from '../primitives';

const TOKEN_BYTES = 32;

export type Session =
  | { state: 'unregistered'; tokenHash: string; accountId: string }
  | { state: 'registered'; tokenHash: string; accountId: string; deviceId: string }
  | { state: 'accountDeleted' };

export type SessionInState<State extends Session['state']> = Extract<Session, { state: State }>;

export async function createSessionToken(
  database: Queryable,
  accountId: string,
  now: number,
): Promise<string> {
  const token = randomBytes(TOKEN_BYTES).toString('hex');
  await database.insert(sessionTokens).values({
    tokenHash: hashSessionToken(primitives, token),
    accountId,
    expiresAt: now + UNREGISTERED_TOKEN_TTL_MS,
  });
  return token;
}

export async function findSession(
  database: Queryable,
  token: string,
  now: number,
): Promise<Session | null> {
  const tokenHash = hashSessionToken(primitives, token);
  const [row] = await database
    .select()
    .from(sessionTokens)
    .where(eq(sessionTokens.tokenHash, tokenHash));
  if (!row || (row.expiresAt !== null && row.expiresAt <= now)) return null;

  const { accountId, deviceId } = row;
  if (accountId === null) return { state: 'accountDeleted' };
  if (deviceId === null) return { state: 'unregistered', tokenHash, accountId };
  return { state: 'registered', tokenHash, accountId, deviceId };
}

export async function deleteExpiredSessionTokens(database: Queryable, now: number): Promise<void> {
  await database.delete(sessionTokens).where(lte(sessionTokens.expiresAt, now));
}

/** Returns those of `tokenHashes` that still belong to a registered device. */
export async function filterRegisteredTokens(
  database: Queryable,
  tokenHashes: string[],
): Promise<Set<string>> {
  const rows = await database
    .select({ tokenHash: sessionTokens.tokenHash })
    .from(sessionTokens)
    .where(and(isAnyOf(sessionTokens.tokenHash, tokenHashes), isNotNull(sessionTokens.deviceId)));
  return new Set(rows.map((row) => row.tokenHash));
}
