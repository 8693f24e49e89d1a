import { compareScores } from '@/src/analysis/comparison';
import { clampValue } from '@/src/analysis/series/statistics';
import { formatScore } from '@/src/format/numbers';
import { formatDate } from '@/src/format/time';
import { colors } from '@/src/theme/colors';

import type { ChartModel } from './chart-model';

export interface TrendPoint {
  /** An ISO 8601 timestamp. */
  createdAt: string;
  score: number;
}

/** More date labels would overlap on a narrow phone with large text. */
const MAX_TICK_COUNT = 3;
const MAX_DESCRIBED_POINT_COUNT = 10;
/** Extends the y axis past the lowest and highest score, so that a small change looks small. */
const SCORE_MARGIN = 5;
/** Half the width of a date label. */
const X_INSET = 24;
const YEAR_MS = 365 * 24 * 60 * 60 * 1000;
const DAY_FORMAT = new Intl.DateTimeFormat('en-GB', { day: 'numeric', month: 'short' });
const MONTH_FORMAT = new Intl.DateTimeFormat('en-GB', { month: 'short', year: 'numeric' });

/** The x value is the index in `points`, so that sessions of the same day do not overlap. */
export function buildTrendModel(points: readonly TrendPoint[]): ChartModel {
  const lastIndex = points.length - 1;
  const scores = points.map(({ score }) => score);
  const spanMs = Date.parse(points[lastIndex].createdAt) - Date.parse(points[0].createdAt);
  const dateFormat = spanMs < YEAR_MS ? DAY_FORMAT : MONTH_FORMAT;
  const formatXLabel = (index: number): string => dateFormat.format(new Date(points[index].createdAt));

  return {
    ...getMarkSizes(points.length),
    xValues: points.map((_, index) => index),
    series: [{ color: colors.trend, yValues: scores }],
    bands: [],
    xDomain: [0, lastIndex],
    yDomain: [
      Math.max(0, Math.floor((Math.min(...scores) - SCORE_MARGIN) / 10) * 10),
      Math.min(100, Math.ceil((Math.max(...scores) + SCORE_MARGIN) / 10) * 10),
    ],
    xTicks: selectTickIndexes(lastIndex, formatXLabel),
    xInset: X_INSET,
    formatXLabel,
    formatYLabel: formatScore,
    getTooltip(x) {
      const index = clampValue(Math.round(x), 0, lastIndex);
      const { createdAt, score } = points[index];
      const entry = { color: colors.trend, y: score, text: `Score ${formatScore(score)}` };
      return { x: index, title: formatDate(createdAt), entries: [entry] };
    },
  };
}

/** Returns the difference between the last two scores as they are displayed, or null for a single point. */
export function computeScoreChange(points: readonly TrendPoint[]): number | null {
  if (points.length < 2) return null;
  const [previous, latest] = points.slice(-2);
  return compareScores(previous.score, latest.score).delta;
}

/** Returns the chart's accessibility label. Of a long trend, it lists the first and the most recent points. */
export function describeTrend(points: readonly TrendPoint[]): string {
  const pointList = points.slice(-MAX_DESCRIBED_POINT_COUNT).map(describePoint).join(', ');
  if (points.length <= MAX_DESCRIBED_POINT_COUNT) return `Form score trend, oldest first: ${pointList}`;
  return (
    `Form score trend over ${points.length} sessions, starting with ${describePoint(points[0])}. ` +
    `The last ${MAX_DESCRIBED_POINT_COUNT}, oldest first: ${pointList}`
  );
}

function describePoint({ score, createdAt }: TrendPoint): string {
  return `${formatScore(score)} on ${formatDate(createdAt)}`;
}

function getMarkSizes(pointCount: number): Pick<ChartModel, 'lineWidth' | 'dotRadius'> {
  if (pointCount <= 15) return { lineWidth: 2.5, dotRadius: 5 };
  if (pointCount <= 40) return { lineWidth: 2, dotRadius: 3 };
  return pointCount <= 150 ? { lineWidth: 1, dotRadius: 2 } : { lineWidth: 0.5, dotRadius: 1 };
}

/** Returns evenly spaced indexes from 0 to `lastIndex`, without those that repeat the previous label. */
function selectTickIndexes(lastIndex: number, formatLabel: (index: number) => string): number[] {
  const indexes = Array.from({ length: MAX_TICK_COUNT }, (_, tickIndex) =>
    Math.round((tickIndex * lastIndex) / (MAX_TICK_COUNT - 1)),
  );
  const labels = indexes.map(formatLabel);
  return indexes.filter((_, tickIndex) => labels[tickIndex] !== labels[tickIndex - 1]);
}
