import { computeFingerprint, deriveDeviceId, type CryptoPrimitives } from '@alcove/crypto';
import type { ListedDevice } from '@alcove/protocol';
import { and, asc, eq, sql } from 'drizzle-orm';
import type { Reader, Transaction } from '../database/database';
import { defineStatement } from '../database/prepared-statement';
import { devices, type Device } from '../database/schema/devices';

export class InvalidDeviceListError extends Error {
  override readonly name = 'InvalidDeviceListError';
}

export type CheckedDevice = Omit<Device, 'name'>;

/** Throws unless the relay listed the keys that the device's id was derived from. */
export function checkListedDevice(
  primitives: CryptoPrimitives,
  accountId: string,
  listedDevice: ListedDevice,
): CheckedDevice {
  const { id } = listedDevice;
  const fingerprint = computeFingerprint(primitives, listedDevice);
  if (deriveDeviceId(fingerprint) !== id) {
    throw new InvalidDeviceListError(`device id ${id} does not match its public keys`);
  }
  return { ...listedDevice, accountId, fingerprint };
}

/** Stores an account's list. A device that the list omits is retired, and keeps its sessions. */
export async function storeDevices(
  transaction: Transaction,
  accountId: string,
  listedDevices: CheckedDevice[],
): Promise<void> {
  const belongsToAccount = eq(devices.accountId, accountId);
  await transaction.update(devices).set({ status: 'retired' }).where(belongsToAccount);
  for (const device of listedDevices) {
    await transaction
      .insert(devices)
      .values(device)
      .onConflictDoUpdate({
        target: devices.id,
        set: { status: device.status, lastSeenAt: device.lastSeenAt, removedAt: device.removedAt },
        // The relay cannot move a known device to another account.
        setWhere: belongsToAccount,
      });
  }
}

const selectDevice = defineStatement((reader) =>
  reader
    .select()
    .from(devices)
    .where(eq(devices.id, sql.placeholder('deviceId'))),
);

export function findDevice(reader: Reader, deviceId: string): Promise<Device | undefined> {
  return selectDevice(reader).get({ deviceId });
}

export async function listDevices(reader: Reader, accountId: string): Promise<Device[]> {
  return reader
    .select()
    .from(devices)
    .where(eq(devices.accountId, accountId))
    .orderBy(asc(devices.createdAt));
}

export async function listActiveDevices(
  reader: Reader,
  accountId: string,
): Promise<Pick<Device, 'id' | 'fingerprint'>[]> {
  return reader
    .select({ id: devices.id, fingerprint: devices.fingerprint })
    .from(devices)
    .where(and(eq(devices.accountId, accountId), eq(devices.status, 'active')));
}
