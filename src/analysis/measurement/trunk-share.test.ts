import { clampValue } from '@/src/analysis/series/statistics';
import { createDetectedSwing, createFigureBody } from '@/test/fixtures/stick-figure';
import { measureTrunkShare } from './trunk-share';

const TURN_DEG = 100;
const TURN_DURATION_MS = 400;
const PEAK_SPEED_TORSO_PER_SEC = 12;

/** Measures shoulders that rotate uniformly through `midpointDeg` at `midpointMs`. The image plane is at 90. */
function measureRotation({ midpointDeg = 0, midpointMs = 1000, isOccluded = (_) => false, ...swing } = {}) {
  const body = createFigureBody((timeMs) => {
    const angleDeg = midpointDeg + TURN_DEG * clampValue((timeMs - midpointMs) / TURN_DURATION_MS, -0.5, 0.5);
    const offsetPx = 40 * Math.sin((angleDeg * Math.PI) / 180);
    return {
      leftShoulder: isOccluded(timeMs) ? null : [500 - offsetPx, 400],
      rightShoulder: [500 + offsetPx, 400],
    };
  });
  return measureTrunkShare(createDetectedSwing(swing), body, PEAK_SPEED_TORSO_PER_SEC, TURN_DEG);
}

test.each([45, 90, -90])('a camera that is moved by %i degrees measures the same share', (midpointDeg) => {
  expect(measureRotation({ midpointDeg })).toBeCloseTo(measureRotation(), 1);
});

test('a trunk that stops 250 ms before the peak has a share under 0.1', () => {
  expect(measureRotation({ midpointMs: 550 })).toBeLessThan(0.1);
});

test('the same rotation gives a lower share in a two-handed swing', () => {
  expect(measureRotation({ racketArms: ['left', 'right'] })).toBeLessThan(measureRotation());
});

test('a shoulder that is occluded for the 300 ms before the peak still gives a share', () => {
  expect(measureRotation({ isOccluded: (timeMs) => timeMs >= 700 && timeMs < 1000 })).toBeGreaterThan(0.3);
});
