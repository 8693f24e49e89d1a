import { mergeMaxima } from '@/src/analysis/series/series';
import { clamp, computeMedian } from '@/src/analysis/series/statistics';
import { findFrameRange, type Timeline, type TimeWindow } from '@/src/analysis/series/timeline';
import { computeExtent } from '@/src/analysis/series/vectors';
import type { Arm } from '@/src/analysis/types';
import type { WristMotion } from './wrist-motion';

const MEDIAN_SPEED_MULTIPLE = 2.5;
export const MIN_SWING_SPEED_TORSO_PER_SEC = 4;
/** In a short or busy clip the median is itself a swing speed, so the threshold needs an upper bound. */
const MAX_THRESHOLD_TORSO_PER_SEC = 5;
export const MIN_WRIST_TRAVEL_TORSO = 1.3;
const TRAVEL_WINDOW: TimeWindow = { startMs: -400, endMs: 400 };

/** A peak of wrist speed that is fast and long enough to be part of a swing. */
export interface Candidate {
  peakIndex: number;
  peakMs: number;
  fasterArm: Arm;
  speedTorsoPerSec: number;
}

export function findCandidates(motion: WristMotion, timeline: Timeline): Candidate[] {
  const speeds = mergeMaxima(motion.left.speed, motion.right.speed);
  const threshold = clamp(
    MEDIAN_SPEED_MULTIPLE * computeMedian(speeds),
    MIN_SWING_SPEED_TORSO_PER_SEC,
    MAX_THRESHOLD_TORSO_PER_SEC,
  );

  const candidates: Candidate[] = [];
  for (let index = 1; index < speeds.length; index++) {
    const speed = speeds[index];
    // Written with negations so that a missing neighbour does not disqualify a peak.
    const isPeak = speed >= threshold && !(speeds[index - 1] >= speed) && !(speeds[index + 1] > speed);
    if (!isPeak) continue;
    const fasterArm = speed === motion.right.speed[index] ? 'right' : 'left';
    const travelTorso = computeExtent(
      motion[fasterArm].position,
      findFrameRange(timeline, index, TRAVEL_WINDOW),
    );
    if (travelTorso < MIN_WRIST_TRAVEL_TORSO) continue;
    candidates.push({
      peakIndex: index,
      peakMs: timeline.timesMs[index],
      fasterArm,
      speedTorsoPerSec: speed,
    });
  }
  return candidates;
}
