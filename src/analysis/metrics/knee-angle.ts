import type { BodySeries } from '@/src/analysis/body/body-series';
import {
  computeRunningMean,
  computeRunningMedian,
  computeRunningQuantile,
} from '@/src/analysis/series/filters';
import { createSeries, type Series } from '@/src/analysis/series/series';
import { clampValue } from '@/src/analysis/series/statistics';
import {
  computeLengths,
  DEGREES_PER_RADIAN,
  subtractVectors,
  type VectorSeries,
} from '@/src/analysis/series/vectors';
import type { Stages } from '@/src/analysis/stages';

const SMOOTHING_RADIUS_MS = 67;
/** A segment's true length comes from its longer projections nearby, so the clip's duration does not affect it. */
const FULL_LENGTH_RADIUS_MS = 1500;
const FULL_LENGTH_QUANTILE = 0.7;
/** Detector jitter, perspective and a stride along the camera axis shorten a straight leg by up to this fraction. */
const STRAIGHT_LEG_SHORTENING = 0.07;
/** A straight leg is a straight line from every camera, so this much flexion in the image proves a bent knee. */
const CERTAIN_FLEXION_DEG = 12;
/** Depth grows steeply with the first pixels of shortening, so it is weighted from 0 to 1 over this fraction. */
const DEPTH_RAMP_SHORTENING = 0.05;

/** Returns the fraction by which a segment may shorten without evidence of depth. It is 0 for a visibly bent knee. */
function computeShorteningTolerances(
  thigh: VectorSeries,
  shin: VectorSeries,
  { timeline }: BodySeries,
): Series {
  const signedFlexionsDeg = createSeries(thigh.x.length, (index) => {
    const crossProduct = thigh.x[index] * shin.y[index] - thigh.y[index] * shin.x[index];
    const dotProduct = thigh.x[index] * shin.x[index] + thigh.y[index] * shin.y[index];
    return Math.atan2(crossProduct, -dotProduct) * DEGREES_PER_RADIAN;
  });
  return computeRunningMean(signedFlexionsDeg, timeline, SMOOTHING_RADIUS_MS).map(
    (flexionDeg) => STRAIGHT_LEG_SHORTENING * Math.max(0, 1 - Math.abs(flexionDeg) / CERTAIN_FLEXION_DEG),
  );
}

/** Returns the unsigned extent of `segment` along the camera axis, from its foreshortening. */
function estimateDepths(
  segment: VectorSeries,
  tolerances: Series,
  { timeline, localTorsoLength }: BodySeries,
): Series {
  const lengths = computeRunningMean(computeLengths(segment), timeline, SMOOTHING_RADIUS_MS);
  const lengthsTorso = createSeries(lengths.length, (index) => lengths[index] / localTorsoLength[index]);
  const fullLengthsTorso = computeRunningQuantile(
    lengthsTorso,
    timeline,
    FULL_LENGTH_RADIUS_MS,
    FULL_LENGTH_QUANTILE,
  );
  return createSeries(lengths.length, (index) => {
    const fullLength = fullLengthsTorso[index] * localTorsoLength[index];
    const excessShortening = 1 - lengths[index] / fullLength - tolerances[index];
    if (excessShortening <= 0) return 0;
    const weight = Math.min(1, excessShortening / DEPTH_RAMP_SHORTENING);
    return weight * Math.sqrt(fullLength ** 2 - lengths[index] ** 2);
  });
}

/**
 * Returns the angle hip-knee-ankle in three dimensions. A straight leg is 180 degrees. A knee bends toward a
 * side-on camera, so the hip and the ankle are taken to lie on the same side of it in depth.
 */
export function* computeKneeAngles(body: BodySeries, side: 'left' | 'right'): Stages<Series> {
  const { joints, timeline } = body;
  const thigh = subtractVectors(joints[`${side}Hip`], joints[`${side}Knee`]);
  const shin = subtractVectors(joints[`${side}Ankle`], joints[`${side}Knee`]);
  const tolerances = computeShorteningTolerances(thigh, shin, body);
  yield;

  const thighDepths = estimateDepths(thigh, tolerances, body);
  yield;

  const shinDepths = estimateDepths(shin, tolerances, body);
  yield;

  const angles = createSeries(thighDepths.length, (index) => {
    const dotProduct =
      thigh.x[index] * shin.x[index] +
      thigh.y[index] * shin.y[index] +
      thighDepths[index] * shinDepths[index];
    const thighLength = Math.hypot(thigh.x[index], thigh.y[index], thighDepths[index]);
    const shinLength = Math.hypot(shin.x[index], shin.y[index], shinDepths[index]);
    return Math.acos(clampValue(dotProduct / (thighLength * shinLength), -1, 1)) * DEGREES_PER_RADIAN;
  });
  return computeRunningMedian(angles, timeline, SMOOTHING_RADIUS_MS);
}
