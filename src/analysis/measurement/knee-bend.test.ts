import { measureKneeBend } from './knee-bend';

const ALL_FRAMES = { startIndex: 0, endIndex: 3 };
const MISSING_KNEE = Float32Array.of(NaN, NaN, NaN);

test('extension is measured on the more bent knee, after its minimum', () => {
  const knees = { kneeL: Float32Array.of(175, 120, 140), kneeR: Float32Array.of(130, 150, 180) };

  expect(measureKneeBend(knees, ALL_FRAMES)).toEqual({ minKneeDeg: 120, kneeExtensionDeg: 20 });
});

test('one visible knee is sufficient', () => {
  const knees = { kneeL: MISSING_KNEE, kneeR: Float32Array.of(130, NaN, 160) };

  expect(measureKneeBend(knees, ALL_FRAMES)).toEqual({ minKneeDeg: 130, kneeExtensionDeg: 30 });
});

test('both measurements are missing without a knee', () => {
  expect(measureKneeBend({ kneeL: MISSING_KNEE, kneeR: MISSING_KNEE }, ALL_FRAMES)).toEqual({
    minKneeDeg: NaN,
    kneeExtensionDeg: NaN,
  });
});
