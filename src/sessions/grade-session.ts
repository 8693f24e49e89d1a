import { analyzeSamplesInStages } from '@/src/analysis/analyze-samples';
import type { JointSamples } from '@/src/analysis/joint-samples';
import { yieldToEventLoop } from '@/src/services/event-loop';
import { throwIfAborted } from '@/src/services/service-error';
import type { Session } from '@/src/storage/session-schema';

import type { WorkflowContext } from './workflow-context';

/** Grades `samples` with the session's stored corrections, saves the result and returns the ready session. */
export async function gradeSession(
  { repository }: WorkflowContext,
  { id, handedHint }: Session,
  samples: JointSamples,
  signal?: AbortSignal,
): Promise<Session> {
  const corrections = await repository.readCorrections(id);
  const stages = analyzeSamplesInStages(samples, { sessionId: id, handedHint, corrections });
  let stage = stages.next();
  while (!stage.done) {
    await yieldToEventLoop();
    if (signal) throwIfAborted(signal);
    stage = stages.next();
  }
  return repository.saveAnalysis(id, stage.value);
}
