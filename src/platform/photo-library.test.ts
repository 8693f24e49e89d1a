import { File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';

import { photoLibrary } from './photo-library';

// The mock has no read API, so a call to one fails the test.
jest.mock('expo-media-library', () => ({ Asset: { create: jest.fn() }, requestPermissionsAsync: jest.fn() }));

const VIDEO_URI = 'file:///cache/CourtCoil/export.mp4';
const VIDEO_BYTE_COUNT = 600e6;

function mockSystemVersion(version) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

function mockAvailableByteCount(byteCount) {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(byteCount);
}

beforeEach(() => {
  Asset.create.mockReset().mockResolvedValue({});
  requestPermissionsAsync.mockReset().mockResolvedValue({ granted: true });
  jest.spyOn(File.prototype, 'size', 'get').mockReturnValue(VIDEO_BYTE_COUNT);
  mockAvailableByteCount(20e9);
  mockSystemVersion(29);
});

describe('requestAddPermission', () => {
  test('requests write-only access and no granular read permission', async () => {
    await photoLibrary.requestAddPermission();

    expect(requestPermissionsAsync.mock.calls).toEqual([[true, []]]);
  });

  test.each([true, false])('resolves to granted=%s', async (granted) => {
    requestPermissionsAsync.mockResolvedValue({ granted });

    expect(await photoLibrary.requestAddPermission()).toBe(granted);
  });

  test('skips the request at system version 30 only on Android', async () => {
    mockSystemVersion(30);

    expect(await photoLibrary.requestAddPermission()).toBe(true);
    expect(requestPermissionsAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 0 : 1);
  });
});

describe('saveVideo', () => {
  test('creates an asset without an album', async () => {
    await photoLibrary.saveVideo(VIDEO_URI);

    expect(Asset.create.mock.calls).toEqual([[VIDEO_URI]]);
  });

  test('rejects with storage-full when the error names a full disk', async () => {
    Asset.create.mockRejectedValue(new Error('write failed: ENOSPC (No space left on device)'));

    await expect(photoLibrary.saveVideo(VIDEO_URI)).rejects.toMatchObject({ code: 'storage-full' });
  });

  test('rejects with storage-full when the video is larger than the free space', async () => {
    mockAvailableByteCount(VIDEO_BYTE_COUNT - 1);
    Asset.create.mockRejectedValue(new Error('The operation could not be completed'));

    await expect(photoLibrary.saveVideo(VIDEO_URI)).rejects.toMatchObject({ code: 'storage-full' });
  });

  test('rethrows any other error', async () => {
    const error = new Error('Unable to create video asset request');
    Asset.create.mockRejectedValue(error);

    await expect(photoLibrary.saveVideo(VIDEO_URI)).rejects.toBe(error);
  });
});
