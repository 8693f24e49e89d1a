import { colors } from '@/src/theme/colors';
import { createSwing } from '@/test/fixtures/swings';
import { createWristSamples, type WristFrame } from '@/test/fixtures/wrist-samples';

import { buildWristPath } from './build-wrist-path';

/** The wrist's x equals `tMs`, so a segment identifies its samples. */
function createFrame(tMs: number, overrides: Partial<WristFrame> = {}): WristFrame {
  return { tMs, wrist: { x: tMs, y: 500 }, ...overrides };
}

/** The default swing's window is 300 to 1500 ms. */
function getSegments(frames: WristFrame[], swing = createSwing({ peakMs: 1000 })) {
  const samples = createWristSamples(frames);
  return buildWristPath(samples, swing)
    .filter((primitive) => primitive.kind === 'line')
    .filter(({ color }) => color === colors.warning)
    .map(({ x1, x2 }) => [x1, x2].map((x) => Math.round(x * samples.frameSize.width)).join('-'));
}

test('joins only the samples in the swing window', () => {
  const frames = [200, 300, 400, 500].map((tMs) => createFrame(tMs));

  expect(getSegments(frames)).toEqual(['300-400', '400-500']);
});

test('breaks at a frame without the wrist', () => {
  const frames = [createFrame(300), createFrame(400, { wrist: null }), createFrame(500), createFrame(600)];

  expect(getSegments(frames)).toEqual(['500-600']);
});

test('breaks at an interval without samples', () => {
  const frames = [300, 900, 1000].map((tMs) => createFrame(tMs));

  expect(getSegments(frames)).toEqual(['900-1000']);
});

test('breaks at a change of the tracked person', () => {
  const frames = [createFrame(300), createFrame(400), createFrame(500, { trackId: 1 })];

  expect(getSegments(frames)).toEqual(['300-400']);
});

test('ignores the wrist of the other arm', () => {
  const swing = createSwing({ peakMs: 1000, hittingArm: 'left' });

  expect(getSegments([createFrame(300), createFrame(400)], swing)).toEqual([]);
});
