import { describe, expect, it } from 'vitest';

import { primitives } from '../../dev/test-support';
import { KeyExchangeError } from '../errors';
import { assertPqPublicKey, encapsulateSecret } from './key-agreement';

/** Returns an ML-KEM-1024 public key whose coefficients are zero, except for the last two. */
function createPqPublicKey(first: number, second: number): Uint8Array {
  const packed = first | (second << 12);
  const publicKey = new Uint8Array(1568).fill(0xff, 1536);
  publicKey.set([packed, packed >>> 8, packed >>> 16], 1533);
  return publicKey;
}

describe.each<[string, (publicKey: Uint8Array) => unknown]>([
  ['assertPqPublicKey', assertPqPublicKey],
  ['encapsulateSecret', (publicKey) => encapsulateSecret(primitives, publicKey)],
])('%s', (_name, checkKey) => {
  it('accepts the largest coefficients', () => {
    expect(() => checkKey(createPqPublicKey(3328, 3328))).not.toThrow();
  });

  it.each([
    [3329, 0],
    [0, 3329],
  ])('rejects the coefficients %d and %d', (first, second) => {
    expect(() => checkKey(createPqPublicKey(first, second))).toThrow(KeyExchangeError);
  });
});
