import { COMPONENT_INPUTS, type CurveInput } from '@/src/analysis/scoring/curves';
import type { ComponentName, Swing } from '@/src/analysis/types';

import { KEY_NUMBER_LABELS } from './key-numbers';
import { formatDegrees, formatNumber, formatPercentage } from './numbers';
import { formatComponentCurves } from './scoring-curves';
import { COMPONENT_LABELS, listScoredComponents } from './swings';

const MEASUREMENT_FORMATS: Record<CurveInput, { label: string; formatValue: (value: number) => string }> = {
  turnDeg: { label: COMPONENT_LABELS.turn, formatValue: formatDegrees },
  minKneeDeg: { label: KEY_NUMBER_LABELS.minKneeDeg, formatValue: formatDegrees },
  kneeExtensionDeg: { label: 'Leg push', formatValue: formatDegrees },
  trunkShare: { label: COMPONENT_LABELS.bodyLed, formatValue: formatPercentage },
  peakSpeedTorsoPerSec: { label: COMPONENT_LABELS.handSpeed, formatValue: (value) => formatNumber(value, 1) },
  trophyTiltDeg: { label: COMPONENT_LABELS.trophyTilt, formatValue: formatDegrees },
  reachTorso: { label: COMPONENT_LABELS.reach, formatValue: (value) => formatNumber(value, 2) },
};

export interface FormattedMeasurement {
  component: ComponentName;
  label: string;
  /** The measured quantity or its unit. */
  description: string;
  valueText: string;
  /** For example, `full marks at 120°`. */
  standardText: string;
}

/** Returns each measurement that contributes to the score of `swing`, with the value that scores 100. */
export function formatSwingMeasurements(swing: Swing): FormattedMeasurement[] {
  const values = { ...swing.keyNumbers, ...swing.measurements };
  return listScoredComponents(swing.type).flatMap((component) => {
    const curves = formatComponentCurves(component);
    return COMPONENT_INPUTS[component].map((input, index) => ({
      component,
      label: MEASUREMENT_FORMATS[input].label,
      description: curves[index].label,
      valueText: MEASUREMENT_FORMATS[input].formatValue(values[input] ?? NaN),
      standardText: `full marks at ${curves[index].fullScoreText}`,
    }));
  });
}
