import type { Session } from '@/src/storage/session-schema';

/** `before` is displayed on the left and `after` on the right. */
export type ComparisonSide = 'before' | 'after';
export type SessionPair = Record<ComparisonSide, Session>;

export const SIDE_LABELS: Record<ComparisonSide, string> = { before: 'Before', after: 'After' };

/**
 * Returns the sessions of `selectedIds` in that order. When fewer than two of them exist, the latest sessions
 * complete the pair, scored ones first, and the older session is `before`. `sessions` is newest first.
 * Returns null when it has fewer than two elements.
 */
export function resolveSessionPair(
  sessions: readonly Session[],
  selectedIds: readonly string[],
): SessionPair | null {
  if (sessions.length < 2) return null;

  const selectedSessions = selectedIds.flatMap((selectedId) =>
    sessions.filter(({ id }) => id === selectedId),
  );
  const scoredSessions = sessions.filter(({ medianScore }) => medianScore !== null);
  const [first, second] = [...new Set([...selectedSessions, ...scoredSessions, ...sessions])];
  const isInOrder = selectedSessions.includes(second) || sessions.indexOf(first) > sessions.indexOf(second);
  return isInOrder ? { before: first, after: second } : { before: second, after: first };
}

export function swapSides({ before, after }: SessionPair): SessionPair {
  return { before: after, after: before };
}

/** Swaps the sides when `session` is already on the opposite side. */
export function replaceSide(pair: SessionPair, side: ComparisonSide, session: Session): SessionPair {
  const nextPair = { ...pair, [side]: session };
  return nextPair.before.id === nextPair.after.id ? swapSides(pair) : nextPair;
}
