import { screen, within } from 'expo-router/testing-library';

import { createFakeServices, type FakeServices } from '@/test/fakes/fake-services';
import { generatePlayerTrack } from '@/test/fixtures/player-track';
import { advanceTime, importClip, pressButton, relaunchApp, renderApp } from '@/test/support/render-app';
import { selectTab } from '@/test/support/select-tab';
import { REGRADE_DURATION_MS } from '@/test/support/video-speed-actions';

let services: FakeServices;
let sessionPath: string;

beforeEach(async () => {
  services = createFakeServices();
  const app = await renderApp(services);
  await importClip(services, generatePlayerTrack());
  sessionPath = app.getPathname();
  await selectTab('Strokes');
  await pressButton('Not a swing, swing 1');
  await advanceTime(REGRADE_DURATION_MS);
});

test('Overview points to Strokes', async () => {
  await selectTab('Overview');

  await pressButton('Open Strokes');

  expect(screen).toHavePathname(`${sessionPath}/strokes`);
});

test('Video says that no swings are counted', async () => {
  await selectTab('Video');

  expect(screen.getByTestId('current-swing')).toHaveTextContent(/No swings counted/);
});

test.each([
  { route: '/', testID: 'latest-session-card' },
  { route: '/library', testID: 'session-list-item' },
])('$testID says that no swings are counted', async ({ route, testID }) => {
  await relaunchApp(services, route);

  expect(within(screen.getByTestId(testID)).getByText('No swings counted')).toBeOnTheScreen();
});
