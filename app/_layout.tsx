import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { PickerOverlay } from '@/src/components/capture/PickerOverlay';
import { ErrorBoundary } from '@/src/components/shell/ErrorBoundary';
import { navigationTheme } from '@/src/components/shell/navigation-theme';
import { StoresProvider } from '@/src/components/shell/StoresProvider';
import { fontAssets } from '@/src/theme/font-assets';

void SplashScreen.preventAutoHideAsync();

/** Puts Home under a screen that a deep link opens. */
export const unstable_settings = { anchor: '(tabs)' };

const SCREEN_OPTIONS = {
  headerShown: false,
  // From iOS 26, a rightward drag anywhere navigates back by default, which competes with the scrubber and charts.
  fullScreenGestureEnabled: false,
};

export default function RootLayout(): ReactElement {
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...Ionicons.font });
  // After a `fontError`, the app starts with the system font.
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return (
    <StoresProvider>
      <GestureHandlerRootView>
        <ThemeProvider value={navigationTheme}>
          <StatusBar style="light" />
          <ErrorBoundary>
            {isReady && (
              <Stack
                screenOptions={SCREEN_OPTIONS}
                screenLayout={({ route, children }) => (
                  <ErrorBoundary canGoBack={route.name !== '(tabs)'}>{children}</ErrorBoundary>
                )}
              >
                <Stack.Screen name="(tabs)" />
                <Stack.Screen name="record" options={{ gestureEnabled: false }} />
                <Stack.Screen name="analysis" options={{ gestureEnabled: false }} />
              </Stack>
            )}
            <PickerOverlay />
          </ErrorBoundary>
        </ThemeProvider>
      </GestureHandlerRootView>
    </StoresProvider>
  );
}
