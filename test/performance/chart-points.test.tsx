import { render } from '@testing-library/react-native';

import { LineChart } from '@/src/components/charts/LineChart';
import { buildTrendModel } from '@/src/components/charts/trend-model';
import { colors } from '@/src/theme/colors';
import { CHART_WIDTH, countDots, getLineSubpaths, layoutChart } from '@/test/support/chart-queries';
import { advanceTime } from '@/test/support/render-app';

const CHART_ID = 'chart';
const FRAME_COUNT = 18_000;

/** Renders the component that draws every chart, and returns the subpaths of its line. */
async function renderChart(valueCount: number, getValue: (index: number) => number, width = CHART_WIDTH) {
  const xValues = Array.from({ length: valueCount }, (_, index) => index);
  const model = buildTrendModel([{ sessionId: 'session-1', createdAt: '2027-01-08T12:00:00Z', score: 50 }]);
  render(
    <LineChart
      model={{
        ...model,
        xValues,
        xDomain: [0, valueCount - 1],
        yDomain: [-10, 10],
        series: [{ color: colors.trend, yValues: xValues.map(getValue) }],
        formatXLabel: String,
      }}
      height={190}
      accessibilityLabel="Chart"
      testID={CHART_ID}
    />,
  );
  await advanceTime(0);
  layoutChart(CHART_ID, width);
  return getLineSubpaths(CHART_ID, colors.trend);
}

beforeEach(() => jest.useFakeTimers());

test.each([200, 600])('draws 18,000 frames with one to two vertices per pixel of width=%d', async (width) => {
  const [vertices] = await renderChart(FRAME_COUNT, Math.sin, width);

  expect(vertices.length).toBeGreaterThan(width);
  expect(vertices.length).toBeLessThanOrEqual(2 * width);
});

test('draws 1,000 sessions with one to two dots per pixel', async () => {
  await renderChart(1000, Math.sin);

  const dotCount = countDots(CHART_ID, colors.trend);
  expect(dotCount).toBeGreaterThan(CHART_WIDTH);
  expect(dotCount).toBeLessThanOrEqual(2 * CHART_WIDTH);
});

test('draws each of 100 single-frame peaks', async () => {
  const [vertices] = await renderChart(FRAME_COUNT, (index) => (index % 180 === 77 ? 10 : Math.sin(index)));

  const topY = Math.min(...vertices.map(({ y }) => y));
  expect(vertices.filter(({ y }) => y === topY)).toHaveLength(100);
});

test('breaks the line at each of 20 single-frame gaps', async () => {
  const subpaths = await renderChart(FRAME_COUNT, (index) => (index % 900 === 450 ? NaN : Math.sin(index)));

  expect(subpaths).toHaveLength(21);
});
