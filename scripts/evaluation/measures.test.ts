import { matchSwings } from './clip-result';
import { computePrecision, computeRecall } from './measures';

function createResult(labels, peakTimesMs) {
  const swings = peakTimesMs.map((peakMs) => ({ peakMs }));
  return { clip: { swings: labels }, swings, matches: matchSwings(labels, swings) };
}

test('a label matches only its nearest detection', () => {
  expect(createResult([{ timeMs: 1000 }], [700, 1100]).matches).toMatchObject([{ swing: { peakMs: 1100 } }]);
});

test('a detection more than 350 ms from every label lowers precision', () => {
  const result = createResult([{ timeMs: 1000 }, { timeMs: 3000 }], [1350, 3351]);

  expect(computePrecision([result])).toEqual({ value: 0.5, sampleSize: 2 });
});

test('an undetected label lowers recall', () => {
  const result = createResult([{ timeMs: 1000 }, { timeMs: 3000 }], [1000]);

  expect(computeRecall([result])).toEqual({ value: 0.5, sampleSize: 2 });
});

test.each([computePrecision, computeRecall])('%p ignores unsure labels', (computeFigure) => {
  const labels = [{ timeMs: 1000 }, { timeMs: 3000, unsure: true }, { timeMs: 5000, unsure: true }];

  expect(computeFigure([createResult(labels, [1000, 3000])])).toEqual({ value: 1, sampleSize: 1 });
});
