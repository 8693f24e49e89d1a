import { analyzeSamples, SCORING_VERSION } from '@/src/analysis/analyze-samples';
import { getFrameSample } from '@/src/analysis/frame-samples';
import type { Corrections } from '@/src/analysis/types';
import { loadLibrary } from '@/src/sessions/load-library';
import { regradeSession } from '@/src/sessions/regrade-session';
import { createWorkflowContext, type WorkflowContext } from '@/src/sessions/workflow-context';
import { readJointSamples, readSessionSamples } from '@/src/storage/sample-storage';
import { readSettings } from '@/src/storage/settings-storage';
import type { FakeServices } from '@/test/fakes/fake-services';
import { loadStoredLibrary } from '@/test/fixtures/stored-library';
import {
  launchStores,
  SINGLE_SWING_TRACK,
  waitForAnalysis,
  waitForRegrades,
} from '@/test/support/device-sessions';

// Every release must pass these tests with the fixture unmodified. A failure requires a migration.
// Each expected value is either stored in the fixture or computed by the current scoring.

const READY_ID = '00000000-0000-4000-8000-000000000001';
const READY_NAME = 'Forehands – café court 🎾';
const CORRECTIONS: Corrections = { slowMotionFactor: 1, exclusions: [{ peakMs: 3800, slowMotionFactor: 1 }] };
const INTERRUPTED_ID = '00000000-0000-4000-8000-000000000002';
const SAVED_FRAME_COUNT = 60;

let services: FakeServices;
let context: WorkflowContext;

beforeEach(() => {
  services = loadStoredLibrary('format-v1');
  context = createWorkflowContext(services);
});

function getStoredValue(key: string) {
  return JSON.parse(services.keyValueStorage.values.get(key)!).value;
}

describe('opening', () => {
  test('reads every field of both records', async () => {
    const sessions = [READY_ID, INTERRUPTED_ID].map((id) => getStoredValue(`session:${id}`));

    expect(await loadLibrary(context)).toMatchObject({ sessions, unreadableSessions: [] });
  });

  test('finds nothing to delete', async () => {
    expect(await loadLibrary(context)).toMatchObject({ deletableSessionIds: [], unusedRevisions: [] });
  });

  test('reads the settings', async () => {
    expect(await readSettings(services.keyValueStorage)).toMatchObject({ handedHint: 'right', units: 'deg' });
  });

  test('reads the corrections', async () => {
    expect(await context.repository.readCorrections(READY_ID)).toMatchObject(CORRECTIONS);
  });

  test('reads every field of the swings', async () => {
    const session = await context.repository.readSession(READY_ID);

    expect(await context.repository.readSwings(session)).toMatchObject(
      getStoredValue(`swings:${READY_ID}:3`),
    );
  });

  test('reads the joints and metrics of a frame by their names', async () => {
    const session = await context.repository.readSession(READY_ID);

    const samples = await readSessionSamples(services.fileStorage, session);

    expect(getFrameSample(samples, 39)).toMatchObject({
      tMs: 1300,
      personBox: { x: expect.closeTo(591.315), height: expect.closeTo(252.862) },
      joints: {
        nose: { x: expect.closeTo(673.284) },
        rightWrist: { x: expect.closeTo(662.38), y: expect.closeTo(393.462), conf: expect.closeTo(0.9) },
        rightAnkle: { y: expect.closeTo(534.049) },
      },
      metrics: { kneeL: expect.closeTo(148.215), torsoLen: expect.closeTo(86.011) },
    });
  });
});

describe('resuming', () => {
  async function resumeSession() {
    const session = await context.repository.readSession(INTERRUPTED_ID);
    // The fixture's video is a stub, so the fake decoder needs a replacement track.
    services.videoPicker.enqueueClip(SINGLE_SWING_TRACK);
    const video = await services.videoPicker.pickVideo();
    await services.fileStorage.moveTemporaryFile(video!.uri, session.videoPath);

    const stores = await launchStores(services);
    await waitForRegrades(stores);
    stores.analysis.getState().retryAnalysis(session);
    await waitForAnalysis(stores);
  }

  test('completes the interrupted session', async () => {
    await resumeSession();

    expect(await context.repository.readSession(INTERRUPTED_ID)).toMatchObject({
      status: 'ready',
      scoringVersion: SCORING_VERSION,
      frameCount: SINGLE_SWING_TRACK.frames.length,
    });
  });

  test('estimates only the frames after the saved ones', async () => {
    const estimate = jest.spyOn(services.poseEstimator, 'estimate');

    await resumeSession();

    expect(estimate).toHaveBeenCalledTimes(SINGLE_SWING_TRACK.frames.length - SAVED_FRAME_COUNT);
  });
});

describe('re-grading', () => {
  test('applies the current scoring and the stored corrections to the stored joints', async () => {
    const samples = await readJointSamples(services.fileStorage, { id: READY_ID });
    const expected = analyzeSamples(samples, {
      sessionId: READY_ID,
      handedHint: 'right',
      corrections: CORRECTIONS,
    });

    const session = await regradeSession(context, READY_ID);

    expect(session).toMatchObject({ ...expected.summary, scoringVersion: SCORING_VERSION, revision: 4 });
    expect(await context.repository.readSwings(session)).toEqual(expected.swings);
  });

  test('keeps the name and the "Not a swing" mark', async () => {
    expect(await regradeSession(context, READY_ID)).toMatchObject({
      name: READY_NAME,
      excludedSwingCount: 1,
    });
  });
});
