import type * as ReactNativeFs from '@dr.pogodin/react-native-fs';
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { splitPath, type Directories, type FileSystem } from '../platform/file-system';
import type { Spec as FileSyncModule } from './specs/NativeFileSync';

/** The part of @dr.pogodin/react-native-fs that the adapter uses. */
export type FileSystemLibrary = Pick<
  typeof ReactNativeFs,
  | 'CachesDirectoryPath'
  | 'DocumentDirectoryPath'
  | 'ExternalCachesDirectoryPath'
  | 'TemporaryDirectoryPath'
  | 'appendFile'
  | 'exists'
  | 'mkdir'
  | 'moveFile'
  | 'read'
  | 'readdir'
  | 'readFile'
  | 'unlink'
  | 'write'
  | 'writeFile'
> & { stat(path: string): Promise<{ size: number }> };

function getDirectories(library: FileSystemLibrary): Directories {
  return {
    documents: library.DocumentDirectoryPath,
    data: `${library.DocumentDirectoryPath}/data`,
    // NSTemporaryDirectory() ends with a slash.
    temporary: library.TemporaryDirectoryPath.replace(/\/$/, ''),
    caches: library.CachesDirectoryPath,
    // Empty on iOS, and null on Android while the storage is not mounted.
    externalCaches: library.ExternalCachesDirectoryPath || null,
  };
}

export function createFileSystem(library: FileSystemLibrary, fileSync: FileSyncModule): FileSystem {
  // `exists` also resolves false after an I/O error. `readdir` rejects, so it confirms an absence.
  async function hasPath(path: string): Promise<boolean> {
    if (await library.exists(path)) return true;
    const { directory, name } = splitPath(path);
    if (directory === '') throw new Error('no ancestor of path is accessible');
    return (await listDirectory(directory)).includes(name);
  }

  async function listDirectory(path: string): Promise<string[]> {
    return (await hasPath(path)) ? library.readdir(path) : [];
  }

  async function deletePath(path: string): Promise<void> {
    if (!(await library.exists(path))) return;
    await library.unlink(path);
    // On Android `unlink` ignores the result of File.delete().
    if (await library.exists(path)) throw new Error('path still exists after unlink');
  }

  return {
    directories: getDirectories(library),
    hasPath,
    listDirectory,
    deletePath,
    getFileSize: async (path) => (await library.stat(path)).size,
    readFile: async (path) => fromBase64(await library.readFile(path, 'base64')),
    writeFile: (path, bytes) => library.writeFile(path, toBase64(bytes), 'base64'),
    writeFileRange: (path, offset, bytes) => library.write(path, toBase64(bytes), offset, 'base64'),
    appendFile: (path, bytes) => library.appendFile(path, toBase64(bytes), 'base64'),

    async readFileRange(path, offset, length) {
      // On iOS a length of 0 reads to the end of the file.
      if (length === 0) return new Uint8Array();
      const bytes = fromBase64(await library.read(path, length, offset, 'base64'));
      if (bytes.length !== length) {
        throw new Error(`expected ${length} bytes at offset ${offset}, read ${bytes.length}`);
      }
      return bytes;
    },

    async moveFile(sourcePath, destinationPath) {
      // iOS refuses to replace a file.
      if (await library.exists(sourcePath)) await deletePath(destinationPath);
      await library.moveFile(sourcePath, destinationPath);
    },

    async syncFile(path) {
      await fileSync.syncPath(path);
      // A file's name is an entry of its directory.
      await fileSync.syncPath(splitPath(path).directory);
    },

    createDirectory: (path) =>
      library.mkdir(path, {
        NSURLIsExcludedFromBackupKey: true,
        // The keystore entry's protection class: calls must continue while the screen is locked.
        NSFileProtectionKey: 'NSFileProtectionCompleteUntilFirstUserAuthentication',
      }),
  };
}
