import { downsampleSeries, findIsolatedPoints } from './downsample';

const FRAME_COUNT = 18_000;
const PIXEL_COUNT = 300;
const frameIndexes = Array.from({ length: FRAME_COUNT }, (_, index) => index);

function downsampleFrames(getValue: (frameIndex: number) => number) {
  return downsampleSeries(frameIndexes, frameIndexes.map(getValue), PIXEL_COUNT);
}

test('keeps every value of a series that has fewer values than pixels', () => {
  const points = downsampleSeries([0, 1, 2, 3], [5, 5, 7, 6], PIXEL_COUNT);

  expect(points.map(({ y }) => y)).toEqual([5, 5, 7, 6]);
});

test.each([
  ['continuous', (index: number) => Math.sin(index)],
  ['fragmented', (index: number) => (index % 3 === 0 ? NaN : Math.sin(index))],
])('keeps two values per pixel of a long %s series', (_, getValue) => {
  const points = downsampleFrames(getValue);

  expect(points.filter(({ y }) => y !== null)).toHaveLength(2 * PIXEL_COUNT);
});

test.each([10, -10])('keeps each of 100 single-frame peaks of %d', (peakValue) => {
  const isPeak = (index: number) => index % 180 === 77;

  const points = downsampleFrames((index) => (isPeak(index) ? peakValue : Math.sin(index)));

  expect(points.filter(({ y }) => y === peakValue).map(({ x }) => x)).toEqual(frameIndexes.filter(isPeak));
});

test('keeps each of 100 single-frame gaps', () => {
  const points = downsampleFrames((index) => (index % 180 === 77 ? NaN : Math.sin(index)));

  expect(points.filter(({ y }) => y === null)).toHaveLength(100);
});

test('returns the points in ascending x', () => {
  const xValues = downsampleFrames(Math.sin).map(({ x }) => x);

  expect(xValues).toEqual([...xValues].sort((first, second) => first - second));
});

test('assigns values to pixels by x and not by index', () => {
  const points = downsampleSeries([0, 1, 2, 3, 4, 100], [1, 2, 3, 4, 5, 6], 2);

  expect(points.map(({ x }) => x)).toEqual([0, 4, 100]);
});

test('keeps the only value of an otherwise missing series', () => {
  expect(downsampleFrames((index) => (index === 9001 ? 4 : NaN))).toEqual([{ x: 9001, y: 4 }]);
});

test('returns no point when every value is missing', () => {
  expect(downsampleFrames(() => NaN)).toEqual([]);
});

test('finds the points that have no adjacent value', () => {
  const points = [1, null, 2, 3, null, 4, null, 5].map((y, x) => ({ x, y }));

  expect(findIsolatedPoints(points).map(({ y }) => y)).toEqual([1, 4, 5]);
});
