import { VideoView, type VideoPlayer } from 'expo-video';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import type { SessionSamples } from '@/src/analysis/frame-samples';
import type { Swing } from '@/src/analysis/types';
import { LoadingState } from '@/src/components/ui/LoadingState';
import { buildDisplayListAtTime } from '@/src/overlay/timeline';
import { colors } from '@/src/theme/colors';
import { radii } from '@/src/theme/layout';

import { DisplayListSvg } from './DisplayListSvg';
import type { PlaybackStore } from './playback-store';
import { useCurrentSample } from './use-current-sample';

export interface VideoAnalysis {
  samples: SessionSamples;
  swings: readonly Swing[];
}

interface SkeletonVideoProps {
  player: VideoPlayer;
  playback: PlaybackStore;
  /** Null shows the video without a skeleton. */
  analysis: VideoAnalysis | null;
  /** Sets the size, which may have any aspect ratio. */
  style: StyleProp<ViewStyle>;
}

/** A letterboxed video with the skeleton of the displayed frame. */
export function SkeletonVideo({ player, playback, analysis, style }: SkeletonVideoProps): ReactElement {
  const status = useStore(playback, (state) => state.status);
  return (
    <View style={[styles.container, style]} testID="skeleton-video">
      <VideoView
        player={player}
        contentFit="contain"
        nativeControls={false}
        allowsVideoFrameAnalysis={false}
        // Android's default SurfaceView ignores rounded corners and the opacity of the tab transition.
        surfaceType="textureView"
        style={styles.video}
      />
      <View style={[StyleSheet.absoluteFill, status === 'loading' && styles.loading]}>
        {status === 'loading' && <LoadingState message="Loading your video…" />}
        {status === 'ready' && analysis && <SkeletonOverlay playback={playback} {...analysis} />}
      </View>
    </View>
  );
}

function SkeletonOverlay({
  playback,
  samples,
  swings,
}: VideoAnalysis & { playback: PlaybackStore }): ReactElement {
  const sample = useCurrentSample(playback, samples);
  const displayList = sample
    ? buildDisplayListAtTime(samples, swings, sample.tMs, { includeReadout: false })
    : [];
  return <DisplayListSvg displayList={displayList} frameSize={samples.frameSize} testID="skeleton-overlay" />;
}

const styles = StyleSheet.create({
  container: { borderRadius: radii.control, backgroundColor: colors.black, overflow: 'hidden' },
  video: { width: '100%', height: '100%' },
  loading: { backgroundColor: colors.black },
});
