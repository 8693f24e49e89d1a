import { computeRunningMedian } from '@/src/analysis/series/filters';
import type { Series } from '@/src/analysis/series/series';
import { computeMedian } from '@/src/analysis/series/statistics';
import type { Timeline } from '@/src/analysis/series/timeline';
import {
  computeLengths,
  mapAxes,
  MIN_SEGMENT_LENGTH_PX,
  subtractVectors,
  type VectorSeries,
} from '@/src/analysis/series/vectors';
import { computeRates } from '@/src/analysis/series/velocity';
import type { Arm } from '@/src/analysis/types';
import { computeTorsoVectors, type JointSeries } from './joint-series';
import { computeWristHeights } from './wrist-height';

const LOCAL_TORSO_RADIUS_MS = 1000;
const LINE_SMOOTHING_RADIUS_MS = 100;

/** The repaired joints, and the series that several stages derive from them. Lengths are in pixels. */
export interface BodySeries {
  timeline: Timeline;
  joints: JointSeries;
  /** From mid-hip to mid-shoulder. */
  torsoVector: VectorSeries;
  torsoLength: Series;
  /** The unit of every length that is stated in torsos. */
  medianTorsoLength: number;
  /** The player's apparent size, which changes with the distance from the camera. */
  localTorsoLength: Series;
  /** Right shoulder minus left shoulder, after a running median. */
  shoulderVector: VectorSeries;
  /** The unsigned rate of change of `shoulderVector.x`, in pixels per second. */
  shoulderLineSpeed: Series;
  /** Right hip minus left hip, after a running median. */
  hipVector: VectorSeries;
  /** Height of each wrist above the head, in torsos. */
  wristHeightTorso: Record<Arm, Series>;
}

export function buildBodySeries(joints: JointSeries, timeline: Timeline): BodySeries {
  const torsoVector = computeTorsoVectors(joints);
  const torsoLength = computeLengths(torsoVector).map((length) =>
    length < MIN_SEGMENT_LENGTH_PX ? NaN : length,
  );
  const medianTorsoLength = computeMedian(torsoLength);
  const smoothAxis = (axis: Series): Series => computeRunningMedian(axis, timeline, LINE_SMOOTHING_RADIUS_MS);
  const shoulderVector = mapAxes(subtractVectors(joints.rightShoulder, joints.leftShoulder), smoothAxis);
  return {
    timeline,
    joints,
    torsoVector,
    torsoLength,
    medianTorsoLength,
    localTorsoLength: computeRunningMedian(torsoLength, timeline, LOCAL_TORSO_RADIUS_MS),
    shoulderVector,
    shoulderLineSpeed: computeRates(shoulderVector.x, timeline).map(Math.abs),
    hipVector: mapAxes(subtractVectors(joints.rightHip, joints.leftHip), smoothAxis),
    wristHeightTorso: computeWristHeights(joints, medianTorsoLength),
  };
}
