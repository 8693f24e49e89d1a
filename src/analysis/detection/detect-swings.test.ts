import { clampValue } from '@/src/analysis/series/statistics';
import { runStages } from '@/src/analysis/stages';
import { createFigureBody } from '@/test/fixtures/stick-figure';
import { detectSwings } from './detect-swings';
import { computeWristMotion } from './wrist-motion';

/** Returns the displacement of a sinusoidal movement whose speed is highest at `peakMs`. */
function computeDisplacement(timeMs, { peakMs, distancePx = 200, durationMs = 300 }) {
  return (distancePx * (1 + Math.sin(Math.PI * clampValue((timeMs - peakMs) / durationMs, -0.5, 0.5)))) / 2;
}

function detectFigureSwings(getPose, handedHint = 'auto') {
  const body = createFigureBody(getPose, { durationMs: 4000 });
  return runStages(detectSwings(body, runStages(computeWristMotion(body)), handedHint));
}

/** Detects swings in horizontal movements of the right wrist. The torso is 100 px and the head is at y = 360. */
function detectMovements(movements, { wristY = 450, handedHint = 'auto', isVisible = (_) => true } = {}) {
  const getPose = (timeMs) => {
    const x = movements.reduce((sum, movement) => sum + computeDisplacement(timeMs, movement), 600);
    return { rightWrist: isVisible(timeMs) ? [x, wristY] : null };
  };
  return detectFigureSwings(getPose, handedHint);
}

test('a swing peaks where the wrist is fastest', () => {
  expect(detectMovements([{ peakMs: 2000 }])).toMatchObject([
    { peakMs: 2000, type: 'groundstroke', hittingArm: 'right' },
  ]);
});

test('a long movement below 4 torsos per second is not a swing', () => {
  expect(detectMovements([{ peakMs: 2000, durationMs: 1000 }])).toEqual([]);
});

test('a fast movement of one torso is not a swing', () => {
  expect(detectMovements([{ peakMs: 2000, distancePx: 100, durationMs: 100 }])).toEqual([]);
});

test('a jump of two torsos in one frame is not a swing', () => {
  expect(detectMovements([{ peakMs: 2010, durationMs: 10 }])).toEqual([]);
});

describe('a movement of about 5 torsos per second', () => {
  const slowMovement = { peakMs: 3000, distancePx: -200, durationMs: 650 };

  test('is a swing on its own', () => {
    expect(detectMovements([slowMovement])).toMatchObject([{ peakMs: 3000 }]);
  });

  test('is not a swing near a stroke that is more than twice as fast', () => {
    expect(detectMovements([{ peakMs: 1000, distancePx: 300 }, slowMovement])).toMatchObject([
      { peakMs: 1000 },
    ]);
  });
});

test('a toss that is faster than its serve is merged into the serve', () => {
  const getPose = (timeMs) => {
    const tossRisePx = computeDisplacement(timeMs, { peakMs: 1000, distancePx: 220, durationMs: 250 });
    const tossDropPx = computeDisplacement(timeMs, { peakMs: 1900, distancePx: 220, durationMs: 1000 });
    const serveDropPx = computeDisplacement(timeMs, { peakMs: 2300, distancePx: 220, durationMs: 350 });
    const serveRisePx = computeDisplacement(timeMs, { peakMs: 1600, distancePx: 220, durationMs: 1000 });
    return {
      leftWrist: [460, 500 - tossRisePx + tossDropPx],
      rightWrist: [540, 500 - serveRisePx + serveDropPx],
    };
  };

  expect(detectFigureSwings(getPose)).toMatchObject([{ peakMs: 2300, type: 'serve', hittingArm: 'right' }]);
});

