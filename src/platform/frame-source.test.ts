import { createNativeError } from '@/test/fakes/native/native-error';
import { FakeStrokeMedia } from '@/test/fakes/native/stroke-media';

import { createFrameSource } from './frame-source';

const VIDEO_URI = 'file:///clip.mp4';
const ALL_FRAMES = { startMs: 0, minIntervalMs: 0 };

function createFixture({ timestampsMs = [], ...track } = {}) {
  const strokeMedia = new FakeStrokeMedia({
    ...track,
    frames: timestampsMs.map((tMs) => ({ tMs, people: [] })),
  });
  return { strokeMedia, frameSource: createFrameSource(strokeMedia) };
}

async function readTimestamps(reader) {
  const timestampsMs = [];
  for (let frame = await reader.readNextFrame(); frame; frame = await reader.readNextFrame()) {
    timestampsMs.push(frame.tMs);
  }
  return timestampsMs;
}

describe('getVideoInfo', () => {
  test('returns the metadata of the video', async () => {
    const { frameSource } = createFixture({ width: 1080, height: 1920, fps: 59.94, durationMs: 4200 });

    expect(await frameSource.getVideoInfo(VIDEO_URI)).toEqual({
      width: 1080,
      height: 1920,
      nominalFps: 59.94,
      durationMs: 4200,
      hasAudio: true,
    });
  });

  test('replaces an unknown frame rate with 30', async () => {
    const { frameSource } = createFixture({ fps: 0 });

    expect(await frameSource.getVideoInfo(VIDEO_URI)).toMatchObject({ nominalFps: 30 });
  });

  test.each([
    ['ERR_VIDEO_UNREADABLE', 'video-unreadable'],
    ['ERR_VIDEO_TRACK_MISSING', 'video-track-missing'],
    ['ERR_UNEXPECTED', 'video-unreadable'],
  ])('maps %s to %s', async (nativeCode, code) => {
    const { strokeMedia, frameSource } = createFixture();
    const cause = createNativeError(nativeCode);
    jest.spyOn(strokeMedia, 'getVideoInfo').mockRejectedValue(cause);

    await expect(frameSource.getVideoInfo(VIDEO_URI)).rejects.toMatchObject({
      name: 'ServiceError',
      code,
      cause,
    });
  });
});

describe('openFrameReader', () => {
  test('keeps the timestamps of a clip whose first frame is after zero', async () => {
    const { frameSource } = createFixture({ timestampsMs: [40, 73, 140] });

    const reader = await frameSource.openFrameReader(VIDEO_URI, ALL_FRAMES);

    expect(await readTimestamps(reader)).toEqual([40, 73, 140]);
  });

  test('drops a repeated timestamp when minIntervalMs is 0', async () => {
    const { frameSource } = createFixture({ timestampsMs: [0, 33, 33, 67] });

    const reader = await frameSource.openFrameReader(VIDEO_URI, ALL_FRAMES);

    expect(await readTimestamps(reader)).toEqual([0, 33, 67]);
  });

  test('rounds startMs and minIntervalMs up to integers', async () => {
    const { strokeMedia, frameSource } = createFixture();
    jest.spyOn(strokeMedia, 'openFrameReader');

    await frameSource.openFrameReader(VIDEO_URI, { startMs: 100.2, minIntervalMs: 14.1 });

    expect(strokeMedia.openFrameReader).toHaveBeenCalledWith(VIDEO_URI, 101, 15);
  });

  test('rejects with video-unsupported when the device has no decoder', async () => {
    const { strokeMedia, frameSource } = createFixture();
    jest.spyOn(strokeMedia, 'openFrameReader').mockRejectedValue(createNativeError('ERR_VIDEO_UNSUPPORTED'));

    await expect(frameSource.openFrameReader(VIDEO_URI, ALL_FRAMES)).rejects.toMatchObject({
      code: 'video-unsupported',
    });
  });

  test.each([
    ['ERR_DECODER_FAILED', 'decoder-failed'],
    ['ERR_VIDEO_UNSUPPORTED', 'video-unsupported'],
    ['ERR_CANCELLED', 'cancelled'],
    ['ERR_UNEXPECTED', 'decoder-failed'],
  ])('maps %s from a read to %s', async (nativeCode, code) => {
    const { strokeMedia, frameSource } = createFixture();
    jest.spyOn(strokeMedia, 'readNextFrame').mockRejectedValue(createNativeError(nativeCode));
    const reader = await frameSource.openFrameReader(VIDEO_URI, ALL_FRAMES);

    await expect(reader.readNextFrame()).rejects.toMatchObject({ code });
  });

  test('close releases only its own native reader', async () => {
    const { strokeMedia, frameSource } = createFixture({ timestampsMs: [0] });
    const closedReader = await frameSource.openFrameReader(VIDEO_URI, ALL_FRAMES);
    const openReader = await frameSource.openFrameReader(VIDEO_URI, ALL_FRAMES);

    await closedReader.close();

    expect(strokeMedia.openReaders.size).toBe(1);
    expect(await readTimestamps(openReader)).toEqual([0]);
  });
});
