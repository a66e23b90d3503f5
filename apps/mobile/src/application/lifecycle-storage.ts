import type { SettingsService } from '../features/settings/settings-service';
import type { PlatformAdapters } from '../platform/platform-adapters';

interface StorageAccess {
  adapters: PlatformAdapters;
  settings: SettingsService;
}

interface ClosableStorage extends StorageAccess {
  /** Rejects every later write, and resolves when those already started have finished. */
  closeStorage: () => Promise<void>;
}

/** Wraps the storage of an account's services, so that their work cannot write after a wipe. */
export function createClosableStorage({ adapters, settings }: StorageAccess): ClosableStorage {
  const { fileSystem, keyValueStorage } = adapters;
  const pendingWrites = new Set<Promise<void>>();
  let isClosed = false;

  function guardWrite<Arguments extends unknown[]>(
    write: (...parameters: Arguments) => Promise<void>,
  ): typeof write {
    return async (...parameters) => {
      if (isClosed) throw new Error("the account's storage is closed");
      const pendingWrite = write(...parameters);
      pendingWrites.add(pendingWrite);
      await pendingWrite.finally(() => pendingWrites.delete(pendingWrite));
    };
  }

  return {
    settings: { ...settings, updateSettings: guardWrite(settings.updateSettings) },
    adapters: {
      ...adapters,
      // Every method is listed, so that a new one does not compile until it is classified here.
      fileSystem: {
        directories: fileSystem.directories,
        hasPath: fileSystem.hasPath,
        getFileSize: fileSystem.getFileSize,
        readFile: fileSystem.readFile,
        readFileRange: fileSystem.readFileRange,
        listDirectory: fileSystem.listDirectory,
        writeFile: guardWrite(fileSystem.writeFile),
        writeFileRange: guardWrite(fileSystem.writeFileRange),
        appendFile: guardWrite(fileSystem.appendFile),
        moveFile: guardWrite(fileSystem.moveFile),
        syncFile: guardWrite(fileSystem.syncFile),
        createDirectory: guardWrite(fileSystem.createDirectory),
        deletePath: guardWrite(fileSystem.deletePath),
      },
      keyValueStorage: {
        readValue: keyValueStorage.readValue,
        listKeys: keyValueStorage.listKeys,
        writeValue: guardWrite(keyValueStorage.writeValue),
        deleteValue: guardWrite(keyValueStorage.deleteValue),
      },
    },

    async closeStorage() {
      isClosed = true;
      await Promise.allSettled(pendingWrites);
    },
  };
}
