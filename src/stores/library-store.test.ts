import { analyzeSession } from '@/src/sessions/analyze-session';
import { createSession } from '@/src/sessions/create-session';
import { yieldToEventLoop } from '@/src/services/event-loop';
import { ServiceError } from '@/src/services/service-error';
import { createWorkflowContext } from '@/src/sessions/workflow-context';
import { CorruptDataError, SessionNotFoundError } from '@/src/storage/storage-errors';
import { getSamplePath } from '@/src/storage/storage-layout';
import { createFakeServices } from '@/test/fakes/fake-services';
import { generatePlayerTrack } from '@/test/fixtures/player-track';
import { listStoredData } from '@/test/support/stored-data';

import { createLibraryStore } from './library-store';

const track = generatePlayerTrack({ strokes: [{ peakMs: 2000 }, { peakMs: 6000 }, { peakMs: 10_000 }] });
const storageFullError = new ServiceError('storage-full', 'Injected failure');

async function createLibraryWithSession() {
  const services = createFakeServices();
  const context = createWorkflowContext(services);
  services.videoPicker.enqueueClip(track);
  const video = await services.videoPicker.pickVideo();
  const session = await createSession(context, video!, {
    name: 'Clip',
    source: 'imported',
    handedHint: 'auto',
  });
  await analyzeSession(context, session, { signal: new AbortController().signal, onProgress: () => {} });
  const store = createLibraryStore(context);
  await store.getState().loadLibrary();
  const getSession = () => store.getState().sessions[0];
  const swings = await context.repository.readSwings(getSession());
  return {
    services,
    repository: context.repository,
    library: store.getState(),
    id: session.id,
    swings,
    getSession,
  };
}

test('applies every one of several overlapping corrections in call order', async () => {
  const { library, repository, id, swings, getSession } = await createLibraryWithSession();

  await Promise.all([
    library.setSwingExcluded(id, swings[0], true),
    library.setSwingExcluded(id, swings[1], true),
    library.setSwingExcluded(id, swings[2], true),
    library.setSwingExcluded(id, swings[1], false),
  ]);

  const storedSwings = await repository.readSwings(getSession());
  expect(storedSwings.map(({ excluded }) => excluded)).toEqual([true, false, true]);
});

test('a correction rejects when its result cannot be stored', async () => {
  const { services, library, id } = await createLibraryWithSession();
  jest.spyOn(services.fileStorage, 'writeBytes').mockRejectedValueOnce(storageFullError);

  await expect(library.setSlowMotionFactor(id, 2)).rejects.toBe(storageFullError);
});

test('a failed correction does not take effect with the next one', async () => {
  const { services, library, id, swings, getSession } = await createLibraryWithSession();
  jest.spyOn(services.fileStorage, 'writeBytes').mockRejectedValueOnce(storageFullError);
  await library.setSlowMotionFactor(id, 2).catch(() => {});

  await library.setSwingExcluded(id, swings[0], true);

  expect(getSession()).toMatchObject({ slowMotionFactor: 1, swingCount: 2 });
});

test('a correction succeeds when the previous revision cannot be deleted', async () => {
  const { services, library, id, getSession } = await createLibraryWithSession();
  jest.spyOn(services.fileStorage, 'deletePath').mockRejectedValueOnce(new Error('Injected failure'));

  await library.setSlowMotionFactor(id, 2);

  expect(getSession().slowMotionFactor).toBe(2);
});

test('a correction without a sample file leaves the record unchanged', async () => {
  const { services, library, repository, id, getSession } = await createLibraryWithSession();
  services.fileStorage.files.delete(getSamplePath(id));

  await expect(library.setSlowMotionFactor(id, 2)).rejects.toThrow(CorruptDataError);

  expect(await repository.readSession(id)).toEqual(getSession());
});

test('a re-grade keeps a concurrent rename', async () => {
  const { library, id, getSession } = await createLibraryWithSession();
  const regrade = library.setSlowMotionFactor(id, 2);
  await yieldToEventLoop();

  await library.renameSession(id, 'Serves');
  await regrade;

  expect(getSession()).toMatchObject({ name: 'Serves', slowMotionFactor: 2 });
});

test('a re-grade writes nothing after a concurrent deletion', async () => {
  const { services, library, id } = await createLibraryWithSession();
  const regrade = library.setSlowMotionFactor(id, 2);
  await yieldToEventLoop();

  await library.deleteSession(id);

  await expect(regrade).rejects.toThrow(SessionNotFoundError);
  expect(listStoredData(services)).toEqual([]);
});
