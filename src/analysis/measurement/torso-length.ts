import type { BodySeries } from '@/src/analysis/body/body-series';
import { computeQuantile } from '@/src/analysis/series/statistics';
import { findFrameRange } from '@/src/analysis/series/timeline';
import { SWING_WINDOW } from '@/src/analysis/swing-window';

/** A lean along the camera axis only shortens the torso, so its true length is above the median. */
const TORSO_LENGTH_QUANTILE = 0.75;

/** Returns the torso length in pixels during one swing. It is the unit of that swing's measurements. */
export function measureTorsoLength({ timeline, torsoLength }: BodySeries, peakIndex: number): number {
  const { startIndex, endIndex } = findFrameRange(timeline, peakIndex, SWING_WINDOW);
  return computeQuantile(torsoLength.subarray(startIndex, endIndex), TORSO_LENGTH_QUANTILE);
}
