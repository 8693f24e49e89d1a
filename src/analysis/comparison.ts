import { getDisplayedScore } from './displayed-score';
import { createRecord } from './records';
import type { ComponentName, KeyNumbers, MetricName, SessionSummary } from './types';

// Speeds and pixel lengths are not comparable between clips, so none of these lists contains one.
export const COMPARED_COMPONENT_NAMES = [
  'turn',
  'legDrive',
  'bodyLed',
  'trophyTilt',
  'reach',
] as const satisfies readonly ComponentName[];
export const COMPARED_SWING_ANGLE_NAMES = [
  'turnDeg',
  'minKneeDeg',
  'finishDeg',
] as const satisfies readonly (keyof KeyNumbers)[];
export const COMPARED_FRAME_ANGLE_NAMES = [
  'kneeL',
  'kneeR',
  'elbowL',
  'elbowR',
  'torsoLean',
  'shoulderLineAngle',
  'hipLineAngle',
] as const satisfies readonly MetricName[];

/** Integers, so that `delta` is exactly the difference of the displayed values. */
export interface ValueComparison {
  before: number | null;
  after: number | null;
  /** `after - before`, or null when either is null. */
  delta: number | null;
}

interface SessionComparison {
  score: ValueComparison;
  components: Record<(typeof COMPARED_COMPONENT_NAMES)[number], ValueComparison>;
  swingAngles: Record<(typeof COMPARED_SWING_ANGLE_NAMES)[number], ValueComparison>;
  /** Magnitudes, because the sign of a lean or rotation flips when the player faces the other way. */
  frameAngles: Record<(typeof COMPARED_FRAME_ANGLE_NAMES)[number], ValueComparison>;
}

export function compareSessions(before: SessionSummary, after: SessionSummary): SessionComparison {
  return {
    score: compareScores(before.medianScore, after.medianScore),
    components: createRecord(COMPARED_COMPONENT_NAMES, (name) =>
      compareScores(before.componentMedians[name], after.componentMedians[name]),
    ),
    swingAngles: createRecord(COMPARED_SWING_ANGLE_NAMES, (name) =>
      compareMagnitudes(before.keyNumberMedians[name], after.keyNumberMedians[name]),
    ),
    frameAngles: createRecord(COMPARED_FRAME_ANGLE_NAMES, (name) =>
      compareMagnitudes(before.medians[name], after.medians[name]),
    ),
  };
}

export function compareScores(before: number | null, after: number | null): ValueComparison {
  return compareIntegers(getDisplayedScore(before), getDisplayedScore(after));
}

function compareMagnitudes(before: number | null, after: number | null): ValueComparison {
  return compareIntegers(roundMagnitude(before), roundMagnitude(after));
}

function compareIntegers(before: number | null, after: number | null): ValueComparison {
  return { before, after, delta: before === null || after === null ? null : after - before };
}

function roundMagnitude(value: number | null): number | null {
  return value === null ? null : Math.round(Math.abs(value));
}
