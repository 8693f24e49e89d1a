import { MAX_CLIP_DURATION_MS } from '@/src/sessions/clip-limits';
import { createAppStores } from '@/src/stores/app-stores';
import { createFakeServices, type FakeServices } from '@/test/fakes/fake-services';
import { listCrashOutcomes, recoverDevice } from '@/test/support/crash-sweep';
import {
  createDeviceWithSessions,
  getSessions,
  importSession,
  launchStores,
  OUTDATED_SCORES,
  patchRecord,
  SINGLE_SWING_TRACK,
  waitForAnalysis,
  waitForRegrades,
} from '@/test/support/device-sessions';
import { CAMERA_DIRECTORY } from '@/test/fakes/fake-file-storage';

const EMPTY_DEVICE = { sessions: [], unreferencedData: [] };
const RECORDING = { uri: `file:///cache/${CAMERA_DIRECTORY}recording.mp4`, fileName: 'recording.mp4' };

/** The outcome of one uninterrupted import. */
let intactDevice;

beforeAll(async () => {
  intactDevice = await recoverDevice(await createDeviceWithSession());
});

async function createDeviceWithSession(recordFields = {}) {
  const { services, sessions } = await createDeviceWithSessions();
  patchRecord(services, sessions[0].id, recordFields);
  return services;
}

async function createDeviceWithRecording() {
  const services = createFakeServices();
  const { temporaryFiles } = services.fileStorage;
  services.videoPicker.enqueueClip(SINGLE_SWING_TRACK);
  const { uri } = await services.videoPicker.pickVideo();
  temporaryFiles.set(RECORDING.uri, temporaryFiles.get(uri));
  return services;
}

async function launchLibrary(services: FakeServices) {
  const stores = await launchStores(services);
  return { library: stores.library.getState(), sessionId: getSessions(stores)[0].id };
}

test('an uninterrupted import leaves one graded session and no other data', () => {
  expect(intactDevice).toMatchObject({
    sessions: [{ status: 'ready', hasVideo: true, swings: [{ graded: true }] }],
    unreferencedData: [],
  });
});

test('a crash during import or analysis leaves no data, or a video that gives the uninterrupted result', async () => {
  const outcomes = await listCrashOutcomes(
    async () => createFakeServices(),
    async (services) => importSession(services, await launchStores(services)),
  );

  expect(outcomes).toEqual([EMPTY_DEVICE, intactDevice]);
});

test('a crash during the import of a clip above the maximum duration leaves no data', async () => {
  const outcomes = await listCrashOutcomes(
    async () => createFakeServices(),
    async (services) => {
      const stores = await launchStores(services);
      services.videoPicker.enqueueClip({ ...SINGLE_SWING_TRACK, durationMs: MAX_CLIP_DURATION_MS + 1 });
      await stores.analysis.getState().importVideo();
      await waitForAnalysis(stores);
    },
  );

  expect(outcomes).toEqual([EMPTY_DEVICE]);
});

test('no crash after a recording has ended loses it', async () => {
  const outcomes = await listCrashOutcomes(createDeviceWithRecording, (services) => {
    const stores = createAppStores(services);
    stores.analysis.getState().analyzeRecording(RECORDING);
    return waitForAnalysis(stores);
  });

  expect(outcomes).toEqual([intactDevice]);
});

test('a crash during a rename leaves the old or the new name', async () => {
  const outcomes = await listCrashOutcomes(createDeviceWithSession, async (services) => {
    const { library, sessionId } = await launchLibrary(services);
    await library.renameSession(sessionId, 'Serves');
  });

  const renamedDevice = { ...intactDevice, sessions: [{ ...intactDevice.sessions[0], name: 'Serves' }] };
  expect(outcomes).toEqual([intactDevice, renamedDevice]);
});

test('the next launch completes a background re-grade after a crash', async () => {
  const outcomes = await listCrashOutcomes(
    () => createDeviceWithSession(OUTDATED_SCORES),
    async (services) => waitForRegrades(await launchStores(services)),
  );

  expect(outcomes).toEqual([intactDevice]);
});

test('a crash during a correction applies it to both the corrections and the scores, or to neither', async () => {
  async function applyCorrection(services: FakeServices) {
    const { library, sessionId } = await launchLibrary(services);
    await library.setSwingExcluded(sessionId, intactDevice.sessions[0].swings[0], true);
    return services;
  }
  const correctedDevice = await recoverDevice(await applyCorrection(await createDeviceWithSession()));

  const outcomes = await listCrashOutcomes(createDeviceWithSession, applyCorrection);

  expect(outcomes).toEqual([intactDevice, correctedDevice]);
});

test('a crash during a deletion leaves the whole session or no data', async () => {
  const outcomes = await listCrashOutcomes(createDeviceWithSession, async (services) => {
    const { library, sessionId } = await launchLibrary(services);
    await library.deleteSession(sessionId);
  });

  expect(outcomes).toEqual([intactDevice, EMPTY_DEVICE]);
});
