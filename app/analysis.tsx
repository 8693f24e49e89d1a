import type { ReactElement } from 'react';

import { AnalysisJobView } from '@/src/components/analysis/AnalysisJobView';
import { useDiscardJob } from '@/src/components/analysis/use-discard-job';
import { useJobNavigation } from '@/src/components/analysis/use-job-navigation';
import { Screen } from '@/src/components/ui/Screen';
import { useAnalysisStore } from '@/src/hooks/use-stores';

export default function AnalysisScreen(): ReactElement {
  const job = useAnalysisStore((state) => state.job);
  const discardJob = useDiscardJob(job);
  useJobNavigation(job);

  return (
    <Screen testID="analysis-screen">
      <AnalysisJobView job={job} onDiscard={discardJob} />
    </Screen>
  );
}
