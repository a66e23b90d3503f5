import { computeFingerprint, deriveDeviceId, verifyDeviceRegistration } from '@alcove/crypto';
import { MAX_ACTIVE_DEVICES, type DeviceRegistration } from '@alcove/protocol';
import { and, desc, eq, isNull, ne } from 'drizzle-orm';
import type { SessionInState } from '../auth/sessions';
import { runTransaction, type Queryable } from '../db/database';
import { accounts, devices, sessionTokens } from '../db/schema';
import { primitives } from '../primitives';
import { RequestError } from '../request-error';
import type { Services } from '../services';
import { removeDevices } from './remove-devices';

/** Creates the account if it is new, and locks its row until the transaction ends. */
async function upsertAccount(transaction: Queryable, id: string, now: number): Promise<void> {
  await transaction
    .insert(accounts)
    .values({ id, createdAt: now })
    .onConflictDoUpdate({ target: accounts.id, set: { id } });
}

// A phone that never received the reply may register again, even under another number.
async function upsertDevice(
  transaction: Queryable,
  device: typeof devices.$inferInsert,
): Promise<void> {
  const { rowCount } = await transaction
    .insert(devices)
    .values(device)
    .onConflictDoUpdate({
      target: devices.id,
      set: { accountId: device.accountId, lastSeenAt: device.lastSeenAt },
      setWhere: isNull(devices.removedAt),
    });
  if (rowCount === 0) throw new RequestError('deviceRemoved', 'these keys were removed');
}

async function bindToken(
  transaction: Queryable,
  tokenHash: string,
  deviceId: string,
): Promise<void> {
  const isThisToken = eq(sessionTokens.tokenHash, tokenHash);
  const [token] = await transaction.select().from(sessionTokens).where(isThisToken).for('update');
  if (!token) throw new RequestError('unauthorized', 'session token is no longer valid');
  if (token.deviceId === deviceId) return;
  if (token.deviceId !== null) {
    throw new RequestError('conflict', 'session token belongs to another device');
  }
  await transaction.delete(sessionTokens).where(eq(sessionTokens.deviceId, deviceId));
  await transaction.update(sessionTokens).set({ deviceId, expiresAt: null }).where(isThisToken);
}

// Devices retired by age count too, because each becomes active again when it connects.
async function findSurplusDeviceIds(
  transaction: Queryable,
  accountId: string,
  newDeviceId: string,
): Promise<string[]> {
  const rows = await transaction
    .select({ id: devices.id })
    .from(devices)
    .where(
      and(eq(devices.accountId, accountId), isNull(devices.removedAt), ne(devices.id, newDeviceId)),
    )
    .orderBy(desc(devices.lastSeenAt))
    .offset(MAX_ACTIVE_DEVICES - 1);
  return rows.map((row) => row.id);
}

export async function registerDevice(
  { database, clock, realtime }: Services<'database' | 'clock' | 'realtime'>,
  { accountId, tokenHash }: SessionInState<'unregistered' | 'registered'>,
  { signature, ...publicKeys }: DeviceRegistration,
): Promise<void> {
  if (!verifyDeviceRegistration(publicKeys, tokenHash, signature)) {
    throw new RequestError('invalidSignature', 'signature does not cover these keys and token');
  }
  const id = deriveDeviceId(computeFingerprint(primitives, publicKeys));
  const now = clock.getTime();

  const signedOutDeviceIds = await runTransaction(database, async (transaction) => {
    await upsertAccount(transaction, accountId, now);
    await upsertDevice(transaction, {
      id,
      accountId,
      ...publicKeys,
      createdAt: now,
      lastSeenAt: now,
    });
    await bindToken(transaction, tokenHash, id);
    const surplusIds = await findSurplusDeviceIds(transaction, accountId, id);
    await removeDevices(transaction, surplusIds, now);
    return surplusIds;
  });
  realtime.announceDeviceChange({ accountId, signedOutDeviceIds });
}
