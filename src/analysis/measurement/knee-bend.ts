import type { FrameMetrics } from '@/src/analysis/metrics/frame-metrics';
import { findMaximum, findMinimum, type FrameRange } from '@/src/analysis/series/series';
import { findMaxBy } from '@/src/analysis/series/statistics';

export interface KneeBend {
  /** The lowest angle of either knee. */
  minKneeDeg: number;
  /** The same knee's later maximum, minus `minKneeDeg`. */
  kneeExtensionDeg: number;
}

export function measureKneeBend(
  { kneeL, kneeR }: Pick<FrameMetrics, 'kneeL' | 'kneeR'>,
  range: FrameRange,
): KneeBend {
  const minima = [kneeL, kneeR].map((angles) => ({ angles, ...findMinimum(angles, range) }));
  const minimum = findMaxBy(minima, ({ value }) => -value);
  if (!minimum) return { minKneeDeg: NaN, kneeExtensionDeg: NaN };
  const laterMaximum = findMaximum(minimum.angles, { startIndex: minimum.index, endIndex: range.endIndex });
  return { minKneeDeg: minimum.value, kneeExtensionDeg: laterMaximum.value - minimum.value };
}
