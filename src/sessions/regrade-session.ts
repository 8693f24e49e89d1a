import { SCORING_VERSION } from '@/src/analysis/analyze-samples';
import type { Corrections } from '@/src/analysis/types';
import { assertNoNewerFormat, assertNoNewerScoring } from '@/src/storage/format-version';
import { readGradedJointSamples, readMetrics } from '@/src/storage/sample-storage';
import type { Session } from '@/src/storage/session-schema';

import { computeAnalysis } from './grade-session';
import type { WorkflowContext } from './workflow-context';

export type CorrectionsUpdate = (corrections: Corrections) => Corrections;

export function hasOutdatedScores({ status, scoringVersion }: Session): boolean {
  return status === 'ready' && scoringVersion < SCORING_VERSION;
}

/**
 * Grades the stored joints of a ready session again, with no pose estimation, after applying `updateCorrections`.
 * A failure changes neither the scores nor the corrections. Calls for one session must not overlap.
 */
export async function regradeSession(
  { fileStorage, repository }: WorkflowContext,
  sessionId: string,
  updateCorrections?: CorrectionsUpdate,
): Promise<Session> {
  const session = await repository.readSession(sessionId);
  assertNoNewerScoring(session);
  await assertNoNewerFormat([repository.readSwings(session), readMetrics(fileStorage, session)]);
  const samples = await readGradedJointSamples(fileStorage, session);
  const storedCorrections = await repository.readCorrections(sessionId);
  const newCorrections = updateCorrections?.(storedCorrections);
  const result = await computeAnalysis(session, samples, newCorrections ?? storedCorrections);
  return repository.saveAnalysis(sessionId, result, newCorrections);
}
