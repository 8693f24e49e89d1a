import type { ReactElement } from 'react';

import { ActionButton } from '@/src/components/ui/ActionButton';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { useAnalysisStore } from '@/src/hooks/use-stores';
import { isReanalysis, type AnalysisJob } from '@/src/stores/analysis-job';

import { FAILURE_MESSAGES } from './failure-messages';

interface AnalysisFailureProps {
  job: Extract<AnalysisJob, { status: 'failed' }>;
  onDiscard: () => void;
}

export function AnalysisFailure({ job, onDiscard }: AnalysisFailureProps): ReactElement {
  const retryAnalysis = useAnalysisStore((state) => state.retryAnalysis);
  const analyzeTruncatedVideo = useAnalysisStore((state) => state.analyzeTruncatedVideo);
  const dismissJob = useAnalysisStore((state) => state.dismissJob);
  const isTruncated = job.cause === 'video-truncated';
  const needsAppUpdate = job.cause === 'newer-format';
  const canRetry = !isTruncated && !needsAppUpdate;
  const canDiscard = !isReanalysis(job) && !needsAppUpdate;

  return (
    <EmptyState {...FAILURE_MESSAGES[job.cause]} testID="analysis-failed">
      {isTruncated && (
        <ActionButton label="Analyse what's there" onPress={() => analyzeTruncatedVideo(job.session)} />
      )}
      {canRetry && <ActionButton label="Retry" icon="refresh" onPress={() => retryAnalysis(job.session)} />}
      <ActionButton label={canDiscard ? 'Keep for later' : 'Close'} variant="neutral" onPress={dismissJob} />
      {canDiscard && <ActionButton label="Discard" variant="neutral" onPress={onDiscard} />}
    </EmptyState>
  );
}
