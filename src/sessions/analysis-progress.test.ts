import { estimateProgress } from './analysis-progress';

test.each([
  [30, 600],
  [60, 1200],
  [240, 1200],
])('expects a 20 s clip at %i fps to have %i analysed frames', (fps, expectedFrameCount) => {
  expect(estimateProgress({ durationMs: 20_000, fps }, 0, null).totalFrameCount).toBe(expectedFrameCount);
});

test('reaches the total at the last frame when the nominal frame rate was too high', () => {
  expect(estimateProgress({ durationMs: 20_000, fps: 30 }, 480, 19_967)).toEqual({
    processedFrameCount: 480,
    totalFrameCount: 480,
  });
});
