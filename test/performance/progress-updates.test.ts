import { createLaunch, runImport } from '@/test/reliability/analysis-actions';
import { getSessions } from '@/test/support/device-sessions';

const FRAME_DURATION_MS = 10;
const RENDERED_FRAME_COUNT = 150;

function waitForFrame() {
  return new Promise((resolve) => setTimeout(resolve, FRAME_DURATION_MS));
}

function findMinIntervalMs(timesMs: number[]) {
  return Math.min(...timesMs.slice(1).map((timeMs, index) => timeMs - timesMs[index]));
}

beforeEach(() => jest.useFakeTimers());

test('an analysis of 100 frames per second updates its progress ten times per second', async () => {
  const launch = await createLaunch();
  const { poseEstimator } = launch.services;
  const { estimate } = poseEstimator;
  poseEstimator.estimate = (frameUri, tMs) => waitForFrame().then(() => estimate(frameUri, tMs));
  const updateTimesMs: number[] = [];
  launch.analysis.subscribe(({ job }) => {
    if (job.status === 'running') updateTimesMs.push(performance.now());
  });

  await runImport(launch);

  // The first update is the start of the job.
  expect(findMinIntervalMs(updateTimesMs.slice(1))).toBe(100);
});

test('an export of 100 frames per second updates its progress ten times per second', async () => {
  const launch = await createLaunch();
  await runImport(launch);
  launch.services.overlayRenderer.renderVideo = async ({ onProgress }) => {
    for (let frameIndex = 1; frameIndex < RENDERED_FRAME_COUNT; frameIndex++) {
      await waitForFrame();
      onProgress(frameIndex / RENDERED_FRAME_COUNT);
    }
  };
  const updateTimesMs: number[] = [];
  launch.videoExport.subscribe(({ job }) => {
    if (job.status === 'rendering' && job.fraction > 0 && job.fraction < 1)
      updateTimesMs.push(performance.now());
  });

  launch.videoExport.getState().startExport(getSessions(launch)[0].id);
  await jest.runAllTimersAsync();

  expect(findMinIntervalMs(updateTimesMs)).toBe(100);
});
