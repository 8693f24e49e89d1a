import { SCORING_VERSION } from '@/src/analysis/analyze-samples';
import { ServiceError } from '@/src/services/service-error';
import { hasOutdatedScores } from '@/src/sessions/regrade-session';
import type { Session } from '@/src/storage/session-schema';
import { getSamplePath } from '@/src/storage/storage-layout';
import { createAppStores } from '@/src/stores/app-stores';
import type { FakeServices } from '@/test/fakes/fake-services';
import {
  createDeviceWithSessions,
  getSessions,
  launchStores,
  OUTDATED_SCORES,
  patchRecord,
  waitForRegrades,
} from '@/test/support/device-sessions';
import { listStoredData } from '@/test/support/stored-data';

let services: FakeServices;
let sessions: Session[];

beforeEach(async () => {
  ({ services, sessions } = await createDeviceWithSessions(3));
  for (const { id } of sessions) patchRecord(services, id, OUTDATED_SCORES);
});

async function launchAndRegrade(stores = createAppStores(services)) {
  await stores.library.getState().loadLibrary();
  await waitForRegrades(stores);
  return stores.library.getState();
}

test('the library is ready before any session is re-graded', async () => {
  const stores = await launchStores(services);

  expect(stores.library.getState()).toMatchObject({
    status: 'ready',
    sessions: sessions.map(() => OUTDATED_SCORES),
  });
  await waitForRegrades(stores);
});

test('stores the current scores of every outdated session', async () => {
  await launchAndRegrade();

  expect(getSessions(await launchStores(services))).toEqual(
    sessions.map((session) => ({ ...session, revision: 2 })),
  );
});

test('runs no pose estimation', async () => {
  const estimate = jest.spyOn(services.poseEstimator, 'estimate');

  const library = await launchAndRegrade();

  expect(library.regradeFailures).toEqual({});
  expect(estimate).not.toHaveBeenCalled();
});

test('finishes one session before it reads the next', async () => {
  const readBytes = jest.spyOn(services.fileStorage, 'readBytes');
  let pathsReadBeforeWrite: string[] = [];
  jest.spyOn(services.fileStorage, 'writeBytes').mockImplementationOnce(async () => {
    pathsReadBeforeWrite = readBytes.mock.calls.flat();
  });

  await launchAndRegrade();

  expect(pathsReadBeforeWrite.filter((path) => path.endsWith('samples.bin'))).toEqual([
    getSamplePath(sessions[0].id),
  ]);
});

test('a session without samples does not block the others', async () => {
  await services.fileStorage.deletePath(getSamplePath(sessions[0].id));

  const library = await launchAndRegrade();

  expect(library.sessions.map(hasOutdatedScores)).toEqual([true, false, false]);
});

test('the next launch repeats a re-grade that failed on a full device', async () => {
  const storageFullError = new ServiceError('storage-full', 'Injected failure');
  jest.spyOn(services.fileStorage, 'writeBytes').mockRejectedValueOnce(storageFullError);
  expect((await launchAndRegrade()).regradeFailures).toEqual({ [sessions[0].id]: 'storage-full' });

  const library = await launchAndRegrade();

  expect(library.sessions[0].scoringVersion).toBe(SCORING_VERSION);
});

test('does not re-grade a session with a newer scoringVersion', async () => {
  patchRecord(services, sessions[0].id, { scoringVersion: SCORING_VERSION + 1 });

  const library = await launchAndRegrade();

  expect(library.sessions[0]).toMatchObject({ scoringVersion: SCORING_VERSION + 1, revision: 1 });
});

test('a correction waits for at most one background re-grade', async () => {
  const stores = await launchStores(services);

  await stores.library.getState().setSlowMotionFactor(sessions[2].id, 2);

  expect(getSessions(stores).map(hasOutdatedScores)).toEqual([false, true, false]);
  await waitForRegrades(stores);
});

test('stopRegrading completes the current session and starts no other', async () => {
  jest.useFakeTimers();
  const stores = await launchStores(services);

  stores.library.getState().stopRegrading();
  await jest.runAllTimersAsync();
  jest.useRealTimers();

  expect(getSessions(stores).map(hasOutdatedScores)).toEqual([false, true, true]);
});

describe.each(['readBytes', 'writeBytes', 'deletePath'])("during a re-grade's %s", (methodName) => {
  /** Starts `runAction` when the first re-grade calls the method. */
  function regradeWithConcurrentAction(runAction) {
    const stores = createAppStores(services);
    const callMethod = services.fileStorage[methodName];
    jest.spyOn(services.fileStorage, methodName).mockImplementationOnce((...args) => {
      void runAction(stores.library.getState());
      return callMethod(...args);
    });
    return launchAndRegrade(stores);
  }

  test('a rename is not undone', async () => {
    const library = await regradeWithConcurrentAction(({ renameSession }) =>
      renameSession(sessions[0].id, 'Serves'),
    );

    expect(library.sessions[0]).toMatchObject({ name: 'Serves', scoringVersion: SCORING_VERSION });
    expect(getSessions(await launchStores(services))).toEqual(library.sessions);
  });

  test('a deletion is not undone', async () => {
    const library = await regradeWithConcurrentAction(({ deleteSession }) => deleteSession(sessions[0].id));

    expect(library.sessions).toHaveLength(2);
    expect(listStoredData(services)).not.toContainEqual(expect.stringContaining(sessions[0].id));
  });
});
