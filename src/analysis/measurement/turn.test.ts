import { createDetectedSwing, createFigureBody } from '@/test/fixtures/stick-figure';
import { measureTurn } from './turn';

const KEYFRAME_TIMES_MS = [0, 600, 800, 1200, 2001];

/** Measures shoulders that rotate from `readyDeg` to `backswingDeg` to `finishDeg`. The image plane is at 90. */
function measureRotation({ readyDeg = 0, backswingDeg, finishDeg, widthPx = 70 }) {
  const anglesDeg = [readyDeg, backswingDeg, backswingDeg, finishDeg, finishDeg];
  const body = createFigureBody((timeMs) => {
    const index = KEYFRAME_TIMES_MS.findLastIndex((keyframeMs) => keyframeMs <= timeMs);
    const fraction =
      (timeMs - KEYFRAME_TIMES_MS[index]) / (KEYFRAME_TIMES_MS[index + 1] - KEYFRAME_TIMES_MS[index]);
    const angleDeg = anglesDeg[index] + fraction * (anglesDeg[index + 1] - anglesDeg[index]);
    const offsetPx = (widthPx / 2) * Math.sin((angleDeg * Math.PI) / 180);
    return { leftShoulder: [500 - offsetPx, 400], rightShoulder: [500 + offsetPx, 400] };
  });
  return measureTurn(createDetectedSwing(), body);
}

test.each([60, 75])('%i px shoulders that rotate from 90 to -30 degrees turn 120 degrees', (widthPx) => {
  expect(measureRotation({ backswingDeg: 90, finishDeg: -30, widthPx })).toBeCloseTo(120);
});

test.each([130, -130])(
  'a backswing to %i degrees includes the part beyond the image plane',
  (backswingDeg) => {
    expect(measureRotation({ backswingDeg, finishDeg: 0 })).toBeCloseTo(130, -1);
  },
);

test('a 30 degree turn that never shows the full width reads under 40 degrees', () => {
  expect(measureRotation({ readyDeg: 45, backswingDeg: 60, finishDeg: 30 })).toBeLessThan(40);
});

test('shoulders that stay in the image plane have no turn', () => {
  expect(measureRotation({ readyDeg: 90, backswingDeg: 90, finishDeg: 90 })).toBe(0);
});

test('turn is missing without a shoulder', () => {
  const body = createFigureBody(() => ({ leftShoulder: null }));

  expect(measureTurn(createDetectedSwing(), body)).toBeNaN();
});
