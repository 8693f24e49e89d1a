import type { VideoPlayer, VideoPlayerStatus } from 'expo-video';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { JointSamples } from '@/src/analysis/joint-samples';
import { clamp } from '@/src/analysis/series/statistics';
import { findNearestSampleTimeMs } from '@/src/overlay/timeline';

/** Keeps the native conversion from seconds, which rounds down, from landing before a frame's timestamp. */
const SEEK_OFFSET_MS = 0.5;

export interface PlaybackState {
  status: 'loading' | 'ready' | 'failed';
  /** While paused, this is the timestamp of a sample, so that the skeleton belongs to the displayed frame. */
  timeMs: number;
  isPlaying: boolean;
  rate: number;
  /** Restarts from the beginning when `timeMs` is at the end. */
  play(): void;
  pause(): void;
  /** Pauses on the sample nearest to `timeMs`. A seek before the video has loaded is applied when it loads. */
  seekTo(timeMs: number): void;
  setRate(rate: number): void;
  /** Optimizes the player for the frequent seeks of a drag. */
  setScrubbing(isScrubbing: boolean): void;
  /** Returns the unsubscribe function, which is safe to call after the player has been released. */
  subscribeToPlayer(): () => void;
}

export type PlaybackStore = StoreApi<PlaybackState>;

export interface PlaybackTimeline {
  durationMs: number;
  /** Null when the samples are unreadable. Seeks are then only clamped to `durationMs`. */
  samples: JointSamples | null;
}

/** Creates the controller of one video. Components select from it, so a new frame re-renders no ancestor. */
export function createPlaybackStore(
  player: VideoPlayer,
  { durationMs, samples }: PlaybackTimeline,
): PlaybackStore {
  function snapTime(timeMs: number): number {
    return samples ? findNearestSampleTimeMs(samples, timeMs) : clamp(timeMs, 0, durationMs);
  }

  return createStore<PlaybackState>((set, get) => {
    let animationFrameId = 0;

    function pollPlayerTime(): void {
      animationFrameId = requestAnimationFrame(pollPlayerTime);
      set({ timeMs: player.currentTime * 1000 });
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
      else if (player.status !== 'loading') get().pause();
    }

    return {
      status: 'loading',
      timeMs: snapTime(0),
      isPlaying: false,
      rate: 1,

      play() {
        const { status, isPlaying, timeMs, rate, seekTo } = get();
        if (status !== 'ready' || isPlaying) return;
        if (timeMs >= snapTime(durationMs)) seekTo(0);
        set({ isPlaying: true });
        player.playbackRate = rate;
        player.play();
        animationFrameId = requestAnimationFrame(pollPlayerTime);
      },

      pause() {
        if (get().isPlaying) get().seekTo(player.currentTime * 1000);
      },

      seekTo(timeMs) {
        if (get().isPlaying) {
          cancelAnimationFrame(animationFrameId);
          player.pause();
        }
        set({ isPlaying: false, timeMs: snapTime(timeMs) });
        seekPlayer();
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
          player.addListener('playToEnd', () => get().pause()),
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
