import { screen, within } from 'expo-router/testing-library';

import { generatePlayerTrack } from '@/test/fixtures/player-track';
import { slowTrack, trimTrack } from '@/test/fixtures/track-timing';
import { advanceTime, pressButton, selectRadio } from '@/test/support/render-app';
import {
  getPositionsMs,
  renderCorrectedSwingComparison,
  renderSwingComparison,
} from '@/test/support/swing-comparison-actions';
import { dragScrubber, getVideoPlayers } from '@/test/support/video-actions';
import { selectVideoSpeed } from '@/test/support/correction-actions';

/** One swing at 2000 ms. */
const track = generatePlayerTrack();

describe('with peaks at 2000 and 3000 ms', () => {
  beforeEach(() => renderSwingComparison(track, generatePlayerTrack({ strokes: [{ peakMs: 3000 }] })));

  test('the scrubber seeks both videos', async () => {
    await dragScrubber(0.25);

    expect(getPositionsMs()).toEqual([1600, 2600]);
  });

  test('a frame step moves both videos', async () => {
    await pressButton('Next frame');

    expect(getPositionsMs()).toEqual([2033, 3033]);
  });

  test('both videos play from the backswing at the selected rate', async () => {
    await selectRadio('0.5×');
    await pressButton('Play');

    await advanceTime(600);

    expect(getPositionsMs()).toEqual([1600, 2600]);
  });

  test('both videos stop at the end of the swing', async () => {
    await pressButton('Play');

    await advanceTime(1500);

    expect(getPositionsMs()).toEqual([2500, 3500]);
  });

  test.each([
    { playerIndex: 0, stallMs: 40 },
    { playerIndex: 1, stallMs: 40 },
    { playerIndex: 1, stallMs: 400 },
  ])(
    'the videos realign after player $playerIndex buffers for $stallMs ms',
    async ({ playerIndex, stallMs }) => {
      const player = getVideoPlayers()[playerIndex];
      await pressButton('Play');

      player.setStatus('loading');
      await advanceTime(stallMs);
      player.setStatus('readyToPlay');
      await advanceTime(400);

      const [beforeMs, afterMs] = getPositionsMs();
      expect(Math.abs(afterMs - beforeMs - 1000)).toBeLessThanOrEqual(8);
      expect(getVideoPlayers().map(({ playing }) => playing)).toEqual([true, true]);
    },
  );
});

describe('a video that starts 400 ms before its peak', () => {
  beforeEach(async () => {
    await renderSwingComparison(track, trimTrack(track, { startMs: 1600 }));
    await pressButton('Play');
  });

  test('stays on its first frame until the other video is 400 ms before its peak', async () => {
    await advanceTime(200);

    expect(getPositionsMs()).toEqual([1500, 0]);
  });

  test('reaches its peak with the other video', async () => {
    await advanceTime(700);

    await pressButton('Pause');

    expect(getPositionsMs()).toEqual([2000, 400]);
  });
});

test('a video that ends inside its swing stays on its last frame', async () => {
  await renderSwingComparison(track, trimTrack(track, { endMs: 2310 }));
  await pressButton('Play');

  await advanceTime(1150);

  expect(getPositionsMs()).toEqual([2450, 2300]);
});

describe('an 8× slow-motion video', () => {
  beforeEach(() =>
    renderCorrectedSwingComparison(track, slowTrack(generatePlayerTrack({ fps: 120 }), 8), () =>
      selectVideoSpeed('8× slow motion'),
    ),
  );

  test('advances 8 times as far as a real-time video', async () => {
    await pressButton('Play');
    const startPositionsMs = getPositionsMs();

    await advanceTime(400);

    expect(getPositionsMs()).toEqual([startPositionsMs[0] + 100, startPositionsMs[1] + 800]);
  });

  test('limits the rates to those that need a player rate of at most 2', () => {
    const labels = within(screen.getByLabelText('Playback speed')).getAllByText(/×/);

    expect(labels.map(({ props }) => props.children)).toEqual(['0.125×', '0.25×']);
  });
});
