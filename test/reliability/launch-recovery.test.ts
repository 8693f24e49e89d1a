import { encodeJson } from '@/src/storage/json-codec';
import type { Session } from '@/src/storage/session-schema';
import { getSessionKey, getSwingsKey, SESSIONS_DIRECTORY } from '@/src/storage/storage-layout';
import { CAMERA_DIRECTORY } from '@/test/fakes/fake-file-storage';
import type { FakeServices } from '@/test/fakes/fake-services';
import { createDeviceWithSessions, launchStores } from '@/test/support/device-sessions';
import { listStoredData } from '@/test/support/stored-data';

const injectedError = new Error('Injected failure');

let services: FakeServices;
let sessions: Session[];

beforeEach(async () => {
  ({ services, sessions } = await createDeviceWithSessions(2));
});

async function launchLibrary() {
  return (await launchStores(services)).library.getState();
}

function createTemporaryFile(fileName: string) {
  const uri = services.fileStorage.createTemporaryUri(fileName);
  services.fileStorage.temporaryFiles.set(uri, new Uint8Array(4));
  return uri;
}

test.each(['prepareStorage', 'listCachedRecordings', 'listDirectory'])(
  'loads the library when %s rejects',
  async (methodName) => {
    jest.spyOn(services.fileStorage, methodName).mockRejectedValue(injectedError);

    expect(await launchLibrary()).toMatchObject({ status: 'ready', sessions });
  },
);

test('loads the library when an unused revision cannot be deleted', async () => {
  await services.keyValueStorage.setItem(getSwingsKey(sessions[0].id, 7), encodeJson([]));
  jest.spyOn(services.fileStorage, 'deletePath').mockRejectedValue(injectedError);

  expect(await launchLibrary()).toMatchObject({ status: 'ready', sessions });
});

test('hides a session whose marked deletion cannot be completed', async () => {
  await services.keyValueStorage.setItem(getSessionKey('deletion', sessions[0].id), encodeJson(true));
  jest.spyOn(services.fileStorage, 'deletePath').mockRejectedValue(injectedError);

  expect(await launchLibrary()).toMatchObject({ sessions: [sessions[1]], unreadableSessions: [] });
});

test('a key whose read rejects affects only its session', async () => {
  const { keyValueStorage } = services;
  const { getItem } = keyValueStorage;
  const unreadableKey = getSessionKey('session', sessions[0].id);
  keyValueStorage.multiGet = () => Promise.reject(injectedError);
  keyValueStorage.getItem = (key) => (key === unreadableKey ? Promise.reject(injectedError) : getItem(key));

  expect(await launchLibrary()).toMatchObject({
    sessions: [sessions[1]],
    unreadableSessions: [{ id: sessions[0].id, cause: 'corrupt' }],
  });
});

describe('a session directory without a record', () => {
  beforeEach(() => services.keyValueStorage.removeItem(getSessionKey('session', sessions[0].id)));

  test('keeps its video', async () => {
    await launchLibrary();

    expect(listStoredData(services)).toContain(sessions[0].videoPath);
  });

  test('keeps its video when it cannot be listed', async () => {
    const { listDirectory } = services.fileStorage;
    services.fileStorage.listDirectory = (path) =>
      path === SESSIONS_DIRECTORY ? listDirectory(path) : Promise.reject(injectedError);

    await launchLibrary();

    expect(listStoredData(services)).toContain(sessions[0].videoPath);
  });

  test('is deleted when it has no video', async () => {
    await services.fileStorage.deletePath(sessions[0].videoPath);

    await launchLibrary();

    expect(listStoredData(services)).not.toContainEqual(expect.stringContaining(sessions[0].id));
  });
});

test('offers a recording that the camera finished before the app was killed', async () => {
  const request = { stopSignal: new AbortController().signal, maxDurationMs: 0, onStart: () => {} };
  await services.camera.controller.recordVideo(request);

  expect((await launchLibrary()).unreadableSessions).toMatchObject([{ cause: 'missing-record' }]);
});

test('offers a cached recording at the next launch when it cannot be moved', async () => {
  createTemporaryFile(`${CAMERA_DIRECTORY}recording.mov`);
  jest.spyOn(services.fileStorage, 'moveTemporaryFile').mockRejectedValueOnce(injectedError);
  await launchLibrary();

  expect((await launchLibrary()).unreadableSessions).toMatchObject([{ cause: 'missing-record' }]);
});

test.each(['export.mp4', `${CAMERA_DIRECTORY}recording.mov`])(
  'a reload keeps the temporary file %s of a running job',
  async (fileName) => {
    const library = await launchLibrary();
    const uri = createTemporaryFile(fileName);

    await library.loadLibrary();

    expect(listStoredData(services)).toContain(uri);
  },
);
