import type { ComponentType } from 'react';

import type { PickedVideo } from './video-picker';

export type CameraPermission = 'granted' | 'camera-denied' | 'microphone-denied';

export type CameraFacing = 'back' | 'front';

/** `unavailable` means that there was no preview image, or that the detector failed or timed out. */
export type FullBodyCheck = 'full-body' | 'no-full-body' | 'unavailable';

export interface RecordingRequest {
  maxDurationMs: number;
  maxByteCount: number;
  /** Aborting it ends the recording and keeps what was recorded. */
  stopSignal: AbortSignal;
  onStart(): void;
}

/** Controls one mounted preview. */
export interface CameraController {
  /** Never rejects. */
  checkFullBody(): Promise<FullBodyCheck>;
  /**
   * Records upright in the current orientation, which the caller has locked. Resolves when `stopSignal`, a limit
   * or a system interruption ends the recording, or to null when `stopSignal` is aborted before it starts.
   * The preview must stay mounted until then.
   */
  recordVideo(request: RecordingRequest): Promise<PickedVideo | null>;
}

export interface CameraPreviewProps {
  facing: CameraFacing;
  /** Can be called repeatedly, always with the same `controller`. */
  onReady(controller: CameraController): void;
  onError(): void;
}

export interface Camera {
  /** Reads the camera and microphone permissions without prompting. */
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  /** Fills its parent. */
  Preview: ComponentType<CameraPreviewProps>;
}
