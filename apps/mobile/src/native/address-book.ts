import type { Contact } from 'react-native-contacts';
import type { AddressBook } from '../platform/address-book';

type NameField = 'displayName' | 'givenName' | 'familyName' | 'company';

/** Despite the library's types, iOS omits `displayName` and any name can be null on Android. */
export type LibraryContact = Pick<Contact, 'phoneNumbers'> &
  Partial<Record<NameField, string | null>>;

/** The part of react-native-contacts that the adapter uses. */
export interface ContactsLibrary {
  getAllWithoutPhotos: () => Promise<LibraryContact[]>;
}

export function createAddressBook(library: ContactsLibrary): AddressBook {
  return {
    async listEntries() {
      const contacts = await library.getAllWithoutPhotos();
      return contacts.map((contact) => ({
        name: formatName(contact),
        phoneNumbers: contact.phoneNumbers.map(({ number }) => number),
      }));
    },
  };
}

function formatName({ displayName, givenName, familyName, company }: LibraryContact): string {
  const fullName = [givenName, familyName].filter(Boolean).join(' ');
  return [displayName, fullName, company].find(Boolean) ?? '';
}
