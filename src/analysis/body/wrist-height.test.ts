import { createFigureBody } from '@/test/fixtures/stick-figure';

test('measures wrist height from the mean of the present head joints', () => {
  const body = createFigureBody(() => ({ nose: [500, 360], leftEar: [490, 340], rightWrist: [540, 300] }));

  expect(body.wristHeight.right[0]).toBeCloseTo(50);
});

test('locates a missing head 0.35 torso above mid-shoulder', () => {
  const body = createFigureBody(() => ({ nose: null, rightWrist: [540, 300] }));

  expect(body.wristHeight.right[0]).toBeCloseTo(65);
});
