import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PickedVideo } from '@/src/services/video-picker';
import { getFailureCause } from '@/src/sessions/failure-cause';
import type { WorkflowContext } from '@/src/sessions/workflow-context';
import type { Session } from '@/src/storage/session-schema';

import { isJobActive, isReanalysis, type AnalysisJob } from './analysis-job';
import { createAnalysisTasks } from './analysis-tasks';
import { findSession, type LibraryStore } from './library-store';
import type { SettingsStore } from './settings-store';

/** One job runs at a time: while it is active, only `analyzeRecording` starts another. */
export interface AnalysisState {
  job: AnalysisJob;
  /** Opens the picker. Resolves to true as soon as there is a job to show, which continues asynchronously. */
  importVideo(): Promise<boolean>;
  /** Stores a recording at once, and analyses it. It interrupts an active job, whose session stays resumable. */
  analyzeRecording(video: PickedVideo): void;
  /** Continues a failed or interrupted session after its last saved frame. Returns whether a job started. */
  retryAnalysis(session: Session): boolean;
  /** After a `video-truncated` failure, grades the frames that could be decoded. */
  analyzeTruncatedVideo(session: Session): void;
  /** Cancel and Discard: returns to idle at once, then deletes the job's session unless it was graded before. */
  cancelAnalysis(): Promise<void>;
  /** Stops the job, whose session stays resumable. Until `enableAnalysis`, a recording is only stored. */
  disableAnalysis(): void;
  enableAnalysis(): void;
  /** Returns to idle after a job has ended, and deletes nothing. */
  dismissJob(): void;
}

export type AnalysisStore = StoreApi<AnalysisState>;

interface Task {
  controller: AbortController;
  completion: Promise<Session | null>;
}

export function createAnalysisStore(
  context: WorkflowContext,
  library: LibraryStore,
  settings: SettingsStore,
): AnalysisStore {
  const store = createStore<AnalysisState>((set, get) => {
    const tasks = createAnalysisTasks(context, library, settings, (job) => set({ job }));
    /** A cancelled session stays in the library until its task has ended, and must not be resumed meanwhile. */
    const cancelledSessionIds = new Set<string>();
    let currentTask: Task | null = null;
    let isAnalysisEnabled = true;

    function startTask(runTask: (signal: AbortSignal) => Promise<Session | null>): void {
      const controller = new AbortController();
      // An aborted task still stores its video, and estimates no frame.
      if (!isAnalysisEnabled) controller.abort();
      currentTask = { controller, completion: runTask(controller.signal) };
    }

    /** Resolves to the task's session after its last write. */
    async function abortTask(): Promise<Session | null> {
      const task = currentTask;
      currentTask = null;
      task?.controller.abort();
      return task?.completion ?? null;
    }

    function resumeSession(session: Session, options: { allowsTruncation: boolean }): boolean {
      if (isJobActive(get().job) || cancelledSessionIds.has(session.id)) return false;
      startTask((signal) => tasks.analyzeStoredVideo(session, { ...options, signal }));
      return true;
    }

    return {
      job: { status: 'idle' },

      async importVideo() {
        if (isJobActive(get().job)) return false;
        const pickingJob: AnalysisJob = { status: 'picking' };
        currentTask = null;
        set({ job: pickingJob });
        try {
          const video = await context.videoPicker.pickVideo();
          if (get().job !== pickingJob) {
            if (video) await context.fileStorage.deleteTemporaryFile(video.uri);
            return false;
          }
          if (video) startTask((signal) => tasks.analyzeNewVideo(video, 'imported', signal));
          else set({ job: { status: 'idle' } });
          return video !== null;
        } catch (error) {
          if (get().job !== pickingJob) return false;
          set({ job: { status: 'rejected', source: 'imported', cause: getFailureCause(error) } });
          return true;
        }
      },

      analyzeRecording(video) {
        if (isJobActive(get().job)) {
          void abortTask().then((session) => session && library.getState().upsertSession(session));
        }
        startTask((signal) => tasks.analyzeNewVideo(video, 'recorded', signal));
      },

      retryAnalysis: (session) => resumeSession(session, { allowsTruncation: false }),

      analyzeTruncatedVideo: (session) => resumeSession(session, { allowsTruncation: true }),

      async cancelAnalysis() {
        const { job } = get();
        if (job.status === 'idle') return;
        if ('session' in job) cancelledSessionIds.add(job.session.id);
        set({ job: { status: 'idle' } });
        const session = await abortTask();
        if (!session) return;
        try {
          const keepsSession = isReanalysis(job) && findSession(library.getState(), session.id);
          // The task may have committed a new revision after its cancellation.
          if (keepsSession) library.getState().upsertSession(session);
          else await library.getState().deleteSession(session.id);
        } finally {
          cancelledSessionIds.delete(session.id);
        }
      },

      disableAnalysis() {
        isAnalysisEnabled = false;
        set({ job: { status: 'idle' } });
        void abortTask();
      },

      enableAnalysis() {
        isAnalysisEnabled = true;
      },

      dismissJob() {
        if (isJobActive(get().job)) return;
        currentTask = null;
        set({ job: { status: 'idle' } });
      },
    };
  });
  cancelOnSessionDeletion(store, library);
  return store;
}

/** The cancellation repeats the deletion, which removes any frames that the task appended after the first. */
function cancelOnSessionDeletion(store: AnalysisStore, library: LibraryStore): void {
  library.subscribe((state, previousState) => {
    const { job, cancelAnalysis } = store.getState();
    if (job.status !== 'running') return;
    const wasDeleted = findSession(previousState, job.session.id) && !findSession(state, job.session.id);
    // The first deletion has succeeded, so the player has no failure to act on.
    if (wasDeleted) cancelAnalysis().catch(() => {});
  });
}
