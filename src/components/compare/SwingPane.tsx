import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Size } from '@/src/analysis/joints';
import { SkeletonVideo } from '@/src/components/video/SkeletonVideo';
import { computeSwingViewBox } from '@/src/overlay/swing-view-box';
import { findNearestSampleTimeMs } from '@/src/overlay/timeline';
import { colors } from '@/src/theme/colors';
import { radii } from '@/src/theme/layout';

import type { ComparisonSide } from './session-pair';
import { SwingPicker } from './SwingPicker';
import type { SwingClip } from './use-swing-clip';

interface SwingPaneProps extends SwingClip {
  side: ComparisonSide;
  videoSize: Size;
  isMirrored: boolean;
}

/** One side's video, cropped to the player, above its swing picker. */
export function SwingPane({
  side,
  player,
  clip,
  selection,
  videoSize,
  isMirrored,
}: SwingPaneProps): ReactElement {
  const { playback, samples, swing } = clip;
  const aspectRatio = videoSize.width / videoSize.height;
  const viewBox = useMemo(
    () => computeSwingViewBox(samples, swing, aspectRatio),
    [samples, swing, aspectRatio],
  );
  // A seek to either end of the swing snaps to the nearest sample, which can be just outside its window.
  const drawnSwing = {
    ...swing,
    startMs: findNearestSampleTimeMs(samples, swing.startMs),
    endMs: findNearestSampleTimeMs(samples, swing.endMs),
  };

  return (
    <View style={[styles.pane, { width: videoSize.width }]} testID={`swing-${side}`}>
      <SkeletonVideo
        player={player}
        playback={playback}
        analysis={{ samples, swings: [drawnSwing] }}
        viewBox={viewBox}
        isMirrored={isMirrored}
        style={[videoSize, styles.video]}
      />
      <SwingPicker side={side} {...selection} />
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { borderRadius: radii.control, backgroundColor: colors.panelFloating, overflow: 'hidden' },
  video: { borderRadius: 0 },
});
