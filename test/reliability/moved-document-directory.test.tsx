import { Image } from 'expo-image';
import { screen } from 'expo-router/testing-library';

import type { Session } from '@/src/storage/session-schema';
import { getSamplePath } from '@/src/storage/storage-layout';
import type { FakeServices } from '@/test/fakes/fake-services';
import { createDeviceWithSessions, patchRecord } from '@/test/support/device-sessions';
import { runExport } from '@/test/support/export-actions';
import { pressButton, renderApp, waitForSessionScreen } from '@/test/support/render-app';
import { getVideoPlayer, loadVideo } from '@/test/support/video-actions';

const NEW_DIRECTORY_URI = 'file:///containers/updated/documents/';

let services: FakeServices;
let session: Session;

beforeEach(async () => {
  const device = await createDeviceWithSessions();
  services = device.services;
  [session] = device.sessions;
  services.fileStorage.documentDirectoryUri = NEW_DIRECTORY_URI;
});

test('no stored value contains an absolute URI', () => {
  expect([...services.keyValueStorage.values.values()].join()).not.toContain('file:');
});

test('the Library loads the thumbnail from the new directory', async () => {
  await renderApp(services, '/library');

  expect(screen.getByTestId('session-list-item').findByType(Image).props.source).toBe(
    NEW_DIRECTORY_URI + session.thumbPath,
  );
});

test('the Video tab plays the video from the new directory, with its skeleton', async () => {
  await renderApp(services, `/session/${session.id}/video`);
  await loadVideo(session.durationMs);

  expect(getVideoPlayer().uri).toBe(NEW_DIRECTORY_URI + session.videoPath);
  expect(screen.getByTestId('skeleton-overlay')).toBeOnTheScreen();
});

test('an export reads the video from the new directory', async () => {
  const renderVideo = jest.spyOn(services.overlayRenderer, 'renderVideo');
  await renderApp(services, `/session/${session.id}`);

  await runExport();

  expect(renderVideo.mock.calls).toMatchObject([[{ videoUri: NEW_DIRECTORY_URI + session.videoPath }]]);
});

test('an interrupted analysis resumes', async () => {
  patchRecord(services, session.id, { status: 'analyzing' });
  await services.fileStorage.deletePath(getSamplePath(session.id));
  await renderApp(services);

  await pressButton('Resume');
  await waitForSessionScreen();

  expect(screen.getByTestId('session-score')).toBeOnTheScreen();
});
