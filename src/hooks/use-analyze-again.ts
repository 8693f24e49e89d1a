import { router } from 'expo-router';
import { useRef } from 'react';

import { NEWER_VERSION_MESSAGE, RETRY_MESSAGE } from '@/src/format/error-messages';
import { useServices } from '@/src/services/services-context';
import { getFailureCause } from '@/src/sessions/failure-cause';
import { VideoNotFoundError } from '@/src/storage/storage-errors';

import { useStores } from './use-stores';

/**
 * Returns a function that rebuilds the session's results from its stored video, on the Analysis screen.
 * It reports a failure to the player and never rejects.
 */
export function useAnalyzeAgain(sessionId: string): () => Promise<void> {
  const { systemDialogs } = useServices();
  const { analysis, library, settings } = useStores();
  // A second reset would delete the sample file of the job that the first one started.
  const isPendingRef = useRef(false);

  return async () => {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    try {
      const session = await library
        .getState()
        .resetSession(sessionId, settings.getState().settings.handedHint);
      if (!analysis.getState().retryAnalysis(session)) return;
      // A completed job opens the session, so a screen of that session must not remain below it.
      if (router.canDismiss()) router.dismissAll();
      router.push('/analysis');
    } catch (error) {
      systemDialogs.showMessage({ title: "Couldn't analyse this video", message: describeFailure(error) });
    } finally {
      isPendingRef.current = false;
    }
  };
}

function describeFailure(error: unknown): string {
  if (error instanceof VideoNotFoundError) {
    return "CourtCoil no longer has the clip. If it's in your photos, import it again.";
  }
  switch (getFailureCause(error)) {
    case 'newer-format':
      return NEWER_VERSION_MESSAGE;
    case 'storage-full':
      return 'Your phone is out of storage. Your video is safe, so free up some space and try again.';
    case 'too-short':
      return "It's shorter than 1 second, so it can't show a whole swing.";
    case 'video-unreadable':
    case 'video-track-missing':
      return "The file is damaged or was cut off, so it won't play.";
    default:
      return RETRY_MESSAGE;
  }
}
