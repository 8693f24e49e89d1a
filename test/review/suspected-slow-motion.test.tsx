import { screen, within } from 'expo-router/testing-library';

import { analyzeTrack } from '@/src/analysis/analyze-track';
import { describeScore } from '@/src/format/numbers';
import type { Session } from '@/src/storage/session-schema';
import type { FakeServices } from '@/test/fakes/fake-services';
import { generatePlayerTrack } from '@/test/fixtures/player-track';
import { slowTrack } from '@/test/fixtures/track-timing';
import { pressButton, relaunchApp } from '@/test/support/render-app';
import { renderAnalyzedClip } from '@/test/support/render-session';
import { selectTab } from '@/test/support/select-tab';
import { selectVideoSpeed } from '@/test/support/correction-actions';

const realTimeTrack = generatePlayerTrack({ fps: 60 });

let services: FakeServices;
let session: Session;

beforeEach(async () => {
  ({ services, session } = await renderAnalyzedClip(slowTrack(realTimeTrack, 4)));
});

test.each(['Overview', 'Charts', 'Strokes', 'Coaching'])('%s asks for the speed', async (tabName) => {
  await selectTab(tabName);

  expect(screen.getByRole('heading', { name: 'This looks like slow motion' })).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Form score/)).toBeNull();
});

test('no speed is preselected', () => {
  expect(screen.getAllByRole('radio', { checked: false })).toHaveLength(5);
});

test('"Watch the video first" shows the clip with the speed options', async () => {
  await pressButton('Watch the video first');

  expect(screen.getByTestId('skeleton-video')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: '4× slow motion' })).toBeOnTheScreen();
});

test('the true speed gives the score of the real-time clip', async () => {
  const expectedScore = analyzeTrack(realTimeTrack).swings[0].score;

  await selectVideoSpeed('4× slow motion');

  expect(screen.getByText('1 of 1 swing graded')).toBeOnTheScreen();
  expect(screen.getByLabelText(describeScore('Form score', expectedScore))).toBeOnTheScreen();
});

test('"Normal" replaces the prompt with the Overview', async () => {
  await selectVideoSpeed('Normal');

  expect(screen.getByTestId('session-overview')).toBeOnTheScreen();
});

test.each(['Export video', 'Share card'])('"%s" asks for the speed first', async (name) => {
  await pressButton('Session menu');

  await pressButton(name);

  expect(screen.getByTestId('video-speed-sheet')).toBeOnTheScreen();
});

test.each([
  { route: '/', testID: 'latest-session-card' },
  { route: '/library', testID: 'session-list-item' },
  { route: '/share/[id]', testID: 'share-card' },
])('$testID states that the speed is needed after a relaunch', async ({ route, testID }) => {
  await relaunchApp(services, route.replace('[id]', session.id));

  expect(within(screen.getByTestId(testID)).getByText('Video speed needed')).toBeOnTheScreen();
});
