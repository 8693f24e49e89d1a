import { ServiceError } from '@/src/services/service-error';
import { estimateOutputByteCount } from '@/src/sessions/export-size';
import type { Session } from '@/src/storage/session-schema';
import { FAKE_RENDER_DURATION_MS } from '@/test/fakes/fake-overlay-renderer';
import { createFakeServices, type FakeServices } from '@/test/fakes/fake-services';
import { generatePlayerTrack } from '@/test/fixtures/player-track';

import { createAppStores, type AppStores } from './app-stores';

const track = generatePlayerTrack({ durationMs: 2000, strokes: [] });
let services: FakeServices;
let stores: AppStores;
let session: Session;

const getState = () => stores.videoExport.getState();
const advanceToMidRender = () => jest.advanceTimersByTimeAsync(FAKE_RENDER_DURATION_MS / 2);

async function runExport() {
  getState().startExport(session.id);
  await jest.runAllTimersAsync();
}

beforeEach(async () => {
  jest.useFakeTimers();
  services = createFakeServices();
  stores = createAppStores(services);
  services.videoPicker.enqueueClip(track);
  await stores.analysis.getState().importVideo();
  await jest.runAllTimersAsync();
  [session] = stores.library.getState().sessions;
});

test('ignores a second start while an export is active', async () => {
  getState().startExport(session.id);
  await runExport();

  expect(services.overlayRenderer.completedRenders).toHaveLength(1);
});

test('completes when the deletion of the temporary file fails', async () => {
  jest.spyOn(services.fileStorage, 'deleteTemporaryFile').mockRejectedValue(new Error('EIO'));

  await runExport();

  expect(getState().job).toEqual({ status: 'completed' });
});

describe('free space', () => {
  test('exports with exactly twice the estimated output', async () => {
    services.fileStorage.getAvailableByteCount = async () => 2 * estimateOutputByteCount(session);

    await runExport();

    expect(getState().job).toEqual({ status: 'completed' });
  });

  test('does not render with one byte less', async () => {
    services.fileStorage.getAvailableByteCount = async () => 2 * estimateOutputByteCount(session) - 1;
    const renderVideo = jest.spyOn(services.overlayRenderer, 'renderVideo');

    await runExport();

    expect(getState().job).toEqual({ status: 'failed', cause: 'storage-full' });
    expect(renderVideo).not.toHaveBeenCalled();
  });
});

describe('cancellation', () => {
  test('deleting the session cancels its export', async () => {
    getState().startExport(session.id);
    await advanceToMidRender();

    await stores.library.getState().deleteSession(session.id);
    await jest.runAllTimersAsync();

    expect(getState().job).toEqual({ status: 'idle' });
    expect(services.photoLibrary.savedVideoUris).toEqual([]);
    expect(services.fileStorage.temporaryFiles.size).toBe(0);
  });

  test('renaming the session does not cancel its export', async () => {
    getState().startExport(session.id);
    await advanceToMidRender();

    await stores.library.getState().renameSession(session.id, 'Forehands');
    await jest.runAllTimersAsync();

    expect(getState().job).toEqual({ status: 'completed' });
  });

  test('a cancellation during the permission request saves nothing', async () => {
    services.photoLibrary.requestAddPermission = async () => {
      getState().cancelExport();
      return true;
    };

    await runExport();

    expect(services.photoLibrary.savedVideoUris).toEqual([]);
  });

  test('an export that starts directly after a cancellation uses another output file', async () => {
    const renderVideo = jest.spyOn(services.overlayRenderer, 'renderVideo');
    getState().startExport(session.id);
    await advanceToMidRender();

    getState().cancelExport();
    await runExport();

    const [firstUri, secondUri] = renderVideo.mock.calls.map(([request]) => request.outputUri);
    expect(secondUri).not.toBe(firstUri);
    expect(services.photoLibrary.savedVideoUris).toEqual([secondUri]);
  });
});

describe('backgrounding', () => {
  async function runBackgroundedExport() {
    getState().startExport(session.id);
    services.appLifecycle.setState('background');
    await jest.runAllTimersAsync();
  }

  test('does not report a full disk as an interruption', async () => {
    services.overlayRenderer.errorCode = 'storage-full';

    await runBackgroundedExport();

    expect(getState().job).toEqual({ status: 'failed', cause: 'storage-full' });
  });

  test('does not report the failure of the next export as an interruption', async () => {
    services.overlayRenderer.errorCode = 'export-failed';
    await runBackgroundedExport();

    await runExport();

    expect(getState().job).toEqual({ status: 'failed', cause: 'unknown' });
  });

  test('does not count the permission dialog as an interruption', async () => {
    services.photoLibrary.requestAddPermission = async () => {
      services.appLifecycle.setState('background');
      return true;
    };
    jest
      .spyOn(services.photoLibrary, 'saveVideo')
      .mockRejectedValue(new ServiceError('export-failed', 'EIO'));

    await runExport();

    expect(getState().job).toEqual({ status: 'failed', cause: 'unknown' });
  });
});
