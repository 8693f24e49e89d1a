import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { UnderlineTabBar } from '@/src/components/ui/UnderlineTabBar';
import { spacing } from '@/src/theme/layout';

import { useCurrentSession } from './session-context';

/** Renders one tab per route of the navigator, from its `title` and `tabBarButtonTestID` options. */
export function SessionTabBar({ state, descriptors, navigation }: BottomTabBarProps): ReactElement {
  const { id } = useCurrentSession();
  const options = state.routes.map((route) => {
    const { title = route.name, tabBarButtonTestID } = descriptors[route.key].options;
    return { value: route.name, label: title, testID: tabBarButtonTestID };
  });

  return (
    <View style={styles.container}>
      <UnderlineTabBar
        options={options}
        value={state.routes[state.index].name}
        onChange={(routeName) => navigation.navigate(routeName, { id })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg },
});
