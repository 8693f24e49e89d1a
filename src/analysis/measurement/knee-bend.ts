import type { FrameMetrics } from '@/src/analysis/metrics/frame-metrics';
import { findMinimum, mapFrameRange, type FrameRange, type Series } from '@/src/analysis/series/series';
import { computeMaximum, computeMinimum } from '@/src/analysis/series/statistics';

interface KneeBend {
  /** The lowest angle of either knee. */
  minKneeDeg: number;
  /** The largest increase of either knee's angle. A deeper flexion on landing does not cancel the drive before it. */
  kneeExtensionDeg: number;
}

/** Returns the largest amount by which a value in `range` exceeds an earlier one. */
function computeLargestIncrease(angles: Series, range: FrameRange): number {
  let minimum = Infinity;
  const increases = mapFrameRange(range, (index) => {
    if (angles[index] < minimum) minimum = angles[index];
    return angles[index] - minimum;
  });
  return computeMaximum(increases);
}

export function measureKneeBend(
  { kneeL, kneeR }: Pick<FrameMetrics, 'kneeL' | 'kneeR'>,
  range: FrameRange,
): KneeBend {
  const minima = [kneeL, kneeR].map((angles) => findMinimum(angles, range).value);
  const extensions = [kneeL, kneeR].map((angles) => computeLargestIncrease(angles, range));
  return { minKneeDeg: computeMinimum(minima), kneeExtensionDeg: computeMaximum(extensions) };
}
