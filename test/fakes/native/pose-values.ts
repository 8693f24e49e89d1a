import { JOINT_NAMES, type JointName, type Joints, type Size } from '@/src/analysis/joints';

/** MediaPipe's 33 pose landmarks, in its order. */
// prettier-ignore
const MEDIAPIPE_LANDMARK_NAMES = [
  'nose', 'leftEyeInner', 'leftEye', 'leftEyeOuter', 'rightEyeInner', 'rightEye', 'rightEyeOuter',
  'leftEar', 'rightEar', 'mouthLeft', 'mouthRight',
  'leftShoulder', 'rightShoulder', 'leftElbow', 'rightElbow', 'leftWrist', 'rightWrist',
  'leftPinky', 'rightPinky', 'leftIndex', 'rightIndex', 'leftThumb', 'rightThumb',
  'leftHip', 'rightHip', 'leftKnee', 'rightKnee', 'leftAnkle', 'rightAnkle',
  'leftHeel', 'rightHeel', 'leftFootIndex', 'rightFootIndex',
];

/** Returns the values with which the iOS module reports `joints`. */
export function encodeVisionPose(joints: Joints, { width, height }: Size): number[] {
  return JOINT_NAMES.flatMap((name) => {
    const joint = joints[name];
    return joint ? [joint.x / width, joint.y / height, joint.conf] : [0, 0, 0];
  });
}

/** Returns the values with which the Android module reports `joints`. The other landmarks are zero. */
export function encodeMediaPipePose(joints: Joints, { width, height }: Size): number[] {
  return MEDIAPIPE_LANDMARK_NAMES.flatMap((name) => {
    const joint = joints[name as JointName];
    return joint ? [joint.x / width, joint.y / height, joint.conf, 1] : [0, 0, 0, 0];
  });
}
