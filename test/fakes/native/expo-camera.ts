import type { CameraViewProps } from 'expo-camera';
import { Component } from 'react';

export const Camera = {
  getCameraPermissionsAsync: jest.fn(),
  getMicrophonePermissionsAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  requestMicrophonePermissionsAsync: jest.fn(),
};

/** Emits no event by itself. A recording is pending until `stopRecording`. */
export class CameraView extends Component<CameraViewProps> {
  private resolveRecording?: (recording: { uri: string }) => void;

  recordAsync = jest.fn(
    () =>
      new Promise((resolve) => {
        this.resolveRecording = resolve;
      }),
  );
  stopRecording = jest.fn(() => this.resolveRecording?.({ uri: 'file:///cache/Camera/recording.mov' }));
  resumePreview = jest.fn(async () => {});

  override render() {
    return null;
  }
}
