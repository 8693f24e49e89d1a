import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { parseKeysOfKind } from '@/src/storage/storage-layout';
import { createFakeServices, type FakeServices } from '@/test/fakes/fake-services';
import { generatePlayerTrack } from '@/test/fixtures/player-track';
import { advanceRender, startExport } from '@/test/support/export-actions';
import { importClip, pressButton, renderApp } from '@/test/support/render-app';

let services: FakeServices;

beforeEach(async () => {
  services = createFakeServices();
  await renderApp(services);
  await importClip(services, generatePlayerTrack());
  await startExport();
  await advanceRender(0.5);
});

/** Opens the session above the export screen, as a deep link does, and deletes it there. */
async function deleteSession() {
  const [{ sessionId }] = parseKeysOfKind(await services.keyValueStorage.getAllKeys(), 'session');
  await act(async () => router.push(`/session/${sessionId}`));
  await pressButton('Session menu');
  await pressButton('Delete');
}

describe.each([
  ['Cancel', () => pressButton('Cancel')],
  ['back navigation', () => act(async () => router.back())],
  ['deleting the session', deleteSession],
])('%s during rendering', (_name, cancelExport) => {
  beforeEach(async () => {
    await cancelExport();
    await advanceRender();
  });

  test('aborts the render and saves nothing', () => {
    expect(services.overlayRenderer.completedRenders).toEqual([]);
    expect(services.photoLibrary.savedVideoUris).toEqual([]);
  });

  test('deletes the partial MP4', () => {
    expect(services.fileStorage.temporaryFiles.size).toBe(0);
  });
});

test('Cancel returns to the session', async () => {
  await pressButton('Cancel');

  expect(screen.getByTestId('session-screen')).toBeOnTheScreen();
});
