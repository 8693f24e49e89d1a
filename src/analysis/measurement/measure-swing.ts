import type { BodySeries } from '@/src/analysis/body/body-series';
import type { DetectedSwing } from '@/src/analysis/detection/detect-swings';
import type { FrameMetrics } from '@/src/analysis/metrics/frame-metrics';
import { toNullable } from '@/src/analysis/series/statistics';
import { findFrameRange } from '@/src/analysis/series/timeline';
import { SWING_WINDOW } from '@/src/analysis/swing-window';
import type { KeyNumbers, SwingMeasurements } from '@/src/analysis/types';
import { measureFinish } from './finish';
import { measurePeakSpeed } from './hand-speed';
import { measureKneeBend } from './knee-bend';
import { measureReach, measureTrophyTilt } from './serve';
import { measureTrackingCoverage, type TrackingCoverage } from './tracking-coverage';
import { measureTrunkShare } from './trunk-share';
import { measureTurn } from './turn';

export interface MeasuredSwing extends DetectedSwing {
  coverage: TrackingCoverage;
  keyNumbers: KeyNumbers;
  measurements: SwingMeasurements;
}

export function measureSwing(swing: DetectedSwing, body: BodySeries, metrics: FrameMetrics): MeasuredSwing {
  const range = findFrameRange(body.timeline, swing.peakIndex, SWING_WINDOW);
  const peakSpeedTorsoPerSec = measurePeakSpeed(swing, body);
  const turnDeg = measureTurn(swing, body);
  const { minKneeDeg, kneeExtensionDeg } = measureKneeBend(metrics, range);
  const isServe = swing.type === 'serve';
  return {
    ...swing,
    coverage: measureTrackingCoverage(swing, body),
    keyNumbers: {
      peakSpeedTorsoPerSec: toNullable(peakSpeedTorsoPerSec),
      turnDeg: toNullable(turnDeg),
      minKneeDeg: toNullable(minKneeDeg),
      finishDeg: toNullable(measureFinish(body, swing.peakIndex)),
    },
    measurements: {
      kneeExtensionDeg: toNullable(kneeExtensionDeg),
      trunkShare: toNullable(measureTrunkShare(swing, body, peakSpeedTorsoPerSec, turnDeg)),
      trophyTiltDeg: isServe ? toNullable(measureTrophyTilt(swing, body)) : null,
      reachTorso: isServe ? toNullable(measureReach(swing, body)) : null,
    },
  };
}
