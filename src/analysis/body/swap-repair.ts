import { JOINT_NAMES } from '@/src/analysis/joints';
import type { Series } from '@/src/analysis/series/series';
import { computeMedian } from '@/src/analysis/series/statistics';
import type { Timeline } from '@/src/analysis/series/timeline';
import { computeDistance, computeLengths, type VectorSeries } from '@/src/analysis/series/vectors';
import type { Stages } from '@/src/analysis/stages';
import { computeTorsoVectors, type JointSeries } from './joint-series';

/** The joints whose labels are exchanged together. No measurement depends on the side of an eye or an ear. */
const JOINT_GROUPS = [
  ['Shoulder', 'Elbow', 'Wrist'],
  ['Hip', 'Knee', 'Ankle'],
] as const;

/** The cost per joint pair of contradicting the detector. It stops a repair from persisting after sides cross. */
const SWAP_COST_TORSO_PER_SEC = 3;
/** Positions further apart in time than this give no evidence of continuity. */
const MAX_CONTINUITY_GAP_MS = 150;

interface JointPair {
  left: VectorSeries;
  right: VectorSeries;
  jointMask: number;
}

/** Exchanges, in place, the left and right joints that the detector mislabelled. Returns `swappedJointMask`. */
export function* repairSwappedJoints(joints: JointSeries, { timesMs }: Timeline): Stages<Series> {
  const swappedJointMask = new Float32Array(timesMs.length);
  const torsoLength = computeMedian(computeLengths(computeTorsoVectors(joints)));
  if (Number.isNaN(torsoLength)) return swappedJointMask;

  for (const group of JOINT_GROUPS) {
    const pairs = group.map((name) => ({
      left: joints[`left${name}`],
      right: joints[`right${name}`],
      jointMask: (1 << JOINT_NAMES.indexOf(`left${name}`)) | (1 << JOINT_NAMES.indexOf(`right${name}`)),
    }));
    const swapCostPerMs = (pairs.length * SWAP_COST_TORSO_PER_SEC * torsoLength) / 1000;
    for (const index of findSwappedFrames(computeToggleCosts(pairs, timesMs), timesMs, swapCostPerMs)) {
      for (const { left, right, jointMask } of pairs) {
        [left.x[index], right.x[index]] = [right.x[index], left.x[index]];
        [left.y[index], right.y[index]] = [right.y[index], left.y[index]];
        swappedJointMask[index] |= jointMask;
      }
    }
    yield;
  }
  return swappedJointMask;
}

/**
 * Returns, per frame, the extra pixels that the joints travel if their labels changed sides since the previous
 * frame. The cost is negative where a swap starts or ends.
 */
function computeToggleCosts(pairs: JointPair[], timesMs: Series): Series {
  const toggleCosts = new Float32Array(timesMs.length);
  for (const { left, right } of pairs) {
    let previousIndex = -1;
    for (let index = 0; index < timesMs.length; index++) {
      if (Number.isNaN(left.x[index] + right.x[index])) continue;
      if (previousIndex >= 0 && timesMs[index] - timesMs[previousIndex] <= MAX_CONTINUITY_GAP_MS) {
        toggleCosts[index] +=
          computeDistance(left, previousIndex, right, index) +
          computeDistance(right, previousIndex, left, index) -
          computeDistance(left, previousIndex, left, index) -
          computeDistance(right, previousIndex, right, index);
      }
      previousIndex = index;
    }
  }
  return toggleCosts;
}

/** Returns the indexes of the swapped frames in the minimum-cost labelling: a Viterbi search over two states. */
function findSwappedFrames(toggleCosts: Series, timesMs: Series, swapCostPerMs: number): number[] {
  const frameCount = timesMs.length;
  const startsSwap = new Uint8Array(frameCount);
  const endsSwap = new Uint8Array(frameCount);
  let unswappedCost = 0;
  let swappedCost = frameCount > 1 ? swapCostPerMs * (timesMs[1] - timesMs[0]) : 0;
  for (let index = 1; index < frameCount; index++) {
    const startCost = unswappedCost + toggleCosts[index];
    const endCost = swappedCost + toggleCosts[index];
    startsSwap[index] = startCost < swappedCost ? 1 : 0;
    endsSwap[index] = endCost < unswappedCost ? 1 : 0;
    unswappedCost = Math.min(unswappedCost, endCost);
    swappedCost = Math.min(swappedCost, startCost) + swapCostPerMs * (timesMs[index] - timesMs[index - 1]);
  }

  const swappedIndexes: number[] = [];
  let isSwapped = swappedCost < unswappedCost;
  for (let index = frameCount - 1; index >= 0; index--) {
    if (isSwapped) swappedIndexes.push(index);
    if (isSwapped ? startsSwap[index] : endsSwap[index]) isSwapped = !isSwapped;
  }
  return swappedIndexes;
}
