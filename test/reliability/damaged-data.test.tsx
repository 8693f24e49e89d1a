import { fireEvent, screen } from 'expo-router/testing-library';

import type { Session } from '@/src/storage/session-schema';
import { getMetricPath, getSamplePath, getSessionKey, getSwingsKey } from '@/src/storage/storage-layout';
import type { FakeServices } from '@/test/fakes/fake-services';
import { createDeviceWithSessions, NEWER_FORMAT_JSON, patchRecord } from '@/test/support/device-sessions';
import { advanceTime, navigateBack, pressButton, renderApp, selectRadio } from '@/test/support/render-app';
import { selectTab } from '@/test/support/select-tab';
import { listStoredData } from '@/test/support/stored-data';

let services: FakeServices;
let session: Session;

beforeEach(async () => {
  const device = await createDeviceWithSessions(2);
  services = device.services;
  [session] = device.sessions;
});

const deleteSamples = () => services.fileStorage.deletePath(getSamplePath(session.id));
const storeSwings = (text: string) => services.keyValueStorage.setItem(getSwingsKey(session.id, 1), text);

function truncateFile(path: string) {
  services.fileStorage.files.set(path, services.fileStorage.files.get(path).slice(0, 1001));
}

async function pressAndWaitForOverview(buttonName: string) {
  await pressButton(buttonName);
  await advanceTime(1000);
  expect(screen.getByTestId('session-overview')).toBeOnTheScreen();
}

describe.each([
  ['an invalid record', () => patchRecord(services, session.id, { medians: null })],
  ['a missing record', () => services.keyValueStorage.removeItem(getSessionKey('session', session.id))],
])('%s', (_, damageRecord) => {
  beforeEach(async () => damageRecord());

  test('leaves the other session in the Library', async () => {
    await renderApp(services, '/library');

    expect(screen.getByTestId('session-list-item')).toHaveTextContent(/Session 1/);
  });

  test.each(['/', '/library'])('offers its video for analysis on %s', async (route) => {
    await renderApp(services, route);

    await pressAndWaitForOverview('Analyse');
    await navigateBack();

    expect(screen.getAllByTestId('session-list-item')).toHaveLength(2);
    expect(screen.queryByTestId('recoverable-video-card')).toBeNull();
  });

  test('can be deleted with its video', async () => {
    await renderApp(services);

    await pressButton('Delete');

    expect(listStoredData(services)).not.toContainEqual(expect.stringContaining(session.id));
  });
});

test('an otherwise empty Home offers a video without a record', async () => {
  services.keyValueStorage.values.clear();

  await renderApp(services);

  expect(screen.getByTestId('empty-home')).toHaveTextContent(/We kept your video/);
});

const CONTENT_TEST_IDS = { Charts: 'wrist-speed-chart', Video: 'frame-readout', Strokes: 'swing-card-1' };

test.each([
  ['Charts', 'a missing sample file', 'charts-error', deleteSamples],
  ['Charts', 'a truncated metric file', 'charts-error', () => truncateFile(getMetricPath(session.id, 1))],
  ['Video', 'a truncated sample file', 'skeleton-error', () => truncateFile(getSamplePath(session.id))],
  ['Strokes', 'invalid swings', 'swing-list-error', () => storeSwings('{')],
])('%s rebuilds %s', async (tabName, _, errorTestId, damageData) => {
  await damageData();
  await renderApp(services, `/session/${session.id}/${tabName.toLowerCase()}`);
  expect(screen.getByTestId(errorTestId)).toHaveTextContent(/damaged/);

  await pressAndWaitForOverview('Analyse again');
  await selectTab(tabName);

  expect(screen.queryByTestId(errorTestId)).toBeNull();
  expect(screen.getByTestId(CONTENT_TEST_IDS[tabName])).toBeOnTheScreen();
});

describe('Analyse again', () => {
  beforeEach(async () => {
    await deleteSamples();
    await renderApp(services, `/session/${session.id}/charts`);
  });

  test('leaves no second screen of the session in the history', async () => {
    await pressAndWaitForOverview('Analyse again');

    await navigateBack();

    expect(screen).toHavePathname('/');
  });

  test('resets the session once after a double tap', async () => {
    const getVideoInfo = jest.spyOn(services.frameSource, 'getVideoInfo');

    fireEvent.press(screen.getByRole('button', { name: 'Analyse again' }));
    await pressAndWaitForOverview('Analyse again');

    expect(getVideoInfo).toHaveBeenCalledTimes(1);
  });

  test('reports a missing video', async () => {
    await services.fileStorage.deletePath(session.videoPath);

    await pressButton('Analyse again');

    expect(services.systemDialogs.messages).toMatchObject([
      { message: expect.stringContaining('no longer has the clip') },
    ]);
  });
});

test('a missing video leaves the scores readable', async () => {
  await services.fileStorage.deletePath(session.videoPath);

  await renderApp(services, `/session/${session.id}`);

  expect(screen.getByTestId('session-score')).toHaveTextContent(new RegExp(`${session.medianScore}`));
});

describe('data in a newer format asks for an app update', () => {
  test('in the Library', async () => {
    await services.keyValueStorage.setItem(getSessionKey('session', session.id), NEWER_FORMAT_JSON);

    await renderApp(services, '/library');

    expect(screen.getByTestId('newer-sessions-card')).toHaveTextContent(/Update the app/);
  });

  test('in a session tab, instead of offering analysis', async () => {
    await storeSwings(NEWER_FORMAT_JSON);

    await renderApp(services, `/session/${session.id}/strokes`);

    expect(screen.getByTestId('swing-list-error')).toHaveTextContent(/Update the app/);
    expect(screen.queryByRole('button', { name: 'Analyse again' })).toBeNull();
  });

  test('on Resume, with Close as the only action', async () => {
    patchRecord(services, session.id, { status: 'analyzing', revision: 0 });
    await services.keyValueStorage.setItem(getSessionKey('corrections', session.id), NEWER_FORMAT_JSON);
    await renderApp(services);

    await pressButton('Resume');

    expect(screen.getByTestId('analysis-failed')).toHaveTextContent(/Update the app/);
    expect(screen.getByRole('button')).toHaveAccessibleName('Close');
  });

  test('when a setting changes', async () => {
    await services.keyValueStorage.setItem('settings', NEWER_FORMAT_JSON);
    await renderApp(services, '/settings');

    await selectRadio('Left');

    expect(services.systemDialogs.messages).toMatchObject([
      { message: expect.stringContaining('Update the app') },
    ]);
  });
});
