import * as Haptics from 'expo-haptics';
import { screen } from 'expo-router/testing-library';

import { createFakeServices, type FakeServices } from '@/test/fakes/fake-services';
import { openRecord, readStoredSessions, setAppState, startRecording } from '@/test/support/record-actions';
import { advanceTime, pressButton, waitForSessionScreen } from '@/test/support/render-app';

jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), impactAsync: jest.fn() }));

let services: FakeServices;

beforeEach(() => {
  services = createFakeServices();
});

function setRecordedDuration(durationMs: number) {
  const { getVideoInfo } = services.frameSource;
  services.frameSource.getVideoInfo = async (videoUri) => ({ ...(await getVideoInfo(videoUri)), durationMs });
}

/** Adds `delayMs` to every timestamp of the 20 s recording. */
function delayFrames(delayMs: number) {
  const { openFrameReader } = services.frameSource;
  services.frameSource.openFrameReader = async (videoUri, options) => {
    const { readNextFrame, close } = await openFrameReader(videoUri, options);
    return {
      readNextFrame: () => readNextFrame().then((frame) => frame && { ...frame, tMs: frame.tMs + delayMs }),
      close,
    };
  };
}

describe('recording', () => {
  test('shows the elapsed time and the maximum', async () => {
    await startRecording(services);

    expect(screen.getByRole('timer')).toHaveTextContent('0:05 / 5:00');
  });

  test('is analysed after Stop', async () => {
    await startRecording(services);

    await pressButton('Stop recording');
    await waitForSessionScreen();

    expect(await readStoredSessions(services)).toMatchObject([{ source: 'recorded', gradedSwingCount: 4 }]);
  });

  test('plays a haptic on start and on stop', async () => {
    jest.mocked(Haptics.impactAsync).mockClear();
    await startRecording(services);

    await pressButton('Stop recording');

    expect(jest.mocked(Haptics.impactAsync).mock.calls).toEqual([['medium'], ['medium']]);
  });

  test('ends at 5 minutes and is accepted although its file is slightly longer', async () => {
    setRecordedDuration(300_120);
    delayFrames(280_120);
    await startRecording(services);

    for (let elapsedSeconds = 5; elapsedSeconds < 300; elapsedSeconds++) await advanceTime(1000);
    await waitForSessionScreen();

    expect(await readStoredSessions(services)).toMatchObject([{ status: 'ready', durationMs: 300_120 }]);
  });

  test('can be repeated when it is shorter than 1 second', async () => {
    setRecordedDuration(400);
    await startRecording(services);
    await pressButton('Stop recording');

    await pressButton('Record again');

    expect(screen.getByRole('button', { name: 'Start recording' })).toBeEnabled();
  });

  test('reports a camera failure and allows another attempt', async () => {
    jest.spyOn(services.camera.controller, 'recordVideo').mockRejectedValue(new Error('Injected failure'));

    await startRecording(services);

    expect(services.systemDialogs.messages).toMatchObject([{ title: "Couldn't record this video" }]);
    expect(screen.getByRole('button', { name: 'Start recording' })).toBeEnabled();
  });
});

describe('storage', () => {
  test('below 500 MB is reported before recording starts', async () => {
    services.fileStorage.getAvailableByteCount = async () => 499e6;

    await startRecording(services);

    expect(services.systemDialogs.messages).toMatchObject([{ title: 'Not enough storage to record' }]);
    expect(services.camera.recordingRequests).toEqual([]);
  });

  test('limits the file size, so that a recording cannot fill the disk', async () => {
    services.fileStorage.getAvailableByteCount = async () => 500e6;

    await startRecording(services);

    expect(services.camera.recordingRequests).toMatchObject([{ maxByteCount: 200e6 }]);
  });
});

describe('countdown', () => {
  async function startCountdown(countdownSeconds: number) {
    await openRecord(services);
    await pressButton('Countdown: off');
    if (countdownSeconds === 10) await pressButton('Countdown: 3 seconds');
    await pressButton('Start recording');
  }

  test.each([3, 10])('delays the recording by %d s', async (countdownSeconds) => {
    await startCountdown(countdownSeconds);

    await advanceTime(countdownSeconds * 1000 - 1);
    expect(services.camera.recordingRequests).toHaveLength(0);

    await advanceTime(1);
    expect(services.camera.recordingRequests).toHaveLength(1);
  });

  test('shows the remaining seconds', async () => {
    await startCountdown(10);

    await advanceTime(4000);

    expect(screen.getByTestId('countdown')).toHaveTextContent('6');
  });

  test('still allows rotation', async () => {
    await startCountdown(10);

    expect(services.screenOrientation.lock).toBe('none');
  });

  test.each([
    ['the shutter', () => pressButton('Cancel countdown')],
    ['Close', () => pressButton('Close')],
    ['backgrounding', () => setAppState(services, 'background')],
  ])('is cancelled by %s', async (_trigger, cancelCountdown) => {
    await startCountdown(3);

    await cancelCountdown();
    await advanceTime(5000);

    expect(screen.queryByTestId('countdown')).toBeNull();
    expect(services.camera.recordingRequests).toEqual([]);
  });
});
