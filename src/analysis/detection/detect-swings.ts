import type { BodySeries } from '@/src/analysis/body/body-series';
import { mapInStages, type Stages } from '@/src/analysis/stages';
import { ARMS, type Arm, type HandedHint, type SwingType } from '@/src/analysis/types';
import { findSpeedPeaks } from './candidates';
import { collectArmEvidence, inferHittingArm, selectMeasuredArm } from './hitting-arm';
import { mergeCandidates } from './merge-candidates';
import { findNearbyStrokes, removeIncidentalMovements } from './nearby-strokes';
import { removeRampMovements } from './speed-ramp';
import type { WristMotion } from './wrist-motion';

export interface DetectedSwing {
  peakIndex: number;
  /** Real time of the frame at `peakIndex`. */
  peakMs: number;
  type: SwingType;
  hittingArm: Arm;
  /** Equals `hittingArm`, unless `handedHint` names the arm that did not swing. */
  measuredArm: Arm;
  /**
   * The arms that hold the racket: `measuredArm`, or both in a two-handed swing.
   * Empty when the body occluded the forward swing, which leaves the swing ungraded.
   */
  racketArms: readonly Arm[];
}

/** Returns the session's swings in ascending time. */
export function* detectSwings(
  body: BodySeries,
  motion: WristMotion,
  handedHint: HandedHint,
): Stages<DetectedSwing[]> {
  const movements = yield* mergeCandidates(findSpeedPeaks(body, motion), body, motion);
  const uniformSpeedMovements = yield* removeRampMovements(movements, motion, body.timeline);
  const strokes = yield* mapInStages(removeIncidentalMovements(uniformSpeedMovements), (stroke) => ({
    ...stroke,
    ...collectArmEvidence(stroke, body, motion),
  }));

  return strokes.map((stroke) => {
    const { peakIndex, peakMs, servingArm, isTwoHanded, isOccluded } = stroke;
    const hittingArm =
      handedHint === 'auto' ? inferHittingArm(stroke, findNearbyStrokes(strokes, stroke)) : handedHint;
    const type = servingArm ? 'serve' : 'groundstroke';
    const measuredArm = selectMeasuredArm(stroke, hittingArm, motion);
    const racketArms = isTwoHanded ? ARMS : [measuredArm];
    return { peakIndex, peakMs, type, hittingArm, measuredArm, racketArms: isOccluded ? [] : racketArms };
  });
}
