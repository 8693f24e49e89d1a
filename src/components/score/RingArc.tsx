import { useEffect, useId, type ReactElement } from 'react';
import Animated, { clamp, useAnimatedProps, useSharedValue, withSpring } from 'react-native-reanimated';
import { Circle, Defs, LinearGradient, Stop } from 'react-native-svg';

import { RING_SPRING } from '@/src/theme/motion';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const TRACK_OPACITY = 0.18;
const GRADIENT_END_OPACITY = 0.6;

interface RingArcProps {
  /** The x and y of the centre in the parent `Svg`. */
  center: number;
  radius: number;
  strokeWidth: number;
  color: string;
  /** The filled fraction of the circumference, from 0 to 1. */
  fraction: number;
}

/** A circular track and its fill, which starts at the positive x axis. */
export function RingArc({ center, radius, strokeWidth, color, fraction }: RingArcProps): ReactElement {
  const gradientId = useId();
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };

  const animatedFraction = useSharedValue(0);
  useEffect(() => {
    animatedFraction.set(withSpring(fraction, RING_SPRING));
  }, [animatedFraction, fraction]);
  // The spring overshoots, and a fraction above 1 would open a gap at the start of the ring.
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - clamp(animatedFraction.get(), 0, 1)),
  }));

  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0.3" stopColor={color} />
          <Stop offset="1" stopColor={color} stopOpacity={GRADIENT_END_OPACITY} />
        </LinearGradient>
      </Defs>
      <Circle {...circleProps} stroke={color} strokeOpacity={TRACK_OPACITY} testID="ring-track" />
      {fraction > 0 && (
        <AnimatedCircle
          {...circleProps}
          animatedProps={animatedProps}
          stroke={`url(#${gradientId})`}
          strokeDasharray={[circumference, circumference]}
          strokeLinecap="round"
          testID="ring-fill"
        />
      )}
    </>
  );
}
