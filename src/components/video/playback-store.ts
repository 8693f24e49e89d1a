import type { VideoPlayer, VideoPlayerStatus } from 'expo-video';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { JointSamples } from '@/src/analysis/joint-samples';
import { clampValue } from '@/src/analysis/series/statistics';
import { findAdjacentSampleTimeMs, findNearestSampleTimeMs } from '@/src/overlay/timeline';

import type { TimeRange, TransportState } from './transport';

/** The native conversion from seconds rounds down, so a seek to an exact timestamp can select the previous frame. */
const SEEK_OFFSET_MS = 0.5;
/** The frame step of a video whose samples are unreadable. */
const DEFAULT_FRAME_DURATION_MS = 1000 / 30;

export interface PlaybackState extends TransportState {
  /** Returns the player's position now. During playback, `timeMs` is up to one animation frame older. */
  readTimeMs(): number;
  /** Repeats `range` during playback. Null plays to the end of the video. */
  setLoopRange(range: TimeRange | null): void;
  /** Returns the unsubscribe function, which is safe to call after the player has been released. */
  subscribeToPlayer(): () => void;
}

export type PlaybackStore = StoreApi<PlaybackState>;

export interface PlaybackTimeline {
  durationMs: number;
  /** Null when the samples are unreadable. Seeks are then only clamped to `durationMs`. */
  samples: JointSamples | null;
}

/**
 * Creates the controller of one video. Components select from it, so a new frame re-renders no ancestor.
 * While paused, `timeMs` is the timestamp of a sample, so that the skeleton belongs to the displayed frame.
 */
export function createPlaybackStore(
  player: VideoPlayer,
  { durationMs, samples }: PlaybackTimeline,
): PlaybackStore {
  function snapTime(timeMs: number): number {
    return samples ? findNearestSampleTimeMs(samples, timeMs) : clampValue(timeMs, 0, durationMs);
  }

  return createStore<PlaybackState>((set, get) => {
    let animationFrameId = 0;
    let loopRange: TimeRange | null = null;

    function pollPlayerTime(): void {
      animationFrameId = requestAnimationFrame(pollPlayerTime);
      const previousTimeMs = get().timeMs;
      const timeMs = get().readTimeMs();
      set({ timeMs });
      // Only the crossing restarts the loop, because the player can report its old position until a seek ends.
      if (loopRange && previousTimeMs < loopRange.endMs && timeMs >= loopRange.endMs) restartLoop(loopRange);
    }

    function restartLoop({ startMs }: TimeRange): void {
      player.currentTime = (startMs + SEEK_OFFSET_MS) / 1000;
      // iOS pauses at the end of the video.
      player.play();
    }

    function isOutsideRange({ startMs, endMs }: TimeRange): boolean {
      const timeMs = get().readTimeMs();
      return timeMs < snapTime(startMs) || timeMs >= endMs;
    }

    function seekPlayer(): void {
      if (get().status === 'ready') player.currentTime = (get().timeMs + SEEK_OFFSET_MS) / 1000;
    }

    /** Ignores `loading` and `idle`, which Android also reports during each seek and at the end. */
    function handleStatus(playerStatus: VideoPlayerStatus): void {
      if (playerStatus === 'error') {
        cancelAnimationFrame(animationFrameId);
        set({ status: 'failed', isPlaying: false });
      } else if (playerStatus === 'readyToPlay' && get().status === 'loading') {
        set({ status: 'ready' });
        seekPlayer();
      }
    }

    /** The system can stop the player (a phone call) or start it (a headset button). */
    function handlePlayingChange(isPlayerPlaying: boolean): void {
      if (isPlayerPlaying === get().isPlaying) return;
      if (isPlayerPlaying) player.pause();
      else if (loopRange && isOutsideRange(loopRange)) restartLoop(loopRange);
      else if (!player.playing && player.status !== 'loading') get().pause();
    }

    function handlePlayToEnd(): void {
      if (loopRange && get().isPlaying) restartLoop(loopRange);
      else get().pause();
    }

    return {
      status: 'loading',
      timeMs: snapTime(0),
      isPlaying: false,
      rate: 1,

      play() {
        const { status, isPlaying, timeMs, rate, seekTo } = get();
        if (status !== 'ready' || isPlaying) return;
        if (loopRange && isOutsideRange(loopRange)) seekTo(loopRange.startMs);
        else if (timeMs >= snapTime(durationMs)) seekTo(0);
        set({ isPlaying: true });
        player.playbackRate = rate;
        player.play();
        animationFrameId = requestAnimationFrame(pollPlayerTime);
      },

      pause() {
        if (get().isPlaying) get().seekTo(get().readTimeMs());
      },

      seekTo(timeMs) {
        if (get().isPlaying) {
          cancelAnimationFrame(animationFrameId);
          player.pause();
        }
        set({ isPlaying: false, timeMs: snapTime(timeMs) });
        seekPlayer();
      },

      stepFrame(direction) {
        const { timeMs, seekTo } = get();
        seekTo(
          samples
            ? findAdjacentSampleTimeMs(samples, timeMs, direction)
            : timeMs + direction * DEFAULT_FRAME_DURATION_MS,
        );
      },

      readTimeMs: () => (get().isPlaying ? player.currentTime * 1000 : get().timeMs),

      setLoopRange(range) {
        loopRange = range;
        if (range && get().isPlaying && isOutsideRange(range)) restartLoop(range);
      },

      setRate(rate) {
        set({ rate });
        // On iOS, assigning `playbackRate` starts a paused player.
        if (get().isPlaying) player.playbackRate = rate;
      },

      setScrubbing(isScrubbing) {
        get().pause();
        player.scrubbingModeOptions = { scrubbingModeEnabled: isScrubbing };
        // In scrubbing mode, iOS drops a seek to the last target of the previous drag.
        if (!isScrubbing) seekPlayer();
      },

      subscribeToPlayer() {
        const subscriptions = [
          player.addListener('statusChange', ({ status }) => handleStatus(status)),
          player.addListener('playingChange', ({ isPlaying }) => handlePlayingChange(isPlaying)),
          player.addListener('playToEnd', handlePlayToEnd),
        ];
        handleStatus(player.status);
        return () => {
          cancelAnimationFrame(animationFrameId);
          for (const subscription of subscriptions) subscription.remove();
        };
      },
    };
  });
}
