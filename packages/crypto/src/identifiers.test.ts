import { createHash } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { primitives } from '../dev/test-support';
import { deriveGroupId, generateRandomId, hashDeviceList, hashPhoneNumber } from './identifiers';

describe('generateRandomId', () => {
  it('returns 32 lower-case hex digits', () => {
    expect(generateRandomId(primitives)).toMatch(/^[0-9a-f]{32}$/);
  });
});

describe('hashPhoneNumber', () => {
  it('returns the unlabelled SHA-256 of the number', () => {
    const expected = createHash('sha256').update('+12025550101').digest('hex');

    expect(hashPhoneNumber(primitives, '+12025550101')).toBe(expected);
  });
});

describe.each([
  ['hashDeviceList', hashDeviceList],
  ['deriveGroupId', deriveGroupId],
])('%s', (_name, hashIds) => {
  it('ignores order and duplicates', () => {
    expect(hashIds(primitives, ['bb', 'aa', 'bb'])).toBe(hashIds(primitives, ['aa', 'bb']));
  });

  it('changes when an id is added', () => {
    expect(hashIds(primitives, ['aa', 'bb', 'cc'])).not.toBe(hashIds(primitives, ['aa', 'bb']));
  });
});
