import { router } from 'expo-router';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';

import { createRecord } from '@/src/analysis/records';
import { METRIC_NAMES } from '@/src/analysis/types';
import type { Session } from '@/src/storage/session-schema';
import { createFakeServices, type FakeServices } from '@/test/fakes/fake-services';
import { createSwing, createUngradedSwing } from '@/test/fixtures/swings';
import { advanceTime, pressButton, renderApp } from '@/test/support/render-app';
import { selectTab } from '@/test/support/select-tab';
import { storeSession } from '@/test/support/store-session';

let services: FakeServices;

beforeEach(() => {
  services = createFakeServices();
});

/** Stores a session named `Day <day>`, created on that day of January. */
function storeDatedSession(day: number, swing = createSwing(), overrides: Partial<Session> = {}) {
  const createdAt = new Date(2027, 0, day, 12).toISOString();
  return storeSession(services, [swing], { name: `Day ${day}`, createdAt, ...overrides });
}

function storeDatedSessions(sessionCount: number) {
  return Promise.all(Array.from({ length: sessionCount }, (_, index) => storeDatedSession(index + 1)));
}

function getSelectedNames() {
  return ['before', 'after'].map(
    (side) => within(screen.getByTestId(`compare-${side}`)).getByText(/^Day/).props.children,
  );
}

async function pickSession(side: 'Before' | 'After', name: string) {
  await pressButton(new RegExp(`^${side}: `));
  fireEvent.press(within(screen.getByTestId('session-picker')).getByText(name));
  await advanceTime(0);
}

async function pressMenuItem({ id }: Session, name: string) {
  act(() => router.push(`/session/${id}`));
  await pressButton('Session menu');
  await pressButton(name);
}

describe('acceptance check 9: compare', () => {
  beforeEach(async () => {
    const { components, keyNumbers } = createSwing();
    await storeDatedSession(
      1,
      createSwing({
        score: 61,
        components: { ...components, legDrive: 70 },
        keyNumbers: { ...keyNumbers, turnDeg: 100.4 },
      }),
      { medians: createRecord(METRIC_NAMES, () => 150) },
    );
    await storeDatedSession(
      2,
      createSwing({
        score: 74,
        components: { ...components, legDrive: 55 },
        keyNumbers: { ...keyNumbers, turnDeg: 111.6 },
      }),
      { medians: createRecord(METRIC_NAMES, () => 143) },
    );
    await renderApp(services, '/compare');
  });

  test.each([
    ['median score', 'Form score. Before: 61. After: 74. Up 13', '13'],
    ['component', 'Leg drive. Before: 70. After: 55. Down 15', '15'],
    ['swing angle', 'Shoulder turn. Before: 100°. After: 112°. Up 12°', '12°'],
    ['frame angle', 'Left knee. Before: 150°. After: 143°. Down 7°', '7°'],
  ])('shows a %s delta', (_kind, rowLabel, expectedDelta) => {
    const row = within(screen.getByLabelText(rowLabel));

    expect(row.getByTestId('delta-value')).toHaveTextContent(expectedDelta);
  });

  test('shows no speed and no pixel value', () => {
    expect(screen.getByTestId('compare-screen')).not.toHaveTextContent(/speed|px|torsos\/s|Torso length/i);
  });
});

describe('selection', () => {
  test('defaults to the two latest scored sessions, with the older on the left', async () => {
    await storeDatedSessions(3);
    await storeDatedSession(4, createUngradedSwing());

    await renderApp(services, '/compare');

    expect(getSelectedNames()).toEqual(['Day 2', 'Day 3']);
  });

  test('reverses the delta when the sessions are swapped', async () => {
    await storeDatedSession(1, createSwing({ score: 60 }));
    await storeDatedSession(2, createSwing({ score: 70 }));
    await renderApp(services, '/compare');

    await pressButton('Swap sessions');

    expect(screen.getByLabelText('Form score. Before: 70. After: 60. Down 10')).toBeOnTheScreen();
  });

  test('replaces one side from the picker', async () => {
    await storeDatedSessions(3);
    await renderApp(services, '/compare');

    await pickSession('After', 'Day 1');

    expect(getSelectedNames()).toEqual(['Day 2', 'Day 1']);
  });

  test('swaps the sides when the picked session is on the opposite side', async () => {
    await storeDatedSessions(2);
    await renderApp(services, '/compare');

    await pickSession('Before', 'Day 2');

    expect(getSelectedNames()).toEqual(['Day 2', 'Day 1']);
  });

  test('keeps the selection across a tab change', async () => {
    await storeDatedSessions(3);
    await renderApp(services, '/compare');
    await pickSession('Before', 'Day 1');

    await selectTab('Home');
    await selectTab('Compare');

    expect(getSelectedNames()).toEqual(['Day 1', 'Day 3']);
  });

  test('preselects the session of "Compare with…"', async () => {
    const [oldestSession] = await storeDatedSessions(3);
    await renderApp(services);

    await pressMenuItem(oldestSession, 'Compare with…');

    expect(getSelectedNames()).toEqual(['Day 1', 'Day 3']);
  });

  test('replaces a picked pair on a repeated "Compare with…"', async () => {
    const [oldestSession] = await storeDatedSessions(3);
    await renderApp(services);
    await pressMenuItem(oldestSession, 'Compare with…');
    await pickSession('Before', 'Day 2');

    await pressMenuItem(oldestSession, 'Compare with…');

    expect(getSelectedNames()).toEqual(['Day 1', 'Day 3']);
  });

  test('replaces a deleted selection and shows a notice', async () => {
    const [oldestSession] = await storeDatedSessions(3);
    await renderApp(services, '/compare');
    await pickSession('Before', 'Day 1');

    await pressMenuItem(oldestSession, 'Delete');

    expect(getSelectedNames()).toEqual(['Day 2', 'Day 3']);
    expect(screen.getByText(/^A session you chose was deleted/)).toBeOnTheScreen();
  });
});

describe('incomplete data', () => {
  test.each([
    [0, 'Nothing to compare yet'],
    [1, 'One more session to go'],
  ])('shows the empty state for %d ready sessions', async (sessionCount, expectedTitle) => {
    await storeDatedSessions(sessionCount);
    await storeDatedSession(5, createSwing(), { status: 'analyzing' });

    await renderApp(services, '/compare');

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  test('shows dashes and an explanation for a session without a score', async () => {
    await storeDatedSession(1, createUngradedSwing());
    await storeDatedSession(2);

    await renderApp(services, '/compare');

    expect(screen.getByLabelText(/^Leg drive\. /)).toHaveTextContent(/Leg drive–60–$/);
    expect(screen.getByText(/^One session has no graded swings/)).toBeOnTheScreen();
  });

  test('omits the serve components when neither session has a serve', async () => {
    await storeDatedSessions(2);

    await renderApp(services, '/compare');

    expect(screen.getByTestId('component-table')).not.toHaveTextContent(/Trophy tilt|Reach/);
  });

  test('compares after a retry of a failed library read', async () => {
    await storeDatedSessions(2);
    jest.spyOn(services.keyValueStorage, 'getAllKeys').mockRejectedValueOnce(new Error('Read failed'));
    await renderApp(services, '/compare');

    await pressButton('Try again');

    expect(getSelectedNames()).toEqual(['Day 1', 'Day 2']);
  });
});
