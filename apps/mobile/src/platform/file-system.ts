/** Absolute paths with no trailing slash. iOS changes them at an app update, so never store one. */
export interface Directories {
  /** The parent of `data`. Sign-out does not empty it. */
  readonly documents: string;
  /** Encrypted account data. */
  readonly data: string;
  /** The only location for plaintext. The system's pickers use it too. Emptied at every launch. */
  readonly temporary: string;
  /** Written by the system and by libraries. On Android it is the same directory as `temporary`. */
  readonly caches: string;
  /** Android's cache directory on shared storage. Google Maps keeps the viewed tiles there. */
  readonly externalCaches: string | null;
}

export interface FileSystem {
  readonly directories: Directories;
  /** Resolves false only if `path` is known to be absent, and rejects if that cannot be checked. */
  hasPath: (path: string) => Promise<boolean>;
  getFileSize: (path: string) => Promise<number>;
  readFile: (path: string) => Promise<Uint8Array>;
  /** Resolves exactly `length` bytes, and rejects if the file ends earlier. */
  readFileRange: (path: string, offset: number, length: number) => Promise<Uint8Array>;
  /** The parent directory must exist. */
  writeFile: (path: string, bytes: Uint8Array) => Promise<void>;
  /** Overwrites a part of an existing file. */
  writeFileRange: (path: string, offset: number, bytes: Uint8Array) => Promise<void>;
  /** Creates the file if it is absent. */
  appendFile: (path: string, bytes: Uint8Array) => Promise<void>;
  /** Replaces a file at `destinationPath`. */
  moveFile: (sourcePath: string, destinationPath: string) => Promise<void>;
  /** Resolves when the file would survive a power loss. No other method waits for that. */
  syncFile: (path: string) => Promise<void>;
  /** Resolves the names of the entries, and none if the directory is absent. */
  listDirectory: (path: string) => Promise<string[]>;
  /** Creates missing parents too, and excludes the directory from backups. */
  createDirectory: (path: string) => Promise<void>;
  /** Deletes a file, or a directory with its contents. An absent path is not an error. */
  deletePath: (path: string) => Promise<void>;
}

export function splitPath(path: string): { directory: string; name: string } {
  const separatorIndex = path.lastIndexOf('/');
  return { directory: path.slice(0, separatorIndex), name: path.slice(separatorIndex + 1) };
}
