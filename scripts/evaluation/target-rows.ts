import type { PoseTrack } from '@/src/analysis/pose-track';
import { mirrorTrack, swapLeftRight } from '@/test/fixtures/track-transforms';
import { evaluateClip, evaluateVariant, type ClipResult } from './clip-result';
import { computeWeaknessShare, computeWrongFocusShare } from './coaching-errors';
import { POSE_MODELS, type FootageClip, type MocapClip } from './dataset';
import { computeElbowError } from './elbow-error';
import {
  computeArmAccuracy,
  computeCount,
  computeFlaggedShare,
  computePrecision,
  computeRecall,
  computeScoreChange,
  computeTypeAccuracy,
} from './measures';
import { projectClip } from './projection';
import { computeComponentError, computeKneeError, computeScoreError } from './score-errors';
import { createRow, requireAtLeast, requireAtMost, type Row, type Target } from './table';

const SWAP_DURATION_MS = 100;
/** Shorter than a swing's window, so that every swing contains a swap. */
const SWAP_PERIOD_MS = 1000;

function addPeriodicSwaps(track: PoseTrack): PoseTrack {
  let swappedTrack = track;
  for (let startMs = SWAP_PERIOD_MS / 2; startMs < track.durationMs; startMs += SWAP_PERIOD_MS) {
    swappedTrack = swapLeftRight(swappedTrack, { startMs, endMs: startMs + SWAP_DURATION_MS });
  }
  return swappedTrack;
}

function buildFootageRows(results: ClipResult<FootageClip>[]): Row[] {
  const [firstModelResults, secondModelResults] = POSE_MODELS.map((poseModel) =>
    results.filter(({ clip }) => clip.view === 'side' && clip.poseModel === poseModel),
  );
  const modelDifference = computeScoreChange(firstModelResults, secondModelResults);
  return [
    createRow('Footage: precision', computePrecision(results), 'share', requireAtLeast(0.95)),
    createRow('Footage: recall', computeRecall(results), 'share', requireAtLeast(0.95)),
    createRow('Footage: swing type', computeTypeAccuracy(results), 'share', requireAtLeast(0.97)),
    createRow('Footage: hitting arm', computeArmAccuracy(results), 'share', requireAtLeast(0.92)),
    createRow(
      'Footage: side-on score difference between pose models',
      modelDifference,
      'points',
      requireAtMost(5),
    ),
  ];
}

function buildClipRows(realTimeResults: ClipResult[], slowMotionResults: ClipResult[]): Row[] {
  const idleResults = realTimeResults.filter(({ clip }) => clip.swings.length === 0);
  const idleSwingCount = computeCount(idleResults, ({ swings }) => swings.length);
  return [
    createRow('Swings in no-swing and idle clips', idleSwingCount, 'count', requireAtMost(0)),
    createRow(
      'Slow-motion clips flagged',
      computeFlaggedShare(slowMotionResults),
      'share',
      requireAtLeast(1),
    ),
    createRow('Real-time clips flagged', computeFlaggedShare(realTimeResults), 'share', requireAtMost(0)),
  ];
}

function buildMocapRows(results: ClipResult<MocapClip>[]): Row[] {
  return [
    createRow('Motion capture: precision', computePrecision(results), 'share', requireAtLeast(0.97)),
    createRow('Motion capture: recall', computeRecall(results), 'share', requireAtLeast(0.97)),
    createRow('Minimum knee angle error', computeKneeError(results), 'degrees', requireAtMost(9)),
    createRow('Elbow angle error', computeElbowError(results), 'degrees', requireAtMost(15)),
    createRow('Score error', computeScoreError(results), 'points', requireAtMost(8)),
    createRow('Weighted component error', computeComponentError(results), 'points', requireAtMost(13)),
    createRow(
      'Sessions with a wrong focus item',
      computeWrongFocusShare(results),
      'share',
      requireAtMost(0.06),
    ),
    createRow(
      'Weaknesses shown as a strength',
      computeWeaknessShare(results, 'strength'),
      'share',
      requireAtMost(0.25),
    ),
  ];
}

function buildRobustnessRows(clips: MocapClip[]): Row[] {
  const baselineResults = evaluateVariant(clips, (clip) => projectClip(clip));
  const createChangeRow = (
    name: string,
    createTrack: (clip: MocapClip) => PoseTrack,
    target: Target,
  ): Row => {
    const scoreChange = computeScoreChange(baselineResults, evaluateVariant(clips, createTrack));
    return createRow(`Score change: ${name}`, scoreChange, 'points', target);
  };
  return [
    createChangeRow('30 to 60 fps', (clip) => projectClip(clip, { fps: 60 }), requireAtMost(2)),
    createChangeRow('mirrored', (clip) => mirrorTrack(projectClip(clip)), requireAtMost(0.5)),
    createChangeRow(
      'variable frame rate',
      (clip) => projectClip(clip, { intervalJitter: 0.5 }),
      requireAtMost(3),
    ),
    createChangeRow(
      '100 ms left/right swaps',
      (clip) => addPeriodicSwaps(projectClip(clip)),
      requireAtMost(3),
    ),
  ];
}

/** Returns the rows that have a target. */
export function buildTargetRows(footageClips: FootageClip[], mocapClips: MocapClip[]): Row[] {
  const realTimeResults = footageClips.filter(({ slowMotion }) => !slowMotion).map(evaluateClip);
  const slowMotionResults = footageClips.filter(({ slowMotion }) => slowMotion).map(evaluateClip);
  const mocapResults = mocapClips.map(evaluateClip);
  return [
    ...buildFootageRows(realTimeResults),
    ...buildClipRows([...realTimeResults, ...mocapResults], slowMotionResults),
    ...buildMocapRows(mocapResults),
    ...buildRobustnessRows(mocapClips),
  ];
}
