import { computeRunningMedian } from '@/src/analysis/series/filters';
import type { FrameRange, Series } from '@/src/analysis/series/series';
import { computeMaximum, computeQuantile } from '@/src/analysis/series/statistics';
import type { Timeline } from '@/src/analysis/series/timeline';
import { computeExtent, mapAxes, type VectorSeries } from '@/src/analysis/series/vectors';
import { computeSpeeds } from '@/src/analysis/series/velocity';
import { ARMS } from '@/src/analysis/types';
import { MIN_SWING_SPEED_TORSO_PER_SEC } from './candidates';
import type { WristMotion } from './wrist-motion';

/** A detector error persists for more frames in slow motion, so this running median is longer than detection's. */
const OUTLIER_RADIUS_MS = 150;
/** Sections vote separately, because the detector errors of a long clip accumulate in its extremes. */
const MAX_SECTION_DURATION_MS = 20_000;
const TOP_SPEED_QUANTILE = 0.99;
/** In real time, a wrist at its top speed crosses its whole path at least this often. */
const MIN_REAL_TIME_EXTENTS_PER_SEC = 1.5;
/** A whole swing spans more than this, and the hands of a waiting player span less. */
const MIN_SWING_EXTENT_TORSO = 1.7;

interface WristPath {
  position: VectorSeries;
  speed: Series;
}

/** Each value is the larger one of the two wrists. */
interface SectionMotion {
  extentTorso: number;
  topSpeedTorsoPerSec: number;
}

/** Splits the clip into sections of equal frame count. */
function splitIntoSections({ timesMs }: Timeline): FrameRange[] {
  const frameCount = timesMs.length;
  if (frameCount === 0) return [];
  const sectionCount = Math.ceil((timesMs[frameCount - 1] - timesMs[0]) / MAX_SECTION_DURATION_MS);
  return Array.from({ length: sectionCount }, (_, index) => ({
    startIndex: Math.floor((index * frameCount) / sectionCount),
    endIndex: Math.floor(((index + 1) * frameCount) / sectionCount),
  }));
}

function measureSection(paths: WristPath[], range: FrameRange): SectionMotion {
  const topSpeeds = paths.map(({ speed }) =>
    computeQuantile(speed.subarray(range.startIndex, range.endIndex), TOP_SPEED_QUANTILE),
  );
  return {
    extentTorso: computeMaximum(paths.map(({ position }) => computeExtent(position, range))),
    topSpeedTorsoPerSec: computeMaximum(topSpeeds),
  };
}

function isSlowSection({ extentTorso, topSpeedTorsoPerSec }: SectionMotion): boolean {
  return (
    topSpeedTorsoPerSec < MIN_SWING_SPEED_TORSO_PER_SEC &&
    topSpeedTorsoPerSec / extentTorso < MIN_REAL_TIME_EXTENTS_PER_SEC
  );
}

/** Returns true when, in most sections with a swing-sized path, neither wrist moves at the speed of a swing. */
export function isSlowMotion(motion: WristMotion, timeline: Timeline): boolean {
  const paths = ARMS.map((arm) => {
    const position = mapAxes(motion[arm].position, (axis) =>
      computeRunningMedian(axis, timeline, OUTLIER_RADIUS_MS),
    );
    // The second median removes the brief speed of a jump, which the first one preserves.
    const speed = computeRunningMedian(computeSpeeds(position, timeline), timeline, OUTLIER_RADIUS_MS);
    return { position, speed };
  });
  const sections = splitIntoSections(timeline)
    .map((range) => measureSection(paths, range))
    .filter(({ extentTorso }) => extentTorso >= MIN_SWING_EXTENT_TORSO);
  return sections.filter(isSlowSection).length > sections.length / 2;
}
