import { analyzeSamples, type AnalysisOptions, type AnalysisResult } from './analyze-samples';
import { packTrackedFrames, type JointSamples, type TrackedFrame } from './joint-samples';
import { createPlayerTracker } from './player-tracker';
import type { PoseTrack } from './pose-track';
import { MIN_SAMPLE_INTERVAL_MS } from './sampling';
import { NO_CORRECTIONS } from './types';

/** Samples and tracks `track.frames` as the app does the frames of a video. */
export function trackPlayer(track: PoseTrack): JointSamples {
  const tracker = createPlayerTracker();
  const trackedFrames: TrackedFrame[] = [];
  let previousTimeMs = -Infinity;
  for (const frame of track.frames) {
    if (frame.tMs - previousTimeMs < MIN_SAMPLE_INTERVAL_MS) continue;
    trackedFrames.push(tracker.trackFrame(frame));
    previousTimeMs = frame.tMs;
  }
  return packTrackedFrames(trackedFrames, { width: track.width, height: track.height });
}

export function analyzeTrack(
  track: PoseTrack,
  { sessionId = 'track', handedHint = 'auto', corrections = NO_CORRECTIONS }: Partial<AnalysisOptions> = {},
): AnalysisResult {
  return analyzeSamples(trackPlayer(track), { sessionId, handedHint, corrections });
}
