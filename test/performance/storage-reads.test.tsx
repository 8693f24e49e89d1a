import { screen } from 'expo-router/testing-library';

import { getMetricPath, getSamplePath, getSwingsKey } from '@/src/storage/storage-layout';
import type { FakeServices } from '@/test/fakes/fake-services';
import { pressCorrectionButton } from '@/test/support/correction-actions';
import { createDeviceWithSessions } from '@/test/support/device-sessions';
import { renderApp } from '@/test/support/render-app';
import { selectTab } from '@/test/support/select-tab';

/** Returns a function that lists the swings key or the file path of each later read. */
function spyOnLargeReads({ fileStorage, keyValueStorage }: FakeServices) {
  const getItem = jest.spyOn(keyValueStorage, 'getItem');
  const multiGet = jest.spyOn(keyValueStorage, 'multiGet');
  const readBytes = jest.spyOn(fileStorage, 'readBytes');
  return () => {
    const keys = [...getItem.mock.calls.flat(), ...multiGet.mock.calls.flat(2)];
    return [...keys.filter((key) => key.startsWith('swings:')), ...readBytes.mock.calls.flat()];
  };
}

test.each([
  ['Home', '/', 'trend-chart'],
  ['Library', '/library', 'library-list'],
  ['Compare in Numbers mode', '/compare', 'component-table'],
  ['Overview', '/session/[id]', 'session-overview'],
])('%s reads no swings and no file', async (_screenName, route, testId) => {
  const { services, sessions } = await createDeviceWithSessions(2);
  const listLargeReads = spyOnLargeReads(services);

  await renderApp(services, route.replace('[id]', sessions[0].id));

  expect(screen.getByTestId(testId)).toBeOnTheScreen();
  expect(listLargeReads()).toEqual([]);
});

test("a session's tabs share one read of its swings, samples and metrics", async () => {
  const { services, sessions } = await createDeviceWithSessions();
  const [{ id, revision }] = sessions;
  const listLargeReads = spyOnLargeReads(services);
  await renderApp(services, `/session/${id}`);

  for (const tabName of ['Video', 'Charts', 'Strokes', 'Coaching', 'Video']) await selectTab(tabName);

  expect(listLargeReads().sort()).toEqual([
    getMetricPath(id, revision),
    getSamplePath(id),
    getSwingsKey(id, revision),
  ]);
});

test('excluding a swing reuses the samples that are on screen', async () => {
  const { services, sessions } = await createDeviceWithSessions();
  const [{ id, revision }] = sessions;
  await renderApp(services, `/session/${id}/charts`);
  await selectTab('Strokes');
  const listLargeReads = spyOnLargeReads(services);

  await pressCorrectionButton('Not a swing, swing 1');

  expect(listLargeReads()).toContain(getSwingsKey(id, revision + 1));
  expect(listLargeReads()).not.toContain(getMetricPath(id, revision + 1));
});
