import * as Haptics from 'expo-haptics';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import appConfig from '@/app.json';
import { analyzeTrack } from '@/src/analysis/analyze-track';
import { photoLibrary } from '@/src/platform/photo-library';
import { createFakeServices, type FakeServices } from '@/test/fakes/fake-services';
import { generatePlayerTrack } from '@/test/fixtures/player-track';
import { createDeviceWithClips } from '@/test/support/device-sessions';
import { advanceRender, runExport, startExport } from '@/test/support/export-actions';
import { importClip, pressButton, pressTwice, renderApp } from '@/test/support/render-app';

jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), notificationAsync: jest.fn() }));
// These tests run the phone's photo library adapter. The mock has no read API, so a call to one fails them.
jest.mock('expo-media-library', () => ({ Asset: { create: jest.fn() }, requestPermissionsAsync: jest.fn() }));

const createAsset = Asset.create as jest.Mock;
const requestPermissions = requestPermissionsAsync as jest.Mock;
const track = generatePlayerTrack();
const [swing] = analyzeTrack(track).swings;
let services: FakeServices;

beforeEach(() => {
  createAsset.mockReset();
  requestPermissions.mockReset().mockResolvedValue({ granted: true });
  // The last Android API level that has a permission request.
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(29);
});

async function renderAnalyzedSession() {
  const device = await createDeviceWithClips([track]);
  services = device.services;
  await renderApp({ ...services, photoLibrary }, `/session/${device.sessions[0].id}`);
}

function getRenderedPrimitives(timeMs: number) {
  const [{ displayLists }] = services.overlayRenderer.completedRenders;
  return displayLists.find(({ startMs, endMs }) => startMs <= timeMs && timeMs < endMs)!.primitives;
}

function getRenderedText(timeMs: number) {
  return getRenderedPrimitives(timeMs)
    .flatMap((primitive) => (primitive.kind === 'text' ? [primitive.text] : []))
    .join(' ');
}

describe('acceptance check 7: export', () => {
  beforeEach(async () => {
    services = createFakeServices();
    await renderApp({ ...services, photoLibrary });
    await importClip(services, track);
  });

  test('adds the rendered MP4 to Photos while the file exists', async () => {
    createAsset.mockImplementation((uri) => ({ uri, exists: services.fileStorage.temporaryFiles.has(uri) }));

    await runExport();

    const [{ outputUri }] = services.overlayRenderer.completedRenders;
    expect(outputUri).toMatch(/\.mp4$/);
    expect(createAsset).toHaveReturnedWith({ uri: outputUri, exists: true });
    expect(screen.getByRole('heading', { name: 'Saved to Photos' })).toBeOnTheScreen();
  });

  test("renders every frame of the session's video", async () => {
    await runExport();

    const [{ videoUri, displayLists }] = services.overlayRenderer.completedRenders;
    expect(await services.frameSource.getVideoInfo(videoUri)).toMatchObject({ durationMs: track.durationMs });
    expect(displayLists.map(({ startMs }) => startMs)).toEqual(track.frames.map(({ tMs }) => tMs));
  });

  test('draws the skeleton on the player', async () => {
    const { tMs, people } = track.frames[60];
    const wrist = people[0].joints.rightWrist!;

    await runExport();

    expect(getRenderedPrimitives(tMs)).toContainEqual(
      expect.objectContaining({
        kind: 'line',
        x2: expect.closeTo(wrist.x / track.width, 4),
        y2: expect.closeTo(wrist.y / track.height, 4),
      }),
    );
  });

  test('draws only the angles outside a swing', async () => {
    await runExport();

    expect(getRenderedText(200)).toMatch(/Knee L \d+° R \d+° Elbow L \d+° R \d+° Lean \S+°$/);
  });

  test('draws the number and score during a swing', async () => {
    await runExport();

    expect(getRenderedText(swing.peakMs)).toContain(`Swing 1 Score ${swing.score}`);
  });

  test('requests add-only access, and only after rendering', async () => {
    await startExport();
    await advanceRender(0.9);
    expect(requestPermissions).not.toHaveBeenCalled();

    await advanceRender(0.1);
    expect(requestPermissions.mock.calls).toEqual([[true, []]]);
  });

  test('declares no permission to read photos', () => {
    expect(appConfig.expo.plugins).toContainEqual([
      'expo-media-library',
      expect.objectContaining({ photosPermission: false, granularPermissions: [] }),
    ]);
  });
});

describe('progress', () => {
  beforeEach(renderAnalyzedSession);

  test('shows the rendered percentage and time', async () => {
    await startExport();
    await advanceRender(0.5);

    expect(screen.getByText('50%')).toBeOnTheScreen();
    expect(screen.getByText(/0:02 of 0:04/)).toBeOnTheScreen();
  });

  test('offers no Cancel while Photos copies the video', async () => {
    createAsset.mockReturnValue(new Promise(() => {}));

    await runExport();

    expect(screen.getByRole('heading', { name: 'Saving to Photos…' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
  });

  test('a double tap on "Export video" saves one video', async () => {
    await pressButton('Session menu');
    const exportButton = screen.getByRole('button', { name: 'Export video' });

    await pressTwice(exportButton);
    await advanceRender(2);

    expect(createAsset).toHaveBeenCalledTimes(1);
    expect(screen.getAllByTestId('export-screen', { includeHiddenElements: true })).toHaveLength(1);
  });
});

describe('success', () => {
  beforeEach(renderAnalyzedSession);

  test('plays one success haptic', async () => {
    jest.mocked(Haptics.notificationAsync).mockClear();

    await runExport();

    expect(jest.mocked(Haptics.notificationAsync).mock.calls).toEqual([['success']]);
  });

  test('deletes the temporary MP4', async () => {
    await runExport();

    expect(services.fileStorage.temporaryFiles.size).toBe(0);
  });

  test('Done returns to the session, which can be exported again', async () => {
    await runExport();

    await pressButton('Done');
    await runExport();

    expect(createAsset).toHaveBeenCalledTimes(2);
  });
});
