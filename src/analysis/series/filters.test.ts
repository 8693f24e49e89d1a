import { createTimeline } from '@/test/fixtures/stick-figure';
import { computeRunningMean, computeRunningMedian, computeRunningQuantile, interpolateGaps } from './filters';

const TIMES_MS = [0, 100, 200, 300, 400];
const timeline = createTimeline(TIMES_MS);

test('a running median removes a one-frame outlier', () => {
  expect([...computeRunningMedian(Float32Array.of(1, 1, 9, 1, 1), timeline, 100)]).toEqual([1, 1, 1, 1, 1]);
});

test('a running median keeps a missing value missing', () => {
  expect([...computeRunningMedian(Float32Array.of(1, 1, NaN, 3, 3), timeline, 100)]).toEqual([
    1,
    1,
    NaN,
    3,
    3,
  ]);
});

test('a running quantile uses a window of time, not of frames', () => {
  const unevenTimeline = createTimeline([0, 10, 20, 500]);

  expect([...computeRunningQuantile(Float32Array.of(7, 2, 3, 1), unevenTimeline, 100, 1)]).toEqual([
    7, 7, 7, 1,
  ]);
});

describe('interpolateGaps', () => {
  const series = Float32Array.of(NaN, 0, NaN, NaN, 6);

  test('fills an interior gap of at most maxGapMs', () => {
    expect([...interpolateGaps(series, timeline, 300)]).toEqual([NaN, 0, 2, 4, 6]);
  });

  test('leaves a longer gap', () => {
    expect(interpolateGaps(series, timeline, 299)[2]).toBeNaN();
  });

  test('leaves a gap between two people', () => {
    expect(interpolateGaps(series, createTimeline(TIMES_MS, [0, 0, 0, 0, 1]), 300)[2]).toBeNaN();
  });
});

describe('computeRunningMean', () => {
  const means = computeRunningMean(
    Float32Array.of(1, 3, NaN, 7, 20),
    createTimeline([0, 10, 20, 30, 100]),
    20,
  );

  test('averages the present values within radiusMs', () => {
    expect([0, 1, 3, 4].map((index) => means[index])).toEqual([2, expect.closeTo(11 / 3), 5, 20]);
  });

  test('keeps a missing value missing', () => {
    expect(means[2]).toBeNaN();
  });
});
