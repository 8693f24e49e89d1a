/** Interpolates the quantile `fraction` (0 to 1) of the first `count` entries of `sortedValues`. */
export function readQuantile(sortedValues: ArrayLike<number>, count: number, fraction: number): number {
  if (count === 0) return NaN;
  const rank = fraction * (count - 1);
  const lowerIndex = Math.floor(rank);
  const lowerValue = sortedValues[lowerIndex];
  if (rank === lowerIndex) return lowerValue;
  return lowerValue + (sortedValues[lowerIndex + 1] - lowerValue) * (rank - lowerIndex);
}

/** Returns the quantile `fraction` (0 to 1) of the finite entries of `values`, or NaN without any. */
export function computeQuantile(values: ArrayLike<number>, fraction: number): number {
  const finiteValues = new Float64Array(values.length);
  let count = 0;
  for (let index = 0; index < values.length; index++) {
    if (Number.isFinite(values[index])) finiteValues[count++] = values[index];
  }
  return readQuantile(finiteValues.subarray(0, count).sort(), count, fraction);
}

export function computeMedian(values: ArrayLike<number>): number {
  return computeQuantile(values, 0.5);
}

/** Returns the smallest finite entry of `values`, or NaN without any. */
export function computeMinimum(values: ArrayLike<number>): number {
  return computeQuantile(values, 0);
}

/** Returns the largest finite entry of `values`, or NaN without any. */
export function computeMaximum(values: ArrayLike<number>): number {
  let maximum = -Infinity;
  for (let index = 0; index < values.length; index++) {
    if (values[index] > maximum && Number.isFinite(values[index])) maximum = values[index];
  }
  return Number.isFinite(maximum) ? maximum : NaN;
}

/** Returns the first item with the highest `getValue`, or null when every value is NaN. */
export function findMaxBy<Item>(items: readonly Item[], getValue: (item: Item) => number): Item | null {
  let bestItem: Item | null = null;
  let bestValue = -Infinity;
  for (const item of items) {
    const value = getValue(item);
    if (value > bestValue) {
      bestItem = item;
      bestValue = value;
    }
  }
  return bestItem;
}

export function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

/** Converts the missing value of a series (NaN) to the missing value of a record (null). */
export function toNullable(value: number): number | null {
  return Number.isFinite(value) ? value : null;
}

export function replaceMissingWithZero(value: number): number {
  return Number.isNaN(value) ? 0 : value;
}
