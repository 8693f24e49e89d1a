import { COMPONENT_INPUTS, SCORING_CURVES, type CurveInput } from '@/src/analysis/scoring/curves';
import type { ComponentName } from '@/src/analysis/types';

import { formatDegrees, formatPercentage } from './numbers';

const CURVE_INPUT_FORMATS: Record<CurveInput, { label: string; formatValue: (value: number) => string }> = {
  turnDeg: { label: 'Turn from backswing to finish', formatValue: formatDegrees },
  minKneeDeg: { label: 'Knee angle at your lowest', formatValue: formatDegrees },
  kneeExtensionDeg: { label: 'Push back up from there', formatValue: formatDegrees },
  trunkShare: { label: "Your trunk's share of the speed", formatValue: formatPercentage },
  peakSpeedTorsoPerSec: { label: 'Torso lengths a second', formatValue: String },
  trophyTiltDeg: { label: 'Shoulder tilt before the hit', formatValue: formatDegrees },
  reachTorso: { label: 'Torso lengths above your head', formatValue: String },
};

export interface FormattedCurve {
  label: string;
  zeroScoreText: string;
  fullScoreText: string;
}

/** Returns, for each input of `component`, the values that score 0 and 100. */
export function formatComponentCurves(component: ComponentName): FormattedCurve[] {
  return COMPONENT_INPUTS[component].map((input) => {
    const { label, formatValue } = CURVE_INPUT_FORMATS[input];
    const { zeroScoreAt, fullScoreAt } = SCORING_CURVES[input];
    return { label, zeroScoreText: formatValue(zeroScoreAt), fullScoreText: formatValue(fullScoreAt) };
  });
}
