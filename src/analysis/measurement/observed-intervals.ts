import { filterFrameRange, type Series } from '@/src/analysis/series/series';
import { findFrameRange, type Timeline } from '@/src/analysis/series/timeline';
import { SWING_WINDOW } from '@/src/analysis/swing-window';

/** Two frames in which a series has a value. */
export interface ObservedInterval {
  firstIndex: number;
  lastIndex: number;
  durationMs: number;
}

export interface IntervalLimits {
  minDurationMs: number;
  /** The longest time from the peak to the nearest part of an interval. With 0, the interval contains the peak. */
  maxPeakOffsetMs: number;
}

/**
 * Returns the intervals near the peak that join two values of one person. A joint is often occluded at its fastest, so
 * an interval extends beyond `minDurationMs` to the next frame that has a value.
 */
export function listObservedIntervals(
  series: Series,
  timeline: Timeline,
  peakIndex: number,
  { minDurationMs, maxPeakOffsetMs }: IntervalLimits,
): ObservedInterval[] {
  const { timesMs } = timeline;
  const range = findFrameRange(timeline, peakIndex, SWING_WINDOW);
  const observedIndexes = filterFrameRange(range, (index) => !Number.isNaN(series[index]));
  const intervals: ObservedInterval[] = [];
  let lastOffset = 0;
  for (const firstIndex of observedIndexes) {
    if (timesMs[firstIndex] > timesMs[peakIndex] + maxPeakOffsetMs) break;
    const minEndMs = timesMs[firstIndex] + minDurationMs;
    while (lastOffset < observedIndexes.length && timesMs[observedIndexes[lastOffset]] < minEndMs)
      lastOffset++;
    if (lastOffset === observedIndexes.length) break;
    const lastIndex = observedIndexes[lastOffset];
    if (timesMs[lastIndex] < timesMs[peakIndex] - maxPeakOffsetMs) continue;
    intervals.push({ firstIndex, lastIndex, durationMs: timesMs[lastIndex] - timesMs[firstIndex] });
  }
  return intervals;
}
