import type { BodySeries } from '@/src/analysis/body/body-series';
import { findMaximum } from '@/src/analysis/series/series';
import { findMaxBy } from '@/src/analysis/series/statistics';
import { findFrameRange, type TimeWindow } from '@/src/analysis/series/timeline';
import { ARMS, type Arm } from '@/src/analysis/types';

/** A high backswing brings the wrist level with the head, but not this far above it. */
const MIN_SERVE_HEIGHT_TORSO = 0.25;
const OVERHEAD_WINDOW: TimeWindow = { startMs: -300, endMs: 0 };

/** Returns the arm that serves in the swing that peaks at `peakIndex`, or null for a groundstroke. */
export function findServingArm({ timeline, wristHeightTorso }: BodySeries, peakIndex: number): Arm | null {
  const range = findFrameRange(timeline, peakIndex, OVERHEAD_WINDOW);
  const apexes = ARMS.map((arm) => ({ arm, ...findMaximum(wristHeightTorso[arm], range) }));
  const overheadApexes = apexes.filter(({ value }) => value > MIN_SERVE_HEIGHT_TORSO);
  // The tossing arm is also overhead, but earlier.
  return findMaxBy(overheadApexes, ({ index }) => index)?.arm ?? null;
}
