import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Badge } from '@/src/components/score/badges';
import { Chip } from '@/src/components/ui/Chip';
import { describeScore, formatScore } from '@/src/format/numbers';
import { colors } from '@/src/theme/colors';

import { ChartPanel } from './ChartPanel';
import { LineChart } from './LineChart';
import { SeriesSummary } from './SeriesSummary';
import { buildTrendModel, computeScoreChange, describeTrend, type TrendPoint } from './trend-model';

const CHART_HEIGHT = 170;
const TREND_BADGE: Badge = { icon: 'analytics', color: colors.trend };

interface TrendChartProps {
  /** One point per graded session, oldest first. Nothing is rendered when it is empty. */
  points: readonly TrendPoint[];
}

export function TrendChart({ points }: TrendChartProps): ReactElement | null {
  const model = useMemo(() => (points.length > 0 ? buildTrendModel(points) : null), [points]);
  if (!model) return null;

  const latestScore = points[points.length - 1].score;
  const bestScore = formatScore(Math.max(...points.map(({ score }) => score)));
  return (
    <ChartPanel
      badge={TREND_BADGE}
      title="Form trend"
      caption="Your median score in each session"
      testID="trend-panel"
    >
      <SeriesSummary
        color={colors.trend}
        label="Latest score"
        value={formatScore(latestScore)}
        unit="/ 100"
        statistics={[
          { label: 'Best', value: bestScore },
          { label: points.length === 1 ? 'Session' : 'Sessions', value: String(points.length) },
        ]}
        direction="row"
        accessibilityLabel={`${describeScore('Latest score', latestScore)}. Best: ${bestScore}`}
      />
      <Chip {...getChangeChipProps(computeScoreChange(points))} style={styles.change} testID="trend-change" />
      <LineChart
        model={model}
        height={CHART_HEIGHT}
        accessibilityLabel={describeTrend(points)}
        testID="trend-chart"
      />
    </ChartPanel>
  );
}

function getChangeChipProps(change: number | null): Badge & { label: string } {
  if (change === null) return { icon: 'flag', color: colors.white, label: 'Film again to see your progress' };
  if (change === 0) return { icon: 'remove', color: colors.white, label: 'Same as the session before' };
  return change > 0
    ? { icon: 'arrow-up', color: colors.success, label: `Up ${change} on the session before` }
    : { icon: 'arrow-down', color: colors.errorLight, label: `Down ${-change} on the session before` };
}

const styles = StyleSheet.create({
  change: { alignSelf: 'flex-start' },
});
