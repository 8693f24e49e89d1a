import { getThumbnailAsync } from 'expo-video-thumbnails';

import type { ThumbnailGenerator } from '@/src/services/thumbnail-generator';

import { wrapError } from './native-errors';
import { isStorageFullError } from './storage-errors';

const JPEG_QUALITY = 0.6;

export const thumbnailGenerator: ThumbnailGenerator = {
  async createThumbnail(videoUri, timeMs) {
    try {
      // `time` is an integer in native code. Android returns the nearest keyframe.
      const { uri } = await getThumbnailAsync(videoUri, { time: Math.round(timeMs), quality: JPEG_QUALITY });
      return uri;
    } catch (error) {
      throw wrapError(isStorageFullError(error) ? 'storage-full' : 'video-unreadable', error);
    }
  },
};
