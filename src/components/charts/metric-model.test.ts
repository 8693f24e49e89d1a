import { expandDomain, selectTimeTicks } from './metric-model';

test.each([
  [1400, [0, 1000]],
  [20_000, [0, 5000, 10_000, 15_000, 20_000]],
  [300_400, [0, 60_000, 120_000, 180_000, 240_000, 300_000]],
])('selects round time ticks for durationMs=%d', (durationMs, expectedTicks) => {
  expect(selectTimeTicks(durationMs)).toEqual(expectedTicks);
});

test('keeps a domain that exceeds minSpan', () => {
  expect(expandDomain([90, 180], 20)).toEqual([90, 180]);
});

test('expands a narrow domain about its centre', () => {
  expect(expandDomain([149, 151], 20)).toEqual([140, 160]);
});

test('does not expand a non-negative domain below zero', () => {
  expect(expandDomain([0, 4], 100)).toEqual([0, 100]);
});
