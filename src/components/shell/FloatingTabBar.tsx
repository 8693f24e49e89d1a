import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { BlurBackdrop } from '@/src/components/ui/BlurBackdrop';
import { TAB_LIST_PROPS } from '@/src/components/ui/tab-list-props';
import { TouchTarget } from '@/src/components/ui/TouchTarget';
import { colors } from '@/src/theme/colors';
import { radii, spacing } from '@/src/theme/layout';
import { fontFamilies, MAX_COMPACT_FONT_SCALE, textStyles } from '@/src/theme/typography';

import { FLOATING_MARGIN, TAB_BAR_HEIGHT } from './floating-controls';

const ICON_SIZE = 20;

/** Renders one tab per route, from the route's `title` and `tabBarIcon` options. */
export function FloatingTabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactElement {
  function selectTab(index: number): void {
    const route = state.routes[index];
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (index !== state.index && !event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <View {...TAB_LIST_PROPS} style={[styles.bar, { bottom: insets.bottom + FLOATING_MARGIN }]}>
      <BlurBackdrop />
      {state.routes.map((route, index) => {
        const { title, tabBarIcon, tabBarButtonTestID } = descriptors[route.key].options;
        const focused = index === state.index;
        const color = focused ? colors.primaryLight : colors.textPrimary;
        return (
          <TouchTarget
            key={route.key}
            accessibilityRole="tab"
            accessibilityLabel={title}
            aria-selected={focused}
            onPress={() => selectTab(index)}
            style={styles.tab}
            testID={tabBarButtonTestID}
          >
            {tabBarIcon?.({ focused, color, size: ICON_SIZE })}
            <Text
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              style={[styles.label, { color }]}
            >
              {title}
            </Text>
          </TouchTarget>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    right: FLOATING_MARGIN,
    left: FLOATING_MARGIN,
    flexDirection: 'row',
    height: TAB_BAR_HEIGHT,
    borderRadius: radii.pill,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.outlineStrong,
    overflow: 'hidden',
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  label: { ...textStyles.caption, fontFamily: fontFamilies.bold },
});
