import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import type { Session } from '@/src/storage/session-schema';
import type { FakeServices } from '@/test/fakes/fake-services';
import { SINGLE_SWING_TRACK } from '@/test/support/device-sessions';
import { advanceRender, startExport } from '@/test/support/export-actions';
import { navigateBack, pressButton } from '@/test/support/render-app';
import { renderAnalyzedClip } from '@/test/support/render-session';

let services: FakeServices;
let session: Session;

beforeEach(async () => {
  ({ services, session } = await renderAnalyzedClip(SINGLE_SWING_TRACK));
  await startExport();
  await advanceRender(0.5);
});

/** Opens the session above the export screen, as a deep link does, and deletes it there. */
async function deleteSession() {
  await act(async () => router.push(`/session/${session.id}`));
  await pressButton('Session menu');
  await pressButton('Delete');
}

describe.each([
  ['Cancel', () => pressButton('Cancel')],
  ['back navigation', navigateBack],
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
