import * as Haptics from 'expo-haptics';
import { fireEvent, screen } from 'expo-router/testing-library';

import { generatePlayerTrack } from '@/test/fixtures/player-track';
import { trimTrack } from '@/test/fixtures/track-timing';
import { pressCorrectionButton } from '@/test/support/correction-actions';
import { advanceTime, pressButton } from '@/test/support/render-app';
import { selectTab } from '@/test/support/select-tab';
import {
  createJointMatcher,
  dragScrubber,
  getLinePoints,
  getPositionMs,
  getVideoPlayer,
  renderLoadedVideo,
} from '@/test/support/video-actions';

jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), selectionAsync: jest.fn() }));

const threeSwingTrack = generatePlayerTrack({
  durationMs: 10_000,
  strokes: [{ peakMs: 2000 }, { peakMs: 5000 }, { peakMs: 8000 }],
});

async function toggleLoop() {
  fireEvent.press(screen.getByRole('switch', { name: 'Loop this swing' }));
  await advanceTime(0);
}

function expectPlayingBetween(startMs: number, endMs: number) {
  expect(getVideoPlayer().playing).toBe(true);
  expect(getPositionMs()).toBeGreaterThanOrEqual(startMs);
  expect(getPositionMs()).toBeLessThanOrEqual(endMs);
}

describe('frame step', () => {
  beforeEach(async () => {
    await renderLoadedVideo(threeSwingTrack);
    jest.mocked(Haptics.selectionAsync).mockClear();
  });

  test.each([
    ['Next frame', 2033],
    ['Previous frame', 1967],
  ])('%s moves from 2000 ms to %i ms', async (name, expectedMs) => {
    await dragScrubber(0.2);

    await pressButton(name);

    expect(getPositionMs()).toBe(expectedMs);
  });

  test('pauses playback', async () => {
    await pressButton('Play');

    await pressButton('Next frame');

    expect(getVideoPlayer().playing).toBe(false);
  });

  test('triggers a selection haptic', async () => {
    await pressButton('Next frame');

    expect(Haptics.selectionAsync).toHaveBeenCalledTimes(1);
  });

  test('has no effect before the first frame', async () => {
    await pressButton('Previous frame');

    expect(getPositionMs()).toBe(0);
    expect(Haptics.selectionAsync).not.toHaveBeenCalled();
  });
});

describe('swing step', () => {
  beforeEach(() => renderLoadedVideo(threeSwingTrack));

  test.each([
    ['Next swing', 8000],
    ['Previous swing', 2000],
  ])('%s moves from the peak of swing 2 to the peak at %i ms', async (name, expectedMs) => {
    await dragScrubber(0.5);

    await pressButton(name);

    expect(getPositionMs()).toBe(expectedMs);
  });

  test('is disabled after the last swing', async () => {
    await dragScrubber(0.9);

    expect(screen.getByRole('button', { name: 'Next swing' })).toBeDisabled();
  });

  test('skips an excluded swing', async () => {
    await selectTab('Strokes');
    await pressCorrectionButton('Not a swing, swing 1');
    await selectTab('Video');

    await pressButton('Next swing');

    expect(getPositionMs()).toBe(5000);
  });
});

describe('loop', () => {
  beforeEach(async () => {
    await renderLoadedVideo(threeSwingTrack);
    await toggleLoop();
  });

  test('repeats the nearest swing', async () => {
    await advanceTime(3000);

    expectPlayingBetween(1300, 2500);
  });

  test('continues on the next swing', async () => {
    await pressButton('Next swing');
    await advanceTime(1800);

    expectPlayingBetween(4300, 5500);
  });

  test('follows a seek to another swing', async () => {
    await dragScrubber(0.8);
    await pressButton('Play');
    await advanceTime(1000);

    expectPlayingBetween(7300, 8500);
  });

  test('plays past the swing after it is turned off', async () => {
    await toggleLoop();
    await advanceTime(1500);

    expect(getPositionMs()).toBe(2800);
  });

  test('stays paused after the tab loses focus', async () => {
    await selectTab('Overview');
    await advanceTime(1500);

    expect(getVideoPlayer().playing).toBe(false);
  });
});

test('loops a swing that ends with the video', async () => {
  await renderLoadedVideo(trimTrack(threeSwingTrack, { endMs: 2401 }));

  await toggleLoop();
  await advanceTime(2800);

  expectPlayingBetween(1300, 2400);
});

describe('wrist path', () => {
  beforeEach(() => renderLoadedVideo(threeSwingTrack));

  test('runs from the start to the end of the current swing', async () => {
    const expectedPoints = [1300, 2500].map((timeMs) =>
      createJointMatcher(threeSwingTrack, 'rightWrist', timeMs),
    );

    await pressButton('Next swing');

    const points = getLinePoints(screen.getByTestId('wrist-path'));
    expect([points[0], points.at(-1)]).toEqual(expectedPoints);
  });

  test('is absent between swings', async () => {
    await dragScrubber(0.35);

    expect(getLinePoints(screen.getByTestId('wrist-path'))).toEqual([]);
  });
});
