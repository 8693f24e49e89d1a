import type { BodySeries } from '@/src/analysis/body/body-series';
import type { DetectedSwing } from '@/src/analysis/detection/detect-swings';
import { computeProjectionAngle } from '@/src/analysis/metrics/line-angle';
import { findFrameRange, type TimeWindow } from '@/src/analysis/series/timeline';
import { DEGREES_PER_RADIAN } from '@/src/analysis/series/vectors';
import { SWING_WINDOW } from '@/src/analysis/swing-window';
import { measureShoulderSpan, MIN_PASS_WIDTH_FRACTION } from './shoulder-span';

/** The shoulders can pass the image plane before the swing's window starts, and return after it ends. */
const CONTEXT_WINDOW: TimeWindow = { startMs: -1200, endMs: 800 };
/** A trough below this fraction of the shoulder width is a rotation back toward the camera axis. */
const MIN_TROUGH_WIDTH_FRACTION = 0.25;
/** Detector jitter alone narrows the smoothed shoulder line by this fraction. */
const JITTER_WIDTH_FRACTION = 0.015;
/** A rotation from the camera axis to the image plane changes the projection by one shoulder width. */
const MAX_TURN_DEG_PER_WIDTH = 90;

/**
 * Returns how many degrees the shoulder line rotates beyond the image plane, where `shoulderVector.x` has `sign`.
 * The line is widest in that plane, so a rotation through it and back shows as a trough between two maxima.
 */
function measureOvershoot(body: BodySeries, peakIndex: number, shoulderWidth: number, sign: 1 | -1): number {
  const { x } = body.shoulderVector;
  const range = findFrameRange(body.timeline, peakIndex, SWING_WINDOW);
  const context = findFrameRange(body.timeline, peakIndex, CONTEXT_WINDOW);

  function findAdjacentMaximum(troughIndex: number, step: 1 | -1): number {
    let maxWidth = 0;
    for (let index = troughIndex; index >= context.startIndex && index < context.endIndex; index += step) {
      const width = sign * x[index];
      if (width < MIN_TROUGH_WIDTH_FRACTION * shoulderWidth) break;
      if (width > maxWidth) maxWidth = width;
    }
    return maxWidth;
  }

  let minWidthFraction = 1;
  for (let index = range.startIndex; index < range.endIndex; index++) {
    const width = sign * x[index];
    const hasNarrowerNeighbor = sign * x[index - 1] < width || sign * x[index + 1] < width;
    if (Number.isNaN(width) || hasNarrowerNeighbor) continue;
    const passWidth = Math.min(findAdjacentMaximum(index, -1), findAdjacentMaximum(index, 1));
    if (passWidth < MIN_PASS_WIDTH_FRACTION * shoulderWidth) continue;
    minWidthFraction = Math.min(minWidthFraction, width / passWidth + JITTER_WIDTH_FRACTION);
  }
  return Math.acos(minWidthFraction) * DEGREES_PER_RADIAN;
}

/** Returns the range of the shoulders' rotation about the vertical axis in the swing's window, in degrees. */
export function measureTurn({ peakIndex }: DetectedSwing, body: BodySeries): number {
  const { minX, maxX, shoulderWidth } = measureShoulderSpan(body, peakIndex);
  const projectedTurnDeg =
    computeProjectionAngle(maxX, shoulderWidth) - computeProjectionAngle(minX, shoulderWidth);
  const overshootDeg =
    measureOvershoot(body, peakIndex, shoulderWidth, 1) +
    measureOvershoot(body, peakIndex, shoulderWidth, -1);

  // A short turn may never show the full width, and near the estimated width a few pixels are many degrees.
  // Both terms are therefore limited by the distance that the line covers, in shoulder widths.
  const travelWidths = (maxX - minX) / shoulderWidth;
  return (
    Math.min(projectedTurnDeg, MAX_TURN_DEG_PER_WIDTH * travelWidths) +
    overshootDeg * Math.min(1, travelWidths)
  );
}
