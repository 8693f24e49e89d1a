import type { Series } from './series';
import { readQuantile } from './statistics';
import type { Timeline } from './timeline';

/** Timestamps are rounded, so without a tolerance a frame on a window's boundary is included at random. */
export const TIMESTAMP_TOLERANCE_MS = 1;

/** Returns the index of the first of the `count` sorted entries that is not below `value`. */
function findInsertionIndex(sortedValues: Float32Array, count: number, value: number): number {
  let lowIndex = 0;
  let highIndex = count;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >> 1;
    if (sortedValues[middleIndex] < value) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

/** Returns the quantile `fraction` of the values within `radiusMs` of each frame. A missing value stays missing. */
export function computeRunningQuantile(
  series: Series,
  { timesMs }: Timeline,
  radiusMs: number,
  fraction: number,
): Series {
  const frameCount = series.length;
  const sortedValues = new Float32Array(frameCount);
  let count = 0;

  const maxOffsetMs = radiusMs + TIMESTAMP_TOLERANCE_MS;
  let startIndex = 0;
  let endIndex = 0;
  const result = new Float32Array(frameCount);
  for (let index = 0; index < frameCount; index++) {
    const timeMs = timesMs[index];
    while (endIndex < frameCount && timesMs[endIndex] <= timeMs + maxOffsetMs) {
      const value = series[endIndex++];
      if (Number.isNaN(value)) continue;
      const insertionIndex = findInsertionIndex(sortedValues, count, value);
      sortedValues.copyWithin(insertionIndex + 1, insertionIndex, count++);
      sortedValues[insertionIndex] = value;
    }
    while (timesMs[startIndex] < timeMs - maxOffsetMs) {
      const value = series[startIndex++];
      if (Number.isNaN(value)) continue;
      const removalIndex = sortedValues.indexOf(value);
      sortedValues.copyWithin(removalIndex, removalIndex + 1, count--);
    }
    result[index] = Number.isNaN(series[index]) ? NaN : readQuantile(sortedValues, count, fraction);
  }
  return result;
}

export function computeRunningMedian(series: Series, timeline: Timeline, radiusMs: number): Series {
  return computeRunningQuantile(series, timeline, radiusMs, 0.5);
}

/** Returns the mean of the values within `radiusMs` of each frame. A missing value stays missing. */
export function computeRunningMean(series: Series, { timesMs }: Timeline, radiusMs: number): Series {
  const frameCount = series.length;
  const maxOffsetMs = radiusMs + TIMESTAMP_TOLERANCE_MS;
  let startIndex = 0;
  let endIndex = 0;
  let sum = 0;
  let count = 0;
  const result = new Float32Array(frameCount);
  for (let index = 0; index < frameCount; index++) {
    const timeMs = timesMs[index];
    while (endIndex < frameCount && timesMs[endIndex] <= timeMs + maxOffsetMs) {
      const value = series[endIndex++];
      if (Number.isNaN(value)) continue;
      sum += value;
      count++;
    }
    while (timesMs[startIndex] < timeMs - maxOffsetMs) {
      const value = series[startIndex++];
      if (Number.isNaN(value)) continue;
      sum -= value;
      count--;
    }
    result[index] = Number.isNaN(series[index]) ? NaN : sum / count;
  }
  return result;
}

/** Linearly interpolates between values of one person that are at most `maxGapMs` apart. Not for scoring. */
export function interpolateGaps(series: Series, { timesMs, trackIds }: Timeline, maxGapMs: number): Series {
  const result = series.slice();
  let previousIndex = -1;
  for (let index = 0; index < series.length; index++) {
    if (Number.isNaN(series[index])) continue;
    const endsGap = previousIndex >= 0 && index > previousIndex + 1;
    const gapMs = endsGap ? timesMs[index] - timesMs[previousIndex] : Infinity;
    if (gapMs <= maxGapMs && trackIds[index] === trackIds[previousIndex]) {
      const slope = (series[index] - series[previousIndex]) / gapMs;
      for (let gapIndex = previousIndex + 1; gapIndex < index; gapIndex++) {
        result[gapIndex] = series[previousIndex] + slope * (timesMs[gapIndex] - timesMs[previousIndex]);
      }
    }
    previousIndex = index;
  }
  return result;
}
