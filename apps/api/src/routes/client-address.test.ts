import { describe, expect, it } from 'vitest';
import { getAddressKey } from './client-address';

describe('getAddressKey', () => {
  it.each([
    ['2001:db8:0:1::1', '2001:db8:0:1:ffff::2'],
    ['192.0.2.1', '::ffff:192.0.2.1'],
  ])('counts %s and %s as one client', (first, second) => {
    expect(getAddressKey(first)).toBe(getAddressKey(second));
  });

  it.each([
    ['2001:db8:0:1::1', '2001:db8:0:2::1'],
    ['::ffff:192.0.2.1', '::ffff:192.0.2.2'],
  ])('counts %s and %s separately', (first, second) => {
    expect(getAddressKey(first)).not.toBe(getAddressKey(second));
  });
});
