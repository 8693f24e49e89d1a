import { useEffect, useState } from 'react';

import type { Swing } from '@/src/analysis/types';
import { findNearestSwing } from '@/src/overlay/timeline';

import type { PlaybackStore } from './playback-store';

export interface SwingLoop {
  /** Null while the loop is off. */
  loopedSwing: Swing | null;
  /** Turning the loop on plays the swing nearest to the playback position. */
  toggleLoop: () => void;
  /** Moves a playing loop to `swing`. Otherwise, pauses on its peak. */
  selectSwing: (swing: Swing) => void;
}

/** Repeats one of `swings`. A seek out of the looped swing moves the loop to the nearest swing. */
export function useSwingLoop(playback: PlaybackStore, swings: readonly Swing[]): SwingLoop {
  // A time rather than a swing, because re-grading replaces the swings.
  const [loopTimeMs, setLoopTimeMs] = useState<number | null>(null);
  const loopedSwing = loopTimeMs === null ? null : findNearestSwing(swings, loopTimeMs);

  useEffect(() => {
    playback.getState().setLoopRange(loopedSwing);
    if (!loopedSwing) return;
    return playback.subscribe(({ isPlaying, timeMs }) => {
      if (!isPlaying && (timeMs < loopedSwing.startMs || timeMs > loopedSwing.endMs)) setLoopTimeMs(timeMs);
    });
  }, [playback, loopedSwing]);

  function toggleLoop(): void {
    if (loopedSwing) return setLoopTimeMs(null);
    const { timeMs, setLoopRange, play } = playback.getState();
    setLoopRange(findNearestSwing(swings, timeMs));
    play();
    setLoopTimeMs(timeMs);
  }

  function selectSwing({ peakMs }: Swing): void {
    const { isPlaying, seekTo } = playback.getState();
    if (!loopedSwing || !isPlaying) seekTo(peakMs);
    if (loopedSwing) setLoopTimeMs(peakMs);
  }

  return { loopedSwing, toggleLoop, selectSwing };
}
