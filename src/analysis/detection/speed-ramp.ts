import { findMaximum, type FrameRange } from '@/src/analysis/series/series';
import { computeMaximum } from '@/src/analysis/series/statistics';
import { findFrameRange, type Timeline, type TimeWindow } from '@/src/analysis/series/timeline';
import { computeSpeeds } from '@/src/analysis/series/velocity';
import { createRecordInStages, type Stages } from '@/src/analysis/stages';
import { ARMS } from '@/src/analysis/types';
import type { Stroke } from './merge-candidates';
import type { WristMotion } from './wrist-motion';

/** A phone leaves each end of a slow-motion video in real time, for at most the longer of these limits. */
const MAX_RAMP_VIDEO_MS = 2000;
const MAX_RAMP_DURATION_SHARE = 0.1;
/** Only a stroke in a real-time end exceeds both this speed and this multiple of every slowed movement's. */
const MAX_STROKE_SPEED_TORSO_PER_SEC = 25;
const MAX_STROKE_SPEED_RATIO = 1.5;
/** A stroke in a real-time end is shorter than detection's smoothing, which would attenuate its speed. */
const SMOOTHING_VIDEO_MS = 167;
const PEAK_WINDOW: TimeWindow = { startMs: -100, endMs: 100 };

/** Returns the frames, of every track, that are slowed in a slow-motion video with or without a speed ramp. */
export function findSlowedRange({ timesMs, slowMotionFactor }: Timeline): FrameRange {
  const firstTimeMs = timesMs[0];
  const lastTimeMs = timesMs[timesMs.length - 1];
  const rampMs = Math.max(
    MAX_RAMP_VIDEO_MS / slowMotionFactor,
    MAX_RAMP_DURATION_SHARE * (lastTimeMs - firstTimeMs),
  );
  let startIndex = 0;
  while (timesMs[startIndex] < firstTimeMs + rampMs) startIndex++;
  let endIndex = startIndex;
  while (timesMs[endIndex] <= lastTimeMs - rampMs) endIndex++;
  return { startIndex, endIndex };
}

/**
 * `slowMotionFactor` also multiplies the speeds in a video's real-time ends, which would give a stroke there a
 * wrong score. Removes each movement that is too fast to have been slowed.
 */
export function* removeRampMovements(
  movements: Stroke[],
  motion: WristMotion,
  timeline: Timeline,
): Stages<Stroke[]> {
  if (timeline.slowMotionFactor === 1) return movements;
  const { startIndex, endIndex } = findSlowedRange(timeline);
  const isSlowed = ({ peakIndex }: Stroke): boolean => peakIndex >= startIndex && peakIndex < endIndex;
  const smoothingMs = SMOOTHING_VIDEO_MS / timeline.slowMotionFactor;
  const speeds = yield* createRecordInStages(ARMS, (arm) =>
    computeSpeeds(motion[arm].position, timeline, smoothingMs),
  );
  const getSpeed = ({ fasterArm, peakIndex }: Stroke): number =>
    findMaximum(speeds[fasterArm], findFrameRange(timeline, peakIndex, PEAK_WINDOW)).value;
  const topSlowedSpeed = computeMaximum(movements.filter(isSlowed).map(getSpeed));
  if (Number.isNaN(topSlowedSpeed)) return movements;
  const maxSpeed = Math.max(MAX_STROKE_SPEED_TORSO_PER_SEC, MAX_STROKE_SPEED_RATIO * topSlowedSpeed);
  return movements.filter((movement) => getSpeed(movement) <= maxSpeed);
}
