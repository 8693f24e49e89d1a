import { HEAD_JOINT_NAMES, isJointPresent, type JointName, type Person, type Size } from './joints';
import { createPlayerTracker } from './player-tracker';

/** One joint of each group is sufficient, because a side-on player occludes the far side of the body. */
const REQUIRED_JOINT_GROUPS: readonly (readonly JointName[])[] = [
  HEAD_JOINT_NAMES,
  ['leftShoulder', 'rightShoulder'],
  ['leftHip', 'rightHip'],
  ['leftKnee', 'rightKnee'],
  ['leftAnkle', 'rightAnkle'],
];

/** Returns whether the person that analysis would track is inside `frameSize` from head to ankle. */
export function hasFullBody(people: Person[], frameSize: Size): boolean {
  const { person } = createPlayerTracker().trackFrame({ tMs: 0, people });
  return REQUIRED_JOINT_GROUPS.every((jointNames) =>
    jointNames.some((name) => {
      const joint = person?.joints[name];
      return joint && isJointPresent(joint.x, joint.y, joint.conf, frameSize);
    }),
  );
}