test('a racket arm that rises fast during a long toss is merged into the serve', () => {
  const getPose = (timeMs) => {
    const tossDropPx = computeDisplacement(timeMs, { peakMs: 2100, distancePx: 220, durationMs: 1000 });
    const serveRisePx = computeDisplacement(timeMs, { peakMs: 1000, distancePx: 220, durationMs: 250 });
    const serveDropPx = computeDisplacement(timeMs, { peakMs: 2500, distancePx: 220, durationMs: 350 });
    return { leftWrist: [460, 280 + tossDropPx], rightWrist: [540, 500 - serveRisePx + serveDropPx] };
  };

  expect(detectFigureSwings(getPose)).toMatchObject([{ peakMs: 2500, type: 'serve' }]);
});

test('wrists whose labels exchange over 100 ms make no swing', () => {
  const getPose = (timeMs) => {
    const offsetPx = computeDisplacement(timeMs, { peakMs: 2000, durationMs: 100 });
    return { leftWrist: [400 + offsetPx, 450], rightWrist: [600 - offsetPx, 450] };
  };

  expect(detectFigureSwings(getPose)).toEqual([]);
});

describe('a foreshortened movement of 1.2 torsos at 3.6 torsos per second', () => {
  const movement = { peakMs: 2000, distancePx: 120, durationMs: 500 };

  function getTurningPose(timeMs) {
    const halfWidthPx = computeDisplacement(timeMs, { peakMs: 1950, distancePx: 35 });
    return {
      leftShoulder: [500 - halfWidthPx, 400],
      rightShoulder: [500 + halfWidthPx, 400],
      leftWrist: [400 - computeDisplacement(timeMs, movement), 450],
    };
  }

  function getOccludedPose(timeMs) {
    return { ...getTurningPose(timeMs), ...(timeMs < 1750 && { leftWrist: null }) };
  }

  test('is not a swing without a shoulder turn', () => {
    expect(detectMovements([movement])).toEqual([]);
  });

  test('is a swing during a fast shoulder turn', () => {
    expect(detectFigureSwings(getTurningPose)).toMatchObject([{ peakMs: 2000, racketArms: ['left'] }]);
  });

  test('has no arm to measure when the wrist was occluded before it', () => {
    expect(detectFigureSwings(getOccludedPose)).toMatchObject([{ peakMs: 2000, racketArms: [] }]);
  });

  test('does not vote for an arm when the wrist was occluded before it', () => {
    expect(detectFigureSwings(getOccludedPose)).toMatchObject([{ hittingArm: 'right' }]);
  });
});

test('a fast backswing is merged into its stroke', () => {
  const backswing = { peakMs: 1200, distancePx: -200, durationMs: 400 };

  expect(detectMovements([backswing, { peakMs: 2000 }])).toMatchObject([{ peakMs: 2000 }]);
});

test.each([700, 800])('two complete strokes %i ms apart are separate swings', (intervalMs) => {
  const strokes = [{ peakMs: 1200 }, { peakMs: 1200 + intervalMs }];
  const recovery = { peakMs: 1200 + intervalMs / 2, distancePx: -200, durationMs: intervalMs - 300 };

  expect(detectMovements([...strokes, recovery])).toMatchObject(strokes);
});

test('a swing whose wrist is missing for 200 ms around the peak is still detected', () => {
  const isVisible = (timeMs) => Math.abs(timeMs - 2000) > 100;

  expect(detectMovements([{ peakMs: 2000 }], { isVisible })).toHaveLength(1);
});

test.each([
  [0.4, 'groundstroke'],
  [0.5, 'serve'],
])('a wrist %d torso above the head makes a %s', (heightTorso, type) => {
  expect(detectMovements([{ peakMs: 2000 }], { wristY: 360 - 100 * heightTorso })).toMatchObject([{ type }]);
});

test('handedHint overrides the inferred arm', () => {
  expect(detectMovements([{ peakMs: 2000 }], { handedHint: 'left' })).toMatchObject([{ hittingArm: 'left' }]);
});

test('the other wrist is not measured when the wrist of handedHint is missing', () => {
  const getPose = (timeMs) => ({
    leftWrist: null,
    rightWrist: [600 + computeDisplacement(timeMs, { peakMs: 2000 }), 450],
  });

  expect(detectFigureSwings(getPose, 'left')).toMatchObject([{ racketArms: ['left'] }]);
});
