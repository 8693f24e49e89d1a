import { render, screen } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { Platform } from 'react-native';

import { createNativeError } from '@/test/fakes/native/native-error';
import { encodeMediaPipePose, encodeVisionPose } from '@/test/fakes/native/pose-values';
import { mapJointNames } from '@/test/fixtures/person';

import { createCamera } from './camera';

jest.mock('expo-camera', () => jest.requireActual('@/test/fakes/native/expo-camera'));
jest.useFakeTimers();

const VIEW_TAG = 42;
const FRAME_SIZE = { width: 1080, height: 1920 };
const encodePose = Platform.OS === 'ios' ? encodeVisionPose : encodeMediaPipePose;
const fullBodyPose = encodePose(
  mapJointNames((_name, index) => ({ x: 500 + index, y: 100 * index, conf: 0.9 })),
  FRAME_SIZE,
);

// The test renderer assigns no native tags.
jest.spyOn(jest.requireActual('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => VIEW_TAG);

function renderPreview() {
  const estimatePreviewPose = jest.fn().mockResolvedValue(null);
  const { Preview } = createCamera({ estimatePreviewPose });
  const onReady = jest.fn();
  render(<Preview facing="front" onReady={onReady} onError={jest.fn()} />);
  const cameraView = screen.UNSAFE_getByType(CameraView).instance;
  cameraView.props.onCameraReady();
  const [controller] = onReady.mock.lastCall;

  function requestRecording(maxByteCount = 1e9) {
    const stopController = new AbortController();
    const request = { maxDurationMs: 300_000, maxByteCount, stopSignal: stopController.signal, onStart() {} };
    return { recording: controller.recordVideo(request), stopRecording: () => stopController.abort() };
  }

  async function startRecording(maxByteCount?: number) {
    const result = requestRecording(maxByteCount);
    cameraView.props.onCameraReady();
    await jest.advanceTimersByTimeAsync(0);
    return result;
  }
  return { cameraView, controller, estimatePreviewPose, requestRecording, startRecording };
}

describe.each([
  ['getPermission', Camera.getCameraPermissionsAsync, Camera.getMicrophonePermissionsAsync],
  ['requestPermission', Camera.requestCameraPermissionsAsync, Camera.requestMicrophonePermissionsAsync],
])('%s', (methodName, cameraMock, microphoneMock) => {
  test.each([
    [true, true, 'granted'],
    [false, true, 'camera-denied'],
    [false, false, 'camera-denied'],
    [true, false, 'microphone-denied'],
  ])('maps camera=%s and microphone=%s to %s', async (isCameraGranted, isMicrophoneGranted, expected) => {
    cameraMock.mockResolvedValue({ granted: isCameraGranted });
    microphoneMock.mockResolvedValue({ granted: isMicrophoneGranted });

    expect(await createCamera({})[methodName]()).toBe(expected);
  });
});

test('configures video that follows the physical orientation', () => {
  const { cameraView } = renderPreview();

  expect(cameraView.props).toMatchObject({
    mode: 'video',
    facing: 'front',
    responsiveOrientationWhenOrientationLocked: true,
  });
});

describe('checkFullBody', () => {
  test.each([
    ['full-body', { ...FRAME_SIZE, poses: [fullBodyPose] }],
    ['no-full-body', { ...FRAME_SIZE, poses: [] }],
    ['unavailable', null],
  ])('resolves to %s', async (expected, poseResult) => {
    const { controller, estimatePreviewPose } = renderPreview();
    estimatePreviewPose.mockResolvedValue(poseResult);

    expect(await controller.checkFullBody()).toBe(expected);
  });

  test('shares one native call between concurrent checks', async () => {
    const { controller, estimatePreviewPose } = renderPreview();

    await Promise.all([controller.checkFullBody(), controller.checkFullBody()]);

    expect(estimatePreviewPose.mock.calls).toEqual([[VIEW_TAG]]);
  });
});

describe('recordVideo', () => {
  test('resolves to the file after a stop', async () => {
    const { recording, stopRecording } = await renderPreview().startRecording();

    stopRecording();

    expect(await recording).toEqual({ uri: 'file:///cache/Camera/recording.mov', fileName: 'recording.mov' });
  });

  test('passes the duration in seconds and the size as a 32-bit integer', async () => {
    const { cameraView, startRecording } = renderPreview();

    await startRecording(20e9);

    expect(cameraView.recordAsync).toHaveBeenCalledWith({ maxDuration: 300, maxFileSize: 2_147_483_647 });
  });

  test('waits for the pose check on iOS, and for the rebound camera on Android', async () => {
    const { cameraView, estimatePreviewPose, requestRecording } = renderPreview();
    if (Platform.OS === 'ios') {
      estimatePreviewPose.mockReturnValue(new Promise((resolve) => setTimeout(resolve, 800, null)));
    } else {
      cameraView.resumePreview.mockImplementation(async () =>
        setTimeout(cameraView.props.onCameraReady, 800),
      );
    }
    requestRecording();

    await jest.advanceTimersByTimeAsync(799);
    expect(cameraView.recordAsync).not.toHaveBeenCalled();

    await jest.advanceTimersByTimeAsync(1);
    expect(cameraView.recordAsync).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['rejects', () => Promise.reject(createNativeError('ERR_POSE_FAILED'))],
    ['never settles', () => new Promise(() => {})],
  ])('starts within 1.5 s when the pose check %s', async (_behavior, estimatePose) => {
    const { cameraView, estimatePreviewPose, startRecording } = renderPreview();
    estimatePreviewPose.mockImplementation(estimatePose);

    await startRecording();
    await jest.advanceTimersByTimeAsync(1500);

    expect(cameraView.recordAsync).toHaveBeenCalledTimes(1);
  });

  test('records nothing when it is stopped during preparation', async () => {
    const { cameraView, requestRecording } = renderPreview();
    const { recording, stopRecording } = requestRecording();

    stopRecording();
    cameraView.props.onCameraReady();

    expect(await recording).toBeNull();
    expect(cameraView.recordAsync).not.toHaveBeenCalled();
  });

  test('repeats an ignored stop until the recording ends', async () => {
    const { cameraView, startRecording } = renderPreview();
    cameraView.stopRecording.mockImplementationOnce(() => {});
    const { stopRecording } = await startRecording();

    stopRecording();
    await jest.advanceTimersByTimeAsync(5000);

    expect(cameraView.stopRecording).toHaveBeenCalledTimes(2);
  });
});
