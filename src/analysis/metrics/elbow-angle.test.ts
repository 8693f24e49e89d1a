import { createFigureBody } from '@/test/fixtures/stick-figure';
import { computeElbowAngles } from './elbow-angle';

/** Measures a right arm that holds `pose` from 800 to 1200 ms. Its shoulder is at (540, 400); each segment is 50 px. */
function measureElbow(pose) {
  const body = createFigureBody((timeMs) => (Math.abs(timeMs - 1000) <= 200 ? pose : {}));
  return computeElbowAngles(body, 'right')[50];
}

test('a forearm that points at the camera and overlaps the upper arm keeps its true angle', () => {
  // The wrist is 50 px * cos(80 degrees) above the elbow, so the angle in the image is 0.
  expect(measureElbow({ rightWrist: [540, 441.32] })).toBeCloseTo(80, 1);
});

test('a straight arm that points 60 degrees out of the image plane is 180 degrees', () => {
  expect(measureElbow({ rightElbow: [565, 400], rightWrist: [590, 400] })).toBeCloseTo(180, 1);
});

test('a forearm that points at the camera for the whole clip is measured within 5 degrees', () => {
  const body = createFigureBody(() => ({ rightWrist: [540, 441.32] }));

  expect(computeElbowAngles(body, 'right')[50]).toBeCloseTo(80, -1);
});

test('the angle is missing when the detected wrist coincides with the shoulder', () => {
  expect(measureElbow({ rightWrist: [543, 400] })).toBeNaN();
});
