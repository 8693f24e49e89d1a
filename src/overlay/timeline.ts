import { getFrameSample, type SessionSamples } from '@/src/analysis/frame-samples';
import { findSampleIndex, getSampleTimeMs, type JointSamples } from '@/src/analysis/joint-samples';
import { clampValue, findMaxBy } from '@/src/analysis/series/statistics';
import type { Swing } from '@/src/analysis/types';

import { buildDisplayList, type DisplayListOptions } from './build-display-list';
import type { DisplayList, TimedDisplayList } from './primitives';

/** Limits how long a stale pose is drawn. The overlay stays continuous at frame rates down to 4 fps. */
const MAX_SAMPLE_DURATION_MS = 300;

type ReadoutOptions = Pick<DisplayListOptions, 'includeReadout'>;

/** Yields the skeleton and readout of every sample in ascending time, for export. `swings` ascend in time. */
export function* generateTimedDisplayLists(
  samples: SessionSamples,
  swings: readonly Swing[],
): Generator<TimedDisplayList> {
  // The swings in progress, so that no frame scans all of them.
  let startIndex = 0;
  let endIndex = 0;
  for (let frameIndex = 0; frameIndex < samples.frameCount; frameIndex++) {
    const startMs = getSampleTimeMs(samples, frameIndex);
    while (endIndex < swings.length && swings[endIndex].startMs <= startMs) endIndex++;
    while (startIndex < endIndex && swings[startIndex].endMs < startMs) startIndex++;
    const currentSwings = swings.slice(startIndex, endIndex);
    yield {
      startMs,
      endMs: getSampleEndMs(samples, frameIndex),
      primitives: buildFrameDisplayList(samples, currentSwings, frameIndex, { includeReadout: true }),
    };
  }
}

/** Returns the overlay at the playback position `timeMs`. It is empty where no sample is drawn. */
export function buildDisplayListAtTime(
  samples: SessionSamples,
  swings: readonly Swing[],
  timeMs: number,
  options: ReadoutOptions,
): DisplayList {
  const frameIndex = findDrawnFrameIndex(samples, timeMs);
  return frameIndex === null ? [] : buildFrameDisplayList(samples, swings, frameIndex, options);
}

/** Returns the index of the sample that is drawn at the playback position `timeMs`, or null. */
export function findDrawnFrameIndex(samples: JointSamples, timeMs: number): number | null {
  // Sample times are rounded, so the frame presented at 66.67 ms has the sample at 67 ms.
  const roundedTimeMs = Math.round(timeMs);
  const frameIndex = findSampleIndex(samples, roundedTimeMs);
  return frameIndex === -1 || roundedTimeMs >= getSampleEndMs(samples, frameIndex) ? null : frameIndex;
}

/** Returns the sample timestamp that is closest to `timeMs`. `samples` has at least one frame. */
export function findNearestSampleTimeMs(samples: JointSamples, timeMs: number): number {
  const previousIndex = Math.max(findSampleIndex(samples, timeMs), 0);
  const previousMs = getSampleTimeMs(samples, previousIndex);
  const nextMs = getSampleTimeMs(samples, Math.min(previousIndex + 1, samples.frameCount - 1));
  return timeMs - previousMs <= nextMs - timeMs ? previousMs : nextMs;
}

/** Returns the timestamp of the sample after (1) or before (-1) the one at `timeMs`, clamped to the video. */
export function findAdjacentSampleTimeMs(samples: JointSamples, timeMs: number, direction: 1 | -1): number {
  const frameIndex = findSampleIndex(samples, Math.round(timeMs)) + direction;
  return getSampleTimeMs(samples, clampValue(frameIndex, 0, samples.frameCount - 1));
}

/** Returns the indexes of the samples in the window of `swing`. */
export function getSwingFrameIndexes(samples: JointSamples, { startMs, endMs }: Swing): number[] {
  const firstIndex = findSampleIndex(samples, startMs - 1) + 1;
  const lastIndex = findSampleIndex(samples, endMs);
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, offset) => firstIndex + offset);
}

/** Returns the swing whose peak is closest to `timeMs`, or null when `swings` is empty. */
export function findNearestSwing(swings: readonly Swing[], timeMs: number): Swing | null {
  return findMaxBy(swings, ({ peakMs }) => -Math.abs(peakMs - timeMs));
}

/** Returns the non-excluded swing whose window contains `timeMs`. Of several, the one with the nearest peak. */
export function findSwingAtTime(swings: readonly Swing[], timeMs: number): Swing | null {
  const candidates = swings.filter(
    (swing) => swing.startMs <= timeMs && timeMs <= swing.endMs && !swing.excluded,
  );
  return findNearestSwing(candidates, timeMs);
}

/** A sample is drawn until the next sample, for at most `MAX_SAMPLE_DURATION_MS`. The result is exclusive. */
export function getSampleEndMs(samples: JointSamples, frameIndex: number): number {
  const expiryMs = getSampleTimeMs(samples, frameIndex) + MAX_SAMPLE_DURATION_MS;
  const isLastSample = frameIndex === samples.frameCount - 1;
  return isLastSample ? expiryMs : Math.min(expiryMs, getSampleTimeMs(samples, frameIndex + 1));
}

function buildFrameDisplayList(
  samples: SessionSamples,
  swings: readonly Swing[],
  frameIndex: number,
  { includeReadout }: ReadoutOptions,
): DisplayList {
  const sample = getFrameSample(samples, frameIndex);
  const swing = findSwingAtTime(swings, sample.tMs);
  return buildDisplayList(sample, { frameSize: samples.frameSize, swing, includeReadout });
}
