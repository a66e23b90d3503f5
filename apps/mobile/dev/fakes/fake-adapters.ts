import nodeCrypto from 'node:crypto';
import { createCryptoPrimitives } from '@alcove/crypto';
import { createFileSystem } from '../../src/native/file-system';
import { createKeyValueStorage } from '../../src/native/key-value-storage';
import { createKeystore } from '../../src/native/keystore';
import { createSqlite } from '../../src/native/sqlite';
import type { PlatformAdapters } from '../../src/platform/platform-adapters';
import { DIRECT_CONNECTION_POLICY } from '../direct-connection-policy';
import {
  createFakeBluetoothRadio,
  type FakeBluetoothRadio,
} from './bluetooth/fake-bluetooth-radio';
import { createProcessMedium } from './bluetooth/radio-medium';
import {
  createFakeAttachmentAdapters,
  type FakeAttachmentLibraries,
} from './attachments/fake-attachment-adapters';
import {
  createFakeCallMedia,
  type FakeCallMedia,
  FakeCallVideoView,
} from './calls/fake-call-media';
import { FakeAddressBook } from './fake-address-book';
import { FakeAppState } from './fake-app-state';
import { FakeAsyncStorage } from './fake-async-storage';
import { FakeClipboard } from './fake-clipboard';
import { FakeClock } from './fake-clock';
import { FakeDeviceInfo } from './fake-device-info';
import { FakeFileSync } from './fake-file-sync';
import { createFakeGeolocation, type FakeGeolocationService } from './fake-geolocation-service';
import { FakeKeychain } from './fake-keychain';
import { FakeOpSqlite } from './fake-op-sqlite';
import { FakePermissions } from './fake-permissions';
import type { FakePhoneStorage } from './fake-phone-storage';
import { FakeReactNativeFs } from './fake-react-native-fs';
import { createFakeSystemAdapters, type FakeSystemAdapters } from './fake-system-adapters';
import { FaultInjector } from './fault-injector';
import { createFakeNfc, type FakeNfc } from './nfc/fake-nfc';

export interface FakeAdapters
  extends
    Omit<PlatformAdapters, keyof FakeSystemAdapters>,
    FakeAttachmentLibraries,
    FakeSystemAdapters {
  readonly faults: FaultInjector;
  readonly keychain: FakeKeychain;
  readonly geolocationService: FakeGeolocationService;
  readonly clock: FakeClock;
  readonly appState: FakeAppState;
  readonly deviceInfo: FakeDeviceInfo;
  readonly clipboard: FakeClipboard;
  readonly permissions: FakePermissions;
  readonly addressBook: FakeAddressBook;
  readonly nfc: FakeNfc;
  readonly bluetoothRadio: FakeBluetoothRadio;
  readonly callMedia: FakeCallMedia;
}

export interface FakeAdapterOptions {
  serverUrl: string;
  storage: FakePhoneStorage;
  clock?: FakeClock;
  /** Makes each database commit wait for the disk, as on a phone. */
  isFlushingEnabled?: boolean;
}

/** The adapters of one app process. Storage uses the shipped adapters on fakes of their libraries. */
export function createFakeAdapters(options: FakeAdapterOptions): FakeAdapters {
  const { serverUrl, storage, clock = new FakeClock() } = options;
  const faults = new FaultInjector();
  const appState = new FakeAppState();
  const fileSystem = createFileSystem(
    new FakeReactNativeFs(storage, faults),
    new FakeFileSync(storage, faults),
  );
  const keychain = new FakeKeychain(storage.operatingSystem, storage.keychainItems, faults);
  const radioMedium = createProcessMedium();
  const bluetoothRadio = createFakeBluetoothRadio(radioMedium);
  faults.onCrash(() => {
    bluetoothRadio.controller.setInRange(false);
    bluetoothRadio.peripheral.stopAdvertising();
    radioMedium.dispose();
  });

  return {
    serverUrl,
    faults,
    keychain,
    clock,
    crypto: createCryptoPrimitives(nodeCrypto),
    keystore: createKeystore(keychain),
    fileSystem,
    sqlite: createSqlite(new FakeOpSqlite(faults, options.isFlushingEnabled)),
    keyValueStorage: createKeyValueStorage(new FakeAsyncStorage(storage.asyncStorageItems, faults)),
    appState,
    deviceInfo: new FakeDeviceInfo(storage.operatingSystem),
    clipboard: new FakeClipboard(),
    addressBook: new FakeAddressBook(),
    nfc: createFakeNfc(storage.operatingSystem),
    bluetoothRadio,
    permissions: new FakePermissions(),
    callMedia: createFakeCallMedia(),
    CallVideoView: FakeCallVideoView,
    connectionPolicy: DIRECT_CONNECTION_POLICY,
    LocationMap: null,
    ...createFakeGeolocation(storage.operatingSystem, clock),
    ...createFakeAttachmentAdapters({ appState, faults, fileSystem, storage }),
    ...createFakeSystemAdapters(),
  };
}
