import { VALUES_PER_FRAME } from '@/src/analysis/joint-samples';
import { HEADER_BYTE_LENGTH } from '@/src/storage/packed-file';
import { getSamplePath } from '@/src/storage/storage-layout';

import {
  blockEstimate,
  expectUninterruptedResult,
  getFrameTimeMs,
  createLaunch,
  runImport,
  runRetry,
  type Launch,
} from './analysis-actions';

const FRAME_BYTE_LENGTH = VALUES_PER_FRAME * Float32Array.BYTES_PER_ELEMENT;

jest.useFakeTimers();

async function relaunchAfterKill(frameIndex: number) {
  const killedLaunch = await createLaunch();
  blockEstimate(killedLaunch.services, frameIndex);
  await runImport(killedLaunch);
  return createLaunch(killedLaunch.services);
}

test.each([0, 59, 60, 90, 149])(
  'Resume after a kill at frameIndex=%d gives the uninterrupted result',
  async (frameIndex) => {
    const launch = await relaunchAfterKill(frameIndex);

    await runRetry(launch);

    await expectUninterruptedResult(launch);
  },
);

describe.each([
  ['the header', HEADER_BYTE_LENGTH - 1, 0],
  ['a frame', HEADER_BYTE_LENGTH + 90 * FRAME_BYTE_LENGTH + 8, 90],
  ['a value', HEADER_BYTE_LENGTH + 120 * FRAME_BYTE_LENGTH - 1, 119],
])('Resume with a sample file that ends inside %s', (_position, byteLength, wholeFrameCount) => {
  let launch: Launch;

  beforeEach(async () => {
    launch = await relaunchAfterKill(120);
    const { files } = launch.services.fileStorage;
    const samplePath = getSamplePath(launch.library.getState().sessions[0].id);
    files.set(samplePath, files.get(samplePath)!.slice(0, byteLength));
  });

  test('continues after the last whole frame', async () => {
    const estimate = jest.spyOn(launch.services.poseEstimator, 'estimate');

    await runRetry(launch);

    expect(estimate).toHaveBeenNthCalledWith(1, expect.any(String), getFrameTimeMs(wholeFrameCount));
  });

  test('gives the uninterrupted result', async () => {
    await runRetry(launch);

    await expectUninterruptedResult(launch);
  });
});
