import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { MIN_TOUCH_TARGET_SIZE } from '@/src/theme/layout';
import { durationsMs, PRESSED_SCALE } from '@/src/theme/motion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_OPACITY = 0.8;
const DISABLED_OPACITY = 0.4;

interface TouchTargetProps extends Omit<PressableProps, 'children' | 'style' | 'onPressIn' | 'onPressOut'> {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: at least 44 pt square, a button by default, and scaled down while pressed. */
export function TouchTarget({ style, disabled, ...pressableProps }: TouchTargetProps): ReactElement {
  const pressProgress = useSharedValue(0);
  const feedbackStyle = useAnimatedStyle(() => ({
    opacity: disabled ? DISABLED_OPACITY : interpolate(pressProgress.get(), [0, 1], [1, PRESSED_OPACITY]),
    transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, PRESSED_SCALE]) }],
  }));

  return (
    <AnimatedPressable
      accessibilityRole="button"
      {...pressableProps}
      disabled={disabled}
      onPressIn={() => pressProgress.set(withTiming(1, { duration: durationsMs.fast }))}
      onPressOut={() => pressProgress.set(withTiming(0, { duration: durationsMs.fast }))}
      style={[styles.target, style, feedbackStyle]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_TARGET_SIZE, minHeight: MIN_TOUCH_TARGET_SIZE },
});
