import type { Corrections } from '@/src/analysis/types';
import { readGradedJointSamples } from '@/src/storage/sample-storage';
import type { Session } from '@/src/storage/session-schema';

import { gradeSession } from './grade-session';
import type { WorkflowContext } from './workflow-context';

export type CorrectionsUpdate = (corrections: Corrections) => Corrections;

/**
 * Updates the corrections of a ready session, and grades its stored joints again with no pose estimation. A failure
 * restores the previous corrections. Calls for one session must not overlap.
 */
export async function regradeSession(
  context: WorkflowContext,
  sessionId: string,
  updateCorrections: CorrectionsUpdate,
): Promise<Session> {
  const { fileStorage, repository } = context;
  const session = await repository.readSession(sessionId);
  const samples = await readGradedJointSamples(fileStorage, session);
  const previousCorrections = await repository.readCorrections(sessionId);
  await repository.saveCorrections(sessionId, updateCorrections(previousCorrections));
  try {
    return await gradeSession(context, session, samples);
  } catch (error) {
    await repository.saveCorrections(sessionId, previousCorrections);
    throw error;
  }
}
