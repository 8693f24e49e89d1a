import * as Haptics from 'expo-haptics';
import { router, useLocalSearchParams } from 'expo-router';

import { useReadySessions } from '@/src/hooks/use-sessions';

import { resolveSessionPair, type SessionPair } from './session-pair';

interface SessionPairSelection {
  /** Null when the library has fewer than two ready sessions. */
  pair: SessionPair | null;
  /** True when `pair` contains a substitute for a selected session that no longer exists. */
  hasDeletedSelection: boolean;
  selectPair: (pair: SessionPair) => void;
}

/** The selection is stored in the route's comma-separated `sessionIds` parameter. */
export function useSessionPair(): SessionPairSelection {
  const { sessionIds } = useLocalSearchParams<{ sessionIds?: string | string[] }>();
  const sessions = useReadySessions();
  const selectedIds = sessionIds ? String(sessionIds).split(',') : [];

  return {
    pair: resolveSessionPair(sessions, selectedIds),
    hasDeletedSelection: selectedIds.some((selectedId) => !sessions.some(({ id }) => id === selectedId)),
    selectPair,
  };
}

function selectPair({ before, after }: SessionPair): void {
  void Haptics.selectionAsync();
  router.setParams({ sessionIds: `${before.id},${after.id}` });
}
