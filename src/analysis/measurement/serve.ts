import type { BodySeries } from '@/src/analysis/body/body-series';
import type { DetectedSwing } from '@/src/analysis/detection/detect-swings';
import { computeProjectionAngle, MIN_SHOULDER_WIDTH_TORSO } from '@/src/analysis/metrics/line-angle';
import { findMaximum, mapFrameRange } from '@/src/analysis/series/series';
import { computeMaximum } from '@/src/analysis/series/statistics';
import { findFrameRange, type TimeWindow } from '@/src/analysis/series/timeline';
import { measureTorsoLength } from './torso-length';

const TROPHY_WINDOW: TimeWindow = { startMs: -700, endMs: 0 };
/** The wrist is fastest before or after its highest point, not at it. */
const REACH_WINDOW: TimeWindow = { startMs: -300, endMs: 300 };

/** Returns the largest angle by which the hitting shoulder is below the other before the peak, in degrees. */
export function measureTrophyTilt({ peakIndex, measuredArm }: DetectedSwing, body: BodySeries): number {
  const { x, y } = body.shoulderVector;
  const range = findFrameRange(body.timeline, peakIndex, TROPHY_WINDOW);
  const maxDrop = computeMaximum(
    mapFrameRange(range, (index) => (measuredArm === 'right' ? y[index] : -y[index])),
  );
  const maxLength = computeMaximum(mapFrameRange(range, (index) => Math.hypot(x[index], y[index])));
  const shoulderWidth = Math.max(maxLength, MIN_SHOULDER_WIDTH_TORSO * measureTorsoLength(body, peakIndex));
  return computeProjectionAngle(Math.max(0, maxDrop), shoulderWidth);
}

/** Returns the greatest height of the hitting wrist above the head, in torsos. */
export function measureReach({ peakIndex, measuredArm }: DetectedSwing, body: BodySeries): number {
  const range = findFrameRange(body.timeline, peakIndex, REACH_WINDOW);
  const heightPx = findMaximum(body.wristHeight[measuredArm], range).value;
  return heightPx / measureTorsoLength(body, peakIndex);
}
