import { createTimeline } from '@/test/fixtures/stick-figure';
import { computeRates, computeSpeeds } from './velocity';

const TIMES_MS = [0, 50, 100, 150, 200, 250];
const timeline = createTimeline(TIMES_MS);

test('a point that moves 3 px right and 4 px down every 50 ms has a speed of 100 px/s', () => {
  const positions = { x: Float32Array.of(0, 3, 6, 9, 12, 15), y: Float32Array.of(0, 4, 8, 12, 16, 20) };

  expect(computeSpeeds(positions, timeline)[2]).toBeCloseTo(100);
});

test.each([24, 30, 60, 120])(
  'the peak rate of a 1 Hz sine is its mean slope over 133 ms at %i fps',
  (fps) => {
    const timesMs = Array.from({ length: 2 * fps }, (_, index) => (index * 1000) / fps);
    const series = Float32Array.from(timesMs, (timeMs) => Math.sin((2 * Math.PI * timeMs) / 1000));
    const halfWindowSec = 2 / 30;
    const expectedRate = Math.sin(2 * Math.PI * halfWindowSec) / halfWindowSec;

    const rate = computeRates(series, createTimeline(timesMs))[fps];

    expect(Math.abs(rate / expectedRate - 1)).toBeLessThan(0.01);
  },
);

test('a displacement across a gap adds no motion', () => {
  expect([...computeRates(Float32Array.of(0, 0, NaN, 90, 90, 90), timeline)]).toEqual([0, 0, NaN, 0, 0, 0]);
});

test('a displacement across a change of person adds no motion', () => {
  const twoPersonTimeline = createTimeline(TIMES_MS, [0, 0, 0, 1, 1, 1]);

  expect([...computeRates(Float32Array.of(0, 0, 0, 90, 90, 90), twoPersonTimeline)]).toEqual([
    0, 0, 0, 0, 0, 0,
  ]);
});
