import { act, render, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { colors } from '@/src/theme/colors';
import { CHART_WIDTH, countDots, getLineSubpaths, layoutChart, tapChart } from '@/test/support/chart-queries';
import { advanceTime } from '@/test/support/render-app';

import { buildTrendModel } from './trend-model';
import { TrendChart } from './TrendChart';
import { TOUCH_TIMEOUT_MS } from './use-touch-position';

const CHART_ID = 'trend-chart';

/** Returns one point every `intervalDays` from 1 January 2027. */
function createPoints(scores: number[], intervalDays = 1) {
  return scores.map((score, index) => ({
    createdAt: new Date(2027, 0, 1 + index * intervalDays, 12).toISOString(),
    score,
  }));
}

async function renderTrend(scores: number[]) {
  render(<TrendChart points={createPoints(scores)} />);
  await advanceTime(0);
  layoutChart(CHART_ID);
}

beforeEach(() => jest.useFakeTimers());

test.each([1, 3, 30, 300])('draws one dot for each of %d sessions', async (sessionCount) => {
  await renderTrend(Array.from({ length: sessionCount }, (_, index) => index % 100));

  expect(countDots(CHART_ID, colors.trend)).toBe(sessionCount);
});

test('draws a higher score nearer the top', async () => {
  await renderTrend([60, 80, 70]);

  const [[first, second, third]] = getLineSubpaths(CHART_ID, colors.trend);
  expect(second.y).toBeLessThan(third.y);
  expect(third.y).toBeLessThan(first.y);
});

test('renders nothing without points', () => {
  render(<TrendChart points={[]} />);

  expect(screen.toJSON()).toBeNull();
});

test('shows the latest and the best score', async () => {
  await renderTrend([60, 80, 70]);

  expect(screen.getByLabelText('Latest score: 70 out of 100. Best: 80')).toHaveTextContent(/70.*80/);
});

test.each([
  [[60, 67], 'Up 7 on the session before'],
  [[90, 70, 69.5], 'Down 1 on the session before'],
  [[70.5, 70], 'Same as the session before'],
  [[70], 'Film again to see your progress'],
])('describes the change of the displayed scores %j', async (scores, expectedText) => {
  await renderTrend(scores);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  [0, ['1 Jan']],
  [1, ['1 Jan', '2 Jan', '3 Jan']],
  [365, ['Jan 2027', 'Jan 2028', 'Dec 2028']],
])('labels the dates of three sessions that are %d days apart', (intervalDays, expectedLabels) => {
  const { xTicks, formatXLabel } = buildTrendModel(createPoints([60, 80, 70], intervalDays));

  expect(xTicks.map(formatXLabel)).toEqual(expectedLabels);
});

describe('accessibility label', () => {
  test('lists the points in order', async () => {
    await renderTrend([60, 80, 70]);

    expect(screen.getByTestId(CHART_ID)).toHaveAccessibleName(
      'Form score trend, oldest first: 60 on 1 Jan 2027, 80 on 2 Jan 2027, 70 on 3 Jan 2027',
    );
  });

  test('summarizes a long trend', async () => {
    await renderTrend(Array.from({ length: 30 }, (_, index) => 40 + index));

    expect(screen.getByTestId(CHART_ID)).toHaveAccessibleName(
      /^Form score trend over 30 sessions, starting with 40 on 1 Jan 2027\. The last 10, oldest first: 60 on 21 Jan/,
    );
  });
});

describe('tooltip', () => {
  beforeEach(() => renderTrend([60, 80, 70]));

  test('shows the session nearest to a tap', () => {
    tapChart(CHART_ID, CHART_WIDTH / 2);

    expect(screen.getByTestId('chart-tooltip')).toHaveTextContent(/2 Jan 2027.*Score 80/);
  });

  test('stops at the last session when a drag leaves the chart', () => {
    act(() => fireGestureHandler(getByGestureTestId(`${CHART_ID}-pan`), [{ x: 0 }, { x: 2 * CHART_WIDTH }]));

    expect(screen.getByTestId('chart-tooltip')).toHaveTextContent(/3 Jan 2027.*Score 70/);
  });

  test('disappears after the timeout', () => {
    tapChart(CHART_ID, CHART_WIDTH / 2);

    act(() => jest.advanceTimersByTime(TOUCH_TIMEOUT_MS));

    expect(screen.queryByTestId('chart-tooltip')).toBeNull();
  });

  test('configures its pan gesture to fail on a vertical drag', () => {
    expect(getByGestureTestId(`${CHART_ID}-pan`)).toMatchObject({
      config: { failOffsetYStart: -8, failOffsetYEnd: 8 },
    });
  });
});
