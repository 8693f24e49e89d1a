import { getPersonBox } from '@/src/analysis/joint-samples';
import { ServiceError } from '@/src/services/service-error';
import { readJointSamples } from '@/src/storage/sample-storage';
import { createFakeServices, type FakeServices } from '@/test/fakes/fake-services';
import { generatePlayerTrack } from '@/test/fixtures/player-track';

import { analyzeSession } from './analyze-session';
import { createSession } from './create-session';
import { createWorkflowContext } from './workflow-context';

let services: FakeServices;

beforeEach(() => {
  services = createFakeServices();
});

async function analyzeClip(controller = new AbortController(), onProgress = () => {}) {
  const context = createWorkflowContext(services);
  services.videoPicker.enqueueClip(
    generatePlayerTrack({ durationMs: 4000, fps: 30, strokes: [{ peakMs: 2000 }] }),
  );
  const video = await services.videoPicker.pickVideo();
  const session = await createSession(context, video!, {
    name: 'Clip',
    source: 'imported',
    handedHint: 'auto',
  });
  const outcome = await analyzeSession(context, session, { signal: controller.signal, onProgress });
  return { session, outcome };
}

test('stores a ready session with every frame', async () => {
  const { outcome } = await analyzeClip();

  expect(outcome).toMatchObject({ session: { status: 'ready', frameCount: 120, gradedSwingCount: 1 } });
});

test('stores no person for a frame on which the estimator throws', async () => {
  services.poseEstimator.getFault = (tMs) => (tMs === 100 ? 'throw' : null);

  const { session } = await analyzeClip();

  const samples = await readJointSamples(services.fileStorage, session);
  expect([2, 3, 4].map((frameIndex) => getPersonBox(samples, frameIndex) !== null)).toEqual([
    true,
    false,
    true,
  ]);
});

test.each([
  ['no-person', 'no-person'],
  ['throw', 'pose-failed'],
] as const)('reports the fault %s on every frame as %s', async (fault, expectedCause) => {
  services.poseEstimator.getFault = () => fault;

  const { outcome } = await analyzeClip();

  expect(outcome).toMatchObject({ status: 'failed', cause: expectedCause });
});

test('reports no score when every joint has low confidence', async () => {
  services.poseEstimator.getFault = () => 'low-confidence';

  const { outcome } = await analyzeClip();

  expect(outcome).toMatchObject({ session: { status: 'ready', swingCount: 0, medianScore: null } });
});

describe('when the decoder fails', () => {
  const close = jest.fn(async () => {});

  beforeEach(() => {
    close.mockClear();
    services.frameSource.openFrameReader = async () => ({
      readNextFrame: () => Promise.reject(new ServiceError('decoder-failed', 'Injected failure')),
      close,
    });
  });

  test('reports decoder-failed', async () => {
    const { outcome } = await analyzeClip();

    expect(outcome).toMatchObject({ status: 'failed', cause: 'decoder-failed' });
  });

  test('closes the reader', async () => {
    await analyzeClip();

    expect(close).toHaveBeenCalledTimes(1);
  });
});

test('closes the reader when the signal is aborted', async () => {
  const controller = new AbortController();

  const { outcome } = await analyzeClip(controller, () => controller.abort());

  expect(outcome.status).toBe('aborted');
  expect(services.frameSource.openReaders.size).toBe(0);
});
