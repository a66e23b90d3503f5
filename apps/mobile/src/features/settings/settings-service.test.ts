import { beforeEach, describe, expect, it } from 'vitest';
import { FakeAsyncStorage } from '../../../dev/fakes/fake-async-storage';
import { FaultInjector } from '../../../dev/fakes/fault-injector';
import { createKeyValueStorage } from '../../native/key-value-storage';
import { createSettingsService, type SettingsService } from './settings-service';

const DEFAULTS = { theme: 'dark', transportMode: 'internetOnly', bluetoothConsent: false };

describe('createSettingsService', () => {
  let items: Map<string, string>;
  let faults: FaultInjector;

  async function loadService(): Promise<SettingsService> {
    const service = createSettingsService(
      createKeyValueStorage(new FakeAsyncStorage(items, faults)),
    );
    await service.loadSettings();
    return service;
  }

  beforeEach(() => {
    items = new Map();
    faults = new FaultInjector();
  });

  it.each(['{}', '{"theme":"sepia"}', '{"the', 'null'])(
    'loads the defaults from %s',
    async (json) => {
      items.set('settings', json);

      expect((await loadService()).store.getState()).toEqual(DEFAULTS);
    },
  );

  it('keeps both of two concurrent updates across a restart', async () => {
    const service = await loadService();

    await Promise.all([
      service.updateSettings({ theme: 'light' }),
      service.updateSettings({ bluetoothConsent: true }),
    ]);

    expect((await loadService()).store.getState()).toEqual({
      ...DEFAULTS,
      theme: 'light',
      bluetoothConsent: true,
    });
  });

  it('rejects a Bluetooth mode without consent', async () => {
    const service = await loadService();

    await expect(service.updateSettings({ transportMode: 'bluetoothOnly' })).rejects.toThrow(
      'requires bluetoothConsent',
    );
  });

  it('keeps the previous value when the save fails', async () => {
    const service = await loadService();
    faults.failOperations(/write/);

    await expect(service.updateSettings({ theme: 'light' })).rejects.toThrow();
    expect(service.store.getState().theme).toBe('dark');
  });
});
