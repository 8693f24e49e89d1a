import { createPerson, mapJointNames } from '@/test/fixtures/person';

import { hasFullBody } from './full-body';

const FRAME_SIZE = { width: 1000, height: 1000 };

/** Joints descend in steps of `40 * scale` pixels from `top`. Those matching `occludedJoints` have low confidence. */
function createPlayer({ top = 100, scale = 1, occludedJoints = /^$/ } = {}) {
  return createPerson(
    mapJointNames((name, index) => ({
      x: 400 + 10 * scale * index,
      y: top + 40 * scale * index,
      conf: occludedJoints.test(name) ? 0.29 : 0.9,
    })),
  );
}

test('accepts a player who is visible from head to ankle', () => {
  expect(hasFullBody([createPlayer()], FRAME_SIZE)).toBe(true);
});

test('accepts a side-on player whose far side is occluded', () => {
  expect(hasFullBody([createPlayer({ occludedJoints: /^left/ })], FRAME_SIZE)).toBe(true);
});

test('rejects an empty frame', () => {
  expect(hasFullBody([], FRAME_SIZE)).toBe(false);
});

test.each([/nose|Eye|Ear/, /Shoulder/, /Hip/, /Knee/, /Ankle/])(
  'rejects a player without %s',
  (occludedJoints) => {
    expect(hasFullBody([createPlayer({ occludedJoints })], FRAME_SIZE)).toBe(false);
  },
);

test('rejects confident ankles below the frame', () => {
  expect(hasFullBody([createPlayer({ top: 340 })], FRAME_SIZE)).toBe(false);
});

test('ignores a full body in the background of a cropped player', () => {
  expect(hasFullBody([createPlayer({ scale: 0.2 }), createPlayer({ top: 340 })], FRAME_SIZE)).toBe(false);
});
