import { mapFrameRange } from '@/src/analysis/series/series';
import { computeMedian } from '@/src/analysis/series/statistics';
import { findFrameRange, type Timeline, type TimeWindow } from '@/src/analysis/series/timeline';
import type { Arm } from '@/src/analysis/types';
import type { WristMotion } from './wrist-motion';

const MAX_TWO_HANDED_WRIST_DISTANCE_TORSO = 0.5;
const GRIP_WINDOW: TimeWindow = { startMs: -200, endMs: 100 };

/** What one swing shows about the racket arm. */
export interface ArmEvidence {
  /** The serving arm of a serve, and the faster arm of a groundstroke. */
  activeArm: Arm;
  isTwoHanded: boolean;
}

export function isTwoHandedSwing(
  { left, right }: WristMotion,
  timeline: Timeline,
  peakIndex: number,
): boolean {
  const wristDistances = mapFrameRange(findFrameRange(timeline, peakIndex, GRIP_WINDOW), (index) =>
    Math.hypot(
      right.position.x[index] - left.position.x[index],
      right.position.y[index] - left.position.y[index],
    ),
  );
  return computeMedian(wristDistances) <= MAX_TWO_HANDED_WRIST_DISTANCE_TORSO;
}

function countActiveArm(swings: readonly ArmEvidence[], arm: Arm): number {
  return swings.filter(({ activeArm }) => activeArm === arm).length;
}

/**
 * Returns the majority arm of the one-handed swings. Without a majority it returns the arm that is usually
 * slower in two-handed swings, because the racket hand is nearer the end of the grip. A tie gives the right arm.
 */
export function inferDominantArm(swings: readonly ArmEvidence[]): Arm {
  const oneHandedSwings = swings.filter(({ isTwoHanded }) => !isTwoHanded);
  const rightMargin = countActiveArm(oneHandedSwings, 'right') - countActiveArm(oneHandedSwings, 'left');
  if (rightMargin !== 0) return rightMargin > 0 ? 'right' : 'left';

  const twoHandedSwings = swings.filter(({ isTwoHanded }) => isTwoHanded);
  return countActiveArm(twoHandedSwings, 'right') > countActiveArm(twoHandedSwings, 'left')
    ? 'left'
    : 'right';
}
