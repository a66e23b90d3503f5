import { noblePrimitives } from '@alcove/crypto/dev/noble-primitives';
import { createKeyValueStorage } from '../../src/native/key-value-storage';
import { createKeystore } from '../../src/native/keystore';
import type { PlatformAdapters } from '../../src/platform/platform-adapters';
import { DIRECT_CONNECTION_POLICY } from '../direct-connection-policy';
import type { FakeBluetoothRadio } from '../fakes/bluetooth/fake-bluetooth-radio';
import { FakeAppState } from '../fakes/fake-app-state';
import { FakeAsyncStorage } from '../fakes/fake-async-storage';
import { FakeDeviceInfo } from '../fakes/fake-device-info';
import {
  createFakeGeolocation,
  type FakeGeolocationService,
} from '../fakes/fake-geolocation-service';
import { FakeKeychain } from '../fakes/fake-keychain';
import { createFakeSystemAdapters, type FakeSystemAdapters } from '../fakes/fake-system-adapters';
import { createFakeNfc, type FakeNfc } from '../fakes/nfc/fake-nfc';
import { createBrowserAttachmentAdapters } from './attachments/browser-attachment-adapters';
import { createBrowserBluetoothRadio } from './browser-bluetooth-radio';
import { createBrowserFileSystem, SYSTEM_DIRECTORIES } from './browser-file-system';
import { BrowserPermissions } from './browser-permissions';
import { createBrowserSqlite } from './browser-sqlite';
import { createBrowserStorage } from './browser-storage';
import { createBrowserCallAdapters } from './calls/browser-call-adapters';
import type { DeviceOptions } from './device-options';
import { GridMap } from './GridMap';
import { createPreviewAddressBook } from './preview-address-book';
import { PreviewClock } from './preview-clock';

export interface PreviewAdapters
  extends Omit<PlatformAdapters, keyof FakeSystemAdapters>, FakeSystemAdapters {
  readonly clock: PreviewClock;
  readonly appState: FakeAppState;
  readonly permissions: BrowserPermissions;
  readonly nfc: FakeNfc;
  readonly bluetoothRadio: FakeBluetoothRadio;
  readonly geolocationService: FakeGeolocationService;
}

export function createPreviewAdapters(options: DeviceOptions): PreviewAdapters {
  const { name, operatingSystem, serverUrl } = options;
  const clock = new PreviewClock();
  const fileSystem = createBrowserFileSystem(`${name}/files`);
  const keychain = new FakeKeychain(operatingSystem, createBrowserStorage(`${name}/keychain/`));
  const asyncStorage = new FakeAsyncStorage(createBrowserStorage(`${name}/async-storage/`));
  const permissions = new BrowserPermissions(createBrowserStorage(`${name}/permissions/`));

  return {
    serverUrl,
    clock,
    crypto: noblePrimitives,
    keystore: createKeystore(keychain),
    fileSystem,
    sqlite: createBrowserSqlite(fileSystem),
    keyValueStorage: createKeyValueStorage(asyncStorage),
    appState: new FakeAppState(),
    deviceInfo: new FakeDeviceInfo(operatingSystem),
    clipboard: { copyText: (text) => void navigator.clipboard.writeText(text) },
    permissions,
    addressBook: createPreviewAddressBook(),
    nfc: createFakeNfc(operatingSystem),
    bluetoothRadio: createBrowserBluetoothRadio(),
    connectionPolicy: { ...DIRECT_CONNECTION_POLICY },
    LocationMap: GridMap,
    ...createFakeGeolocation(operatingSystem, clock),
    ...createBrowserAttachmentAdapters(fileSystem),
    ...createBrowserCallAdapters(),
    ...createFakeSystemAdapters(),
  };
}

/** Deletes what an uninstall deletes. iOS keeps keychain items. */
export async function deleteAppStorage(
  { name, operatingSystem }: DeviceOptions,
  adapters: PlatformAdapters,
): Promise<void> {
  await Promise.all(SYSTEM_DIRECTORIES.map(adapters.fileSystem.deletePath));
  const storage = createBrowserStorage(`${name}/`);
  for (const key of storage.keys()) {
    if (operatingSystem === 'android' || !key.startsWith('keychain/')) storage.delete(key);
  }
}
