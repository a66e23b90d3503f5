import { describe, expect, it } from 'vitest';

import { corruptByte, primitives } from '../../dev/test-support';
import { sealBytes, unsealBytes } from './aead';

const key = primitives.generateRandomBytes(32);
const plaintext = Uint8Array.of(1, 2, 3);
const sealed = sealBytes(primitives, key, 'test', plaintext);

describe('sealBytes', () => {
  it('uses a new nonce each time', () => {
    expect(sealBytes(primitives, key, 'test', plaintext)).not.toEqual(sealed);
  });
});

describe('unsealBytes', () => {
  it('returns the plaintext', () => {
    expect(unsealBytes(primitives, key, 'test', sealed)).toEqual(plaintext);
  });

  it.each([
    ['another key', corruptByte(key), 'test', sealed],
    ['another label', key, 'other', sealed],
    ['a changed byte', key, 'test', corruptByte(sealed, 13)],
    ['input shorter than a nonce', key, 'test', sealed.subarray(0, 5)],
    ['input shorter than a nonce and a tag', key, 'test', sealed.subarray(0, 20)],
  ])('returns null for %s', (_case, usedKey, label, input) => {
    expect(unsealBytes(primitives, usedKey, label, input)).toBeNull();
  });
});
