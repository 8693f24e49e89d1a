import type { Services } from '@/src/services/services';
import { generateSampleTrack } from '@/test/fixtures/sample-track';

import { createFakeAppLifecycle } from './fake-app-lifecycle';
import { createFakeCamera } from './fake-camera';
import { CAMERA_DIRECTORY, createFakeFileStorage } from './fake-file-storage';
import { createFakeFrameSource } from './fake-frame-source';
import { createFakeKeyValueStorage } from './fake-key-value-storage';
import { createFakeOverlayRenderer } from './fake-overlay-renderer';
import { createFakePhotoLibrary } from './fake-photo-library';
import { createFakePoseEstimator } from './fake-pose-estimator';
import { createFakeScreenOrientation } from './fake-screen-orientation';
import { createFakeShareSheet } from './fake-share-sheet';
import { createFakeSystemDialogs } from './fake-system-dialogs';
import { createFakeThumbnailGenerator } from './fake-thumbnail-generator';
import { createFakeVideoPicker } from './fake-video-picker';
import { createFakeVideos } from './fake-videos';

export type FakeServices = ReturnType<typeof createFakeServices>;

/** The state of one device. Passing the same object to a second launch simulates a relaunch. */
export function createFakeServices() {
  const fileStorage = createFakeFileStorage();
  const videos = createFakeVideos(fileStorage);
  let uuidCount = 0;
  return {
    appLifecycle: createFakeAppLifecycle(),
    camera: createFakeCamera(async () =>
      videos.createTemporaryVideo(generateSampleTrack(), CAMERA_DIRECTORY),
    ),
    fileStorage,
    frameSource: createFakeFrameSource(videos.getTrack),
    keyValueStorage: createFakeKeyValueStorage(),
    overlayRenderer: createFakeOverlayRenderer((uri, bytes) => fileStorage.temporaryFiles.set(uri, bytes)),
    photoLibrary: createFakePhotoLibrary(),
    poseEstimator: createFakePoseEstimator(videos.getTrack),
    screenOrientation: createFakeScreenOrientation(),
    shareSheet: createFakeShareSheet(),
    systemDialogs: createFakeSystemDialogs(),
    thumbnailGenerator: createFakeThumbnailGenerator(fileStorage),
    videoPicker: createFakeVideoPicker(videos),
    generateUuid: () => `00000000-0000-4000-8000-${String(++uuidCount).padStart(12, '0')}`,
  } satisfies Services;
}
