import { getSampleTimeMs, type TrackedFrame } from '@/src/analysis/joint-samples';
import { createPlayerTracker } from '@/src/analysis/player-tracker';
import { MIN_SAMPLE_INTERVAL_MS } from '@/src/analysis/sampling';
import { ServiceError, throwIfAborted } from '@/src/services/service-error';
import { appendSampleFrames, prepareSampleFile } from '@/src/storage/sample-storage';
import type { Session } from '@/src/storage/session-schema';

import { estimateProgress, type AnalysisProgress } from './analysis-progress';
import { ClipError } from './failure-cause';
import { waitForLateLifecycleEvent } from './run-in-foreground';
import type { WorkflowContext } from './workflow-context';

/** A crash loses about this many frames of work. */
const FRAMES_PER_APPEND = 60;
/** This many consecutive throws mean that the detector has stopped working. Fewer are stored as empty frames. */
export const CONSECUTIVE_FAILURE_LIMIT = 15;
/** `durationMs` covers every track, and an audio track can end slightly after the video track. */
export const DURATION_TOLERANCE_MS = 1500;

export interface ExtractionOptions {
  signal: AbortSignal;
  /** Called after every frame. */
  onProgress(progress: AnalysisProgress): void;
  /** Accepts a video whose frames end well before its `durationMs`. */
  allowsTruncation?: boolean;
}

/**
 * Runs pose estimation on every frame after the last saved one. When it fails or `pauseSignal` is aborted, it
 * saves the frames up to the last successful estimate, closes the reader and rejects.
 */
export async function appendRemainingFrames(
  { fileStorage, frameSource, poseEstimator }: WorkflowContext,
  session: Session,
  { signal, onProgress, allowsTruncation }: ExtractionOptions,
  pauseSignal: AbortSignal,
): Promise<void> {
  const savedSamples = await prepareSampleFile(fileStorage, session);
  const tracker = createPlayerTracker(savedSamples);
  let { frameCount } = savedSamples;
  let lastTimeMs = frameCount === 0 ? null : getSampleTimeMs(savedSamples, frameCount - 1);
  const reader = await frameSource.openFrameReader(fileStorage.getUri(session.videoPath), {
    // Selects the same next frame as an uninterrupted reader would.
    startMs: lastTimeMs === null ? 0 : lastTimeMs + MIN_SAMPLE_INTERVAL_MS,
    minIntervalMs: MIN_SAMPLE_INTERVAL_MS,
  });

  const unsavedFrames: TrackedFrame[] = [];
  /** The frames on which the estimator has thrown since its last success. */
  const failedFrames: TrackedFrame[] = [];

  /** Empties the buffer before the write, so that nothing is appended after a partial write. */
  async function saveFrames(): Promise<void> {
    if (unsavedFrames.length > 0) await appendSampleFrames(fileStorage, session, unsavedFrames.splice(0));
  }

  try {
    for (let frame = await reader.readNextFrame(); frame; frame = await reader.readNextFrame()) {
      const { frameUri, tMs } = frame;
      const people = await poseEstimator.estimate(frameUri, tMs).catch(() => null);
      throwIfAborted(signal);
      throwIfAborted(pauseSignal);

      const trackedFrame = tracker.trackFrame({ tMs, people: people ?? [] });
      if (people) unsavedFrames.push(...failedFrames.splice(0), trackedFrame);
      else failedFrames.push(trackedFrame);
      if (failedFrames.length === CONSECUTIVE_FAILURE_LIMIT) throw createPoseError(failedFrames);
      if (unsavedFrames.length >= FRAMES_PER_APPEND) await saveFrames();

      frameCount++;
      lastTimeMs = tMs;
      onProgress(estimateProgress(session, frameCount, tMs));
    }

    if (!allowsTruncation) assertNotTruncated(session, lastTimeMs ?? 0);
    if (failedFrames.length > 0) {
      if (failedFrames.length === frameCount) throw createPoseError(failedFrames);
      await waitForLateLifecycleEvent();
    }
    throwIfAborted(pauseSignal);
    unsavedFrames.push(...failedFrames);
  } finally {
    await reader.close();
    if (!signal.aborted) await saveFrames();
  }
  throwIfAborted(signal);
}

function createPoseError(failedFrames: readonly TrackedFrame[]): ServiceError {
  return new ServiceError(
    'pose-failed',
    `PoseEstimator.estimate threw on ${failedFrames.length} consecutive frames from tMs=${failedFrames[0].tMs}`,
  );
}

function assertNotTruncated({ durationMs }: Session, lastTimeMs: number): void {
  if (durationMs - lastTimeMs <= DURATION_TOLERANCE_MS) return;
  throw new ClipError('video-truncated', `Decoding ended at tMs=${lastTimeMs} of durationMs=${durationMs}`);
}
