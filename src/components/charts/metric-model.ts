import { getMetricValue, type SessionSamples } from '@/src/analysis/frame-samples';
import { findSampleIndex, getSampleTimeMs } from '@/src/analysis/joint-samples';
import { listIncludedSwings } from '@/src/analysis/session-summary';
import type { Swing } from '@/src/analysis/types';
import { formatMetric } from '@/src/format/metrics';
import { formatSwingTitle, getSwingNumber } from '@/src/format/swings';
import { formatDuration, formatTimestamp } from '@/src/format/time';
import { findSwingAtTime } from '@/src/overlay/timeline';

import type { ChartModel, Domain, TooltipContent } from './chart-model';
import type { MetricLine } from './metric-charts';
import { formatMetricParts, type MeasuredLine } from './metric-text';
import { computeSeriesStatistics } from './series-statistics';

const MAX_TICK_INTERVAL_COUNT = 5;
const MAX_TICK_STEP_MS = 60_000;
const TICK_STEPS_MS = [1000, 2000, 5000, 10_000, 15_000, 30_000];
const MAX_SHORT_CLIP_DURATION_MS = 30_000;
const SHORT_CLIP_LINE_STYLE = { lineWidth: 2.5 };
/** A wide, opaque line would merge consecutive swings and hide the other side's line. */
const LONG_CLIP_LINE_STYLE = { lineWidth: 1.25, lineOpacity: 0.65 };

/** What the charts of one session share. */
export interface ChartTimeline {
  samples: SessionSamples;
  timesMs: Float32Array;
  durationMs: number;
  /** Without the excluded swings. */
  swings: Swing[];
}

export function buildChartTimeline(
  samples: SessionSamples,
  swings: readonly Swing[],
  durationMs: number,
): ChartTimeline {
  return {
    samples,
    timesMs: new Float32Array(samples.frameCount).map((_, index) => getSampleTimeMs(samples, index)),
    durationMs,
    swings: listIncludedSwings(swings),
  };
}

export function measureLines({ samples }: ChartTimeline, lines: readonly MetricLine[]): MeasuredLine[] {
  return lines.map((line) => ({ ...line, ...computeSeriesStatistics(samples.metrics[line.name]) }));
}

/** Returns null when no line has a value. */
export function buildMetricModel(
  timeline: ChartTimeline,
  lines: readonly MeasuredLine[],
  minYSpan: number,
): ChartModel | null {
  const { samples, timesMs, durationMs, swings } = timeline;
  const extremes = lines
    .flatMap(({ minimum, maximum }) => [minimum, maximum])
    .filter((value) => value !== null);
  if (extremes.length === 0) return null;

  return {
    xValues: timesMs,
    series: lines.map(({ name, color }) => ({ color, yValues: samples.metrics[name] })),
    bands: swings.map((swing) => ({
      startX: swing.startMs,
      endX: swing.endMs,
      label: String(getSwingNumber(swing)),
    })),
    xDomain: [0, durationMs],
    yDomain: expandDomain([Math.min(...extremes), Math.max(...extremes)], minYSpan),
    xTicks: selectTimeTicks(durationMs),
    xInset: 0,
    ...(durationMs <= MAX_SHORT_CLIP_DURATION_MS ? SHORT_CLIP_LINE_STYLE : LONG_CLIP_LINE_STYLE),
    formatXLabel: formatDuration,
    formatYLabel: (value) => formatMetricParts(lines[0].name, value).number,
    getTooltip: (timeMs) => buildTooltip(timeline, lines, timeMs),
  };
}

/** Returns round times from 0 to at most `durationMs`. */
export function selectTimeTicks(durationMs: number): number[] {
  const stepMs =
    TICK_STEPS_MS.find((step) => durationMs / step <= MAX_TICK_INTERVAL_COUNT) ?? MAX_TICK_STEP_MS;
  return Array.from({ length: Math.floor(durationMs / stepMs) + 1 }, (_, index) => index * stepMs);
}

/** Widens a domain about its centre to at least `minSpan`. A non-negative domain stays non-negative. */
export function expandDomain([minimum, maximum]: Domain, minSpan: number): Domain {
  if (maximum - minimum >= minSpan) return [minimum, maximum];
  const centeredStart = (minimum + maximum - minSpan) / 2;
  const start = minimum >= 0 ? Math.max(0, centeredStart) : centeredStart;
  return [start, start + minSpan];
}

function buildTooltip(
  { samples, swings }: ChartTimeline,
  lines: readonly MetricLine[],
  timeMs: number,
): TooltipContent {
  const frameIndex = Math.max(0, findSampleIndex(samples, timeMs));
  const frameTimeMs = getSampleTimeMs(samples, frameIndex);
  const timestamp = formatTimestamp(frameTimeMs);
  const swing = findSwingAtTime(swings, frameTimeMs);
  return {
    x: frameTimeMs,
    title: swing ? `${timestamp} · ${formatSwingTitle(swing)}` : timestamp,
    entries: lines.map(({ name, color, sideLabel }) => {
      const value = getMetricValue(samples, frameIndex, name);
      const valueText = formatMetric(name, value);
      return { color, y: value, text: sideLabel ? `${sideLabel} ${valueText}` : valueText };
    }),
  };
}
