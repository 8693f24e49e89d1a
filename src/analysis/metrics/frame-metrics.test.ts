import { runStages } from '@/src/analysis/stages';
import { createFigureBody } from '@/test/fixtures/stick-figure';
import { computeFrameMetrics } from './frame-metrics';

/** Returns metric `name` at 1000 ms of a standing figure that holds `pose` from 800 to 1200 ms. */
function measurePose(name, pose) {
  const body = createFigureBody((timeMs) => (Math.abs(timeMs - 1000) <= 200 ? pose : {}));
  return runStages(computeFrameMetrics(body))[name][50];
}

test('a straight leg has a knee angle of 180 degrees', () => {
  expect(measurePose('kneeL', {})).toBeCloseTo(180);
});

test('a horizontal thigh over a vertical shin has a knee angle of 90 degrees', () => {
  expect(measurePose('kneeR', { rightKnee: [620, 500], rightAnkle: [620, 600] })).toBeCloseTo(90);
});

test('a knee that bends toward the camera is measured from foreshortening', () => {
  // Each segment is 100 px long and leans 30 degrees out of the image plane.
  const projectedLength = 100 * Math.cos(Math.PI / 6);
  const pose = { rightKnee: [520, 500 + projectedLength], rightAnkle: [520, 500 + 2 * projectedLength] };

  expect(measurePose('kneeR', pose)).toBeCloseTo(120, 1);
});

test('a leg that is straight in the image and 5% shorter has a knee angle of 180 degrees', () => {
  expect(measurePose('kneeR', { rightKnee: [520, 595], rightAnkle: [520, 690] })).toBeCloseTo(180);
});

test('a leg that is bent in the image and 5% shorter includes its depth', () => {
  // The knee is 20 px to the side of the hip-ankle line and 32 px in front of it.
  const heightPx = Math.sqrt(100 ** 2 - 20 ** 2 - 32 ** 2);
  const pose = { rightKnee: [540, 500 + heightPx], rightAnkle: [520, 500 + 2 * heightPx] };

  expect(measurePose('kneeR', pose)).toBeCloseTo(135.7, 0);
});

test('a horizontal forearm under a vertical upper arm has an elbow angle of 90 degrees', () => {
  expect(measurePose('elbowL', { leftWrist: [410, 450] })).toBeCloseTo(90);
});

test.each([
  [100, 45],
  [-100, -45],
])('shoulders %i px right of the hips lean the torso by %i degrees', (offsetPx, expectedDeg) => {
  const pose = { leftShoulder: [460 + offsetPx, 400], rightShoulder: [540 + offsetPx, 400] };

  expect(measurePose('torsoLean', pose)).toBeCloseTo(expectedDeg);
});

test('the stance ratio uses the full hip width while the hips overlap', () => {
  const pose = { leftHip: [500, 500], rightHip: [500, 500], leftAnkle: [450, 700], rightAnkle: [550, 700] };

  expect(measurePose('stanceRatio', pose)).toBeCloseTo(100 / 40);
});

test('shoulders that project to half their width are rotated by 30 degrees', () => {
  expect(
    measurePose('shoulderLineAngle', { leftShoulder: [480, 400], rightShoulder: [520, 400] }),
  ).toBeCloseTo(30);
});

test('hips that have crossed have a negative line angle', () => {
  expect(measurePose('hipLineAngle', { leftHip: [510, 500], rightHip: [490, 500] })).toBeCloseTo(-30);
});

test('torso length is the distance from mid-hip to mid-shoulder', () => {
  expect(measurePose('torsoLen', {})).toBe(100);
});

test.each([
  ['kneeL', 'leftAnkle'],
  ['elbowR', 'rightElbow'],
  ['torsoLean', 'leftHip'],
  ['stanceRatio', 'rightAnkle'],
  ['wristSpeedL', 'leftWrist'],
  ['shoulderLineAngle', 'rightShoulder'],
  ['hipLineAngle', 'rightHip'],
  ['torsoLen', 'leftShoulder'],
])('%s is missing without %s', (name, jointName) => {
  expect(measurePose(name, { [jointName]: null })).toBeNaN();
});
