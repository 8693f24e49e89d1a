import { useEffect } from 'react';

import type {
  Camera,
  CameraController,
  CameraPermission,
  CameraPreviewProps,
  FullBodyCheck,
  RecordingRequest,
} from '@/src/services/camera';

export interface FakeCamera extends Camera {
  permission: CameraPermission;
  fullBodyCheck: FullBodyCheck;
  /** When false, a preview reports an error on mount. */
  isAvailable: boolean;
  controller: CameraController;
  /** Null while no preview is mounted. */
  previewProps: CameraPreviewProps | null;
  recordingRequests: RecordingRequest[];
  /** Ends the current recording, as the system does for a phone call. */
  interruptRecording(): void;
}

/** `createRecording` returns the temporary URI of a finished recording. The preview renders nothing. */
export function createFakeCamera(createRecording: () => Promise<string>): FakeCamera {
  function FakePreview({ facing, onReady, onError }: CameraPreviewProps) {
    useEffect(() => mountPreview({ facing, onReady, onError }), [facing, onReady, onError]);
    return null;
  }

  function mountPreview(props: CameraPreviewProps) {
    camera.previewProps = props;
    if (camera.isAvailable) props.onReady(camera.controller);
    else props.onError();
    return () => {
      camera.previewProps = null;
    };
  }

  const camera: FakeCamera = {
    permission: 'granted',
    fullBodyCheck: 'full-body',
    isAvailable: true,
    previewProps: null,
    recordingRequests: [],
    interruptRecording() {},
    getPermission: async () => camera.permission,
    requestPermission: async () => camera.permission,
    Preview: FakePreview,
    controller: {
      checkFullBody: async () => camera.fullBodyCheck,
      async recordVideo(request) {
        if (request.stopSignal.aborted) return null;
        camera.recordingRequests.push(request);
        request.onStart();
        await new Promise<void>((resolve) => {
          camera.interruptRecording = resolve;
          request.stopSignal.addEventListener('abort', () => resolve());
          setTimeout(resolve, request.maxDurationMs);
        });
        return { uri: await createRecording(), fileName: 'recording.mp4' };
      },
    },
  };
  return camera;
}
