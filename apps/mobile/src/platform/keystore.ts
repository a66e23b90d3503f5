export class KeystoreLockedError extends Error {
  override readonly name = 'KeystoreLockedError';

  constructor() {
    super('keystore is inaccessible until the first unlock after boot');
  }
}

/** The app's only entry in the platform keystore. Any call can throw `KeystoreLockedError`. */
export interface Keystore {
  readEntry: () => Promise<Uint8Array | null>;
  /** Also true for an entry that can no longer be decrypted. */
  hasEntry: () => Promise<boolean>;
  writeEntry: (entry: Uint8Array) => Promise<void>;
  deleteEntry: () => Promise<void>;
}
