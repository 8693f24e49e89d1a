import { useStore } from 'zustand';

import { getFrameSample, type FrameSample, type SessionSamples } from '@/src/analysis/frame-samples';
import { findDrawnFrameIndex } from '@/src/overlay/timeline';

import type { PlaybackStore } from './playback-store';

/** Returns the sample of the displayed frame. Re-renders once per sample, not once per animation frame. */
export function useCurrentSample(playback: PlaybackStore, samples: SessionSamples): FrameSample | null {
  const frameIndex = useStore(playback, ({ timeMs }) => findDrawnFrameIndex(samples, timeMs));
  return frameIndex === null ? null : getFrameSample(samples, frameIndex);
}
