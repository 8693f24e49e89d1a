import { ServiceError } from '@/src/services/service-error';
import { createFakeServices, type FakeServices } from '@/test/fakes/fake-services';
import { listStoredData } from '@/test/support/stored-data';

import { createSession } from './create-session';
import { createWorkflowContext } from './workflow-context';

const STORED_VIDEO_PATH = expect.stringMatching(/^sessions\/.+\/video\.mp4$/);
const rejectWrite = () => Promise.reject(new ServiceError('storage-full', 'Injected failure'));

let services: FakeServices;

beforeEach(() => {
  services = createFakeServices();
});

async function createSessionFromClip(source: 'recorded' | 'imported', durationMs = 5000) {
  services.videoPicker.enqueueClip({ width: 1920, height: 1080, fps: 30, durationMs, frames: [] });
  const video = await services.videoPicker.pickVideo();
  const details = { name: 'Session 1', source, handedHint: 'auto' } as const;
  return createSession(createWorkflowContext(services), video!, details);
}

async function expectCreationToFail(source: 'recorded' | 'imported', durationMs?: number) {
  await expect(createSessionFromClip(source, durationMs)).rejects.toThrow();
}

test('keeps a recording in its session directory when storing its record fails', async () => {
  services.keyValueStorage.setItem = rejectWrite;

  await expectCreationToFail('recorded');

  expect(listStoredData(services)).toContainEqual(STORED_VIDEO_PATH);
});

test('keeps a recording in its session directory when reading its metadata fails', async () => {
  services.frameSource.getVideoInfo = () => Promise.reject(new Error('Injected failure'));

  await expectCreationToFail('recorded');

  expect(listStoredData(services)).toEqual([STORED_VIDEO_PATH]);
});

test('keeps the temporary file of a recording that cannot be moved', async () => {
  services.fileStorage.moveTemporaryFile = rejectWrite;

  await expectCreationToFail('recorded');

  expect(services.fileStorage.temporaryFiles.size).toBe(1);
});

test('deletes a recording that is shorter than 1 second', async () => {
  await expectCreationToFail('recorded', 999);

  expect(listStoredData(services)).toEqual([]);
});

test('deletes an import when storing its record fails', async () => {
  services.keyValueStorage.setItem = rejectWrite;

  await expectCreationToFail('imported');

  expect(listStoredData(services)).toEqual([]);
});

test('deletes a temporary thumbnail that cannot be moved', async () => {
  const { moveTemporaryFile } = services.fileStorage;
  services.fileStorage.moveTemporaryFile = (uri, path) =>
    path.endsWith('.jpg') ? rejectWrite() : moveTemporaryFile(uri, path);

  await createSessionFromClip('imported');

  expect(services.fileStorage.temporaryFiles.size).toBe(0);
});

test('rejects with the original cause when deleting the rejected clip fails', async () => {
  services.fileStorage.deleteTemporaryFile = () => Promise.reject(new Error('Injected failure'));

  await expect(createSessionFromClip('imported', 999)).rejects.toMatchObject({ code: 'too-short' });
});
