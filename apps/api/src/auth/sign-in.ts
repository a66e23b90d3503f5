import { randomInt, timingSafeEqual } from 'node:crypto';
import {
  CODE_LOCKOUT_MS,
  DAY_MS,
  MAX_CODE_ATTEMPTS,
  ONE_TIME_CODE_LENGTH,
  ONE_TIME_CODE_TTL_MS,
  type Credentials,
} from '@alcove/protocol';
import { eq, lte } from 'drizzle-orm';
import { runTransaction, type Queryable } from '../db/database';
import { signIns } from '../db/schema';
import { RequestError } from '../request-error';
import type { Services } from '../services';
import { createSessionToken } from './sessions';

/** How long the attempt count of an abandoned sign-in outlives its code. */
const ABANDONED_SIGN_IN_TTL_MS = DAY_MS;

type SignIn = typeof signIns.$inferSelect;

function generateCode(): string {
  return String(randomInt(10 ** ONE_TIME_CODE_LENGTH)).padStart(ONE_TIME_CODE_LENGTH, '0');
}

function createLockoutError(retryAfterMs: number): RequestError {
  const message = `phone is locked after ${MAX_CODE_ATTEMPTS} wrong codes`;
  return new RequestError('lockedOut', message, { retryAfterMs });
}

function assertNotLocked(signIn: SignIn | undefined, now: number): void {
  if (signIn && signIn.lockedUntil > now) throw createLockoutError(signIn.lockedUntil - now);
}

export async function sendCode(
  services: Services<'database' | 'clock' | 'hashes' | 'rateLimiter' | 'smsGateway' | 'logger'>,
  phone: string,
): Promise<void> {
  const { database, clock, hashes, rateLimiter, smsGateway, logger } = services;
  const accountId = hashes.deriveAccountIdFromNumber(phone);
  const [signIn] = await database.select().from(signIns).where(eq(signIns.accountId, accountId));
  assertNotLocked(signIn, clock.getTime());
  await rateLimiter.enforceLimit('codesPerNumber', accountId);

  const code = generateCode();
  try {
    await smsGateway.sendSms({ to: phone, text: `${code} is your Alcove code. Don't share it.` });
  } catch (error) {
    logger.error({ err: error }, 'sending an SMS failed');
    await rateLimiter.refundPoints('codesPerNumber', accountId);
    throw new RequestError('smsUnavailable', 'the SMS gateway did not accept the message');
  }

  const newCode = {
    codeHash: hashes.hashCode(accountId, code),
    codeExpiresAt: clock.getTime() + ONE_TIME_CODE_TTL_MS,
  };
  await database
    .insert(signIns)
    .values({ accountId, ...newCode })
    .onConflictDoUpdate({ target: signIns.accountId, set: newCode });
}

async function recordFailedAttempt(
  transaction: Queryable,
  signIn: SignIn,
  now: number,
): Promise<RequestError> {
  const isThisSignIn = eq(signIns.accountId, signIn.accountId);
  const failedAttemptCount = signIn.failedAttemptCount + 1;
  const attemptsLeft = MAX_CODE_ATTEMPTS - failedAttemptCount;
  if (attemptsLeft > 0) {
    await transaction.update(signIns).set({ failedAttemptCount }).where(isThisSignIn);
    return new RequestError('wrongCode', 'code does not match', { attemptsLeft });
  }
  await transaction
    .update(signIns)
    .set({ codeHash: null, failedAttemptCount: 0, lockedUntil: now + CODE_LOCKOUT_MS })
    .where(isThisSignIn);
  return createLockoutError(CODE_LOCKOUT_MS);
}

export async function verifyCode(
  { database, clock, hashes }: Services<'database' | 'clock' | 'hashes'>,
  phone: string,
  code: string,
): Promise<Credentials> {
  const accountId = hashes.deriveAccountIdFromNumber(phone);
  const codeHash = hashes.hashCode(accountId, code);
  const isThisSignIn = eq(signIns.accountId, accountId);

  const result = await runTransaction(database, async (transaction) => {
    // The row lock serializes concurrent attempts, on every instance.
    const [signIn] = await transaction.select().from(signIns).where(isThisSignIn).for('update');
    const now = clock.getTime();
    assertNotLocked(signIn, now);
    if (!signIn?.codeHash || signIn.codeExpiresAt <= now) {
      throw new RequestError('codeExpired', 'phone has no valid code');
    }
    if (!timingSafeEqual(Buffer.from(signIn.codeHash), Buffer.from(codeHash))) {
      // Returned rather than thrown, because a throw would roll the count back.
      return recordFailedAttempt(transaction, signIn, now);
    }
    await transaction.delete(signIns).where(isThisSignIn);
    return { accountId, sessionToken: await createSessionToken(transaction, accountId, now) };
  });
  if (result instanceof RequestError) throw result;
  return result;
}

export async function deleteAbandonedSignIns(database: Queryable, now: number): Promise<void> {
  await database.delete(signIns).where(lte(signIns.codeExpiresAt, now - ABANDONED_SIGN_IN_TTL_MS));
}
