import { STRENGTH_THRESHOLD } from '@/src/analysis/coaching';
import { COMPONENT_WEIGHTS, evaluateCurve, SCORING_CURVES } from '@/src/analysis/scoring/curves';
import { computeMedian } from '@/src/analysis/series/statistics';
import { COMPONENT_NAMES, type ComponentName, type SwingType } from '@/src/analysis/types';
import { collectMatches, type ClipResult, type Match } from './clip-result';
import type { MocapClip, MocapSwing } from './dataset';
import { computeMean, computeShare, type Figure } from './measures';

/** The turn curve on the true shoulder-hip separation, which the app can only estimate. */
const SEPARATION_CURVE = { zeroScoreAt: 0, fullScoreAt: 90 };

/** Applies the scoring curves to the 3D ground truth. The serve components of a groundstroke are NaN. */
export function computeReferenceComponents(truth: MocapSwing): Record<ComponentName, number> {
  const scoreInput = (input: keyof MocapSwing & keyof typeof SCORING_CURVES): number =>
    evaluateCurve(SCORING_CURVES[input], truth[input] ?? NaN);
  return {
    turn: evaluateCurve(SEPARATION_CURVE, truth.separationDeg),
    legDrive: (scoreInput('minKneeDeg') + scoreInput('kneeExtensionDeg')) / 2,
    bodyLed: scoreInput('trunkShare'),
    handSpeed: scoreInput('peakSpeedTorsoPerSec'),
    trophyTilt: scoreInput('trophyTiltDeg'),
    reach: scoreInput('reachTorso'),
  };
}

function computeWeightedSum(type: SwingType, getValue: (name: ComponentName) => number): number {
  return COMPONENT_NAMES.reduce((sum, name) => {
    const weight = COMPONENT_WEIGHTS[type][name];
    return weight === undefined ? sum : sum + weight * getValue(name);
  }, 0);
}

function computeMeanError(
  results: ClipResult<MocapClip>[],
  computeError: (match: Match<MocapSwing>) => number,
): Figure {
  const gradedMatches = collectMatches(results).filter(({ swing }) => swing.graded);
  return computeMean(gradedMatches.map((match) => Math.abs(computeError(match))));
}

export function computeKneeError(results: ClipResult<MocapClip>[]): Figure {
  return computeMeanError(
    results,
    ({ label, swing }) => (swing.keyNumbers.minKneeDeg ?? NaN) - label.minKneeDeg,
  );
}

export function computeScoreError(results: ClipResult<MocapClip>[]): Figure {
  return computeMeanError(results, ({ label, swing }) => {
    const reference = computeReferenceComponents(label);
    return (swing.score ?? NaN) - computeWeightedSum(label.type, (name) => reference[name]);
  });
}

/** A component that a swing of the wrong type lacks counts as 0. */
export function computeComponentError(results: ClipResult<MocapClip>[]): Figure {
  return computeMeanError(results, ({ label, swing }) => {
    const reference = computeReferenceComponents(label);
    return computeWeightedSum(label.type, (name) =>
      Math.abs((swing.components[name] ?? 0) - reference[name]),
    );
  });
}

/** Returns the share of sessions with swings that get a focus item for a component that is a strength in 3D. */
export function computeWrongFocusShare(results: ClipResult<MocapClip>[]): Figure {
  const sessions = results.filter(({ clip }) => clip.swings.length > 0);
  return computeShare(sessions, ({ clip, summary }) => {
    const references = clip.swings.map(computeReferenceComponents);
    return summary.coaching.some(
      ({ kind, component }) =>
        kind === 'focus' &&
        computeMedian(references.map((scores) => scores[component])) >= STRENGTH_THRESHOLD,
    );
  });
}
