import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';

import { RingArc } from './RingArc';

const RING_GAP = 3;

interface ConcentricRingsProps {
  /** Outermost first. A null score leaves its track empty. */
  rings: readonly { color: string; score: number | null }[];
  size: number;
  strokeWidth: number;
  accessibilityLabel: string;
  /** Centred inside the innermost ring. */
  children: ReactNode;
  testID?: string;
}

/** Draws scores from 0 to 100 as rings that fill clockwise from the top. */
export function ConcentricRings({
  rings,
  size,
  strokeWidth,
  children,
  ...viewProps
}: ConcentricRingsProps): ReactElement {
  const center = size / 2;
  return (
    <View {...viewProps} accessible role="img" style={[styles.container, { width: size, height: size }]}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <G transform={`rotate(-90 ${center} ${center})`}>
          {rings.map(({ color, score }, ringIndex) => (
            <RingArc
              key={ringIndex}
              center={center}
              radius={center - strokeWidth / 2 - ringIndex * (strokeWidth + RING_GAP)}
              strokeWidth={strokeWidth}
              color={color}
              fraction={(score ?? 0) / 100}
            />
          ))}
        </G>
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
});
