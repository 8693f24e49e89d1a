import { throwIfAborted } from '@/src/services/service-error';
import { assertNoNewerFormat } from '@/src/storage/format-version';
import { readJointSamples } from '@/src/storage/sample-storage';
import type { Session, SessionStatus } from '@/src/storage/session-schema';
import { SessionNotFoundError } from '@/src/storage/storage-errors';

import type { ExtractionOptions } from './append-remaining-frames';
import { extractSamples } from './extract-samples';
import { getFailureCause, type FailureCause } from './failure-cause';
import { gradeSession } from './grade-session';
import type { WorkflowContext } from './workflow-context';

export type AnalysisOutcome =
  | { status: 'completed'; session: Session }
  | { status: 'failed'; session: Session; cause: FailureCause }
  | { status: 'aborted' }
  /** The session was deleted before or during the analysis. */
  | { status: 'deleted' };

/** Starts, resumes or retries the analysis of a stored session. Never rejects, and never deletes the video. */
export async function analyzeSession(
  context: WorkflowContext,
  session: Session,
  options: ExtractionOptions,
): Promise<AnalysisOutcome> {
  try {
    await assertNoNewerFormat([
      context.repository.readCorrections(session.id),
      readJointSamples(context.fileStorage, session),
    ]);
    throwIfAborted(options.signal);
    // Unconditional: the write queues behind a pending deletion and then rejects, before any file is created.
    await storeStatus(context, session, 'analyzing');
    const samples = await extractSamples(context, session, options);
    return { status: 'completed', session: await gradeSession(context, session, samples, options.signal) };
  } catch (error) {
    if (options.signal.aborted) return { status: 'aborted' };
    return storeFailure(context, session, getFailureCause(error));
  }
}

/** A ready session stays ready, so that its previous results remain readable until new ones replace them. */
function storeStatus(
  { repository }: WorkflowContext,
  session: Session,
  status: SessionStatus,
): Promise<Session> {
  return repository.updateSession(session.id, { status: session.status === 'ready' ? 'ready' : status });
}

async function storeFailure(
  context: WorkflowContext,
  session: Session,
  cause: FailureCause,
): Promise<AnalysisOutcome> {
  if (cause === 'newer-format') return { status: 'failed', session, cause };
  try {
    const failedSession = await storeStatus(context, session, 'failed');
    return { status: 'failed', session: failedSession, cause };
  } catch (error) {
    if (error instanceof SessionNotFoundError) return { status: 'deleted' };
    // The record keeps its previous status, in which Home also offers to continue the analysis.
    return { status: 'failed', session, cause };
  }
}
