/** A null `y` breaks the line. */
export interface ChartPoint {
  x: number;
  y: number | null;
}

/**
 * Keeps the minimum and the maximum of each of `pixelCount` equal x intervals, in their original order. A break
 * separates two kept points whenever a NaN lies between them, so no segment spans a missing value.
 */
export function downsampleSeries(
  xValues: ArrayLike<number>,
  yValues: ArrayLike<number>,
  pixelCount: number,
): ChartPoint[] {
  const points: ChartPoint[] = [];
  let previousIndex: number | null = null;
  for (const index of findExtremeIndexes(xValues, yValues, pixelCount)) {
    if (previousIndex !== null && hasMissingValue(yValues, previousIndex, index)) {
      points.push({ x: xValues[index], y: null });
    }
    points.push({ x: xValues[index], y: yValues[index] });
    previousIndex = index;
  }
  return points;
}

/** Returns the points that belong to no line segment. */
export function findIsolatedPoints(points: readonly ChartPoint[]): ChartPoint[] {
  const hasValue = (index: number): boolean => typeof points[index]?.y === 'number';
  return points.filter((_, index) => hasValue(index) && !hasValue(index - 1) && !hasValue(index + 1));
}

function findExtremeIndexes(
  xValues: ArrayLike<number>,
  yValues: ArrayLike<number>,
  pixelCount: number,
): number[] {
  const xSpan = xValues[xValues.length - 1] - xValues[0];
  const pixelsPerUnit = xSpan > 0 ? pixelCount / xSpan : 0;
  const buckets: { pixel: number; minIndex: number; maxIndex: number }[] = [];
  for (let index = 0; index < yValues.length; index++) {
    const y = yValues[index];
    if (Number.isNaN(y)) continue;
    const pixel = Math.min(Math.floor((xValues[index] - xValues[0]) * pixelsPerUnit), pixelCount - 1);
    const bucket = buckets[buckets.length - 1];
    if (bucket?.pixel !== pixel) buckets.push({ pixel, minIndex: index, maxIndex: index });
    else if (y < yValues[bucket.minIndex]) bucket.minIndex = index;
    else if (y >= yValues[bucket.maxIndex]) bucket.maxIndex = index;
  }
  return buckets.flatMap(({ minIndex, maxIndex }) =>
    minIndex === maxIndex ? [minIndex] : [Math.min(minIndex, maxIndex), Math.max(minIndex, maxIndex)],
  );
}

function hasMissingValue(values: ArrayLike<number>, startIndex: number, endIndex: number): boolean {
  for (let index = startIndex; index < endIndex; index++) {
    if (Number.isNaN(values[index])) return true;
  }
  return false;
}
