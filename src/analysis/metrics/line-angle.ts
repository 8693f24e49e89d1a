import type { BodySeries } from '@/src/analysis/body/body-series';
import { computeRunningQuantile } from '@/src/analysis/series/filters';
import { createSeries, type Series } from '@/src/analysis/series/series';
import { DEGREES_PER_RADIAN } from '@/src/analysis/series/vectors';

/** Lower bounds of the true widths. They apply when a line never becomes parallel to the image plane. */
export const MIN_SHOULDER_WIDTH_TORSO = 0.55;
const MIN_HIP_WIDTH_TORSO = 0.35;
const WIDTH_RADIUS_MS = 700;

/** Returns the angle in degrees at which a line of `fullLength` projects to the signed `projectedLength`. */
export function computeProjectionAngle(projectedLength: number, fullLength: number): number {
  return Math.asin(projectedLength / fullLength) * DEGREES_PER_RADIAN;
}

/** Returns a line's rotation about the vertical axis: 0 along the camera axis, and +-90 across the image. */
function computeLineAngles(projectedWidths: Series, minWidthTorso: number, body: BodySeries): Series {
  const maxWidths = computeRunningQuantile(projectedWidths.map(Math.abs), body.timeline, WIDTH_RADIUS_MS, 1);
  const minWidth = minWidthTorso * body.medianTorsoLength;
  return createSeries(projectedWidths.length, (index) =>
    computeProjectionAngle(projectedWidths[index], Math.max(maxWidths[index], minWidth)),
  );
}

export function computeShoulderLineAngles(body: BodySeries): Series {
  return computeLineAngles(body.shoulderVector.x, MIN_SHOULDER_WIDTH_TORSO, body);
}

export function computeHipLineAngles(body: BodySeries): Series {
  return computeLineAngles(body.hipVector.x, MIN_HIP_WIDTH_TORSO, body);
}
