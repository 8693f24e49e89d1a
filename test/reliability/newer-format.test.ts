import { SCORING_VERSION } from '@/src/analysis/analyze-samples';
import { FORMAT_VERSION } from '@/src/storage/format-version';
import { NewerFormatError } from '@/src/storage/storage-errors';
import { getMetricPath, getSamplePath, getSessionKey, getSwingsKey } from '@/src/storage/storage-layout';
import type { FakeServices } from '@/test/fakes/fake-services';
import {
  copyStoredData,
  createDeviceWithSessions,
  getSessions,
  launchStores,
  NEWER_FORMAT_JSON,
  OUTDATED_SCORES,
  patchRecord,
  waitForAnalysis,
  waitForRegrades,
} from '@/test/support/device-sessions';

const VERSION_BYTE_OFFSET = 4;

let services: FakeServices;
let id: string;

beforeEach(async () => {
  const device = await createDeviceWithSessions();
  services = device.services;
  id = device.sessions[0].id;
});

function storeNewerValue(key: string) {
  services.keyValueStorage.values.set(key, NEWER_FORMAT_JSON);
}

function storeNewerFile(path: string) {
  services.fileStorage.files.get(path)[VERSION_BYTE_OFFSET] = FORMAT_VERSION + 1;
}

describe.each([
  ['record', () => storeNewerValue(getSessionKey('session', id))],
  ['corrections value', () => storeNewerValue(getSessionKey('corrections', id))],
  ['swings value', () => storeNewerValue(getSwingsKey(id, 1))],
  ['sample file', () => storeNewerFile(getSamplePath(id))],
  ['metric file', () => storeNewerFile(getMetricPath(id, 1))],
  ['scoringVersion', () => patchRecord(services, id, { scoringVersion: SCORING_VERSION + 1 })],
])('a session with a newer %s', (_, storeNewerData) => {
  let expectedData;
  let library;

  beforeEach(async () => {
    patchRecord(services, id, OUTDATED_SCORES);
    storeNewerData();
    expectedData = copyStoredData(services);
    const stores = await launchStores(services);
    await waitForRegrades(stores);
    library = stores.library.getState();
  });

  test('is not changed by a launch', () => {
    expect(copyStoredData(services)).toEqual(expectedData);
  });

  test('is not changed by a correction', async () => {
    await expect(library.setSlowMotionFactor(id, 2)).rejects.toThrow(NewerFormatError);

    expect(copyStoredData(services)).toEqual(expectedData);
  });

  test('is not changed by a reset', async () => {
    await expect(library.resetSession(id, 'auto')).rejects.toThrow(NewerFormatError);

    expect(copyStoredData(services)).toEqual(expectedData);
  });
});

test.each([
  ['corrections value', () => storeNewerValue(getSessionKey('corrections', id))],
  ['sample file', () => storeNewerFile(getSamplePath(id))],
])('resuming an analysis with a newer %s fails without a write', async (_, storeNewerData) => {
  patchRecord(services, id, { status: 'analyzing' });
  storeNewerData();
  const expectedData = copyStoredData(services);
  const stores = await launchStores(services);

  stores.analysis.getState().retryAnalysis(getSessions(stores)[0]);
  await waitForAnalysis(stores);

  expect(stores.analysis.getState().job).toMatchObject({ status: 'failed', cause: 'newer-format' });
  expect(copyStoredData(services)).toEqual(expectedData);
});

test('newer settings are not overwritten', async () => {
  storeNewerValue('settings');
  const { settings } = await launchStores(services);

  await expect(settings.getState().setHandedHint('left')).rejects.toThrow(NewerFormatError);

  expect(await services.keyValueStorage.getItem('settings')).toBe(NEWER_FORMAT_JSON);
});
