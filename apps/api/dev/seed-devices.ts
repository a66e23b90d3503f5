import { randomBytes } from 'node:crypto';
import { generateRandomId, hashSessionToken } from '@alcove/crypto';
import type { Credentials } from '@alcove/protocol';
import type { Queryable } from '../src/db/database';
import { accounts, devices, sessionTokens } from '../src/db/schema';
import { primitives } from '../src/primitives';

/** Keeps a statement below PostgreSQL's limit of 65,535 parameters. */
const ROWS_PER_STATEMENT = 1000;

export interface SeededDevice extends Credentials {
  deviceId: string;
}

async function insertDevices(database: Queryable, seeded: SeededDevice[]): Promise<void> {
  const createdAt = Date.now();
  const columns = {
    identityPublicKey: randomBytes(64),
    pqPublicKey: randomBytes(1568),
    createdAt,
    lastSeenAt: createdAt,
  };
  await database
    .insert(accounts)
    .values(seeded.map(({ accountId }) => ({ id: accountId, createdAt })));
  await database
    .insert(devices)
    .values(seeded.map(({ accountId, deviceId }) => ({ id: deviceId, accountId, ...columns })));
  await database.insert(sessionTokens).values(
    seeded.map(({ sessionToken, ...ids }) => ({
      tokenHash: hashSessionToken(primitives, sessionToken),
      ...ids,
    })),
  );
}

/** Writes signed-in devices with placeholder keys, for load that needs no encryption. */
export async function seedDevices(database: Queryable, count: number): Promise<SeededDevice[]> {
  const seeded = Array.from({ length: count }, () => ({
    accountId: generateRandomId(primitives),
    deviceId: generateRandomId(primitives),
    sessionToken: randomBytes(32).toString('hex'),
  }));
  for (let start = 0; start < count; start += ROWS_PER_STATEMENT) {
    await insertDevices(database, seeded.slice(start, start + ROWS_PER_STATEMENT));
  }
  return seeded;
}
