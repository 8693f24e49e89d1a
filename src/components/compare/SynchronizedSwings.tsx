import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { Size } from '@/src/analysis/joints';
import { clampValue } from '@/src/analysis/series/statistics';
import { useTabBarPadding } from '@/src/components/shell/floating-controls';
import { ActionButton } from '@/src/components/ui/ActionButton';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { usePauseOnBlur } from '@/src/components/video/use-playback';
import { spacing } from '@/src/theme/layout';
import { MAX_COMPACT_FONT_SCALE } from '@/src/theme/typography';

import { SwingPane } from './SwingPane';
import { createSynchronizedStore } from './synchronized-store';
import { SynchronizedControls } from './SynchronizedControls';
import { useSwingClip, type SwingSource } from './use-swing-clip';

/** The total height of the header, the session and swing pickers and the controls, at the default text size. */
const RESERVED_HEIGHT = 380;
// Multiples of a video's width.
const MIN_VIDEO_HEIGHT_SCALE = 1.12;
const MAX_VIDEO_HEIGHT_SCALE = 1.3;

interface SynchronizedSwingsProps {
  before: SwingSource;
  after: SwingSource;
  onRetry: () => void;
}

/** Two swings, aligned at their peaks, under one set of controls. */
export function SynchronizedSwings({ before, after, onRetry }: SynchronizedSwingsProps): ReactElement {
  const beforeSide = useSwingClip(before);
  const afterSide = useSwingClip(after);
  const clips = [beforeSide.clip, afterSide.clip];
  const [playback] = useState(() => createSynchronizedStore(clips));
  useEffect(
    () => playback.getState().attachClips([beforeSide.clip, afterSide.clip]),
    [playback, beforeSide.clip, afterSide.clip],
  );
  usePauseOnBlur(playback);

  const hasFailed = useStore(playback, ({ status }) => status === 'failed');
  const hasBeforeFailed = useStore(beforeSide.clip.playback, ({ status }) => status === 'failed');
  const [isMirrored, setIsMirrored] = useState(false);
  const videoSize = useVideoSize();

  if (hasFailed) {
    const { session } = hasBeforeFailed ? before : after;
    return (
      <EmptyState
        icon="videocam-off"
        title={`Couldn't play “${session.name}”`}
        message="Its scores are safe. Try again, or choose another session above."
      >
        <ActionButton label="Try again" icon="refresh" onPress={onRetry} />
      </EmptyState>
    );
  }

  return (
    <>
      <View style={styles.row}>
        <SwingPane side="before" {...beforeSide} videoSize={videoSize} isMirrored={false} />
        <SwingPane side="after" {...afterSide} videoSize={videoSize} isMirrored={isMirrored} />
      </View>
      <SynchronizedControls
        playback={playback}
        clips={clips}
        isMirrored={isMirrored}
        onMirrorChange={setIsMirrored}
      />
    </>
  );
}

function useVideoSize(): Size {
  const windowSize = useWindowDimensions();
  const fontScale = clampValue(windowSize.fontScale, 1, MAX_COMPACT_FONT_SCALE);
  const occupiedHeight = useSafeAreaInsets().top + RESERVED_HEIGHT * fontScale + useTabBarPadding();
  const width = (windowSize.width - 2 * spacing.lg - spacing.sm) / 2;
  const height = clampValue(
    windowSize.height - occupiedHeight,
    width * MIN_VIDEO_HEIGHT_SCALE,
    width * MAX_VIDEO_HEIGHT_SCALE,
  );
  return { width, height };
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
});
