import { screen, within } from 'expo-router/testing-library';

import type { Swing } from '@/src/analysis/types';
import type { Session } from '@/src/storage/session-schema';
import { getSessionKey, getSwingsKey } from '@/src/storage/storage-layout';
import { createFakeServices, type FakeServices } from '@/test/fakes/fake-services';
import { createSwing, createUngradedSwing } from '@/test/fixtures/swings';
import { navigateBack, pressButton, renderApp } from '@/test/support/render-app';
import { selectTab } from '@/test/support/select-tab';
import { storeSession } from '@/test/support/store-session';

let services: FakeServices;

beforeEach(() => {
  services = createFakeServices();
});

async function openSession(swings: Swing[], overrides: Partial<Session> = {}) {
  const session = await storeSession(services, swings, overrides);
  await renderApp(services, `/session/${session.id}`);
  return session;
}

describe('Overview', () => {
  test('shows the median score and the graded count', async () => {
    await openSession([], { medianScore: 71, gradedSwingCount: 3, swingCount: 4 });

    expect(screen.getByLabelText('Form score: 71 out of 100')).toBeOnTheScreen();
    expect(screen.getByText('3 of 4 swings graded')).toBeOnTheScreen();
  });

  test('shows the four key numbers', async () => {
    const keyNumbers = { peakSpeedTorsoPerSec: 7.5, turnDeg: 120, minKneeDeg: 140, finishDeg: null };

    await openSession([createSwing({ keyNumbers })]);

    expect(screen.getByLabelText('Swing speed: 7.5 torso lengths a second')).toHaveTextContent(/7\.5/);
    expect(screen.getByLabelText('Shoulder turn: 120°')).toHaveTextContent(/120°/);
    expect(screen.getByLabelText('Knee bend: 140°')).toHaveTextContent(/140°/);
    expect(screen.getByLabelText('Finish: not measured')).toHaveTextContent(/–/);
  });

  test('omits the serve components from a session of groundstrokes', async () => {
    await openSession([createSwing()]);

    expect(screen.getByText('Leg drive')).toBeOnTheScreen();
    expect(screen.queryByText(/Trophy tilt|Reach/)).toBeNull();
  });

  test('shows a dash for each of the 11 metrics without a median', async () => {
    await openSession([createSwing()]);

    expect(within(screen.getByTestId('metric-medians')).getAllByText('–')).toHaveLength(11);
  });

  test('gives filming advice when no swing is graded', async () => {
    await openSession([createUngradedSwing()]);

    expect(screen.getByText(/^Not enough clear tracking/)).toBeOnTheScreen();
  });

  test('does not read the swings', async () => {
    const getItem = jest.spyOn(services.keyValueStorage, 'getItem');

    const { id, revision } = await openSession([createSwing()]);

    expect(screen.getByTestId('session-overview')).toBeOnTheScreen();
    expect(getItem).not.toHaveBeenCalledWith(getSwingsKey(id, revision));
  });
});

describe('Strokes', () => {
  test('shows the type, time and arm of a swing', async () => {
    await openSession([createSwing({ peakMs: 4200, hittingArm: 'left' })]);

    await selectTab('Strokes');

    expect(screen.getByTestId('swing-card-1')).toHaveTextContent(/Groundstroke · 0:04\.2 · Left arm/);
  });

  test('does not renumber the swings after an excluded one', async () => {
    await openSession([createSwing({ index: 0, excluded: true }), createSwing({ index: 1, peakMs: 8000 })]);

    await selectTab('Strokes');

    expect(screen.getByTestId(/^swing-card-/)).toHaveTextContent(/^Swing 2/);
  });

  test('shows a loading state while the read is pending', async () => {
    await openSession([createSwing()]);
    jest.spyOn(services.keyValueStorage, 'getItem').mockReturnValue(new Promise(() => {}));

    await selectTab('Strokes');

    expect(screen.getByText('Loading your swings…')).toBeOnTheScreen();
  });

  test('shows an error state when the stored swings are corrupt', async () => {
    const { id, revision } = await openSession([createSwing()]);
    await services.keyValueStorage.setItem(getSwingsKey(id, revision), '{');

    await selectTab('Strokes');

    expect(screen.getByText("Couldn't load your swings")).toBeOnTheScreen();
  });
});

describe('navigation', () => {
  test.each(['Overview', 'Strokes'])('imports another clip from "No swings found" on %s', async (tabName) => {
    await openSession([]);
    await selectTab(tabName);
    expect(screen.getByText('No swings found')).toBeOnTheScreen();
    const pickVideo = jest.spyOn(services.videoPicker, 'pickVideo');

    await pressButton('Import a clip');

    expect(pickVideo).toHaveBeenCalledTimes(1);
  });

  test('keeps the session id in the path of a selected tab', async () => {
    const { id } = await openSession([createSwing()]);

    await selectTab('Strokes');

    expect(screen).toHavePathname(`/session/${id}/strokes`);
  });

  test('leaves the session on back navigation from Strokes', async () => {
    await openSession([createSwing()]);
    await selectTab('Strokes');

    await navigateBack();

    expect(screen).toHavePathname('/');
  });
});

describe('a session that cannot open', () => {
  test('reports an unknown id', async () => {
    await renderApp(services, '/session/unknown');

    expect(screen.getByTestId('session-error')).toHaveTextContent(/may have been deleted/);
  });

  test('reports an unfinished analysis', async () => {
    await openSession([], { status: 'analyzing' });

    expect(screen.getByTestId('session-error')).toHaveTextContent(/analysis didn't finish/);
  });

  test('reports a corrupt record', async () => {
    await services.keyValueStorage.setItem(getSessionKey('session', 'corrupt'), '{');

    await renderApp(services, '/session/corrupt');

    expect(screen.getByTestId('session-error')).toHaveTextContent(/damaged/);
  });

  test('opens after a retry of a failed library read', async () => {
    jest.spyOn(services.keyValueStorage, 'getAllKeys').mockRejectedValueOnce(new Error('Read failed'));
    await openSession([createSwing()]);

    await pressButton('Try again');

    expect(screen.getByTestId('session-overview')).toBeOnTheScreen();
  });
});
