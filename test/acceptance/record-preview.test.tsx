import { useKeepAwake } from 'expo-keep-awake';
import { screen } from 'expo-router/testing-library';

import { createFakeServices, type FakeServices } from '@/test/fakes/fake-services';
import { openRecord, startRecording } from '@/test/support/record-actions';
import { advanceTime, pressButton } from '@/test/support/render-app';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

let services: FakeServices;

beforeEach(() => {
  services = createFakeServices();
});

describe('preview', () => {
  test('shows the outline guide', async () => {
    await openRecord(services);

    expect(screen.getByTestId('body-outline', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('shows the filming tips', async () => {
    await openRecord(services);

    expect(screen.getByTestId('record-screen')).toHaveTextContent(/Film from the side/);
  });

  test('keeps the screen awake', async () => {
    jest.mocked(useKeepAwake).mockClear();

    await openRecord(services);

    expect(useKeepAwake).toHaveBeenCalled();
  });

  test('switches to the front camera', async () => {
    await openRecord(services);

    await pressButton('Flip to the front camera');

    expect(services.camera.previewProps?.facing).toBe('front');
  });

  test('cannot switch cameras during a recording', async () => {
    await startRecording(services);

    expect(screen.queryByRole('button', { name: /Flip/ })).toBeNull();
  });

  test('can be restarted after the camera fails to start', async () => {
    services.camera.isAvailable = false;
    await openRecord(services);
    services.camera.isAvailable = true;

    await pressButton('Try again');

    expect(screen.getByRole('button', { name: 'Start recording' })).toBeEnabled();
  });
});

describe('full-body warning', () => {
  const queryWarning = () => screen.queryByText("Can't see your whole body");

  beforeEach(() => {
    services.camera.fullBodyCheck = 'no-full-body';
  });

  test('appears after 2 s without a full body', async () => {
    await openRecord(services);

    await advanceTime(1999);
    expect(queryWarning()).toBeNull();

    await advanceTime(1);
    expect(queryWarning()).toBeOnTheScreen();
  });

  test('appears during a recording', async () => {
    await startRecording(services);

    expect(queryWarning()).toBeOnTheScreen();
  });

  test.each(['full-body', 'unavailable'] as const)('clears when a check returns %s', async (result) => {
    await openRecord(services);
    await advanceTime(2000);
    expect(queryWarning()).toBeOnTheScreen();

    services.camera.fullBodyCheck = result;
    await advanceTime(500);

    expect(queryWarning()).toBeNull();
  });

  test('restarts its delay after one check with a full body', async () => {
    await openRecord(services);
    await advanceTime(1000);

    jest.spyOn(services.camera.controller, 'checkFullBody').mockResolvedValueOnce('full-body');
    await advanceTime(2500);

    expect(queryWarning()).toBeNull();
  });

  test('does not block recording while a check is pending', async () => {
    services.camera.controller.checkFullBody = () => new Promise(() => {});

    await startRecording(services);

    expect(screen.getByRole('button', { name: 'Stop recording' })).toBeEnabled();
  });
});

describe('orientation', () => {
  test('is unlocked before a recording', async () => {
    await openRecord(services);

    expect(services.screenOrientation.lock).toBe('none');
  });

  test('is locked during a recording', async () => {
    await startRecording(services);

    expect(services.screenOrientation.lock).toBe('current');
  });

  test.each(['Stop recording', 'Close'])('returns to portrait after %s', async (buttonName) => {
    await startRecording(services);

    await pressButton(buttonName);

    expect(services.screenOrientation.lock).toBe('portrait');
  });

  test('does not block recording when the lock is refused', async () => {
    services.screenOrientation.lockCurrentOrientation = () => Promise.reject(new Error('Injected failure'));

    await startRecording(services);

    expect(services.camera.recordingRequests).toHaveLength(1);
  });
});
