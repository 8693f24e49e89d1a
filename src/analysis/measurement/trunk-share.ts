import type { BodySeries } from '@/src/analysis/body/body-series';
import { findMaximum } from '@/src/analysis/series/series';
import { findFrameRange, type TimeWindow } from '@/src/analysis/series/timeline';

const FORWARD_SWING_WINDOW: TimeWindow = { startMs: -300, endMs: 100 };
/** Converts the shoulder line's speed to the wrist speed that it causes. Calibrated on motion capture. */
const TRUNK_SHARE_GAIN = 1.25;

/** Estimates the share of `peakSpeedTorsoPerSec` that comes from the rotation of the trunk, from 0 to 1. */
export function measureTrunkShare(body: BodySeries, peakIndex: number, peakSpeedTorsoPerSec: number): number {
  const range = findFrameRange(body.timeline, peakIndex, FORWARD_SWING_WINDOW);
  const shoulderSpeedTorsoPerSec = findMaximum(body.shoulderLineSpeed, range).value / body.medianTorsoLength;
  return Math.min(1, (TRUNK_SHARE_GAIN * shoulderSpeedTorsoPerSec) / peakSpeedTorsoPerSec);
}
