import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { useStore } from 'zustand';

import { formatTimestamp } from '@/src/format/time';
import { colors } from '@/src/theme/colors';
import { radii } from '@/src/theme/layout';

import {
  convertTimeToX,
  THUMB_SIZE,
  TRACK_CENTER_Y,
  TRACK_INSET,
  type ScrubberScale,
} from './scrubber-scale';
import type { TransportStore } from './transport';

const TRACK_HEIGHT = 6;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const ACCESSIBILITY_STEP_COUNT = 40;
const MIN_ACCESSIBILITY_STEP_MS = 200;

interface ScrubberTrackProps {
  playback: TransportStore;
  scale: ScrubberScale;
  /** Drawn above the track and below the thumb. */
  children: ReactNode;
}

/** The part of the scrubber that follows the playback position: the fill, the thumb and the spoken value. */
export function ScrubberTrack({ playback, scale, children }: ScrubberTrackProps): ReactElement {
  const timeMs = useStore(playback, (state) => state.timeMs);
  const durationMs = scale.endMs - scale.startMs;
  const fillWidth = convertTimeToX(scale, timeMs) - TRACK_INSET;

  function adjustPosition({ nativeEvent }: AccessibilityActionEvent): void {
    const { seekTo } = playback.getState();
    const stepMs = Math.max(durationMs / ACCESSIBILITY_STEP_COUNT, MIN_ACCESSIBILITY_STEP_MS);
    if (nativeEvent.actionName === 'increment') seekTo(Math.min(timeMs + stepMs, scale.endMs));
    if (nativeEvent.actionName === 'decrement') seekTo(Math.max(timeMs - stepMs, scale.startMs));
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      accessibilityLabel="Video position"
      aria-valuetext={`${formatTimestamp(timeMs - scale.startMs)} of ${formatTimestamp(durationMs)}`}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={adjustPosition}
      style={styles.container}
    >
      <View style={styles.track}>
        <View style={[styles.fill, { width: fillWidth }]} />
      </View>
      {children}
      <View style={[styles.thumb, { transform: [{ translateX: fillWidth }] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  track: {
    height: TRACK_HEIGHT,
    marginTop: TRACK_CENTER_Y - TRACK_HEIGHT / 2,
    marginHorizontal: TRACK_INSET,
    borderRadius: radii.pill,
    backgroundColor: colors.outlineStrong,
  },
  // Not the accent colour, against which a low score's red marker is not visible.
  fill: { height: TRACK_HEIGHT, borderRadius: radii.pill, backgroundColor: colors.textMuted },
  thumb: {
    position: 'absolute',
    top: TRACK_CENTER_Y - THUMB_SIZE / 2,
    left: 0,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.white,
  },
});
