import { METRIC_CHARTS } from '@/src/components/charts/metric-charts';
import { generatePlayerTrack } from '@/test/fixtures/player-track';
import { getBandRects, layoutChart } from '@/test/support/chart-queries';
import { pressCorrectionButton } from '@/test/support/correction-actions';
import { advanceTime } from '@/test/support/render-app';
import { renderAnalyzedClip } from '@/test/support/render-session';
import { selectTab } from '@/test/support/select-tab';

import { listRenderedTestIds } from './rendered-test-ids';

const CHART_ID = `${METRIC_CHARTS[0].id}-chart`;
const track = generatePlayerTrack({ durationMs: 6000, strokes: [{ peakMs: 1500 }, { peakMs: 4500 }] });

async function excludeFirstSwing() {
  await pressCorrectionButton('Not a swing, swing 1');
}

beforeEach(async () => {
  await renderAnalyzedClip(track, '/charts');
  layoutChart(CHART_ID);
  await selectTab('Strokes');
  // The navigator re-renders when the tab's fade ends.
  await advanceTime(500);
});

test('a correction does not re-render the hidden chart cards', async () => {
  const testIds = await listRenderedTestIds(excludeFirstSwing);

  expect(testIds).toContain('excluded-swing-1');
  expect(testIds).not.toContain(`${METRIC_CHARTS[0].id}-card`);
});

test('the charts show a correction when their tab is selected again', async () => {
  await excludeFirstSwing();

  await selectTab('Charts');

  expect(getBandRects(CHART_ID)).toHaveLength(1);
});
