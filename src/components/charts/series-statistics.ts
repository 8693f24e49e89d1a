import { toNullable } from '@/src/analysis/series/statistics';

export interface SeriesStatistics {
  /** Both extremes are null when every value is missing. */
  minimum: number | null;
  maximum: number | null;
  /** The number of runs of consecutive missing values. */
  gapCount: number;
}

export function computeSeriesStatistics(values: ArrayLike<number>): SeriesStatistics {
  let minimum = Infinity;
  let maximum = -Infinity;
  let gapCount = 0;
  for (let index = 0; index < values.length; index++) {
    const value = values[index];
    if (value < minimum) minimum = value;
    if (value > maximum) maximum = value;
    if (Number.isNaN(value) && !Number.isNaN(values[index - 1])) gapCount++;
  }
  return { minimum: toNullable(minimum), maximum: toNullable(maximum), gapCount };
}
