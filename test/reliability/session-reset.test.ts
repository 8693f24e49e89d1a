import type { Session } from '@/src/storage/session-schema';
import { getSamplePath, getSessionKey } from '@/src/storage/storage-layout';
import type { AppStores } from '@/src/stores/app-stores';
import type { FakeServices } from '@/test/fakes/fake-services';
import {
  copyStoredData,
  createDeviceWithSessions,
  getSessions,
  launchStores,
  patchRecord,
  waitForAnalysis,
} from '@/test/support/device-sessions';

let services: FakeServices;
let session: Session;

beforeEach(async () => {
  const device = await createDeviceWithSessions();
  services = device.services;
  [session] = device.sessions;
});

async function analyzeAgain(launchedStores?: AppStores) {
  const stores = launchedStores ?? (await launchStores(services));
  stores.analysis.getState().retryAnalysis(await stores.library.getState().resetSession(session.id, 'auto'));
  await waitForAnalysis(stores);
  return getSessions(stores)[0];
}

test('keeps the valid name, date and source of an invalid record', async () => {
  const validFields = { name: 'Serves', createdAt: '2026-05-01T10:00:00.000Z' };
  patchRecord(services, session.id, { ...validFields, medianScore: 'high', width: null });

  expect(await analyzeAgain()).toEqual({ ...session, ...validFields, revision: 2 });
});

test('treats the video of an unparsable record as a recording', async () => {
  await services.keyValueStorage.setItem(getSessionKey('session', session.id), '{');

  expect(await analyzeAgain()).toMatchObject({ status: 'ready', source: 'recorded' });
});

test('keeps the corrections', async () => {
  await (await launchStores(services)).library.getState().setSlowMotionFactor(session.id, 2);
  await services.fileStorage.deletePath(getSamplePath(session.id));

  expect(await analyzeAgain()).toMatchObject({ status: 'ready', slowMotionFactor: 2 });
});

test('keeps the video speed when both the record and the corrections are invalid', async () => {
  await (await launchStores(services)).library.getState().setSlowMotionFactor(session.id, 2);
  await services.keyValueStorage.setItem(getSessionKey('corrections', session.id), '{');
  patchRecord(services, session.id, { medians: null });

  expect(await analyzeAgain()).toMatchObject({ status: 'ready', slowMotionFactor: 2 });
});

test('keeps readable samples, and estimates no pose again', async () => {
  const estimate = jest.spyOn(services.poseEstimator, 'estimate');

  expect(await analyzeAgain()).toEqual({ ...session, revision: 2 });
  expect(estimate).not.toHaveBeenCalled();
});

test('keeps the new result when Cancel follows its completion', async () => {
  const stores = await launchStores(services);
  await analyzeAgain(stores);

  await stores.analysis.getState().cancelAnalysis();

  expect(getSessions(stores)).toEqual([{ ...session, revision: 2 }]);
});

test('is not prevented by invalid corrections', async () => {
  await services.keyValueStorage.setItem(getSessionKey('corrections', session.id), '{');

  expect(await analyzeAgain()).toEqual({ ...session, revision: 2 });
});

test.each([
  ['missing', () => services.fileStorage.deletePath(session.videoPath)],
  ['unreadable', () => services.fileStorage.writeBytes(session.videoPath, new Uint8Array(0))],
])('changes nothing when the video is %s', async (_, damageVideo) => {
  await damageVideo();
  const expectedData = copyStoredData(services);

  await expect(analyzeAgain()).rejects.toThrow(/No (readable )?video exists/);

  expect(copyStoredData(services)).toEqual(expectedData);
});
