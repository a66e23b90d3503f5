// The two statements that a device signs for the relay.
import { hex } from '@scure/base';

import type { CryptoPrimitives } from '../primitives/crypto-primitives';
import { encodeLabelled, hashLabelled } from '../primitives/labelled';
import { signMessage, verifySignature } from '../primitives/signature';
import type { Identity } from './identity';
import { getSigningPublicKey, type DevicePublicKeys } from './public-keys';

/** Authorizes the removal of one device and nothing else, so it can outlive that device's keys. */
export interface DeviceRevocation {
  deviceId: string;
  signature: Uint8Array;
}

/** Returns 64 hex digits. */
export function hashSessionToken(primitives: CryptoPrimitives, sessionToken: string): string {
  return hex.encode(hashLabelled(primitives, 'session-token', [sessionToken]));
}

/** `tokenHash` ties the signature to one sign-in, so another account cannot replay it. */
export function signDeviceRegistration(identity: Identity, tokenHash: string): Uint8Array {
  return signMessage(identity.signingSeed, encodeRegistration(identity.publicKeys, tokenHash));
}

export function verifyDeviceRegistration(
  publicKeys: DevicePublicKeys,
  tokenHash: string,
  signature: Uint8Array,
): boolean {
  const message = encodeRegistration(publicKeys, tokenHash);
  return verifySignature(getSigningPublicKey(publicKeys), message, signature);
}

export function signDeviceRevocation({ deviceId, signingSeed }: Identity): DeviceRevocation {
  return { deviceId, signature: signMessage(signingSeed, encodeRevocation(deviceId)) };
}

/** `publicKeys` must be those registered under the revocation's `deviceId`. */
export function verifyDeviceRevocation(
  publicKeys: DevicePublicKeys,
  { deviceId, signature }: DeviceRevocation,
): boolean {
  return verifySignature(getSigningPublicKey(publicKeys), encodeRevocation(deviceId), signature);
}

function encodeRegistration(
  { identityPublicKey, pqPublicKey }: DevicePublicKeys,
  tokenHash: string,
): Uint8Array {
  return encodeLabelled('device/registration', [identityPublicKey, pqPublicKey, tokenHash]);
}

function encodeRevocation(deviceId: string): Uint8Array {
  return encodeLabelled('device/revocation', [deviceId]);
}
