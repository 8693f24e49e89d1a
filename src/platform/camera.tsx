import { Camera as ExpoCamera, CameraView, type PermissionResponse } from 'expo-camera';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StrokeMediaModule } from '@/modules/stroke-media';
import type { Camera, CameraPermission, CameraPreviewProps } from '@/src/services/camera';

import { ExpoCameraController } from './camera-controller';

export function createCamera(strokeMedia: StrokeMediaModule): Camera {
  function CameraPreview({ facing, onReady, onError }: CameraPreviewProps): ReactElement {
    const [controller] = useState(() => new ExpoCameraController(strokeMedia));
    const { containerRef, cameraRef } = controller;

    function handleCameraReady(): void {
      controller.handleCameraReady();
      onReady(controller);
    }

    return (
      <View ref={containerRef} collapsable={false} style={StyleSheet.absoluteFill}>
        <CameraView
          ref={cameraRef}
          mode="video"
          videoQuality="1080p"
          facing={facing}
          // iOS orients a recording by the device, which reports portrait while the system's rotation lock is on.
          responsiveOrientationWhenOrientationLocked
          onCameraReady={handleCameraReady}
          onMountError={onError}
          style={StyleSheet.absoluteFill}
        />
      </View>
    );
  }

  return {
    getPermission: async () =>
      combinePermissions(
        await ExpoCamera.getCameraPermissionsAsync(),
        await ExpoCamera.getMicrophonePermissionsAsync(),
      ),
    // Requests both even after a denial, because iOS lists a permission in Settings only once it was requested.
    requestPermission: async () =>
      combinePermissions(
        await ExpoCamera.requestCameraPermissionsAsync(),
        await ExpoCamera.requestMicrophonePermissionsAsync(),
      ),
    Preview: CameraPreview,
  };
}

function combinePermissions(camera: PermissionResponse, microphone: PermissionResponse): CameraPermission {
  if (!camera.granted) return 'camera-denied';
  return microphone.granted ? 'granted' : 'microphone-denied';
}
