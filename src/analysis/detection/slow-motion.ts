import { computeQuantile } from '@/src/analysis/series/statistics';
import type { Timeline } from '@/src/analysis/series/timeline';
import { computeExtent } from '@/src/analysis/series/vectors';
import { computeSpeeds } from '@/src/analysis/series/velocity';
import { ARMS } from '@/src/analysis/types';
import { MIN_WRIST_TRAVEL_TORSO } from './candidates';
import type { WristMotion } from './wrist-motion';

/** Long enough that a one-frame detector error does not look like a fast swing. */
const SMOOTHING_MS = 300;
const TOP_SPEED_QUANTILE = 0.99;
/** In real time, a wrist at its top speed crosses its whole path at least this often. */
const MIN_REAL_TIME_EXTENTS_PER_SEC = 1.5;

/** Returns true when a wrist covers a swing-sized path, but none covers it at the speed of a swing. */
export function isSlowMotion(motion: WristMotion, timeline: Timeline): boolean {
  const allFrames = { startIndex: 0, endIndex: timeline.timesMs.length };
  const extentsPerSec = ARMS.flatMap((arm) => {
    const { position } = motion[arm];
    const extentTorso = computeExtent(position, allFrames);
    const topSpeed = computeQuantile(computeSpeeds(position, timeline, SMOOTHING_MS), TOP_SPEED_QUANTILE);
    return extentTorso >= MIN_WRIST_TRAVEL_TORSO ? [topSpeed / extentTorso] : [];
  });
  return extentsPerSec.length > 0 && extentsPerSec.every((rate) => rate < MIN_REAL_TIME_EXTENTS_PER_SEC);
}
