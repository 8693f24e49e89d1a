import type { ReactElement } from 'react';

import { ActionButton } from '@/src/components/ui/ActionButton';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { LoadingState } from '@/src/components/ui/LoadingState';
import { navigateBack } from '@/src/components/ui/navigate-back';
import { useSessionSamples, useSwings } from '@/src/hooks/use-session-data';
import type { Session } from '@/src/storage/session-schema';

import { MetricChartList } from './MetricChartList';

export function SessionCharts({ session }: { session: Session }): ReactElement {
  const samples = useSessionSamples(session);
  const swings = useSwings(session);

  if (samples.status === 'failed' || swings.status === 'failed') {
    return (
      <EmptyState
        icon="alert-circle"
        title="We couldn't load your charts"
        message="Go back and open this session again. If they still don't load, analyse the video again."
        testID="charts-error"
      >
        <ActionButton label="Go back" onPress={navigateBack} />
      </EmptyState>
    );
  }
  if (samples.status === 'loading' || swings.status === 'loading') {
    return <LoadingState message="Drawing your charts…" />;
  }
  return <MetricChartList session={session} samples={samples.value} swings={swings.value} />;
}
