import type { BodySeries } from '@/src/analysis/body/body-series';
import type { TimeWindow } from '@/src/analysis/series/timeline';
import type { Stages } from '@/src/analysis/stages';
import { MIN_SWING_INTERVAL_MS } from '@/src/analysis/swing-window';
import { ARMS, type Arm } from '@/src/analysis/types';
import { createCandidate, type Candidate, type SpeedPeak } from './candidates';
import { findServingArm, isArmRaised } from './swing-type';
import type { WristMotion } from './wrist-motion';

/** A backswing or a recovery peaks within this time of its stroke. */
const STROKE_RADIUS_MS = 1350;
/** A toss peaks within this time before its serve. */
const MAX_TOSS_LEAD_MS = 2000;
const TOSS_RISE_WINDOW: TimeWindow = { startMs: 0, endMs: 500 };
/** Both arms are down this long after a serve, so an arm that is overhead then is still tossing or has yet to hit. */
const SERVE_FINISH_WINDOW: TimeWindow = { startMs: 500, endMs: 600 };
/** A second stroke inside `STROKE_RADIUS_MS` must repeat this share of the first one's velocity. */
const MIN_REPEATED_VELOCITY_SHARE = 0.8;

export interface Stroke extends Candidate {
  /** Null for a groundstroke. */
  servingArm: Arm | null;
}

/** Returns the wrist's velocity at `peak` along its velocity at `stroke`, as a share of the latter. */
function computeVelocityShare(peak: SpeedPeak, stroke: Stroke, motion: WristMotion): number {
  const { x, y } = motion[stroke.fasterArm].velocity;
  const dotProduct = x[peak.peakIndex] * x[stroke.peakIndex] + y[peak.peakIndex] * y[stroke.peakIndex];
  return dotProduct / stroke.speedTorsoPerSec ** 2;
}

function isPartOfStroke(peak: SpeedPeak, stroke: Stroke, motion: WristMotion): boolean {
  const leadMs = stroke.peakMs - peak.peakMs;
  if (Math.abs(leadMs) < MIN_SWING_INTERVAL_MS) return true;
  if (computeVelocityShare(peak, stroke, motion) >= MIN_REPEATED_VELOCITY_SHARE) return false;
  return leadMs > -STROKE_RADIUS_MS && leadMs < (stroke.servingArm ? MAX_TOSS_LEAD_MS : STROKE_RADIUS_MS);
}

/** Returns the `peaks` within `MAX_TOSS_LEAD_MS` of `peaks[index]`. No other peak can be part of the same stroke. */
function findAdjacentPeaks(peaks: readonly SpeedPeak[], index: number): SpeedPeak[] {
  const { peakMs } = peaks[index];
  let startIndex = index;
  while (startIndex > 0 && peakMs - peaks[startIndex - 1].peakMs < MAX_TOSS_LEAD_MS) startIndex--;
  let endIndex = index;
  while (endIndex < peaks.length && peaks[endIndex].peakMs - peakMs < MAX_TOSS_LEAD_MS) endIndex++;
  return peaks.slice(startIndex, endIndex);
}

/** Returns the arms for which a following serve would make `candidate` its toss or its backswing. */
function findPreparedArms({ peakIndex, fasterArm, servingArm }: Stroke, body: BodySeries): readonly Arm[] {
  if (servingArm) {
    // The racket arm's backswing has the type of a serve, because the tossing arm is overhead during it.
    return ARMS.some((arm) => isArmRaised(body, arm, peakIndex, SERVE_FINISH_WINDOW)) ? ARMS : [];
  }
  // A toss can be faster than its serve. It raises one arm overhead, and then the other arm serves.
  return isArmRaised(body, fasterArm, peakIndex, TOSS_RISE_WINDOW)
    ? ARMS.filter((arm) => arm !== fasterArm)
    : [];
}

/** The returned function gives null for a non-candidate peak. It is memoized, as it scans seconds of frames. */
function createPeakClassifier(body: BodySeries, motion: WristMotion): (peak: SpeedPeak) => Stroke | null {
  const strokeByPeak = new Map<SpeedPeak, Stroke | null>();
  return (peak) => {
    if (!strokeByPeak.has(peak)) {
      const candidate = createCandidate(peak, body, motion);
      strokeByPeak.set(peak, candidate && { ...candidate, servingArm: findServingArm(body, peak.peakIndex) });
    }
    return strokeByPeak.get(peak) ?? null;
  };
}

/** Keeps the fastest candidate of each stroke, by non-maximum suppression. `peaks` and the result ascend in time. */
export function* mergeCandidates(
  peaks: readonly SpeedPeak[],
  body: BodySeries,
  motion: WristMotion,
): Stages<Stroke[]> {
  const classifyPeak = createPeakClassifier(body, motion);
  const indexesByDescendingSpeed = [...peaks.keys()].sort(
    (first, second) => peaks[second].speedTorsoPerSec - peaks[first].speedTorsoPerSec,
  );
  const suppressedPeaks = new Set<SpeedPeak>();
  const strokes: Stroke[] = [];
  for (const index of indexesByDescendingSpeed) {
    if (suppressedPeaks.has(peaks[index])) continue;
    yield;
    const candidate = classifyPeak(peaks[index]);
    if (!candidate) continue;

    const adjacentPeaks = findAdjacentPeaks(peaks, index);
    const preparedArms = findPreparedArms(candidate, body);
    const isServePreparation = adjacentPeaks.some(
      (peak) =>
        peak.peakMs > candidate.peakMs && preparedArms.some((arm) => classifyPeak(peak)?.servingArm === arm),
    );
    if (isServePreparation) continue;

    strokes.push(candidate);
    for (const peak of adjacentPeaks) {
      if (isPartOfStroke(peak, candidate, motion)) suppressedPeaks.add(peak);
    }
  }
  return strokes.sort((first, second) => first.peakMs - second.peakMs);
}
