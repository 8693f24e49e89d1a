import { analyzeTrack } from '@/src/analysis/analyze-track';
import { generatePlayerTrack } from '@/test/fixtures/player-track';
import { addNoise, removeJoints } from '@/test/fixtures/track-transforms';

/** About 2.3% of the generated player's torso at the default camera distance. */
const DETECTOR_JITTER_PX = 2;

function analyzeStroke(stroke, { noisePx = 0, ...trackOptions } = {}) {
  const track = generatePlayerTrack({ strokes: [{ peakMs: 2000, ...stroke }], ...trackOptions });
  const { swings } = analyzeTrack(addNoise(track, noisePx));
  expect(swings).toMatchObject([{ graded: true }]);
  return swings[0];
}

function expectStrictlyAscending(values) {
  expect(values).toEqual([...new Set<number>(values)].sort((first, second) => first - second));
}

describe.each([0, DETECTOR_JITTER_PX])('with %i px of noise', (noisePx) => {
  test.each(['turn', 'bodyLed'])('an arm-only swing scores under 30 for %s', (component) => {
    expect(analyzeStroke({ turnDeg: 0 }, { noisePx }).components[component]).toBeLessThan(30);
  });

  test('a 90 degree turn scores under 75 for turn', () => {
    expect(analyzeStroke({ turnDeg: 90 }, { noisePx }).components.turn).toBeLessThan(75);
  });

  test('straight legs score under 25 for legDrive', () => {
    expect(analyzeStroke({ minKneeDeg: 180 }, { noisePx }).components.legDrive).toBeLessThan(25);
  });

  test.each([
    ['turn', 'turnDeg', [30, 60, 90, 120], 'groundstroke'],
    ['bodyLed', 'turnDeg', [30, 60, 90, 120], 'groundstroke'],
    ['legDrive', 'minKneeDeg', [170, 155, 140, 120], 'groundstroke'],
    ['handSpeed', 'speed', [6, 8, 10, 12], 'groundstroke'],
    ['trophyTilt', 'trophyTiltDeg', [0, 10, 20, 30], 'serve'],
    ['reach', 'reachTorso', [0.4, 0.55, 0.7, 0.85], 'serve'],
    ['legDrive', 'minKneeDeg', [170, 155, 140, 120], 'serve'],
    ['bodyLed', 'turnDeg', [30, 90, 150], 'serve'],
  ])('%s rises as %s goes through %j in a %s', (component, parameter, values, type) => {
    const swings = values.map((value) => analyzeStroke({ type, [parameter]: value }, { noisePx }));

    expectStrictlyAscending(swings.map(({ components }) => components[component]));
  });

  test.each([
    ['forehand', {}],
    ['left-arm forehand', { arm: 'left' }],
    ['two-handed backhand', { twoHanded: true }],
    ['serve', { type: 'serve', trophyTiltDeg: 30, reachTorso: 0.8 }],
  ])('a full, fast %s scores at least 90', (_, stroke) => {
    const { score } = analyzeStroke({ turnDeg: 160, minKneeDeg: 120, speed: 13, ...stroke }, { noisePx });

    expect(score).toBeGreaterThanOrEqual(90);
  });

  test.each([{ turnDeg: 90 }, { minKneeDeg: 160 }, { speed: 5 }])(
    'an otherwise full stroke with %j scores under 90',
    (fault) => {
      const { score } = analyzeStroke({ turnDeg: 160, minKneeDeg: 120, speed: 13, ...fault }, { noisePx });

      expect(score).toBeLessThan(90);
    },
  );
});

test.each(['away', 'sideways'])('straight legs that walk %s score under 25 for legDrive', (direction) => {
  expect(analyzeStroke({ minKneeDeg: 180 }, { walk: { direction } }).components.legDrive).toBeLessThan(25);
});

test('a shoulder that is missing for the fastest 200 ms changes bodyLed by under 5 points', () => {
  const track = generatePlayerTrack({ strokes: [{ peakMs: 2000, turnDeg: 100 }] });
  const occludedTrack = removeJoints(track, ['leftShoulder'], { startMs: 1900, endMs: 2100 });
  const getBodyLed = (source) => analyzeTrack(source).swings[0].components.bodyLed;

  expect(getBodyLed(occludedTrack)).toBeCloseTo(getBodyLed(track), -1);
});

describe('key numbers', () => {
  test.each([30, 60, 90, 120, 160])('a %i degree turn is measured within 10 degrees', (turnDeg) => {
    expect(Math.abs(analyzeStroke({ turnDeg }).keyNumbers.turnDeg - turnDeg)).toBeLessThan(10);
  });

  test.each([110, 125, 140, 165])(
    'a %i degree knee that flexes toward the camera is measured within 5 degrees',
    (minKneeDeg) => {
      expect(analyzeStroke({ minKneeDeg }).keyNumbers.minKneeDeg).toBeCloseTo(minKneeDeg, -1);
    },
  );
});

describe('one stroke in different clips', () => {
  const stroke = { turnDeg: 110, minKneeDeg: 135, speed: 9 };

  test('has the same knee extension in 2 s as in 30 s', () => {
    const shortClipSwing = analyzeStroke({ ...stroke, peakMs: 1100 }, { durationMs: 2000 });
    const longClipSwing = analyzeStroke({ ...stroke, peakMs: 15_000 }, { durationMs: 30_000 });

    expect(shortClipSwing.measurements.kneeExtensionDeg).toBeCloseTo(
      longClipSwing.measurements.kneeExtensionDeg,
      -1,
    );
  });

  test('has the same score when the player spends the rest of the clip twice as far away', () => {
    const walk = { direction: 'away', distanceM: 6, startMs: 4000, endMs: 9000 };

    expect(analyzeStroke(stroke, { durationMs: 30_000, walk }).score).toBe(analyzeStroke(stroke).score);
  });

  test.each([4, 12])('scores within 5 points from %i m as from 6 m', (cameraDistanceM) => {
    expect(analyzeStroke(stroke, { cameraDistanceM }).score).toBeCloseTo(analyzeStroke(stroke).score, -1);
  });
});
