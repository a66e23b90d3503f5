import { beforeEach, describe, expect, it } from 'vitest';
import { createFakeAdapters, type FakeAdapters } from '../../dev/fakes/fake-adapters';
import { FakePhoneStorage } from '../../dev/fakes/fake-phone-storage';
import { createSettingsService } from '../features/settings/settings-service';
import { createClosableStorage } from './lifecycle-storage';

const BYTES = Uint8Array.of(1);

describe('createClosableStorage', () => {
  let adapters: FakeAdapters;
  let closable: ReturnType<typeof createClosableStorage>;
  let path: string;

  beforeEach(() => {
    const storage = new FakePhoneStorage();
    adapters = createFakeAdapters({ serverUrl: '', storage });
    const settings = createSettingsService(adapters.keyValueStorage);
    closable = createClosableStorage({ adapters, settings });
    path = `${storage.documentsDirectory}/file`;
    return () => storage.dispose();
  });

  it.each<[string, () => Promise<void>]>([
    ['writeFile', () => closable.adapters.fileSystem.writeFile(path, BYTES)],
    ['appendFile', () => closable.adapters.fileSystem.appendFile(path, BYTES)],
    ['moveFile', () => closable.adapters.fileSystem.moveFile(path, `${path}.moved`)],
    ['createDirectory', () => closable.adapters.fileSystem.createDirectory(path)],
    ['deletePath', () => closable.adapters.fileSystem.deletePath(path)],
    ['writeValue', () => closable.adapters.keyValueStorage.writeValue('key', 'value')],
    ['deleteValue', () => closable.adapters.keyValueStorage.deleteValue('key')],
    ['updateSettings', () => closable.settings.updateSettings({ theme: 'light' })],
  ])('rejects %s after closing', async (_method, writeData) => {
    await closable.closeStorage();

    await expect(writeData()).rejects.toThrow('storage is closed');
    expect(adapters.faults.operations).toEqual([]);
  });

  it('finishes closing only after a write in flight', async () => {
    const pause = adapters.faults.pauseOperation(/writeFile/);
    void closable.adapters.fileSystem.writeFile(path, BYTES);
    setImmediate(await pause);

    await closable.closeStorage();

    expect(adapters.faults.operations).toEqual(['fs.writeFile file']);
  });
});
