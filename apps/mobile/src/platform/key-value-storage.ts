/** Unencrypted storage, for values that are not secret. */
export interface KeyValueStorage {
  readValue: (key: string) => Promise<string | null>;
  writeValue: (key: string, value: string) => Promise<void>;
  deleteValue: (key: string) => Promise<void>;
  listKeys: () => Promise<readonly string[]>;
}
