import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ActionButton } from '@/src/components/ui/ActionButton';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { useAnalysisStore } from '@/src/hooks/use-stores';
import type { AnalysisJob } from '@/src/stores/analysis-job';

import { AnalysisFailure } from './AnalysisFailure';
import { AnalysisProgressView } from './AnalysisProgressView';
import { FAILURE_MESSAGES, getRejectedRecordingMessage } from './failure-messages';

interface AnalysisJobViewProps {
  job: AnalysisJob;
  onDiscard: () => void;
}

export function AnalysisJobView({ job, onDiscard }: AnalysisJobViewProps): ReactElement | null {
  const importVideo = useAnalysisStore((state) => state.importVideo);
  const dismissJob = useAnalysisStore((state) => state.dismissJob);

  switch (job.status) {
    case 'preparing':
    case 'running':
      return <AnalysisProgressView job={job} onCancel={onDiscard} />;
    case 'failed':
      return <AnalysisFailure job={job} onDiscard={onDiscard} />;
    case 'rejected':
      if (job.source === 'recorded') {
        return (
          <EmptyState {...getRejectedRecordingMessage(job.cause)} testID="recording-rejected">
            <ActionButton label="Record again" icon="videocam" onPress={() => router.replace('/record')} />
            <ActionButton label="Close" variant="neutral" onPress={dismissJob} />
          </EmptyState>
        );
      }
      return (
        <EmptyState {...FAILURE_MESSAGES[job.cause]} testID="clip-rejected">
          <ActionButton label="Choose a video" icon="images" onPress={() => importVideo()} />
          <ActionButton label="Close" variant="neutral" onPress={dismissJob} />
        </EmptyState>
      );
    case 'idle':
    case 'picking':
    case 'completed':
      return null;
  }
}
