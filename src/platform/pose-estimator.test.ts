import { JOINT_NAMES } from '@/src/analysis/joints';
import { createNativeError } from '@/test/fakes/native/native-error';
import { FakeStrokeMedia } from '@/test/fakes/native/stroke-media';

import { createPoseEstimator } from './pose-estimator';

// Powers of two, so that normalizing a position loses no precision.
const PORTRAIT_SIZE = { width: 512, height: 1024 };
const LANDSCAPE_SIZE = { width: 2048, height: 1024 };

/** Every joint has a distinct position. Neck and root are midway between the two joints that follow them. */
function createPerson({ left = 100, conf = 0.9 } = {}) {
  const joints = JOINT_NAMES.map((name, jointIndex) => {
    const step = name === 'neck' || name === 'root' ? jointIndex + 1.5 : jointIndex;
    return [name, { x: left + 10 * step, y: 200 + 40 * step, conf }];
  });
  return { box: { x: left, y: 200, width: 180, height: 720 }, joints: Object.fromEntries(joints) };
}

function createStrokeMedia(people, frameSize = LANDSCAPE_SIZE) {
  return new FakeStrokeMedia({ ...frameSize, frames: [{ tMs: 40, people }] });
}

async function estimateFirstFrame(strokeMedia) {
  const readerId = await strokeMedia.openFrameReader('file:///clip.mp4', 0, 1);
  const { frameUri, tMs } = await strokeMedia.readNextFrame(readerId);
  return createPoseEstimator(strokeMedia).estimate(frameUri, tMs);
}

test.each([PORTRAIT_SIZE, LANDSCAPE_SIZE])(
  'returns the 19 joints and the box in pixels of a $width x $height frame',
  async (frameSize) => {
    const people = [createPerson()];

    expect(await estimateFirstFrame(createStrokeMedia(people, frameSize))).toEqual(people);
  },
);

test('returns every person in the frame', async () => {
  const people = [createPerson({ left: 100 }), createPerson({ left: 900 })];

  expect(await estimateFirstFrame(createStrokeMedia(people))).toEqual(people);
});

test('omits a person with no joint at the confidence threshold', async () => {
  expect(await estimateFirstFrame(createStrokeMedia([createPerson({ conf: 0.2 })]))).toEqual([]);
});

test("passes the frame's timestamp to the detector", async () => {
  const strokeMedia = createStrokeMedia([]);
  jest.spyOn(strokeMedia, 'estimatePose');

  await estimateFirstFrame(strokeMedia);

  expect(strokeMedia.estimatePose).toHaveBeenCalledWith('frame://1/0', 40);
});

test.each(['ERR_POSE_FAILED', 'ERR_FRAME_NOT_FOUND', 'ERR_UNEXPECTED'])(
  'maps %s to pose-failed',
  async (nativeCode) => {
    const strokeMedia = createStrokeMedia([]);
    jest.spyOn(strokeMedia, 'estimatePose').mockRejectedValue(createNativeError(nativeCode));

    await expect(estimateFirstFrame(strokeMedia)).rejects.toMatchObject({ code: 'pose-failed' });
  },
);

test('rejects with pose-failed when a pose has the wrong value count', async () => {
  const strokeMedia = createStrokeMedia([]);
  jest.spyOn(strokeMedia, 'estimatePose').mockResolvedValue({ ...LANDSCAPE_SIZE, poses: [[0.5, 0.5, 1]] });

  await expect(estimateFirstFrame(strokeMedia)).rejects.toMatchObject({ code: 'pose-failed' });
});
