import { screen } from 'expo-router/testing-library';

import type { FakeServices } from '@/test/fakes/fake-services';
import { SINGLE_SWING_TRACK } from '@/test/support/device-sessions';
import { pressButton } from '@/test/support/render-app';
import { renderAnalyzedClip } from '@/test/support/render-session';
import { selectTab } from '@/test/support/select-tab';

let services: FakeServices;

// The Video tab resolves its video's URI while it renders.
beforeEach(async () => {
  ({ services } = await renderAnalyzedClip(SINGLE_SWING_TRACK));
  const { getUri } = services.fileStorage;
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  services.fileStorage.getUri = (path) => {
    if (path.endsWith('.mp4')) throw new Error('Injected render failure');
    return getUri(path);
  };
  await selectTab('Video');
  services.fileStorage.getUri = getUri;
  logError.mockRestore();
});

test('a render error shows the error screen', () => {
  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
});

test('Try again renders the screen again', async () => {
  await pressButton('Try again');

  expect(screen.getByTestId('session-screen')).toBeOnTheScreen();
});

test('Try again does not repeat the launch clean-up', async () => {
  const prepareStorage = jest.spyOn(services.fileStorage, 'prepareStorage');

  await pressButton('Try again');

  expect(prepareStorage).not.toHaveBeenCalled();
});

test('Go back returns to Home', async () => {
  await pressButton('Go back');

  expect(screen.getByTestId('latest-session-card')).toBeOnTheScreen();
});
