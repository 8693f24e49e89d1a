/** One value per frame. NaN marks a missing value, so arithmetic on a missing input gives a missing result. */
export type Series = Float32Array;

/** The frames from `startIndex` up to, but not including, `endIndex`. */
export interface FrameRange {
  startIndex: number;
  endIndex: number;
}

export function createSeries(frameCount: number, getValue: (index: number) => number): Series {
  const series = new Float32Array(frameCount);
  for (let index = 0; index < frameCount; index++) series[index] = getValue(index);
  return series;
}

/** Returns `getValue` of each frame index in `range`. */
export function mapFrameRange(
  { startIndex, endIndex }: FrameRange,
  getValue: (index: number) => number,
): Float32Array {
  return createSeries(endIndex - startIndex, (offset) => getValue(startIndex + offset));
}

/** Returns the frame indexes in `range` for which `predicate` is true. */
export function filterFrameRange(
  { startIndex, endIndex }: FrameRange,
  predicate: (index: number) => boolean,
): number[] {
  const frameIndexes: number[] = [];
  for (let index = startIndex; index < endIndex; index++) {
    if (predicate(index)) frameIndexes.push(index);
  }
  return frameIndexes;
}

/** Returns the larger value in each frame, or the only one present. */
export function mergeMaxima(first: Series, second: Series): Series {
  return createSeries(first.length, (index) =>
    Number.isNaN(first[index]) || second[index] > first[index] ? second[index] : first[index],
  );
}

/** A value and its frame. A range without values gives `{ index: -1, value: NaN }`. */
export interface Extremum {
  index: number;
  value: number;
}

function findExtremum(series: Series, { startIndex, endIndex }: FrameRange, sign: 1 | -1): Extremum {
  let bestIndex = -1;
  let bestSignedValue = -Infinity;
  for (let index = startIndex; index < endIndex; index++) {
    if (sign * series[index] > bestSignedValue) {
      bestIndex = index;
      bestSignedValue = sign * series[index];
    }
  }
  return { index: bestIndex, value: bestIndex < 0 ? NaN : series[bestIndex] };
}

export function findMaximum(series: Series, range: FrameRange): Extremum {
  return findExtremum(series, range, 1);
}

export function findMinimum(series: Series, range: FrameRange): Extremum {
  return findExtremum(series, range, -1);
}
