/** Where a fake keeps what outlives the process: a `Map` in tests, browser storage in the preview. */
export interface BackingStorage {
  get(key: string): string | undefined;
  set(key: string, value: string): unknown;
  delete(key: string): unknown;
  keys(): Iterable<string>;
}
