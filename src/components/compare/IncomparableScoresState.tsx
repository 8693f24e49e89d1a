import type { ReactElement } from 'react';

import { SessionDataError } from '@/src/components/recovery/SessionDataError';
import { LoadingState } from '@/src/components/ui/LoadingState';
import { useRegradeFailure } from '@/src/hooks/use-sessions';
import type { Session } from '@/src/storage/session-schema';

/** Replaces the comparison while `session` has scores from another `scoringVersion`. */
export function IncomparableScoresState({ session }: { session: Session }): ReactElement {
  const cause = useRegradeFailure(session);
  if (!cause) return <LoadingState message="Updating your scores…" />;
  return (
    <SessionDataError
      variant="card"
      sessionId={session.id}
      cause={cause}
      title={`We can't compare “${session.name}” yet`}
    />
  );
}
