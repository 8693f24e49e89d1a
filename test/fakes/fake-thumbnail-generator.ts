import type { ThumbnailGenerator } from '@/src/services/thumbnail-generator';

import type { FakeFileStorage } from './fake-file-storage';

export function createFakeThumbnailGenerator(fileStorage: FakeFileStorage): ThumbnailGenerator {
  let thumbnailCount = 0;
  return {
    async createThumbnail() {
      const uri = fileStorage.createTemporaryUri(`thumbnail-${++thumbnailCount}.jpg`);
      fileStorage.temporaryFiles.set(uri, new Uint8Array(1));
      return uri;
    },
  };
}
