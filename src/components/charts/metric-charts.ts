import type { MetricName } from '@/src/analysis/types';
import { METRIC_BADGES, type Badge } from '@/src/components/score/badges';
import { METRIC_CAPTIONS, METRIC_LABELS } from '@/src/format/metrics';
import { colors } from '@/src/theme/colors';

export interface MetricLine {
  name: MetricName;
  color: string;
  /** Omitted when the chart has one line. */
  sideLabel?: 'Left' | 'Right';
}

export interface MetricChart {
  id: string;
  title: string;
  caption: string;
  badge: Badge;
  lines: MetricLine[];
  /** The smallest extent of the y axis, so that noise in a steady value does not fill the chart. */
  minYSpan: number;
}

const MIN_ANGLE_SPAN_DEG = 20;

/** In display order. */
export const METRIC_CHARTS: readonly MetricChart[] = [
  { id: 'wrist-speed', minYSpan: 100, ...buildPairChart('Wrist speed', 'wristSpeedL', 'wristSpeedR') },
  { id: 'shoulder-rotation', minYSpan: MIN_ANGLE_SPAN_DEG, ...buildSingleChart('shoulderLineAngle') },
  { id: 'hip-rotation', minYSpan: MIN_ANGLE_SPAN_DEG, ...buildSingleChart('hipLineAngle') },
  { id: 'knee-angle', minYSpan: MIN_ANGLE_SPAN_DEG, ...buildPairChart('Knee angle', 'kneeL', 'kneeR') },
  { id: 'elbow-angle', minYSpan: MIN_ANGLE_SPAN_DEG, ...buildPairChart('Elbow angle', 'elbowL', 'elbowR') },
  { id: 'torso-lean', minYSpan: MIN_ANGLE_SPAN_DEG, ...buildSingleChart('torsoLean') },
  { id: 'stance-width', minYSpan: 1, ...buildSingleChart('stanceRatio') },
  { id: 'torso-length', minYSpan: 20, ...buildSingleChart('torsoLen') },
];

type ChartContent = Omit<MetricChart, 'id' | 'minYSpan'>;

function buildSingleChart(name: MetricName): ChartContent {
  const badge = METRIC_BADGES[name];
  return {
    title: METRIC_LABELS[name],
    caption: METRIC_CAPTIONS[name],
    badge,
    lines: [{ name, color: badge.color }],
  };
}

/** The two lines differ in lightness, so they are distinguishable without colour vision. */
function buildPairChart(title: string, leftName: MetricName, rightName: MetricName): ChartContent {
  const lines: MetricLine[] = [
    { name: leftName, color: colors.white, sideLabel: 'Left' },
    { name: rightName, color: METRIC_BADGES[rightName].color, sideLabel: 'Right' },
  ];
  return { ...buildSingleChart(rightName), title, lines };
}
