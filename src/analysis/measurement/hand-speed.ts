import type { BodySeries } from '@/src/analysis/body/body-series';
import type { DetectedSwing } from '@/src/analysis/detection/detect-swings';
import { computeMaximum } from '@/src/analysis/series/statistics';
import { listIntervalSpeeds } from './interval-speeds';
import { measureTorsoLength } from './torso-length';

/** Four frame intervals at 30 fps and three at 24 fps. A shorter interval amplifies detector jitter. */
const MIN_INTERVAL_MS = 120;
/**
 * A stroke's peak speed is `hypot(1, intervalMs / PEAK_DURATION_MS)` times its mean speed over `intervalMs`.
 * Calibrated against 3D motion capture for intervals of 133 to 500 ms, so it also covers typical motion in depth.
 */
const PEAK_DURATION_MS = 220;

/** Returns the highest speed of a wrist that holds the racket, in torsos per second. */
export function measurePeakSpeed({ peakIndex, racketArms }: DetectedSwing, body: BodySeries): number {
  const peakSpeeds = racketArms
    .flatMap((arm) =>
      listIntervalSpeeds(body.joints[`${arm}Wrist`], body.timeline, peakIndex, MIN_INTERVAL_MS),
    )
    .map(
      ({ intervalMs, meanSpeedPxPerSec }) => meanSpeedPxPerSec * Math.hypot(1, intervalMs / PEAK_DURATION_MS),
    );
  return computeMaximum(peakSpeeds) / measureTorsoLength(body, peakIndex);
}
