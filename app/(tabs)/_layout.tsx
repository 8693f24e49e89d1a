import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { CaptureButton } from '@/src/components/capture/CaptureButton';
import { CaptureSheet } from '@/src/components/capture/CaptureSheet';
import { FloatingTabBar } from '@/src/components/shell/FloatingTabBar';
import { Icon } from '@/src/components/ui/Icon';
import { useBottomSheet } from '@/src/components/ui/use-bottom-sheet';
import { useLibraryStore } from '@/src/hooks/use-stores';

export default function TabsLayout(): ReactElement {
  const captureSheet = useBottomSheet();
  // Loading the library deletes temporary files, so no capture may start before it has finished.
  const isLibraryReady = useLibraryStore(({ status }) => status === 'ready');

  return (
    <>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <FloatingTabBar {...props} />}>
        <Tabs.Screen
          name="index"
          options={{
            title: 'Home',
            tabBarButtonTestID: 'tab-home',
            tabBarIcon: ({ color, size }) => <Icon name="home" color={color} size={size} />,
          }}
        />
      </Tabs>
      {isLibraryReady && <CaptureButton onPress={captureSheet.openSheet} />}
      <CaptureSheet controller={captureSheet} />
    </>
  );
}
