import { JOINT_NAMES } from '@/src/analysis/joints';
import { readTimeline } from '@/src/analysis/series/timeline';
import { runStages } from '@/src/analysis/stages';
import { createFigureSamples } from '@/test/fixtures/stick-figure';
import { readJointSeries } from './joint-series';
import { repairSwappedJoints } from './swap-repair';

/** Positions the right arm `offsetPx` right of the midline and the left arm opposite it. */
function createArmPose(offsetPx) {
  return {
    leftShoulder: [500 - offsetPx, 400],
    rightShoulder: [500 + offsetPx, 400],
    leftElbow: [500 - offsetPx, 450],
    rightElbow: [500 + offsetPx, 450],
    leftWrist: [500 - offsetPx, 500],
    rightWrist: [500 + offsetPx, 500],
  };
}

function repairArms(getOffsetPx) {
  const samples = createFigureSamples((timeMs) => createArmPose(getOffsetPx(timeMs)));
  const joints = runStages(readJointSeries(samples));
  return { joints, mask: runStages(repairSwappedJoints(joints, readTimeline(samples, 1))) };
}

const getSwappedOffsetPx = (timeMs) => (timeMs >= 1000 && timeMs < 1060 ? -40 : 40);

test('restores labels that are swapped for three frames', () => {
  const { joints } = repairArms(getSwappedOffsetPx);

  expect(new Set(joints.rightWrist.x)).toEqual(new Set([540]));
});

test('sets the mask bits of the swapped joints only', () => {
  const { mask } = repairArms(getSwappedOffsetPx);

  expect(JOINT_NAMES.filter((_, index) => mask[50] & (1 << index))).toEqual(Object.keys(createArmPose(0)));
});

test('does not propagate a swap in the first frame to the rest of the clip', () => {
  const { joints } = repairArms((timeMs) => (timeMs === 0 ? -40 : 40));

  expect(new Set(joints.rightWrist.x)).toEqual(new Set([540]));
});

test('keeps the labels of sides that cross in a real turn', () => {
  const { mask } = repairArms((timeMs) => 40 * Math.cos((Math.PI * timeMs) / 500));

  expect(new Set(mask)).toEqual(new Set([0]));
});
