import type { BluetoothPowerState } from '../../platform/bluetooth-radio';
import { isPermissionGranted, type PermissionStatus } from '../../platform/permissions';
import type { KnownPeers } from './known-peers';

export type BluetoothStatus =
  | 'disabled'
  | 'starting'
  | 'running'
  | 'permissionDenied'
  | 'poweredOff'
  | 'unsupported'
  | 'scanFailed';

export interface RadioConditions {
  /** The user has consented and chosen a Bluetooth mode. */
  isEnabled: boolean;
  permission: PermissionStatus | 'unknown';
  powerState: BluetoothPowerState;
  /** Null until they are loaded. */
  knownPeers: KnownPeers | null;
  hasScanFailed: boolean;
}

const STATUS_BY_POWER_STATE: Record<Exclude<BluetoothPowerState, 'on'>, BluetoothStatus> = {
  unknown: 'starting',
  off: 'poweredOff',
  unauthorized: 'permissionDenied',
  unsupported: 'unsupported',
};

/** Whether any call to the radio is allowed, also one that only reads its state. */
export function canAccessRadio({ isEnabled, permission }: RadioConditions): boolean {
  return isEnabled && permission !== 'unknown' && isPermissionGranted(permission);
}

export function deriveBluetoothStatus(conditions: RadioConditions): BluetoothStatus {
  const { isEnabled, permission, powerState, knownPeers, hasScanFailed } = conditions;
  if (!isEnabled) return 'disabled';
  if (permission === 'unknown') return 'starting';
  if (permission === 'unavailable') return 'unsupported';
  if (!isPermissionGranted(permission)) return 'permissionDenied';
  if (powerState !== 'on') return STATUS_BY_POWER_STATE[powerState];
  if (hasScanFailed) return 'scanFailed';
  return knownPeers ? 'running' : 'starting';
}
