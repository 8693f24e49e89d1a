import { VideoSampleSink } from 'mediabunny';

import { registerBlob } from '@/dev/storage/blob-registry';
import { ServiceError } from '@/src/services/service-error';
import type { ThumbnailGenerator } from '@/src/services/thumbnail-generator';

import { drawFrame } from './decoded-frames';
import { openVideoTrack } from './video-track';

const MAX_THUMBNAIL_DIMENSION = 640;

function encodeJpeg(canvas: HTMLCanvasElement): Promise<Blob> {
  return new Promise((resolve, reject) => {
    canvas.toBlob((blob) => (blob ? resolve(blob) : reject(new Error('JPEG encoding failed'))), 'image/jpeg');
  });
}

export const thumbnailGenerator: ThumbnailGenerator = {
  async createThumbnail(videoUri, timeMs) {
    const track = await openVideoTrack(videoUri);
    try {
      const timestamp = Math.max(timeMs / 1000, await track.getFirstTimestamp());
      const videoSample = await new VideoSampleSink(track).getSample(timestamp);
      if (!videoSample) throw new Error(`The track has no frame at timestamp=${timestamp}`);
      const canvas = document.createElement('canvas');
      drawFrame(videoSample, canvas, MAX_THUMBNAIL_DIMENSION);
      videoSample.close();
      return registerBlob(await encodeJpeg(canvas));
    } catch (error) {
      throw new ServiceError('decoder-failed', `Cannot create a thumbnail at timeMs=${timeMs}`, {
        cause: error,
      });
    } finally {
      track.input.dispose();
    }
  },
};
