import { createDetectedSwing, createFigureBody } from '@/test/fixtures/stick-figure';
import { measurePeakSpeed } from './hand-speed';

const PEAK_SPEED_TORSO_PER_SEC = 12;

/** A typical stroke: 2.6 torsos of travel, with a bell-shaped speed that reaches `PEAK_SPEED_TORSO_PER_SEC` at 1000 ms. */
const getStrokeWrist = (timeMs) => [500 + 130 * Math.tanh((timeMs - 1000) / 130), 500];

function computeRelativeError(body, swingOverrides = {}) {
  return Math.abs(measurePeakSpeed(createDetectedSwing(swingOverrides), body) / PEAK_SPEED_TORSO_PER_SEC - 1);
}

test.each([15, 24, 30, 60])('peak speed is within 15%% at %i fps', (fps) => {
  const body = createFigureBody((timeMs) => ({ rightWrist: getStrokeWrist(timeMs) }), { fps });

  expect(computeRelativeError(body, { peakIndex: fps })).toBeLessThan(0.15);
});

test('peak speed is within 15% when the wrist is missing for the fastest 300 ms', () => {
  const body = createFigureBody((timeMs) => ({
    rightWrist: Math.abs(timeMs - 1000) < 150 ? null : getStrokeWrist(timeMs),
  }));

  expect(computeRelativeError(body)).toBeLessThan(0.15);
});

test('a two-handed swing takes its speed from the visible wrist', () => {
  const body = createFigureBody((timeMs) => ({ leftWrist: getStrokeWrist(timeMs), rightWrist: null }));

  expect(computeRelativeError(body, { racketArms: ['left', 'right'] })).toBeLessThan(0.15);
});

test('a change of person adds no speed', () => {
  const body = createFigureBody((timeMs) => ({ rightWrist: [timeMs <= 1000 ? 540 : 900, 500] }));
  body.timeline.trackIds.fill(1, 51);

  expect(measurePeakSpeed(createDetectedSwing(), body)).toBe(0);
});
