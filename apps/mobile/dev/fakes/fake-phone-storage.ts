import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { OperatingSystem } from '../../src/platform/device-info';

/** The contents of every file under `directory`, by relative path, sorted. */
export function readDirectoryFiles(directory: string): Map<string, Buffer> {
  const files = new Map<string, Buffer>();
  for (const name of fs.readdirSync(directory, { recursive: true, encoding: 'utf8' }).sort()) {
    const filePath = path.join(directory, name);
    if (fs.statSync(filePath).isFile()) files.set(name, fs.readFileSync(filePath));
  }
  return files;
}

/** What a phone keeps between launches: real files, keychain items and AsyncStorage items. */
export class FakePhoneStorage {
  readonly rootDirectory = fs.mkdtempSync(path.join(tmpdir(), 'alcove-phone-'));
  readonly documentsDirectory = `${this.rootDirectory}/documents`;
  readonly cachesDirectory = `${this.rootDirectory}/caches`;
  readonly externalCachesDirectory = `${this.rootDirectory}/external-caches`;
  readonly temporaryDirectory: string;
  readonly keychainItems = new Map<string, string>();
  readonly asyncStorageItems = new Map<string, string>();
  readonly pathsExcludedFromBackup = new Set<string>();
  /** The files that the file library wrote or moved after their last `fsync`. */
  readonly unsyncedPaths = new Set<string>();

  constructor(readonly operatingSystem: OperatingSystem = 'android') {
    this.temporaryDirectory =
      operatingSystem === 'ios' ? `${this.rootDirectory}/tmp/` : this.cachesDirectory;
    this.createSystemDirectories();
  }

  readFiles(): Map<string, Buffer> {
    return readDirectoryFiles(this.rootDirectory);
  }

  /** Every item, and the hash of every file, by location. */
  takeSnapshot(): Record<string, string> {
    const snapshot: Record<string, string> = {};
    for (const [name, contents] of this.readFiles()) {
      snapshot[`file ${name}`] = createHash('sha256').update(contents).digest('hex');
    }
    for (const [key, value] of this.keychainItems) snapshot[`keychain ${key}`] = value;
    for (const [key, value] of this.asyncStorageItems) snapshot[`asyncStorage ${key}`] = value;
    return snapshot;
  }

  /** Adds every file and item of `source`, including those that no backup would hold. */
  copyFrom(source: FakePhoneStorage): void {
    fs.cpSync(source.rootDirectory, this.rootDirectory, { recursive: true });
    for (const [key, value] of source.keychainItems) this.keychainItems.set(key, value);
    for (const [key, value] of source.asyncStorageItems) this.asyncStorageItems.set(key, value);
  }

  /** The worst case, in which every unsynced file is lost. */
  simulatePowerLoss(): void {
    for (const filePath of this.unsyncedPaths) fs.rmSync(filePath, { force: true });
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
      this.externalCachesDirectory,
      this.temporaryDirectory,
    ]) {
      fs.mkdirSync(directory, { recursive: true });
    }
  }
}
