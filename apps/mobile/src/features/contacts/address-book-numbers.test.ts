import { describe, expect, it } from 'vitest';
import { listEntryNumbers } from './address-book-numbers';

describe('listEntryNumbers', () => {
  it('skips what is not a phone number', () => {
    const entry = { name: 'Office', phoneNumbers: ['*123#', '', '02 1234 5678'] };

    expect(listEntryNumbers(entry, 'IT')).toEqual([['+390212345678', 'Office']]);
  });

  it.each([
    ['is empty', '', null],
    ['ends in a directional override', 'Office\u202e', 'Office'],
    ['is too long', '😀'.repeat(41), '😀'.repeat(40)],
  ])('cleans a name that %s', (_, name, expected) => {
    expect(listEntryNumbers({ name, phoneNumbers: ['+12025550123'] })).toEqual([
      ['+12025550123', expected],
    ]);
  });
});
