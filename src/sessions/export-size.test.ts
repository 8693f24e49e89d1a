import { estimateOutputByteCount, estimateRequiredByteCount } from './export-size';

const FULL_HD_MINUTE = { width: 1920, height: 1080, fps: 30, durationMs: 60_000 };
const FULL_HD_MINUTE_BYTE_COUNT = 118_560_000;

test('estimates about 119 MB for a minute of 1080p at 30 fps', () => {
  expect(estimateOutputByteCount(FULL_HD_MINUTE)).toBe(FULL_HD_MINUTE_BYTE_COUNT);
});

test('estimates a portrait 4K video as 1080p', () => {
  const video = { ...FULL_HD_MINUTE, width: 2160, height: 3840 };

  expect(estimateOutputByteCount(video)).toBe(FULL_HD_MINUTE_BYTE_COUNT);
});

test('does not scale a 720p video up', () => {
  expect(estimateOutputByteCount({ ...FULL_HD_MINUTE, width: 1280, height: 720 })).toBe(53_760_000);
});

test('doubles the video bit rate at 60 fps', () => {
  expect(estimateOutputByteCount({ ...FULL_HD_MINUTE, fps: 60 })).toBe(235_200_000);
});

test('assumes 30 fps when fps is 0', () => {
  expect(estimateOutputByteCount({ ...FULL_HD_MINUTE, fps: 0 })).toBe(FULL_HD_MINUTE_BYTE_COUNT);
});

test('requires twice the output size', () => {
  expect(estimateRequiredByteCount(FULL_HD_MINUTE)).toBe(2 * FULL_HD_MINUTE_BYTE_COUNT);
});
