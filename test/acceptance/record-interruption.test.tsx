import { act, screen } from 'expo-router/testing-library';

import { createFakeAppLifecycle } from '@/test/fakes/fake-app-lifecycle';
import { createFakeServices, type FakeServices } from '@/test/fakes/fake-services';
import { deferConfirmation } from '@/test/support/pending-calls';
import { openRecord, readStoredSessions, setAppState, startRecording } from '@/test/support/record-actions';
import {
  advanceTime,
  navigateBack,
  pressButton,
  relaunchApp,
  waitForSessionScreen,
} from '@/test/support/render-app';
import { listStoredData } from '@/test/support/stored-data';

let services: FakeServices;

beforeEach(() => {
  services = createFakeServices();
});

async function expectReadySession() {
  await waitForSessionScreen();
  expect(await readStoredSessions(services)).toMatchObject([{ source: 'recorded', status: 'ready' }]);
}

test('analyses a recording that a phone call ends', async () => {
  await startRecording(services);

  services.camera.interruptRecording();
  await advanceTime(0);

  await expectReadySession();
});

test('analyses a recording during which the camera reports an error', async () => {
  await startRecording(services);

  await act(async () => services.camera.previewProps?.onError());

  await expectReadySession();
});

describe.each(['inactive', 'background'] as const)('a recording interrupted by appState=%s', (appState) => {
  beforeEach(async () => {
    await startRecording(services);
    await setAppState(services, appState);
  });

  test('is stored without being analysed', async () => {
    await advanceTime(10_000);

    expect(await readStoredSessions(services)).toMatchObject([{ status: 'analyzing' }]);
  });

  test('is analysed on return to the foreground', async () => {
    await setAppState(services, 'active');

    await expectReadySession();
  });

  test('can be analysed after a relaunch', async () => {
    await relaunchApp({ ...services, appLifecycle: createFakeAppLifecycle() });

    await pressButton(/Tap to finish analysing/);

    await expectReadySession();
  });
});

describe.each([
  ['Close', () => pressButton('Close')],
  ['back navigation', navigateBack],
])('%s', (_trigger, leaveScreen) => {
  test('needs no confirmation before a recording', async () => {
    await openRecord(services);

    await leaveScreen();

    expect(screen).toHavePathname('/');
    expect(services.systemDialogs.confirmations).toEqual([]);
  });

  test('continues the recording when the player declines to discard it', async () => {
    services.systemDialogs.confirmationAnswer = false;
    await startRecording(services);

    await leaveScreen();

    expect(services.systemDialogs.confirmations).toMatchObject([{ title: 'Discard this recording?' }]);
    expect(screen.getByRole('button', { name: 'Stop recording' })).toBeEnabled();
  });

  test('deletes the recording when the player confirms', async () => {
    await startRecording(services);

    await leaveScreen();

    expect(screen).toHavePathname('/');
    expect(listStoredData(services)).toEqual([]);
  });
});

test('keeps a recording that ends while the confirmation is open', async () => {
  const confirmDiscard = deferConfirmation(services);
  await startRecording(services);
  await pressButton('Close');
  services.camera.interruptRecording();
  await advanceTime(0);

  confirmDiscard();

  await expectReadySession();
});

test('asks before Cancel deletes a recording that is still being prepared', async () => {
  services.systemDialogs.confirmationAnswer = false;
  services.frameSource.getVideoInfo = () => new Promise(() => {});
  await startRecording(services);
  await pressButton('Stop recording');

  await pressButton('Cancel');

  expect(services.systemDialogs.confirmations).toHaveLength(1);
  expect(screen.getByText('Preparing your video…')).toBeOnTheScreen();
});
