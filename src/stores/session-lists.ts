import type { Session } from '@/src/storage/session-schema';

export function replaceSession(sessions: readonly Session[], replacement: Session): Session[] {
  return sessions.map((session) => (session.id === replacement.id ? replacement : session));
}

/** ISO timestamps in UTC sort as plain strings. The id makes the order total. */
export function sortNewestFirst(sessions: readonly Session[]): Session[] {
  return [...sessions].sort((first, second) => {
    if (first.createdAt === second.createdAt) return first.id < second.id ? 1 : -1;
    return first.createdAt < second.createdAt ? 1 : -1;
  });
}

export function excludeId<Item extends { id: string }>(items: readonly Item[], id: string): Item[] {
  return items.filter((item) => item.id !== id);
}
