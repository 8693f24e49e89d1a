import { JOINT_NAMES } from '@/src/analysis/joints';

import { findJointOrderViolations } from './joint-order';

function createSwiftSource(jointNames: readonly string[]) {
  const list = jointNames.map((name) => `.${name}`).join(', ');
  const text = `let jointNames: [VNHumanBodyPoseObservation.JointName] = [${list}]\n`;
  return { filePath: 'PoseDetector.swift', language: 'swift', text } as const;
}

test('accepts the order of JOINT_NAMES', () => {
  expect(findJointOrderViolations([createSwiftSource(JOINT_NAMES)])).toEqual([]);
});

test('reports two swapped joints', () => {
  const [first, second, ...remainingNames] = JOINT_NAMES;

  expect(findJointOrderViolations([createSwiftSource([second, first, ...remainingNames])])).toEqual([
    expect.stringContaining('got [leftEye, nose, '),
  ]);
});

test('reports sources without a joint list', () => {
  expect(findJointOrderViolations([])).toEqual([expect.stringContaining('got []')]);
});
