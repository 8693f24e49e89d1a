import { analyzeSamplesInStages, type AnalysisResult } from '@/src/analysis/analyze-samples';
import type { JointSamples } from '@/src/analysis/joint-samples';
import type { Corrections } from '@/src/analysis/types';
import { yieldToEventLoop } from '@/src/services/event-loop';
import { throwIfAborted } from '@/src/services/service-error';
import type { Session } from '@/src/storage/session-schema';

import type { WorkflowContext } from './workflow-context';

/** A timer can wait for the next display frame, so shorter stages run together until they reach this duration. */
const MIN_TASK_DURATION_MS = 16;

/** Grades `samples` with the session's stored corrections, saves the result and returns the ready session. */
export async function gradeSession(
  { repository }: WorkflowContext,
  session: Session,
  samples: JointSamples,
  signal?: AbortSignal,
): Promise<Session> {
  const corrections = await repository.readCorrections(session.id);
  return repository.saveAnalysis(session.id, await computeAnalysis(session, samples, corrections, signal));
}

/** Yields to the event loop between stages, and stores nothing. */
export async function computeAnalysis(
  { id, handedHint }: Session,
  samples: JointSamples,
  corrections: Corrections,
  signal?: AbortSignal,
): Promise<AnalysisResult> {
  const stages = analyzeSamplesInStages(samples, { sessionId: id, handedHint, corrections });
  let taskStartMs = -Infinity;
  let stage = stages.next();
  while (!stage.done) {
    if (performance.now() - taskStartMs >= MIN_TASK_DURATION_MS) {
      await yieldToEventLoop();
      taskStartMs = performance.now();
    }
    if (signal) throwIfAborted(signal);
    stage = stages.next();
  }
  return stage.value;
}
