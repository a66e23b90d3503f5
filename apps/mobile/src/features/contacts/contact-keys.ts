import { computeSafetyNumber, type CryptoPrimitives } from '@alcove/crypto';
import { orderBy, union } from 'es-toolkit/array';
import type { Reader } from '../../database/database';
import type { Device } from '../../database/schema/devices';
import { deriveBadgeState, type BadgeState } from '../../devices/badge-state';
import { listDevices } from '../../devices/device-lists';
import type { LocalDevice } from '../../devices/local-device';
import { readTrust } from '../../devices/trust';

export interface ContactKeys {
  /** Null while the contact has no active device. */
  safetyNumber: string | null;
  /** Active devices first. `badgeState` is the badge that the device alone would give. */
  devices: (Device & { badgeState: BadgeState })[];
}

export async function readContactKeys(
  reader: Reader,
  { crypto, localDevice }: { crypto: CryptoPrimitives; localDevice: LocalDevice },
  accountId: string,
): Promise<ContactKeys> {
  const trust = await readTrust(reader, accountId);
  const ownTrust = await readTrust(reader, localDevice.accountId);
  const devices = await listDevices(reader, accountId);
  const contact = { accountId, fingerprints: trust.activeFingerprints };
  const own = {
    accountId: localDevice.accountId,
    // If the relay could omit this device, it could make both phones show one number for its own key.
    fingerprints: union(ownTrust.activeFingerprints, [localDevice.identity.fingerprint]),
  };

  return {
    safetyNumber:
      contact.fingerprints.length > 0 ? computeSafetyNumber(crypto, own, contact) : null,
    devices: orderBy(devices, ['status', 'createdAt'], ['asc', 'desc']).map((device) => ({
      ...device,
      badgeState: deriveBadgeState({ ...trust, activeFingerprints: [device.fingerprint] }),
    })),
  };
}
