import { screen } from 'expo-router/testing-library';

import { ServiceError } from '@/src/services/service-error';
import { createFakeServices, type FakeServices } from '@/test/fakes/fake-services';
import { generateSampleTrack } from '@/test/fixtures/sample-track';
import { pressButton, renderApp, startImport, waitForSessionScreen } from '@/test/support/render-app';
import { listStoredData } from '@/test/support/stored-data';

const sampleTrack = generateSampleTrack();
let services: FakeServices;

beforeEach(async () => {
  services = createFakeServices();
  await renderApp(services);
});

function expectRejection(expectedTitle: string) {
  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(listStoredData(services)).toEqual([]);
}

test.each([
  [999, 'This video is shorter than 1 second'],
  [300_001, 'This video is longer than 5 minutes'],
])('rejects a clip with durationMs=%d', async (durationMs, expectedTitle) => {
  await startImport(services, { ...sampleTrack, durationMs });

  expectRejection(expectedTitle);
});

test('rejects a file that is not a video', async () => {
  await startImport(services, null);

  expectRejection("Couldn't read this video");
});

test.each([
  ['video-track-missing', 'This file has no picture'],
  ['video-unsupported', "This phone can't play this video's format"],
] as const)('rejects a clip for which the decoder reports %s', async (code, expectedTitle) => {
  jest
    .spyOn(services.frameSource, 'getVideoInfo')
    .mockRejectedValue(new ServiceError(code, 'Injected failure'));

  await startImport(services, sampleTrack);

  expectRejection(expectedTitle);
});

test('rejects a clip that the picker cannot download', async () => {
  const error = new ServiceError('video-not-downloaded', 'Injected failure');
  jest.spyOn(services.videoPicker, 'pickVideo').mockRejectedValue(error);

  await startImport(services, sampleTrack);

  expectRejection("This video isn't on your phone yet");
});

test('rejects a clip that does not fit in storage', async () => {
  const error = new ServiceError('storage-full', 'Injected failure');
  jest.spyOn(services.fileStorage, 'moveTemporaryFile').mockRejectedValue(error);

  await startImport(services, sampleTrack);

  expectRejection('Your phone is out of storage');
});

test('analyses another clip chosen after a rejection', async () => {
  await startImport(services, null);
  services.videoPicker.enqueueClip(sampleTrack);

  await pressButton('Choose a video');
  await waitForSessionScreen();

  expect(screen.getByText('4 of 4 swings graded')).toBeOnTheScreen();
});

test('returns to Home when the player closes the rejection', async () => {
  await startImport(services, null);

  await pressButton('Close');

  expect(screen).toHavePathname('/');
});
