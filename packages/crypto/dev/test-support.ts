import nodeCrypto from 'node:crypto';

import { createCryptoPrimitives, DecryptionError, type DecryptionFailureReason } from '../src';
import type { TestDevice } from './test-devices';

export const PROPERTY_SEED = 1;
export const SMALL_ORDER_KEY = new Uint8Array(32);
export const UNREDUCED_PQ_KEY = new Uint8Array(1568).fill(0xff);

export const primitives = createCryptoPrimitives(nodeCrypto);

/** Returns a copy of `bytes` with the byte at `index` changed. X25519 clamps the bytes 0 and 31. */
export function corruptByte(bytes: Uint8Array, index = 1, mask = 1): Uint8Array {
  if (index >= bytes.length) throw new RangeError(`index ${index} is outside the input`);
  return bytes.map((byte, byteIndex) => (byteIndex === index ? byte ^ mask : byte));
}

/** Returns a device with the public keys of `device` and one wrong private key. */
export function corruptPrivateKey(
  device: TestDevice,
  keyName: 'signingSeed' | 'agreementPrivateKey' | 'pqPrivateKey',
): TestDevice {
  const identity = { ...device.identity, [keyName]: corruptByte(device.identity[keyName]) };
  return { ...device, identity };
}

/** Returns the reason of the `DecryptionError` that `operation` throws, or `null` if it returns. */
export function getFailureReason(operation: () => unknown): DecryptionFailureReason | null {
  try {
    operation();
    return null;
  } catch (error) {
    if (error instanceof DecryptionError) return error.reason;
    throw error;
  }
}
