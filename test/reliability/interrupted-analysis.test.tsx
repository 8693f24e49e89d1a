import { screen, within } from 'expo-router/testing-library';

import { createFakeServices, type FakeServices } from '@/test/fakes/fake-services';
import { setAppState } from '@/test/support/record-actions';
import {
  advanceTime,
  pressButton,
  pressTwice,
  relaunchApp,
  renderApp,
  startImport,
  waitForSessionScreen,
} from '@/test/support/render-app';
import { storeSession } from '@/test/support/store-session';
import { listStoredData } from '@/test/support/stored-data';

import { blockEstimate, TRACK } from './analysis-actions';

let services: FakeServices;

beforeEach(async () => {
  services = createFakeServices();
  await renderApp(services);
});

async function expectGradedSession() {
  await waitForSessionScreen();
  expect(screen.getByText(/^1 of 1 swing/)).toBeOnTheScreen();
}

describe('after a kill during analysis', () => {
  beforeEach(async () => {
    blockEstimate(services, 90);
    await startImport(services, TRACK);
    await relaunchApp(services);
  });

  test('Home states that the analysis was interrupted', () => {
    const card = within(screen.getByTestId('unfinished-session-card'));

    expect(card.getByRole('heading', { name: 'Analysis interrupted' })).toBeOnTheScreen();
  });

  test('Resume opens the graded session', async () => {
    await pressButton('Resume');

    await expectGradedSession();
  });

  test('a double tap on Resume starts one job', async () => {
    const openFrameReader = jest.spyOn(services.frameSource, 'openFrameReader');

    await pressTwice(screen.getByRole('button', { name: 'Resume' }));
    await waitForSessionScreen();

    expect(openFrameReader).toHaveBeenCalledTimes(1);
  });

  test('Discard deletes all stored data', async () => {
    await pressButton('Discard');

    expect(screen.getByTestId('empty-home')).toBeOnTheScreen();
    expect(listStoredData(services)).toEqual([]);
  });
});

describe('after Android recreates the activity during analysis', () => {
  beforeEach(async () => {
    const unblockEstimate = blockEstimate(services, 90);
    await startImport(services, TRACK);
    screen.unmount();
    await renderApp(services);
    jest.spyOn(services.poseEstimator, 'estimate');
    unblockEstimate();
    await advanceTime(1000);
  });

  test('the previous job estimates no further frame', () => {
    expect(services.poseEstimator.estimate).not.toHaveBeenCalled();
  });

  test('Resume opens the graded session', async () => {
    await pressButton('Resume');

    await expectGradedSession();
  });
});

test('a double tap on Import opens one picker', async () => {
  const pickVideo = jest.spyOn(services.videoPicker, 'pickVideo');

  await pressTwice(screen.getByTestId('import-card'));

  expect(pickVideo).toHaveBeenCalledTimes(1);
});

describe('a backgrounded analysis', () => {
  beforeEach(async () => {
    const unblockEstimate = blockEstimate(services, 90);
    await startImport(services, TRACK);
    await setAppState(services, 'background');
    unblockEstimate();
    await advanceTime(2000);
  });

  test('stays on the progress screen', () => {
    expect(screen.getByRole('heading', { name: 'Analysing your swings' })).toBeOnTheScreen();
  });

  test('completes in the foreground without a tap', async () => {
    await setAppState(services, 'active');

    await expectGradedSession();
  });
});

describe('a video that ends before its stated duration', () => {
  beforeEach(async () => {
    await startImport(services, { ...TRACK, durationMs: 20_000 });
    await screen.findByTestId('analysis-failed');
  });

  test('gets a message that names the cause', () => {
    expect(screen.getByRole('heading', { name: 'This video ends too early' })).toBeOnTheScreen();
  });

  test('has its decodable part analysed on request', async () => {
    await pressButton("Analyse what's there");

    await expectGradedSession();
  });
});

describe('Discard on Home of a session whose re-analysis failed', () => {
  beforeEach(async () => {
    // The session has no video file, so Resume fails.
    await storeSession(services, [], { status: 'analyzing', source: 'imported', revision: 1 });
    await relaunchApp(services);
    await pressButton('Resume');
    await pressButton('Close');
  });

  test('keeps the session when the player declines', async () => {
    const storedData = listStoredData(services);
    services.systemDialogs.confirmationAnswer = false;

    await pressButton('Discard');

    expect(services.systemDialogs.confirmations).toMatchObject([{ title: 'Delete “Session 1”?' }]);
    expect(listStoredData(services)).toEqual(storedData);
  });

  test('deletes the session when the player confirms', async () => {
    await pressButton('Discard');

    expect(listStoredData(services)).toEqual([]);
  });
});
