import type { CryptoPrimitives } from '@alcove/crypto';
import type { AddressBook } from './address-book';
import type { AppState } from './app-state';
import type { AssistantShortcuts } from './assistant-shortcuts';
import type { AttachmentAdapters } from './attachments';
import type { BluetoothRadio } from './bluetooth-radio';
import type { CallMedia, CallVideoView } from './call-media';
import type { Clipboard } from './clipboard';
import type { Clock } from './clock';
import type { ConnectionPolicy } from './connection-policy';
import type { DeviceInfo } from './device-info';
import type { FileSystem } from './file-system';
import type { ForegroundService } from './foreground-service';
import type { Geolocation } from './geolocation';
import type { KeyValueStorage } from './key-value-storage';
import type { Keystore } from './keystore';
import type { LocationMap } from './location-map';
import type { LockScreen } from './lock-screen';
import type { Nfc } from './nfc';
import type { Notifications } from './notifications';
import type { Permissions } from './permissions';
import type { PushService } from './push-service';
import type { Sqlite } from './sqlite';

/** Everything that the app needs from the device. An entry point supplies the implementations. */
export interface PlatformAdapters extends AttachmentAdapters {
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
  readonly addressBook: AddressBook;
  readonly nfc: Nfc;
  readonly bluetoothRadio: BluetoothRadio;
  readonly foregroundService: ForegroundService;
  readonly push: PushService;
  readonly localNotifications: Notifications;
  readonly lockScreen: LockScreen;
  readonly geolocation: Geolocation;
  /** Null in a build without a Google Maps key. */
  readonly LocationMap: LocationMap | null;
  readonly callMedia: CallMedia;
  readonly CallVideoView: CallVideoView;
  readonly connectionPolicy: ConnectionPolicy;
  readonly assistantShortcuts: AssistantShortcuts;
}
