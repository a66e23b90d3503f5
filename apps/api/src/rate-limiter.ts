import { SECOND_MS, type RateLimit, type RelayLimits } from '@alcove/protocol';
import { getTableName, lte } from 'drizzle-orm';
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { KeyedHashes } from './auth/keyed-hashes';
import type { Database, Queryable } from './db/database';
import { rateLimits } from './db/schema';
import { RequestError } from './request-error';

type RateLimitName = {
  [Name in keyof RelayLimits]: RelayLimits[Name] extends RateLimit ? Name : never;
}[keyof RelayLimits];

/** Counts in PostgreSQL, so a limit holds across instances and restarts. */
export interface RateLimiter {
  /** Resolves with false if the limit is exceeded. */
  consumePoint: (name: RateLimitName, key: string) => Promise<boolean>;
  /** Rejects with `rateLimited` if the limit is exceeded. A refused request costs nothing. */
  enforceLimit: (name: RateLimitName, key: string, points?: number) => Promise<void>;
  refundPoints: (name: RateLimitName, key: string, points?: number) => Promise<void>;
}

/** The library rejects both when the limit is exceeded and when its store fails. */
async function catchRefusal(consumption: Promise<unknown>): Promise<RateLimiterRes | null> {
  try {
    await consumption;
    return null;
  } catch (error) {
    if (error instanceof RateLimiterRes) return error;
    throw error;
  }
}

export function createRateLimiter(
  database: Database,
  hashes: KeyedHashes,
  limits: RelayLimits,
): RateLimiter {
  function createStore(name: RateLimitName): RateLimiterPostgres {
    return new RateLimiterPostgres({
      storeClient: database.$client,
      storeType: 'pool',
      tableName: getTableName(rateLimits),
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points: limits[name].points,
      duration: limits[name].windowMs / SECOND_MS,
    });
  }

  function consumePoints(
    name: RateLimitName,
    key: string,
    points: number,
  ): Promise<RateLimiterRes | null> {
    return catchRefusal(createStore(name).consume(hashes.hashRateLimitKey(key), points));
  }

  async function refundPoints(name: RateLimitName, key: string, points = 1): Promise<void> {
    await createStore(name).reward(hashes.hashRateLimitKey(key), points);
  }

  return {
    consumePoint: async (name, key) => (await consumePoints(name, key, 1)) === null,
    async enforceLimit(name, key, points = 1) {
      const refusal = await consumePoints(name, key, points);
      if (!refusal) return;
      await refundPoints(name, key, points);
      throw new RequestError('rateLimited', `limit ${name} exceeded`, {
        retryAfterMs: refusal.msBeforeNext,
      });
    },
    refundPoints,
  };
}

/** For socket events: a device has one socket, so one instance sees all of its events. */
export function createMemoryRateLimiter(
  limit: RateLimit,
): (key: string, points?: number) => Promise<boolean> {
  const store = new RateLimiterMemory({
    points: limit.points,
    duration: limit.windowMs / SECOND_MS,
  });
  return async (key, points) => (await catchRefusal(store.consume(key, points))) === null;
}

export async function deleteExpiredRateLimits(database: Queryable): Promise<void> {
  // rate-limiter-flexible writes `expire` from the system time, not from the relay's `Clock`.
  await database.delete(rateLimits).where(lte(rateLimits.expire, Date.now()));
}
