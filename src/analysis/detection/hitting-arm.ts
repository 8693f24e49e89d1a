import type { BodySeries } from '@/src/analysis/body/body-series';
import { findMaximum, mapFrameRange } from '@/src/analysis/series/series';
import { computeMedian, replaceMissingWithZero } from '@/src/analysis/series/statistics';
import { findFrameRange, type Timeline, type TimeWindow } from '@/src/analysis/series/timeline';
import { computeDistance } from '@/src/analysis/series/vectors';
import type { Arm } from '@/src/analysis/types';
import type { Stroke } from './merge-candidates';
import type { WristMotion } from './wrist-motion';

const MAX_TWO_HANDED_WRIST_DISTANCE_TORSO = 0.5;
const FORWARD_SWING_WINDOW: TimeWindow = { startMs: -200, endMs: 100 };
/** A two-handed stroke is nearly always a backhand, but not always, so its vote is not decisive. */
const TWO_HANDED_VOTE = 0.25;
/** A wrist that is twice as fast as the other holds the racket, whatever the nearby strokes show. */
const MIN_DECISIVE_VOTE = 0.5;

/** What one stroke shows about the racket arm. */
interface ArmEvidence {
  /** From -1 for certainly the left arm to 1 for certainly the right arm. */
  armVote: number;
  isTwoHanded: boolean;
}

function computeWristDistance({ left, right }: WristMotion, timeline: Timeline, peakIndex: number): number {
  const distances = mapFrameRange(findFrameRange(timeline, peakIndex, FORWARD_SWING_WINDOW), (index) =>
    computeDistance(left.position, index, right.position, index),
  );
  return computeMedian(distances);
}

/** Returns the right wrist's top speed minus the left's, as a share of the higher. A missing wrist has speed 0. */
function computeSpeedVote({ left, right }: WristMotion, timeline: Timeline, peakIndex: number): number {
  const range = findFrameRange(timeline, peakIndex, FORWARD_SWING_WINDOW);
  const leftSpeed = replaceMissingWithZero(findMaximum(left.speed, range).value);
  const rightSpeed = replaceMissingWithZero(findMaximum(right.speed, range).value);
  return (rightSpeed - leftSpeed) / Math.max(leftSpeed, rightSpeed);
}

/** In a backhand the hands move along the shoulder line toward the racket arm's side, from any viewpoint. */
function computeBackhandVote(
  { peakIndex, fasterArm }: Stroke,
  body: BodySeries,
  motion: WristMotion,
): number {
  const alignments = mapFrameRange(findFrameRange(body.timeline, peakIndex, FORWARD_SWING_WINDOW), (index) =>
    replaceMissingWithZero(motion[fasterArm].velocity.x[index] * body.shoulderVector.x[index]),
  );
  return TWO_HANDED_VOTE * Math.sign(alignments.reduce((sum, alignment) => sum + alignment, 0));
}

export function collectArmEvidence(stroke: Stroke, body: BodySeries, motion: WristMotion): ArmEvidence {
  if (stroke.servingArm) return { armVote: stroke.servingArm === 'right' ? 1 : -1, isTwoHanded: false };
  if (stroke.isOccluded) return { armVote: 0, isTwoHanded: false };

  const speedVote = computeSpeedVote(motion, body.timeline, stroke.peakIndex);
  const isTwoHanded =
    computeWristDistance(motion, body.timeline, stroke.peakIndex) <= MAX_TWO_HANDED_WRIST_DISTANCE_TORSO;
  return { armVote: isTwoHanded ? computeBackhandVote(stroke, body, motion) : speedVote, isTwoHanded };
}

function hasDecisiveVote({ armVote }: ArmEvidence): boolean {
  return Math.abs(armVote) >= MIN_DECISIVE_VOTE;
}

/** An `armVote` of 0 gives the right arm. */
function getVotedArm(armVote: number): Arm {
  return armVote >= 0 ? 'right' : 'left';
}

/** Returns the arm of a decisive `stroke`, or else of the summed votes of `nearbyStrokes`. */
export function inferHittingArm(stroke: ArmEvidence, nearbyStrokes: readonly ArmEvidence[]): Arm {
  const voters = hasDecisiveVote(stroke) ? [stroke] : nearbyStrokes;
  return getVotedArm(voters.reduce((sum, { armVote }) => sum + armVote, 0));
}

/**
 * Returns the arm to measure. It differs from `hittingArm` only when `handedHint` names the free arm: the vote of
 * `stroke` is decisive for the other arm, and the wrist of `hittingArm` is present and slower at the peak.
 */
export function selectMeasuredArm(stroke: Stroke & ArmEvidence, hittingArm: Arm, motion: WristMotion): Arm {
  const isSlowerArm = motion[hittingArm].speed[stroke.peakIndex] < stroke.speedTorsoPerSec;
  return isSlowerArm && hasDecisiveVote(stroke) ? getVotedArm(stroke.armVote) : hittingArm;
}
