import type { BodySeries } from '@/src/analysis/body/body-series';
import { ARMS, type Arm, type HandedHint, type SwingType } from '@/src/analysis/types';
import { findCandidates } from './candidates';
import { inferDominantArm, isTwoHandedSwing } from './hitting-arm';
import { mergeCandidates } from './merge-candidates';
import type { WristMotion } from './wrist-motion';

export interface DetectedSwing {
  peakIndex: number;
  /** Real time of the frame at `peakIndex`. */
  peakMs: number;
  type: SwingType;
  hittingArm: Arm;
  /** The arms that hold the racket: `hittingArm`, or both in a two-handed swing. */
  racketArms: readonly Arm[];
}

/** Returns the session's swings in ascending time. */
export function detectSwings(body: BodySeries, motion: WristMotion, handedHint: HandedHint): DetectedSwing[] {
  const strokes = mergeCandidates(findCandidates(motion, body.timeline), body, motion).map((stroke) => ({
    ...stroke,
    activeArm: stroke.servingArm ?? stroke.fasterArm,
    isTwoHanded: !stroke.servingArm && isTwoHandedSwing(motion, body.timeline, stroke.peakIndex),
  }));
  const dominantArm = inferDominantArm(strokes);

  return strokes.map(({ peakIndex, peakMs, servingArm, activeArm, isTwoHanded }) => {
    const inferredArm = isTwoHanded ? dominantArm : activeArm;
    const hittingArm = handedHint === 'auto' ? inferredArm : handedHint;
    const type = servingArm ? 'serve' : 'groundstroke';
    return { peakIndex, peakMs, type, hittingArm, racketArms: isTwoHanded ? ARMS : [hittingArm] };
  });
}
