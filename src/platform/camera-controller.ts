import type { CameraView } from 'expo-camera';
import { Paths } from 'expo-file-system';
import { createRef } from 'react';
import { findNodeHandle, Platform, type View } from 'react-native';

import type { StrokeMediaModule } from '@/modules/stroke-media';
import { hasFullBody } from '@/src/analysis/full-body';
import type { CameraController, FullBodyCheck, RecordingRequest } from '@/src/services/camera';
import type { PickedVideo } from '@/src/services/video-picker';

import { convertPoseResult } from './pose-estimator';

const CHECK_TIMEOUT_MS = 1500;
const REBIND_TIMEOUT_MS = 3000;
const STOP_RETRY_INTERVAL_MS = 500;
/** expo-camera declares `maxFileSize` as a 32-bit integer on Android. */
const MAX_FILE_BYTE_COUNT = 2 ** 31 - 1;

export class ExpoCameraController implements CameraController {
  readonly containerRef = createRef<View>();
  readonly cameraRef = createRef<CameraView>();
  private pendingCheck: Promise<FullBodyCheck> | null = null;
  private resolveRebind: (() => void) | null = null;

  constructor(private readonly strokeMedia: StrokeMediaModule) {}

  handleCameraReady(): void {
    this.resolveRebind?.();
  }

  /** Concurrent calls share one native call. */
  async checkFullBody(): Promise<FullBodyCheck> {
    this.pendingCheck ??= this.detectFullBody()
      .catch((): FullBodyCheck => 'unavailable')
      .finally(() => {
        this.pendingCheck = null;
      });
    return (await waitWithTimeout(this.pendingCheck, CHECK_TIMEOUT_MS)) ?? 'unavailable';
  }

  async recordVideo(request: RecordingRequest): Promise<PickedVideo | null> {
    const { maxDurationMs, maxByteCount, stopSignal, onStart } = request;
    const cameraView = this.cameraRef.current;
    if (!cameraView) throw new Error('recordVideo was called after the preview unmounted');

    // On iOS a check can attach an output to the capture session, which would end a starting recording.
    if (Platform.OS === 'ios') await this.checkFullBody();
    else await this.rebindCamera(cameraView);
    if (stopSignal.aborted) return null;

    // iOS starts asynchronously and ignores an earlier stop, so the stop repeats until the recording ends.
    let stopTimer: ReturnType<typeof setInterval> | undefined;
    const stopRecording = (): void => {
      cameraView.stopRecording();
      stopTimer = setInterval(() => cameraView.stopRecording(), STOP_RETRY_INTERVAL_MS);
    };
    stopSignal.addEventListener('abort', stopRecording);
    try {
      onStart();
      const recording = await cameraView.recordAsync({
        maxDuration: maxDurationMs / 1000,
        maxFileSize: Math.min(maxByteCount, MAX_FILE_BYTE_COUNT),
      });
      return recording ? { uri: recording.uri, fileName: Paths.basename(recording.uri) } : null;
    } finally {
      stopSignal.removeEventListener('abort', stopRecording);
      clearInterval(stopTimer);
    }
  }

  private async detectFullBody(): Promise<FullBodyCheck> {
    const viewTag = findNodeHandle(this.containerRef.current);
    const result = viewTag ? await this.strokeMedia.estimatePreviewPose(viewTag) : null;
    if (!result) return 'unavailable';
    return hasFullBody(convertPoseResult(result), result) ? 'full-body' : 'no-full-body';
  }

  /**
   * Android takes a recording's rotation from the display when the camera is bound, and `resumePreview` binds it
   * again. This precedes every recording, because a turn from one landscape to the other emits no event.
   */
  private async rebindCamera(cameraView: CameraView): Promise<void> {
    const cameraReady = new Promise<void>((resolve) => {
      this.resolveRebind = resolve;
    });
    await cameraView.resumePreview();
    await waitWithTimeout(cameraReady, REBIND_TIMEOUT_MS);
  }
}

/** Resolves to null when `promise` is still pending after `timeoutMs`. */
function waitWithTimeout<Value>(promise: Promise<Value>, timeoutMs: number): Promise<Value | null> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(null), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
