import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { FAILURE_MESSAGES } from '@/src/components/analysis/failure-messages';
import { clearFileSystem, listFilePaths } from '@/test/fakes/native/file-system';
import { createNativeError } from '@/test/fakes/native/native-error';
import { FakeStrokeMedia } from '@/test/fakes/native/stroke-media';
import { generatePlayerTrack } from '@/test/fixtures/player-track';

import { createPhoneServices, mockPickedAsset, mockPickerFailure, runPhoneImport } from './phone-import';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));

beforeEach(clearFileSystem);

describe.each([
  {
    description: 'a cloud-only clip while offline',
    pickerCodes: { ios: 'ERR_FAILED_TO_READ_VIDEO', android: 'ERR_FAILED_TO_WRITE_FILE' },
    decoderCode: 'ERR_VIDEO_UNREADABLE',
    expectedTitle: "This video isn't on your phone yet",
  },
  {
    description: 'a zero-byte file',
    pickerCodes: { ios: 'ERR_FAILED_TO_READ_VIDEO_SIZE', android: 'ERR_UNEXPECTED' },
    decoderCode: 'ERR_VIDEO_UNREADABLE',
    expectedTitle: "Couldn't read this video",
  },
  {
    description: 'a file with truncated metadata',
    pickerCodes: { ios: 'ERR_FAILED_TO_READ_VIDEO_SIZE', android: 'ERR_FAILED_TO_EXTRACT_VIDEO_METADATA' },
    decoderCode: 'ERR_VIDEO_UNREADABLE',
    expectedTitle: "Couldn't read this video",
  },
  {
    description: 'an audio-only file',
    pickerCodes: { ios: 'ERR_FAILED_TO_READ_VIDEO_SIZE', android: 'ERR_FAILED_TO_EXTRACT_VIDEO_METADATA' },
    decoderCode: 'ERR_VIDEO_TRACK_MISSING',
    expectedTitle: 'This file has no picture',
  },
])('$description', ({ pickerCodes, decoderCode, expectedTitle }) => {
  let job;

  beforeEach(async () => {
    mockPickerFailure(pickerCodes[Platform.OS]);
    const strokeMedia = new FakeStrokeMedia();
    jest.spyOn(strokeMedia, 'getVideoInfo').mockRejectedValue(createNativeError(decoderCode));
    job = await runPhoneImport(createPhoneServices(strokeMedia));
  });

  test('gets a message that names the cause', () => {
    expect(FAILURE_MESSAGES[job.cause].title).toBe(expectedTitle);
  });

  test('leaves no file', () => {
    expect([Paths.cache, Paths.document].flatMap(listFilePaths)).toEqual([]);
  });
});

test('fails a file with truncated frame data instead of grading its first frames', async () => {
  mockPickedAsset();
  const strokeMedia = new FakeStrokeMedia(generatePlayerTrack());
  const readNextFrame = strokeMedia.readNextFrame.bind(strokeMedia);
  jest.spyOn(strokeMedia, 'readNextFrame').mockImplementation(async (readerId) => {
    const frame = await readNextFrame(readerId);
    if (frame.tMs > 500) throw createNativeError('ERR_DECODER_FAILED');
    return frame;
  });

  const job = await runPhoneImport(createPhoneServices(strokeMedia));

  expect(job).toMatchObject({ status: 'failed', cause: 'decoder-failed' });
});

test('reports a truncated file when the decoder ends early without an error', async () => {
  mockPickedAsset();
  const strokeMedia = new FakeStrokeMedia({
    ...generatePlayerTrack({ durationMs: 4000 }),
    durationMs: 20_000,
  });

  const job = await runPhoneImport(createPhoneServices(strokeMedia));

  expect(job).toMatchObject({ status: 'failed', cause: 'video-truncated' });
});

describe.each([
  [999, { status: 'rejected', cause: 'too-short' }],
  [1000, { status: 'completed' }],
  [300_000, { status: 'completed' }],
  [300_001, { status: 'rejected', cause: 'too-long' }],
])('a clip of %d ms ends as %j', (durationMs, expectedJob) => {
  test.each([durationMs, null])('when the picker reports duration=%p', async (duration) => {
    mockPickedAsset({ duration });
    const strokeMedia = new FakeStrokeMedia(generatePlayerTrack({ strokes: [], durationMs, fps: 5 }));

    expect(await runPhoneImport(createPhoneServices(strokeMedia))).toMatchObject(expectedJob);
  });
});

test('rejects a clip above the maximum duration without decoding it', async () => {
  mockPickedAsset();
  const strokeMedia = new FakeStrokeMedia({ durationMs: 300_001 });
  const openFrameReader = jest.spyOn(strokeMedia, 'openFrameReader');

  await runPhoneImport(createPhoneServices(strokeMedia));

  expect(openFrameReader).not.toHaveBeenCalled();
});
