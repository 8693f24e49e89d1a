import type { BodySeries } from '@/src/analysis/body/body-series';
import { computeRunningMedian } from '@/src/analysis/series/filters';
import { createSeries, type Series } from '@/src/analysis/series/series';
import { clamp, computeQuantile } from '@/src/analysis/series/statistics';
import {
  computeLengths,
  DEGREES_PER_RADIAN,
  subtractVectors,
  type VectorSeries,
} from '@/src/analysis/series/vectors';

const LENGTH_SMOOTHING_RADIUS_MS = 67;
/** A segment's true length is estimated from its longer projections. */
const FULL_LENGTH_QUANTILE = 0.8;
/** Shortens that estimate, so that detector jitter on a straight leg is not read as depth. */
const FULL_LENGTH_FACTOR = 0.93;

/** Returns the unsigned extent of `segment` along the camera axis, from its foreshortening. */
function estimateDepths(segment: VectorSeries, { timeline, localTorsoLength }: BodySeries): Series {
  const lengths = computeRunningMedian(computeLengths(segment), timeline, LENGTH_SMOOTHING_RADIUS_MS);
  const lengthsTorso = createSeries(lengths.length, (index) => lengths[index] / localTorsoLength[index]);
  const fullLengthTorso = FULL_LENGTH_FACTOR * computeQuantile(lengthsTorso, FULL_LENGTH_QUANTILE);
  return createSeries(
    lengths.length,
    (index) =>
      localTorsoLength[index] * Math.sqrt(Math.max(0, fullLengthTorso ** 2 - lengthsTorso[index] ** 2)),
  );
}

/**
 * Returns the angle hip-knee-ankle in three dimensions. A straight leg is 180 degrees. A knee bends toward a
 * side-on camera, so the hip and the ankle are taken to lie on the same side of it in depth.
 */
export function computeKneeAngles(body: BodySeries, side: 'left' | 'right'): Series {
  const { joints } = body;
  const thigh = subtractVectors(joints[`${side}Hip`], joints[`${side}Knee`]);
  const shin = subtractVectors(joints[`${side}Ankle`], joints[`${side}Knee`]);
  const thighDepths = estimateDepths(thigh, body);
  const shinDepths = estimateDepths(shin, body);
  return createSeries(thighDepths.length, (index) => {
    const dotProduct =
      thigh.x[index] * shin.x[index] +
      thigh.y[index] * shin.y[index] +
      thighDepths[index] * shinDepths[index];
    const thighLength = Math.hypot(thigh.x[index], thigh.y[index], thighDepths[index]);
    const shinLength = Math.hypot(shin.x[index], shin.y[index], shinDepths[index]);
    return Math.acos(clamp(dotProduct / (thighLength * shinLength), -1, 1)) * DEGREES_PER_RADIAN;
  });
}
