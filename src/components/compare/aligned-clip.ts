import type { SessionSamples } from '@/src/analysis/frame-samples';
import { getSampleTimeMs } from '@/src/analysis/joint-samples';
import type { SlowMotionFactor, Swing } from '@/src/analysis/types';
import type { PlaybackStore } from '@/src/components/video/playback-store';
import type { TimeRange } from '@/src/components/video/transport';
import { getSwingFrameIndexes } from '@/src/overlay/timeline';

/** Above this rate, iOS plays only some videos and skips their frames. */
const MAX_PLAYER_RATE = 2;
/** Multiples of real time. Android's lowest player rate is 0.1. */
const SHARED_RATES = [0.125, 0.25, 0.5, 1];
const MAX_RATE_COUNT = 3;

/** A video on the shared timeline, whose times are milliseconds of real time from the peak of `swing`. */
export interface AlignedClip {
  playback: PlaybackStore;
  samples: SessionSamples;
  swing: Swing;
  slowMotionFactor: SlowMotionFactor;
}

export function convertToVideoTime({ swing, slowMotionFactor }: AlignedClip, sharedTimeMs: number): number {
  return swing.peakMs + sharedTimeMs * slowMotionFactor;
}

function convertToSharedTime({ swing, slowMotionFactor }: AlignedClip, videoTimeMs: number): number {
  return (videoTimeMs - swing.peakMs) / slowMotionFactor;
}

export function readSharedTimeMs(clip: AlignedClip): number {
  return convertToSharedTime(clip, clip.playback.getState().readTimeMs());
}

export function hasRemainingFrames({ playback, samples }: AlignedClip): boolean {
  return playback.getState().readTimeMs() < getSampleTimeMs(samples, samples.frameCount - 1);
}

/** Returns the union of the swing windows. */
export function getSharedRange(clips: readonly AlignedClip[]): TimeRange {
  return {
    startMs: Math.min(...clips.map((clip) => convertToSharedTime(clip, clip.swing.startMs))),
    endMs: Math.max(...clips.map((clip) => convertToSharedTime(clip, clip.swing.endMs))),
  };
}

/** Returns the mean real time between the samples of the swing. */
export function getFrameIntervalMs({ samples, swing, slowMotionFactor }: AlignedClip): number {
  const timesMs = getSwingFrameIndexes(samples, swing).map((index) => getSampleTimeMs(samples, index));
  const intervalCount = timesMs.length - 1;
  return (timesMs[intervalCount] - timesMs[0]) / intervalCount / slowMotionFactor;
}

/** Returns the fastest rates, ascending, at which every clip's player stays within `MAX_PLAYER_RATE`. */
export function getSharedRates(clips: readonly Pick<AlignedClip, 'slowMotionFactor'>[]): number[] {
  return SHARED_RATES.filter((rate) =>
    clips.every(({ slowMotionFactor }) => rate * slowMotionFactor <= MAX_PLAYER_RATE),
  ).slice(-MAX_RATE_COUNT);
}
