import { createStore, type StoreApi } from 'zustand/vanilla';

import { setPeakExcluded } from '@/src/analysis/corrections';
import type { HandedHint, SlowMotionFactor, Swing } from '@/src/analysis/types';
import { loadLibrary } from '@/src/sessions/load-library';
import { readLibrary, type UnreadableSession } from '@/src/sessions/read-library';
import { hasOutdatedScores, regradeSession, type CorrectionsUpdate } from '@/src/sessions/regrade-session';
import { resetSession } from '@/src/sessions/reset-session';
import { createDefaultSessionName } from '@/src/sessions/session-name';
import type { WorkflowContext } from '@/src/sessions/workflow-context';
import { createSerialQueue } from '@/src/storage/serial-queue';
import type { Session } from '@/src/storage/session-schema';
import { getDataErrorCause, type DataErrorCause } from '@/src/storage/storage-errors';

import { excludeId, replaceSession, sortNewestFirst } from './session-lists';
import { throttleProgress } from './throttle-progress';

/** Rendering Home costs several times as much as re-grading a short session. */
const REGRADE_LIST_INTERVAL_MS = 2000;

export interface LibraryState {
  status: 'loading' | 'ready' | 'failed';
  /** Newest first, in every status. */
  sessions: Session[];
  /**
   * `sessions` for the screens that list them. Background re-grades reach it in batches, and every other change at
   * once. An entry with outdated scores can therefore have a `revision` that is already deleted.
   */
  listedSessions: Session[];
  unreadableSessions: UnreadableSession[];
  /** Why the background re-grade failed, by session id. */
  regradeFailures: Partial<Record<string, DataErrorCause>>;
  /** Also starts re-grading outdated sessions in the background. Only the first call deletes or moves files. */
  loadLibrary(): Promise<void>;
  /** Starts no further background re-grade until the next `loadLibrary`. */
  stopRegrading(): void;
  /** Updates only the in-memory lists, with a record that a workflow has already stored. */
  upsertSession(session: Session): void;
  /** Rejects when the write fails. */
  renameSession(sessionId: string, name: string): Promise<void>;
  /** Marks `swing` as "Not a swing", or undoes that, and re-grades the session. Rejects on failure. */
  setSwingExcluded(sessionId: string, swing: Swing, isExcluded: boolean): Promise<void>;
  /** Stores the video's speed and re-grades the session. Rejects on failure. */
  setSlowMotionFactor(sessionId: string, factor: SlowMotionFactor): Promise<void>;
  /** Prepares a session, readable or not, for a new analysis. `handedHint` applies when its record has none. */
  resetSession(sessionId: string, handedHint: HandedHint): Promise<Session>;
  /** Removes the record, video, thumbnail and samples. Rejects when the write fails. */
  deleteSession(sessionId: string): Promise<void>;
}

export type LibraryStore = StoreApi<LibraryState>;

export function findSession({ sessions }: LibraryState, sessionId: string): Session | undefined {
  return sessions.find(({ id }) => id === sessionId);
}

export function createLibraryStore(context: WorkflowContext): LibraryStore {
  const enqueueRegrade = createSerialQueue();
  let loadCount = 0;
  let isRegradingStopped = false;

  function updateListedSessions(): void {
    store.setState(({ sessions }) => ({ listedSessions: sessions }));
  }

  /** Each re-grade reads the corrections that the previous one stored. */
  function applyCorrection(sessionId: string, updateCorrections: CorrectionsUpdate): Promise<void> {
    return enqueueRegrade(async () => {
      const session = await regradeSession(context, sessionId, updateCorrections);
      store.getState().upsertSession(session);
    });
  }

  /** Enqueues one session at a time, so that a correction waits for at most one background re-grade. */
  async function regradeOutdatedSessions(): Promise<void> {
    const reportProgress = throttleProgress<void>(updateListedSessions, REGRADE_LIST_INTERVAL_MS);
    for (const { id } of store.getState().sessions.filter(hasOutdatedScores)) {
      if (isRegradingStopped) break;
      await enqueueRegrade(() => regradeIfOutdated(id));
      reportProgress();
    }
    updateListedSessions();
  }

  async function regradeIfOutdated(sessionId: string): Promise<void> {
    const currentSession = findSession(store.getState(), sessionId);
    // A correction, a reset or a deletion may have preceded this task.
    if (!currentSession || !hasOutdatedScores(currentSession)) return;
    try {
      const session = await regradeSession(context, sessionId);
      store.setState((state) => ({ sessions: replaceSession(state.sessions, session) }));
    } catch (error) {
      store.setState(({ regradeFailures }) => ({
        regradeFailures: { ...regradeFailures, [sessionId]: getDataErrorCause(error) },
      }));
    }
  }

  const store = createStore<LibraryState>((set, get) => ({
    status: 'loading',
    sessions: [],
    listedSessions: [],
    unreadableSessions: [],
    regradeFailures: {},

    async loadLibrary() {
      set({ status: 'loading' });
      loadCount++;
      isRegradingStopped = false;
      try {
        const { sessions, unreadableSessions } = await (loadCount === 1
          ? loadLibrary(context)
          : readLibrary(context));
        set({ status: 'ready', ...createSessionLists(sessions), unreadableSessions });
        void regradeOutdatedSessions();
      } catch {
        set({ status: 'failed' });
      }
    },

    stopRegrading() {
      isRegradingStopped = true;
    },

    upsertSession(session) {
      set({
        ...createSessionLists([session, ...excludeId(get().sessions, session.id)]),
        unreadableSessions: excludeId(get().unreadableSessions, session.id),
      });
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

    resetSession(sessionId, handedHint) {
      return enqueueRegrade(async () => {
        const name = createDefaultSessionName(get().sessions.map((session) => session.name));
        const session = await resetSession(context, sessionId, { name, handedHint });
        get().upsertSession(session);
        return session;
      });
    },

    async deleteSession(sessionId) {
      await context.repository.deleteSession(sessionId);
      const { sessions, unreadableSessions } = get();
      set({
        ...createSessionLists(excludeId(sessions, sessionId)),
        unreadableSessions: excludeId(unreadableSessions, sessionId),
      });
    },
  }));
  return store;
}

function createSessionLists(
  unsortedSessions: readonly Session[],
): Pick<LibraryState, 'sessions' | 'listedSessions'> {
  const sessions = sortNewestFirst(unsortedSessions);
  return { sessions, listedSessions: sessions };
}
