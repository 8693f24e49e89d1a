import { CONSECUTIVE_FAILURE_LIMIT, DURATION_TOLERANCE_MS } from '@/src/sessions/append-remaining-frames';

import {
  countSavedFrames,
  expectUninterruptedResult,
  getFrameTimeMs,
  createLaunch,
  runImport,
  runRetry,
  TRACK,
  type Launch,
} from './analysis-actions';

jest.useFakeTimers();

let launch: Launch;

const getJob = () => launch.analysis.getState().job;

beforeEach(async () => {
  launch = await createLaunch();
});

function failEstimates(firstFrameIndex: number, frameCount = Infinity) {
  const frames = TRACK.frames.slice(firstFrameIndex, firstFrameIndex + frameCount);
  launch.services.poseEstimator.getFault = (tMs) =>
    frames.some((frame) => frame.tMs === tMs) ? 'throw' : null;
}

describe('a detector that throws from frameIndex=90', () => {
  beforeEach(async () => {
    failEstimates(90);
    await runImport(launch);
  });

  test('fails the job as pose-failed', () => {
    expect(getJob()).toMatchObject({ status: 'failed', cause: 'pose-failed' });
  });

  test('has none of its failed frames stored', async () => {
    expect(await countSavedFrames(launch)).toBe(90);
  });

  test('fails the job again after a relaunch and Resume', async () => {
    launch = await createLaunch(launch.services);

    await runRetry(launch);

    expect(getJob()).toMatchObject({ status: 'failed', cause: 'pose-failed' });
  });

  test('gives the uninterrupted result on Retry after the fault is removed', async () => {
    launch.services.poseEstimator.getFault = () => null;

    await runRetry(launch);

    await expectUninterruptedResult(launch);
  });
});

test.each([
  [CONSECUTIVE_FAILURE_LIMIT - 1, 'completed'],
  [CONSECUTIVE_FAILURE_LIMIT, 'failed'],
])('%d consecutive throws give status=%s', async (frameCount, expectedStatus) => {
  failEstimates(50, frameCount);

  await runImport(launch);

  expect(getJob().status).toBe(expectedStatus);
});

test('stores the last frames of a clip when only they throw', async () => {
  failEstimates(148);

  await runImport(launch);

  expect(getJob()).toMatchObject({ status: 'completed', session: { frameCount: 150 } });
});

test('reports pose-failed when every frame throws in a clip with fewer frames than the limit', async () => {
  failEstimates(0);

  await runImport(launch, { ...TRACK, durationMs: 1000, frames: TRACK.frames.slice(0, 10) });

  expect(getJob()).toMatchObject({ status: 'failed', cause: 'pose-failed' });
});

test.each([0, 90])(
  'reports video-truncated when the decoder ends after %d of 150 frames',
  async (frameCount) => {
    await runImport(launch, { ...TRACK, frames: TRACK.frames.slice(0, frameCount) });

    expect(getJob()).toMatchObject({ status: 'failed', cause: 'video-truncated' });
  },
);

test.each([
  [DURATION_TOLERANCE_MS, 'completed'],
  [DURATION_TOLERANCE_MS + 1, 'failed'],
])('audio that ends %d ms after the last frame gives status=%s', async (extraMs, expectedStatus) => {
  await runImport(launch, { ...TRACK, durationMs: getFrameTimeMs(149) + extraMs });

  expect(getJob().status).toBe(expectedStatus);
});
