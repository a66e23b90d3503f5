import { hashDeviceList } from '@alcove/crypto';
import {
  DAY_MS,
  DEVICE_RETIREMENT_MS,
  MAX_LISTED_DEVICES,
  MINUTE_MS,
  type ListedDevice,
  type Presence,
} from '@alcove/protocol';
import { and, desc, eq, inArray, isNotNull, isNull, lt } from 'drizzle-orm';
import { isAnyOf, type Queryable } from '../db/database';
import { devices } from '../db/schema';
import { primitives } from '../primitives';

/** `lastSeenAt` is written at most this often. */
const LAST_SEEN_PRECISION_MS = 5 * MINUTE_MS;

/** What decides, besides its row, whether a device is active. */
interface DeviceActivity {
  now: number;
  isConnected: (deviceId: string) => boolean;
}

export type Device = typeof devices.$inferSelect;

function isActive(
  device: Pick<Device, 'id' | 'lastSeenAt' | 'removedAt'>,
  { now, isConnected }: DeviceActivity,
): boolean {
  if (device.removedAt !== null) return false;
  return now - device.lastSeenAt < DEVICE_RETIREMENT_MS || isConnected(device.id);
}

export async function findDevice(database: Queryable, deviceId: string): Promise<Device | null> {
  const [device] = await database.select().from(devices).where(eq(devices.id, deviceId));
  return device ?? null;
}

/** Lists every device that is not removed, then the removed ones that were seen last. */
export async function listDevices(
  database: Queryable,
  { accountId, callerAccountId }: { accountId: string; callerAccountId: string },
  activity: DeviceActivity,
): Promise<ListedDevice[]> {
  const rows = await database
    .select()
    .from(devices)
    .where(eq(devices.accountId, accountId))
    .orderBy(isNotNull(devices.removedAt), desc(devices.lastSeenAt))
    .limit(MAX_LISTED_DEVICES);
  // Ordered by creation, so that the order does not reveal which device was used last.
  rows.sort((first, second) => first.createdAt - second.createdAt);

  return rows.map((device) => {
    const { id, identityPublicKey, pqPublicKey, createdAt, removedAt } = device;
    const seenAt = activity.isConnected(id) ? activity.now : device.lastSeenAt;
    const lastSeenAt = accountId === callerAccountId ? seenAt : seenAt - (seenAt % DAY_MS);
    const status = isActive(device, activity) ? 'active' : 'retired';
    return { id, identityPublicKey, pqPublicKey, status, createdAt, lastSeenAt, removedAt };
  });
}

export async function readPresences(
  database: Queryable,
  accountIds: string[],
  activity: DeviceActivity,
): Promise<Presence[]> {
  const { id, accountId, lastSeenAt, removedAt } = devices;
  const rows = await database
    .select({ id, accountId, lastSeenAt, removedAt })
    .from(devices)
    .where(and(isAnyOf(accountId, accountIds), isNull(removedAt)));

  const activeIdsByAccount = new Map<string, string[]>(accountIds.map((key) => [key, []]));
  for (const device of rows) {
    if (isActive(device, activity)) activeIdsByAccount.get(device.accountId)?.push(device.id);
  }
  return Array.from(activeIdsByAccount, ([key, activeIds]) => ({
    accountId: key,
    deviceListHash: hashDeviceList(primitives, activeIds),
  }));
}

export async function updateLastSeen(
  database: Queryable,
  deviceIds: string[],
  now: number,
): Promise<void> {
  // Waiting for a row that a removal has locked could deadlock; a later run updates it.
  const outdatedIds = database
    .select({ id: devices.id })
    .from(devices)
    .where(
      and(isAnyOf(devices.id, deviceIds), lt(devices.lastSeenAt, now - LAST_SEEN_PRECISION_MS)),
    )
    .for('no key update', { skipLocked: true });
  await database.update(devices).set({ lastSeenAt: now }).where(inArray(devices.id, outdatedIds));
}
