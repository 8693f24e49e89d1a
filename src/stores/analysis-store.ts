import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PickedVideo } from '@/src/services/video-picker';
import { estimateProgress, type AnalysisProgress } from '@/src/sessions/analysis-progress';
import { analyzeSession } from '@/src/sessions/analyze-session';
import { createSession } from '@/src/sessions/create-session';
import { getFailureCause } from '@/src/sessions/failure-cause';
import { createDefaultSessionName } from '@/src/sessions/session-name';
import type { WorkflowContext } from '@/src/sessions/workflow-context';
import type { Session, SessionSource } from '@/src/storage/session-schema';

import { isJobActive, type AnalysisJob } from './analysis-job';
import type { LibraryStore } from './library-store';
import type { SettingsStore } from './settings-store';
import { throttleProgress } from './throttle-progress';

/** One job runs at a time: `importVideo` and `retryAnalysis` do nothing while another is active. */
export interface AnalysisState {
  job: AnalysisJob;
  /** Opens the picker. Resolves to true as soon as there is a job to show, which continues in the background. */
  importVideo(): Promise<boolean>;
  /**
   * Stores a recording at once, and analyses it after `foreground` resolves, because iOS does not decode video in
   * the background. It interrupts an active job, whose session stays resumable.
   */
  analyzeRecording(video: PickedVideo, foreground: Promise<void>): void;
  /** Continues a failed or interrupted session after its last saved frame. Returns whether a job started. */
  retryAnalysis(session: Session): boolean;
  /** Cancel and Discard: returns to idle at once, then deletes the job's session. */
  cancelAnalysis(): Promise<void>;
  /** Returns to idle after a job has ended, and deletes nothing. */
  dismissJob(): void;
}

export type AnalysisStore = StoreApi<AnalysisState>;

interface Task {
  controller: AbortController;
  /** Resolves after the task's last write, to its session id, or to null when it created no session. */
  completion: Promise<string | null>;
}

export function createAnalysisStore(
  context: WorkflowContext,
  library: LibraryStore,
  settings: SettingsStore,
): AnalysisStore {
  return createStore<AnalysisState>((set, get) => {
    let currentTask: Task | null = null;

    function startTask(runTask: (signal: AbortSignal) => Promise<string | null>): void {
      const controller = new AbortController();
      currentTask = { controller, completion: runTask(controller.signal) };
    }

    function setJob(job: AnalysisJob, signal: AbortSignal): void {
      if (!signal.aborted) set({ job });
    }

    async function analyzeNewVideo(
      video: PickedVideo,
      source: SessionSource,
      signal: AbortSignal,
      foreground?: Promise<void>,
    ): Promise<string | null> {
      setJob({ status: 'preparing', source }, signal);
      const name = createDefaultSessionName(library.getState().sessions.map((session) => session.name));
      const { handedHint } = settings.getState().settings;
      try {
        const session = await createSession(context, video, { name, source, handedHint });
        await foreground;
        return await analyzeStoredVideo(session, signal);
      } catch (error) {
        setJob({ status: 'rejected', source, cause: getFailureCause(error) }, signal);
        return null;
      }
    }

    async function analyzeStoredVideo(session: Session, signal: AbortSignal): Promise<string> {
      const showProgress = (progress: AnalysisProgress): void =>
        setJob({ status: 'running', session, progress }, signal);
      showProgress(estimateProgress(session, 0, null));
      const outcome = await analyzeSession(context, session, {
        signal,
        onProgress: throttleProgress(showProgress),
      });
      if (outcome.status !== 'aborted' && !signal.aborted) {
        library.getState().upsertSession(outcome.session);
        setJob(outcome, signal);
      }
      return session.id;
    }

    return {
      job: { status: 'idle' },

      async importVideo() {
        if (isJobActive(get().job)) return false;
        currentTask = null;
        set({ job: { status: 'picking' } });
        try {
          const video = await context.videoPicker.pickVideo();
          if (video) startTask((signal) => analyzeNewVideo(video, 'imported', signal));
          else set({ job: { status: 'idle' } });
        } catch (error) {
          set({ job: { status: 'rejected', source: 'imported', cause: getFailureCause(error) } });
        }
        return get().job.status !== 'idle';
      },

      analyzeRecording(video, foreground) {
        currentTask?.controller.abort();
        startTask((signal) => analyzeNewVideo(video, 'recorded', signal, foreground));
      },

      retryAnalysis(session) {
        if (isJobActive(get().job)) return false;
        startTask((signal) => analyzeStoredVideo(session, signal));
        return true;
      },

      async cancelAnalysis() {
        const task = currentTask;
        currentTask = null;
        task?.controller.abort();
        set({ job: { status: 'idle' } });
        const sessionId = await task?.completion;
        if (sessionId) await library.getState().deleteSession(sessionId);
      },

      dismissJob() {
        if (isJobActive(get().job)) return;
        currentTask = null;
        set({ job: { status: 'idle' } });
      },
    };
  });
}
