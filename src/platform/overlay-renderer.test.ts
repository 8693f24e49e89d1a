import { File, Paths } from 'expo-file-system';

import {
  clearFileSystem,
  createCacheFile,
  listFilePaths,
  mockFullDisk,
} from '@/test/fakes/native/file-system';
import { createNativeError } from '@/test/fakes/native/native-error';
import { FakeStrokeMedia } from '@/test/fakes/native/stroke-media';

import { createOverlayRenderer } from './overlay-renderer';

const VIDEO_URI = 'file:///clip.mp4';
// Outside the cache directory, so that any file left there is the renderer's.
const OUTPUT_URI = new File(Paths.document, 'export.mp4').uri;

let strokeMedia;
let controller;

beforeEach(() => {
  clearFileSystem();
  strokeMedia = new FakeStrokeMedia();
  controller = new AbortController();
});
afterEach(() => jest.restoreAllMocks());

function createDisplayLists(count) {
  return Array.from({ length: count }, (_, index) => ({
    startMs: index * 20,
    endMs: (index + 1) * 20,
    primitives: [{ kind: 'text', x: 0, y: 0.5, fontSize: 0.25, text: `Frame ${index}`, color: '#FFFFFF' }],
  }));
}

function renderVideo(overrides = {}) {
  return createOverlayRenderer(strokeMedia).renderVideo({
    videoUri: VIDEO_URI,
    outputUri: OUTPUT_URI,
    displayLists: createDisplayLists(3),
    onProgress: () => {},
    signal: controller.signal,
    ...overrides,
  });
}

function mockExportFailure(nativeCode) {
  jest.spyOn(strokeMedia, 'exportVideo').mockRejectedValue(createNativeError(nativeCode));
}

test('exports videoUri to outputUri', async () => {
  await renderVideo();

  expect(strokeMedia.completedExports).toMatchObject([{ videoUri: VIDEO_URI, outputUri: OUTPUT_URI }]);
});

test.each([0, 1, 100, 250])('passes %i display lists with one string table', async (count) => {
  const displayLists = createDisplayLists(count);

  await renderVideo({ displayLists });

  const [{ records, stringTable }] = strokeMedia.completedExports;
  expect(records.map((record) => [record[0], stringTable[record[8]]])).toEqual(
    displayLists.map(({ startMs, primitives }) => [startMs, primitives[0].text]),
  );
});

test('replaces a display-list file that a previous run left behind', async () => {
  const staleFile = createCacheFile('CourtCoil/display-lists-1.bin', new Uint8Array(40));

  await renderVideo({ displayLists: [] });

  expect(strokeMedia.completedExports).toMatchObject([{ displayListUri: staleFile.uri, records: [] }]);
});

test('reports the progress of its own export only', async () => {
  const onProgress = jest.fn();
  jest.spyOn(strokeMedia, 'exportVideo').mockImplementation(async ({ outputUri }) => {
    const [listener] = strokeMedia.progressListeners;
    listener({ outputUri: 'file:///other.mp4', fraction: 0.9 });
    listener({ outputUri, fraction: 0.25 });
  });

  await renderVideo({ onProgress });

  expect(onProgress.mock.calls).toEqual([[0.25]]);
});

describe('cancellation', () => {
  test('starts no export when the signal is already aborted', async () => {
    controller.abort();

    await expect(renderVideo()).rejects.toMatchObject({ code: 'cancelled' });
    expect(new File(OUTPUT_URI).exists).toBe(false);
  });

  test('stops encoding after the first chunk when a timer aborts the signal', async () => {
    const iterator = createDisplayLists(1000).values();
    setTimeout(() => controller.abort(), 0);

    await expect(renderVideo({ displayLists: iterator })).rejects.toMatchObject({ code: 'cancelled' });
    expect([...iterator]).toHaveLength(900);
  });

  test('cancels the running native export', async () => {
    await expect(renderVideo({ onProgress: () => controller.abort() })).rejects.toMatchObject({
      code: 'cancelled',
    });
    expect(strokeMedia.completedExports).toEqual([]);
  });

  test('rejects when the native export completes after the signal was aborted', async () => {
    jest.spyOn(strokeMedia, 'exportVideo').mockImplementation(async () => controller.abort());

    await expect(renderVideo()).rejects.toMatchObject({ code: 'cancelled' });
  });
});

test.each([
  ['ERR_STORAGE_FULL', 'storage-full'],
  ['ERR_VIDEO_UNREADABLE', 'video-unreadable'],
  ['ERR_EXPORT_FAILED', 'export-failed'],
  ['ERR_UNEXPECTED', 'export-failed'],
])('maps %s to %s', async (nativeCode, code) => {
  mockExportFailure(nativeCode);

  await expect(renderVideo()).rejects.toMatchObject({ code });
});

test('rejects with storage-full when the display-list file does not fit', async () => {
  mockFullDisk();

  await expect(renderVideo()).rejects.toMatchObject({ code: 'storage-full' });
});

test.each([
  ['success', () => {}],
  ['cancellation', () => controller.abort()],
  ['a failed write', mockFullDisk],
  ['a failed export', () => mockExportFailure('ERR_EXPORT_FAILED')],
])('leaves no temporary file or listener after %s', async (_outcome, arrangeOutcome) => {
  arrangeOutcome();

  await Promise.allSettled([renderVideo()]);

  expect(listFilePaths(Paths.cache)).toEqual([]);
  expect(strokeMedia.progressListeners.size).toBe(0);
});
