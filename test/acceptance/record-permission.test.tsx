import { screen } from 'expo-router/testing-library';

import { createFakeServices, type FakeServices } from '@/test/fakes/fake-services';
import { generateSampleTrack } from '@/test/fixtures/sample-track';
import { openRecord, setAppState } from '@/test/support/record-actions';
import { pressButton, waitForSessionScreen } from '@/test/support/render-app';

let services: FakeServices;

beforeEach(() => {
  services = createFakeServices();
});

describe('acceptance check 6: record permission', () => {
  describe.each([
    ['camera-denied', 'Camera access is off'],
    ['microphone-denied', 'Microphone access is off'],
  ] as const)('with permission=%s', (permission, expectedTitle) => {
    beforeEach(async () => {
      services.camera.permission = permission;
      await openRecord(services);
    });

    test('shows an explanation', () => {
      expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    });

    test('links to Settings', async () => {
      await pressButton('Open Settings');

      expect(services.systemDialogs.openedSettingsCount).toBe(1);
    });

    test('starts neither the preview nor a recording', () => {
      expect(screen.queryByTestId('shutter-button')).toBeNull();
      expect(services.camera.previewProps).toBeNull();
      expect(services.camera.recordingRequests).toEqual([]);
    });

    test('still imports a clip', async () => {
      services.videoPicker.enqueueClip(generateSampleTrack());

      await pressButton('Import a clip');
      await waitForSessionScreen();

      expect(screen.getByText('4 of 4 swings graded')).toBeOnTheScreen();
    });

    test('shows the camera after permission is granted in Settings', async () => {
      await setAppState(services, 'background');
      services.camera.permission = 'granted';

      await setAppState(services, 'active');

      expect(screen.getByRole('button', { name: 'Start recording' })).toBeEnabled();
    });

    test('does not prompt again on return to the foreground', async () => {
      const requestPermission = jest.spyOn(services.camera, 'requestPermission');

      await setAppState(services, 'active');

      expect(requestPermission).not.toHaveBeenCalled();
    });
  });
});

test('shows no denial between the camera prompt and the microphone prompt', async () => {
  services.camera.permission = 'microphone-denied';
  services.camera.requestPermission = () => new Promise(() => {});
  await openRecord(services);

  await setAppState(services, 'active');

  expect(screen.getByText('Opening the camera…')).toBeOnTheScreen();
});
