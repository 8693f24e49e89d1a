import { createSeries, findMaximum, findMinimum, type FrameRange, type Series } from './series';

export const DEGREES_PER_RADIAN = 180 / Math.PI;

/** A shorter segment has no usable direction, and cannot be a divisor. */
export const MIN_SEGMENT_LENGTH_PX = 0.001;

/** One position or displacement per frame, in image axes: y increases downward. */
export interface VectorSeries {
  x: Series;
  y: Series;
}

export function mapAxes(vectors: VectorSeries, transform: (axis: Series) => Series): VectorSeries {
  return { x: transform(vectors.x), y: transform(vectors.y) };
}

export function subtractVectors(end: VectorSeries, start: VectorSeries): VectorSeries {
  return {
    x: createSeries(end.x.length, (index) => end.x[index] - start.x[index]),
    y: createSeries(end.y.length, (index) => end.y[index] - start.y[index]),
  };
}

export function computeMidpoints(first: VectorSeries, second: VectorSeries): VectorSeries {
  return {
    x: createSeries(first.x.length, (index) => (first.x[index] + second.x[index]) / 2),
    y: createSeries(first.y.length, (index) => (first.y[index] + second.y[index]) / 2),
  };
}

export function computeLengths({ x, y }: VectorSeries): Series {
  return createSeries(x.length, (index) => Math.sqrt(x[index] * x[index] + y[index] * y[index]));
}

/** Returns the diagonal of the bounding box of the positions in `range`. */
export function computeExtent({ x, y }: VectorSeries, range: FrameRange): number {
  return Math.hypot(
    findMaximum(x, range).value - findMinimum(x, range).value,
    findMaximum(y, range).value - findMinimum(y, range).value,
  );
}

/** Returns the distance from `start` in frame `startIndex` to `end` in frame `endIndex`. */
export function computeDistance(
  start: VectorSeries,
  startIndex: number,
  end: VectorSeries,
  endIndex: number,
): number {
  const x = end.x[endIndex] - start.x[startIndex];
  const y = end.y[endIndex] - start.y[startIndex];
  // Faster than `Math.hypot`, whose overflow protection pixel values do not need.
  return Math.sqrt(x * x + y * y);
}
