import { computeRunningMean, computeRunningMedian } from '@/src/analysis/series/filters';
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
import type { Stages } from '@/src/analysis/stages';
import type { Arm } from '@/src/analysis/types';
import { computeTorsoVectors, type JointSeries } from './joint-series';
import { splitTracksAtSceneCuts } from './scene-cuts';
import { computeWristHeights } from './wrist-height';

const LOCAL_TORSO_RADIUS_MS = 1000;
/** A running median removes detector errors from the shoulder and hip lines, then a running mean removes jitter. */
export const LINE_OUTLIER_RADIUS_MS = 67;
const LINE_SMOOTHING_RADIUS_MS = 45;

/** The repaired joints, and the series that several stages derive from them. Lengths are in pixels. */
export interface BodySeries {
  /** Its `trackIds` also change at each scene cut. */
  timeline: Timeline;
  joints: JointSeries;
  /** From mid-hip to mid-shoulder. */
  torsoVector: VectorSeries;
  torsoLength: Series;
  /** The median over the session. A swing is measured in its own torso length: see `measureTorsoLength`. */
  medianTorsoLength: number;
  /** The player's apparent size, which changes with the distance from the camera. */
  localTorsoLength: Series;
  /** Right shoulder minus left shoulder, smoothed. */
  shoulderVector: VectorSeries;
  /** Right hip minus left hip, smoothed. */
  hipVector: VectorSeries;
  /** Height of each wrist above the head. */
  wristHeight: Record<Arm, Series>;
}

export function* buildBodySeries(joints: JointSeries, timeline: Timeline): Stages<BodySeries> {
  const torsoVector = computeTorsoVectors(joints);
  const torsoLength = computeLengths(torsoVector).map((length) =>
    length < MIN_SEGMENT_LENGTH_PX ? NaN : length,
  );
  const medianTorsoLength = computeMedian(torsoLength);
  const localTorsoLength = computeRunningMedian(torsoLength, timeline, LOCAL_TORSO_RADIUS_MS);
  yield;

  const smoothAxis = (axis: Series): Series =>
    computeRunningMean(
      computeRunningMedian(axis, timeline, LINE_OUTLIER_RADIUS_MS),
      timeline,
      LINE_SMOOTHING_RADIUS_MS,
    );
  const shoulderVector = mapAxes(subtractVectors(joints.rightShoulder, joints.leftShoulder), smoothAxis);
  yield;

  const hipVector = mapAxes(subtractVectors(joints.rightHip, joints.leftHip), smoothAxis);
  yield;

  const splitTimeline = yield* splitTracksAtSceneCuts(joints, timeline, localTorsoLength);
  yield;

  return {
    timeline: splitTimeline,
    joints,
    torsoVector,
    torsoLength,
    medianTorsoLength,
    localTorsoLength,
    shoulderVector,
    hipVector,
    wristHeight: computeWristHeights(joints, medianTorsoLength),
  };
}
