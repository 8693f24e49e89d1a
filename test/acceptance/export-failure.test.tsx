import { screen } from 'expo-router/testing-library';

import { ServiceError } from '@/src/services/service-error';
import type { Session } from '@/src/storage/session-schema';
import { getSamplePath } from '@/src/storage/storage-layout';
import type { FakeServices } from '@/test/fakes/fake-services';
import { SINGLE_SWING_TRACK } from '@/test/support/device-sessions';
import { advanceRender, runExport, startExport } from '@/test/support/export-actions';
import { pressButton, pressTwice } from '@/test/support/render-app';
import { renderAnalyzedClip } from '@/test/support/render-session';

const STORAGE_TITLE = 'Not enough storage for this video';
let services: FakeServices;
let session: Session;

beforeEach(async () => {
  ({ services, session } = await renderAnalyzedClip(SINGLE_SWING_TRACK));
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

    await pressTwice(retryButton);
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

  test('saves a render that completes in the background', async () => {
    await runBackgroundedExport();

    expect(services.photoLibrary.savedVideoUris).toHaveLength(1);
  });
});

describe('a missing video file', () => {
  beforeEach(async () => {
    await services.fileStorage.deletePath(session.videoPath);
    await startExport();
  });

  test('is reported', () => {
    expectFailure("This session's video is missing");
  });

  test('offers no retry', () => {
    expect(screen.getByTestId('export-failed')).not.toHaveTextContent(/Try again/);
  });
});

test('names a corrupt sample file', async () => {
  await services.fileStorage.writeBytes(getSamplePath(session.id), new Uint8Array(3));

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
