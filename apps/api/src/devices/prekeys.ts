import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import {
  verifyPrekey,
  type DevicePublicKeys,
  type PrekeyBundle,
  type PublicPrekey,
} from '@alcove/crypto';
import {
  MAX_STORED_ONE_TIME_PREKEYS,
  type PrekeyStatus,
  type PrekeyUpload,
} from '@alcove/protocol';
import { and, desc, eq, inArray, isNull, lt } from 'drizzle-orm';
import { runTransaction, type Database, type Queryable } from '../db/database';
import { devices, oneTimePrekeys, signedPrekeys } from '../db/schema';
import { RequestError } from '../request-error';
import type { Services } from '../services';

async function findSignedPrekey(
  database: Queryable,
  deviceId: string,
): Promise<PublicPrekey | null> {
  const [prekey] = await database
    .select()
    .from(signedPrekeys)
    .where(eq(signedPrekeys.deviceId, deviceId));
  return prekey ?? null;
}

export async function getPrekeyStatus(
  database: Queryable,
  deviceId: string,
): Promise<PrekeyStatus> {
  const signedPrekey = await findSignedPrekey(database, deviceId);
  const rows = await database
    .select({ id: oneTimePrekeys.id })
    .from(oneTimePrekeys)
    .where(eq(oneTimePrekeys.deviceId, deviceId))
    .orderBy(oneTimePrekeys.id);
  return { signedPrekeyId: signedPrekey?.id ?? null, oneTimePrekeyIds: rows.map((row) => row.id) };
}

async function assertValidSignature(
  publicKeys: DevicePublicKeys,
  kind: 'signed' | 'oneTime',
  prekey: PublicPrekey,
): Promise<void> {
  // A verification takes milliseconds, and a whole upload would delay every envelope.
  await yieldToEventLoop();
  if (!verifyPrekey(publicKeys, kind, prekey)) {
    throw new RequestError('invalidSignature', `signature of prekey ${prekey.id} is invalid`);
  }
}

async function replaceSignedPrekey(
  transaction: Queryable,
  deviceId: string,
  prekey: PublicPrekey,
): Promise<void> {
  await transaction
    .insert(signedPrekeys)
    .values({ deviceId, ...prekey })
    .onConflictDoUpdate({
      target: signedPrekeys.deviceId,
      set: prekey,
      setWhere: lt(signedPrekeys.id, prekey.id),
    });
}

async function addOneTimePrekeys(
  transaction: Queryable,
  deviceId: string,
  prekeys: PublicPrekey[],
): Promise<void> {
  if (prekeys.length === 0) return;
  const rows = prekeys.map((prekey) => ({ deviceId, ...prekey }));
  await transaction.insert(oneTimePrekeys).values(rows).onConflictDoNothing();
  await transaction
    .update(devices)
    .set({ highestOneTimePrekeyId: Math.max(...prekeys.map((prekey) => prekey.id)) })
    .where(eq(devices.id, deviceId));

  const belongsToDevice = eq(oneTimePrekeys.deviceId, deviceId);
  const surplusIds = transaction
    .select({ id: oneTimePrekeys.id })
    .from(oneTimePrekeys)
    .where(belongsToDevice)
    .orderBy(desc(oneTimePrekeys.id))
    .offset(MAX_STORED_ONE_TIME_PREKEYS);
  await transaction
    .delete(oneTimePrekeys)
    .where(and(belongsToDevice, inArray(oneTimePrekeys.id, surplusIds)));
}

export async function storePrekeys(
  database: Database,
  deviceId: string,
  upload: PrekeyUpload,
): Promise<void> {
  await runTransaction(database, async (transaction) => {
    const [device] = await transaction
      .select()
      .from(devices)
      .where(and(eq(devices.id, deviceId), isNull(devices.removedAt)))
      .for('no key update');
    if (!device) throw new RequestError('unauthorized', 'device was removed');

    if (upload.signedPrekey) {
      await assertValidSignature(device, 'signed', upload.signedPrekey);
      await replaceSignedPrekey(transaction, deviceId, upload.signedPrekey);
    }
    // A repeated upload must not restore a prekey that was claimed in between.
    const newPrekeys = upload.oneTimePrekeys.filter(({ id }) => id > device.highestOneTimePrekeyId);
    for (const prekey of newPrekeys) await assertValidSignature(device, 'oneTime', prekey);
    await addOneTimePrekeys(transaction, deviceId, newPrekeys);
  });
}

async function claimOneTimePrekey(
  database: Queryable,
  deviceId: string,
): Promise<PublicPrekey | null> {
  const belongsToDevice = eq(oneTimePrekeys.deviceId, deviceId);
  const oldestId = database
    .select({ id: oneTimePrekeys.id })
    .from(oneTimePrekeys)
    .where(belongsToDevice)
    .orderBy(oneTimePrekeys.id)
    .limit(1)
    .for('update', { skipLocked: true });
  const [prekey] = await database
    .delete(oneTimePrekeys)
    .where(and(belongsToDevice, eq(oneTimePrekeys.id, oldestId)))
    .returning();
  return prekey ?? null;
}

export async function claimPrekeyBundle(
  { database, rateLimiter }: Services<'database' | 'rateLimiter'>,
  callerAccountId: string,
  deviceId: string,
): Promise<PrekeyBundle> {
  const signedPrekey = await findSignedPrekey(database, deviceId);
  if (!signedPrekey) throw new RequestError('notFound', 'deviceId has no prekeys');
  // One account must not be able to exhaust a device's one-time prekeys for everybody else.
  const isWithinLimit = await rateLimiter.consumePoint(
    'oneTimePrekeysPerPair',
    callerAccountId + deviceId,
  );
  const oneTimePrekey = isWithinLimit ? await claimOneTimePrekey(database, deviceId) : null;
  return { signedPrekey, oneTimePrekey };
}
