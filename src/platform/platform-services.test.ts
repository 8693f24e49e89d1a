import { StrokeMedia } from '@/modules/stroke-media';

import { platformServices } from './platform-services';

jest.mock('@/modules/stroke-media', () => {
  const { FakeStrokeMedia } = jest.requireActual('@/test/fakes/native/stroke-media');
  return { StrokeMedia: new FakeStrokeMedia({ frames: [{ tMs: 0, people: [] }] }) };
});
jest.mock('expo-media-library', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

test('the frame source and the pose estimator share the native module', async () => {
  const { frameSource, poseEstimator } = platformServices;
  const reader = await frameSource.openFrameReader('file:///clip.mp4', { startMs: 0, minIntervalMs: 15 });
  const { frameUri, tMs } = await reader.readNextFrame();

  expect(await poseEstimator.estimate(frameUri, tMs)).toEqual([]);
  expect(StrokeMedia.openReaders.size).toBe(1);
});
