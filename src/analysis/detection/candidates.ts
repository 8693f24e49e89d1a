import { mapFrameRange, mergeMaxima, type FrameRange } from '@/src/analysis/series/series';
import { computeMaximum } from '@/src/analysis/series/statistics';
import { findFrameRange, type Timeline, type TimeWindow } from '@/src/analysis/series/timeline';
import { computeExtent, type VectorSeries } from '@/src/analysis/series/vectors';
import type { Arm } from '@/src/analysis/types';
import type { WristMotion } from './wrist-motion';

/** The hands of a walking or waiting player stay below this speed. */
export const MIN_SWING_SPEED_TORSO_PER_SEC = 4;
/** Bouncing or tapping a ball moves the wrist less than this. */
const MIN_WRIST_TRAVEL_TORSO = 1.3;
const TRAVEL_WINDOW: TimeWindow = { startMs: -400, endMs: 400 };
/** A swing takes several frames. A scene cut or a detector error moves the wrist in one. */
const MAX_SINGLE_FRAME_TRAVEL_SHARE = 0.8;

/** A peak of wrist speed that is fast and long enough to be part of a swing. */
export interface Candidate {
  peakIndex: number;
  peakMs: number;
  trackId: number;
  fasterArm: Arm;
  speedTorsoPerSec: number;
}

function isSwingPath(position: VectorSeries, range: FrameRange): boolean {
  const { x, y } = position;
  const travelTorso = computeExtent(position, range);
  const stepsTorso = mapFrameRange(range, (index) =>
    Math.hypot(x[index] - x[index - 1], y[index] - y[index - 1]),
  );
  return (
    travelTorso >= MIN_WRIST_TRAVEL_TORSO &&
    computeMaximum(stepsTorso) <= MAX_SINGLE_FRAME_TRAVEL_SHARE * travelTorso
  );
}

export function findCandidates(motion: WristMotion, timeline: Timeline): Candidate[] {
  const speeds = mergeMaxima(motion.left.speed, motion.right.speed);
  const candidates: Candidate[] = [];
  for (let index = 1; index < speeds.length; index++) {
    const speed = speeds[index];
    // Written with negations so that a missing neighbour does not disqualify a peak.
    const isPeak =
      speed >= MIN_SWING_SPEED_TORSO_PER_SEC && !(speeds[index - 1] >= speed) && !(speeds[index + 1] > speed);
    if (!isPeak) continue;
    const fasterArm = speed === motion.right.speed[index] ? 'right' : 'left';
    if (!isSwingPath(motion[fasterArm].position, findFrameRange(timeline, index, TRAVEL_WINDOW))) continue;
    candidates.push({
      peakIndex: index,
      peakMs: timeline.timesMs[index],
      trackId: timeline.trackIds[index],
      fasterArm,
      speedTorsoPerSec: speed,
    });
  }
  return candidates;
}
