import { createTimeline } from '@/test/fixtures/stick-figure';
import { findFrameRange } from './timeline';

const timeline = createTimeline([0, 100, 200, 300, 400]);

test('a frame range includes both bounds of its window', () => {
  expect(findFrameRange(timeline, 2, { startMs: -100, endMs: 100 })).toEqual({ startIndex: 1, endIndex: 4 });
});

test('a window after the last frame gives an empty range', () => {
  expect(findFrameRange(timeline, 3, { startMs: 300, endMs: 500 })).toEqual({ startIndex: 5, endIndex: 5 });
});
