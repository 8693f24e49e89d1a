import type { Session } from '@/src/storage/session-schema';

/** Both native renderers scale a larger frame down to this short side, in pixels. */
const MAX_OUTPUT_SHORT_SIDE = 1080;
/** About 16 Mbit/s at 1080p and 30 fps, which is the bit rate of H.264 from a phone camera. */
const BITS_PER_PIXEL = 0.25;
/** Also applies when the container has no frame rate, and `fps` is 0. */
const MIN_ESTIMATED_FPS = 30;
const AUDIO_BITS_PER_SECOND = 256_000;

type VideoProperties = Pick<Session, 'width' | 'height' | 'fps' | 'durationMs'>;

/** Does not use the source's file size, because the output is re-encoded at the encoder's own bit rate. */
export function estimateOutputByteCount({ width, height, fps, durationMs }: VideoProperties): number {
  const scale = Math.min(1, MAX_OUTPUT_SHORT_SIDE / Math.min(width, height));
  const pixelsPerSecond = width * height * scale ** 2 * Math.max(fps, MIN_ESTIMATED_FPS);
  const bytesPerSecond = (pixelsPerSecond * BITS_PER_PIXEL + AUDIO_BITS_PER_SECOND) / 8;
  return Math.ceil((bytesPerSecond * durationMs) / 1000);
}

/** The free space that an export requires: the temporary MP4, and its copy in the photo library. */
export function estimateRequiredByteCount(video: VideoProperties): number {
  return 2 * estimateOutputByteCount(video);
}
