import type { FrameSample } from '@/src/analysis/frame-samples';
import { JOINT_NAMES, type JointName } from '@/src/analysis/joints';
import { createRecord } from '@/src/analysis/records';
import { METRIC_NAMES, type Metrics } from '@/src/analysis/types';
import { colors } from '@/src/theme/colors';
import { createSwing, createUngradedSwing } from '@/test/fixtures/swings';

import { buildDisplayList, type DisplayListOptions } from './build-display-list';

const SKELETON_OPTIONS: DisplayListOptions = {
  frameSize: { width: 1000, height: 500 },
  swing: null,
  includeReadout: false,
};
const READOUT_OPTIONS = { ...SKELETON_OPTIONS, includeReadout: true };
const RIGHT_ARM = { rightShoulder: [600, 100], rightElbow: [700, 200], rightWrist: [800, 150] };
const LEFT_ARM = { leftShoulder: [400, 100], leftElbow: [300, 200], leftWrist: [200, 150] };

function createSample(
  positions: Partial<Record<JointName, number[]>>,
  metrics: Partial<Metrics> = {},
): FrameSample {
  return {
    tMs: 0,
    joints: createRecord(JOINT_NAMES, (name) => {
      const position = positions[name];
      return position ? { x: position[0], y: position[1], conf: 1 } : null;
    }),
    personBox: { x: 200, y: 50, width: 600, height: 400 },
    metrics: createRecord(METRIC_NAMES, (name) => metrics[name] ?? null),
  };
}

function buildLines(sample: FrameSample, color: string, options = SKELETON_OPTIONS) {
  return buildDisplayList(sample, options)
    .filter((primitive) => primitive.kind === 'line')
    .filter((line) => line.color === color);
}

function buildTexts(sample: FrameSample, options = READOUT_OPTIONS) {
  return buildDisplayList(sample, options)
    .filter((primitive) => primitive.kind === 'text')
    .map(({ text }) => text);
}

describe('skeleton', () => {
  test('normalizes bone positions by the frame width and height', () => {
    expect(buildLines(createSample(RIGHT_ARM), colors.white)).toMatchObject([
      { x1: 0.6, y1: 0.2, x2: 0.7, y2: 0.4 },
      { x1: 0.7, y1: 0.4, x2: 0.8, y2: 0.3 },
    ]);
  });

  test('draws the neighbours of a missing joint, and no bone to it', () => {
    const sample = createSample({ ...RIGHT_ARM, rightElbow: undefined });

    const fills = buildDisplayList(sample, SKELETON_OPTIONS).filter(({ color }) => color === colors.white);

    expect(fills).toMatchObject([
      { kind: 'circle', x: 0.6, y: 0.2 },
      { kind: 'circle', x: 0.8, y: 0.3 },
    ]);
  });

  test('is empty when every joint is missing', () => {
    expect(buildDisplayList({ ...createSample({}), personBox: null }, SKELETON_OPTIONS)).toEqual([]);
  });

  test('draws every outline before the first fill', () => {
    const drawnColors = buildDisplayList(createSample(RIGHT_ARM), SKELETON_OPTIONS).map(({ color }) => color);

    expect(drawnColors).toEqual([...Array(5).fill(colors.background), ...Array(5).fill(colors.white)]);
  });

  test('draws an outline wider than its bone', () => {
    const [outline] = buildLines(createSample(RIGHT_ARM), colors.background);
    const [bone] = buildLines(createSample(RIGHT_ARM), colors.white);

    expect(outline.strokeWidth).toBeGreaterThan(bone.strokeWidth);
  });

  test('scales the bone width with the height of personBox', () => {
    const nearSample = { ...createSample(RIGHT_ARM), personBox: { x: 200, y: 50, width: 400, height: 360 } };
    const distantSample = { ...nearSample, personBox: { x: 200, y: 50, width: 300, height: 270 } };

    const [nearBone] = buildLines(nearSample, colors.white);
    const [distantBone] = buildLines(distantSample, colors.white);

    expect(distantBone.strokeWidth / nearBone.strokeWidth).toBeCloseTo(0.75);
  });

  test.each([
    ['right', [0.7, 0.8]],
    ['left', [0.3, 0.2]],
  ] as const)('accents only the two bones of hittingArm=%s', (hittingArm, expectedEndXs) => {
    const options = { ...SKELETON_OPTIONS, swing: createSwing({ hittingArm }) };

    const lines = buildLines(createSample({ ...LEFT_ARM, ...RIGHT_ARM }), colors.primary, options);

    expect(lines.map(({ x2 }) => x2)).toEqual(expectedEndXs);
  });
});

describe('readout', () => {
  test('is absent when includeReadout is false', () => {
    expect(buildTexts(createSample(RIGHT_ARM), SKELETON_OPTIONS)).toEqual([]);
  });

  test('contains only the wordmark and the angles between swings', () => {
    const sample = createSample({}, { kneeL: 141.6, kneeR: 150, elbowL: 90, elbowR: 165, torsoLean: -7 });

    expect(buildTexts(sample).join(' ')).toBe('CourtCoil Knee L 142° R 150° Elbow L 90° R 165° Lean −7°');
  });

  test('contains a dash for each missing angle', () => {
    expect(buildTexts(createSample({})).join(' ')).toBe('CourtCoil Knee L – R – Elbow L – R – Lean –');
  });

  test('ends with the number and score of a graded swing', () => {
    const options = { ...READOUT_OPTIONS, swing: createSwing({ index: 2, score: 81 }) };

    expect(buildTexts(createSample({}), options).slice(-2)).toEqual(['Swing 3', 'Score 81']);
  });

  test('ends with "Ungraded" for a swing without a score', () => {
    const options = { ...READOUT_OPTIONS, swing: createUngradedSwing() };

    expect(buildTexts(createSample({}), options).slice(-2)).toEqual(['Swing 1', 'Ungraded']);
  });

  test.each([
    { width: 1000, height: 2000 },
    { width: 2000, height: 1000 },
    { width: 1000, height: 1000 },
  ])('has the same pixel bounds in a $width x $height frame', (frameSize) => {
    const options = { ...READOUT_OPTIONS, frameSize, swing: createSwing() };

    const panelBounds = buildDisplayList(createSample({}), options)
      .filter((primitive) => primitive.kind === 'rectangle')
      .map(({ x, y, width, height }) =>
        [x * frameSize.width, y * frameSize.height, width * frameSize.width, height * frameSize.height].map(
          Math.round,
        ),
      );

    expect(panelBounds).toEqual([
      [25, 25, 440, 208],
      [25, 243, 440, 70],
    ]);
  });
});
