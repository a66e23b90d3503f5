import fs from 'node:fs';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { createFakeAdapters, type FakeAdapters } from '../../dev/fakes/fake-adapters';
import { FakePhoneStorage } from '../../dev/fakes/fake-phone-storage';
import { createDiagnostics } from '../diagnostics/diagnostics';
import type { PlatformAdapters } from '../platform/platform-adapters';
import { loadDeviceKeys, type OpenDevice } from './load-device-keys';
import { getStoragePaths } from './storage-paths';

describe.each(['ios', 'android'] as const)('loadDeviceKeys on %s', (operatingSystem) => {
  let storage: FakePhoneStorage;
  let adapters: FakeAdapters;

  function startProcess(): void {
    adapters = createFakeAdapters({ serverUrl: '', storage });
  }

  function restartProcess(): void {
    adapters.faults.crashProcess();
    startProcess();
  }

  function loadKeys(overrides: Partial<PlatformAdapters> = {}) {
    return loadDeviceKeys({ ...adapters, ...overrides }, createDiagnostics(adapters.clock));
  }

  async function loadReadyDevice(): Promise<OpenDevice> {
    const result = await loadKeys();
    if (result.status !== 'ready') throw new Error(`expected ready, received ${result.status}`);
    return result.device;
  }

  async function loadFingerprint(): Promise<string> {
    return (await loadReadyDevice()).keys.identity.fingerprint;
  }

  async function changeEntry(byteIndex: number, changeByte: (byte: number) => number) {
    const entry = (await adapters.keystore.readEntry()) ?? new Uint8Array();
    await adapters.keystore.writeEntry(
      entry.map((byte, index) => (index === byteIndex ? changeByte(byte) : byte)),
    );
  }

  function countKeystoreReads(): number {
    return adapters.faults.operations.filter((name) => name === 'keychain.read').length;
  }

  const getPaths = () => getStoragePaths(adapters.fileSystem);

  beforeEach(() => {
    storage = new FakePhoneStorage(operatingSystem);
    startProcess();
  });

  afterEach(() => {
    adapters.faults.crashProcess();
    storage.dispose();
  });

  describe('at the first launch', () => {
    it('creates one entry, the installation secret and the database', async () => {
      await loadReadyDevice();

      expect(storage.keychainItems.size).toBe(1);
      expect([...storage.readFiles().keys()]).toEqual([
        'documents/data/alcove.db',
        'documents/data/installation-secret',
      ]);
    });

    it('excludes the data directory from backups', async () => {
      await loadReadyDevice();

      expect(storage.pathsExcludedFromBackup).toContain(adapters.fileSystem.directories.data);
    });

    it("returns 'locked' and writes nothing when the keystore is locked", async () => {
      adapters.keychain.isLocked = true;

      expect(await loadKeys()).toEqual({ status: 'locked' });
      expect(storage.takeSnapshot()).toEqual({});
    });

    it("returns 'unavailable' and commits nothing when the keystore loses the write", async () => {
      const keystore = { ...adapters.keystore, writeEntry: () => Promise.resolve() };

      expect(await loadKeys({ keystore })).toEqual({ status: 'unavailable' });
      expect(fs.existsSync(getPaths().database)).toBe(false);
    });

    it("returns 'unavailable' when the installation secret is stored with other bytes", async () => {
      const writeFile = (path: string) => adapters.fileSystem.writeFile(path, new Uint8Array(32));

      const result = await loadKeys({ fileSystem: { ...adapters.fileSystem, writeFile } });

      expect(result).toEqual({ status: 'unavailable' });
    });

    it('generates no keys while a wipe marker exists, even an empty one', async () => {
      fs.writeFileSync(getPaths().wipeMarker, '');

      expect(await loadKeys()).toEqual({ status: 'wipePending', reason: 'signOut' });
      expect(storage.keychainItems.size).toBe(0);
    });
  });

  describe('at a later launch', () => {
    let originalDevice: OpenDevice;

    beforeEach(async () => {
      originalDevice = await loadReadyDevice();
      restartProcess();
    });

    it('loads the same keys with one keystore read', async () => {
      const { keys } = await loadReadyDevice();

      expect(keys).toEqual(originalDevice.keys);
      expect(countKeystoreReads()).toBe(1);
    });

    it('loads the same identity and writes nothing when only the first read is locked', async () => {
      const snapshot = storage.takeSnapshot();
      adapters.keychain.isLocked = true;
      await loadKeys();
      adapters.keychain.isLocked = false;

      expect(await loadFingerprint()).toBe(originalDevice.keys.identity.fingerprint);
      expect(storage.takeSnapshot()).toEqual(snapshot);
    });

    it('stops after 3 attempts when the keystore throws on every read', async () => {
      adapters.keychain.isWrappingKeyLost = true;

      await loadKeys();

      expect(countKeystoreReads()).toBe(3);
    });

    it.each<[string, () => unknown]>([
      ['the keystore throws on every read', () => (adapters.keychain.isWrappingKeyLost = true)],
      ['the entry is gone', () => storage.keychainItems.clear()],
      ['a byte of the entry changed', () => changeEntry(40, (byte) => byte ^ 1)],
      ['the installation secret is gone', () => fs.rmSync(getPaths().installationSecret)],
      ['the installation secret is empty', () => fs.truncateSync(getPaths().installationSecret)],
      ['the database is empty', () => fs.truncateSync(getPaths().database)],
      ['the database is cut to 1 byte', () => fs.truncateSync(getPaths().database, 1)],
      ['the database is cut in its first page', () => fs.truncateSync(getPaths().database, 100)],
      ['the database is cut after two pages', () => fs.truncateSync(getPaths().database, 8192)],
    ])("returns 'unreadable' and changes nothing when %s", async (_condition, damageStorage) => {
      await damageStorage();
      const snapshot = storage.takeSnapshot();

      expect(await loadKeys()).toEqual({ status: 'unreadable' });
      expect(storage.takeSnapshot()).toEqual(snapshot);
    });

    it('finds the database when `exists` reports an I/O error as false', async () => {
      adapters.faults.failOperations(/^fs\.exists (alcove\.db|data)$/);

      expect(await loadFingerprint()).toBe(originalDevice.keys.identity.fingerprint);
    });

    it("returns 'unavailable' and changes nothing when it cannot check for the database", async () => {
      const snapshot = storage.takeSnapshot();
      adapters.faults.failOperations(/^fs\.(exists alcove\.db|readdir data)$/);

      expect(await loadKeys()).toEqual({ status: 'unavailable' });
      expect(storage.takeSnapshot()).toEqual(snapshot);
    });

    it('leaves an entry of a newer format untouched', async () => {
      await changeEntry(0, (version) => version + 1);
      const snapshot = storage.takeSnapshot();

      expect(await loadKeys()).toEqual({ status: 'needsAppUpdate' });
      expect(storage.takeSnapshot()).toEqual(snapshot);
    });

    it('leaves a database of a newer format untouched', async () => {
      const { databaseKey } = originalDevice.keys;
      const connection = await adapters.sqlite.openConnection(getPaths().database, databaseKey);
      await connection.executeSql('PRAGMA user_version = 1000', []);
      const snapshot = storage.takeSnapshot();

      expect(await loadKeys()).toEqual({ status: 'needsAppUpdate' });
      expect(storage.takeSnapshot()).toEqual(snapshot);
    });

    it('generates new keys after a reinstall', async () => {
      storage.uninstallApp();

      expect(await loadFingerprint()).not.toBe(originalDevice.keys.identity.fingerprint);
    });

    it("generates new keys after a reinstall when the old install's entry is unreadable", async () => {
      storage.uninstallApp();
      adapters.keychain.isWrappingKeyLost = true;

      expect(await loadFingerprint()).not.toBe(originalDevice.keys.identity.fingerprint);
    });

    it('deletes the files of an install whose database is gone', async () => {
      const orphanPath = `${adapters.fileSystem.directories.data}/orphan`;
      fs.renameSync(getPaths().database, orphanPath);

      await loadReadyDevice();

      expect(fs.existsSync(orphanPath)).toBe(false);
    });
  });
});
