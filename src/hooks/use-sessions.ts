import { useMemo } from 'react';

import { SCORING_VERSION } from '@/src/analysis/analyze-samples';
import type { UnreadableSession } from '@/src/sessions/read-library';
import { hasOutdatedScores } from '@/src/sessions/regrade-session';
import type { Session } from '@/src/storage/session-schema';
import type { DataErrorCause } from '@/src/storage/storage-errors';

import { useLibraryStore } from './use-stores';

export function useSession(sessionId: string | undefined): Session | undefined {
  return useLibraryStore(({ sessions }) => sessions.find(({ id }) => id === sessionId));
}

/** Returns the sessions whose analysis has completed, newest first. */
export function useReadySessions(): Session[] {
  const sessions = useLibraryStore((state) => state.listedSessions);
  return useMemo(() => sessions.filter(({ status }) => status === 'ready'), [sessions]);
}

/** Returns the unreadable sessions that a new analysis can rebuild. */
export function useRecoverableSessions(): UnreadableSession[] {
  return useLibraryStore((state) => state.unreadableSessions).filter(({ cause }) => cause !== 'newer-format');
}

/** Returns why `session` cannot get the current `SCORING_VERSION`, or null when it has it or awaits its re-grade. */
export function useRegradeFailure(session: Session): DataErrorCause | null {
  const cause = useLibraryStore(({ regradeFailures }) => regradeFailures[session.id] ?? null);
  if (session.scoringVersion > SCORING_VERSION) return 'newer-format';
  return hasOutdatedScores(session) ? cause : null;
}
