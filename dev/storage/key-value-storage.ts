import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '@/src/services/key-value-storage';

import { rethrowWriteError } from './write-error';

export const keyValueStorage: KeyValueStorage = {
  ...AsyncStorage,
  setItem: (key, value) => AsyncStorage.setItem(key, value).catch(rethrowWriteError),
};
