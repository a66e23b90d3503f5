import type { BackingStorage } from '../fakes/backing-storage';

/** The part of localStorage whose keys start with `prefix`. */
export function createBrowserStorage(prefix: string): BackingStorage {
  return {
    get: (key) => localStorage.getItem(prefix + key) ?? undefined,
    set: (key, value) => localStorage.setItem(prefix + key, value),
    delete: (key) => localStorage.removeItem(prefix + key),
    keys: () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}
