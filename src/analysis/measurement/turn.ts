import type { BodySeries } from '@/src/analysis/body/body-series';
import { computeProjectionAngle, MIN_SHOULDER_WIDTH_TORSO } from '@/src/analysis/metrics/line-angle';
import { findMaximum, findMinimum, type FrameRange } from '@/src/analysis/series/series';

/** Returns the range of the shoulders' rotation about the vertical axis within `range`, in degrees. */
export function measureTurn({ shoulderVector, medianTorsoLength }: BodySeries, range: FrameRange): number {
  const maxX = findMaximum(shoulderVector.x, range).value;
  const minX = findMinimum(shoulderVector.x, range).value;
  const shoulderWidth = Math.max(maxX, -minX, MIN_SHOULDER_WIDTH_TORSO * medianTorsoLength);
  return computeProjectionAngle(maxX, shoulderWidth) - computeProjectionAngle(minX, shoulderWidth);
}
