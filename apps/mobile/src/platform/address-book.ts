export interface AddressBookEntry {
  /** Empty if the entry has no name. */
  name: string;
  /** As the user saved them, in any format. */
  phoneNumbers: string[];
}

export interface AddressBook {
  /** Needs the `contacts` permission. With limited access, lists the entries that the user chose. */
  listEntries: () => Promise<AddressBookEntry[]>;
}
