import { screen } from 'expo-router/testing-library';

import { createFakeServices, type FakeServices } from '@/test/fakes/fake-services';
import { advanceRender, runExport } from '@/test/support/export-actions';
import { startRecording } from '@/test/support/record-actions';
import {
  advanceTime,
  navigateBack,
  pressButton,
  renderApp,
  startImport,
  waitForSessionScreen,
} from '@/test/support/render-app';
import { renderAnalyzedClip } from '@/test/support/render-session';
import { listStoredData } from '@/test/support/stored-data';

import { blockEstimate, TRACK } from './analysis-actions';
import { fillStorageAfter } from './fill-storage';

let services: FakeServices;
let freeStorage: () => void;

beforeEach(() => {
  services = createFakeServices();
});

describe('storage that fills during analysis', () => {
  beforeEach(async () => {
    const unblockEstimate = blockEstimate(services, 90);
    await renderApp(services);
    await startImport(services, TRACK);
    freeStorage = fillStorageAfter(services, 0);
    unblockEstimate();
    await advanceTime(0);
  });

  test('gets a message that names the cause', () => {
    expect(screen.getByRole('heading', { name: 'Your phone is out of storage' })).toBeOnTheScreen();
  });

  test.each([
    ['"Keep for later"', () => pressButton('Keep for later')],
    ['back navigation', navigateBack],
  ])('leaves the session resumable from Home after %s', async (_trigger, leaveScreen) => {
    await leaveScreen();

    expect(screen).toHavePathname('/');
    expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
  });

  test('allows a Retry that opens the graded session once space is free', async () => {
    freeStorage();

    await pressButton('Retry');
    await waitForSessionScreen();

    expect(screen.getByText(/^1 of 1 swing/)).toBeOnTheScreen();
  });
});

describe('storage that fills when a recording ends', () => {
  async function stopRecording(successfulWriteCount: number) {
    await startRecording(services);
    freeStorage = fillStorageAfter(services, successfulWriteCount);
    await pressButton('Stop recording');
  }

  test('gets a message that names the cause and the kept recording', async () => {
    await stopRecording(0);

    expect(screen.getByTestId('recording-rejected')).toHaveTextContent(/out of storage.*kept your recording/);
  });

  test('offers the recording on Home when its record could not be written', async () => {
    await stopRecording(1);
    freeStorage();

    await pressButton('Close');
    await pressButton('Analyse');
    await waitForSessionScreen();

    expect(screen.getByText('4 of 4 swings graded')).toBeOnTheScreen();
  });

  test('keeps the recording in the cache when its file could not be moved', async () => {
    await stopRecording(0);

    expect(listStoredData(services)).toEqual([expect.stringMatching(/cache.*\.mp4$/)]);
  });
});

describe('storage that fills during export', () => {
  let dataBeforeExport: string[];

  beforeEach(async () => {
    ({ services } = await renderAnalyzedClip(TRACK));
    dataBeforeExport = listStoredData(services);
    services.overlayRenderer.errorCode = 'storage-full';
    await runExport();
  });

  test('leaves the stored data unchanged', () => {
    expect(listStoredData(services)).toEqual(dataBeforeExport);
  });

  test('allows a retry that saves the video once space is free', async () => {
    services.overlayRenderer.errorCode = null;

    await pressButton('Try again');
    await advanceRender();

    expect(services.photoLibrary.savedVideoUris).toHaveLength(1);
  });
});
