import type { BodySeries } from '@/src/analysis/body/body-series';
import type { DetectedSwing } from '@/src/analysis/detection/detect-swings';
import { mapFrameRange } from '@/src/analysis/series/series';
import { computeMaximum } from '@/src/analysis/series/statistics';
import { findFrameRange, type Timeline } from '@/src/analysis/series/timeline';
import type { VectorSeries } from '@/src/analysis/series/vectors';
import { SWING_WINDOW } from '@/src/analysis/swing-window';
import { measureTorsoLength } from './torso-length';

/** Four frame intervals at 30 fps and three at 24 fps. A shorter interval amplifies detector jitter. */
const MIN_INTERVAL_MS = 120;
/** Detection uses speed relative to the hips, which can peak in another frame than speed in the image. */
const PEAK_RADIUS_MS = 150;
/**
 * A stroke's peak speed is `hypot(1, intervalMs / PEAK_DURATION_MS)` times its mean speed over `intervalMs`.
 * Calibrated against 3D motion capture for intervals of 133 to 500 ms, so it also covers typical motion in depth.
 */
const PEAK_DURATION_MS = 220;

/**
 * Returns the peak speed in pixels per second, from the displacement between two observed positions. The body or
 * motion blur often hides a wrist at its fastest, so an interval extends to the next frame that has the wrist.
 */
function estimatePeakSpeed({ x, y }: VectorSeries, timeline: Timeline, peakIndex: number): number {
  const { timesMs, trackIds } = timeline;
  const range = findFrameRange(timeline, peakIndex, SWING_WINDOW);
  const observedIndexes = Array.from(mapFrameRange(range, (index) => index)).filter(
    (index) => !Number.isNaN(x[index]) && trackIds[index] === trackIds[peakIndex],
  );
  const speeds = observedIndexes.map((startIndex) => {
    if (timesMs[startIndex] > timesMs[peakIndex] + PEAK_RADIUS_MS) return NaN;
    const endIndex = observedIndexes.find((index) => timesMs[index] >= timesMs[startIndex] + MIN_INTERVAL_MS);
    if (endIndex === undefined || timesMs[endIndex] < timesMs[peakIndex] - PEAK_RADIUS_MS) return NaN;
    const intervalMs = timesMs[endIndex] - timesMs[startIndex];
    const distance = Math.hypot(x[endIndex] - x[startIndex], y[endIndex] - y[startIndex]);
    return ((1000 * distance) / intervalMs) * Math.hypot(1, intervalMs / PEAK_DURATION_MS);
  });
  return computeMaximum(speeds);
}

/** Returns the highest speed of a wrist that holds the racket, in torsos per second. */
export function measurePeakSpeed({ peakIndex, racketArms }: DetectedSwing, body: BodySeries): number {
  const peakSpeeds = racketArms.map((arm) =>
    estimatePeakSpeed(body.joints[`${arm}Wrist`], body.timeline, peakIndex),
  );
  return computeMaximum(peakSpeeds) / measureTorsoLength(body, peakIndex);
}
