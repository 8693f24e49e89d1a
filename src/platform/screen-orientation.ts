import { getOrientationAsync, lockAsync, lockPlatformAsync, OrientationLock } from 'expo-screen-orientation';
import { Platform } from 'react-native';

import type { ScreenOrientation } from '@/src/services/screen-orientation';

/** `ActivityInfo.SCREEN_ORIENTATION_LOCKED`. */
const ANDROID_CURRENT_ORIENTATION_LOCK = 14;

/**
 * Android orients a recording by the display, and only `ALL` rotates the display while auto-rotate is off.
 * An iPhone with a notch rejects `ALL`, because it includes upside-down portrait.
 */
const ROTATION_LOCK = Platform.OS === 'android' ? OrientationLock.ALL : OrientationLock.DEFAULT;

/** No route may set the `orientation` screen option: react-native-screens would then override these locks. */
export const screenOrientation: ScreenOrientation = {
  allowRotation: () => lockAsync(ROTATION_LOCK),
  async lockCurrentOrientation() {
    await lockPlatformAsync({
      screenOrientationConstantAndroid: ANDROID_CURRENT_ORIENTATION_LOCK,
      screenOrientationArrayIOS: [await getOrientationAsync()],
    });
  },
  lockPortrait: () => lockAsync(OrientationLock.PORTRAIT_UP),
};
