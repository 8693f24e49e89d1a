import type { BodySeries } from '@/src/analysis/body/body-series';
import type { TimeWindow } from '@/src/analysis/series/timeline';
import { MIN_SWING_INTERVAL_MS } from '@/src/analysis/swing-window';
import { ARMS, type Arm } from '@/src/analysis/types';
import type { Candidate } from './candidates';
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

/** Returns the wrist's velocity at `candidate` along its velocity at `stroke`, as a share of the latter. */
function computeVelocityShare(candidate: Candidate, stroke: Stroke, motion: WristMotion): number {
  const { x, y } = motion[stroke.fasterArm].velocity;
  const dotProduct =
    x[candidate.peakIndex] * x[stroke.peakIndex] + y[candidate.peakIndex] * y[stroke.peakIndex];
  return dotProduct / stroke.speedTorsoPerSec ** 2;
}

function isPartOfStroke(candidate: Candidate, stroke: Stroke, motion: WristMotion): boolean {
  const leadMs = stroke.peakMs - candidate.peakMs;
  if (Math.abs(leadMs) < MIN_SWING_INTERVAL_MS) return true;
  if (computeVelocityShare(candidate, stroke, motion) >= MIN_REPEATED_VELOCITY_SHARE) return false;
  return leadMs > -STROKE_RADIUS_MS && leadMs < (stroke.servingArm ? MAX_TOSS_LEAD_MS : STROKE_RADIUS_MS);
}

/** Returns the serves that peak within `MAX_TOSS_LEAD_MS` after `candidate`. */
function findFollowingServes(candidate: Stroke, candidates: readonly Stroke[]): Stroke[] {
  return candidates.filter(({ peakMs, servingArm }) => {
    const leadMs = peakMs - candidate.peakMs;
    return servingArm && leadMs > 0 && leadMs < MAX_TOSS_LEAD_MS;
  });
}

/** A toss can be faster than its serve. It raises one arm overhead, and then the other arm serves. */
function isToss(candidate: Stroke, candidates: readonly Stroke[], body: BodySeries): boolean {
  if (candidate.servingArm || !isArmRaised(body, candidate.fasterArm, candidate.peakIndex, TOSS_RISE_WINDOW))
    return false;
  return findFollowingServes(candidate, candidates).some(
    ({ servingArm }) => servingArm !== candidate.fasterArm,
  );
}

/** The racket arm's backswing has the type of a serve, because the tossing arm is overhead during it. */
function isServeBackswing(candidate: Stroke, candidates: readonly Stroke[], body: BodySeries): boolean {
  return (
    candidate.servingArm !== null &&
    ARMS.some((arm) => isArmRaised(body, arm, candidate.peakIndex, SERVE_FINISH_WINDOW)) &&
    findFollowingServes(candidate, candidates).length > 0
  );
}

/** Keeps the fastest candidate of each stroke, by non-maximum suppression. Returns them in ascending time. */
export function mergeCandidates(
  candidates: readonly Candidate[],
  body: BodySeries,
  motion: WristMotion,
): Stroke[] {
  const typedCandidates = candidates.map((candidate) => ({
    ...candidate,
    servingArm: findServingArm(body, candidate.peakIndex),
  }));
  const fastestFirst = typedCandidates
    .filter((candidate) => !isToss(candidate, typedCandidates, body))
    .filter((candidate) => !isServeBackswing(candidate, typedCandidates, body))
    .sort((first, second) => second.speedTorsoPerSec - first.speedTorsoPerSec);
  const strokes: Stroke[] = [];
  for (const candidate of fastestFirst) {
    if (strokes.some((stroke) => isPartOfStroke(candidate, stroke, motion))) continue;
    strokes.push(candidate);
  }
  return strokes.sort((first, second) => first.peakMs - second.peakMs);
}
