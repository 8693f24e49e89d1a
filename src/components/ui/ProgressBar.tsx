import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { applyOpacity, colors } from '@/src/theme/colors';
import { radii } from '@/src/theme/layout';
import { durationsMs } from '@/src/theme/motion';

/** Frequent updates restart the animation, so an easing with a slow start would lag behind `fraction`. */
const FILL_TIMING = { duration: durationsMs.medium, easing: Easing.out(Easing.quad) };

interface ProgressBarProps {
  /** The filled fraction, from 0 to 1. */
  fraction: number;
  /** A `#RRGGBB` colour for the fill and its tinted track. */
  color?: string;
  height?: number;
  /** Omit it when adjacent text states the value; screen readers then skip the bar. */
  accessibilityLabel?: string;
  testID?: string;
}

export function ProgressBar({
  fraction,
  color = colors.primary,
  height = 6,
  accessibilityLabel,
  testID,
}: ProgressBarProps): ReactElement {
  const percentage = fraction * 100;
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percentage}%` as const, FILL_TIMING),
  }));

  return (
    <View
      accessible={accessibilityLabel !== undefined}
      accessibilityLabel={accessibilityLabel}
      role="progressbar"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percentage)}
      style={[styles.track, { height, backgroundColor: applyOpacity(color, 0.18) }]}
      testID={testID}
    >
      <Animated.View style={[styles.fill, { backgroundColor: color }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', borderRadius: radii.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.pill },
});
