import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { OperatingSystem } from '../../src/platform/device-info';

/** What a phone keeps between launches: real files, keychain items and AsyncStorage items. */
export class FakePhoneStorage {
  readonly rootDirectory = fs.mkdtempSync(path.join(tmpdir(), 'alcove-phone-'));
  readonly documentsDirectory = `${this.rootDirectory}/documents`;
  readonly cachesDirectory = `${this.rootDirectory}/caches`;
  readonly temporaryDirectory: string;
  readonly keychainItems = new Map<string, string>();
  readonly asyncStorageItems = new Map<string, string>();
  readonly pathsExcludedFromBackup = new Set<string>();

  constructor(readonly operatingSystem: OperatingSystem = 'android') {
    this.temporaryDirectory =
      operatingSystem === 'ios' ? `${this.rootDirectory}/tmp/` : this.cachesDirectory;
    this.createSystemDirectories();
  }

  /** The contents of every file, by its path relative to `rootDirectory`. */
  readFiles(): Map<string, Buffer> {
    const files = new Map<string, Buffer>();
    for (const name of fs.readdirSync(this.rootDirectory, { recursive: true, encoding: 'utf8' })) {
      const filePath = path.join(this.rootDirectory, name);
      if (fs.statSync(filePath).isFile()) files.set(name, fs.readFileSync(filePath));
    }
    return files;
  }

  /** Adds every file and item of `source`, including those that no backup would hold. */
  copyFrom(source: FakePhoneStorage): void {
    fs.cpSync(source.rootDirectory, this.rootDirectory, { recursive: true });
    for (const [key, value] of source.keychainItems) this.keychainItems.set(key, value);
    for (const [key, value] of source.asyncStorageItems) this.asyncStorageItems.set(key, value);
  }

  /** iOS keeps keychain items after an uninstall. */
  uninstallApp(): void {
    this.dispose();
    this.createSystemDirectories();
    this.asyncStorageItems.clear();
    if (this.operatingSystem === 'android') this.keychainItems.clear();
  }

  dispose(): void {
    fs.rmSync(this.rootDirectory, { recursive: true, force: true });
  }

  private createSystemDirectories(): void {
    for (const directory of [
      this.documentsDirectory,
      this.cachesDirectory,
      this.temporaryDirectory,
    ]) {
      fs.mkdirSync(directory, { recursive: true });
    }
  }
}
