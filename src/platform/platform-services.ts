import { randomUUID } from 'expo-crypto';

import { StrokeMedia } from '@/modules/stroke-media';
import type { Services } from '@/src/services/services';

import { appLifecycle } from './app-lifecycle';
import { createCamera } from './camera';
import { createFileStorage } from './file-storage';
import { createFrameSource } from './frame-source';
import { keyValueStorage } from './key-value-storage';
import { createOverlayRenderer } from './overlay-renderer';
import { photoLibrary } from './photo-library';
import { createPoseEstimator } from './pose-estimator';
import { screenOrientation } from './screen-orientation';
import { shareSheet } from './share-sheet';
import { systemDialogs } from './system-dialogs';
import { thumbnailGenerator } from './thumbnail-generator';
import { videoPicker } from './video-picker';

export const platformServices: Services = {
  appLifecycle,
  camera: createCamera(StrokeMedia),
  fileStorage: createFileStorage(StrokeMedia),
  frameSource: createFrameSource(StrokeMedia),
  keyValueStorage,
  overlayRenderer: createOverlayRenderer(StrokeMedia),
  photoLibrary,
  poseEstimator: createPoseEstimator(StrokeMedia),
  screenOrientation,
  shareSheet,
  systemDialogs,
  thumbnailGenerator,
  videoPicker,
  generateUuid: randomUUID,
};
