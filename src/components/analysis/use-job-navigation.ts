import * as Haptics from 'expo-haptics';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';

import { navigateBack } from '@/src/components/ui/navigate-back';
import { useAnalysisStore } from '@/src/hooks/use-stores';
import type { AnalysisJob } from '@/src/stores/analysis-job';

/** Replaces the analysis screen with the session when `job` completes, and closes it when `job` is idle. */
export function useJobNavigation(job: AnalysisJob): void {
  useFocusEffect(
    useCallback(() => {
      if (job.status === 'idle') navigateBack();
      if (job.status === 'completed') {
        void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
        router.replace(`/session/${job.session.id}`);
      }
    }, [job]),
  );

  // On unmount, because an earlier return to idle would also navigate back from the session.
  const dismissJob = useAnalysisStore((state) => state.dismissJob);
  useEffect(() => () => dismissJob(), [dismissJob]);
}
