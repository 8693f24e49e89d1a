import { fireEvent, screen, within } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';

import { analyzeTrack } from '@/src/analysis/analyze-track';
import { getScoreColor } from '@/src/theme/score-colors';
import type { FakeServices } from '@/test/fakes/fake-services';
import { generatePlayerTrack } from '@/test/fixtures/player-track';
import { removePlayer } from '@/test/fixtures/track-transforms';
import { setAppState } from '@/test/support/record-actions';
import { advanceTime, pressButton, selectRadio } from '@/test/support/render-app';
import { selectTab } from '@/test/support/select-tab';
import {
  dragScrubber,
  getPositionMs,
  getVideoPlayer,
  renderLoadedVideo,
  tapScrubber,
} from '@/test/support/video-actions';

/** One swing at 2000 ms, and no player in the last 500 ms. */
const track = removePlayer(generatePlayerTrack({ durationMs: 4000, fps: 30 }), { startMs: 3500 });
const { swings, metrics } = analyzeTrack(track);

function adjustScrubber(actionName: string) {
  fireEvent(screen.getByLabelText('Video position'), 'accessibilityAction', { nativeEvent: { actionName } });
}

function getReadout() {
  return within(screen.getByTestId('frame-readout'));
}

let services: FakeServices;

beforeEach(async () => {
  services = await renderLoadedVideo(track);
});

describe('playback', () => {
  test.each([
    ['0.25×', '0:00.2'],
    ['0.5×', '0:00.4'],
    ['1×', '0:00.8'],
  ])('at %s reaches %s after 800 ms', async (rateLabel, expectedTime) => {
    await selectRadio(rateLabel);
    await pressButton('Play');

    await advanceTime(800);

    expect(screen.getByTestId('elapsed-time', { includeHiddenElements: true })).toHaveTextContent(
      expectedTime,
    );
  });

  test('pauses on a press of Pause', async () => {
    await pressButton('Play');

    await pressButton('Pause');

    expect(getVideoPlayer().playing).toBe(false);
  });

  test('pauses when the tab loses focus', async () => {
    await pressButton('Play');

    await selectTab('Overview');

    expect(getVideoPlayer().playing).toBe(false);
  });

  test('pauses when the app enters the background', async () => {
    await pressButton('Play');

    await setAppState(services, 'background');

    expect(getVideoPlayer().playing).toBe(false);
  });

  test('releases the player without an error when the session closes', async () => {
    const player = getVideoPlayer();
    await pressButton('Play');

    await pressButton('Back');
    await advanceTime(500);

    expect(player.isReleased).toBe(true);
  });

  test('mixes with the audio of other apps', () => {
    expect(getVideoPlayer().audioMixingMode).toBe('mixWithOthers');
  });
});

describe('scrubber', () => {
  test('colours a marker by its score', () => {
    const marker = screen.getByTestId('scrubber-marker', { includeHiddenElements: true });

    expect(marker).toHaveStyle({ backgroundColor: getScoreColor(swings[0].score) });
  });

  test('seeks to the position of a tap', async () => {
    await tapScrubber(0.25);

    expect(getPositionMs()).toBe(1000);
  });

  test('seeks to the peak on a tap near a marker', async () => {
    await tapScrubber(0.53);

    expect(getPositionMs()).toBe(swings[0].peakMs);
  });

  test.each(['END', 'CANCELLED'] as const)('leaves scrubbing mode when a drag reaches %s', async (state) => {
    await dragScrubber(0.5, State[state]);

    expect(getVideoPlayer().scrubbingModeOptions.scrubbingModeEnabled).toBe(false);
  });

  test.each([
    ['increment', '0:01.2 of 0:04.0'],
    ['decrement', '0:00.8 of 0:04.0'],
  ])('handles the %s accessibility action', async (actionName, text) => {
    await dragScrubber(0.25);

    adjustScrubber(actionName);

    expect(screen.getByLabelText('Video position')).toHaveAccessibilityValue({ text });
  });
});

describe('readout', () => {
  test('names the swing at the playback position', async () => {
    await dragScrubber(0.5);

    expect(screen.getByTestId('current-swing')).toHaveTextContent(/Swing 1.*Groundstroke/);
  });

  test('names no swing outside every swing window', () => {
    expect(screen.getByTestId('current-swing')).toHaveTextContent(/No swing here/);
  });

  test('shows the metrics of the displayed frame', async () => {
    const middleFrameIndex = track.frames.length / 2;

    await dragScrubber(0.5);

    expect(
      getReadout().getByLabelText(`Right elbow: ${Math.round(metrics.elbowR[middleFrameIndex])}°`),
    ).toBeOnTheScreen();
  });

  test('shows a dash for a missing metric', async () => {
    await dragScrubber(1);

    expect(getReadout().getByLabelText('Right elbow: not measured')).toHaveTextContent(/^–/);
  });
});
