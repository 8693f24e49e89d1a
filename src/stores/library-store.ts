import { createStore, type StoreApi } from 'zustand/vanilla';

import { loadLibrary, type UnreadableSession } from '@/src/sessions/load-library';
import type { WorkflowContext } from '@/src/sessions/workflow-context';
import type { Session } from '@/src/storage/session-schema';

export interface LibraryState {
  status: 'loading' | 'ready' | 'failed';
  /** Newest first, in every status. */
  sessions: Session[];
  unreadableSessions: UnreadableSession[];
  loadLibrary(): Promise<void>;
  /** Shows a record that a workflow has already stored. */
  upsertSession(session: Session): void;
  /** Rejects when the write fails. */
  renameSession(sessionId: string, name: string): Promise<void>;
  /** Removes the record, video, thumbnail and samples. Rejects when the write fails. */
  deleteSession(sessionId: string): Promise<void>;
}

export type LibraryStore = StoreApi<LibraryState>;

export function createLibraryStore(context: WorkflowContext): LibraryStore {
  return createStore<LibraryState>((set, get) => ({
    status: 'loading',
    sessions: [],
    unreadableSessions: [],

    async loadLibrary() {
      set({ status: 'loading' });
      try {
        const { sessions, unreadableSessions } = await loadLibrary(context);
        set({ status: 'ready', sessions: sortNewestFirst(sessions), unreadableSessions });
      } catch {
        set({ status: 'failed' });
      }
    },

    upsertSession(session) {
      set({ sessions: sortNewestFirst([session, ...excludeId(get().sessions, session.id)]) });
    },

    async renameSession(sessionId, name) {
      get().upsertSession(await context.repository.updateSession(sessionId, { name }));
    },

    async deleteSession(sessionId) {
      await context.repository.deleteSession(sessionId);
      const { sessions, unreadableSessions } = get();
      set({
        sessions: excludeId(sessions, sessionId),
        unreadableSessions: excludeId(unreadableSessions, sessionId),
      });
    },
  }));
}

/** ISO timestamps in UTC sort as plain strings. The id makes the order total. */
function sortNewestFirst(sessions: readonly Session[]): Session[] {
  return [...sessions].sort((first, second) =>
    first.createdAt + first.id < second.createdAt + second.id ? 1 : -1,
  );
}

function excludeId<Item extends { id: string }>(items: readonly Item[], id: string): Item[] {
  return items.filter((item) => item.id !== id);
}
