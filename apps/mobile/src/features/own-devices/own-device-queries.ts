import { computeNumericFingerprint, type CryptoPrimitives } from '@alcove/crypto';
import { MAX_LISTED_DEVICES } from '@alcove/protocol';
import type { Reader } from '../../database/database';
import type { Device } from '../../database/schema/devices';
import { listDevices } from '../../devices/device-lists';
import type { LocalDevice } from '../../devices/local-device';
import { listVerifiedFingerprints } from '../../devices/trust';

export interface OwnDevice extends Device {
  numericFingerprint: string;
  /** It signed in after this device did. */
  isNewer: boolean;
}

export interface OwnDeviceList {
  /** `createdAt` is undefined until the account's list has been fetched. */
  local: { numericFingerprint: string; createdAt: number | undefined };
  /** Includes this device. */
  activeCount: number;
  /** The other devices, newest first. */
  confirmed: OwnDevice[];
  unconfirmed: OwnDevice[];
  retired: OwnDevice[];
}

export async function readOwnDevices(
  reader: Reader,
  primitives: CryptoPrimitives,
  { accountId, identity }: LocalDevice,
): Promise<OwnDeviceList> {
  const devices = await listDevices(reader, accountId);
  const confirmedFingerprints = await listVerifiedFingerprints(reader, accountId);
  const createdAt = devices.find(({ id }) => id === identity.deviceId)?.createdAt;
  const others = devices
    .filter(({ id }) => id !== identity.deviceId)
    .map((device) => ({
      ...device,
      numericFingerprint: computeNumericFingerprint(primitives, device.fingerprint),
      isNewer: device.createdAt >= (createdAt ?? 0),
    }))
    .reverse();
  const active = others.filter(({ status }) => status === 'active');
  return {
    local: {
      numericFingerprint: computeNumericFingerprint(primitives, identity.fingerprint),
      createdAt,
    },
    activeCount: active.length + 1,
    confirmed: active.filter(({ fingerprint }) => confirmedFingerprints.includes(fingerprint)),
    unconfirmed: active.filter(({ fingerprint }) => !confirmedFingerprints.includes(fingerprint)),
    retired: others.filter(({ status }) => status === 'retired'),
  };
}

/** The fingerprints that this device vouches for in person: its own, and the confirmed devices'. */
export async function listConfirmedFingerprints(
  reader: Reader,
  { accountId, identity }: LocalDevice,
): Promise<string[]> {
  const confirmedFingerprints = await listVerifiedFingerprints(reader, accountId);
  const otherFingerprints = (await listDevices(reader, accountId))
    .filter(({ id, removedAt }) => id !== identity.deviceId && removedAt === null)
    .map(({ fingerprint }) => fingerprint)
    .filter((fingerprint) => confirmedFingerprints.includes(fingerprint));
  return [...otherFingerprints, identity.fingerprint].slice(-MAX_LISTED_DEVICES);
}
