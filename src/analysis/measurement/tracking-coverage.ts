import type { BodySeries } from '@/src/analysis/body/body-series';
import type { DetectedSwing } from '@/src/analysis/detection/detect-swings';
import type { JointName } from '@/src/analysis/joints';
import { createRecord } from '@/src/analysis/records';
import type { FrameRange } from '@/src/analysis/series/series';
import { findFrameRange, type Timeline, type TimeWindow } from '@/src/analysis/series/timeline';
import { SWING_WINDOW } from '@/src/analysis/swing-window';
import { BODY_PARTS, type BodyPart } from '@/src/analysis/types';

/**
 * The wrist is a scoring joint only in this part of the swing, which holds its speed and reach. The body often
 * hides it in the backswing and the finish. A wrist that is lost from the peak onward leaves a swing ungraded.
 */
const WRIST_WINDOW: TimeWindow = { startMs: -300, endMs: 400 };

export interface TrackingCoverage {
  /** The share of the swing's window in which no scoring joint is missing. */
  trackedFraction: number;
  /** The same share for each body part alone. */
  bodyPartFractions: Record<BodyPart, number>;
}

/** A body part is present when all the joints of any one of its alternatives are. */
function getScoringJoints({ racketArms }: DetectedSwing): Record<BodyPart, JointName[][]> {
  return {
    shoulders: [['leftShoulder', 'rightShoulder']],
    hips: [['leftHip', 'rightHip']],
    hittingWrist: racketArms.map((arm) => [`${arm}Wrist`]),
    legs: [
      ['leftKnee', 'leftAnkle'],
      ['rightKnee', 'rightAnkle'],
    ],
  };
}

/** Returns the share of the window that lies inside the swing's track. */
function computeRecordedFraction(
  { timesMs, trackIds }: Timeline,
  { peakIndex, peakMs }: DetectedSwing,
  { startIndex, endIndex }: FrameRange,
): number {
  const trackId = trackIds[peakIndex];
  const startMs = trackIds[startIndex - 1] === trackId ? SWING_WINDOW.startMs : timesMs[startIndex] - peakMs;
  const endMs = trackIds[endIndex] === trackId ? SWING_WINDOW.endMs : timesMs[endIndex - 1] - peakMs;
  return (endMs - startMs) / (SWING_WINDOW.endMs - SWING_WINDOW.startMs);
}

/** The part of a window beyond a scene cut or an end of the clip counts as untracked. */
export function measureTrackingCoverage(
  swing: DetectedSwing,
  { joints, timeline }: BodySeries,
): TrackingCoverage {
  const { startIndex, endIndex } = findFrameRange(timeline, swing.peakIndex, SWING_WINDOW);
  const recordedFraction = computeRecordedFraction(timeline, swing, { startIndex, endIndex });
  const wristRange = findFrameRange(timeline, swing.peakIndex, WRIST_WINDOW);
  const scoringJoints = getScoringJoints(swing);

  function isBodyPartTracked(bodyPart: BodyPart, index: number): boolean {
    if (bodyPart === 'hittingWrist' && (index < wristRange.startIndex || index >= wristRange.endIndex))
      return true;
    return scoringJoints[bodyPart].some((names) =>
      names.every((name) => !Number.isNaN(joints[name].x[index])),
    );
  }

  function computeTrackedFraction(bodyParts: readonly BodyPart[]): number {
    let trackedCount = 0;
    for (let index = startIndex; index < endIndex; index++) {
      if (bodyParts.every((bodyPart) => isBodyPartTracked(bodyPart, index))) trackedCount++;
    }
    return (recordedFraction * trackedCount) / (endIndex - startIndex);
  }

  return {
    trackedFraction: computeTrackedFraction(BODY_PARTS),
    bodyPartFractions: createRecord(BODY_PARTS, (bodyPart) => computeTrackedFraction([bodyPart])),
  };
}
