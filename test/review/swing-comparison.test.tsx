import { act, fireEvent, screen, within } from 'expo-router/testing-library';

import { generatePlayerTrack } from '@/test/fixtures/player-track';
import { slowTrack } from '@/test/fixtures/track-timing';
import { pressCorrectionButton } from '@/test/support/correction-actions';
import { advanceTime, pressButton, selectRadio } from '@/test/support/render-app';
import { selectTab } from '@/test/support/select-tab';
import {
  getPositionsMs,
  renderComparison,
  renderCorrectedSwingComparison,
  renderSwingComparison,
} from '@/test/support/swing-comparison-actions';
import { createJointMatcher, getLinePoints, getVideoPlayers, loadVideo } from '@/test/support/video-actions';

/** One swing at 2000 ms. */
const before = generatePlayerTrack();
/** The second swing is the best. */
const after = generatePlayerTrack({
  strokes: [
    { peakMs: 1500, minKneeDeg: 160 },
    { peakMs: 5000, minKneeDeg: 120 },
  ],
});

describe('two loaded swings', () => {
  beforeEach(() => renderSwingComparison(before, after));

  test("opens on the peak of each session's best swing", () => {
    expect(getPositionsMs()).toEqual([2000, 5000]);
  });

  test.each([
    { side: 'before', track: before, peakMs: 2000 },
    { side: 'after', track: after, peakMs: 5000 },
  ])('draws the skeleton of the $side video', ({ side, track, peakMs }) => {
    const overlay = within(screen.getByTestId(`swing-${side}`)).getByTestId('skeleton-overlay');

    expect(getLinePoints(overlay)).toContainEqual(createJointMatcher(track, 'rightKnee', peakMs));
  });

  test('aligns a selected swing at its peak', async () => {
    await pressButton('Play');
    await pressButton(/^After swing/);

    await selectRadio(/Swing 1/);

    expect(getPositionsMs()).toEqual([2000, 1500]);
  });

  test('mirrors only the after video, with its skeleton', () => {
    fireEvent.press(screen.getByRole('switch', { name: /^Mirror the/ }));

    const [beforeLayers, afterLayers] = screen.getAllByTestId('video-layers');
    expect(afterLayers).toHaveStyle({ transform: [{ scaleX: -1 }] });
    expect(beforeLayers).not.toHaveStyle({ transform: [{ scaleX: -1 }] });
  });

  test('swaps the videos with the sessions', async () => {
    await pressButton('Swap sessions');
    await loadVideo(after.durationMs, before.durationMs);

    expect(getPositionsMs()).toEqual([5000, 2000]);
  });

  test('mutes both players', () => {
    expect(getVideoPlayers().map(({ muted }) => muted)).toEqual([true, true]);
  });

  test('shows no speed and no pixel value', () => {
    expect(screen.getByTestId('compare-screen')).not.toHaveTextContent(/speed|px|torsos\/s/i);
  });

  test('pauses both players when the tab loses focus', async () => {
    await pressButton('Play');

    await selectTab('Library');
    await advanceTime(100);

    expect(getVideoPlayers().map(({ playing }) => playing)).toEqual([false, false]);
  });

  test('releases both players on a return to Numbers', async () => {
    const players = getVideoPlayers();
    await pressButton('Play');

    await selectRadio('Numbers');
    await advanceTime(100);

    expect(players.map(({ isReleased }) => isReleased)).toEqual([true, true]);
  });

  test('names the session whose player fails', async () => {
    await act(async () => getVideoPlayers()[1].setStatus('error'));

    expect(screen.getByText("Couldn't play “Session 2”")).toBeOnTheScreen();
  });

  test('reopens at the peaks after a retry', async () => {
    await act(async () => getVideoPlayers()[0].setStatus('error'));

    await pressButton('Try again');
    await loadVideo(before.durationMs, after.durationMs);

    expect(getPositionsMs()).toEqual([2000, 5000]);
  });
});

test('does not select an excluded best swing', async () => {
  await renderCorrectedSwingComparison(before, after, async () => {
    await selectTab('Strokes');
    await pressCorrectionButton('Not a swing, swing 2');
  });

  expect(getPositionsMs()).toEqual([2000, 1500]);
});

test('reports unreadable samples', async () => {
  const services = await renderComparison(before, after);
  services.fileStorage.files.clear();

  await selectRadio('Swings');

  expect(screen.getByText("Couldn't load the swings in “Session 1”")).toBeOnTheScreen();
});

test('names a session without swings', async () => {
  await renderComparison(before, generatePlayerTrack({ strokes: [] }));

  await selectRadio('Swings');

  expect(screen.getByText('No swings in “Session 2”')).toBeOnTheScreen();
});

test('asks for the speed of suspected slow motion', async () => {
  await renderComparison(before, slowTrack(generatePlayerTrack({ fps: 120 }), 8));

  await selectRadio('Swings');

  expect(screen.getByText('Is “Session 2” in slow motion?')).toBeOnTheScreen();
});
