import type { VideoFrame } from '@/src/services/frame-source';
import { ServiceError } from '@/src/services/service-error';
import { LIFECYCLE_EVENT_TIMEOUT_MS } from '@/src/sessions/run-in-foreground';
import { listStoredData } from '@/test/support/stored-data';

import {
  blockEstimate,
  countSavedFrames,
  expectUninterruptedResult,
  getFrameTimeMs,
  createLaunch,
  runImport,
  type Launch,
} from './analysis-actions';

jest.useFakeTimers();

let launch: Launch;

beforeEach(async () => {
  launch = await createLaunch();
});

async function returnToForeground() {
  launch.services.appLifecycle.setState('active');
  await jest.runAllTimersAsync();
}

describe.each(['inactive', 'background'] as const)('state=%s during frameIndex=90', (state) => {
  beforeEach(async () => {
    const unblockEstimate = blockEstimate(launch.services, 90);
    await runImport(launch);
    launch.services.appLifecycle.setState(state);
    unblockEstimate();
    await jest.runAllTimersAsync();
  });

  test('saves every earlier frame', async () => {
    expect(await countSavedFrames(launch)).toBe(90);
  });

  test('closes the reader', () => {
    expect(launch.services.frameSource.openReaders.size).toBe(0);
  });

  test('resumes in the foreground and gives the uninterrupted result', async () => {
    await returnToForeground();

    await expectUninterruptedResult(launch);
  });

  test('leaves no listener after completion', async () => {
    await returnToForeground();

    expect(launch.services.appLifecycle.listeners.size).toBe(0);
  });

  test('does not delay a cancellation until the foreground', async () => {
    await launch.analysis.getState().cancelAnalysis();

    expect(listStoredData(launch.services)).toEqual([]);
  });
});

test('repeats an estimate that fails after the app has left and re-entered the foreground', async () => {
  const { appLifecycle, poseEstimator } = launch.services;
  const unblockEstimate = blockEstimate(launch.services, 90);
  await runImport(launch);

  appLifecycle.setState('background');
  appLifecycle.setState('active');
  jest.spyOn(poseEstimator, 'getFault').mockReturnValueOnce('throw');
  unblockEstimate();
  await jest.runAllTimersAsync();

  await expectUninterruptedResult(launch);
});

/** Returns whether the system has reclaimed its resources: from `frameIndex` until the next `active` state. */
function scheduleSuspension(frameIndex: number): (tMs: number) => boolean {
  const { appLifecycle } = launch.services;
  let hasReturned = false;
  appLifecycle.subscribe((state) => (hasReturned = state === 'active'));
  setTimeout(() => appLifecycle.setState('background'), LIFECYCLE_EVENT_TIMEOUT_MS - 1);
  return (tMs) => !hasReturned && tMs >= getFrameTimeMs(frameIndex);
}

function suspendEstimator(frameIndex: number) {
  const isSuspended = scheduleSuspension(frameIndex);
  launch.services.poseEstimator.getFault = (tMs) => (isSuspended(tMs) ? 'throw' : null);
}

function suspendDecoder(frameIndex: number, readWhileSuspended: () => Promise<VideoFrame | null>) {
  const isSuspended = scheduleSuspension(frameIndex);
  const { openFrameReader } = launch.services.frameSource;
  launch.services.frameSource.openFrameReader = async (videoUri, options) => {
    const reader = await openFrameReader(videoUri, options);
    return {
      close: reader.close,
      async readNextFrame() {
        const frame = await reader.readNextFrame();
        return frame && isSuspended(frame.tMs) ? readWhileSuspended() : frame;
      },
    };
  };
}

function failDecoder(frameIndex: number) {
  suspendDecoder(frameIndex, () => Promise.reject(new ServiceError('decoder-failed', 'Injected failure')));
}

function endDecoder(frameIndex: number) {
  suspendDecoder(frameIndex, async () => null);
}

describe.each([
  ['the decoder fails', 90, failDecoder],
  ['the decoder ends', 90, endDecoder],
  ['the estimator starts to throw', 0, suspendEstimator],
  ['the estimator starts to throw', 90, suspendEstimator],
  ['the estimator starts to throw', 148, suspendEstimator],
])('when %s at frameIndex=%d, before the lifecycle event', (_fault, frameIndex, injectFault) => {
  beforeEach(async () => {
    injectFault(frameIndex);
    await runImport(launch);
  });

  test('exactly the earlier frames are saved', async () => {
    expect(await countSavedFrames(launch)).toBe(frameIndex);
  });

  test('the job resumes in the foreground and gives the uninterrupted result', async () => {
    await returnToForeground();

    await expectUninterruptedResult(launch);
  });
});
