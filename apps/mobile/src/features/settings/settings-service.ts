import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../../platform/key-value-storage';

const STORAGE_KEY = 'settings';

// A missing value, or one that only a newer version knows, becomes the default.
const settingsSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']).catch('dark'),
  transportMode: z.enum(['internetOnly', 'preferBluetooth', 'bluetoothOnly']).catch('internetOnly'),
  bluetoothConsent: z.boolean().catch(false),
});

export type Settings = z.infer<typeof settingsSchema>;

const DEFAULT_SETTINGS = settingsSchema.parse({});

function parseSettings(json: string | null): Settings {
  try {
    return settingsSchema.parse(JSON.parse(json ?? '{}'));
  } catch {
    return DEFAULT_SETTINGS;
  }
}

export interface SettingsService {
  readonly store: StoreApi<Settings>;
  loadSettings: () => Promise<void>;
  /** Saves, then updates `store`. Rejects a Bluetooth transport mode without `bluetoothConsent`. */
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
  /** Returns `store` to the defaults once pending updates have finished. It writes nothing. */
  resetStore: () => Promise<void>;
}

export function createSettingsService(storage: KeyValueStorage): SettingsService {
  const store = createStore<Settings>(() => DEFAULT_SETTINGS);
  const mutex = new Mutex();

  return {
    store,

    loadSettings: () =>
      mutex.runExclusive(async () => {
        store.setState(parseSettings(await storage.readValue(STORAGE_KEY)));
      }),

    updateSettings: (changes) =>
      mutex.runExclusive(async () => {
        const settings = { ...store.getState(), ...changes };
        if (settings.transportMode !== 'internetOnly' && !settings.bluetoothConsent) {
          throw new Error(`transportMode ${settings.transportMode} requires bluetoothConsent`);
        }
        await storage.writeValue(STORAGE_KEY, JSON.stringify(settings));
        store.setState(settings);
      }),

    resetStore: () =>
      mutex.runExclusive(() => {
        store.setState(DEFAULT_SETTINGS);
      }),
  };
}
