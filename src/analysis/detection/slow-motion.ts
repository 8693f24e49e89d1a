import { computeRunningMedian } from '@/src/analysis/series/filters';
import { computeMaximum, computeQuantile } from '@/src/analysis/series/statistics';
import type { Timeline } from '@/src/analysis/series/timeline';
import { computeExtent, mapAxes } from '@/src/analysis/series/vectors';
import { computeSpeeds } from '@/src/analysis/series/velocity';
import { ARMS } from '@/src/analysis/types';
import { MIN_SWING_SPEED_TORSO_PER_SEC } from './candidates';
import type { WristMotion } from './wrist-motion';

/** A detector error persists for more frames in slow motion, so the filters are longer than detection's. */
const OUTLIER_RADIUS_MS = 100;
const SPEED_SMOOTHING_MS = 300;
/** The top speed is exceeded for this share of the clip, up to the duration of one forward swing. */
const TOP_SPEED_FRACTION = 0.01;
const MAX_TOP_SPEED_DURATION_MS = 250;
/** In real time, a wrist at its top speed crosses its whole path at least this often. */
const MIN_REAL_TIME_EXTENTS_PER_SEC = 1.5;
/** A whole swing spans more than this, and the hands of a waiting player usually span less. */
const MIN_SWING_EXTENT_TORSO = 1.5;

/** Returns true when a wrist covers a swing-sized path, but neither moves at the speed of a swing. */
export function isSlowMotion(motion: WristMotion, timeline: Timeline): boolean {
  const { timesMs } = timeline;
  const allFrames = { startIndex: 0, endIndex: timesMs.length };
  const durationMs = timesMs[timesMs.length - 1] - timesMs[0];
  const quantile = 1 - Math.min(TOP_SPEED_FRACTION, MAX_TOP_SPEED_DURATION_MS / durationMs);
  const paths = ARMS.map((arm) =>
    mapAxes(motion[arm].position, (axis) => computeRunningMedian(axis, timeline, OUTLIER_RADIUS_MS)),
  );

  const extentTorso = computeMaximum(paths.map((path) => computeExtent(path, allFrames)));
  const topSpeedTorsoPerSec = computeMaximum(
    paths.map((path) => computeQuantile(computeSpeeds(path, timeline, SPEED_SMOOTHING_MS), quantile)),
  );
  return (
    extentTorso >= MIN_SWING_EXTENT_TORSO &&
    topSpeedTorsoPerSec < MIN_SWING_SPEED_TORSO_PER_SEC &&
    topSpeedTorsoPerSec / extentTorso < MIN_REAL_TIME_EXTENTS_PER_SEC
  );
}
