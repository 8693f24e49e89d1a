import { isPeakExcluded, setPeakExcluded } from './corrections';
import { NO_CORRECTIONS } from './types';

test('restores a swing whose peak has moved since its exclusion', () => {
  const corrections = setPeakExcluded(NO_CORRECTIONS, 2000, true);

  expect(setPeakExcluded(corrections, 2067, false)).toEqual(NO_CORRECTIONS);
});

test('restoring a swing keeps the exclusion of the next one', () => {
  const corrections = setPeakExcluded(NO_CORRECTIONS, 2600, true);

  expect(setPeakExcluded(corrections, 2000, false)).toEqual(corrections);
});

test('excluding a swing twice stores one exclusion', () => {
  const corrections = setPeakExcluded(NO_CORRECTIONS, 2000, true);

  expect(setPeakExcluded(corrections, 2000, true).exclusions).toHaveLength(1);
});

test('scales the tolerance by slowMotionFactor', () => {
  const corrections = setPeakExcluded({ ...NO_CORRECTIONS, slowMotionFactor: 8 }, 16_000, true);

  expect(isPeakExcluded(corrections, 16_800)).toBe(true);
});

test('a backswing excluded at factor 1 does not exclude its stroke at factor 4', () => {
  const corrections = setPeakExcluded(NO_CORRECTIONS, 7000, true);

  expect(isPeakExcluded({ ...corrections, slowMotionFactor: 4 }, 8000)).toBe(false);
});
