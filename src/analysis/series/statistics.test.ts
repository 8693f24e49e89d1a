import { computeMedian, computeQuantile, findMaxBy } from './statistics';

test('the median of an even count is the mean of the middle values', () => {
  expect(computeMedian([10, 2, 30, 4])).toBe(7);
});

test('a quantile ignores missing values', () => {
  expect(computeQuantile([NaN, 0, 10, NaN], 0.9)).toBe(9);
});

test('the median of only missing values is missing', () => {
  expect(computeMedian([NaN])).toBeNaN();
});

test('findMaxBy skips items whose value is NaN', () => {
  expect(findMaxBy([NaN, -3, -1], (value) => value)).toBe(-1);
});
