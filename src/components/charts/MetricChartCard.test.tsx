import { render, screen } from '@testing-library/react-native';

import { SERIES_NAMES } from '@/src/analysis/frame-samples';
import { packTrackedFrames } from '@/src/analysis/joint-samples';
import { createRecord } from '@/src/analysis/records';
import { summarizeSession } from '@/src/analysis/session-summary';
import type { Swing } from '@/src/analysis/types';
import { createSwing } from '@/test/fixtures/swings';
import {
  CHART_WIDTH,
  countDots,
  getBandRects,
  getLineSubpaths,
  layoutChart,
  tapChart,
} from '@/test/support/chart-queries';
import { advanceTime } from '@/test/support/render-app';

import { METRIC_CHARTS } from './metric-charts';
import { buildChartTimeline } from './metric-model';
import { MetricChartCard } from './MetricChartCard';

const CHART_ID = 'knee-angle-chart';
const DURATION_MS = 4000;
const [kneeChart] = METRIC_CHARTS.filter(({ id }) => id === 'knee-angle');
const LEFT_COLOR = kneeChart.lines[0].color;

/** Distributes the frames evenly over `DURATION_MS`. Every omitted value is missing. */
async function renderKneeCard(kneeL: number[], kneeR: number[] = [], swings: Swing[] = []) {
  const frames = kneeL.map((_, index) => ({
    tMs: (index * DURATION_MS) / (kneeL.length - 1),
    trackId: 0,
    person: null,
  }));
  const metrics = createRecord(SERIES_NAMES, () => new Float32Array(frames.length).fill(NaN));
  metrics.kneeL.set(kneeL);
  metrics.kneeR.set(kneeR);
  const samples = { ...packTrackedFrames(frames, { width: 1280, height: 720 }), metrics };
  const timeline = buildChartTimeline(samples, swings, DURATION_MS);
  render(
    <MetricChartCard
      chart={kneeChart}
      timeline={timeline}
      medians={summarizeSession(swings, metrics).medians}
    />,
  );
  await advanceTime(0);
}

beforeEach(() => jest.useFakeTimers());

test('shows the legend, median, minimum and maximum of each side', async () => {
  await renderKneeCard([120, 170, 150], [160, 130, 175]);

  expect(screen.getByLabelText('Left knee: median 150°, minimum 120°, maximum 170°')).toHaveTextContent(
    /Left median.*150°.*120°.*170°/,
  );
  expect(screen.getByLabelText('Right knee: median 160°, minimum 130°, maximum 175°')).toHaveTextContent(
    /Right median.*160°.*130°.*175°/,
  );
});

test('shows dashes for a side without values', async () => {
  await renderKneeCard([120, 170, 150]);

  expect(screen.getByLabelText('Right knee: not measured')).toHaveTextContent('Right median––Min–Max');
});

test('replaces the chart with a message when neither side has a value', async () => {
  await renderKneeCard([NaN, NaN]);

  expect(screen.getByText('Not measured')).toBeOnTheScreen();
  expect(screen.queryByTestId(CHART_ID)).toBeNull();
});

test('draws a dot for an isolated value', async () => {
  await renderKneeCard([120, 130, NaN, 150, NaN]);
  layoutChart(CHART_ID);

  expect(countDots(CHART_ID, LEFT_COLOR)).toBe(1);
});

test("aligns a band with its swing's window", async () => {
  await renderKneeCard([120, 130, 140, 150, 160], [], [createSwing({ startMs: 1000, endMs: 2000 })]);
  layoutChart(CHART_ID);

  const [vertices] = getLineSubpaths(CHART_ID, LEFT_COLOR);
  const [band] = getBandRects(CHART_ID);
  expect(band.x).toBeCloseTo(vertices[1].x);
  expect(band.x + band.width).toBeCloseTo(vertices[2].x);
});

test('omits the band of an excluded swing without renumbering the others', async () => {
  await renderKneeCard(
    [120, 160],
    [],
    [createSwing({ index: 0, peakMs: 1000, excluded: true }), createSwing({ index: 1, peakMs: 3000 })],
  );
  layoutChart(CHART_ID);

  expect(getBandRects(CHART_ID)).toHaveLength(1);
  expect(screen.getByTestId('band-label')).toHaveTextContent('2');
});

test("shows the time, the swing and each side's value in the tooltip", async () => {
  await renderKneeCard([120, 130, 140, 150, 160], [170, 170, NaN, 170, 170], [createSwing({ peakMs: 2000 })]);
  layoutChart(CHART_ID);

  tapChart(CHART_ID, 0.55 * CHART_WIDTH);

  expect(screen.getByTestId('chart-tooltip')).toHaveTextContent(/0:02\.0 · Swing 1.*Left 140°.*Right –/);
});

test('names the swing with the nearest peak where two windows overlap', async () => {
  const swings = [
    createSwing({ index: 0, startMs: 700, peakMs: 1400, endMs: 2000 }),
    createSwing({ index: 1, startMs: 1700, peakMs: 2400, endMs: 3000 }),
  ];
  await renderKneeCard([120, 130, 140, 150, 160], [], swings);
  layoutChart(CHART_ID);

  tapChart(CHART_ID, 0.55 * CHART_WIDTH);

  expect(screen.getByTestId('chart-tooltip')).toHaveTextContent(/0:02\.0 · Swing 2/);
});
