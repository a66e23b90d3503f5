import { statSync } from 'node:fs';
import { basename } from 'node:path';
import type { Spec } from '../../src/native/specs/NativeFileSync';
import type { FakePhoneStorage } from './fake-phone-storage';
import { FaultInjector } from './fault-injector';

/** Imitates our `FileSync` module. A file that it has synced survives a simulated power loss. */
export class FakeFileSync implements Spec {
  constructor(
    private readonly storage: FakePhoneStorage,
    private readonly faults = new FaultInjector(),
  ) {}

  syncPath(path: string): Promise<void> {
    return this.faults.runOperation(`fs.sync ${basename(path)}`, () => {
      if (statSync(path).isFile()) this.storage.unsyncedPaths.delete(path);
    });
  }
}
