import type { PickedVideo } from '@/src/services/video-picker';
import { estimateProgress, type AnalysisProgress } from '@/src/sessions/analysis-progress';
import { analyzeSession } from '@/src/sessions/analyze-session';
import type { ExtractionOptions } from '@/src/sessions/append-remaining-frames';
import { createSession } from '@/src/sessions/create-session';
import { getFailureCause } from '@/src/sessions/failure-cause';
import { createDefaultSessionName } from '@/src/sessions/session-name';
import type { WorkflowContext } from '@/src/sessions/workflow-context';
import type { Session, SessionSource } from '@/src/storage/session-schema';

import type { AnalysisJob } from './analysis-job';
import type { LibraryStore } from './library-store';
import type { SettingsStore } from './settings-store';
import { throttleProgress } from './throttle-progress';

type TaskOptions = Omit<ExtractionOptions, 'onProgress'>;

/** Each task resolves after its last write, to its session, or to null when none is stored. None rejects. */
interface AnalysisTasks {
  analyzeNewVideo(video: PickedVideo, source: SessionSource, signal: AbortSignal): Promise<Session | null>;
  analyzeStoredVideo(session: Session, options: TaskOptions): Promise<Session | null>;
}

/** A task updates `library` and calls `onJobChange` only until its signal is aborted. */
export function createAnalysisTasks(
  context: WorkflowContext,
  library: LibraryStore,
  settings: SettingsStore,
  onJobChange: (job: AnalysisJob) => void,
): AnalysisTasks {
  /** The names of new sessions that are not in `library` yet. */
  const reservedNames = new Set<string>();

  function setJob(job: AnalysisJob, signal: AbortSignal): void {
    if (!signal.aborted) onJobChange(job);
  }

  async function analyzeNewVideo(
    video: PickedVideo,
    source: SessionSource,
    signal: AbortSignal,
  ): Promise<Session | null> {
    setJob({ status: 'preparing', source }, signal);
    const libraryNames = library.getState().sessions.map((session) => session.name);
    const name = createDefaultSessionName([...libraryNames, ...reservedNames]);
    const { handedHint } = settings.getState().settings;
    reservedNames.add(name);
    try {
      const session = await createSession(context, video, { name, source, handedHint });
      return await analyzeStoredVideo(session, { signal });
    } catch (error) {
      setJob({ status: 'rejected', source, cause: getFailureCause(error) }, signal);
      // A rejected recording is kept without a record. Reading the library again offers it for analysis.
      if (source === 'recorded') await library.getState().loadLibrary();
      return null;
    } finally {
      reservedNames.delete(name);
    }
  }

  async function analyzeStoredVideo(session: Session, options: TaskOptions): Promise<Session | null> {
    const { signal } = options;
    const reportProgress = (progress: AnalysisProgress): void =>
      setJob({ status: 'running', session, progress }, signal);
    reportProgress(estimateProgress(session, 0, null));
    const onProgress = throttleProgress(reportProgress);
    const outcome = await analyzeSession(context, session, { ...options, onProgress });
    switch (outcome.status) {
      case 'aborted':
        return session;
      case 'deleted':
        setJob({ status: 'idle' }, signal);
        return null;
      case 'completed':
      case 'failed':
        if (!signal.aborted) library.getState().upsertSession(outcome.session);
        setJob(outcome, signal);
        return outcome.session;
    }
  }

  return { analyzeNewVideo, analyzeStoredVideo };
}
