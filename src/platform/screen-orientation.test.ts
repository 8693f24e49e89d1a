import {
  getOrientationAsync,
  lockAsync,
  lockPlatformAsync,
  Orientation,
  OrientationLock,
} from 'expo-screen-orientation';
import { Platform } from 'react-native';

import { screenOrientation } from './screen-orientation';

jest.mock('expo-screen-orientation', () => ({
  ...jest.requireActual('expo-screen-orientation'),
  getOrientationAsync: jest.fn(),
  lockAsync: jest.fn(),
  lockPlatformAsync: jest.fn(),
}));

test('follows the sensor on Android, and the default orientations on iOS', async () => {
  await screenOrientation.allowRotation();

  const expectedLock = Platform.select({ android: OrientationLock.ALL, ios: OrientationLock.DEFAULT });
  expect(lockAsync).toHaveBeenLastCalledWith(expectedLock);
});

test('locks the current orientation', async () => {
  jest.mocked(getOrientationAsync).mockResolvedValue(Orientation.LANDSCAPE_LEFT);

  await screenOrientation.lockCurrentOrientation();

  expect(lockPlatformAsync).toHaveBeenLastCalledWith({
    screenOrientationConstantAndroid: 14,
    screenOrientationArrayIOS: [Orientation.LANDSCAPE_LEFT],
  });
});

test('locks upright portrait', async () => {
  await screenOrientation.lockPortrait();

  expect(lockAsync).toHaveBeenLastCalledWith(OrientationLock.PORTRAIT_UP);
});
