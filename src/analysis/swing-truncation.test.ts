import { createUngradedSwing } from '@/test/fixtures/swings';

import { findTruncatingEdge } from './swing-truncation';

test.each([
  ['start', 'the clip starts 200 ms before the peak', { startMs: 0, peakMs: 200, trackedFraction: 0.58 }],
  ['end', 'the clip ends 100 ms after the peak', { peakMs: 2000, endMs: 2100, trackedFraction: 0.66 }],
  ['start', 'truncation alone prevents a grade', { startMs: 0, peakMs: 300, trackedFraction: 0 }],
  ['end', 'truncation removes more than the gaps', { peakMs: 2000, endMs: 2200, trackedFraction: 0.68 }],
  [null, 'the gaps remove more than truncation', { startMs: 0, peakMs: 650, trackedFraction: 0.4 }],
  [null, 'the whole window is in the clip', { trackedFraction: 0.4 }],
  [null, 'the whole window is tracked', { trackedFraction: 1 }],
])('returns %s when %s', (expected, _, overrides) => {
  expect(findTruncatingEdge(createUngradedSwing(overrides), 1)).toBe(expected);
});

test('measures the window in real time', () => {
  const swing = createUngradedSwing({ startMs: 0, peakMs: 1600, endMs: 5600, trackedFraction: 0.58 });

  expect(findTruncatingEdge(swing, 8)).toBe('start');
});
