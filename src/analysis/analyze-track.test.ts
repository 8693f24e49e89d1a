import { generatePlayerTrack } from '@/test/fixtures/player-track';
import { generateSampleTrack, SAMPLE_PEAK_TIMES_MS } from '@/test/fixtures/sample-track';
import { removePlayer, swapLeftRight } from '@/test/fixtures/track-transforms';
import { analyzeTrack, trackPlayer } from './analyze-track';
import { getFrameSample } from './frame-samples';
import { SWING_TYPES } from './types';

test('the sample track has four graded right-arm groundstrokes', () => {
  const expectedSwings = SAMPLE_PEAK_TIMES_MS.map((peakMs, index) => ({
    index,
    peakMs: expect.closeTo(peakMs, -2),
    type: 'groundstroke',
    hittingArm: 'right',
    graded: true,
  }));

  expect(analyzeTrack(generateSampleTrack()).swings).toMatchObject(expectedSwings);
});

test.each([
  ['a left-arm forehand', { arm: 'left' }, { type: 'groundstroke', hittingArm: 'left' }],
  ['a two-handed backhand', { twoHanded: true }, { type: 'groundstroke', hittingArm: 'right' }],
  [
    'a left-arm two-handed backhand',
    { arm: 'left', twoHanded: true },
    { type: 'groundstroke', hittingArm: 'left' },
  ],
  ['a left-arm serve', { type: 'serve', arm: 'left' }, { type: 'serve', hittingArm: 'left' }],
  [
    'a serve with a reach of 0.2 torso',
    { type: 'serve', reachTorso: 0.2 },
    { type: 'serve', hittingArm: 'right' },
  ],
  ['a low-speed forehand', { speed: 5 }, { type: 'groundstroke', hittingArm: 'right' }],
  [
    'a serve after three ball bounces',
    { type: 'serve', ballBounceCount: 3 },
    { type: 'serve', hittingArm: 'right' },
  ],
])('%s is one graded swing', (_, stroke, expectedSwing) => {
  const track = generatePlayerTrack({ strokes: [{ peakMs: 5000, ...stroke }] });

  expect(analyzeTrack(track).swings).toMatchObject([{ ...expectedSwing, graded: true }]);
});

describe('a left/right swap of three frames', () => {
  const track = generatePlayerTrack();
  const swappedTrack = swapLeftRight(track, { startMs: 1900, endMs: 2000 });

  test('changes no swing', () => {
    expect(analyzeTrack(swappedTrack).swings).toEqual(analyzeTrack(track).swings);
  });

  test('is repaired in the arms and legs of the frame samples', () => {
    const readSampleAt1900Ms = (source) =>
      getFrameSample({ ...trackPlayer(source), metrics: analyzeTrack(source).metrics }, 57);
    const { rightWrist, leftKnee } = readSampleAt1900Ms(track).joints;

    expect(readSampleAt1900Ms(swappedTrack).joints).toMatchObject({ rightWrist, leftKnee });
  });
});

test.each([
  ['an idle player', generatePlayerTrack({ strokes: [] })],
  ['a walking player', generatePlayerTrack({ strokes: [], walk: { direction: 'sideways' } })],
  ['a track without a person', removePlayer(generatePlayerTrack())],
  ['a track of one frame', generatePlayerTrack({ strokes: [], durationMs: 1 })],
  ['a track without frames', generatePlayerTrack({ strokes: [], durationMs: 0 })],
])('%s gives an empty summary', (_, track) => {
  expect(analyzeTrack(track).summary).toMatchObject({
    swingCount: 0,
    medianScore: null,
    coaching: [],
    slowMotionSuspected: false,
  });
});

test.each([60, 120, 240])('a %i fps track is sampled 60 times per second', (fps) => {
  expect(trackPlayer(generatePlayerTrack({ fps, strokes: [], durationMs: 1000 })).frameCount).toBe(60);
});

test.each(SWING_TYPES)('a handedHint opposite to a %s changes only hittingArm', (type) => {
  const track = generatePlayerTrack({ strokes: [{ peakMs: 3000, type }] });
  const [swing] = analyzeTrack(track).swings;

  expect(analyzeTrack(track, { handedHint: 'left' }).swings).toEqual([{ ...swing, hittingArm: 'left' }]);
});
