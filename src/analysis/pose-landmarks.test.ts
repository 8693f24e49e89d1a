import { JOINT_NAMES } from './joints';
import { convertMediaPipeLandmarks, convertVisionLandmarks } from './pose-landmarks';

const FRAME_SIZE = { width: 800, height: 400 };

/** `landmarks` maps a landmark index to its values. Every other landmark is zero. */
function createMediaPipeValues(landmarks) {
  return Array.from({ length: 33 }, (_, index) => landmarks[index] ?? [0, 0, 0, 0]).flat();
}

/** `joints` maps a joint name to its values. Every other joint is zero. */
function createVisionValues(joints) {
  return JOINT_NAMES.flatMap((name) => joints[name] ?? [0, 0, 0]);
}

describe('convertMediaPipeLandmarks', () => {
  test.each([
    [0, 'nose'],
    [2, 'leftEye'],
    [5, 'rightEye'],
    [7, 'leftEar'],
    [8, 'rightEar'],
    [11, 'leftShoulder'],
    [12, 'rightShoulder'],
    [13, 'leftElbow'],
    [14, 'rightElbow'],
    [15, 'leftWrist'],
    [16, 'rightWrist'],
    [23, 'leftHip'],
    [24, 'rightHip'],
    [25, 'leftKnee'],
    [26, 'rightKnee'],
    [27, 'leftAnkle'],
    [28, 'rightAnkle'],
  ])('converts landmark %i to %s, in pixels and with its visibility', (landmarkIndex, jointName) => {
    const values = createMediaPipeValues({ [landmarkIndex]: [0.25, 0.75, 0.6, 0.99] });

    const { joints } = convertMediaPipeLandmarks(values, FRAME_SIZE);

    expect(joints[jointName]).toEqual({ x: 200, y: 300, conf: 0.6 });
  });

  test.each([
    ['neck', 11, 12],
    ['root', 23, 24],
  ])('derives %s as the midpoint of %i and %i, with the lower confidence', (jointName, left, right) => {
    const values = createMediaPipeValues({ [left]: [0.25, 0.5, 0.9, 1], [right]: [0.5, 0.25, 0.4, 1] });

    const { joints } = convertMediaPipeLandmarks(values, FRAME_SIZE);

    expect(joints[jointName]).toEqual({ x: 300, y: 150, conf: 0.4 });
  });

  test('returns null when no joint reaches the confidence threshold', () => {
    const values = createMediaPipeValues({ 0: [0.5, 0.5, 0.29, 1] });

    expect(convertMediaPipeLandmarks(values, FRAME_SIZE)).toBeNull();
  });

  test('throws on values in the Vision format', () => {
    expect(() => convertMediaPipeLandmarks(createVisionValues({}), FRAME_SIZE)).toThrow('values.length=57');
  });
});

describe('convertVisionLandmarks', () => {
  test.each(JOINT_NAMES)('converts %s to pixels', (jointName) => {
    const values = createVisionValues({ [jointName]: [0.25, 0.75, 0.6] });

    const { joints } = convertVisionLandmarks(values, FRAME_SIZE);

    expect(joints[jointName]).toEqual({ x: 200, y: 300, conf: 0.6 });
  });

  test('returns null for a joint with confidence 0', () => {
    const values = createVisionValues({ nose: [0.5, 0.5, 0.9], leftWrist: [0, 1, 0] });

    expect(convertVisionLandmarks(values, FRAME_SIZE).joints.leftWrist).toBeNull();
  });

  test('keeps a joint below the confidence threshold', () => {
    const values = createVisionValues({ nose: [0.5, 0.5, 0.9], leftWrist: [0.25, 0.25, 0.1] });

    expect(convertVisionLandmarks(values, FRAME_SIZE).joints.leftWrist).toEqual({
      x: 200,
      y: 100,
      conf: 0.1,
    });
  });

  test('bounds only the joints that reach the confidence threshold', () => {
    const values = createVisionValues({
      nose: [0.5, 0.25, 0.9],
      leftAnkle: [0.25, 0.875, 0.3],
      rightWrist: [0.9, 0.1, 0.29],
    });

    const { box } = convertVisionLandmarks(values, FRAME_SIZE);

    expect(box).toEqual({ x: 200, y: 100, width: 200, height: 250 });
  });

  test('throws on values in the MediaPipe format', () => {
    expect(() => convertVisionLandmarks(createMediaPipeValues({}), FRAME_SIZE)).toThrow('values.length=132');
  });
});
