import { describe, expect, it } from 'vitest';
import {
  deriveBluetoothStatus,
  type BluetoothStatus,
  type RadioConditions,
} from './bluetooth-status';

const READY_CONDITIONS: RadioConditions = {
  isEnabled: true,
  permission: 'granted',
  powerState: 'on',
  knownPeers: new Map(),
  hasScanFailed: false,
};

describe('deriveBluetoothStatus', () => {
  it.each<[BluetoothStatus, Partial<RadioConditions>]>([
    ['running', {}],
    ['disabled', { isEnabled: false }],
    ['starting', { permission: 'unknown' }],
    ['starting', { powerState: 'unknown' }],
    ['starting', { knownPeers: null }],
    ['permissionDenied', { permission: 'denied' }],
    ['permissionDenied', { permission: 'blocked' }],
    ['permissionDenied', { powerState: 'unauthorized' }],
    ['unsupported', { permission: 'unavailable' }],
    ['unsupported', { powerState: 'unsupported' }],
    ['poweredOff', { powerState: 'off', hasScanFailed: true }],
    ['scanFailed', { hasScanFailed: true }],
  ])('returns %s for %o', (expected, changes) => {
    expect(deriveBluetoothStatus({ ...READY_CONDITIONS, ...changes })).toBe(expected);
  });
});
