import type { BodySeries } from '@/src/analysis/body/body-series';
import { findMaximum, type Extremum } from '@/src/analysis/series/series';
import { findMaxBy } from '@/src/analysis/series/statistics';
import { findFrameRange, type TimeWindow } from '@/src/analysis/series/timeline';
import { ARMS, type Arm } from '@/src/analysis/types';

/** A high backswing brings the wrist level with the head, but not this far above it. */
const MIN_SERVE_HEIGHT_TORSO = 0.25;
const OVERHEAD_WINDOW: TimeWindow = { startMs: -300, endMs: 0 };
/** The peak can be the tossing arm's descent, which precedes the hit. */
const APEX_WINDOW: TimeWindow = { startMs: -300, endMs: 300 };

/** Returns the highest point of each wrist that is overhead within `window`. */
function findOverheadApexes(
  { timeline, wristHeightTorso }: BodySeries,
  peakIndex: number,
  window: TimeWindow,
): (Extremum & { arm: Arm })[] {
  const range = findFrameRange(timeline, peakIndex, window);
  const apexes = ARMS.map((arm) => ({ arm, ...findMaximum(wristHeightTorso[arm], range) }));
  return apexes.filter(({ value }) => value > MIN_SERVE_HEIGHT_TORSO);
}

/** Returns the arm that serves in the swing that peaks at `peakIndex`, or null for a groundstroke. */
export function findServingArm(body: BodySeries, peakIndex: number): Arm | null {
  if (findOverheadApexes(body, peakIndex, OVERHEAD_WINDOW).length === 0) return null;
  // Both arms go overhead, and the serving arm is the later one.
  return findMaxBy(findOverheadApexes(body, peakIndex, APEX_WINDOW), ({ index }) => index)?.arm ?? null;
}
