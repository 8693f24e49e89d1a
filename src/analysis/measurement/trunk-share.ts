import { LINE_OUTLIER_RADIUS_MS, type BodySeries } from '@/src/analysis/body/body-series';
import type { DetectedSwing } from '@/src/analysis/detection/detect-swings';
import { TIMESTAMP_TOLERANCE_MS } from '@/src/analysis/series/filters';
import { mapFrameRange, type Series } from '@/src/analysis/series/series';
import { computeMaximum, computeMedian } from '@/src/analysis/series/statistics';
import { findFrameRange, type TimeWindow } from '@/src/analysis/series/timeline';
import { listObservedIntervals, type IntervalLimits, type ObservedInterval } from './observed-intervals';
import { measureShoulderSpan, MIN_PASS_WIDTH_FRACTION } from './shoulder-span';
import { measureTorsoLength } from './torso-length';

/** Positions are discontinuous while one shoulder occludes the other, so a shorter interval measures detector error. */
const INTERVAL_LIMITS: IntervalLimits = { minDurationMs: 290, maxPeakOffsetMs: 0 };
/** Only rotation at the peak adds to the peak speed, and the detected peak is uncertain by about this much. */
const MAX_MIDPOINT_OFFSET_MS = 90;
const SMOOTHING_RADIUS_MS = LINE_OUTLIER_RADIUS_MS + TIMESTAMP_TOLERANCE_MS;
/** The frames that the running median of `shoulderVector` combines. */
const SMOOTHING_WINDOW: TimeWindow = { startMs: -SMOOTHING_RADIUS_MS, endMs: SMOOTHING_RADIUS_MS };
/** Near the image plane, jitter alone looks like rotation. The rotation in a shorter turn counts in proportion. */
const CERTAIN_TURN_DEG = 75;
/**
 * Converts the shoulder line's speed to the wrist speed that it causes. It is highest in a one-handed groundstroke,
 * where the wrist is farthest from the trunk's axis. Calibrated on motion capture.
 */
const LEVER_RATIOS = { oneHanded: 2.2, twoHanded: 1.7, serve: 1.7 };
/** The arm always adds speed: few motion-captured strokes exceed this share. */
const MAX_TRUNK_SHARE = 0.6;

function getLeverRatio({ type, racketArms }: DetectedSwing): number {
  if (type === 'serve') return LEVER_RATIOS.serve;
  return racketArms.length === 1 ? LEVER_RATIOS.oneHanded : LEVER_RATIOS.twoHanded;
}

/** Returns the intervals whose midpoint is near the peak or, when an occluded shoulder leaves none, the nearest one. */
function listPeakIntervals({ shoulderVector, timeline }: BodySeries, peakIndex: number): ObservedInterval[] {
  const intervals = listObservedIntervals(shoulderVector.x, timeline, peakIndex, INTERVAL_LIMITS);
  const offsetsMs = intervals.map(({ firstIndex, durationMs }) =>
    Math.abs(timeline.timesMs[firstIndex] + durationMs / 2 - timeline.timesMs[peakIndex]),
  );
  const maxOffsetMs = Math.max(MAX_MIDPOINT_OFFSET_MS, Math.min(...offsetsMs));
  return intervals.filter((_, index) => offsetsMs[index] <= maxOffsetMs);
}

/** Returns the time that the smoothed line at `frameIndex` shows. Beside a gap, it lies farther from the gap. */
function computeSmoothedTimeMs({ shoulderVector, timeline }: BodySeries, frameIndex: number): number {
  const range = findFrameRange(timeline, frameIndex, SMOOTHING_WINDOW);
  return computeMedian(
    mapFrameRange(range, (index) => (Number.isNaN(shoulderVector.x[index]) ? NaN : timeline.timesMs[index])),
  );
}

/**
 * Returns the radians through which the shoulder line rotates while it projects to the signed `projectedWidths`.
 * The trunk rotates one way near the peak, so a line that widens and then narrows has passed through the image plane.
 */
function computeRotation(projectedWidths: Series, shoulderWidth: number): number {
  const firstWidth = projectedWidths[0];
  const lastWidth = projectedWidths[projectedWidths.length - 1];
  const maxWidth = computeMaximum(projectedWidths.map(Math.abs));
  const passesImagePlane =
    maxWidth > Math.max(Math.abs(firstWidth), Math.abs(lastWidth), MIN_PASS_WIDTH_FRACTION * shoulderWidth);
  if (!passesImagePlane) {
    return Math.abs(Math.asin(lastWidth / shoulderWidth) - Math.asin(firstWidth / shoulderWidth));
  }
  const passWidth = projectedWidths.includes(maxWidth) ? maxWidth : -maxWidth;
  return Math.acos(firstWidth / passWidth) + Math.acos(lastWidth / passWidth);
}

/** Estimates the share of `peakSpeedTorsoPerSec` that comes from the rotation and the tilt of the trunk. */
export function measureTrunkShare(
  swing: DetectedSwing,
  body: BodySeries,
  peakSpeedTorsoPerSec: number,
  turnDeg: number,
): number {
  const { x, y } = body.shoulderVector;
  const { shoulderWidth } = measureShoulderSpan(body, swing.peakIndex);
  const rotationWeight = Math.min(1, turnDeg / CERTAIN_TURN_DEG);
  const speedsPxPerSec = listPeakIntervals(body, swing.peakIndex).map(({ firstIndex, lastIndex }) => {
    const rotationRad = computeRotation(x.subarray(firstIndex, lastIndex + 1), shoulderWidth);
    const arcLength = rotationWeight * rotationRad * shoulderWidth;
    const durationMs = computeSmoothedTimeMs(body, lastIndex) - computeSmoothedTimeMs(body, firstIndex);
    return (1000 * Math.hypot(arcLength, y[lastIndex] - y[firstIndex])) / durationMs;
  });
  const shoulderSpeedTorsoPerSec = computeMaximum(speedsPxPerSec) / measureTorsoLength(body, swing.peakIndex);
  const unboundedShare = (getLeverRatio(swing) * shoulderSpeedTorsoPerSec) / peakSpeedTorsoPerSec;
  return MAX_TRUNK_SHARE * Math.tanh(unboundedShare / MAX_TRUNK_SHARE);
}
