import type { BodySeries } from '@/src/analysis/body/body-series';
import { mapFrameRange } from '@/src/analysis/series/series';
import { computeMaximum, computeMedian } from '@/src/analysis/series/statistics';
import { findFrameRange, type TimeWindow } from '@/src/analysis/series/timeline';
import { DEGREES_PER_RADIAN } from '@/src/analysis/series/vectors';
import { ARMS } from '@/src/analysis/types';

const FINISH_WINDOW: TimeWindow = { startMs: 300, endMs: 500 };

/** Returns the elevation of the higher upper arm in the follow-through: 0 degrees down, 90 level, 180 up. */
export function measureFinish({ joints, timeline }: BodySeries, peakIndex: number): number {
  const range = findFrameRange(timeline, peakIndex, FINISH_WINDOW);
  const medianElevations = ARMS.map((arm) => {
    const shoulder = joints[`${arm}Shoulder`];
    const elbow = joints[`${arm}Elbow`];
    const elevations = mapFrameRange(range, (index) =>
      Math.atan2(Math.abs(elbow.x[index] - shoulder.x[index]), elbow.y[index] - shoulder.y[index]),
    );
    return computeMedian(elevations) * DEGREES_PER_RADIAN;
  });
  return computeMaximum(medianElevations);
}
