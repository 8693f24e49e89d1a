import { screen, within } from 'expo-router/testing-library';

import type { Session } from '@/src/storage/session-schema';
import type { FakeServices } from '@/test/fakes/fake-services';
import { pressCorrectionButton } from '@/test/support/correction-actions';
import { SINGLE_SWING_TRACK } from '@/test/support/device-sessions';
import { pressButton, relaunchApp } from '@/test/support/render-app';
import { renderAnalyzedClip } from '@/test/support/render-session';
import { selectTab } from '@/test/support/select-tab';

let services: FakeServices;
let session: Session;

beforeEach(async () => {
  ({ services, session } = await renderAnalyzedClip(SINGLE_SWING_TRACK, '/strokes'));
  await pressCorrectionButton('Not a swing, swing 1');
});

test('Overview links to Strokes', async () => {
  await selectTab('Overview');

  await pressButton('Open Strokes');

  expect(screen).toHavePathname(`/session/${session.id}/strokes`);
});

test('Video states that no swings are counted', async () => {
  await selectTab('Video');

  expect(screen.getByTestId('current-swing')).toHaveTextContent(/No swings counted/);
});

test.each([
  { route: '/', testID: 'latest-session-card' },
  { route: '/library', testID: 'session-list-item' },
])('$testID states that no swings are counted', async ({ route, testID }) => {
  await relaunchApp(services, route);

  expect(within(screen.getByTestId(testID)).getByText('No swings counted')).toBeOnTheScreen();
});
