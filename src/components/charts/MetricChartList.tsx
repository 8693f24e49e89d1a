import { useMemo, type ReactElement } from 'react';
import { FlatList, Text } from 'react-native';

import type { SessionSamples } from '@/src/analysis/frame-samples';
import type { Swing } from '@/src/analysis/types';
import { useTabContentStyle } from '@/src/components/session/use-tab-content-style';
import type { Session } from '@/src/storage/session-schema';
import { textStyles } from '@/src/theme/typography';

import { METRIC_CHARTS } from './metric-charts';
import { buildChartTimeline } from './metric-model';
import { MetricChartCard } from './MetricChartCard';

const CARDS_PER_SCREEN = 2;

interface MetricChartListProps {
  session: Session;
  samples: SessionSamples;
  swings: readonly Swing[];
}

export function MetricChartList({ session, samples, swings }: MetricChartListProps): ReactElement {
  const { durationMs, medians } = session;
  const contentStyle = useTabContentStyle();
  const timeline = useMemo(
    () => buildChartTimeline(samples, swings, durationMs),
    [samples, swings, durationMs],
  );

  return (
    <FlatList
      data={METRIC_CHARTS}
      renderItem={({ item }) => <MetricChartCard chart={item} timeline={timeline} medians={medians} />}
      ListHeaderComponent={
        <Text style={textStyles.body}>
          {timeline.swings.length > 0 && 'The numbered bands are your swings. '}
          Tap a chart or slide across it to read any moment.
        </Text>
      }
      initialNumToRender={CARDS_PER_SCREEN}
      maxToRenderPerBatch={CARDS_PER_SCREEN}
      windowSize={3}
      contentContainerStyle={contentStyle}
      testID="chart-list"
    />
  );
}
