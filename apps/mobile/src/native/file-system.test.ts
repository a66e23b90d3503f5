import { beforeEach, describe, expect, it } from 'vitest';
import { FakeFileSync } from '../../dev/fakes/fake-file-sync';
import { FakePhoneStorage } from '../../dev/fakes/fake-phone-storage';
import { FakeReactNativeFs } from '../../dev/fakes/fake-react-native-fs';
import { FaultInjector } from '../../dev/fakes/fault-injector';
import type { FileSystem } from '../platform/file-system';
import { createFileSystem } from './file-system';

describe.each(['ios', 'android'] as const)('createFileSystem on %s', (operatingSystem) => {
  let faults: FaultInjector;
  let fileSystem: FileSystem;
  let path: string;

  beforeEach(async () => {
    const storage = new FakePhoneStorage(operatingSystem);
    faults = new FaultInjector();
    fileSystem = createFileSystem(
      new FakeReactNativeFs(storage, faults),
      new FakeFileSync(storage, faults),
    );
    path = `${fileSystem.directories.temporary}/file`;
    await fileSystem.writeFile(path, Uint8Array.of(1, 2, 3, 4));
    return () => storage.dispose();
  });

  it('appends to a file', async () => {
    await fileSystem.appendFile(path, Uint8Array.of(255));

    expect(await fileSystem.readFile(path)).toEqual(Uint8Array.of(1, 2, 3, 4, 255));
  });

  it('overwrites a range', async () => {
    await fileSystem.writeFileRange(path, 1, Uint8Array.of(254, 255));

    expect(await fileSystem.readFile(path)).toEqual(Uint8Array.of(1, 254, 255, 4));
  });

  it.each([
    { offset: 1, length: 2, expected: [2, 3] },
    { offset: 1, length: 0, expected: [] },
  ])('reads $length bytes at offset $offset', async ({ offset, length, expected }) => {
    expect(await fileSystem.readFileRange(path, offset, length)).toEqual(Uint8Array.from(expected));
  });

  it('syncs a file and then its directory', async () => {
    const { data } = fileSystem.directories;
    await fileSystem.createDirectory(data);
    await fileSystem.moveFile(path, `${data}/file`);

    await fileSystem.syncFile(`${data}/file`);

    expect(faults.operations.slice(-2)).toEqual(['fs.sync file', 'fs.sync data']);
  });

  it('rejects a range that passes the end of the file', async () => {
    await expect(fileSystem.readFileRange(path, 3, 2)).rejects.toThrow(
      'expected 2 bytes at offset 3, read 1',
    );
  });

  it('replaces the destination of a move', async () => {
    await fileSystem.writeFile(`${path}.new`, Uint8Array.of(9));

    await fileSystem.moveFile(`${path}.new`, path);

    expect(await fileSystem.readFile(path)).toEqual(Uint8Array.of(9));
  });

  it('keeps the destination of a move whose source is absent', async () => {
    await expect(fileSystem.moveFile(`${path}.absent`, path)).rejects.toThrow();

    expect(await fileSystem.getFileSize(path)).toBe(4);
  });

  it('lists no entries for an absent directory', async () => {
    expect(await fileSystem.listDirectory(`${fileSystem.directories.data}/absent`)).toEqual([]);
  });

  it('rejects instead of reporting an absent file after an I/O error', async () => {
    faults.failOperations(/^fs\.(exists|readdir)/);

    await expect(fileSystem.hasPath(path)).rejects.toThrow();
  });

  it('accepts the deletion of an absent path', async () => {
    await expect(fileSystem.deletePath(`${path}.absent`)).resolves.toBeUndefined();
  });

  it('rejects a deletion that leaves the file in place', async () => {
    faults.failOperations(/^fs\.unlink/);

    await expect(fileSystem.deletePath(path)).rejects.toThrow();
  });
});
