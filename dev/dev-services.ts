import type { Services } from '@/src/services/services';
import { createFakeAppLifecycle } from '@/test/fakes/fake-app-lifecycle';
import { createFakeOverlayRenderer } from '@/test/fakes/fake-overlay-renderer';
import { createFakePhotoLibrary } from '@/test/fakes/fake-photo-library';
import { createFakeScreenOrientation } from '@/test/fakes/fake-screen-orientation';

import { camera } from './camera/camera';
import { systemDialogs } from './dialogs/system-dialogs';
import { frameSource } from './media/frame-source';
import { poseEstimator } from './media/pose-estimator';
import { thumbnailGenerator } from './media/thumbnail-generator';
import { videoPicker } from './picker/video-picker';
import { shareSheet } from './share/share-sheet';
import { registerBlob } from './storage/blob-registry';
import { fileStorage } from './storage/file-storage';
import { keyValueStorage } from './storage/key-value-storage';

export const devServices: Services = {
  appLifecycle: createFakeAppLifecycle(),
  camera,
  fileStorage,
  frameSource,
  keyValueStorage,
  overlayRenderer: createFakeOverlayRenderer((uri, bytes) => registerBlob(new Blob([bytes.slice()]), uri)),
  photoLibrary: createFakePhotoLibrary(),
  poseEstimator,
  screenOrientation: createFakeScreenOrientation(),
  shareSheet,
  systemDialogs,
  thumbnailGenerator,
  videoPicker,
  generateUuid: () => crypto.randomUUID(),
};
