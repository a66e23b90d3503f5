import { describe, expect, it } from 'vitest';

import { noblePrimitives } from '../../dev/noble-primitives';
import { corruptByte, primitives } from '../../dev/test-support';
import type { CryptoPrimitives } from './crypto-primitives';

const key = primitives.generateRandomBytes(32);
const data = primitives.generateRandomBytes(100);
const parameters = { key, nonce: primitives.generateRandomBytes(12), associatedData: data };

describe('createCryptoPrimitives', () => {
  it.each<[string, (implementation: CryptoPrimitives) => unknown]>([
    ['SHA-256', (implementation) => implementation.computeSha256(data)],
    ['HMAC', (implementation) => implementation.computeHmacSha256(key, data)],
    [
      'HKDF',
      (implementation) =>
        implementation.computeHkdfSha256({ secret: data, salt: key, info: data, length: 42 }),
    ],
    ['AES-GCM', (implementation) => implementation.encryptAesGcm(parameters, data)],
  ])('computes the same %s as noble', (_algorithm, compute) => {
    expect(compute(primitives)).toStrictEqual(compute(noblePrimitives));
  });

  it('hashes incrementally to the same digest', () => {
    const hash = primitives.createSha256();
    hash.update(data.subarray(0, 30));
    hash.update(data.subarray(30));

    expect(hash.digest()).toEqual(primitives.computeSha256(data));
  });

  it('returns null for a changed tag', () => {
    const { ciphertext, tag } = primitives.encryptAesGcm(parameters, data);

    expect(primitives.decryptAesGcm(parameters, { ciphertext, tag: corruptByte(tag) })).toBeNull();
  });

  it('returns null for a truncated tag', () => {
    const { ciphertext, tag } = primitives.encryptAesGcm(parameters, data);

    expect(primitives.decryptAesGcm(parameters, { ciphertext, tag: tag.slice(0, 12) })).toBeNull();
  });

  it('rejects a nonce that is not 12 bytes', () => {
    expect(() =>
      primitives.encryptAesGcm({ ...parameters, nonce: new Uint8Array(8) }, data),
    ).toThrow('nonce must be 12 bytes, received 8');
  });
});
