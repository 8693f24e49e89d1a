import { COMPONENT_NAMES } from '@/src/analysis/types';
import { downsampleTrack, slowTrack } from '@/test/fixtures/track-timing';
import { mirrorTrack } from '@/test/fixtures/track-transforms';
import { collectMatches, evaluateClip, evaluateVariant, type ClipResult } from './clip-result';
import { computeWeaknessShare, computeWrongFocusShare } from './coaching-errors';
import type { FootageClip, MocapClip } from './dataset';
import {
  computeArmAccuracy,
  computeFlaggedShare,
  computeMean,
  computePrecision,
  computeRecall,
  computeShare,
} from './measures';
import { projectNoisyClip, type CameraOptions } from './projection';
import { computeScoreError, listComponentErrors } from './score-errors';
import { createRow, type Row } from './table';

const CAMERAS: Record<string, CameraOptions> = {
  'Back view': { azimuthDeg: 180 },
  '30 degrees toward the net': { azimuthDeg: 30 },
  '30 degrees away from the net': { azimuthDeg: -30 },
  'Camera at 4.5 m': { distanceM: 4.5 },
  'Camera at 12 m': { distanceM: 12 },
  'Camera at 24 fps': { fps: 24 },
};

function createLeftHandedClip(clip: MocapClip): MocapClip {
  return {
    ...clip,
    track: mirrorTrack(clip.track),
    swings: clip.swings.map((swing) => ({ ...swing, hittingArm: 'left' })),
  };
}

function buildCameraRows(name: string, results: ClipResult<MocapClip>[]): Row[] {
  return [
    createRow(`${name}: precision`, computePrecision(results), 'share'),
    createRow(`${name}: recall`, computeRecall(results), 'share'),
    createRow(`${name}: hitting arm`, computeArmAccuracy(results), 'share'),
    createRow(`${name}: score error`, computeScoreError(results), 'points'),
    createRow(`${name}: wrong focus item`, computeWrongFocusShare(results), 'share'),
    createRow(`${name}: weaknesses shown as a strength`, computeWeaknessShare(results, 'strength'), 'share'),
  ];
}

function buildComponentRows(results: ClipResult<MocapClip>[]): Row[] {
  return [
    createRow('Weaknesses shown as a focus item', computeWeaknessShare(results, 'focus'), 'share'),
    ...COMPONENT_NAMES.flatMap((name) => {
      const errors = listComponentErrors(results, name);
      return [
        createRow(`Component ${name}: bias`, computeMean(errors), 'points'),
        createRow(`Component ${name}: error`, computeMean(errors.map(Math.abs)), 'points'),
      ];
    }),
  ];
}

function buildFootageRows(clips: FootageClip[]): Row[] {
  const sideOnMatches = collectMatches(clips.filter(({ view }) => view === 'side').map(evaluateClip));
  const gradedShare = computeShare(sideOnMatches, ({ swing }) => swing.graded);
  const allLabelResults = clips.map((clip) =>
    evaluateClip({ ...clip, swings: clip.swings.map((swing) => ({ ...swing, unsure: false })) }),
  );
  const downsampledResults = evaluateVariant(clips, ({ track }) => downsampleTrack(track, 15));
  return [
    createRow('Footage: side-on swings graded', gradedShare, 'share'),
    createRow('Footage: recall including unsure labels', computeRecall(allLabelResults), 'share'),
    createRow('Footage at 15 fps: precision', computePrecision(downsampledResults), 'share'),
    createRow('Footage at 15 fps: recall', computeRecall(downsampledResults), 'share'),
  ];
}

function buildSlowMotionRow(clips: MocapClip[], factor: number): Row {
  const results = evaluateVariant(
    clips.filter(({ swings }) => swings.length > 0),
    (clip) => slowTrack(projectNoisyClip(clip, { fps: 30 * factor }), factor),
  );
  return createRow(`Motion capture slowed ${factor}x: clips flagged`, computeFlaggedShare(results), 'share');
}

/** Returns the rows without a target: the errors of each component, and how the analysis transfers to other cameras. */
export function buildInformationalRows(footageClips: FootageClip[], mocapClips: MocapClip[]): Row[] {
  return [
    ...buildComponentRows(mocapClips.map(evaluateClip)),
    ...buildFootageRows(footageClips.filter(({ slowMotion }) => !slowMotion)),
    ...[2, 4, 8].map((factor) => buildSlowMotionRow(mocapClips, factor)),
    ...buildCameraRows('Left-hander', mocapClips.map(createLeftHandedClip).map(evaluateClip)),
    ...Object.entries(CAMERAS).flatMap(([name, options]) => {
      const results = evaluateVariant(mocapClips, (clip) => projectNoisyClip(clip, options));
      return buildCameraRows(name, results);
    }),
  ];
}
