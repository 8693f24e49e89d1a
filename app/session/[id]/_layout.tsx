import { useLocalSearchParams } from 'expo-router';
import { Tabs, type BottomTabNavigationOptions } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { SessionScreen } from '@/src/components/session/SessionScreen';
import { SessionTabBar } from '@/src/components/session/SessionTabBar';
import { VideoSpeedGuard } from '@/src/components/session/VideoSpeedGuard';
import { colors } from '@/src/theme/colors';

const SCREEN_OPTIONS: BottomTabNavigationOptions = {
  headerShown: false,
  tabBarPosition: 'top',
  // The scenes are transparent over one gradient, and the fade leaves each inactive scene at opacity 0.
  animation: 'fade',
  sceneStyle: { backgroundColor: colors.transparent },
};

/** With `backBehavior="none"`, Back leaves the session from every tab. */
export default function SessionLayout(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <SessionScreen sessionId={id}>
      <Tabs
        backBehavior="none"
        screenOptions={SCREEN_OPTIONS}
        screenLayout={({ route, children }) => (
          <VideoSpeedGuard routeName={route.name}>{children}</VideoSpeedGuard>
        )}
        tabBar={(props) => <SessionTabBar {...props} />}
      >
        <Tabs.Screen
          name="index"
          options={{ title: 'Overview', tabBarButtonTestID: 'session-tab-overview' }}
        />
        <Tabs.Screen name="video" options={{ title: 'Video', tabBarButtonTestID: 'session-tab-video' }} />
        <Tabs.Screen name="charts" options={{ title: 'Charts', tabBarButtonTestID: 'session-tab-charts' }} />
        <Tabs.Screen
          name="strokes"
          options={{ title: 'Strokes', tabBarButtonTestID: 'session-tab-strokes' }}
        />
        <Tabs.Screen
          name="coaching"
          options={{ title: 'Coaching', tabBarButtonTestID: 'session-tab-coaching' }}
        />
      </Tabs>
    </SessionScreen>
  );
}
