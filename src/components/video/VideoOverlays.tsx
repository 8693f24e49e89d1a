import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { SessionSamples } from '@/src/analysis/frame-samples';
import type { Rect } from '@/src/analysis/joints';
import type { Swing } from '@/src/analysis/types';
import { buildWristPath } from '@/src/overlay/build-wrist-path';
import { buildDisplayListAtTime, findSwingAtTime } from '@/src/overlay/timeline';

import { DisplayListSvg } from './DisplayListSvg';
import type { PlaybackStore } from './playback-store';
import { useCurrentSample } from './use-current-sample';

interface OverlayProps {
  playback: PlaybackStore;
  samples: SessionSamples;
  swings: readonly Swing[];
  viewBox?: Rect;
}

/** Re-renders once per sample. */
export function SkeletonOverlay({ playback, samples, swings, viewBox }: OverlayProps): ReactElement {
  const sample = useCurrentSample(playback, samples);
  const displayList = sample
    ? buildDisplayListAtTime(samples, swings, sample.tMs, { includeReadout: false })
    : [];
  return (
    <View style={StyleSheet.absoluteFill} testID="skeleton-overlay">
      <DisplayListSvg displayList={displayList} frameSize={samples.frameSize} viewBox={viewBox} />
    </View>
  );
}

/** Re-renders once per swing. */
export function WristPathOverlay({ playback, samples, swings, viewBox }: OverlayProps): ReactElement {
  const swing = useStore(playback, ({ timeMs }) => findSwingAtTime(swings, Math.round(timeMs)));
  const displayList = swing ? buildWristPath(samples, swing) : [];
  return (
    <View style={StyleSheet.absoluteFill} testID="wrist-path">
      <DisplayListSvg displayList={displayList} frameSize={samples.frameSize} viewBox={viewBox} />
    </View>
  );
}
