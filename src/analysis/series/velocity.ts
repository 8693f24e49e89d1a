import { createSeries, type Series } from './series';
import type { Timeline } from './timeline';
import { computeLengths, mapAxes, type VectorSeries } from './vectors';

/** The 4 intervals between 5 frames at 30 fps. A fixed duration gives one speed at every frame rate. */
const SPEED_SMOOTHING_MS = (4 * 1000) / 30;
/** A mean over a smaller share of the smoothing window is dominated by detector jitter. */
const MIN_OBSERVED_FRACTION = 0.35;

/** Samples the piecewise linear function `totals` at each frame's time plus `offsetMs`, clamped to the clip. */
function shiftInTime(totals: Float64Array, timesMs: Series, offsetMs: number): Float64Array {
  const lastIndex = totals.length - 1;
  const shiftedTotals = new Float64Array(totals.length);
  let sourceIndex = 0;
  for (let index = 0; index <= lastIndex; index++) {
    const timeMs = timesMs[index] + offsetMs;
    while (sourceIndex < lastIndex && timesMs[sourceIndex + 1] <= timeMs) sourceIndex++;
    shiftedTotals[index] = totals[sourceIndex];
    if (sourceIndex < lastIndex && timeMs > timesMs[sourceIndex]) {
      const fraction = (timeMs - timesMs[sourceIndex]) / (timesMs[sourceIndex + 1] - timesMs[sourceIndex]);
      shiftedTotals[index] += fraction * (totals[sourceIndex + 1] - totals[sourceIndex]);
    }
  }
  return shiftedTotals;
}

/** Returns how much the prefix sum `totals` grows in the `windowMs` centred on each frame. */
function computeWindowSums(totals: Float64Array, timesMs: Series, windowMs: number): Series {
  const startTotals = shiftInTime(totals, timesMs, -windowMs / 2);
  const endTotals = shiftInTime(totals, timesMs, windowMs / 2);
  return createSeries(totals.length, (index) => endTotals[index] - startTotals[index]);
}

/**
 * Returns the mean change per second over the `smoothingMs` centred on each frame. Only intervals between
 * consecutive present values of one person count, so neither a gap nor a change of person adds motion.
 */
export function computeRates(
  series: Series,
  { timesMs, trackIds }: Timeline,
  smoothingMs: number = SPEED_SMOOTHING_MS,
): Series {
  const frameCount = series.length;
  const totalChange = new Float64Array(frameCount);
  const totalObservedMs = new Float64Array(frameCount);
  for (let index = 1; index < frameCount; index++) {
    const change = series[index] - series[index - 1];
    const isObserved = !Number.isNaN(change) && trackIds[index] === trackIds[index - 1];
    totalChange[index] = totalChange[index - 1] + (isObserved ? change : 0);
    totalObservedMs[index] =
      totalObservedMs[index - 1] + (isObserved ? timesMs[index] - timesMs[index - 1] : 0);
  }

  const changes = computeWindowSums(totalChange, timesMs, smoothingMs);
  const observedMs = computeWindowSums(totalObservedMs, timesMs, smoothingMs);
  return createSeries(frameCount, (index) =>
    Number.isNaN(series[index]) || observedMs[index] < MIN_OBSERVED_FRACTION * smoothingMs
      ? NaN
      : (1000 * changes[index]) / observedMs[index],
  );
}

/** Returns the length of the mean velocity, in which jitter cancels; a mean of speeds would accumulate it. */
export function computeSpeeds(positions: VectorSeries, timeline: Timeline, smoothingMs?: number): Series {
  return computeLengths(mapAxes(positions, (axis) => computeRates(axis, timeline, smoothingMs)));
}
