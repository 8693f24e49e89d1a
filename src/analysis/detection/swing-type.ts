import type { BodySeries } from '@/src/analysis/body/body-series';
import { findMaximum, type Extremum } from '@/src/analysis/series/series';
import { findMaxBy } from '@/src/analysis/series/statistics';
import { findFrameRange, type TimeWindow } from '@/src/analysis/series/timeline';
import { ARMS, type Arm } from '@/src/analysis/types';

/** A high backswing brings the wrist above the head, but only an extended arm brings it this far above. */
const MIN_RAISED_HEIGHT_TORSO = 0.45;
/** Includes the toss, so that a serve with a low hit is still a serve. */
const PREPARATION_WINDOW: TimeWindow = { startMs: -1000, endMs: 0 };
const OVERHEAD_WINDOW: TimeWindow = { startMs: -300, endMs: 0 };
/** The peak can be the tossing arm's descent, which precedes the hit. */
const APEX_WINDOW: TimeWindow = { startMs: -300, endMs: 350 };

/** Returns the highest point of the wrist within `window`, above the head, in torsos of the player's size at that time. */
function findApex(body: BodySeries, arm: Arm, peakIndex: number, window: TimeWindow): Extremum {
  const range = findFrameRange(body.timeline, peakIndex, window);
  const { index, value } = findMaximum(body.wristHeight[arm], range);
  const torsoLength = findMaximum(body.localTorsoLength, range).value;
  return { index, value: value / torsoLength };
}

export function isArmRaised(body: BodySeries, arm: Arm, peakIndex: number, window: TimeWindow): boolean {
  return findApex(body, arm, peakIndex, window).value > MIN_RAISED_HEIGHT_TORSO;
}

/** Returns the arm that serves in the swing that peaks at `peakIndex`, or null for a groundstroke. */
export function findServingArm(body: BodySeries, peakIndex: number): Arm | null {
  const isServe =
    ARMS.some((arm) => findApex(body, arm, peakIndex, OVERHEAD_WINDOW).value > 0) &&
    ARMS.some((arm) => isArmRaised(body, arm, peakIndex, PREPARATION_WINDOW));
  if (!isServe) return null;

  const overheadApexes = ARMS.map((arm) => ({ arm, ...findApex(body, arm, peakIndex, APEX_WINDOW) })).filter(
    ({ value }) => value > 0,
  );
  // Both arms go overhead, and the serving arm is the later one.
  return findMaxBy(overheadApexes, ({ index }) => index)?.arm ?? null;
}
