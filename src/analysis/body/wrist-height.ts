import { HEAD_JOINT_NAMES } from '@/src/analysis/joints';
import { createRecord } from '@/src/analysis/records';
import { createSeries, type Series } from '@/src/analysis/series/series';
import { ARMS, type Arm } from '@/src/analysis/types';
import type { JointSeries } from './joint-series';

/** Locates the head in a frame that has none of `HEAD_JOINT_NAMES`. */
const HEAD_ABOVE_SHOULDERS_TORSO = 0.35;

function computeHeadY(joints: JointSeries, torsoLength: number): Series {
  const headJointsY = HEAD_JOINT_NAMES.map((name) => joints[name].y);
  return createSeries(joints.nose.y.length, (index) => {
    let sum = 0;
    let presentCount = 0;
    for (let jointIndex = 0; jointIndex < headJointsY.length; jointIndex++) {
      const y = headJointsY[jointIndex][index];
      if (Number.isNaN(y)) continue;
      sum += y;
      presentCount++;
    }
    if (presentCount > 0) return sum / presentCount;
    const midShoulderY = (joints.leftShoulder.y[index] + joints.rightShoulder.y[index]) / 2;
    return midShoulderY - HEAD_ABOVE_SHOULDERS_TORSO * torsoLength;
  });
}

/** Returns the height of each wrist above the head, in pixels. */
export function computeWristHeights(joints: JointSeries, torsoLength: number): Record<Arm, Series> {
  const headY = computeHeadY(joints, torsoLength);
  return createRecord(ARMS, (arm) => {
    const wristY = joints[`${arm}Wrist`].y;
    return createSeries(headY.length, (index) => headY[index] - wristY[index]);
  });
}
