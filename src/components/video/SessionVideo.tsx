import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';

import { ActionButton } from '@/src/components/ui/ActionButton';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { LoadingState } from '@/src/components/ui/LoadingState';
import { useSessionSamples, useSwings } from '@/src/hooks/use-session-data';
import { useServices } from '@/src/services/services-context';
import type { Session } from '@/src/storage/session-schema';
import { findFailureCause } from '@/src/stores/open-session-store';

import { VideoReview } from './VideoReview';

/** Loads the data of the Video tab. */
export function SessionVideo({ session }: { session: Session }): ReactElement {
  const samples = useSessionSamples(session);
  const swings = useSwings(session);
  const isVideoMissing = useIsFileMissing(session.videoPath);
  // A new key creates a new player.
  const [retryCount, setRetryCount] = useState(0);

  if (isVideoMissing) {
    return (
      <EmptyState
        icon="videocam-off"
        title="This video is missing"
        message="Your scores are safe, but CourtCoil no longer has the clip. Import it again to watch it."
        testID="video-missing"
      >
        <ActionButton label="Go to Home" icon="home" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    );
  }
  if (samples.status === 'loading' || swings.status === 'loading') {
    return <LoadingState message="Loading your video…" />;
  }

  const isAnalysisReady = samples.status === 'ready' && swings.status === 'ready';
  return (
    <VideoReview
      key={retryCount}
      session={session}
      analysis={isAnalysisReady ? { samples: samples.value, swings: swings.value } : null}
      failureCause={findFailureCause(samples, swings)}
      onRetry={() => setRetryCount(retryCount + 1)}
    />
  );
}

/** False while the check is pending, and when it fails: the video player then reports an unreadable file itself. */
function useIsFileMissing(path: string): boolean {
  const { fileStorage } = useServices();
  const [isMissing, setIsMissing] = useState(false);
  useEffect(() => {
    fileStorage.hasFile(path).then(
      (hasFile) => setIsMissing(!hasFile),
      () => setIsMissing(false),
    );
  }, [fileStorage, path]);
  return isMissing;
}
