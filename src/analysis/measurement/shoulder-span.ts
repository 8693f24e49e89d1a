import type { BodySeries } from '@/src/analysis/body/body-series';
import { MIN_SHOULDER_WIDTH_TORSO } from '@/src/analysis/metrics/line-angle';
import { findMaximum, findMinimum } from '@/src/analysis/series/series';
import { findFrameRange } from '@/src/analysis/series/timeline';
import { SWING_WINDOW } from '@/src/analysis/swing-window';
import { measureTorsoLength } from './torso-length';

/**
 * The shoulder line is widest as it passes through the image plane, but tilt, perspective and smoothing make one pass
 * narrower than another. A maximum below this fraction of `shoulderWidth` is a reversal, not a pass.
 */
export const MIN_PASS_WIDTH_FRACTION = 0.75;

/** What `shoulderVector.x` covers in one swing's window. Lengths are in pixels. */
interface ShoulderSpan {
  minX: number;
  maxX: number;
  /** The estimated true distance between the shoulders. */
  shoulderWidth: number;
}

export function measureShoulderSpan(body: BodySeries, peakIndex: number): ShoulderSpan {
  const range = findFrameRange(body.timeline, peakIndex, SWING_WINDOW);
  const minX = findMinimum(body.shoulderVector.x, range).value;
  const maxX = findMaximum(body.shoulderVector.x, range).value;
  const shoulderWidth = Math.max(maxX, -minX, MIN_SHOULDER_WIDTH_TORSO * measureTorsoLength(body, peakIndex));
  return { minX, maxX, shoulderWidth };
}
