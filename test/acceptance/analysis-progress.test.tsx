import * as Haptics from 'expo-haptics';
import { screen } from 'expo-router/testing-library';

import { createFakeServices } from '@/test/fakes/fake-services';
import { generateSampleTrack } from '@/test/fixtures/sample-track';
import { deferConfirmation, delayEstimates, ESTIMATE_DELAY_MS } from '@/test/support/pending-calls';
import {
  advanceTime,
  navigateBack,
  pressButton,
  relaunchApp,
  renderApp,
  startImport,
  waitForSessionScreen,
} from '@/test/support/render-app';
import { listStoredData } from '@/test/support/stored-data';

jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), notificationAsync: jest.fn() }));

const sampleTrack = generateSampleTrack();

/** Stops after frame 90 of 600, when part of the sample file has been written. */
async function renderRunningAnalysis() {
  const services = createFakeServices();
  const delayedEstimate = delayEstimates(services);
  await renderApp(services);
  await startImport(services, sampleTrack);
  await advanceTime(90 * ESTIMATE_DELAY_MS);

  async function completeAnalysis() {
    delayedEstimate.mockRestore();
    await waitForSessionScreen();
  }
  return { services, completeAnalysis };
}

async function pressSystemBack() {
  await navigateBack();
  await advanceTime(ESTIMATE_DELAY_MS);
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
  await advanceTime(ESTIMATE_DELAY_MS);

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
  const confirmDiscard = deferConfirmation(services);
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
