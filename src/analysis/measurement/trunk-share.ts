import type { BodySeries } from '@/src/analysis/body/body-series';
import type { DetectedSwing } from '@/src/analysis/detection/detect-swings';
import { computeMaximum } from '@/src/analysis/series/statistics';
import type { SwingType } from '@/src/analysis/types';
import { listIntervalSpeeds } from './interval-speeds';
import { measureTorsoLength } from './torso-length';

/** Detectors stall and then jump while one shoulder hides the other, so a shorter interval measures the detector. */
const MIN_INTERVAL_MS = 290;
/**
 * Converts the shoulder line's speed to the wrist speed that it causes. It is lower in a serve, where the wrist is
 * nearer the trunk's axis. Calibrated on motion capture.
 */
const LEVER_RATIOS: Record<SwingType, number> = { groundstroke: 3, serve: 2 };
/** The arm always adds speed: few motion-captured strokes exceed this share. */
const MAX_TRUNK_SHARE = 0.6;

/** Estimates the share of `peakSpeedTorsoPerSec` that comes from the rotation of the trunk. */
export function measureTrunkShare(
  { peakIndex, type }: DetectedSwing,
  body: BodySeries,
  peakSpeedTorsoPerSec: number,
): number {
  const shoulderSpeeds = listIntervalSpeeds(
    body.shoulderVector,
    body.timeline,
    peakIndex,
    MIN_INTERVAL_MS,
  ).map(({ meanSpeedPxPerSec }) => meanSpeedPxPerSec);
  const shoulderSpeedTorsoPerSec = computeMaximum(shoulderSpeeds) / measureTorsoLength(body, peakIndex);
  const unboundedShare = (LEVER_RATIOS[type] * shoulderSpeedTorsoPerSec) / peakSpeedTorsoPerSec;
  return MAX_TRUNK_SHARE * Math.tanh(unboundedShare / MAX_TRUNK_SHARE);
}
