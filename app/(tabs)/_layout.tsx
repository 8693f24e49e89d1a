import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { CaptureButton } from '@/src/components/capture/CaptureButton';
import { CaptureSheet } from '@/src/components/capture/CaptureSheet';
import { FloatingTabBar } from '@/src/components/shell/FloatingTabBar';
import { Icon } from '@/src/components/ui/Icon';
import { useBottomSheet } from '@/src/components/ui/use-bottom-sheet';
import { useLibraryStore } from '@/src/hooks/use-stores';

const TABS = [
  { name: 'index', title: 'Home', icon: 'home' },
  { name: 'library', title: 'Library', icon: 'albums' },
  { name: 'compare', title: 'Compare', icon: 'git-compare' },
] as const;

export default function TabsLayout(): ReactElement {
  const captureSheet = useBottomSheet();
  // Loading the library deletes temporary files, so no capture may start before it has finished.
  const isLibraryReady = useLibraryStore(({ status }) => status === 'ready');

  function renderTabBar(props: BottomTabBarProps): ReactElement {
    // On Compare, the capture button would cover the playback controls.
    const isCompareSelected = props.state.routes[props.state.index].name === 'compare';
    return (
      <>
        <FloatingTabBar {...props} />
        {isLibraryReady && !isCompareSelected && <CaptureButton onPress={captureSheet.openSheet} />}
      </>
    );
  }

  return (
    <>
      <Tabs screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
        {TABS.map(({ name, title, icon }) => (
          <Tabs.Screen
            key={name}
            name={name}
            options={{
              title,
              tabBarButtonTestID: `tab-${title.toLowerCase()}`,
              tabBarIcon: ({ color, size }) => <Icon name={icon} color={color} size={size} />,
            }}
          />
        ))}
      </Tabs>
      <CaptureSheet controller={captureSheet} />
    </>
  );
}
