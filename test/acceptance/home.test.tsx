import { fireEvent, screen, within } from 'expo-router/testing-library';

import { colors } from '@/src/theme/colors';
import { createFakeServices, type FakeServices } from '@/test/fakes/fake-services';
import { createSwing, createUngradedSwing } from '@/test/fixtures/swings';
import { countDots, layoutChart } from '@/test/support/chart-queries';
import { listSessionNames, pressButton, renderApp } from '@/test/support/render-app';
import { storeDailySessions } from '@/test/support/store-daily-sessions';
import { storeSession } from '@/test/support/store-session';
import { listStoredData } from '@/test/support/stored-data';

let services: FakeServices;

beforeEach(() => {
  services = createFakeServices();
});

describe('acceptance check 10: trend', () => {
  test('shows three points in date order, whatever the order of storage', async () => {
    for (const { day, score } of [
      { day: 5, score: 80 },
      { day: 9, score: 64 },
      { day: 2, score: 71 },
    ]) {
      await storeSession(services, [createSwing({ score })], {
        createdAt: new Date(2027, 0, day).toISOString(),
      });
    }

    await renderApp(services);

    expect(
      screen.getByLabelText(/oldest first: 71 on 2 Jan 2027, 80 on 5 Jan 2027, 64 on 9 Jan 2027$/),
    ).toBeOnTheScreen();
  });

  test('draws one dot for each of three sessions', async () => {
    await storeDailySessions(services, [71, 80, 64]);
    await renderApp(services);

    layoutChart('trend-chart');

    expect(countDots('trend-chart', colors.trend)).toBe(3);
  });

  test('omits a session without a graded swing', async () => {
    await storeDailySessions(services, [60]);
    await storeSession(services, [createUngradedSwing()]);

    await renderApp(services);

    expect(screen.getByLabelText(/oldest first: 60 on 1 Jan 2027$/)).toBeOnTheScreen();
  });

  test('shows filming tips instead when no session has a score', async () => {
    await storeSession(services, [createUngradedSwing()]);

    await renderApp(services);

    expect(screen.getByText('No trend yet')).toBeOnTheScreen();
    expect(screen.getByTestId('filming-tips')).toBeOnTheScreen();
  });
});

describe('latest session', () => {
  test('shows the score and key numbers of the newest session', async () => {
    await storeDailySessions(services, [55, 81]);

    await renderApp(services);

    const card = within(screen.getByTestId('latest-session-card'));
    expect(card.getByLabelText(/^Form score: 81 out of 100/)).toBeOnTheScreen();
    expect(card.getByLabelText('Knee bend: 140°')).toBeOnTheScreen();
  });

  test('names the top strength and focus item', async () => {
    const components = { turn: 75, legDrive: 30, bodyLed: 90, handSpeed: 45 };
    await storeSession(services, [createSwing({ components })]);

    await renderApp(services);

    expect(screen.getByLabelText('Top strength, Body-led swing: 90 out of 100')).toBeOnTheScreen();
    expect(screen.getByLabelText('Focus on, Leg drive: 30 out of 100')).toBeOnTheScreen();
  });

  test('names the lowest component when there is no focus item', async () => {
    const components = { turn: 65, legDrive: 60, bodyLed: 62, handSpeed: 55 };
    await storeSession(services, [createSwing({ components })]);

    await renderApp(services);

    expect(screen.getByLabelText('Next step, Hand speed: 55 out of 100')).toBeOnTheScreen();
  });

  test.each([
    { swings: [], reason: 'No swings found' },
    { swings: [createUngradedSwing()], reason: 'Not enough clear tracking' },
  ])('explains a missing score with "$reason"', async ({ swings, reason }) => {
    await storeSession(services, swings);

    await renderApp(services);

    expect(within(screen.getByTestId('latest-session-card')).getByText(reason)).toBeOnTheScreen();
  });

  test('opens on a press', async () => {
    const [, latestSession] = await storeDailySessions(services, [55, 81]);
    await renderApp(services);

    await pressButton('Open latest session');

    expect(screen).toHavePathname(`/session/${latestSession.id}`);
  });
});

describe('unfinished session', () => {
  test.each([
    { status: 'analyzing', label: 'Resume' },
    { status: 'failed', label: 'Retry' },
  ] as const)(
    'starts the analysis of a session with status $status through $label',
    async ({ status, label }) => {
      await storeSession(services, [], { status });
      await renderApp(services);

      fireEvent.press(screen.getByRole('button', { name: label }));

      expect(await screen.findByTestId('analysis-screen')).toBeOnTheScreen();
    },
  );

  test('is deleted by Discard', async () => {
    await storeSession(services, [], { status: 'analyzing' });
    await renderApp(services);

    await pressButton('Discard');

    expect(screen.getByTestId('empty-home')).toBeOnTheScreen();
    expect(listStoredData(services)).toEqual([]);
  });
});

test('lists the last five sessions, newest first', async () => {
  await storeDailySessions(services, [50, 55, 60, 65, 70, 75]);

  await renderApp(services);

  expect(listSessionNames()).toEqual(['Session 6', 'Session 5', 'Session 4', 'Session 3', 'Session 2']);
});

test.each([
  { label: 'Compare', pathname: '/compare' },
  { label: 'See all sessions', pathname: '/library' },
  { label: 'Settings', pathname: '/settings' },
])('navigates to $pathname through $label', async ({ label, pathname }) => {
  await storeDailySessions(services, [50]);
  await renderApp(services);

  await pressButton(label);

  expect(screen).toHavePathname(pathname);
});
