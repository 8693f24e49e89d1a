import type { AppLifecycle } from './app-lifecycle';
import type { Camera } from './camera';
import type { FileStorage } from './file-storage';
import type { FrameSource } from './frame-source';
import type { KeyValueStorage } from './key-value-storage';
import type { OverlayRenderer } from './overlay-renderer';
import type { PhotoLibrary } from './photo-library';
import type { PoseEstimator } from './pose-estimator';
import type { ScreenOrientation } from './screen-orientation';
import type { ShareSheet } from './share-sheet';
import type { SystemDialogs } from './system-dialogs';
import type { ThumbnailGenerator } from './thumbnail-generator';
import type { VideoPicker } from './video-picker';

/** Every device capability that the app uses. An entry point passes one implementation to `AppRoot`. */
export interface Services {
  appLifecycle: AppLifecycle;
  camera: Camera;
  fileStorage: FileStorage;
  frameSource: FrameSource;
  keyValueStorage: KeyValueStorage;
  overlayRenderer: OverlayRenderer;
  photoLibrary: PhotoLibrary;
  poseEstimator: PoseEstimator;
  screenOrientation: ScreenOrientation;
  shareSheet: ShareSheet;
  systemDialogs: SystemDialogs;
  thumbnailGenerator: ThumbnailGenerator;
  videoPicker: VideoPicker;
  generateUuid(): string;
}
