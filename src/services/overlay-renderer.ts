import type { TimedDisplayList } from '@/src/overlay/primitives';

export interface RenderVideoRequest {
  videoUri: string;
  /** Must not exist yet. The caller deletes the file after every outcome. */
  outputUri: string;
  /** The skeleton and readout of each sample, in ascending time. Lazy, because a clip has up to 18,000. */
  displayLists: Iterable<TimedDisplayList>;
  /** Receives the completed fraction, from 0 to 1. */
  onProgress(fraction: number): void;
  signal: AbortSignal;
}

export interface OverlayRenderer {
  /** Writes an H.264 MP4. Rejects with a `ServiceError`, such as `storage-full` or `cancelled`. */
  renderVideo(request: RenderVideoRequest): Promise<void>;
}
