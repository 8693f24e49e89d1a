import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { listIncludedSwings } from '@/src/analysis/session-summary';
import { SessionDataError } from '@/src/components/recovery/SessionDataError';
import { useTabContentStyle } from '@/src/components/session/use-tab-content-style';
import { ActionButton } from '@/src/components/ui/ActionButton';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { Panel } from '@/src/components/ui/Panel';
import { areAllSwingsExcluded } from '@/src/format/session-result';
import { useServices } from '@/src/services/services-context';
import type { Session } from '@/src/storage/session-schema';
import type { DataErrorCause } from '@/src/storage/storage-errors';
import { spacing } from '@/src/theme/layout';

import { CurrentSwingPanel } from './CurrentSwingPanel';
import { FrameReadout } from './FrameReadout';
import { ReviewControls } from './ReviewControls';
import { SkeletonVideo, type VideoAnalysis } from './SkeletonVideo';
import { usePlayback } from './use-playback';
import { useSeekRequest } from './use-seek-request';
import { useSwingLoop } from './use-swing-loop';

/** A fraction of the window's height that keeps the controls visible below a portrait clip. */
const MAX_VIDEO_HEIGHT_FRACTION = 0.45;

interface VideoReviewProps {
  session: Session;
  /** Null when the stored samples or swings are unreadable. */
  analysis: VideoAnalysis | null;
  /** Why `analysis` is null. */
  failureCause: DataErrorCause | null;
  onRetry: () => void;
}

/** The video stays fixed while the controls and values scroll below it. */
export function VideoReview({ session, analysis, failureCause, onRetry }: VideoReviewProps): ReactElement {
  const { fileStorage } = useServices();
  const { player, playback } = usePlayback(fileStorage.getUri(session.videoPath), {
    durationMs: session.durationMs,
    samples: analysis?.samples ?? null,
  });
  useSeekRequest(playback);
  const swings = listIncludedSwings(analysis?.swings ?? []);
  const loop = useSwingLoop(playback, swings);
  const hasFailed = useStore(playback, ({ status }) => status === 'failed');
  const windowSize = useWindowDimensions();
  const contentStyle = useTabContentStyle();

  if (hasFailed) {
    return (
      <EmptyState
        icon="videocam-off"
        title="Couldn't play this video"
        message="Your scores are safe. Try again, and if it still won't play, import the clip again."
        testID="video-error"
      >
        <ActionButton label="Try again" icon="refresh" onPress={onRetry} />
      </EmptyState>
    );
  }

  // The window of a looped swing can overlap that of the next swing.
  const displayedSwings = loop.loopedSwing ? [loop.loopedSwing] : swings;
  const videoWidth = windowSize.width - 2 * spacing.lg;
  const videoHeight = Math.min(
    (videoWidth * session.height) / session.width,
    windowSize.height * MAX_VIDEO_HEIGHT_FRACTION,
  );

  return (
    <>
      <SkeletonVideo
        player={player}
        playback={playback}
        analysis={analysis && { samples: analysis.samples, swings: displayedSwings }}
        style={[styles.video, { height: videoHeight }]}
      />
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={[contentStyle, styles.content]}>
        <ReviewControls playback={playback} durationMs={session.durationMs} swings={swings} loop={loop} />
        {analysis && (
          <>
            <CurrentSwingPanel
              playback={playback}
              swings={displayedSwings}
              areAllExcluded={areAllSwingsExcluded(session)}
            />
            <Panel style={styles.readout}>
              <FrameReadout playback={playback} samples={analysis.samples} />
            </Panel>
          </>
        )}
        {failureCause && (
          <SessionDataError
            variant="card"
            sessionId={session.id}
            cause={failureCause}
            title="Couldn't load the skeleton"
            testID="skeleton-error"
          />
        )}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  video: { marginTop: spacing.lg, marginHorizontal: spacing.lg, marginBottom: spacing.xs },
  content: { paddingTop: spacing.sm },
  readout: { paddingVertical: spacing.sm },
});
