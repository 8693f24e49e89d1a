import type { ReactElement } from 'react';

import { RecoveryCard } from '@/src/components/session/RecoveryCard';
import { formatSessionCount } from '@/src/format/sessions';
import { useLibraryStore } from '@/src/hooks/use-stores';

import { RecoverableVideoCard } from './RecoverableVideoCard';

/** One card for all sessions in a newer format, and one for each other unreadable session up to `maxVideoCount`. */
export function UnreadableSessionCards({ maxVideoCount }: { maxVideoCount?: number }): ReactElement {
  const unreadableSessions = useLibraryStore((state) => state.unreadableSessions);
  const recoverableSessions = unreadableSessions.filter(({ cause }) => cause !== 'newer-format');
  const newerSessionCount = unreadableSessions.length - recoverableSessions.length;

  return (
    <>
      {newerSessionCount > 0 && (
        <RecoveryCard
          icon="arrow-up-circle"
          title={`Couldn't open ${formatSessionCount(newerSessionCount)}`}
          message="Saved by a newer version of CourtCoil. Update the app to see everything."
          testID="newer-sessions-card"
        />
      )}
      {recoverableSessions.slice(0, maxVideoCount).map((session) => (
        <RecoverableVideoCard key={session.id} session={session} />
      ))}
    </>
  );
}
