import { createCryptoPrimitives } from '@alcove/crypto';
import * as ReactNativeFs from '@dr.pogodin/react-native-fs';
import { isSQLCipher, openAsync } from '@op-engineering/op-sqlite';
// The default instance is excluded from iOS backups; one from `createAsyncStorage` is not.
import AsyncStorage from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import * as DocumentPicker from '@react-native-documents/picker';
import { viewDocument } from '@react-native-documents/viewer';
import * as WebRtc from '@stream-io/react-native-webrtc';
import { AppState, DeviceEventEmitter, Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';
import { Config } from 'react-native-config';
import Contacts from 'react-native-contacts';
import { getModel } from 'react-native-device-info';
import GeolocationService from 'react-native-geolocation-service';
import * as ImagePicker from 'react-native-image-picker';
import InCallManager from 'react-native-incall-manager';
import * as Keychain from 'react-native-keychain';
import { getCountry, uses24HourClock } from 'react-native-localize';
import * as Maps from 'react-native-maps';
import NfcManager from 'react-native-nfc-manager';
import { createSound } from 'react-native-nitro-sound';
import * as NotifyKit from 'react-native-notify-kit';
import RNPermissions from 'react-native-permissions';
import QuickCrypto from 'react-native-quick-crypto';
import { RELEASE_CONNECTION_POLICY } from '../platform/connection-policy';
import type { PlatformAdapters } from '../platform/platform-adapters';
import { createAddressBook } from './address-book';
import { createAppState } from './app-state';
import { createAssistantShortcuts } from './assistant-shortcuts';
import { createFileExporter } from './attachments/file-exporter';
import { createFilePicker } from './attachments/file-picker';
import { createFileTransfer } from './attachments/file-transfer';
import { createPhotoEncoder } from './attachments/photo-encoder';
import { createVoiceAudio } from './attachments/voice-audio';
import { createBluetoothRadio } from './bluetooth/bluetooth-radio';
import { createCallVideoView } from './calls/call-video-view';
import { createPhoneCallMedia } from './calls/phone-call-media';
import { createClipboard } from './clipboard';
import { systemClock } from './clock';
import { createDeviceInfo } from './device-info';
import { createFileSystem } from './file-system';
import { createForegroundService } from './foreground-service';
import { createGeolocation } from './geolocation';
import { createKeyValueStorage } from './key-value-storage';
import { createKeystore } from './keystore';
import { createLocationMap } from './location-map';
import { createLockScreen } from './lock-screen';
import { createNfc } from './nfc';
import { createNotifications } from './notifications';
import { createPermissions } from './permissions';
import { parseServerUrl } from './server-url';
import { createSocketPushService } from './socket-push-service';
import NativeAssistantShortcuts from './specs/NativeAssistantShortcuts';
import NativeBluetoothPeripheral from './specs/NativeBluetoothPeripheral';
import NativeCardEmulation from './specs/NativeCardEmulation';
import NativeFileSync from './specs/NativeFileSync';
import NativeFrameEncryption from './specs/NativeFrameEncryption';
import NativeLockScreen from './specs/NativeLockScreen';
import NativePhotoEncoder from './specs/NativePhotoEncoder';
import NativeRemoteAudioSink from './specs/NativeRemoteAudioSink';
import { createSqlite } from './sqlite';

export function createNativeAdapters(
  serverUrl = parseServerUrl(Config.ALCOVE_SERVER_URL),
): PlatformAdapters {
  const appState = createAppState(AppState);
  const deviceInfo = createDeviceInfo({
    platform: Platform,
    getModel,
    getCountry,
    uses24HourClock,
  });
  const { operatingSystem } = deviceInfo;
  const fileSystem = createFileSystem(ReactNativeFs, NativeFileSync);
  const permissions = createPermissions(RNPermissions, Platform);
  const foregroundService = createForegroundService({
    library: NotifyKit,
    operatingSystem,
    appState,
    permissions,
  });

  return {
    serverUrl,
    clock: systemClock,
    crypto: createCryptoPrimitives(QuickCrypto),
    keystore: createKeystore(Keychain),
    fileSystem,
    fileTransfer: createFileTransfer(ReactNativeFs),
    filePicker: createFilePicker({
      documentPicker: DocumentPicker,
      imagePicker: ImagePicker,
      fileSystem,
      operatingSystem,
    }),
    fileExporter: createFileExporter({
      library: { saveDocuments: DocumentPicker.saveDocuments, viewDocument },
      appState,
      operatingSystem,
    }),
    photoEncoder: createPhotoEncoder(NativePhotoEncoder),
    voiceAudio: createVoiceAudio(createSound(), (isOn) => InCallManager.setKeepScreenOn(isOn)),
    sqlite: createSqlite({ isSQLCipher, openAsync }),
    keyValueStorage: createKeyValueStorage(AsyncStorage),
    appState,
    deviceInfo,
    clipboard: createClipboard(Clipboard),
    addressBook: createAddressBook(Contacts),
    nfc: createNfc(NfcManager, NativeCardEmulation, operatingSystem),
    bluetoothRadio: createBluetoothRadio(() => new BleManager(), NativeBluetoothPeripheral),
    permissions,
    foregroundService,
    push: createSocketPushService(foregroundService),
    localNotifications: createNotifications(NotifyKit, operatingSystem),
    lockScreen: createLockScreen(NativeLockScreen),
    geolocation: createGeolocation(GeolocationService, operatingSystem, systemClock),
    LocationMap: createLocationMap(Maps, Config.GOOGLE_MAPS_API_KEY),
    callMedia: createPhoneCallMedia({
      webRtc: WebRtc,
      frameEncryption: NativeFrameEncryption,
      remoteAudioSink: NativeRemoteAudioSink,
      inCallManager: InCallManager,
      deviceEvents: DeviceEventEmitter,
      platform: Platform,
    }),
    CallVideoView: createCallVideoView(WebRtc.RTCView),
    connectionPolicy: RELEASE_CONNECTION_POLICY,
    assistantShortcuts: createAssistantShortcuts(NativeAssistantShortcuts),
  };
}
