import { getThumbnailAsync } from 'expo-video-thumbnails';

import { createNativeError } from '@/test/fakes/native/native-error';

import { thumbnailGenerator } from './thumbnail-generator';

jest.mock('expo-video-thumbnails', () => ({ getThumbnailAsync: jest.fn() }));

const VIDEO_URI = 'file:///clip.mp4';

test('returns the thumbnail at the nearest integer millisecond', async () => {
  getThumbnailAsync.mockImplementation(async (videoUri, { time }) => ({ uri: `${videoUri}-${time}.jpg` }));

  expect(await thumbnailGenerator.createThumbnail(VIDEO_URI, 1739.6)).toBe('file:///clip.mp4-1740.jpg');
});

test.each([
  ['E_VIDEO_THUMBNAILS', 'open failed: ENOSPC (No space left on device)', 'storage-full'],
  ['ERR_GENERATE_THUMBNAIL', 'Could not generate thumbnail', 'video-unreadable'],
])('maps %s (%s) to %s', async (nativeCode, message, code) => {
  getThumbnailAsync.mockRejectedValue(createNativeError(nativeCode, message));

  await expect(thumbnailGenerator.createThumbnail(VIDEO_URI, 0)).rejects.toMatchObject({ code });
});
