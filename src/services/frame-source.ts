import type { Size } from '@/src/analysis/joints';

/** `width` and `height` are the upright dimensions, after rotation metadata is applied. */
export interface VideoInfo extends Size {
  durationMs: number;
  nominalFps: number;
  hasAudio: boolean;
}

export interface VideoFrame {
  /** In-memory handle for `PoseEstimator.estimate`, valid until the next read. */
  frameUri: string;
  /** Presentation timestamp in integer milliseconds, strictly increasing. */
  tMs: number;
}

export interface FrameReaderOptions {
  /** The first frame returned has `tMs >= startMs`. */
  startMs: number;
  /** A frame less than this after the previously returned frame is skipped. */
  minIntervalMs: number;
}

export interface FrameReader {
  /** Resolves to null at the end of the video. Rejects with a `ServiceError` when decoding fails. */
  readNextFrame(): Promise<VideoFrame | null>;
  /** Releases the decoder. Idempotent. */
  close(): Promise<void>;
}

export interface FrameSource {
  /** Rejects with a `ServiceError` when the file is not a readable video. */
  getVideoInfo(videoUri: string): Promise<VideoInfo>;
  openFrameReader(videoUri: string, options: FrameReaderOptions): Promise<FrameReader>;
}
