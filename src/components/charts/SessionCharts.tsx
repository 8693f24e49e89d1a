import type { ReactElement } from 'react';

import { SessionDataError } from '@/src/components/recovery/SessionDataError';
import { DeferredTabContent } from '@/src/components/session/DeferredTabContent';
import { LoadingState } from '@/src/components/ui/LoadingState';
import { useSessionSamples, useSwings } from '@/src/hooks/use-session-data';
import type { Session } from '@/src/storage/session-schema';
import { findFailureCause } from '@/src/stores/open-session-store';

import { MetricChartList } from './MetricChartList';

export function SessionCharts({ session }: { session: Session }): ReactElement {
  const samples = useSessionSamples(session);
  const swings = useSwings(session);
  const failureCause = findFailureCause(samples, swings);

  if (failureCause) {
    return (
      <SessionDataError
        sessionId={session.id}
        cause={failureCause}
        title="Couldn't load your charts"
        testID="charts-error"
      />
    );
  }
  if (samples.status !== 'ready' || swings.status !== 'ready') {
    return <LoadingState message="Drawing your charts…" />;
  }
  return (
    <DeferredTabContent>
      <MetricChartList session={session} samples={samples.value} swings={swings.value} />
    </DeferredTabContent>
  );
}
