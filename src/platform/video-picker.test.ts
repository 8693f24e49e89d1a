import { Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';

import {
  clearFileSystem,
  createCacheFile,
  listFilePaths,
  mockAvailableByteCount,
} from '@/test/fakes/native/file-system';
import { createNativeError } from '@/test/fakes/native/native-error';

import { videoPicker } from './video-picker';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));

const COPY_URI = `${Paths.cache.uri}ImagePicker/copy.mov`;

beforeEach(clearFileSystem);
afterEach(() => jest.restoreAllMocks());

test('requests one video in its original encoding', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  await videoPicker.pickVideo();

  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith({
    mediaTypes: ['videos'],
    allowsEditing: false,
    preferredAssetRepresentationMode: 'current',
  });
});

test('resolves to null when the picker is dismissed', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await videoPicker.pickVideo()).toBeNull();
});

test.each([
  ['IMG_0042.MOV', 'IMG_0042.MOV'],
  [null, 'copy.mov'],
])('returns an asset with fileName=%p as %s', async (fileName, expectedFileName) => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri: COPY_URI, fileName }] });

  expect(await videoPicker.pickVideo()).toEqual({ uri: COPY_URI, fileName: expectedFileName });
});

test.each([
  ['ERR_FAILED_TO_READ_VIDEO', 'Failed to read picked video', 'video-not-downloaded'],
  ['ERR_FAILED_TO_WRITE_FILE', 'Failed to write a file', 'video-not-downloaded'],
  ['ERR_FAILED_TO_PICK_VIDEO', 'Video could not be picked', 'storage-full'],
  ['ERR_UNEXPECTED', 'java.io.IOException: write failed: ENOSPC', 'storage-full'],
  ['ERR_FAILED_TO_READ_VIDEO_SIZE', 'Failed to read the video size', 'video-unreadable'],
  ['ERR_FAILED_TO_EXTRACT_VIDEO_METADATA', 'Failed to extract metadata', 'video-unreadable'],
])('maps %s (%s) to %s', async (nativeCode, message, code) => {
  launchImageLibraryAsync.mockRejectedValue(createNativeError(nativeCode, message));

  await expect(videoPicker.pickVideo()).rejects.toMatchObject({ code });
});

test('attributes a failed download to storage when the disk is full', async () => {
  mockAvailableByteCount(0);
  launchImageLibraryAsync.mockRejectedValue(createNativeError('ERR_FAILED_TO_READ_VIDEO'));

  await expect(videoPicker.pickVideo()).rejects.toMatchObject({ code: 'storage-full' });
});

test('deletes only the copy that the failed pick created', async () => {
  createCacheFile('ImagePicker/earlier.mp4');
  launchImageLibraryAsync.mockImplementation(async () => {
    createCacheFile('ImagePicker/partial.mp4');
    throw createNativeError('ERR_FAILED_TO_WRITE_FILE');
  });

  await expect(videoPicker.pickVideo()).rejects.toThrow();

  expect(listFilePaths(Paths.cache)).toEqual(['ImagePicker/earlier.mp4']);
});

test.each(['ERR_FAILED_TO_READ_VIDEO_SIZE', 'ERR_FAILED_TO_EXTRACT_VIDEO_METADATA'])(
  'returns the complete copy after %s',
  async (nativeCode) => {
    createCacheFile('ImagePicker/earlier.mp4');
    launchImageLibraryAsync.mockImplementation(async () => {
      createCacheFile('ImagePicker/copy.mov');
      throw createNativeError(nativeCode);
    });

    expect(await videoPicker.pickVideo()).toEqual({ uri: COPY_URI, fileName: 'copy.mov' });
  },
);
