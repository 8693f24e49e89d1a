/** The order is part of the sample file format. */
export const JOINT_NAMES = [
  'nose',
  'leftEye',
  'rightEye',
  'leftEar',
  'rightEar',
  'neck',
  'leftShoulder',
  'rightShoulder',
  'leftElbow',
  'rightElbow',
  'leftWrist',
  'rightWrist',
  'root',
  'leftHip',
  'rightHip',
  'leftKnee',
  'rightKnee',
  'leftAnkle',
  'rightAnkle',
] as const;

export type JointName = (typeof JOINT_NAMES)[number];

export const HEAD_JOINT_NAMES: readonly JointName[] = ['nose', 'leftEye', 'rightEye', 'leftEar', 'rightEar'];

export const MIN_JOINT_CONFIDENCE = 0.3;

/** Pixels of the upright video frame, with the origin at the top left. */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Rect = Point & Size;

export interface Joint extends Point {
  /** The detector's raw confidence, from 0 to 1. */
  conf: number;
}

export type Joints = Record<JointName, Joint | null>;

/** One person that the detector found in one frame. */
export interface Person {
  box: Rect;
  joints: Joints;
}

function getOppositeJointName(name: JointName): string {
  return name.startsWith('left') ? name.replace('left', 'right') : name.replace('right', 'left');
}

/** For each joint index, the index of the same joint on the other side. A midline joint maps to itself. */
export const OPPOSITE_JOINT_INDEXES: readonly number[] = JOINT_NAMES.map((name) =>
  JOINT_NAMES.findIndex((candidate) => candidate === getOppositeJointName(name)),
);

/** Detectors report confident joints off screen, so a position outside `frameSize` also counts as missing. */
export function isJointPresent(x: number, y: number, confidence: number, frameSize: Size): boolean {
  return (
    confidence >= MIN_JOINT_CONFIDENCE && x >= 0 && y >= 0 && x <= frameSize.width && y <= frameSize.height
  );
}
