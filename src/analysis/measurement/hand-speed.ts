import type { BodySeries } from '@/src/analysis/body/body-series';
import type { DetectedSwing } from '@/src/analysis/detection/detect-swings';
import { computeMaximum } from '@/src/analysis/series/statistics';
import { computeDistance } from '@/src/analysis/series/vectors';
import { listObservedIntervals, type IntervalLimits } from './observed-intervals';
import { measureTorsoLength } from './torso-length';

const INTERVAL_LIMITS: IntervalLimits = {
  // Four frame intervals at 30 fps and three at 24 fps. A shorter interval amplifies detector jitter.
  minDurationMs: 120,
  // Detection uses wrist speed relative to the hips, which can peak in another frame than a speed in the image.
  maxPeakOffsetMs: 150,
};
/**
 * A stroke's peak speed is `hypot(1, intervalMs / PEAK_DURATION_MS)` times its mean speed over `intervalMs`.
 * Calibrated against 3D motion capture for intervals of 133 to 500 ms, so it also covers typical motion in depth.
 */
const PEAK_DURATION_MS = 220;

/** Returns the highest speed of a wrist that holds the racket, in torsos per second. */
export function measurePeakSpeed({ peakIndex, racketArms }: DetectedSwing, body: BodySeries): number {
  const peakSpeeds = racketArms.flatMap((arm) => {
    const wrist = body.joints[`${arm}Wrist`];
    const intervals = listObservedIntervals(wrist.x, body.timeline, peakIndex, INTERVAL_LIMITS);
    return intervals.map(({ firstIndex, lastIndex, durationMs }) => {
      const distance = computeDistance(wrist, firstIndex, wrist, lastIndex);
      const meanSpeedPxPerSec = (1000 * distance) / durationMs;
      return meanSpeedPxPerSec * Math.hypot(1, durationMs / PEAK_DURATION_MS);
    });
  });
  return computeMaximum(peakSpeeds) / measureTorsoLength(body, peakIndex);
}
