import type { BodySeries } from '@/src/analysis/body/body-series';
import {
  findMaximum,
  findMinimum,
  mapFrameRange,
  mergeMaxima,
  type FrameRange,
} from '@/src/analysis/series/series';
import { computeMaximum } from '@/src/analysis/series/statistics';
import {
  findFrameRange,
  isContiguousFrame,
  type Timeline,
  type TimeWindow,
} from '@/src/analysis/series/timeline';
import { computeDistance, computeExtent, type VectorSeries } from '@/src/analysis/series/vectors';
import type { Arm } from '@/src/analysis/types';
import type { WristMotion } from './wrist-motion';

/** The hands of a walking or idle player stay below this speed. */
const MIN_SWING_SPEED_TORSO_PER_SEC = 4;
/** Bouncing or tapping a ball moves the wrist less than this. */
const MIN_WRIST_TRAVEL_TORSO = 1.3;
const TRAVEL_WINDOW: TimeWindow = { startMs: -400, endMs: 400 };
/** A swing takes several frames. A detector error moves the wrist in one. */
const MAX_SINGLE_FRAME_TRAVEL_SHARE = 0.8;
/**
 * Occlusion and foreshortening reduce a stroke's apparent motion. During a fast shoulder turn, this share of the
 * minimum speed and travel is sufficient.
 */
const MIN_VISIBLE_SHARE = 0.75;
/** The change of the shoulder line's apparent width within `TURN_WINDOW` that makes a turn fast. */
const MIN_TURN_TORSO = 0.5;
const TURN_WINDOW: TimeWindow = { startMs: -300, endMs: 200 };
const SWAP_WINDOW: TimeWindow = { startMs: -100, endMs: 100 };
/** In a swap, each wrist ends within this share of the wrists' separation from where the other one started. */
const MAX_SWAP_OFFSET_SHARE = 0.25;

/** A local maximum of the faster wrist's speed. Detector jitter gives one stroke many of them. */
export interface SpeedPeak {
  peakIndex: number;
  peakMs: number;
  trackId: number;
  fasterArm: Arm;
  speedTorsoPerSec: number;
}

/** A peak of wrist speed that is fast and long enough to be part of a swing. */
export interface Candidate extends SpeedPeak {
  /** True for a slow peak just after the wrist reappears, which is the follow-through of an occluded stroke. */
  isOccluded: boolean;
}

function isTurningFast(
  { shoulderVector, localTorsoLength, timeline }: BodySeries,
  peakIndex: number,
): boolean {
  const range = findFrameRange(timeline, peakIndex, TURN_WINDOW);
  const turnPx = findMaximum(shoulderVector.x, range).value - findMinimum(shoulderVector.x, range).value;
  return turnPx >= MIN_TURN_TORSO * localTorsoLength[peakIndex];
}

function isSwingPath(
  position: VectorSeries,
  timeline: Timeline,
  range: FrameRange,
  minTravelTorso: number,
): boolean {
  const travelTorso = computeExtent(position, range);
  if (travelTorso < minTravelTorso) return false;
  // A step across missing frames is not a single-frame step.
  const stepsTorso = mapFrameRange({ ...range, startIndex: range.startIndex + 1 }, (index) =>
    isContiguousFrame(timeline, index) ? computeDistance(position, index - 1, position, index) : 0,
  );
  return computeMaximum(stepsTorso) <= MAX_SINGLE_FRAME_TRAVEL_SHARE * travelTorso;
}

/** A left/right swap that is gradual or long is not repaired. Unlike a stroke, it exchanges the wrists' positions. */
function isWristSwap({ left, right }: WristMotion, { startIndex, endIndex }: FrameRange): boolean {
  const lastIndex = endIndex - 1;
  const maxOffset =
    MAX_SWAP_OFFSET_SHARE * computeDistance(left.position, startIndex, right.position, startIndex);
  return (
    computeDistance(left.position, startIndex, right.position, lastIndex) < maxOffset &&
    computeDistance(right.position, startIndex, left.position, lastIndex) < maxOffset
  );
}

/** Returns the peaks in ascending time. */
export function findSpeedPeaks({ timeline }: BodySeries, motion: WristMotion): SpeedPeak[] {
  const speeds = mergeMaxima(motion.left.speed, motion.right.speed);
  const peaks: SpeedPeak[] = [];
  for (let index = 1; index < speeds.length; index++) {
    const speed = speeds[index];
    // Written with negations so that a missing neighbour does not disqualify a peak.
    const isPeak =
      speed >= MIN_VISIBLE_SHARE * MIN_SWING_SPEED_TORSO_PER_SEC &&
      !(speeds[index - 1] >= speed) &&
      !(speeds[index + 1] > speed);
    if (!isPeak) continue;

    peaks.push({
      peakIndex: index,
      peakMs: timeline.timesMs[index],
      trackId: timeline.trackIds[index],
      fasterArm: speed === motion.right.speed[index] ? 'right' : 'left',
      speedTorsoPerSec: speed,
    });
  }
  return peaks;
}

/** Returns null when `peak` cannot be part of a swing. */
export function createCandidate(peak: SpeedPeak, body: BodySeries, motion: WristMotion): Candidate | null {
  const { peakIndex, fasterArm, speedTorsoPerSec } = peak;
  const requiredShare = isTurningFast(body, peakIndex) ? MIN_VISIBLE_SHARE : 1;
  if (speedTorsoPerSec < requiredShare * MIN_SWING_SPEED_TORSO_PER_SEC) return null;

  const { position } = motion[fasterArm];
  const range = findFrameRange(body.timeline, peakIndex, TRAVEL_WINDOW);
  if (!isSwingPath(position, body.timeline, range, requiredShare * MIN_WRIST_TRAVEL_TORSO)) return null;
  if (isWristSwap(motion, findFrameRange(body.timeline, peakIndex, SWAP_WINDOW))) return null;

  const wasWristMissing = position.x.subarray(range.startIndex, peakIndex).some(Number.isNaN);
  return { ...peak, isOccluded: wasWristMissing && speedTorsoPerSec < MIN_SWING_SPEED_TORSO_PER_SEC };
}
