import fs from 'node:fs';
import { basename } from 'node:path';
import type { MkdirOptionsT } from '@dr.pogodin/react-native-fs';
import type { FileSystemLibrary } from '../../src/native/file-system';
import type { FakePhoneStorage } from './fake-phone-storage';
import { FaultInjector } from './fault-injector';

/** Imitates @dr.pogodin/react-native-fs on real files, including its failures. Contents are base64. */
export class FakeReactNativeFs implements FileSystemLibrary {
  readonly DocumentDirectoryPath: string;
  readonly CachesDirectoryPath: string;
  readonly ExternalCachesDirectoryPath: string;
  readonly TemporaryDirectoryPath: string;

  constructor(
    private readonly storage: FakePhoneStorage,
    private readonly faults = new FaultInjector(),
  ) {
    this.DocumentDirectoryPath = storage.documentsDirectory;
    this.CachesDirectoryPath = storage.cachesDirectory;
    this.ExternalCachesDirectoryPath =
      storage.operatingSystem === 'ios' ? '' : storage.externalCachesDirectory;
    this.TemporaryDirectoryPath = storage.temporaryDirectory;
  }

  /** Both platforms report an I/O error as an absent file. */
  exists(path: string): Promise<boolean> {
    return this.runOperation('exists', path, () => fs.existsSync(path)).catch(() => false);
  }

  stat(path: string): Promise<{ size: number }> {
    return this.runOperation('stat', path, () => fs.statSync(path));
  }

  readdir(path: string): Promise<string[]> {
    return this.runOperation('readdir', path, () => fs.readdirSync(path));
  }

  readFile(path: string): Promise<string> {
    return this.runOperation('readFile', path, () => fs.readFileSync(path, 'base64'));
  }

  /** Resolves fewer than `length` bytes at the end of the file. */
  read(path: string, length = 0, position = 0): Promise<string> {
    return this.runOperation('read', path, () => {
      const descriptor = fs.openSync(path, 'r');
      try {
        const isReadToEnd = length === 0 && this.storage.operatingSystem === 'ios';
        const buffer = Buffer.alloc(isReadToEnd ? fs.fstatSync(descriptor).size : length);
        return buffer.toString('base64', 0, fs.readSync(descriptor, buffer, { position }));
      } finally {
        fs.closeSync(descriptor);
      }
    });
  }

  writeFile(path: string, contents: string): Promise<void> {
    return this.runOperation('writeFile', path, () => {
      fs.writeFileSync(path, contents, 'base64');
      this.storage.unsyncedPaths.add(path);
    });
  }

  write(path: string, contents: string, position?: number): Promise<void> {
    return this.runOperation('write', path, () => {
      const descriptor = fs.openSync(path, 'r+');
      try {
        fs.writeSync(descriptor, contents, position, 'base64');
      } finally {
        fs.closeSync(descriptor);
      }
      this.storage.unsyncedPaths.add(path);
    });
  }

  appendFile(path: string, contents: string): Promise<void> {
    return this.runOperation('appendFile', path, () => {
      fs.appendFileSync(path, contents, 'base64');
      this.storage.unsyncedPaths.add(path);
    });
  }

  moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    return this.runOperation('moveFile', sourcePath, () => {
      if (this.storage.operatingSystem === 'ios' && fs.existsSync(destinationPath)) {
        throw new Error('an item with the same name already exists');
      }
      fs.renameSync(sourcePath, destinationPath);
      this.storage.unsyncedPaths.add(destinationPath);
    });
  }

  mkdir(path: string, options: MkdirOptionsT = {}): Promise<void> {
    return this.runOperation('mkdir', path, () => {
      fs.mkdirSync(path, { recursive: true });
      if (options.NSURLIsExcludedFromBackupKey) this.storage.pathsExcludedFromBackup.add(path);
    });
  }

  /** Android resolves even if the deletion failed. */
  async unlink(path: string): Promise<void> {
    if (!fs.existsSync(path)) throw new Error('File does not exist');
    try {
      await this.runOperation('unlink', path, () => {
        fs.rmSync(path, { recursive: true });
      });
    } catch (error) {
      if (this.storage.operatingSystem === 'ios') throw error;
    }
  }

  private runOperation<Result>(
    name: string,
    path: string,
    operation: () => Result,
  ): Promise<Result> {
    return this.faults.runOperation(`fs.${name} ${basename(path)}`, operation);
  }
}
