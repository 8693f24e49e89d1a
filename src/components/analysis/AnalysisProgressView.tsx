import type { ReactElement } from 'react';

import { TaskProgress } from '@/src/components/ui/TaskProgress';
import { useServices } from '@/src/services/services-context';
import type { AnalysisProgress } from '@/src/sessions/analysis-progress';
import type { AnalysisJob } from '@/src/stores/analysis-job';

interface AnalysisProgressViewProps {
  job: Extract<AnalysisJob, { status: 'preparing' | 'running' }>;
  onCancel: () => void;
}

export function AnalysisProgressView({ job, onCancel }: AnalysisProgressViewProps): ReactElement {
  const { fileStorage } = useServices();
  const isRunning = job.status === 'running';
  return (
    <TaskProgress
      title="Analysing your swings"
      thumbnailUri={isRunning ? fileStorage.getUri(job.session.thumbPath) : null}
      fraction={isRunning ? getCompletedFraction(job.progress) : 0}
      statusText={isRunning ? formatFrameProgress(job.progress) : 'Preparing your video…'}
      hint="If you leave CourtCoil, this pauses until you're back."
      onCancel={onCancel}
    />
  );
}

function getCompletedFraction({ processedFrameCount, totalFrameCount }: AnalysisProgress): number {
  return processedFrameCount / Math.max(totalFrameCount, 1);
}

function formatFrameProgress({ processedFrameCount, totalFrameCount }: AnalysisProgress): string {
  return `Frame ${processedFrameCount} of ${totalFrameCount}`;
}
