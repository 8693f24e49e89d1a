import type { PoseTrack } from '@/src/analysis/pose-track';
import { readJointSamples } from '@/src/storage/sample-storage';
import type { AppStores } from '@/src/stores/app-stores';
import { createFakeServices, type FakeServices } from '@/test/fakes/fake-services';
import { generatePlayerTrack } from '@/test/fixtures/player-track';
import { launchStores } from '@/test/support/device-sessions';

// Drives the stores without a screen. Every function requires fake timers.

/** 150 frames: two whole appends to the sample file, and a shorter one. */
export const TRACK = generatePlayerTrack({ durationMs: 5000, fps: 30, strokes: [{ peakMs: 3000 }] });

export interface Launch extends AppStores {
  services: FakeServices;
}

export function getFrameTimeMs(frameIndex: number) {
  return TRACK.frames[frameIndex].tMs;
}

export async function createLaunch(services = createFakeServices()): Promise<Launch> {
  return { ...(await launchStores(services)), services };
}

/** Resolves when the job has ended or is blocked. */
export async function runImport({ services, analysis }: Launch, track: PoseTrack = TRACK) {
  services.videoPicker.enqueueClip(track);
  void analysis.getState().importVideo();
  await jest.runAllTimersAsync();
}

/** Continues the newest session, as Resume and Retry do. */
export async function runRetry({ analysis, library }: Launch) {
  analysis.getState().retryAnalysis(library.getState().sessions[0]);
  await jest.runAllTimersAsync();
}

/** Blocks the next estimate of the frame, and returns a function that unblocks it. */
export function blockEstimate({ poseEstimator }: FakeServices, frameIndex: number) {
  const { estimate } = poseEstimator;
  let unblock = () => {};
  poseEstimator.estimate = async (frameUri, tMs) => {
    if (tMs === getFrameTimeMs(frameIndex)) {
      poseEstimator.estimate = estimate;
      await new Promise<void>((resolve) => (unblock = resolve));
    }
    return estimate(frameUri, tMs);
  };
  return () => unblock();
}

export async function countSavedFrames({ services, analysis }: Launch) {
  const { job } = analysis.getState();
  if (!('session' in job)) throw new Error(`A job with status=${job.status} has no session`);
  return (await readJointSamples(services.fileStorage, job.session)).frameCount;
}

/** Compares every stored byte and value, apart from the creation time, with an import that had no fault. */
export async function expectUninterruptedResult({ services }: Launch) {
  const reference = await createLaunch();
  await runImport(reference);

  expect(reference.analysis.getState().job).toMatchObject({ session: { gradedSwingCount: 1 } });
  expect(getStoredContents(services)).toEqual(getStoredContents(reference.services));
}

function getStoredContents({ fileStorage, keyValueStorage }: FakeServices) {
  const files = [...fileStorage.files].map(([path, bytes]) => [path, Buffer.from(bytes).toString('base64')]);
  const values = [...keyValueStorage.values].map(([key, text]) => [
    key,
    text.replace(/"createdAt":".*?"/, ''),
  ]);
  return Object.fromEntries([...files, ...values]);
}
