import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '@/src/services/key-value-storage';

import { throwWriteError } from './storage-errors';

export const keyValueStorage: KeyValueStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value).catch(throwWriteError),
  removeItem: (key) => AsyncStorage.removeItem(key).catch(throwWriteError),
  getAllKeys: () => AsyncStorage.getAllKeys(),
  multiGet: (keys) => AsyncStorage.multiGet(keys),
};
