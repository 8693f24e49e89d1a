import { findFirstIndex } from '@/src/analysis/binary-search';
import { getSampleTimeMs, getTrackId, type JointSamples } from '@/src/analysis/joint-samples';
import { createSeries, type FrameRange, type Series } from './series';

/** The frame interval at 8 fps. A longer interval means that frames are missing. */
const MAX_FRAME_INTERVAL_MS = 125;

export interface Timeline {
  /** Real time of each frame, ascending: video time divided by `slowMotionFactor`. */
  timesMs: Series;
  trackIds: Series;
  slowMotionFactor: number;
}

/** Inclusive offsets from a reference time. */
export interface TimeWindow {
  startMs: number;
  endMs: number;
}

export function readTimeline(samples: JointSamples, slowMotionFactor: number): Timeline {
  return {
    timesMs: createSeries(samples.frameCount, (index) => getSampleTimeMs(samples, index) / slowMotionFactor),
    trackIds: createSeries(samples.frameCount, (index) => getTrackId(samples, index)),
    slowMotionFactor,
  };
}

/** Returns the frames within `window` of the frame at `referenceIndex` that belong to the same track. */
export function findFrameRange(
  { timesMs, trackIds }: Timeline,
  referenceIndex: number,
  window: TimeWindow,
): FrameRange {
  const startMs = timesMs[referenceIndex] + window.startMs;
  const endMs = timesMs[referenceIndex] + window.endMs;
  const trackId = trackIds[referenceIndex];

  // Frames ascend in both track id and time.
  function findBoundaryIndex(isPastBoundary: (timeMs: number) => boolean): number {
    return findFirstIndex(timesMs.length, (index) =>
      trackIds[index] === trackId ? isPastBoundary(timesMs[index]) : trackIds[index] > trackId,
    );
  }
  return {
    startIndex: findBoundaryIndex((timeMs) => timeMs >= startMs),
    endIndex: findBoundaryIndex((timeMs) => timeMs > endMs),
  };
}

/** Returns true when the frame at `index` follows one of the same track within `MAX_FRAME_INTERVAL_MS`. */
export function isContiguousFrame({ timesMs, trackIds }: Timeline, index: number): boolean {
  return (
    trackIds[index] === trackIds[index - 1] && timesMs[index] - timesMs[index - 1] <= MAX_FRAME_INTERVAL_MS
  );
}
