import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { FrameSample } from '@/src/analysis/frame-samples';
import type { Rect } from '@/src/analysis/joints';
import type { PhaseName, SwingPhase } from '@/src/analysis/swing-phases';
import type { Swing } from '@/src/analysis/types';
import { Icon } from '@/src/components/ui/Icon';
import { TouchTarget } from '@/src/components/ui/TouchTarget';
import { DisplayListSvg } from '@/src/components/video/DisplayListSvg';
import { describeSwingAction } from '@/src/format/swings';
import { buildDisplayList } from '@/src/overlay/build-display-list';
import { applyOpacity, colors } from '@/src/theme/colors';
import { radii, spacing } from '@/src/theme/layout';
import { MAX_COMPACT_FONT_SCALE, textStyles } from '@/src/theme/typography';

const PHASE_LABELS: Record<PhaseName, string> = { backswing: 'Backswing', peak: 'Peak', finish: 'Finish' };

const FRAME_SIDE_PER_VIEW_BOX_HEIGHT = 2.6;

interface PhaseTileProps {
  swing: Swing;
  phase: SwingPhase;
  /** In pixels of the video frame. Null when `phase` has no sample. */
  viewBox: Rect | null;
  onPress: () => void;
}

export function PhaseTile({
  swing,
  phase: { name, sample },
  viewBox,
  onPress,
}: PhaseTileProps): ReactElement {
  const label = PHASE_LABELS[name];
  return (
    <TouchTarget
      accessibilityLabel={describeSwingAction(sample ? label : `${label} not seen`, swing)}
      accessibilityHint="Shows this moment in the video"
      onPress={onPress}
      style={styles.tile}
    >
      <View style={styles.picture}>
        {sample && viewBox ? (
          renderSkeleton(sample, swing, viewBox)
        ) : (
          <>
            <Icon name="eye-off" size={20} color={colors.neutral} />
            <Text maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} style={textStyles.caption}>
              Not seen
            </Text>
          </>
        )}
      </View>
      <View style={styles.caption}>
        <Icon name="play" size={10} color={colors.primaryLight} />
        <Text maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} style={styles.label}>
          {label}
        </Text>
      </View>
    </TouchTarget>
  );
}

function renderSkeleton(sample: FrameSample, swing: Swing, viewBox: Rect): ReactElement {
  // Bone width is a fraction of `frameSize`. Deriving it from `viewBox` gives near and distant players equal bones.
  const frameSide = viewBox.height * FRAME_SIDE_PER_VIEW_BOX_HEIGHT;
  const frameSize = { width: frameSide, height: frameSide };
  return (
    <DisplayListSvg
      displayList={buildDisplayList(sample, { frameSize, swing, includeReadout: false })}
      frameSize={frameSize}
      viewBox={viewBox}
      testID="phase-skeleton"
    />
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    borderRadius: radii.control,
    backgroundColor: applyOpacity(colors.black, 0.35),
    overflow: 'hidden',
  },
  picture: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    pointerEvents: 'none',
  },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: 6,
    backgroundColor: colors.primaryContainer,
  },
  label: { ...textStyles.label, fontSize: 11, color: colors.primaryLight },
});
