import { VideoView, type VideoPlayer } from 'expo-video';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import type { SessionSamples } from '@/src/analysis/frame-samples';
import type { Rect, Size } from '@/src/analysis/joints';
import type { Swing } from '@/src/analysis/types';
import { LoadingState } from '@/src/components/ui/LoadingState';
import { colors } from '@/src/theme/colors';
import { radii } from '@/src/theme/layout';

import type { PlaybackStore } from './playback-store';
import { SkeletonOverlay, WristPathOverlay } from './VideoOverlays';

export interface VideoAnalysis {
  samples: SessionSamples;
  swings: readonly Swing[];
}

interface SkeletonVideoProps {
  player: VideoPlayer;
  playback: PlaybackStore;
  /** Null shows the video without a skeleton. */
  analysis: VideoAnalysis | null;
  /** The visible region, in pixels of the frame, with the aspect ratio of `style`. Requires `analysis`. */
  viewBox?: Rect;
  isMirrored?: boolean;
  /** Sets the size. Without `viewBox`, the whole frame is letterboxed in it. */
  style: StyleProp<ViewStyle>;
}

/** A video with the skeleton of the displayed frame and the wrist path of the swing in progress. */
export function SkeletonVideo({
  player,
  playback,
  analysis,
  viewBox,
  isMirrored,
  style,
}: SkeletonVideoProps): ReactElement {
  const status = useStore(playback, (state) => state.status);
  const cropStyle = analysis && viewBox && getCropStyle(viewBox, analysis.samples.frameSize);
  return (
    <View style={[styles.container, style]} testID="skeleton-video">
      <View style={[StyleSheet.absoluteFill, isMirrored && styles.mirrored]} testID="video-layers">
        <View style={[StyleSheet.absoluteFill, cropStyle]} testID="video-crop">
          <VideoView
            player={player}
            contentFit="contain"
            nativeControls={false}
            allowsVideoFrameAnalysis={false}
            // Android's default SurfaceView ignores rounded corners and the opacity of the tab transition.
            surfaceType="textureView"
            style={styles.video}
          />
        </View>
        {status === 'ready' && analysis && (
          <>
            <WristPathOverlay playback={playback} viewBox={viewBox} {...analysis} />
            <SkeletonOverlay playback={playback} viewBox={viewBox} {...analysis} />
          </>
        )}
      </View>
      {status === 'loading' && (
        <View style={[StyleSheet.absoluteFill, styles.loading]}>
          <LoadingState message="Loading your video…" />
        </View>
      )}
    </View>
  );
}

/** Returns the transform that makes `viewBox` of a letterboxed frame fill the view. */
function getCropStyle({ x, y, width, height }: Rect, frameSize: Size): ViewStyle {
  const offsetX = frameSize.width / 2 - (x + width / 2);
  const offsetY = frameSize.height / 2 - (y + height / 2);
  return {
    transform: [
      { translateX: `${(100 * offsetX) / width}%` },
      { translateY: `${(100 * offsetY) / height}%` },
      { scale: Math.max(frameSize.width / width, frameSize.height / height) },
    ],
  };
}

const styles = StyleSheet.create({
  container: { borderRadius: radii.control, backgroundColor: colors.black, overflow: 'hidden' },
  video: { width: '100%', height: '100%' },
  mirrored: { transform: [{ scaleX: -1 }] },
  loading: { backgroundColor: colors.black },
});
