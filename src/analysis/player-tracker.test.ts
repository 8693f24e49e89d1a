import { mapJointNames } from '@/test/fixtures/person';
import { packTrackedFrames } from './joint-samples';
import { createPlayerTracker } from './player-tracker';

function createBoxedPerson({ x, width = 100, height = 200, conf = 0.9 }) {
  return { box: { x, y: 0, width, height }, joints: mapJointNames(() => ({ x, y: 0, conf })) };
}

function trackFrames(frames, tracker = createPlayerTracker()) {
  return frames.map(([tMs, ...people]) => tracker.trackFrame({ tMs, people }));
}

const player = createBoxedPerson({ x: 100 });
const largerBystander = createBoxedPerson({ x: 700, width: 200, height: 400 });

test('selects the person with the highest confidence times box area', () => {
  const unclearPerson = createBoxedPerson({ x: 700, width: 200, conf: 0.4 });

  expect(trackFrames([[0, unclearPerson, player]])[0].person).toBe(player);
});

test('stays with the player when a larger person appears', () => {
  const [, frame] = trackFrames([
    [0, player],
    [33, largerBystander, player],
  ]);

  expect(frame).toEqual({ tMs: 33, trackId: 0, person: player });
});

test('switches from a background person to one who is 2.5 times as tall', () => {
  const distantPerson = createBoxedPerson({ x: 700, width: 40, height: 80 });

  const [, frame] = trackFrames([
    [0, distantPerson],
    [33, distantPerson, player],
  ]);

  expect(frame).toEqual({ tMs: 33, trackId: 1, person: player });
});

test('returns a null person while the player is undetected for up to 1000 ms', () => {
  const [, frame] = trackFrames([
    [0, player],
    [1000, largerBystander],
  ]);

  expect(frame).toEqual({ tMs: 1000, trackId: 0, person: null });
});

test('reacquires a nearby person of similar size who does not overlap the last box', () => {
  const movedPlayer = createBoxedPerson({ x: 210 });

  const [, frame] = trackFrames([
    [0, player],
    [300, largerBystander, movedPlayer],
  ]);

  expect(frame).toEqual({ tMs: 300, trackId: 0, person: movedPlayer });
});

test('selects another person under a new trackId after the timeout', () => {
  const [, frame] = trackFrames([
    [0, player],
    [1001, largerBystander],
  ]);

  expect(frame).toEqual({ tMs: 1001, trackId: 1, person: largerBystander });
});

test.each([0, 1, 2, 3, 4])(
  'a tracker restored after %i frames continues as an uninterrupted one',
  (savedCount) => {
    // In float32, 1000.1 rounds down, which moves the third frame from exactly the timeout to just after it.
    const frames = [[1000.1, player], [1500], [2000.1, largerBystander], [2100, player], [3200, player]];
    const expectedFrames = trackFrames(frames);
    const savedSamples = packTrackedFrames(expectedFrames.slice(0, savedCount), {
      width: 1000,
      height: 1000,
    });

    const resumedFrames = trackFrames(frames.slice(savedCount), createPlayerTracker(savedSamples));

    expect(resumedFrames).toEqual(expectedFrames.slice(savedCount));
  },
);
