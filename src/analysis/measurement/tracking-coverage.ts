import type { BodySeries } from '@/src/analysis/body/body-series';
import type { DetectedSwing } from '@/src/analysis/detection/detect-swings';
import type { JointName } from '@/src/analysis/joints';
import { createRecord } from '@/src/analysis/records';
import type { FrameRange } from '@/src/analysis/series/series';
import { clampValue } from '@/src/analysis/series/statistics';
import {
  findFrameRange,
  isContiguousFrame,
  type Timeline,
  type TimeWindow,
} from '@/src/analysis/series/timeline';
import { SWING_DURATION_MS, SWING_WINDOW } from '@/src/analysis/swing-window';
import { BODY_PARTS, type BodyPart } from '@/src/analysis/types';

/**
 * The wrist is a scoring joint only in this part of the swing, which holds its speed and reach. The body often
 * occludes it in the backswing and the finish. A wrist that is missing from the peak onward leaves a swing ungraded.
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

/** Returns the share of the window that lies between contiguous frames of the swing's track. */
function computeRecordedFraction(
  timeline: Timeline,
  peakMs: number,
  { startIndex, endIndex }: FrameRange,
): number {
  const getOffsetMs = (index: number): number =>
    clampValue(timeline.timesMs[index] - peakMs, SWING_WINDOW.startMs, SWING_WINDOW.endMs);
  let recordedMs = 0;
  // Includes `endIndex`, because the interval that ends at that frame starts inside the window.
  for (let index = startIndex; index <= endIndex; index++) {
    if (isContiguousFrame(timeline, index)) recordedMs += getOffsetMs(index) - getOffsetMs(index - 1);
  }
  return recordedMs / SWING_DURATION_MS;
}

/** A part of the window that has no frames, or lies beyond a scene cut or an end of the clip, counts as untracked. */
export function measureTrackingCoverage(
  swing: DetectedSwing,
  { joints, timeline }: BodySeries,
): TrackingCoverage {
  const { startIndex, endIndex } = findFrameRange(timeline, swing.peakIndex, SWING_WINDOW);
  const recordedFraction = computeRecordedFraction(timeline, swing.peakMs, { startIndex, endIndex });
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
