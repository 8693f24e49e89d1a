import { computeRunningMedian } from '@/src/analysis/series/filters';
import { filterFrameRange, type FrameRange, type Series } from '@/src/analysis/series/series';
import { computeMaximum, computeMedian, computeQuantile } from '@/src/analysis/series/statistics';
import type { Timeline } from '@/src/analysis/series/timeline';
import { computeExtent, type VectorSeries } from '@/src/analysis/series/vectors';
import { computeSpeeds } from '@/src/analysis/series/velocity';
import { createRecordInStages, type Stages } from '@/src/analysis/stages';
import { ARMS } from '@/src/analysis/types';
import { findSlowedRange } from './speed-ramp';
import type { WristMotion } from './wrist-motion';

/** A detector error persists for more frames in slow motion, so this running median is longer than detection's. */
const OUTLIER_RADIUS_MS = 150;
/** A stroke that is slowed 4 times does not fit in a shorter range. */
const MIN_SLOWED_DURATION_MS = 3000;
/** Sections vote separately, because the detector errors of a long clip accumulate in its extremes. */
const MAX_SECTION_DURATION_MS = 20_000;
const TOP_SPEED_QUANTILE = 0.99;
/** A whole swing spans more than this, and the hands of an idle player span less. */
const MIN_SWING_EXTENT_TORSO = 1.7;
/** In slow motion, a wrist at its top speed crosses its whole path at most this often. */
const MAX_SLOW_EXTENTS_PER_SEC = 2;
/** A cycle of 3.4 s. Even a low-speed stroke leaves the ready position and returns to it sooner. */
const MAX_SLOW_FREQUENCY_RAD_PER_SEC = 1.85;
/** Below this share of their top speed the wrists are at rest, which looks the same at every video speed. */
const MIN_MOVING_SPEED_SHARE = 0.07;

interface WristPath {
  position: VectorSeries;
  speed: Series;
}

/** Splits `range` into sections of equal frame count. */
function splitIntoSections({ startIndex, endIndex }: FrameRange, durationMs: number): FrameRange[] {
  const frameCount = endIndex - startIndex;
  const sectionCount = Math.ceil(durationMs / MAX_SECTION_DURATION_MS);
  return Array.from({ length: sectionCount }, (_, index) => ({
    startIndex: startIndex + Math.floor((index * frameCount) / sectionCount),
    endIndex: startIndex + Math.floor(((index + 1) * frameCount) / sectionCount),
  }));
}

function computeLargestExtent(paths: WristPath[], range: FrameRange): number {
  return computeMaximum(paths.map(({ position }) => computeExtent(position, range)));
}

function computeTopSpeed(paths: WristPath[], { startIndex, endIndex }: FrameRange): number {
  return computeMaximum(
    paths.map(({ speed }) => computeQuantile(speed.subarray(startIndex, endIndex), TOP_SPEED_QUANTILE)),
  );
}

/** Returns the wrists' mean speed divided by their mean distance from their median positions. */
function computeAngularFrequency(paths: WristPath[], frameIndexes: number[]): number {
  let speedSum = 0;
  let distanceSum = 0;
  for (const { position, speed } of paths) {
    const medianX = computeMedian(frameIndexes.map((index) => position.x[index]));
    const medianY = computeMedian(frameIndexes.map((index) => position.y[index]));
    for (const index of frameIndexes) {
      if (Number.isNaN(speed[index])) continue;
      speedSum += speed[index];
      distanceSum += Math.hypot(position.x[index] - medianX, position.y[index] - medianY);
    }
  }
  return speedSum / distanceSum;
}

function isSlowSection(paths: WristPath[], section: FrameRange): boolean {
  const topSpeed = computeTopSpeed(paths, section);
  if (topSpeed / computeLargestExtent(paths, section) > MAX_SLOW_EXTENTS_PER_SEC) return false;
  const minSpeed = MIN_MOVING_SPEED_SHARE * topSpeed;
  const movingFrames = filterFrameRange(section, (index) =>
    paths.some(({ speed }) => speed[index] >= minSpeed),
  );
  return computeAngularFrequency(paths, movingFrames) < MAX_SLOW_FREQUENCY_RAD_PER_SEC;
}

/** Returns true when most sections of `range` that have a swing-sized path are slow. */
function isSlowRange(paths: WristPath[], { timesMs }: Timeline, range: FrameRange): boolean {
  if (range.startIndex === range.endIndex) return false;
  const durationMs = timesMs[range.endIndex - 1] - timesMs[range.startIndex];
  if (durationMs < MIN_SLOWED_DURATION_MS) return false;
  const sections = splitIntoSections(range, durationMs).filter(
    (section) => computeLargestExtent(paths, section) >= MIN_SWING_EXTENT_TORSO,
  );
  return sections.filter((section) => isSlowSection(paths, section)).length > sections.length / 2;
}

/** Returns true when the motion is swing-sized but slow, in the whole clip or between its speed ramps. */
export function* isSlowMotion(motion: WristMotion, timeline: Timeline): Stages<boolean> {
  const paths: WristPath[] = [];
  for (const arm of ARMS) {
    const position = yield* createRecordInStages(['x', 'y'], (axis) =>
      computeRunningMedian(motion[arm].position[axis], timeline, OUTLIER_RADIUS_MS),
    );
    const unfilteredSpeed = computeSpeeds(position, timeline);
    yield;

    // The second median removes the brief speed of a jump, which the first one preserves.
    const speed = computeRunningMedian(unfilteredSpeed, timeline, OUTLIER_RADIUS_MS);
    paths.push({ position, speed });
    yield;
  }
  const clipRange = { startIndex: 0, endIndex: timeline.timesMs.length };
  return [clipRange, findSlowedRange(timeline)].some((range) => isSlowRange(paths, timeline, range));
}
