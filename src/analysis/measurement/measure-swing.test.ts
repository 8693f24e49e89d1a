import { computeFrameMetrics } from '@/src/analysis/metrics/frame-metrics';
import { runStages } from '@/src/analysis/stages';
import { createDetectedSwing, createFigureBody } from '@/test/fixtures/stick-figure';
import { measureSwing } from './measure-swing';

function measureFigure(getPose, swingOverrides = {}) {
  const body = createFigureBody(getPose);
  return measureSwing(createDetectedSwing(swingOverrides), body, runStages(computeFrameMetrics(body)));
}

/** Returns shoulders whose vector from left to right is `(x, y)`. */
function createShoulders(x, y = 0) {
  return { leftShoulder: [500 - x / 2, 400 - y / 2], rightShoulder: [500 + x / 2, 400 + y / 2] };
}

test('the finish is the elevation of the higher upper arm', () => {
  const { keyNumbers } = measureFigure((timeMs) => (timeMs >= 1300 ? { leftElbow: [420, 360] } : {}));

  expect(keyNumbers.finishDeg).toBeCloseTo(135);
});

describe('serve', () => {
  const getTiltedShoulders = () => createShoulders(80 * Math.cos(Math.PI / 6), 40);

  test('a hitting shoulder that drops by half the shoulder width is a 30 degree tilt', () => {
    expect(measureFigure(getTiltedShoulders, { type: 'serve' }).measurements.trophyTiltDeg).toBeCloseTo(30);
  });

  test('a raised hitting shoulder is no tilt', () => {
    const { measurements } = measureFigure(getTiltedShoulders, { type: 'serve', measuredArm: 'left' });

    expect(measurements.trophyTiltDeg).toBe(0);
  });

  test('reach is read at the highest point of the wrist near the peak', () => {
    const { measurements } = measureFigure((timeMs) => ({ rightWrist: [540, timeMs === 1200 ? 290 : 340] }), {
      type: 'serve',
    });

    expect(measurements.reachTorso).toBeCloseTo(0.7);
  });
});
