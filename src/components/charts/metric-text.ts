import type { MetricName } from '@/src/analysis/types';
import { formatMetric, METRIC_LABELS } from '@/src/format/metrics';
import { formatCount } from '@/src/format/numbers';

import type { MetricLine } from './metric-charts';
import type { SeriesStatistics } from './series-statistics';

export type MeasuredLine = MetricLine & SeriesStatistics;

/** Splits the result of `formatMetric` before its unit. A degree sign stays with the number. */
export function formatMetricParts(name: MetricName, value: number | null): { number: string; unit: string } {
  const text = formatMetric(name, value);
  const [number] = text.split(/[ ×]/);
  return { number, unit: text.slice(number.length).trim() };
}

/** Returns the accessibility label of a line's summary. */
export function describeLine({ name, minimum, maximum }: MeasuredLine, median: number | null): string {
  if (median === null) return `${METRIC_LABELS[name]}: not measured`;
  return (
    `${METRIC_LABELS[name]}: median ${formatMetric(name, median)}, ` +
    `minimum ${formatMetric(name, minimum)}, maximum ${formatMetric(name, maximum)}`
  );
}

/** Returns the accessibility label of a plot: what it shows beyond the summaries of its lines. */
export function describeMetricChart(
  title: string,
  lines: readonly MeasuredLine[],
  swingCount: number,
): string {
  const gapSentences = lines
    .filter(({ minimum, gapCount }) => minimum !== null && gapCount > 0)
    .map(({ name, gapCount }) => `${METRIC_LABELS[name]} has ${formatCount(gapCount, 'gap')} in tracking.`);
  return [`${title} over time, with ${formatCount(swingCount, 'swing')} marked.`, ...gapSentences].join(' ');
}
