import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import type { Session } from '@/src/storage/session-schema';
import { getSamplePath, getSessionKey } from '@/src/storage/storage-layout';
import type { FakeServices } from '@/test/fakes/fake-services';
import { copyStoredData, createDeviceWithSessions, patchRecord } from '@/test/support/device-sessions';
import { delayEstimates } from '@/test/support/pending-calls';
import { advanceTime, navigateBack, pressButton, relaunchApp, renderApp } from '@/test/support/render-app';

let services: FakeServices;
let session: Session;
let expectedData;

beforeEach(async () => {
  const device = await createDeviceWithSessions();
  services = device.services;
  [session] = device.sessions;
  await services.fileStorage.deletePath(getSamplePath(session.id));
  expectedData = copyStoredData(services);
});

async function startReanalysis() {
  await renderApp(services, `/session/${session.id}/charts`);
  await pressButton('Analyse again');
}

/** Ignores the sample file, which was already missing. */
function expectUnchangedSession() {
  const storedData = copyStoredData(services);
  storedData.files.delete(getSamplePath(session.id));
  expect(storedData).toEqual(expectedData);
  expect(screen.getByTestId('session-list-item')).toHaveTextContent(new RegExp(`${session.medianScore}`));
}

describe('a re-analysis keeps the video and the previous scores', () => {
  test.each([
    ['Cancel', () => pressButton('Cancel')],
    ['back navigation', navigateBack],
    ['a relaunch', () => relaunchApp(services)],
  ])('after %s', async (_, stopAnalysis) => {
    delayEstimates(services);
    await startReanalysis();

    await stopAnalysis();
    await advanceTime(1000);

    expectUnchangedSession();
  });

  test('after a failure', async () => {
    services.poseEstimator.getFault = () => 'no-person';
    await startReanalysis();

    await pressButton('Close');

    expectUnchangedSession();
  });
});

test('a failed re-analysis offers no Discard', async () => {
  services.poseEstimator.getFault = () => 'no-person';

  await startReanalysis();

  expect(screen.getByTestId('analysis-failed')).not.toHaveTextContent(/Discard/);
});

test.each([
  ['an invalid', () => patchRecord(services, session.id, { medians: null })],
  ['a missing', () => services.keyValueStorage.removeItem(getSessionKey('session', session.id))],
])('Cancel leaves a graded session with %s record resumable', async (_, damageRecord) => {
  await damageRecord();
  delayEstimates(services);
  await renderApp(services);
  await pressButton('Analyse');

  await pressButton('Cancel');
  await advanceTime(1000);

  expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
});

describe('Analyse again on a failed export', () => {
  beforeEach(async () => {
    await renderApp(services, `/session/${session.id}`);
    await act(async () => router.push(`/export/${session.id}`));
    await pressButton('Analyse again');
    await advanceTime(1000);
  });

  test('rebuilds the samples and opens the session', async () => {
    expect(await services.fileStorage.hasFile(getSamplePath(session.id))).toBe(true);
    expect(screen.getByTestId('session-overview')).toBeOnTheScreen();
  });

  test('leaves no second screen of the session in the history', async () => {
    await navigateBack();

    expect(screen).toHavePathname('/');
  });
});
