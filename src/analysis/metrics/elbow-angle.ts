import type { BodySeries } from '@/src/analysis/body/body-series';
import { createSeries, type Series } from '@/src/analysis/series/series';
import { clampValue, computeQuantile } from '@/src/analysis/series/statistics';
import {
  computeLengths,
  DEGREES_PER_RADIAN,
  subtractVectors,
  type VectorSeries,
} from '@/src/analysis/series/vectors';
import type { Arm } from '@/src/analysis/types';

/** A projection only shortens a segment, so its true length is above the session's median. */
const FULL_LENGTH_QUANTILE = 0.75;
/** A lower bound of the true length. It applies when a segment points at the camera for most of the clip. */
const MIN_FULL_LENGTH_TORSO = 0.45;
/** The anatomical limit of flexion. A lower angle means that the detector misplaced a joint. */
const MIN_ELBOW_ANGLE_DEG = 30;

/** One three-dimensional unit vector per frame. `depth` is its unsigned component along the camera axis. */
interface DirectionSeries extends VectorSeries {
  depth: Series;
}

/** Returns the direction of `segment`, with the depth that its foreshortening implies. */
function estimateDirections(segment: VectorSeries, { localTorsoLength }: BodySeries): DirectionSeries {
  const lengths = computeLengths(segment);
  const frameCount = lengths.length;
  const lengthsTorso = createSeries(frameCount, (index) => lengths[index] / localTorsoLength[index]);
  const fullLengthTorso = Math.max(
    computeQuantile(lengthsTorso, FULL_LENGTH_QUANTILE),
    MIN_FULL_LENGTH_TORSO,
  );
  const fullLengths = createSeries(frameCount, (index) =>
    Math.max(lengths[index], fullLengthTorso * localTorsoLength[index]),
  );
  return {
    x: createSeries(frameCount, (index) => segment.x[index] / fullLengths[index]),
    y: createSeries(frameCount, (index) => segment.y[index] / fullLengths[index]),
    depth: createSeries(frameCount, (index) => Math.sqrt(1 - (lengths[index] / fullLengths[index]) ** 2)),
  };
}

/**
 * Returns the angle shoulder-elbow-wrist in three dimensions. A straight arm is 180 degrees.
 *
 * Foreshortening gives no sign of depth. An arm that is straight in the image has its shoulder and wrist on opposite
 * sides of the elbow, and one that is folded can have either. The product of the two depths is therefore weighted
 * from -1 at an image angle of 180 degrees to 0 at an image angle of 0.
 */
export function computeElbowAngles(body: BodySeries, arm: Arm): Series {
  const elbow = body.joints[`${arm}Elbow`];
  const upperArm = estimateDirections(subtractVectors(body.joints[`${arm}Shoulder`], elbow), body);
  const forearm = estimateDirections(subtractVectors(body.joints[`${arm}Wrist`], elbow), body);
  return createSeries(elbow.x.length, (index) => {
    const dotProduct = upperArm.x[index] * forearm.x[index] + upperArm.y[index] * forearm.y[index];
    const crossProduct = upperArm.x[index] * forearm.y[index] - upperArm.y[index] * forearm.x[index];
    const depthWeight = -Math.atan2(Math.abs(crossProduct), dotProduct) / Math.PI;
    const cosine = dotProduct + depthWeight * upperArm.depth[index] * forearm.depth[index];
    const angleDeg = Math.acos(clampValue(cosine, -1, 1)) * DEGREES_PER_RADIAN;
    return angleDeg < MIN_ELBOW_ANGLE_DEG ? NaN : angleDeg;
  });
}
