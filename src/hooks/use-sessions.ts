import { useMemo } from 'react';

import type { Session } from '@/src/storage/session-schema';

import { useLibraryStore } from './use-stores';

export function useSession(sessionId: string | undefined): Session | undefined {
  return useLibraryStore(({ sessions }) => sessions.find(({ id }) => id === sessionId));
}

/** Returns the sessions whose analysis has completed, newest first. */
export function useReadySessions(): Session[] {
  const sessions = useLibraryStore((state) => state.sessions);
  return useMemo(() => sessions.filter(({ status }) => status === 'ready'), [sessions]);
}
