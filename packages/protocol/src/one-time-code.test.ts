import { describe, expect, it } from 'vitest';
import { normalizeOneTimeCode } from './one-time-code';

describe('normalizeOneTimeCode', () => {
  it.each([
    ['012 345', '012345'],
    ['١٢٣٤٥٦', '123456'],
    ['۷۸۹۰۱۲', '789012'],
    ['৪৫৬৭৮৯', '456789'],
    ['\u200e123-456\n', '123456'],
    ['123456 is your Alcove code. It expires in 10 minutes.', '123456'],
    ['12', '12'],
  ])('reads %j as %s', (input, expected) => {
    expect(normalizeOneTimeCode(input)).toBe(expected);
  });
});
