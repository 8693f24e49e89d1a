import type { ReactElement } from 'react';

import { useRecoverableSessions } from '@/src/hooks/use-sessions';

import { NewerSessionsCard } from './NewerSessionsCard';
import { RecoverableVideoCard } from './RecoverableVideoCard';

/** One card for all sessions in a newer format, and one for each other unreadable session up to `maxVideoCount`. */
export function UnreadableSessionCards({ maxVideoCount }: { maxVideoCount: number }): ReactElement {
  const recoverableSessions = useRecoverableSessions();
  return (
    <>
      <NewerSessionsCard />
      {recoverableSessions.slice(0, maxVideoCount).map((session) => (
        <RecoverableVideoCard key={session.id} session={session} />
      ))}
    </>
  );
}
