import { screen, within } from 'expo-router/testing-library';

import { METRIC_CHARTS } from '@/src/components/charts/metric-charts';
import { getSessionKey } from '@/src/storage/storage-layout';
import { createFakeServices, type FakeServices } from '@/test/fakes/fake-services';
import { generatePlayerTrack } from '@/test/fixtures/player-track';
import { createSwing } from '@/test/fixtures/swings';
import { SINGLE_SWING_TRACK } from '@/test/support/device-sessions';
import { pressButton, renderApp } from '@/test/support/render-app';
import { renderAnalyzedClip, renderStoredSwings } from '@/test/support/render-session';
import { storeDailySessions } from '@/test/support/store-daily-sessions';
import { renderSwingComparison } from '@/test/support/swing-comparison-actions';

const MAX_MOUNTED_ROW_COUNT = 19;

let services: FakeServices;

beforeEach(() => {
  services = createFakeServices();
});

test('Library mounts only the newest rows of 1,000 sessions', async () => {
  await storeDailySessions(services, Array(1000).fill(70));

  await renderApp(services, '/library');

  const names = screen.getAllByText(/^Session \d+$/);
  expect(screen.getByText(/^1,?000 sessions$/)).toBeOnTheScreen();
  expect(names[0]).toHaveTextContent('Session 1000');
  expect(names.length).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
});

test('Library mounts only the first cards of 100 unreadable sessions', async () => {
  for (let index = 0; index < 100; index++) {
    await services.keyValueStorage.setItem(getSessionKey('session', services.generateUuid()), '{');
  }

  await renderApp(services, '/library');

  expect(screen.getAllByText('Delete').length).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
});

test('Home mounts five of 1,000 sessions', async () => {
  await storeDailySessions(services, Array(1000).fill(70));

  await renderApp(services);

  expect(screen.getAllByTestId('session-list-item')).toHaveLength(5);
});

test('the session picker mounts only the first of 1,000 sessions', async () => {
  await storeDailySessions(services, Array(1000).fill(70));
  await renderApp(services, '/compare');

  await pressButton(/^Before: /);

  const rows = within(screen.getByTestId('session-picker')).getAllByTestId('session-list-item');
  expect(rows.length).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
});

test('Strokes mounts only the first of 100 swings', async () => {
  const swings = Array.from({ length: 100 }, (_, index) => createSwing({ index }));

  await renderStoredSwings(swings, '/strokes');

  expect(screen.getAllByTestId(/^swing-card-/).length).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
});

test('the swing picker mounts only the first of 25 swings', async () => {
  const strokes = Array.from({ length: 25 }, (_, index) => ({ peakMs: 1500 + index * 3000 }));
  await renderSwingComparison(SINGLE_SWING_TRACK, generatePlayerTrack({ durationMs: 75_000, strokes }));

  await pressButton(/^After swing/);

  const rows = within(screen.getByTestId('swing-picker')).getAllByRole('radio');
  expect(rows.length).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
});

test('Charts mounts only the first cards', async () => {
  await renderAnalyzedClip(SINGLE_SWING_TRACK, '/charts');

  const cards = within(screen.getByTestId('chart-list')).getAllByTestId(/-card$/);
  expect(cards.length).toBeLessThan(METRIC_CHARTS.length);
});
