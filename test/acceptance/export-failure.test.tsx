import { act, fireEvent, screen } from 'expo-router/testing-library';

import { ServiceError } from '@/src/services/service-error';
import { getSamplePath, getVideoPath, parseKeysOfKind } from '@/src/storage/storage-layout';
import { createFakeServices, type FakeServices } from '@/test/fakes/fake-services';
import { generatePlayerTrack } from '@/test/fixtures/player-track';
import { advanceRender, runExport, startExport } from '@/test/support/export-actions';
import { importClip, pressButton, renderApp } from '@/test/support/render-app';

const STORAGE_TITLE = 'Not enough storage for this video';
const track = generatePlayerTrack();
let services: FakeServices;
let sessionId: string;

beforeEach(async () => {
  services = createFakeServices();
  await renderApp(services);
  await importClip(services, track);
  [{ sessionId }] = parseKeysOfKind(await services.keyValueStorage.getAllKeys(), 'session');
});

/** Every failure shows its title, saves nothing and leaves no temporary file. */
function expectFailure(title: string) {
  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  expect(services.photoLibrary.savedVideoUris).toEqual([]);
  expect(services.fileStorage.temporaryFiles.size).toBe(0);
}

async function retryExport() {
  await pressButton('Try again');
  await advanceRender();
}

describe('Photos permission denied', () => {
  beforeEach(async () => {
    services.photoLibrary.isPermissionGranted = false;
    await runExport();
  });

  test('cancels the export', () => {
    expectFailure("CourtCoil can't save to Photos");
  });

  test('links to Settings', async () => {
    await pressButton('Open Settings');

    expect(services.systemDialogs.openedSettingsCount).toBe(1);
  });

  test('a retry saves the video after the permission is granted', async () => {
    services.photoLibrary.isPermissionGranted = true;

    await retryExport();

    expect(services.photoLibrary.savedVideoUris).toHaveLength(1);
  });

  test('a double tap on Try again starts one render', async () => {
    const renderVideo = jest.spyOn(services.overlayRenderer, 'renderVideo');
    const retryButton = screen.getByRole('button', { name: 'Try again' });

    await act(async () => {
      fireEvent.press(retryButton);
      fireEvent.press(retryButton);
    });
    await advanceRender();

    expect(renderVideo).toHaveBeenCalledTimes(1);
  });
});

describe('storage full', () => {
  test('states the required space before rendering', async () => {
    services.fileStorage.getAvailableByteCount = async () => 1e6;

    await startExport();

    expectFailure(STORAGE_TITLE);
    expect(screen.getByText(/needs about 7\.2 MB free/)).toBeOnTheScreen();
  });

  test('reports a disk that fills during rendering', async () => {
    services.overlayRenderer.errorCode = 'storage-full';

    await runExport();

    expectFailure(STORAGE_TITLE);
  });

  test('reports a disk that fills during the copy to Photos', async () => {
    services.photoLibrary.saveVideo = () => Promise.reject(new ServiceError('storage-full', 'ENOSPC'));

    await runExport();

    expectFailure(STORAGE_TITLE);
  });
});

describe('backgrounding', () => {
  async function runBackgroundedExport() {
    await startExport();
    services.appLifecycle.setState('background');
    await advanceRender();
  }

  test('reports a render that the system stops as interrupted', async () => {
    services.overlayRenderer.errorCode = 'export-failed';

    await runBackgroundedExport();

    expectFailure('The export was interrupted');
  });

  test('a retry saves an interrupted export', async () => {
    services.overlayRenderer.errorCode = 'export-failed';
    await runBackgroundedExport();
    services.overlayRenderer.errorCode = null;

    await retryExport();

    expect(services.photoLibrary.savedVideoUris).toHaveLength(1);
  });

  test('saves a render that the system lets finish', async () => {
    await runBackgroundedExport();

    expect(services.photoLibrary.savedVideoUris).toHaveLength(1);
  });
});

test('names a missing video file, and offers no retry', async () => {
  await services.fileStorage.deletePath(getVideoPath(sessionId, 'clip.mp4'));

  await startExport();

  expectFailure("This session's video is missing");
  expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
});

test('names a corrupt sample file', async () => {
  await services.fileStorage.writeBytes(getSamplePath(sessionId), new Uint8Array(3));

  await startExport();

  expectFailure("This session's results are damaged");
});

test.each([
  ['video-unreadable', "This session's video is damaged"],
  ['video-unsupported', "This phone can't export this format"],
  ['export-failed', "Couldn't export this video"],
] as const)('reports the renderer error %s', async (errorCode, expectedTitle) => {
  services.overlayRenderer.errorCode = errorCode;

  await runExport();

  expectFailure(expectedTitle);
});
