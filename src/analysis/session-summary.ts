import { buildCoaching } from './coaching';
import type { FrameMetrics } from './metrics/frame-metrics';
import { createRecord } from './records';
import { COMPONENT_WEIGHTS } from './scoring/curves';
import { computeMedian, toNullable } from './series/statistics';
import { COMPONENT_NAMES, METRIC_NAMES, type SessionSummary, type Swing } from './types';

/** Only graded swings that the player has not excluded contribute to the swing medians and the coaching. */
export function summarizeSession(
  swings: readonly Swing[],
  metrics: FrameMetrics,
): Omit<SessionSummary, 'slowMotionFactor' | 'slowMotionSuspected'> {
  const includedSwings = listIncludedSwings(swings);
  const gradedSwings = includedSwings.filter((swing) => swing.graded);
  const computeSwingMedian = (getValue: (swing: Swing) => number | null | undefined): number | null =>
    toNullable(computeMedian(gradedSwings.map((swing) => getValue(swing) ?? NaN)));

  // A component without weight in a swing's score (a serve's turn) must not drive the coaching.
  const componentMedians = createRecord(COMPONENT_NAMES, (name) =>
    computeSwingMedian((swing) => (name in COMPONENT_WEIGHTS[swing.type] ? swing.components[name] : null)),
  );
  return {
    medianScore: computeSwingMedian((swing) => swing.score),
    medians: createRecord(METRIC_NAMES, (name) => toNullable(computeMedian(metrics[name]))),
    componentMedians,
    keyNumberMedians: {
      peakSpeedTorsoPerSec: computeSwingMedian((swing) => swing.keyNumbers.peakSpeedTorsoPerSec),
      turnDeg: computeSwingMedian((swing) => swing.keyNumbers.turnDeg),
      minKneeDeg: computeSwingMedian((swing) => swing.keyNumbers.minKneeDeg),
      finishDeg: computeSwingMedian((swing) => swing.keyNumbers.finishDeg),
    },
    swingCount: includedSwings.length,
    gradedSwingCount: gradedSwings.length,
    coaching: buildCoaching(componentMedians),
  };
}

export function listIncludedSwings(swings: readonly Swing[]): Swing[] {
  return swings.filter((swing) => !swing.excluded);
}
