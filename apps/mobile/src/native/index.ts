import { createCryptoPrimitives } from '@alcove/crypto';
import * as ReactNativeFs from '@dr.pogodin/react-native-fs';
import { isSQLCipher, openAsync } from '@op-engineering/op-sqlite';
// The default instance is excluded from iOS backups; one from `createAsyncStorage` is not.
import AsyncStorage from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { AppState, Platform } from 'react-native';
import { Config } from 'react-native-config';
import { getModel } from 'react-native-device-info';
import * as Keychain from 'react-native-keychain';
import { getCountry } from 'react-native-localize';
import RNPermissions from 'react-native-permissions';
import QuickCrypto from 'react-native-quick-crypto';
import type { PlatformAdapters } from '../platform/platform-adapters';
import { createAppState } from './app-state';
import { createClipboard } from './clipboard';
import { systemClock } from './clock';
import { createDeviceInfo } from './device-info';
import { createFileSystem } from './file-system';
import { createKeyValueStorage } from './key-value-storage';
import { createKeystore } from './keystore';
import { createPermissions } from './permissions';
import { parseServerUrl } from './server-url';
import { createSqlite } from './sqlite';

export function createNativeAdapters(
  serverUrl = parseServerUrl(Config.ALCOVE_SERVER_URL),
): PlatformAdapters {
  return {
    serverUrl,
    clock: systemClock,
    crypto: createCryptoPrimitives(QuickCrypto),
    keystore: createKeystore(Keychain),
    fileSystem: createFileSystem(ReactNativeFs),
    sqlite: createSqlite({ isSQLCipher, openAsync }),
    keyValueStorage: createKeyValueStorage(AsyncStorage),
    appState: createAppState(AppState),
    deviceInfo: createDeviceInfo({ platform: Platform, getModel, getCountry }),
    clipboard: createClipboard(Clipboard),
    permissions: createPermissions(RNPermissions, Platform),
  };
}
