import { createSwing } from '@/test/fixtures/swings';
import { createWristSamples, type WristFrame } from '@/test/fixtures/wrist-samples';

import { computeSwingViewBox } from './swing-view-box';

const SWING_FRAMES = [
  { tMs: 900, wrist: { x: 550, y: 250 } },
  { tMs: 1000, wrist: { x: 650, y: 750 } },
];

function computeViewBox(frames: WristFrame[]) {
  return computeSwingViewBox(createWristSamples(frames), createSwing({ peakMs: 1000 }), 0.5);
}

test('centres the joints with a margin, at the requested aspect ratio', () => {
  expect(computeViewBox(SWING_FRAMES)).toEqual({ x: 445, y: 190, width: 310, height: 620 });
});

test.each([
  ['outside the swing window', { tMs: 100 }],
  ['of another person', { tMs: 800, trackId: 1 }],
])('ignores a joint %s', (_, frame) => {
  const frames = [{ ...frame, wrist: { x: 1900, y: 500 } }, ...SWING_FRAMES];

  expect(computeViewBox(frames)).toEqual(computeViewBox(SWING_FRAMES));
});

test('stays inside the frame for a player near its corner', () => {
  expect(computeViewBox([{ tMs: 1000, wrist: { x: 30, y: 30 } }])).toMatchObject({ x: 0, y: 0 });
});

test('limits the magnification of a distant player', () => {
  expect(computeViewBox([{ tMs: 1000, wrist: { x: 900, y: 500 } }]).height).toBe(250);
});

test('contains the whole frame when no joint is tracked', () => {
  expect(computeViewBox([{ tMs: 1000, wrist: null }])).toEqual({ x: 0, y: -1500, width: 2000, height: 4000 });
});
