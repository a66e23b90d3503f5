import type { AsyncStorageLibrary } from '../../src/native/key-value-storage';
import type { BackingStorage } from './backing-storage';
import { FaultInjector } from './fault-injector';

/** Imitates @react-native-async-storage/async-storage. */
export class FakeAsyncStorage implements AsyncStorageLibrary {
  constructor(
    private readonly items: BackingStorage = new Map<string, string>(),
    private readonly faults = new FaultInjector(),
  ) {}

  getItem(key: string): Promise<string | null> {
    return this.faults.runOperation(`asyncStorage.read ${key}`, () => this.items.get(key) ?? null);
  }

  async setItem(key: string, value: string): Promise<void> {
    await this.faults.runOperation(`asyncStorage.write ${key}`, () => this.items.set(key, value));
  }

  async removeItem(key: string): Promise<void> {
    await this.faults.runOperation(`asyncStorage.delete ${key}`, () => this.items.delete(key));
  }

  getAllKeys(): Promise<string[]> {
    return this.faults.runOperation('asyncStorage.list', () => [...this.items.keys()]);
  }
}
