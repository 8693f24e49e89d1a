import { createStore, type StoreApi } from 'zustand/vanilla';

import { setPeakExcluded } from '@/src/analysis/corrections';
import type { SlowMotionFactor, Swing } from '@/src/analysis/types';
import { loadLibrary, type UnreadableSession } from '@/src/sessions/load-library';
import { regradeSession, type CorrectionsUpdate } from '@/src/sessions/regrade-session';
import type { WorkflowContext } from '@/src/sessions/workflow-context';
import { createSerialQueue } from '@/src/storage/serial-queue';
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
  /** Marks `swing` as "Not a swing", or undoes that, and re-grades the session. Rejects on failure. */
  setSwingExcluded(sessionId: string, swing: Swing, isExcluded: boolean): Promise<void>;
  /** Stores the video's speed and re-grades the session. Rejects on failure. */
  setSlowMotionFactor(sessionId: string, factor: SlowMotionFactor): Promise<void>;
  /** Removes the record, video, thumbnail and samples. Rejects when the write fails. */
  deleteSession(sessionId: string): Promise<void>;
}

export type LibraryStore = StoreApi<LibraryState>;

export function createLibraryStore(context: WorkflowContext): LibraryStore {
  const enqueueRegrade = createSerialQueue();

  /** Each re-grade reads the corrections that the previous one stored. */
  function applyCorrection(sessionId: string, updateCorrections: CorrectionsUpdate): Promise<void> {
    return enqueueRegrade(async () => {
      const session = await regradeSession(context, sessionId, updateCorrections);
      store.getState().upsertSession(session);
    });
  }

  const store = createStore<LibraryState>((set, get) => ({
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

    setSwingExcluded(sessionId, { peakMs }, isExcluded) {
      return applyCorrection(sessionId, (corrections) => setPeakExcluded(corrections, peakMs, isExcluded));
    },

    setSlowMotionFactor(sessionId, slowMotionFactor) {
      return applyCorrection(sessionId, (corrections) => ({ ...corrections, slowMotionFactor }));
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
  return store;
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
