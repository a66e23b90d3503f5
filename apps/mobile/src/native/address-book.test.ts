import { expect, it } from 'vitest';
import { createAddressBook } from './address-book';

it.each([
  ['an Android contact', { displayName: 'Front Desk', givenName: null }, 'Front Desk'],
  ['an iOS contact', { givenName: 'Front', familyName: 'Desk', company: 'Clinic' }, 'Front Desk'],
  ['an iOS company', { givenName: '', familyName: '', company: 'Clinic' }, 'Clinic'],
  ['a number alone', {}, ''],
])('names %s', async (_, names, expected) => {
  const contact = { ...names, phoneNumbers: [{ label: 'work', number: '202 555 0123' }] };
  const addressBook = createAddressBook({ getAllWithoutPhotos: () => Promise.resolve([contact]) });

  expect(await addressBook.listEntries()).toEqual([
    { name: expected, phoneNumbers: ['202 555 0123'] },
  ]);
});
