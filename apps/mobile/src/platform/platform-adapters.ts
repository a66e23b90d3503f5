import type { CryptoPrimitives } from '@alcove/crypto';
import type { AppState } from './app-state';
import type { Clipboard } from './clipboard';
import type { Clock } from './clock';
import type { DeviceInfo } from './device-info';
import type { FileSystem } from './file-system';
import type { KeyValueStorage } from './key-value-storage';
import type { Keystore } from './keystore';
import type { Permissions } from './permissions';
import type { Sqlite } from './sqlite';

/** Everything that the app needs from the device. An entry point supplies the implementations. */
export interface PlatformAdapters {
  readonly serverUrl: string;
  readonly clock: Clock;
  readonly crypto: CryptoPrimitives;
  readonly keystore: Keystore;
  readonly fileSystem: FileSystem;
  readonly sqlite: Sqlite;
  readonly keyValueStorage: KeyValueStorage;
  readonly appState: AppState;
  readonly deviceInfo: DeviceInfo;
  readonly clipboard: Clipboard;
  readonly permissions: Permissions;
}
