import { computePhaseViewBoxes } from './phase-view-boxes';

const tallPose = [
  { x: 100, y: 100 },
  { x: 140, y: 300 },
];
const widePose = [
  { x: 400, y: 250 },
  { x: 500, y: 400 },
];

test('sizes every box for the widest and the tallest pose', () => {
  const size = { width: 140, height: 240 };

  expect(computePhaseViewBoxes([tallPose, widePose])).toMatchObject([size, size]);
});

test('centres each pose horizontally', () => {
  const boxes = computePhaseViewBoxes([tallPose, widePose]);

  expect(boxes.map((box) => box!.x + box!.width / 2)).toEqual([120, 450]);
});

test('leaves the same margin below each pose', () => {
  const boxes = computePhaseViewBoxes([tallPose, widePose]);

  expect(boxes.map((box) => box!.y + box!.height)).toEqual([320, 420]);
});

test('returns null for a pose without points', () => {
  expect(computePhaseViewBoxes([tallPose, []])[1]).toBeNull();
});
