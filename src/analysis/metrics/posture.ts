import type { BodySeries } from '@/src/analysis/body/body-series';
import { createSeries, type Series } from '@/src/analysis/series/series';
import { computeQuantile } from '@/src/analysis/series/statistics';
import {
  computeLengths,
  DEGREES_PER_RADIAN,
  MIN_SEGMENT_LENGTH_PX,
  subtractVectors,
} from '@/src/analysis/series/vectors';
import type { Arm } from '@/src/analysis/types';

/** The hips overlap when seen from the side, so only their widest projections show their true distance. */
const HIP_WIDTH_QUANTILE = 0.9;

/** Returns the angle shoulder-elbow-wrist in the image plane. A straight arm is 180 degrees. */
export function computeElbowAngles({ joints }: BodySeries, arm: Arm): Series {
  const upperArm = subtractVectors(joints[`${arm}Shoulder`], joints[`${arm}Elbow`]);
  const forearm = subtractVectors(joints[`${arm}Wrist`], joints[`${arm}Elbow`]);
  return createSeries(upperArm.x.length, (index) => {
    const dotProduct = upperArm.x[index] * forearm.x[index] + upperArm.y[index] * forearm.y[index];
    const crossProduct = upperArm.x[index] * forearm.y[index] - upperArm.y[index] * forearm.x[index];
    const hasZeroLengthSegment = dotProduct === 0 && crossProduct === 0;
    return hasZeroLengthSegment ? NaN : Math.atan2(Math.abs(crossProduct), dotProduct) * DEGREES_PER_RADIAN;
  });
}

/** Returns the torso's angle from vertical in degrees, positive toward the right of the image. */
export function computeTorsoLeans({ torsoVector: { x, y } }: BodySeries): Series {
  return createSeries(x.length, (index) => Math.atan2(x[index], -y[index]) * DEGREES_PER_RADIAN);
}

/** Returns the distance between the ankles, in hip widths. */
export function computeStanceRatios({ joints, hipVector }: BodySeries): Series {
  const hipWidth = computeQuantile(computeLengths(hipVector), HIP_WIDTH_QUANTILE);
  const ankleDistances = computeLengths(subtractVectors(joints.rightAnkle, joints.leftAnkle));
  return createSeries(ankleDistances.length, (index) =>
    hipWidth < MIN_SEGMENT_LENGTH_PX ? NaN : ankleDistances[index] / hipWidth,
  );
}
