import { utf8 } from '@scure/base';
import { describe, expect, it } from 'vitest';

import { encodeLabelled } from './labelled';

describe('encodeLabelled', () => {
  it('prefixes the label and each field with its length in bytes', () => {
    expect([...encodeLabelled('x', [Uint8Array.of(9), 'é', 258])]).toEqual([
      ...[0, 0, 0, 11, ...utf8.decode('alcove/v1/x')],
      ...[0, 0, 0, 1, 9],
      ...[0, 0, 0, 2, 0xc3, 0xa9],
      ...[0, 0, 0, 4, 0, 0, 1, 2],
    ]);
  });

  it.each([-1, 0.5, 2 ** 32, NaN])('rejects the number %d', (value) => {
    expect(() => encodeLabelled('x', [value])).toThrow(RangeError);
  });
});
