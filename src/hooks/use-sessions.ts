import { useMemo } from 'react';

import { SCORING_VERSION } from '@/src/analysis/analyze-samples';
import type { UnreadableSession } from '@/src/sessions/read-library';
import { hasOutdatedScores } from '@/src/sessions/regrade-session';
import type { Session } from '@/src/storage/session-schema';
import type { DataErrorCause } from '@/src/storage/storage-errors';
import { findSession } from '@/src/stores/library-store';

import { useLibraryStore } from './use-stores';

export function useSession(sessionId: string): Session | undefined {
  return useLibraryStore((state) => findSession(state, sessionId));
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

/** Returns why `session` cannot be re-graded, or null when its scores are current or its re-grade is pending. */
export function useRegradeFailure(session: Session): DataErrorCause | null {
  const cause = useLibraryStore(({ regradeFailures }) => regradeFailures[session.id] ?? null);
  if (session.scoringVersion > SCORING_VERSION) return 'newer-format';
  return hasOutdatedScores(session) ? cause : null;
}
