import * as fc from 'fast-check';
import { mapJointNames } from '@/test/fixtures/person';
import { generatePlayerTrack } from '@/test/fixtures/player-track';
import { addNoise, removeJoints, scaleTrack, swapLeftRight } from '@/test/fixtures/track-transforms';
import { analyzeTrack } from './analyze-track';
import { JOINT_NAMES } from './joints';
import { ARMS, NO_CORRECTIONS, SLOW_MOTION_FACTORS, SWING_TYPES } from './types';

fc.configureGlobal({ seed: 1, numRuns: 30 });

// The constants make joints coincide, which gives segments of zero length.
const coordinateArbitrary = fc.oneof(fc.integer({ min: -50, max: 1050 }), fc.constantFrom(0, 500));
const jointArbitrary = fc.option(
  fc.record({ x: coordinateArbitrary, y: coordinateArbitrary, conf: fc.constantFrom(0.2, 0.3, 0.6, 0.9, 1) }),
  { freq: 20 },
);
const personArbitrary = fc.record({
  box: fc.record({
    x: fc.nat(100),
    y: fc.nat(100),
    width: fc.constantFrom(0, 800, 900),
    height: fc.constant(900),
  }),
  joints: fc.record(mapJointNames(() => jointArbitrary)),
});

/** Unrelated joints at irregular, possibly repeated times. */
const randomTrackArbitrary = fc
  .array(fc.record({ tMs: fc.nat(2000), people: fc.array(personArbitrary, { maxLength: 2 }) }), {
    maxLength: 60,
    size: 'max',
  })
  .map((frames) => ({
    width: 1000,
    height: 1000,
    fps: 30,
    durationMs: 2000,
    frames: [...frames].sort((first, second) => first.tMs - second.tMs),
  }));

const timeRangeArbitrary = fc
  .tuple(fc.nat(4000), fc.nat(1000))
  .map(([startMs, durationMs]) => ({ startMs, endMs: startMs + durationMs }));

/** One generated stroke with noise, missing joints and a left/right swap. */
const strokeTrackArbitrary = fc
  .record({
    stroke: fc.record({
      peakMs: fc.constant(3000),
      type: fc.constantFrom(...SWING_TYPES),
      arm: fc.constantFrom(...ARMS),
      twoHanded: fc.boolean(),
      turnDeg: fc.integer({ min: 0, max: 160 }),
      minKneeDeg: fc.integer({ min: 100, max: 180 }),
      speed: fc.integer({ min: 6, max: 16 }),
    }),
    fps: fc.constantFrom(15, 24, 30, 60),
    noisePx: fc.integer({ min: 1, max: 8 }),
    missingJoints: fc.subarray([...JOINT_NAMES]),
    missingRange: timeRangeArbitrary,
    swapRange: timeRangeArbitrary,
  })
  .map(({ stroke, fps, noisePx, missingJoints, missingRange, swapRange }) => {
    const noisyTrack = addNoise(generatePlayerTrack({ strokes: [stroke], fps }), noisePx);
    return swapLeftRight(removeJoints(noisyTrack, missingJoints, missingRange), swapRange);
  });

const resultArbitrary = fc
  .tuple(fc.oneof(randomTrackArbitrary, strokeTrackArbitrary), fc.constantFrom(null, ...SLOW_MOTION_FACTORS))
  .map(([track, slowMotionFactor]) =>
    analyzeTrack(track, { corrections: { ...NO_CORRECTIONS, slowMotionFactor } }),
  );

function collectNumbers(value) {
  if (typeof value === 'number') return [value];
  return typeof value === 'object' && value !== null ? Object.values(value).flatMap(collectNumbers) : [];
}

test('every value of the swings and the summary is finite or null', () => {
  fc.assert(
    fc.property(resultArbitrary, ({ swings, summary }) => {
      expect(collectNumbers({ swings, summary }).filter((value) => !Number.isFinite(value))).toEqual([]);
    }),
  );
});

test('no frame metric is infinite', () => {
  fc.assert(
    fc.property(resultArbitrary, ({ metrics }) => {
      expect(collectNumbers(metrics).map(Math.abs)).not.toContain(Infinity);
    }),
  );
});

test('every score and component is within 0 to 100', () => {
  fc.assert(
    fc.property(resultArbitrary, ({ swings }) => {
      const scores = collectNumbers(swings.map(({ score, components }) => [score, components]));

      expect(scores.filter((score) => score < 0 || score > 100)).toEqual([]);
    }),
  );
});

test('scaling the frame changes no score', () => {
  const computeScores = (track) => analyzeTrack(track).swings.map(({ score }) => score);
  const factorArbitrary = fc.integer({ min: 25, max: 400 }).map((percentage) => percentage / 100);

  fc.assert(
    fc.property(strokeTrackArbitrary, factorArbitrary, (track, factor) => {
      expect(computeScores(scaleTrack(track, factor))).toEqual(computeScores(track));
    }),
  );
});
