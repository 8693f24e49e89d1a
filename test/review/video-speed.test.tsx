import { screen } from 'expo-router/testing-library';

import { analyzeTrack } from '@/src/analysis/analyze-track';
import { describeScore } from '@/src/format/numbers';
import { ServiceError } from '@/src/services/service-error';
import type { FakeServices } from '@/test/fakes/fake-services';
import { generatePlayerTrack } from '@/test/fixtures/player-track';
import { slowTrack } from '@/test/fixtures/track-timing';
import { pressButton, relaunchApp } from '@/test/support/render-app';
import { renderAnalyzedClip } from '@/test/support/render-session';
import { selectTab } from '@/test/support/select-tab';
import { pressCorrectionButton, selectVideoSpeedFromMenu } from '@/test/support/correction-actions';

let services: FakeServices;

async function relaunchAndOpenSession() {
  await relaunchApp(services);
  await pressButton('Open latest session');
}

describe('2× slow motion with slowMotionSuspected=false', () => {
  const realTimeTrack = generatePlayerTrack({ fps: 60 });
  const expectedScoreLabel = describeScore('Form score', analyzeTrack(realTimeTrack).swings[0].score);

  beforeEach(async () => {
    ({ services } = await renderAnalyzedClip(slowTrack(realTimeTrack, 2)));
  });

  test('Overview omits the speed while it is normal', () => {
    expect(screen.getByTestId('session-overview')).not.toHaveTextContent(/Video speed/);
  });

  test('the true speed gives the score of the real-time clip', async () => {
    expect(screen.queryByLabelText(expectedScoreLabel)).toBeNull();

    await selectVideoSpeedFromMenu('2× slow motion');

    expect(screen.getByLabelText(expectedScoreLabel)).toBeOnTheScreen();
  });

  test('the sheet closes after the re-grade', async () => {
    await selectVideoSpeedFromMenu('2× slow motion');

    expect(screen.queryByTestId('video-speed-sheet')).toBeNull();
  });

  test('the re-grade runs no pose estimation', async () => {
    const estimatePose = jest.spyOn(services.poseEstimator, 'estimate');

    await selectVideoSpeedFromMenu('2× slow motion');

    expect(screen.getByLabelText(expectedScoreLabel)).toBeOnTheScreen();
    expect(estimatePose).not.toHaveBeenCalled();
  });

  test('the speed on Overview opens the sheet with that speed selected', async () => {
    await selectVideoSpeedFromMenu('2× slow motion');

    await pressButton('Video speed');

    expect(screen.getByRole('radio', { name: '2× slow motion' })).toBeChecked();
  });

  test('the speed and its score persist across a relaunch', async () => {
    await selectVideoSpeedFromMenu('2× slow motion');

    await relaunchAndOpenSession();

    expect(screen.getByText('2× slow motion')).toBeOnTheScreen();
    expect(screen.getByLabelText(expectedScoreLabel)).toBeOnTheScreen();
  });

  test('full storage is reported, and the previous speed stays selected', async () => {
    jest
      .spyOn(services.fileStorage, 'writeBytes')
      .mockRejectedValueOnce(new ServiceError('storage-full', 'Injected failure'));

    await selectVideoSpeedFromMenu('2× slow motion');

    expect(services.systemDialogs.messages).toMatchObject([
      { message: expect.stringContaining('out of storage') },
    ]);
    expect(screen.getByRole('radio', { name: 'Normal' })).toBeChecked();
  });
});

describe('an excluded swing and a video speed together', () => {
  const realTimeTrack = generatePlayerTrack({
    strokes: [{ peakMs: 2000, minKneeDeg: 160 }, { peakMs: 6000 }],
  });
  const expectedScoreLabel = describeScore('Form score', analyzeTrack(realTimeTrack).swings[1].score);

  async function excludeFirstSwing() {
    await selectTab('Strokes');
    await pressCorrectionButton('Not a swing, swing 1');
    await selectTab('Overview');
  }

  beforeEach(async () => {
    ({ services } = await renderAnalyzedClip(slowTrack(realTimeTrack, 2)));
  });

  test('the exclusion persists across a relaunch and the re-grade for the speed', async () => {
    await excludeFirstSwing();
    await relaunchAndOpenSession();

    await selectVideoSpeedFromMenu('2× slow motion');

    expect(screen.getByLabelText(expectedScoreLabel)).toBeOnTheScreen();
  });

  test('the speed persists across a relaunch and the re-grade for the exclusion', async () => {
    await selectVideoSpeedFromMenu('2× slow motion');
    await relaunchAndOpenSession();

    await excludeFirstSwing();

    expect(screen.getByLabelText(expectedScoreLabel)).toBeOnTheScreen();
  });
});

test.each(['Overview', 'Strokes'])('"No swings found" on %s offers the video speed', async (tabName) => {
  await renderAnalyzedClip(generatePlayerTrack({ strokes: [] }));
  await selectTab(tabName);

  await pressButton('Video speed');

  expect(screen.getByTestId('video-speed-sheet')).toBeOnTheScreen();
});
