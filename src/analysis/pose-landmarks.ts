import { JOINT_NAMES, MIN_JOINT_CONFIDENCE, type Joint, type Joints, type Person, type Size } from './joints';

// Both converters run on every frame under an interpreter, so each builds its joints as one object literal.

const MEDIAPIPE_LANDMARK_COUNT = 33;
const MEDIAPIPE_STRIDE = 4;
const VISION_STRIDE = 3;

/**
 * Converts one MediaPipe pose to pixels. `values` holds 33 x [x, y, visibility, presence], with positions
 * normalized to the upright frame. Returns null when no joint reaches `MIN_JOINT_CONFIDENCE`.
 *
 * `conf` is the visibility. Presence only says that a landmark is inside the frame, as its position does.
 */
export function convertMediaPipeLandmarks(values: readonly number[], frameSize: Size): Person | null {
  assertValueCount(values, MEDIAPIPE_LANDMARK_COUNT * MEDIAPIPE_STRIDE);
  const { width, height } = frameSize;

  function readLandmark(landmarkIndex: number): Joint {
    const offset = landmarkIndex * MEDIAPIPE_STRIDE;
    return { x: values[offset] * width, y: values[offset + 1] * height, conf: values[offset + 2] };
  }

  const leftShoulder = readLandmark(11);
  const rightShoulder = readLandmark(12);
  const leftHip = readLandmark(23);
  const rightHip = readLandmark(24);
  return createPerson({
    nose: readLandmark(0),
    leftEye: readLandmark(2),
    rightEye: readLandmark(5),
    leftEar: readLandmark(7),
    rightEar: readLandmark(8),
    neck: createMidpointJoint(leftShoulder, rightShoulder),
    leftShoulder,
    rightShoulder,
    leftElbow: readLandmark(13),
    rightElbow: readLandmark(14),
    leftWrist: readLandmark(15),
    rightWrist: readLandmark(16),
    root: createMidpointJoint(leftHip, rightHip),
    leftHip,
    rightHip,
    leftKnee: readLandmark(25),
    rightKnee: readLandmark(26),
    leftAnkle: readLandmark(27),
    rightAnkle: readLandmark(28),
  });
}

/**
 * Converts one Apple Vision pose to pixels. `values` holds 19 x [x, y, confidence] in `JOINT_NAMES` order,
 * with positions normalized to the upright frame and the origin at the top left. Returns null when no joint
 * reaches `MIN_JOINT_CONFIDENCE`.
 */
export function convertVisionLandmarks(values: readonly number[], frameSize: Size): Person | null {
  assertValueCount(values, JOINT_NAMES.length * VISION_STRIDE);
  const { width, height } = frameSize;

  function readLandmark(jointIndex: number): Joint | null {
    const offset = jointIndex * VISION_STRIDE;
    const conf = values[offset + 2];
    // Vision marks an invalid position with confidence 0.
    return conf > 0 ? { x: values[offset] * width, y: values[offset + 1] * height, conf } : null;
  }

  return createPerson({
    nose: readLandmark(0),
    leftEye: readLandmark(1),
    rightEye: readLandmark(2),
    leftEar: readLandmark(3),
    rightEar: readLandmark(4),
    neck: readLandmark(5),
    leftShoulder: readLandmark(6),
    rightShoulder: readLandmark(7),
    leftElbow: readLandmark(8),
    rightElbow: readLandmark(9),
    leftWrist: readLandmark(10),
    rightWrist: readLandmark(11),
    root: readLandmark(12),
    leftHip: readLandmark(13),
    rightHip: readLandmark(14),
    leftKnee: readLandmark(15),
    rightKnee: readLandmark(16),
    leftAnkle: readLandmark(17),
    rightAnkle: readLandmark(18),
  });
}

/** Converts the poses of one frame, and omits those for which `convertLandmarks` returns null. */
export function convertPoses(
  poses: readonly (readonly number[])[],
  frameSize: Size,
  convertLandmarks: (values: readonly number[], frameSize: Size) => Person | null,
): Person[] {
  return poses.map((values) => convertLandmarks(values, frameSize)).filter((person) => person !== null);
}

function assertValueCount(values: readonly number[], expectedCount: number): void {
  if (values.length !== expectedCount) {
    throw new RangeError(`Expected ${expectedCount} landmark values, got values.length=${values.length}`);
  }
}

function createMidpointJoint(left: Joint, right: Joint): Joint {
  return { x: (left.x + right.x) / 2, y: (left.y + right.y) / 2, conf: Math.min(left.conf, right.conf) };
}

/** Adds the bounding box of the joints that reach `MIN_JOINT_CONFIDENCE`. Returns null when none does. */
function createPerson(joints: Joints): Person | null {
  let left = Infinity;
  let top = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;
  for (let jointIndex = 0; jointIndex < JOINT_NAMES.length; jointIndex++) {
    const joint = joints[JOINT_NAMES[jointIndex]];
    if (joint === null || joint.conf < MIN_JOINT_CONFIDENCE) continue;
    const { x, y } = joint;
    if (x < left) left = x;
    if (x > right) right = x;
    if (y < top) top = y;
    if (y > bottom) bottom = y;
  }
  if (left > right) return null;
  return { box: { x: left, y: top, width: right - left, height: bottom - top }, joints };
}
