import type { ValueComparison } from '@/src/analysis/comparison';
import { describeValue, formatDegrees, formatScore } from '@/src/format/numbers';

import { SIDE_LABELS } from './session-pair';

export type ComparisonUnit = 'score' | 'degrees';

export function formatComparedValue(value: number | null, unit: ComparisonUnit): string {
  return unit === 'score' ? formatScore(value) : formatDegrees(value);
}

/** Returns the accessibility label of a delta: `Down 4°`. */
function describeDelta(delta: number | null, unit: ComparisonUnit): string {
  if (delta === null) return 'Nothing to compare';
  if (delta === 0) return 'No change';
  return `${delta > 0 ? 'Up' : 'Down'} ${formatComparedValue(Math.abs(delta), unit)}`;
}

/** Returns the accessibility label of a table row: `Leg drive. Before: 60. After: 72. Up 12`. */
export function describeComparison(label: string, values: ValueComparison, unit: ComparisonUnit): string {
  return [
    label,
    describeValue(SIDE_LABELS.before, formatComparedValue(values.before, unit)),
    describeValue(SIDE_LABELS.after, formatComparedValue(values.after, unit)),
    describeDelta(values.delta, unit),
  ].join('. ');
}
