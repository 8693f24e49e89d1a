import { createRecord } from '@/src/analysis/records';
import { COMPONENT_WEIGHTS, evaluateCurve, SCORING_CURVES } from '@/src/analysis/scoring/curves';
import { COMPONENT_NAMES, type ComponentName, type SwingType } from '@/src/analysis/types';
import { collectMatches, type ClipResult, type Match } from './clip-result';
import type { MocapClip, MocapSwing } from './dataset';
import { computeMean, type Figure } from './measures';

/** The turn curve on the true shoulder-hip separation, which the app can only estimate. */
const SEPARATION_CURVE = { zeroScoreAt: 0, fullScoreAt: 90 };

/** Applies the scoring curves to the 3D ground truth. A component without weight in the swing's type is NaN. */
export function computeReferenceComponents(truth: MocapSwing): Record<ComponentName, number> {
  const scoreInput = (input: keyof MocapSwing & keyof typeof SCORING_CURVES): number =>
    evaluateCurve(SCORING_CURVES[input], truth[input] ?? NaN);
  const scores = {
    turn: evaluateCurve(SEPARATION_CURVE, truth.separationDeg),
    legDrive: (scoreInput('minKneeDeg') + scoreInput('kneeExtensionDeg')) / 2,
    bodyLed: scoreInput('trunkShare'),
    handSpeed: scoreInput('peakSpeedTorsoPerSec'),
    trophyTilt: scoreInput('trophyTiltDeg'),
    reach: scoreInput('reachTorso'),
  };
  return createRecord(COMPONENT_NAMES, (name) =>
    name in COMPONENT_WEIGHTS[truth.type] ? scores[name] : NaN,
  );
}

function computeWeightedSum(type: SwingType, getValue: (name: ComponentName) => number): number {
  return COMPONENT_NAMES.reduce((sum, name) => {
    const weight = COMPONENT_WEIGHTS[type][name];
    return weight === undefined ? sum : sum + weight * getValue(name);
  }, 0);
}

function collectGradedMatches(results: ClipResult<MocapClip>[]): Match<MocapSwing>[] {
  return collectMatches(results).filter(({ swing }) => swing.graded);
}

function computeMeanError(
  results: ClipResult<MocapClip>[],
  computeError: (match: Match<MocapSwing>) => number,
): Figure {
  return computeMean(collectGradedMatches(results).map((match) => Math.abs(computeError(match))));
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

/** Returns the score of component `name` minus its 3D score for each graded swing, or NaN where either is missing. */
export function listComponentErrors(results: ClipResult<MocapClip>[], name: ComponentName): number[] {
  return collectGradedMatches(results).map(
    ({ label, swing }) => (swing.components[name] ?? NaN) - computeReferenceComponents(label)[name],
  );
}
