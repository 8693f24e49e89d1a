import * as Haptics from 'expo-haptics';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { MIN_TOUCH_TARGET_SIZE } from '@/src/theme/layout';

import { convertTimeToX, convertXToTime, type ScrubberScale } from './scrubber-scale';
import { ScrubberMarkers, type ScrubberMarker } from './ScrubberMarkers';
import { ScrubberTrack } from './ScrubberTrack';
import type { TimeRange, TransportStore } from './transport';

const DRAG_ACTIVATION_DISTANCE = 4;
const MARKER_HIT_RADIUS = 14;

export interface ScrubberProps {
  playback: TransportStore;
  range: TimeRange;
  markers: readonly ScrubberMarker[];
}

/** A drag or a tap seeks within `range` and leaves the video paused. A tap near a marker seeks to its peak. */
export function Scrubber({ playback, range, markers }: ScrubberProps): ReactElement {
  const [width, setWidth] = useState(0);
  const scale: ScrubberScale = { ...range, width };
  const { seekTo, setScrubbing } = playback.getState();

  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
    .onStart(() => setScrubbing(true))
    .onUpdate(({ x }) => seekTo(convertXToTime(scale, x)))
    .onEnd(() => setScrubbing(false))
    .withTestId('scrubber-pan');

  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x }) => {
      const marker = findMarkerNear(markers, scale, x);
      if (marker) void Haptics.selectionAsync();
      seekTo(marker?.peakMs ?? convertXToTime(scale, x));
    })
    .withTestId('scrubber-tap');

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.scrubber}
        testID="scrubber"
      >
        <ScrubberTrack playback={playback} scale={scale}>
          {width > 0 && <ScrubberMarkers markers={markers} scale={scale} />}
        </ScrubberTrack>
      </View>
    </GestureDetector>
  );
}

function findMarkerNear(
  markers: readonly ScrubberMarker[],
  scale: ScrubberScale,
  x: number,
): ScrubberMarker | null {
  const distances = markers.map(({ peakMs }) => Math.abs(convertTimeToX(scale, peakMs) - x));
  const minDistance = Math.min(...distances);
  return minDistance <= MARKER_HIT_RADIUS ? markers[distances.indexOf(minDistance)] : null;
}

const styles = StyleSheet.create({
  scrubber: { height: MIN_TOUCH_TARGET_SIZE },
});
