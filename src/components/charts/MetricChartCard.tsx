import { useMemo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { MetricMedians } from '@/src/analysis/types';
import { Icon } from '@/src/components/ui/Icon';
import { colors } from '@/src/theme/colors';
import { radii, spacing } from '@/src/theme/layout';
import { textStyles } from '@/src/theme/typography';

import { ChartPanel } from './ChartPanel';
import { LineChart } from './LineChart';
import type { MetricChart } from './metric-charts';
import { buildMetricModel, measureLines, type ChartTimeline } from './metric-model';
import { describeLine, describeMetricChart, formatMetricParts, type MeasuredLine } from './metric-text';
import { SeriesSummary } from './SeriesSummary';

const CHART_HEIGHT = 190;

interface MetricChartCardProps {
  chart: MetricChart;
  timeline: ChartTimeline;
  medians: MetricMedians;
}

export function MetricChartCard({ chart, timeline, medians }: MetricChartCardProps): ReactElement {
  const { id, title, caption, badge, minYSpan } = chart;
  const lines = useMemo(() => measureLines(timeline, chart.lines), [chart, timeline]);
  const model = useMemo(() => buildMetricModel(timeline, lines, minYSpan), [timeline, lines, minYSpan]);

  return (
    <ChartPanel badge={badge} title={title} caption={caption} testID={`${id}-card`}>
      {model ? (
        <>
          <View style={lines.length > 1 && styles.summaryRow}>
            {lines.map((line) => (
              <LineSummary key={line.name} line={line} median={medians[line.name]} />
            ))}
          </View>
          <LineChart
            model={model}
            height={CHART_HEIGHT}
            accessibilityLabel={describeMetricChart(title, lines, timeline.swings.length)}
            testID={`${id}-chart`}
          />
        </>
      ) : (
        <View accessible style={styles.emptyState}>
          <Icon name="eye-off" size={24} color={colors.textMuted} />
          <Text style={textStyles.cardTitle}>Not measured</Text>
          <Text style={styles.emptyMessage}>
            This was out of sight for the whole video. Film from the side with your whole body in frame.
          </Text>
        </View>
      )}
    </ChartPanel>
  );
}

function LineSummary({ line, median }: { line: MeasuredLine; median: number | null }): ReactElement {
  const { name, color, sideLabel, minimum, maximum } = line;
  const { number, unit } = formatMetricParts(name, median);
  return (
    <SeriesSummary
      color={color}
      label={sideLabel ? `${sideLabel} median` : 'Median'}
      value={number}
      unit={unit}
      statistics={[
        { label: 'Min', value: formatMetricParts(name, minimum).number },
        { label: 'Max', value: formatMetricParts(name, maximum).number },
      ]}
      direction={sideLabel ? 'column' : 'row'}
      accessibilityLabel={describeLine(line, median)}
    />
  );
}

const styles = StyleSheet.create({
  summaryRow: { flexDirection: 'row', gap: spacing.md },
  emptyState: {
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outlineStrong,
  },
  emptyMessage: { ...textStyles.body, textAlign: 'center' },
});
