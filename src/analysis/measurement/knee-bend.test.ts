import { measureKneeBend } from './knee-bend';

const ALL_FRAMES = { startIndex: 0, endIndex: 3 };
const MISSING_KNEE = Float32Array.of(NaN, NaN, NaN);

test('the minimum and the extension can come from different knees', () => {
  const knees = { kneeL: Float32Array.of(175, 120, 140), kneeR: Float32Array.of(130, 150, 180) };

  expect(measureKneeBend(knees, ALL_FRAMES)).toEqual({ minKneeDeg: 120, kneeExtensionDeg: 50 });
});

test('a deeper flexion on landing does not cancel the extension before it', () => {
  const knees = { kneeL: MISSING_KNEE, kneeR: Float32Array.of(120, 170, 110) };

  expect(measureKneeBend(knees, ALL_FRAMES).kneeExtensionDeg).toBe(50);
});

test('a knee that only flexes has no extension', () => {
  const knees = { kneeL: MISSING_KNEE, kneeR: Float32Array.of(170, 150, 120) };

  expect(measureKneeBend(knees, ALL_FRAMES).kneeExtensionDeg).toBe(0);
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
