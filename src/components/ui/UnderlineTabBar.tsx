import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { colors } from '@/src/theme/colors';
import { durationsMs } from '@/src/theme/motion';
import { fontFamilies, MAX_COMPACT_FONT_SCALE, textStyles } from '@/src/theme/typography';

import type { SelectionProps } from './selection-props';
import { TAB_LIST_PROPS } from './tab-list-props';
import { TouchTarget } from './TouchTarget';

export function UnderlineTabBar<Value extends string>({
  options,
  value,
  onChange,
}: SelectionProps<Value>): ReactElement {
  const tabWidthPercentage = 100 / options.length;
  const selectedIndex = options.findIndex((option) => option.value === value);
  const underlineStyle = useAnimatedStyle(() => ({
    left: withTiming(`${selectedIndex * tabWidthPercentage}%` as const, { duration: durationsMs.medium }),
  }));

  return (
    <View {...TAB_LIST_PROPS} style={styles.bar}>
      {options.map((option, index) => (
        <TouchTarget
          key={option.value}
          accessibilityRole="tab"
          aria-selected={index === selectedIndex}
          onPress={() => onChange(option.value)}
          style={styles.tab}
          testID={option.testID}
        >
          <Text
            adjustsFontSizeToFit
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={[textStyles.label, index === selectedIndex && styles.selectedLabel]}
          >
            {option.label}
          </Text>
        </TouchTarget>
      ))}
      <Animated.View style={[styles.underline, { width: `${tabWidthPercentage}%` }, underlineStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderBottomWidth: StyleSheet.hairlineWidth, borderColor: colors.outline },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  selectedLabel: { fontFamily: fontFamilies.extraBold, color: colors.primaryLight },
  underline: { position: 'absolute', bottom: 0, height: 2, borderRadius: 1, backgroundColor: colors.primary },
});
