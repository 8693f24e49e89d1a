import { screen, within } from 'expo-router/testing-library';

import type { PoseTrack } from '@/src/analysis/pose-track';
import { colors } from '@/src/theme/colors';
import { componentColors } from '@/src/theme/score-colors';
import { createFakeServices } from '@/test/fakes/fake-services';
import { generateSampleTrack } from '@/test/fixtures/sample-track';
import { createSwing } from '@/test/fixtures/swings';
import { removeJoints } from '@/test/fixtures/track-transforms';
import { getBandRects, getLineSubpaths, layoutChart } from '@/test/support/chart-queries';
import { renderApp } from '@/test/support/render-app';
import { renderImportedClip } from '@/test/support/render-session';
import { selectTab } from '@/test/support/select-tab';
import { storeSession } from '@/test/support/store-session';

const CHART_ID = 'wrist-speed-chart';
const LEFT_COLOR = colors.white;
const RIGHT_COLOR = componentColors.handSpeed;
const sampleTrack = generateSampleTrack();

async function openCharts(track: PoseTrack) {
  await renderImportedClip(track);
  await selectTab('Charts');
  await screen.findByTestId(CHART_ID);
  layoutChart(CHART_ID);
}

describe('acceptance check 5: chart lines break at missing frames', () => {
  const trackWithGap = removeJoints(sampleTrack, ['rightWrist'], { startMs: 9000, endMs: 11_000 });

  test('ends the line where the joint disappears and restarts it where the joint returns', async () => {
    await openCharts(trackWithGap);

    const subpaths = getLineSubpaths(CHART_ID, RIGHT_COLOR);
    const endpointXs = subpaths.flatMap((vertices) => [vertices[0].x, vertices[vertices.length - 1].x]);
    const pixelsPerSecond = (Math.max(...endpointXs) - endpointXs[0]) / (sampleTrack.durationMs / 1000);
    const endpointSeconds = endpointXs.map((x) => Math.round((x - endpointXs[0]) / pixelsPerSecond));
    expect(endpointSeconds).toEqual([0, 9, 11, 20]);
  });

  test('draws the other arm as one subpath', async () => {
    await openCharts(trackWithGap);

    expect(getLineSubpaths(CHART_ID, LEFT_COLOR)).toHaveLength(1);
  });

  test('reports the gap to a screen reader', async () => {
    await openCharts(trackWithGap);

    expect(screen.getByTestId(CHART_ID)).toHaveAccessibleName(/Right wrist speed has 1 gap in tracking\.$/);
  });
});

test('shades and numbers each detected swing', async () => {
  await openCharts(sampleTrack);

  expect(getBandRects(CHART_ID)).toHaveLength(4);
  expect(within(screen.getByTestId(CHART_ID)).getAllByTestId('band-label')).toHaveLength(4);
});

test('shows a loading state until the samples are read', async () => {
  const services = createFakeServices();
  const session = await storeSession(services, [createSwing()]);
  jest.spyOn(services.fileStorage, 'readBytes').mockReturnValue(new Promise(() => {}));

  await renderApp(services, `/session/${session.id}/charts`);

  expect(screen.getByText('Drawing your charts…')).toBeOnTheScreen();
});

test('shows an error state when the samples cannot be read', async () => {
  const services = createFakeServices();
  const session = await storeSession(services, [createSwing()]);
  jest.spyOn(services.fileStorage, 'readBytes').mockResolvedValue(null);

  await renderApp(services, `/session/${session.id}/charts`);

  expect(await screen.findByText("Couldn't load your charts")).toBeOnTheScreen();
});
