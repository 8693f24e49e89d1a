import type { MeasuredSwing } from '@/src/analysis/measurement/measure-swing';
import type { TrackingCoverage } from '@/src/analysis/measurement/tracking-coverage';
import { toNullable } from '@/src/analysis/series/statistics';
import {
  BODY_PARTS,
  COMPONENT_NAMES,
  type BodyPart,
  type ComponentName,
  type ComponentScores,
  type Swing,
  type SwingType,
} from '@/src/analysis/types';
import {
  COMPONENT_INPUTS,
  COMPONENT_WEIGHTS,
  evaluateCurve,
  SCORING_CURVES,
  type CurveInput,
} from './curves';

export const MIN_TRACKED_FRACTION = 0.7;

export type SwingGrade = Pick<Swing, 'graded' | 'score' | 'components' | 'untrackedBodyParts'>;
type GradingInput = Pick<MeasuredSwing, 'type' | 'coverage' | 'keyNumbers' | 'measurements'>;

export function gradeSwing({ type, coverage, keyNumbers, measurements }: GradingInput): SwingGrade {
  if (coverage.trackedFraction < MIN_TRACKED_FRACTION) {
    return { ...createEmptyGrade(type), untrackedBodyParts: findUntrackedBodyParts(coverage) };
  }
  const inputs = { ...keyNumbers, ...measurements };
  const components = createComponentScores(type, (name) => scoreComponent(name, inputs));
  const score = computeWeightedScore(type, components);
  const graded = score !== null;
  return { graded, score, components, untrackedBodyParts: graded ? [] : findUntrackedBodyParts(coverage) };
}

/** Returns a grade in which the score and every component are null. */
export function createEmptyGrade(type: SwingType): SwingGrade {
  return {
    graded: false,
    score: null,
    components: createComponentScores(type, () => null),
    untrackedBodyParts: [],
  };
}

function createComponentScores(
  type: SwingType,
  getScore: (name: ComponentName) => number | null,
): ComponentScores {
  const sharedScores = {
    turn: getScore('turn'),
    legDrive: getScore('legDrive'),
    bodyLed: getScore('bodyLed'),
    handSpeed: getScore('handSpeed'),
  };
  return type === 'serve'
    ? { ...sharedScores, trophyTilt: getScore('trophyTilt'), reach: getScore('reach') }
    : sharedScores;
}

function scoreComponent(name: ComponentName, inputs: Record<CurveInput, number | null>): number | null {
  const scores = COMPONENT_INPUTS[name].map((input) =>
    evaluateCurve(SCORING_CURVES[input], inputs[input] ?? NaN),
  );
  return toNullable(scores.reduce((sum, score) => sum + score) / scores.length);
}

/** Returns null when a component that has a weight is null. */
function computeWeightedScore(type: SwingType, components: ComponentScores): number | null {
  let score = 0;
  for (const name of COMPONENT_NAMES) {
    const weight = COMPONENT_WEIGHTS[type][name];
    if (weight !== undefined) score += weight * (components[name] ?? NaN);
  }
  return toNullable(Math.round(score));
}

/** Returns the parts that are below the threshold alone or, when none is, every part that has a gap. */
function findUntrackedBodyParts({ bodyPartFractions }: TrackingCoverage): BodyPart[] {
  const partsBelowThreshold = BODY_PARTS.filter((part) => bodyPartFractions[part] < MIN_TRACKED_FRACTION);
  return partsBelowThreshold.length > 0
    ? partsBelowThreshold
    : BODY_PARTS.filter((part) => bodyPartFractions[part] < 1);
}
