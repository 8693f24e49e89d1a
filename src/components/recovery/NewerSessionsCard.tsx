import type { ReactElement } from 'react';

import { formatCount } from '@/src/format/numbers';
import { useLibraryStore } from '@/src/hooks/use-stores';

import { RecoveryCard } from './RecoveryCard';

/** One card for all sessions in a newer format, or nothing when there is none. */
export function NewerSessionsCard(): ReactElement | null {
  const newerSessionCount = useLibraryStore(
    ({ unreadableSessions }) => unreadableSessions.filter(({ cause }) => cause === 'newer-format').length,
  );
  if (newerSessionCount === 0) return null;

  return (
    <RecoveryCard
      icon="arrow-up-circle"
      title={`Couldn't open ${formatCount(newerSessionCount, 'session')}`}
      message="Saved by a newer version of CourtCoil. Update the app to see everything."
      testID="newer-sessions-card"
    />
  );
}
