import { describe, expect, it } from 'vitest';

import { createTestDevice } from '../../dev/test-devices';
import { primitives } from '../../dev/test-support';
import {
  hashSessionToken,
  signDeviceRegistration,
  signDeviceRevocation,
  verifyDeviceRegistration,
  verifyDeviceRevocation,
} from './device-signatures';

const { identity, publicKeys } = createTestDevice(primitives);
const otherDevice = createTestDevice(primitives);
const tokenHash = hashSessionToken(primitives, 'token');
const registration = signDeviceRegistration(identity, tokenHash);

describe('verifyDeviceRegistration', () => {
  it('accepts the signed keys and token', () => {
    expect(verifyDeviceRegistration(publicKeys, tokenHash, registration)).toBe(true);
  });

  it('rejects another token', () => {
    const otherHash = hashSessionToken(primitives, 'other token');

    expect(verifyDeviceRegistration(publicKeys, otherHash, registration)).toBe(false);
  });

  it('rejects a substituted ML-KEM key', () => {
    const substituted = { ...publicKeys, pqPublicKey: otherDevice.publicKeys.pqPublicKey };

    expect(verifyDeviceRegistration(substituted, tokenHash, registration)).toBe(false);
  });

  it('rejects a truncated signature without throwing', () => {
    expect(verifyDeviceRegistration(publicKeys, tokenHash, registration.slice(1))).toBe(false);
  });

  it('rejects the neutral element as a public key', () => {
    // As a signature, these bytes are R = neutral element and S = 0, which fit every message.
    const neutralElement = Uint8Array.of(1, ...new Uint8Array(63));
    const weakKeys = { ...publicKeys, identityPublicKey: neutralElement };

    expect(verifyDeviceRegistration(weakKeys, tokenHash, neutralElement)).toBe(false);
  });
});

describe('verifyDeviceRevocation', () => {
  const revocation = signDeviceRevocation(identity);

  it('accepts a revocation by the device itself', () => {
    expect(verifyDeviceRevocation(publicKeys, revocation)).toBe(true);
  });

  it.each([
    ['another device id', { deviceId: otherDevice.identity.deviceId }],
    ['a revocation by another device', signDeviceRevocation(otherDevice.identity)],
    ['a registration signature', { signature: registration }],
  ])('rejects %s', (_case, changes) => {
    expect(verifyDeviceRevocation(publicKeys, { ...revocation, ...changes })).toBe(false);
  });
});
