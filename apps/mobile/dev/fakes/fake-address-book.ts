import type { AddressBook, AddressBookEntry } from '../../src/platform/address-book';

export class FakeAddressBook implements AddressBook {
  readCount = 0;

  constructor(public entries: AddressBookEntry[] = []) {}

  listEntries(): Promise<AddressBookEntry[]> {
    this.readCount += 1;
    return Promise.resolve(this.entries);
  }
}
