import { createHash } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { findSecrets } from './find-secrets';

const SECRET = { name: 'key', value: createHash('sha256').update('key').digest() };

describe.each([0, 1, 2])('findSecrets with a secret at offset %i', (offset) => {
  const data = Buffer.concat([Buffer.alloc(offset, 7), SECRET.value, Buffer.alloc(5, 7)]);

  it('finds its raw bytes', () => {
    expect(findSecrets([SECRET], [data])).toEqual(['key']);
  });

  it.each(['hex', 'base64', 'base64url'] as const)('finds it in %s', (encoding) => {
    expect(findSecrets([SECRET], [data.toString(encoding)])).toEqual(['key']);
  });
});
