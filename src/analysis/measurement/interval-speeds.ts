import { mapFrameRange } from '@/src/analysis/series/series';
import { findFrameRange, type Timeline } from '@/src/analysis/series/timeline';
import type { VectorSeries } from '@/src/analysis/series/vectors';
import { SWING_WINDOW } from '@/src/analysis/swing-window';

/** Detection uses wrist speed relative to the hips, which can peak in another frame than a speed in the image. */
const PEAK_RADIUS_MS = 150;

export interface IntervalSpeed {
  intervalMs: number;
  meanSpeedPxPerSec: number;
}

/**
 * Returns the mean speed over each interval near the peak that joins two observed positions of one person. A joint
 * is often hidden at its fastest, so an interval extends beyond `minIntervalMs` to the next frame that has it.
 */
export function listIntervalSpeeds(
  { x, y }: VectorSeries,
  timeline: Timeline,
  peakIndex: number,
  minIntervalMs: number,
): IntervalSpeed[] {
  const { timesMs, trackIds } = timeline;
  const range = findFrameRange(timeline, peakIndex, SWING_WINDOW);
  const observedIndexes = Array.from(mapFrameRange(range, (index) => index)).filter(
    (index) => !Number.isNaN(x[index]) && trackIds[index] === trackIds[peakIndex],
  );
  return observedIndexes.flatMap((startIndex, offset) => {
    if (timesMs[startIndex] > timesMs[peakIndex] + PEAK_RADIUS_MS) return [];
    const endIndex = observedIndexes
      .slice(offset)
      .find((index) => timesMs[index] >= timesMs[startIndex] + minIntervalMs);
    if (endIndex === undefined || timesMs[endIndex] < timesMs[peakIndex] - PEAK_RADIUS_MS) return [];
    const intervalMs = timesMs[endIndex] - timesMs[startIndex];
    const distance = Math.hypot(x[endIndex] - x[startIndex], y[endIndex] - y[startIndex]);
    return { intervalMs, meanSpeedPxPerSec: (1000 * distance) / intervalMs };
  });
}
