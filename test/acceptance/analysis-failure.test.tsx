import { screen } from 'expo-router/testing-library';

import type { PoseFault } from '@/test/fakes/fake-pose-estimator';
import { createFakeServices } from '@/test/fakes/fake-services';
import { generateSampleTrack } from '@/test/fixtures/sample-track';
import { pressButton, renderApp, startImport, waitForSessionScreen } from '@/test/support/render-app';
import { listStoredData } from '@/test/support/stored-data';

const sampleTrack = generateSampleTrack();

async function renderFailedAnalysis(fault: PoseFault) {
  const services = createFakeServices();
  services.poseEstimator.getFault = () => fault;
  await renderApp(services);
  await startImport(services, sampleTrack);
  await screen.findByTestId('analysis-failed');
  return services;
}

test('reports that no frame contains a person', async () => {
  await renderFailedAnalysis('no-person');

  expect(screen.getByText("Couldn't find a person in this video")).toBeOnTheScreen();
});

test('reports a tracking failure when the pose estimator throws on every frame', async () => {
  await renderFailedAnalysis('throw');

  expect(screen.getByText('Body tracking stopped working')).toBeOnTheScreen();
});

test('analyses the same video again after Retry', async () => {
  const services = await renderFailedAnalysis('no-person');
  services.poseEstimator.getFault = () => null;

  await pressButton('Retry');
  await waitForSessionScreen();

  expect(screen.getByText('4 of 4 swings graded')).toBeOnTheScreen();
});

test('returns to Home and stores nothing after Discard', async () => {
  const services = await renderFailedAnalysis('no-person');

  await pressButton('Discard');

  expect(screen.getByTestId('empty-home')).toBeOnTheScreen();
  expect(listStoredData(services)).toEqual([]);
});

test('reports a failed Discard', async () => {
  const services = await renderFailedAnalysis('no-person');
  const writeError = new Error('Injected write failure');
  jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValue(writeError);
  jest.spyOn(services.fileStorage, 'deletePath').mockRejectedValue(writeError);

  await pressButton('Discard');

  expect(services.systemDialogs.messages).toMatchObject([{ title: "Couldn't discard this session" }]);
});
