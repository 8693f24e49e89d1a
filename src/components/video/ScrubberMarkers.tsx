import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { fontFamilies, textStyles } from '@/src/theme/typography';

import { convertTimeToX, TRACK_CENTER_Y, type ScrubberScale } from './scrubber-scale';

const LABEL_WIDTH = 40;
const MIN_LABEL_SPACING = 24;
const TICK_HEIGHT = 20;
const MAX_LABEL_FONT_SCALE = 1.1;

export interface ScrubberMarker {
  peakMs: number;
  label: string;
  color: string;
}

interface ScrubberMarkersProps {
  /** In ascending `peakMs`. */
  markers: readonly ScrubberMarker[];
  scale: ScrubberScale;
}

/** One tick per marker. The labels are shown above the ticks unless any two would overlap. */
export function ScrubberMarkers({ markers, scale }: ScrubberMarkersProps): ReactElement {
  const positions = markers.map(({ peakMs }) => convertTimeToX(scale, peakMs));
  const hasLabels = positions.every(
    (x, index) => index === 0 || x - positions[index - 1] >= MIN_LABEL_SPACING,
  );

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {markers.map(({ peakMs, label, color }, index) => (
        <View key={peakMs} style={[styles.marker, { left: positions[index] - LABEL_WIDTH / 2 }]}>
          {hasLabels && (
            <Text maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE} style={styles.label}>
              {label}
            </Text>
          )}
          <View
            style={[styles.tick, !hasLabels && styles.narrowTick, { backgroundColor: color }]}
            testID="scrubber-marker"
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    width: LABEL_WIDTH,
    height: TRACK_CENTER_Y + TICK_HEIGHT / 2,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 1,
  },
  label: { ...textStyles.label, fontFamily: fontFamilies.extraBold, fontSize: 11 },
  tick: { width: 4, height: TICK_HEIGHT, borderRadius: 2 },
  narrowTick: { width: 2 },
});
