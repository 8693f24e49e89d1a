import { File, Paths } from 'expo-file-system';

import {
  clearFileSystem,
  createCacheFile,
  listFilePaths,
  mockAvailableByteCount,
  mockFullDisk,
  mockWriteFailure,
} from '@/test/fakes/native/file-system';
import { createNativeError } from '@/test/fakes/native/native-error';
import { FakeStrokeMedia } from '@/test/fakes/native/stroke-media';

import { createFileStorage } from './file-storage';

const PATH = 'sessions/a/samples.bin';
const BYTES = Uint8Array.of(1, 2, 3);

let strokeMedia;
let storage;

beforeEach(() => {
  clearFileSystem();
  strokeMedia = new FakeStrokeMedia();
  storage = createFileStorage(strokeMedia);
});
afterEach(() => jest.restoreAllMocks());

describe('with a stored file', () => {
  beforeEach(() => storage.writeBytes(PATH, BYTES));

  test('getUri resolves its path against the document directory', () => {
    expect(storage.getUri(PATH)).toBe(Paths.document.uri + PATH);
  });

  test('writeBytes replaces its contents', async () => {
    await storage.writeBytes(PATH, Uint8Array.of(9));

    expect(await storage.readBytes(PATH)).toEqual(Uint8Array.of(9));
  });

  test('appendBytes extends its contents', async () => {
    await storage.appendBytes(PATH, Uint8Array.of(9));

    expect(await storage.readBytes(PATH)).toEqual(Uint8Array.of(1, 2, 3, 9));
  });

  test.each([
    [PATH, true],
    ['sessions/a', false],
  ])('hasFile(%s) is %s', async (path, expected) => {
    expect(await storage.hasFile(path)).toBe(expected);
  });

  test('listDirectory returns the names of the direct children', async () => {
    await storage.writeBytes('sessions/b.bin', BYTES);

    expect(await storage.listDirectory('sessions')).toEqual(['a', 'b.bin']);
  });

  test.each([
    [PATH, 3],
    ['sessions', 5],
  ])('getByteCount(%s) is %i', async (path, expected) => {
    await storage.writeBytes('sessions/b.bin', Uint8Array.of(4, 5));

    expect(await storage.getByteCount(path)).toBe(expected);
  });

  test.each([PATH, 'sessions/a'])('deletePath(%s) deletes it and no other file', async (path) => {
    await storage.writeBytes('sessions/b.bin', BYTES);

    await storage.deletePath(path);

    expect(listFilePaths(Paths.document)).toEqual(['sessions/b.bin']);
  });
});

test.each([
  ['hasFile', false],
  ['readBytes', null],
  ['listDirectory', []],
  ['getByteCount', 0],
  ['deletePath', undefined],
])('%s resolves to %p for a missing path', async (methodName, expected) => {
  expect(await storage[methodName]('missing')).toEqual(expected);
});

test('getAvailableByteCount returns the free space', async () => {
  mockAvailableByteCount(1234);

  expect(await storage.getAvailableByteCount()).toBe(1234);
});

describe.each(['writeBytes', 'appendBytes'])('%s', (methodName) => {
  test('rejects with storage-full on a full disk', async () => {
    mockFullDisk();

    await expect(storage[methodName](PATH, BYTES)).rejects.toMatchObject({ code: 'storage-full' });
  });

  test('rethrows any other failure', async () => {
    const error = createNativeError('ERR_UNEXPECTED', 'Permission denied');
    mockWriteFailure(error);

    await expect(storage[methodName](PATH, BYTES)).rejects.toBe(error);
  });
});

describe('temporary files', () => {
  test('createTemporaryUri creates the directory but not the file', () => {
    const file = new File(storage.createTemporaryUri('export.mp4'));

    expect(file.parentDirectory.exists).toBe(true);
    expect(file.exists).toBe(false);
  });

  test('createTemporaryUri stays inside the temporary directory', () => {
    expect(storage.createTemporaryUri('../../a #1.mp4')).toBe(`${Paths.cache.uri}CourtCoil/a%20%231.mp4`);
  });

  test('moveTemporaryFile moves the file into a new directory', async () => {
    await storage.moveTemporaryFile(createCacheFile('ImagePicker/clip.mov', BYTES).uri, PATH);

    expect(await storage.readBytes(PATH)).toEqual(BYTES);
    expect(listFilePaths(Paths.cache)).toEqual([]);
  });

  test("listCachedRecordings returns only the files in expo-camera's directory", async () => {
    const { uri } = createCacheFile('Camera/recording.mov');
    createCacheFile('ImagePicker/clip.mov');

    expect(await storage.listCachedRecordings()).toEqual([uri]);
  });

  test('deleteTemporaryFile is idempotent', async () => {
    const { uri } = createCacheFile('ImagePicker/clip.mov');

    await storage.deleteTemporaryFile(uri);
    await storage.deleteTemporaryFile(uri);

    expect(listFilePaths(Paths.cache)).toEqual([]);
  });
});

describe('prepareStorage', () => {
  test('excludes the document directory from backup', async () => {
    await storage.prepareStorage();

    expect(strokeMedia.backupExcludedUris).toEqual([Paths.document.uri]);
  });

  test.each(['CourtCoil/export.mp4', 'ImagePicker/clip.mov', 'VideoThumbnails/frame.jpg'])(
    'deletes %s from the cache',
    async (path) => {
      createCacheFile(path);

      await storage.prepareStorage();

      expect(listFilePaths(Paths.cache)).toEqual([]);
    },
  );

  test.each(['Camera/recording.mov', 'ExponentAsset-font.ttf'])('keeps %s in the cache', async (path) => {
    createCacheFile(path);

    await storage.prepareStorage();

    expect(listFilePaths(Paths.cache)).toEqual([path]);
  });

  test('deletes temporary files also when the backup exclusion fails', async () => {
    createCacheFile('ImagePicker/clip.mov');
    const error = createNativeError('ERR_BACKUP_EXCLUSION_FAILED');
    jest.spyOn(strokeMedia, 'excludeFromBackup').mockRejectedValue(error);

    await expect(storage.prepareStorage()).rejects.toBe(error);
    expect(listFilePaths(Paths.cache)).toEqual([]);
  });
});
