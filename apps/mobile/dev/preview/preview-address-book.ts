import { TEST_LOGIN_PHONES } from '@alcove/api/test-logins';
import { formatPhoneNumber } from '@alcove/protocol';
import { FakeAddressBook } from '../fakes/fake-address-book';

/** Holds every test login, as "Test login 1" to "Test login 9". */
export function createPreviewAddressBook(): FakeAddressBook {
  return new FakeAddressBook(
    TEST_LOGIN_PHONES.map((phoneE164, index) => ({
      name: `Test login ${index + 1}`,
      phoneNumbers: [formatPhoneNumber(phoneE164)],
    })),
  );
}
