import type { FrameSample } from '@/src/analysis/frame-samples';
import type { JointName, Joints, Point, Rect, Size } from '@/src/analysis/joints';
import { clampValue } from '@/src/analysis/series/statistics';
import type { Arm } from '@/src/analysis/types';
import { colors } from '@/src/theme/colors';

import type { CirclePrimitive, DisplayList, LinePrimitive } from './primitives';

/** In drawing order: the arms are last, so that they cover the torso. */
const BONES: readonly (readonly [JointName, JointName])[] = [
  ['leftHip', 'leftKnee'],
  ['leftKnee', 'leftAnkle'],
  ['rightHip', 'rightKnee'],
  ['rightKnee', 'rightAnkle'],
  ['leftHip', 'rightHip'],
  ['leftShoulder', 'leftHip'],
  ['rightShoulder', 'rightHip'],
  ['leftShoulder', 'rightShoulder'],
  ['neck', 'nose'],
  ['leftShoulder', 'leftElbow'],
  ['leftElbow', 'leftWrist'],
  ['rightShoulder', 'rightElbow'],
  ['rightElbow', 'rightWrist'],
];
const DRAWN_JOINT_NAMES: readonly JointName[] = [...new Set(BONES.flat())];

const ARM_JOINT_NAMES: Record<Arm, readonly JointName[]> = {
  left: ['leftShoulder', 'leftElbow', 'leftWrist'],
  right: ['rightShoulder', 'rightElbow', 'rightWrist'],
};

// Fractions of the frame's short side.
const MIN_BONE_WIDTH = 0.007;
const MAX_BONE_WIDTH = 0.012;

const BONE_WIDTH_PER_PERSON_HEIGHT = 0.016;

// Multiples of the bone width.
const JOINT_RADIUS_SCALE = 1.05;
const OUTLINE_WIDTH_SCALE = 0.35;

interface SkeletonStyle {
  boneWidth: number;
  accentedJointNames: readonly JointName[];
}

/** Returns the outlined bones and joints of `sample`, with `hittingArm` in the accent colour. */
export function buildSkeleton(sample: FrameSample, frameSize: Size, hittingArm: Arm | null): DisplayList {
  const style: SkeletonStyle = {
    boneWidth: getBoneWidth(sample.personBox, frameSize),
    accentedJointNames: hittingArm ? ARM_JOINT_NAMES[hittingArm] : [],
  };
  const lines = buildBoneLines(sample.joints, frameSize, style);
  const circles = buildJointCircles(sample.joints, frameSize, style);
  const outlineWidth = style.boneWidth * OUTLINE_WIDTH_SCALE;
  const color = colors.background;

  return [
    ...lines.map((line) => ({ ...line, strokeWidth: line.strokeWidth + 2 * outlineWidth, color })),
    ...circles.map((circle) => ({ ...circle, radius: circle.radius + outlineWidth, color })),
    ...lines,
    ...circles,
  ];
}

/** Scales with the height of `personBox`, so that the skeleton does not hide a distant player. */
function getBoneWidth(personBox: Rect | null, frameSize: Size): number {
  const personHeight = (personBox?.height ?? 0) / Math.min(frameSize.width, frameSize.height);
  return clampValue(personHeight * BONE_WIDTH_PER_PERSON_HEIGHT, MIN_BONE_WIDTH, MAX_BONE_WIDTH);
}

function buildBoneLines(joints: Joints, frameSize: Size, style: SkeletonStyle): LinePrimitive[] {
  const lines: LinePrimitive[] = [];
  for (const bone of BONES) {
    const start = joints[bone[0]];
    const end = joints[bone[1]];
    if (!start || !end) continue;
    const color = bone.every((name) => style.accentedJointNames.includes(name))
      ? colors.primary
      : colors.white;
    lines.push(buildLine(start, end, frameSize, { strokeWidth: style.boneWidth, color }));
  }
  return lines;
}

/** `start` and `end` are in pixels of the frame. */
export function buildLine(
  start: Point,
  end: Point,
  { width, height }: Size,
  { strokeWidth, color }: Pick<LinePrimitive, 'strokeWidth' | 'color'>,
): LinePrimitive {
  return {
    kind: 'line',
    x1: start.x / width,
    y1: start.y / height,
    x2: end.x / width,
    y2: end.y / height,
    strokeWidth,
    color,
  };
}

function buildJointCircles(joints: Joints, frameSize: Size, style: SkeletonStyle): CirclePrimitive[] {
  const circles: CirclePrimitive[] = [];
  for (const name of DRAWN_JOINT_NAMES) {
    const joint = joints[name];
    if (!joint) continue;
    circles.push({
      kind: 'circle',
      x: joint.x / frameSize.width,
      y: joint.y / frameSize.height,
      radius: style.boneWidth * JOINT_RADIUS_SCALE,
      color: style.accentedJointNames.includes(name) ? colors.primary : colors.white,
    });
  }
  return circles;
}
