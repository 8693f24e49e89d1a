import '@expo/metro-runtime';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { registerRootComponent } from 'expo';

import { isDesktopViewport, renderPhoneFrame } from './phone-frame';

async function startApp(): Promise<void> {
  // Skia reads the CanvasKit global when it is imported, so `DevApp` is imported after CanvasKit has loaded.
  await LoadSkiaWeb({ locateFile: (fileName) => `/static/canvaskit/${fileName}` });
  const { DevApp } = await import('./DevApp');
  registerRootComponent(DevApp);
}

if (isDesktopViewport()) renderPhoneFrame();
else void startApp();
