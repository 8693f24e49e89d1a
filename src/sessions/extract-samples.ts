import {
  getPersonBox,
  getSampleTimeMs,
  type JointSamples,
  type TrackedFrame,
} from '@/src/analysis/joint-samples';
import { createPlayerTracker } from '@/src/analysis/player-tracker';
import { MIN_SAMPLE_INTERVAL_MS } from '@/src/analysis/sampling';
import { ServiceError, throwIfAborted } from '@/src/services/service-error';
import { appendSampleFrames, prepareSampleFile, readJointSamples } from '@/src/storage/sample-storage';
import type { Session } from '@/src/storage/session-schema';
import { getSamplePath } from '@/src/storage/storage-layout';

import { estimateProgress, type AnalysisProgress } from './analysis-progress';
import { ClipError } from './failure-cause';
import type { WorkflowContext } from './workflow-context';

/** A crash loses at most this many frames of work. */
const FRAMES_PER_APPEND = 60;

export interface ExtractionOptions {
  signal: AbortSignal;
  /** Called after every frame. */
  onProgress(progress: AnalysisProgress): void;
}

/** Runs pose estimation on every frame after the last saved one, and returns all of the session's samples. */
export async function extractSamples(
  context: WorkflowContext,
  session: Session,
  options: ExtractionOptions,
): Promise<JointSamples> {
  const { frameCount, failedFrameCount } = await appendRemainingFrames(context, session, options);
  const samples = await readJointSamples(context.fileStorage, session);
  if (hasAnyPerson(samples)) return samples;

  // Without this deletion, a retry would resume after the last frame and estimate nothing.
  await context.fileStorage.deletePath(getSamplePath(session.id));
  if (frameCount > 0 && failedFrameCount === frameCount) {
    throw new ServiceError('pose-failed', `PoseEstimator.estimate threw on all of frameCount=${frameCount}`);
  }
  throw new ClipError('no-person', `No person was found in frameCount=${samples.frameCount}`);
}

async function appendRemainingFrames(
  { fileStorage, frameSource, poseEstimator }: WorkflowContext,
  session: Session,
  { signal, onProgress }: ExtractionOptions,
): Promise<{ frameCount: number; failedFrameCount: number }> {
  throwIfAborted(signal);
  const savedSamples = await prepareSampleFile(fileStorage, session);
  const tracker = createPlayerTracker(savedSamples);
  const reader = await frameSource.openFrameReader(fileStorage.getUri(session.videoPath), {
    startMs: getResumeTimeMs(savedSamples),
    minIntervalMs: MIN_SAMPLE_INTERVAL_MS,
  });

  let unsavedFrames: TrackedFrame[] = [];
  let frameCount = 0;
  let failedFrameCount = 0;
  try {
    for (let frame = await reader.readNextFrame(); frame; frame = await reader.readNextFrame()) {
      const people = await poseEstimator.estimate(frame.frameUri, frame.tMs).catch(() => null);
      throwIfAborted(signal);
      frameCount++;
      if (!people) failedFrameCount++;

      unsavedFrames.push(tracker.trackFrame({ tMs: frame.tMs, people: people ?? [] }));
      if (unsavedFrames.length === FRAMES_PER_APPEND) {
        await appendSampleFrames(fileStorage, session, unsavedFrames);
        unsavedFrames = [];
      }
      onProgress(estimateProgress(session, savedSamples.frameCount + frameCount, frame.tMs));
    }
    throwIfAborted(signal);
    await appendSampleFrames(fileStorage, session, unsavedFrames);
  } finally {
    await reader.close();
  }
  return { frameCount, failedFrameCount };
}

/** Selects the same next frame as an uninterrupted reader would. */
function getResumeTimeMs(savedSamples: JointSamples): number {
  if (savedSamples.frameCount === 0) return 0;
  return getSampleTimeMs(savedSamples, savedSamples.frameCount - 1) + MIN_SAMPLE_INTERVAL_MS;
}

function hasAnyPerson(samples: JointSamples): boolean {
  for (let frameIndex = 0; frameIndex < samples.frameCount; frameIndex++) {
    if (getPersonBox(samples, frameIndex)) return true;
  }
  return false;
}
