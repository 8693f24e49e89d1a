import AsyncStorage from '@react-native-async-storage/async-storage';

import { keyValueStorage } from './key-value-storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeEach(async () => {
  await AsyncStorage.clear();
  await keyValueStorage.setItem('a', '1');
  await keyValueStorage.setItem('b', '2');
});

test('getItem returns the stored value', async () => {
  expect(await keyValueStorage.getItem('a')).toBe('1');
});

test('multiGet pairs each key with its value or null', async () => {
  expect(await keyValueStorage.multiGet(['b', 'missing'])).toEqual([
    ['b', '2'],
    ['missing', null],
  ]);
});

test('getAllKeys omits a removed key', async () => {
  await keyValueStorage.removeItem('a');

  expect(await keyValueStorage.getAllKeys()).toEqual(['b']);
});

test.each([
  'Failed to write value.Error Domain=NSCocoaErrorDomain Code=640 "Nicht genügend Speicherplatz."',
  'database or disk is full (code 13 SQLITE_FULL)',
])('setItem maps "%s" to storage-full', async (message) => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error(message));

  await expect(keyValueStorage.setItem('a', '3')).rejects.toMatchObject({ code: 'storage-full' });
});

test('setItem rethrows any other failure', async () => {
  const error = new Error('Database Error');
  AsyncStorage.setItem.mockRejectedValueOnce(error);

  await expect(keyValueStorage.setItem('a', '3')).rejects.toBe(error);
});
