import type { Session } from '@/src/storage/session-schema';

import { extractSamples, type ExtractionOptions } from './extract-samples';
import { getFailureCause, type FailureCause } from './failure-cause';
import { gradeSession } from './grade-session';
import type { WorkflowContext } from './workflow-context';

export type AnalysisOutcome =
  | { status: 'completed'; session: Session }
  | { status: 'failed'; session: Session; cause: FailureCause }
  | { status: 'aborted' };

/** Starts, resumes or retries the analysis of a stored session. Never rejects, and never deletes the video. */
export async function analyzeSession(
  context: WorkflowContext,
  session: Session,
  options: ExtractionOptions,
): Promise<AnalysisOutcome> {
  const { repository } = context;
  try {
    if (session.status !== 'analyzing') await repository.updateSession(session.id, { status: 'analyzing' });
    const samples = await extractSamples(context, session, options);
    return { status: 'completed', session: await gradeSession(context, session, samples, options.signal) };
  } catch (error) {
    if (options.signal.aborted) return { status: 'aborted' };
    // If this write also fails, the record stays "analyzing", which the next launch offers to resume.
    const failedSession = await repository
      .updateSession(session.id, { status: 'failed' })
      .catch(() => session);
    return { status: 'failed', session: failedSession, cause: getFailureCause(error) };
  }
}
