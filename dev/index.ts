import '@expo/metro-runtime';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { registerRootComponent } from 'expo';

async function startApp(): Promise<void> {
  // Skia reads the CanvasKit global when it is imported, so `DevApp` is imported after CanvasKit has loaded.
  await LoadSkiaWeb({ locateFile: (fileName) => `/static/canvaskit/${fileName}` });
  const { DevApp } = await import('./DevApp');
  registerRootComponent(DevApp);
}

void startApp();
