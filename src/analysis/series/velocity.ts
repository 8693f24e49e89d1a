import type { Series } from './series';
import type { Timeline } from './timeline';
import { computeLengths, mapAxes, type VectorSeries } from './vectors';

/** The 4 intervals between 5 frames at 30 fps. A fixed duration gives one speed at every frame rate. */
const SPEED_SMOOTHING_MS = (4 * 1000) / 30;
/** A mean over a smaller share of the smoothing window is dominated by detector jitter. */
const MIN_OBSERVED_FRACTION = 0.35;

/**
 * Returns the mean change per second over the `smoothingMs` centred on each frame. Only intervals between
 * consecutive present values of one person count, so neither a gap nor a change of person adds motion.
 */
export function computeRates(
  series: Series,
  { timesMs, trackIds }: Timeline,
  smoothingMs: number = SPEED_SMOOTHING_MS,
): Series {
  const lastIndex = series.length - 1;
  // Prefix sums up to each frame, and their slopes in the interval that follows it.
  const totalChange = new Float64Array(series.length);
  const totalObservedMs = new Float64Array(series.length);
  const changePerMs = new Float64Array(series.length);
  const isObserved = new Uint8Array(series.length);
  for (let index = 0; index < lastIndex; index++) {
    const change = series[index + 1] - series[index];
    const intervalMs = timesMs[index + 1] - timesMs[index];
    if (!Number.isNaN(change) && intervalMs > 0 && trackIds[index] === trackIds[index + 1]) {
      changePerMs[index] = change / intervalMs;
      isObserved[index] = 1;
    }
    totalChange[index + 1] = totalChange[index] + changePerMs[index] * intervalMs;
    totalObservedMs[index + 1] = totalObservedMs[index] + isObserved[index] * intervalMs;
  }

  const rates = new Float32Array(series.length).fill(NaN);
  const firstTimeMs = timesMs[0];
  const radiusMs = smoothingMs / 2;
  const minObservedMs = MIN_OBSERVED_FRACTION * smoothingMs;
  let startIndex = 0;
  let endIndex = 0;
  for (let index = 0; index <= lastIndex; index++) {
    if (Number.isNaN(series[index])) continue;
    const startMs = Math.max(firstTimeMs, timesMs[index] - radiusMs);
    const endMs = timesMs[index] + radiusMs;
    while (startIndex < lastIndex && timesMs[startIndex + 1] <= startMs) startIndex++;
    while (endIndex < lastIndex && timesMs[endIndex + 1] <= endMs) endIndex++;
    const startOffsetMs = isObserved[startIndex] * (startMs - timesMs[startIndex]);
    const endOffsetMs = isObserved[endIndex] * (endMs - timesMs[endIndex]);
    const observedMs = totalObservedMs[endIndex] + endOffsetMs - totalObservedMs[startIndex] - startOffsetMs;
    if (observedMs < minObservedMs) continue;
    const startChange = totalChange[startIndex] + changePerMs[startIndex] * startOffsetMs;
    const endChange = totalChange[endIndex] + changePerMs[endIndex] * endOffsetMs;
    rates[index] = (1000 * (endChange - startChange)) / observedMs;
  }
  return rates;
}

/** Returns the length of the mean velocity, in which jitter cancels; a mean of speeds would accumulate it. */
export function computeSpeeds(positions: VectorSeries, timeline: Timeline, smoothingMs?: number): Series {
  return computeLengths(mapAxes(positions, (axis) => computeRates(axis, timeline, smoothingMs)));
}
