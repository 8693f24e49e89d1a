import type { BodySeries } from '@/src/analysis/body/body-series';
import { createSeries, type Series } from '@/src/analysis/series/series';
import { computeQuantile } from '@/src/analysis/series/statistics';
import {
  computeLengths,
  DEGREES_PER_RADIAN,
  MIN_SEGMENT_LENGTH_PX,
  subtractVectors,
} from '@/src/analysis/series/vectors';

/** The hips overlap when seen from the side, so only their widest projections show their true distance. */
const HIP_WIDTH_QUANTILE = 0.9;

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
