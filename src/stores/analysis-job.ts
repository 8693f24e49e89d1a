import type { AnalysisProgress } from '@/src/sessions/analysis-progress';
import type { FailureCause } from '@/src/sessions/failure-cause';
import type { Session, SessionSource } from '@/src/storage/session-schema';

export type AnalysisJob =
  | { status: 'idle' }
  /** The system picker is open, or is still copying the chosen clip. */
  | { status: 'picking' }
  /** The clip is being validated and moved into app storage. */
  | { status: 'preparing'; source: SessionSource }
  /** No session was created. */
  | { status: 'rejected'; source: SessionSource; cause: FailureCause }
  | { status: 'running'; session: Session; progress: AnalysisProgress }
  /** The session and its video are stored, and can be retried or discarded. */
  | { status: 'failed'; session: Session; cause: FailureCause }
  | { status: 'completed'; session: Session };

export function isJobActive({ status }: AnalysisJob): boolean {
  return status === 'picking' || status === 'preparing' || status === 'running';
}

/** Whether `job` analyses a session that was graded before the job started. */
export function isReanalysis(job: AnalysisJob): boolean {
  if (!('session' in job)) return false;
  const initialRevision = job.status === 'completed' ? job.session.revision - 1 : job.session.revision;
  return initialRevision > 0;
}

/** Returns null when `job` has no video. */
export function getJobSource(job: AnalysisJob): SessionSource | null {
  if ('session' in job) return job.session.source;
  return 'source' in job ? job.source : null;
}
