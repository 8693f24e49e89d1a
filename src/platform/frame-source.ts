import type { StrokeMediaModule } from '@/modules/stroke-media';
import type { FrameSource } from '@/src/services/frame-source';

import { convertStrokeMediaError } from './native-errors';

/** Replaces an unknown frame rate. Frame times come from the decoder and do not depend on it. */
const DEFAULT_NOMINAL_FPS = 30;

export function createFrameSource(strokeMedia: StrokeMediaModule): FrameSource {
  return {
    async getVideoInfo(videoUri) {
      try {
        const videoInfo = await strokeMedia.getVideoInfo(videoUri);
        return { ...videoInfo, nominalFps: videoInfo.nominalFps || DEFAULT_NOMINAL_FPS };
      } catch (error) {
        throw convertStrokeMediaError(error, 'video-unreadable');
      }
    },

    async openFrameReader(videoUri, { startMs, minIntervalMs }) {
      // Timestamps are integers, so rounding both limits up selects the same frames.
      const readerId = await strokeMedia
        .openFrameReader(videoUri, Math.ceil(startMs), Math.max(1, Math.ceil(minIntervalMs)))
        .catch(throwDecoderError);
      return {
        readNextFrame: () => strokeMedia.readNextFrame(readerId).catch(throwDecoderError),
        close: () => strokeMedia.closeFrameReader(readerId),
      };
    },
  };
}

function throwDecoderError(error: unknown): never {
  throw convertStrokeMediaError(error, 'decoder-failed');
}
