import type { StoreApi } from 'zustand/vanilla';

export interface TimeRange {
  startMs: number;
  endMs: number;
}

/** The state and actions that the playback controls use, for one video or for synchronized videos. */
export interface TransportState {
  status: 'loading' | 'ready' | 'failed';
  timeMs: number;
  isPlaying: boolean;
  rate: number;
  /** Restarts from the beginning when `timeMs` is at the end. */
  play(): void;
  pause(): void;
  /** Pauses on the sample nearest to `timeMs`. A seek before the video has loaded is applied when it loads. */
  seekTo(timeMs: number): void;
  /** Pauses on the next (1) or the previous (-1) sample. */
  stepFrame(direction: 1 | -1): void;
  setRate(rate: number): void;
  /** Optimizes the player for the frequent seeks of a drag. */
  setScrubbing(isScrubbing: boolean): void;
}

export type TransportStore = Omit<StoreApi<TransportState>, 'setState'>;
