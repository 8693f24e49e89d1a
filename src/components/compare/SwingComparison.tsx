import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { listIncludedSwings } from '@/src/analysis/session-summary';
import { SessionDataError } from '@/src/components/recovery/SessionDataError';
import { ActionButton } from '@/src/components/ui/ActionButton';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { LoadingState } from '@/src/components/ui/LoadingState';
import { useSessionSamples, useSwings } from '@/src/hooks/use-session-data';
import type { Session } from '@/src/storage/session-schema';
import { findFailureCause, type Resource } from '@/src/stores/open-session-store';

import type { SessionPair } from './session-pair';
import { SynchronizedSwings } from './SynchronizedSwings';
import type { SwingSource } from './use-swing-clip';

/** Loads the data of Compare's Swings mode. */
export function SwingComparison({ pair }: { pair: SessionPair }): ReactElement {
  const before = useSwingSource(pair.before);
  const after = useSwingSource(pair.after);
  const [retryCount, setRetryCount] = useState(0);
  const sessions = [pair.before, pair.after];

  const slowMotionSession = sessions.find(({ slowMotionSuspected }) => slowMotionSuspected);
  if (slowMotionSession) {
    return (
      <EmptyState
        icon="speedometer"
        title={`Is “${slowMotionSession.name}” in slow motion?`}
        message="Set its video speed first, so that both swings play in step."
      >
        <ActionButton
          label="Open session"
          icon="arrow-forward"
          onPress={() => router.navigate({ pathname: '/session/[id]', params: { id: slowMotionSession.id } })}
        />
      </EmptyState>
    );
  }
  const failureCause = findFailureCause(before, after);
  if (failureCause) {
    const { id, name } = before.status === 'failed' ? pair.before : pair.after;
    return (
      <SessionDataError
        variant="card"
        sessionId={id}
        cause={failureCause}
        title={`Couldn't load the swings in “${name}”`}
      />
    );
  }
  if (before.status !== 'ready' || after.status !== 'ready') {
    return <LoadingState message="Loading your swings…" />;
  }

  const emptySource = [before.value, after.value].find(({ swings }) => swings.length === 0);
  if (emptySource) {
    return (
      <EmptyState
        icon="tennisball"
        title={`No swings in “${emptySource.session.name}”`}
        message="Choose another session above to watch two swings together."
      />
    );
  }

  // A new key creates new players.
  const key = [...sessions.map(({ id, slowMotionFactor }) => `${id}:${slowMotionFactor}`), retryCount].join();
  return (
    <SynchronizedSwings
      key={key}
      before={before.value}
      after={after.value}
      onRetry={() => setRetryCount(retryCount + 1)}
    />
  );
}

function useSwingSource(session: Session): Resource<SwingSource> {
  const samples = useSessionSamples(session);
  const swings = useSwings(session);
  if (samples.status !== 'ready') return samples;
  if (swings.status !== 'ready') return swings;
  const includedSwings = listIncludedSwings(swings.value);
  return { status: 'ready', value: { session, samples: samples.value, swings: includedSwings } };
}
