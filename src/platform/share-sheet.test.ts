import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { clearFileSystem, listFilePaths, mockFullDisk } from '@/test/fakes/native/file-system';

import { shareSheet } from './share-sheet';
import { deleteAllTemporaryFiles } from './temporary-files';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const PNG_SIGNATURE = [137, 80, 78, 71, 13, 10, 26, 10];
const viewRef = { current: {} };

beforeEach(() => {
  jest.restoreAllMocks();
  clearFileSystem();
  captureRef.mockReset().mockResolvedValue(btoa(String.fromCharCode(...PNG_SIGNATURE)));
  shareAsync.mockReset();
});

test('captures the given view as a PNG', async () => {
  await shareSheet.shareViewImage(viewRef);

  expect(captureRef).toHaveBeenCalledWith(viewRef, expect.objectContaining({ format: 'png' }));
});

test('shares a file that contains the captured bytes', async () => {
  let sharedFile;
  shareAsync.mockImplementation(async (uri, { mimeType }) => {
    sharedFile = { mimeType, bytes: [...(await new File(uri).bytes())] };
  });

  await shareSheet.shareViewImage(viewRef);

  expect(sharedFile).toEqual({ mimeType: 'image/png', bytes: PNG_SIGNATURE });
});

test('keeps the file after the sheet closes only on Android', async () => {
  await shareSheet.shareViewImage(viewRef);

  expect(listFilePaths(Paths.cache)).toHaveLength(Platform.OS === 'android' ? 1 : 0);
});

test('leaves no file after the cleanup at launch', async () => {
  await shareSheet.shareViewImage(viewRef);

  deleteAllTemporaryFiles();

  expect(listFilePaths(Paths.cache)).toEqual([]);
});

test('deletes the file when the sheet fails to open', async () => {
  shareAsync.mockRejectedValue(new Error('No activity'));

  await expect(shareSheet.shareViewImage(viewRef)).rejects.toThrow('No activity');
  expect(listFilePaths(Paths.cache)).toEqual([]);
});

test('rejects with storage-full when the disk is full', async () => {
  mockFullDisk();

  await expect(shareSheet.shareViewImage(viewRef)).rejects.toMatchObject({ code: 'storage-full' });
});
