import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../platform/key-value-storage';

export type AsyncStorageLibrary = Pick<
  AsyncStorage,
  'getItem' | 'setItem' | 'removeItem' | 'getAllKeys'
>;

export function createKeyValueStorage(asyncStorage: AsyncStorageLibrary): KeyValueStorage {
  return {
    readValue: (key) => asyncStorage.getItem(key),
    writeValue: (key, value) => asyncStorage.setItem(key, value),
    deleteValue: (key) => asyncStorage.removeItem(key),
    listKeys: () => asyncStorage.getAllKeys(),
  };
}
