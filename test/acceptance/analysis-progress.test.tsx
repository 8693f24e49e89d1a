import * as Haptics from 'expo-haptics';
import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { createFakeServices } from '@/test/fakes/fake-services';
import { generateSampleTrack } from '@/test/fixtures/sample-track';
import {
  advanceTime,
  pressButton,
  relaunchApp,
  renderApp,
  startImport,
  waitForSessionScreen,
} from '@/test/support/render-app';
import { listStoredData } from '@/test/support/stored-data';

jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), notificationAsync: jest.fn() }));

const FRAME_LATENCY_MS = 100;
const sampleTrack = generateSampleTrack();

/** Stops after frame 90 of 600, when part of the sample file has been written. */
async function renderRunningAnalysis() {
  const services = createFakeServices();
  const { estimate } = services.poseEstimator;
  const delayedEstimate = jest
    .spyOn(services.poseEstimator, 'estimate')
    .mockImplementation(async (frameUri, tMs) => {
      await new Promise((resolve) => setTimeout(resolve, FRAME_LATENCY_MS));
      return estimate(frameUri, tMs);
    });
  await renderApp(services);
  await startImport(services, sampleTrack);
  await advanceTime(90 * FRAME_LATENCY_MS);

  async function completeAnalysis() {
    delayedEstimate.mockRestore();
    await waitForSessionScreen();
  }
  return { services, completeAnalysis };
}

async function pressSystemBack() {
  act(() => router.back());
  await advanceTime(FRAME_LATENCY_MS);
}

test('shows progress by processed frames', async () => {
  await renderRunningAnalysis();

  expect(screen.getByText('Frame 90 of 600')).toBeOnTheScreen();
  expect(screen.getByText('15%')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 15 });
});

test('plays one success haptic on completion', async () => {
  jest.mocked(Haptics.notificationAsync).mockClear();
  const { completeAnalysis } = await renderRunningAnalysis();

  await completeAnalysis();

  expect(jest.mocked(Haptics.notificationAsync).mock.calls).toEqual([
    [Haptics.NotificationFeedbackType.Success],
  ]);
});

test('returns to Home and stores nothing after Cancel', async () => {
  const { services } = await renderRunningAnalysis();

  await pressButton('Cancel');
  await advanceTime(FRAME_LATENCY_MS);

  expect(screen.getByTestId('empty-home')).toBeOnTheScreen();
  expect(listStoredData(services)).toEqual([]);
});

test('keeps analysing when the player declines the confirmation of back navigation', async () => {
  const { services } = await renderRunningAnalysis();
  services.systemDialogs.confirmationAnswer = false;

  await pressSystemBack();

  expect(services.systemDialogs.confirmations).toHaveLength(1);
  expect(screen.getByText('Frame 91 of 600')).toBeOnTheScreen();
});

test('discards the session when the player confirms back navigation', async () => {
  const { services } = await renderRunningAnalysis();

  await pressSystemBack();

  expect(screen).toHavePathname('/');
  expect(listStoredData(services)).toEqual([]);
});

test('keeps a session that completes while the confirmation is open', async () => {
  const { services, completeAnalysis } = await renderRunningAnalysis();
  let confirmDiscard = () => {};
  services.systemDialogs.confirmDestructiveAction = () =>
    new Promise((resolve) => {
      confirmDiscard = () => resolve(true);
    });
  await pressSystemBack();
  await completeAnalysis();

  confirmDiscard();
  await advanceTime(0);

  expect(screen.getByText('4 of 4 swings graded')).toBeOnTheScreen();
});

test('finishes an interrupted analysis from Home after a relaunch', async () => {
  const { services, completeAnalysis } = await renderRunningAnalysis();
  await relaunchApp(services);

  await pressButton(/Tap to finish analysing/);
  await completeAnalysis();

  expect(screen.getByText('4 of 4 swings graded')).toBeOnTheScreen();
});
