import { getPersonBox, type JointSamples } from '@/src/analysis/joint-samples';
import { readJointSamples } from '@/src/storage/sample-storage';
import type { Session } from '@/src/storage/session-schema';
import { getSamplePath } from '@/src/storage/storage-layout';

import { appendRemainingFrames, type ExtractionOptions } from './append-remaining-frames';
import { ClipError } from './failure-cause';
import { runInForeground } from './run-in-foreground';
import type { WorkflowContext } from './workflow-context';

/** Completes the session's sample file, pausing while the app is not active, and returns all of its samples. */
export async function extractSamples(
  context: WorkflowContext,
  session: Session,
  options: ExtractionOptions,
): Promise<JointSamples> {
  await runInForeground(context.appLifecycle, options.signal, (pauseSignal) =>
    appendRemainingFrames(context, session, options, pauseSignal),
  );
  const samples = await readJointSamples(context.fileStorage, session);
  if (hasAnyPerson(samples)) return samples;

  // Without this deletion, a retry would resume after the last frame and estimate nothing.
  await context.fileStorage.deletePath(getSamplePath(session.id));
  throw new ClipError('no-person', `No person was found in frameCount=${samples.frameCount}`);
}

function hasAnyPerson(samples: JointSamples): boolean {
  for (let frameIndex = 0; frameIndex < samples.frameCount; frameIndex++) {
    if (getPersonBox(samples, frameIndex)) return true;
  }
  return false;
}
