import { generatePlayerTrack } from '@/test/fixtures/player-track';
import { listStoredData } from '@/test/support/stored-data';

import { blockEstimate, createLaunch, runImport, runRetry, TRACK, type Launch } from './analysis-actions';
import { recordServiceCalls, runDuringServiceCall } from './service-calls';

jest.useFakeTimers();

let launch: Launch;

beforeEach(async () => {
  launch = await createLaunch();
});

const EMPTY_STATE = { job: { status: 'idle' }, sessions: [], storedData: [], openReaderCount: 0 };

function getRemainingState({ analysis, library, services }: Launch) {
  return {
    job: analysis.getState().job,
    sessions: library.getState().sessions,
    storedData: listStoredData(services),
    openReaderCount: services.frameSource.openReaders.size,
  };
}

test.each([
  ['succeeds', null],
  ['finds no person', 'no-person'],
  ['has a failing detector', 'throw'],
] as const)(
  'Cancel during each service call of an import that %s leaves no state',
  async (_outcome, fault) => {
    // 63 frames, so that the sweep includes a whole append and the final one.
    const track = generatePlayerTrack({ durationMs: 2100, fps: 30, strokes: [] });
    launch.services.poseEstimator.getFault = () => fault;
    const callNames = recordServiceCalls(launch.services);
    await runImport(launch, track);
    expect(callNames).toContain('estimate');

    for (const [callIndex, callName] of callNames.entries()) {
      const cancelledLaunch = await createLaunch();
      const { services, analysis } = cancelledLaunch;
      services.poseEstimator.getFault = () => fault;
      runDuringServiceCall(services, callIndex, analysis.getState().cancelAnalysis);

      await runImport(cancelledLaunch, track);

      const call = `${callIndex}: ${callName}`;
      expect({ call, ...getRemainingState(cancelledLaunch) }).toEqual({ call, ...EMPTY_STATE });
    }
  },
);

test('a cancelled job that ends late does not affect the next job', async () => {
  const unblockEstimate = blockEstimate(launch.services, 90);
  await runImport(launch);
  const cancellation = launch.analysis.getState().cancelAnalysis();
  await runImport(launch);
  const [nextSession] = launch.library.getState().sessions;

  unblockEstimate();
  await cancellation;

  expect(launch.analysis.getState().job).toEqual({ status: 'completed', session: nextSession });
  expect((await createLaunch(launch.services)).library.getState().sessions).toEqual([nextSession]);
});

describe('an interrupted session', () => {
  let sessionId: string;

  beforeEach(async () => {
    blockEstimate(launch.services, 30);
    await runImport(launch);
    launch.services.frameSource.openReaders.clear();
    launch = await createLaunch(launch.services);
    sessionId = launch.library.getState().sessions[0].id;
  });

  test('is not restored by a Resume during its deletion', async () => {
    const [session] = launch.library.getState().sessions;
    void launch.library.getState().deleteSession(sessionId);

    launch.analysis.getState().retryAnalysis(session);
    await jest.runAllTimersAsync();

    expect(getRemainingState(launch)).toEqual(EMPTY_STATE);
  });

  test('cannot be resumed while its cancelled job is ending', async () => {
    blockEstimate(launch.services, 90);
    await runRetry(launch);
    void launch.analysis.getState().cancelAnalysis();

    const hasStarted = launch.analysis.getState().retryAnalysis(launch.library.getState().sessions[0]);

    expect(hasStarted).toBe(false);
  });

  test('leaves no state when it is deleted before an append of its job', async () => {
    const { fileStorage } = launch.services;
    const { appendBytes } = fileStorage;
    jest.spyOn(fileStorage, 'appendBytes').mockImplementationOnce(async (path, bytes) => {
      await launch.library.getState().deleteSession(sessionId);
      await appendBytes(path, bytes);
    });

    await runRetry(launch);

    expect(getRemainingState(launch)).toEqual(EMPTY_STATE);
  });
});

describe('an import that a recording interrupts', () => {
  const findSession = (source: string) =>
    launch.library.getState().sessions.find((session) => session.source === source)!;

  beforeEach(async () => {
    const unblockEstimate = blockEstimate(launch.services, 90);
    await runImport(launch);
    launch.services.videoPicker.enqueueClip(TRACK);
    launch.analysis.getState().analyzeRecording((await launch.services.videoPicker.pickVideo())!);
    unblockEstimate();
    await jest.runAllTimersAsync();
  });

  test('appears in the library without a relaunch', () => {
    expect(findSession('imported')).toMatchObject({ status: 'analyzing' });
  });

  test('does not share its name with the recording', () => {
    expect([findSession('imported').name, findSession('recorded').name]).toEqual(['Session 1', 'Session 2']);
  });

  test('can be resumed', async () => {
    launch.analysis.getState().retryAnalysis(findSession('imported'));
    await jest.runAllTimersAsync();

    expect(findSession('imported')).toMatchObject({ status: 'ready', frameCount: 150 });
  });
});
