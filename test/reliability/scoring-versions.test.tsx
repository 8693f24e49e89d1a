import { screen } from 'expo-router/testing-library';

import { SCORING_VERSION } from '@/src/analysis/analyze-samples';
import type { Session } from '@/src/storage/session-schema';
import { getSamplePath } from '@/src/storage/storage-layout';
import type { FakeServices } from '@/test/fakes/fake-services';
import { createDeviceWithSessions, OUTDATED_SCORES, patchRecord } from '@/test/support/device-sessions';
import { advanceTime, pressButton, renderApp } from '@/test/support/render-app';
import { REGRADE_DURATION_MS } from '@/test/support/correction-actions';

let services: FakeServices;
let session: Session;

beforeEach(async () => {
  const device = await createDeviceWithSessions(2);
  services = device.services;
  [session] = device.sessions;
  patchRecord(services, session.id, OUTDATED_SCORES);
});

async function openRoute(route: string) {
  await renderApp(services, route);
  await advanceTime(REGRADE_DURATION_MS);
}

function getTrendScores() {
  const { accessibilityLabel } = screen.getByLabelText(/oldest first/).props;
  return [...accessibilityLabel.matchAll(/(\d+) on /g)].map(([, score]) => Number(score));
}

const suspendRegrade = () =>
  jest.spyOn(services.fileStorage, 'readBytes').mockReturnValue(new Promise(() => {}));
const deleteSamples = () => services.fileStorage.deletePath(getSamplePath(session.id));
const storeNewerScores = () => patchRecord(services, session.id, { scoringVersion: SCORING_VERSION + 1 });

describe('after the background re-grade', () => {
  test('the trend has the new score', async () => {
    await openRoute('/');

    expect(getTrendScores()).toEqual([session.medianScore, session.medianScore]);
  });

  test('Compare shows its tables', async () => {
    await openRoute('/compare');

    expect(screen.getByTestId('component-table')).toBeOnTheScreen();
  });
});

describe.each([
  ['awaits its re-grade', suspendRegrade, /Updating your scores/],
  ['cannot be re-graded', deleteSamples, /Analyse the video again/],
  ['has a newer scoringVersion', storeNewerScores, /Update the app/],
])('a session that %s', (_, injectFault, expectedMessage) => {
  beforeEach(async () => {
    await injectFault();
  });

  test('is not in the trend', async () => {
    await openRoute('/');

    expect(getTrendScores()).toEqual([session.medianScore]);
  });

  test('is not compared', async () => {
    await openRoute('/compare');

    expect(screen.queryByTestId('component-table')).toBeNull();
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});

test('the Library marks a session that cannot be re-graded', async () => {
  await deleteSamples();

  await openRoute('/library');

  expect(screen.getByText('Scores out of date')).toBeOnTheScreen();
});

test('Overview analyses a session that cannot be re-graded again', async () => {
  await deleteSamples();
  await openRoute(`/session/${session.id}`);

  await pressButton('Analyse again');
  await advanceTime(1000);

  expect(screen.getByTestId('session-score')).toHaveTextContent(new RegExp(`${session.medianScore}`));
  expect(screen.queryByTestId('regrade-error')).toBeNull();
});
