import type { PhotoLibrary } from '@/src/services/photo-library';

export interface FakePhotoLibrary extends PhotoLibrary {
  /** The player's answer to the permission request. */
  isPermissionGranted: boolean;
  savedVideoUris: string[];
}

export function createFakePhotoLibrary(): FakePhotoLibrary {
  const library: FakePhotoLibrary = {
    isPermissionGranted: true,
    savedVideoUris: [],
    requestAddPermission: async () => library.isPermissionGranted,
    async saveVideo(videoUri) {
      library.savedVideoUris.push(videoUri);
    },
  };
  return library;
}
