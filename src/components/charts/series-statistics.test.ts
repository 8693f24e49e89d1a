import { computeSeriesStatistics } from './series-statistics';

test('ignores missing values in the extremes', () => {
  expect(computeSeriesStatistics([NaN, 3, -2, NaN, 8])).toMatchObject({ minimum: -2, maximum: 8 });
});

test('has null extremes when every value is missing', () => {
  expect(computeSeriesStatistics([NaN, NaN])).toMatchObject({ minimum: null, maximum: null });
});

test('counts consecutive missing values as one gap', () => {
  expect(computeSeriesStatistics([NaN, 1, NaN, NaN, 2]).gapCount).toBe(2);
});
