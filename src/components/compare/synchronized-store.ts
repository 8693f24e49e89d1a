import { createStore, type StoreApi } from 'zustand/vanilla';

import { clampValue } from '@/src/analysis/series/statistics';
import type { TransportState } from '@/src/components/video/transport';

import {
  convertToVideoTime,
  getFrameIntervalMs,
  getSharedRange,
  getSharedRates,
  hasRemainingFrames,
  readSharedTimeMs,
  type AlignedClip,
} from './aligned-clip';

/** Half a frame at 60 fps. A clip that leads by more plays at `CORRECTION_RATE_FACTOR` until its lead is 0. */
const LEAD_TOLERANCE_MS = 8;
const CORRECTION_RATE_FACTOR = 0.8;
/** A clip that leads by more pauses until its lead is within `LEAD_TOLERANCE_MS`. */
const MAX_LEAD_MS = 60;

export interface SynchronizedState extends TransportState {
  /** Pauses `clips` at their peaks and subscribes to their status. Returns the function that detaches them. */
  attachClips(clips: readonly AlignedClip[]): () => void;
}

/**
 * Controls several videos as one. `timeMs` is real time from the peak, and `rate` is a multiple of real time.
 * `timeMs` is the minimum of the clip times. Drift is corrected by rate, because an exact seek stalls playback.
 */
export function createSynchronizedStore(initialClips: readonly AlignedClip[]): StoreApi<SynchronizedState> {
  return createStore<SynchronizedState>((set, get) => {
    let clips = initialClips;
    let animationFrameId = 0;

    function synchronizeClips(): void {
      const activeClips = clips.filter(hasRemainingFrames);
      const clipTimesMs = activeClips.map(readSharedTimeMs);
      const { endMs } = getSharedRange(clips);
      const timeMs = Math.min(...clipTimesMs, endMs);
      if (timeMs === endMs) return get().seekTo(endMs);

      animationFrameId = requestAnimationFrame(synchronizeClips);
      set({ timeMs });
      activeClips.forEach((clip, index) => correctLead(clip, clipTimesMs[index] - timeMs, get().rate));
    }

    function updateStatus(): void {
      const status = combineStatuses(clips);
      if (status === get().status) return;
      set({ status });
      get().pause();
    }

    return {
      status: 'loading',
      timeMs: 0,
      isPlaying: false,
      rate: Math.max(...getSharedRates(clips)),

      play() {
        const { status, isPlaying, timeMs, seekTo } = get();
        if (status !== 'ready' || isPlaying) return;
        const { startMs, endMs } = getSharedRange(clips);
        // The clips open at the peak, from where Play shows the whole swing.
        if (timeMs === 0 || timeMs >= endMs) seekTo(startMs);
        set({ isPlaying: true });
        synchronizeClips();
      },

      pause() {
        if (get().isPlaying) get().seekTo(get().timeMs);
      },

      seekTo(requestedTimeMs) {
        cancelAnimationFrame(animationFrameId);
        const { startMs, endMs } = getSharedRange(clips);
        const timeMs = clampValue(requestedTimeMs, startMs, endMs);
        set({ isPlaying: false, timeMs });
        for (const clip of clips) clip.playback.getState().seekTo(convertToVideoTime(clip, timeMs));
      },

      stepFrame(direction) {
        const stepMs = Math.min(...clips.map(getFrameIntervalMs));
        get().seekTo((Math.round(get().timeMs / stepMs) + direction) * stepMs);
      },

      setRate: (rate) => set({ rate }),

      setScrubbing(isScrubbing) {
        get().pause();
        for (const { playback } of clips) playback.getState().setScrubbing(isScrubbing);
      },

      attachClips(nextClips) {
        clips = nextClips;
        const unsubscribeFunctions = clips.map(({ playback }) => playback.subscribe(updateStatus));
        get().seekTo(0);
        updateStatus();
        return () => {
          cancelAnimationFrame(animationFrameId);
          for (const unsubscribe of unsubscribeFunctions) unsubscribe();
        };
      },
    };
  });
}

/** A clip whose video starts inside the swing also leads, so it stays on its first frame until `timeMs` reaches it. */
function correctLead({ playback, slowMotionFactor }: AlignedClip, leadMs: number, sharedRate: number): void {
  const { isPlaying, rate, play, pause, setRate } = playback.getState();
  const fullRate = sharedRate * slowMotionFactor;
  const toleranceMs = isPlaying && rate < fullRate ? 0 : LEAD_TOLERANCE_MS;
  const nextRate = leadMs > toleranceMs ? fullRate * CORRECTION_RATE_FACTOR : fullRate;
  if (nextRate !== rate) setRate(nextRate);

  if (leadMs > MAX_LEAD_MS) pause();
  else if (leadMs <= LEAD_TOLERANCE_MS) play();
}

function combineStatuses(clips: readonly AlignedClip[]): TransportState['status'] {
  const statuses = clips.map(({ playback }) => playback.getState().status);
  if (statuses.includes('failed')) return 'failed';
  return statuses.includes('loading') ? 'loading' : 'ready';
}
