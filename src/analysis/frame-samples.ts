import { getJointOffset, getPersonBox, getSampleTimeMs, type JointSamples } from './joint-samples';
import {
  isJointPresent,
  JOINT_NAMES,
  OPPOSITE_JOINT_INDEXES,
  type Joint,
  type Joints,
  type Rect,
} from './joints';
import { createRecord } from './records';
import { METRIC_NAMES, type MetricName, type Metrics } from './types';

/**
 * The columns of the metric file, in file order. Bit `i` of `swappedJointMask` is set in a frame where the
 * detector gave joint `i` the label of the other side.
 */
export const SERIES_NAMES = [...METRIC_NAMES, 'swappedJointMask'] as const;

/** One value per frame in each series. NaN marks a missing value. */
export type MetricSeries = Record<(typeof SERIES_NAMES)[number], Float32Array>;

/** All per-frame data of a graded session. */
export interface SessionSamples extends JointSamples {
  metrics: MetricSeries;
}

export interface FrameSample {
  tMs: number;
  joints: Joints;
  personBox: Rect | null;
  metrics: Metrics;
}

/** Returns the joint as grading used it: left/right swaps repaired, and null when missing. */
export function getJoint(samples: SessionSamples, frameIndex: number, jointIndex: number): Joint | null {
  const isSwapped = (samples.metrics.swappedJointMask[frameIndex] & (1 << jointIndex)) !== 0;
  const offset = getJointOffset(frameIndex, isSwapped ? OPPOSITE_JOINT_INDEXES[jointIndex] : jointIndex);
  const x = samples.values[offset];
  const y = samples.values[offset + 1];
  const conf = samples.values[offset + 2];
  return isJointPresent(x, y, conf, samples.frameSize) ? { x, y, conf } : null;
}

export function getMetricValue(samples: SessionSamples, frameIndex: number, name: MetricName): number | null {
  const value = samples.metrics[name][frameIndex];
  return Number.isNaN(value) ? null : value;
}

export function getFrameSample(samples: SessionSamples, frameIndex: number): FrameSample {
  return {
    tMs: getSampleTimeMs(samples, frameIndex),
    joints: createRecord(JOINT_NAMES, (_, jointIndex) => getJoint(samples, frameIndex, jointIndex)),
    personBox: getPersonBox(samples, frameIndex),
    metrics: createRecord(METRIC_NAMES, (name) => getMetricValue(samples, frameIndex, name)),
  };
}
