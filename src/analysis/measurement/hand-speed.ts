import type { BodySeries } from '@/src/analysis/body/body-series';
import type { DetectedSwing } from '@/src/analysis/detection/detect-swings';
import type { FrameMetrics } from '@/src/analysis/metrics/frame-metrics';
import { findMaximum } from '@/src/analysis/series/series';
import { computeMaximum } from '@/src/analysis/series/statistics';
import { findFrameRange, type TimeWindow } from '@/src/analysis/series/timeline';

/** Detection uses speed relative to the hips, which can peak in another frame than speed in the image. */
const PEAK_WINDOW: TimeWindow = { startMs: -200, endMs: 200 };

/** Returns the highest speed of a wrist that holds the racket, in torsos per second. */
export function measurePeakSpeed(swing: DetectedSwing, body: BodySeries, metrics: FrameMetrics): number {
  const range = findFrameRange(body.timeline, swing.peakIndex, PEAK_WINDOW);
  const wristSpeeds = { left: metrics.wristSpeedL, right: metrics.wristSpeedR };
  const peakSpeeds = swing.racketArms.map((arm) => findMaximum(wristSpeeds[arm], range).value);
  return computeMaximum(peakSpeeds) / body.medianTorsoLength;
}
