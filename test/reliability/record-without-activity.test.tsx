import { screen } from 'expo-router/testing-library';

import { createFakeServices, type FakeServices } from '@/test/fakes/fake-services';
import { openRecord, readStoredSessions, setAppState, startRecording } from '@/test/support/record-actions';
import { advanceTime } from '@/test/support/render-app';

const MISSING_ACTIVITY_ERROR = new Error('The current activity is no longer available');

let services: FakeServices;

beforeEach(() => {
  services = createFakeServices();
});

async function destroyActivityWhileRecording() {
  await startRecording(services);
  screen.unmount();
  await advanceTime(10_000);
}

test('stores a recording that ends after the activity is destroyed, without analysing it', async () => {
  const estimate = jest.spyOn(services.poseEstimator, 'estimate');

  await destroyActivityWhileRecording();

  expect(await readStoredSessions(services)).toMatchObject([{ source: 'recorded', status: 'analyzing' }]);
  expect(estimate).not.toHaveBeenCalled();
});

test.each(['allowRotation', 'lockPortrait'] as const)(
  'stores the recording when %s rejects',
  async (methodName) => {
    jest.spyOn(services.screenOrientation, methodName).mockRejectedValue(MISSING_ACTIVITY_ERROR);

    await destroyActivityWhileRecording();

    expect(await readStoredSessions(services)).toHaveLength(1);
  },
);

test('keeps the denial on screen when getPermission rejects', async () => {
  services.camera.permission = 'camera-denied';
  jest.spyOn(services.camera, 'getPermission').mockRejectedValue(MISSING_ACTIVITY_ERROR);
  await openRecord(services);

  await setAppState(services, 'background');
  await setAppState(services, 'active');

  expect(screen.getByTestId('record-permission-denied')).toBeOnTheScreen();
});
