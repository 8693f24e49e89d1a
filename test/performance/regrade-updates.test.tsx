import { screen } from 'expo-router/testing-library';

import * as trendPoints from '@/src/components/home/trend-points';
import { getSamplePath } from '@/src/storage/storage-layout';
import { createDeviceWithSessions, OUTDATED_SCORES, patchRecord } from '@/test/support/device-sessions';
import { advanceTime, pressButton, renderApp } from '@/test/support/render-app';
import { selectTab } from '@/test/support/select-tab';

async function createOutdatedDevice(sessionCount: number) {
  const device = await createDeviceWithSessions(sessionCount);
  for (const { id } of device.sessions) patchRecord(device.services, id, OUTDATED_SCORES);
  return device;
}

/** One `act` batches its renders, so each millisecond has its own. */
async function runRegrades() {
  for (let elapsedMs = 0; elapsedMs < 500; elapsedMs++) await advanceTime(1);
}

afterEach(() => jest.restoreAllMocks());

test('ten consecutive re-grades rebuild the trend at most twice', async () => {
  const { services } = await createOutdatedDevice(10);
  await renderApp(services);
  const selectTrendPoints = jest.spyOn(trendPoints, 'selectTrendPoints');

  await runRegrades();

  expect(selectTrendPoints.mock.calls.length).toBeLessThanOrEqual(2);
  expect(selectTrendPoints.mock.results.at(-1)?.value).toHaveLength(10);
});

test('a re-graded session opens its new swings before the Library has updated its row', async () => {
  const { services, sessions } = await createOutdatedDevice(3);
  const { readBytes } = services.fileStorage;
  const blockedPath = getSamplePath(sessions[2].id);
  services.fileStorage.readBytes = (path) => (path === blockedPath ? new Promise(() => {}) : readBytes(path));
  await renderApp(services, '/library');
  await runRegrades();

  await pressButton(new RegExp(sessions[1].name));
  await selectTab('Strokes');

  expect(screen.getByTestId('swing-card-1')).toBeOnTheScreen();
});
