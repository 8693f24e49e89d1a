import { screen, within } from 'expo-router/testing-library';
import Svg from 'react-native-svg';

import { analyzeTrack } from '@/src/analysis/analyze-track';
import { SCORING_CURVES } from '@/src/analysis/scoring/curves';
import { getSamplePath } from '@/src/storage/storage-layout';
import { createFakeServices } from '@/test/fakes/fake-services';
import { generatePlayerTrack } from '@/test/fixtures/player-track';
import { createSwing, createUngradedSwing } from '@/test/fixtures/swings';
import { trimTrack } from '@/test/fixtures/track-timing';
import { removeJoints, removePlayer } from '@/test/fixtures/track-transforms';
import { pressButton, renderApp } from '@/test/support/render-app';
import { renderAnalyzedClip, renderStoredSwings } from '@/test/support/render-session';
import { storeSession } from '@/test/support/store-session';
import { getPositionMs, loadVideo } from '@/test/support/video-actions';

const EXPAND_BUTTON = 'Why this score, swing 1';
const track = generatePlayerTrack();
const { peakMs } = analyzeTrack(track).swings[0];

function listMeasurements() {
  return screen.queryAllByTestId('swing-measurement').map(({ props }) => props.accessibilityLabel);
}

describe('measurements', () => {
  test('shows each measurement of a groundstroke beside its standard', async () => {
    await renderStoredSwings([createSwing()], '/strokes');

    await pressButton(EXPAND_BUTTON);

    expect(listMeasurements()).toEqual([
      `Shoulder turn 120°, full marks at ${SCORING_CURVES.turnDeg.fullScoreAt}°`,
      `Knee bend 140°, full marks at ${SCORING_CURVES.minKneeDeg.fullScoreAt}°`,
      `Leg push 18°, full marks at ${SCORING_CURVES.kneeExtensionDeg.fullScoreAt}°`,
      `Body-led swing 47%, full marks at ${SCORING_CURVES.trunkShare.fullScoreAt * 100}%`,
      `Hand speed 7.5, full marks at ${SCORING_CURVES.peakSpeedTorsoPerSec.fullScoreAt}`,
    ]);
  });

  test('shows tilt and reach instead of turn for a serve', async () => {
    const measurements = { kneeExtensionDeg: 25, trunkShare: 0.3, trophyTiltDeg: 22, reachTorso: 0.654 };
    await renderStoredSwings([createSwing({ type: 'serve', measurements })], '/strokes');

    await pressButton(EXPAND_BUTTON);

    expect(listMeasurements()).toEqual([
      `Knee bend 140°, full marks at ${SCORING_CURVES.minKneeDeg.fullScoreAt}°`,
      `Leg push 25°, full marks at ${SCORING_CURVES.kneeExtensionDeg.fullScoreAt}°`,
      `Body-led swing 30%, full marks at ${SCORING_CURVES.trunkShare.fullScoreAt * 100}%`,
      `Hand speed 7.5, full marks at ${SCORING_CURVES.peakSpeedTorsoPerSec.fullScoreAt}`,
      `Trophy tilt 22°, full marks at ${SCORING_CURVES.trophyTiltDeg.fullScoreAt}°`,
      `Reach 0.65, full marks at ${SCORING_CURVES.reachTorso.fullScoreAt}`,
    ]);
  });

  test('collapses on a second press', async () => {
    await renderStoredSwings([createSwing()], '/strokes');
    await pressButton(EXPAND_BUTTON);

    await pressButton(EXPAND_BUTTON);

    expect(screen.getByRole('button', { name: EXPAND_BUTTON })).toBeCollapsed();
    expect(listMeasurements()).toEqual([]);
  });

  test('keeps the measurements when the sample file is missing', async () => {
    await renderStoredSwings([createSwing()], '/strokes');

    await pressButton(EXPAND_BUTTON);

    expect(screen.getByText(/^We couldn't load your positions/)).toBeOnTheScreen();
    expect(screen.getAllByText(/^full marks at/)).toHaveLength(5);
  });
});

describe('skeletons', () => {
  test('reads the samples only after a card expands', async () => {
    const services = createFakeServices();
    const readBytes = jest.spyOn(services.fileStorage, 'readBytes');
    const session = await storeSession(services, [createSwing()]);
    await renderApp(services, `/session/${session.id}/strokes`);
    expect(readBytes).not.toHaveBeenCalled();

    await pressButton(EXPAND_BUTTON);

    expect(readBytes).toHaveBeenCalledWith(getSamplePath(session.id));
  });

  test('draws three skeletons at one scale', async () => {
    await renderAnalyzedClip(track, '/strokes');

    await pressButton(EXPAND_BUTTON);

    const viewBoxSizes = screen
      .getAllByRole('button', { name: /^(Backswing|Peak|Finish), / })
      .map((tile) => tile.findByType(Svg).props.viewBox.split(' ').slice(2));
    expect(viewBoxSizes).toEqual(Array(3).fill(viewBoxSizes[0]));
  });

  test.each([
    ['Backswing, swing 1', -400],
    ['Peak, swing 1', 0],
    ['Finish, swing 1', 400],
    [/^Swing 1/, 0],
  ])('the button %s seeks to %d ms from the peak', async (buttonName, offsetMs) => {
    await renderAnalyzedClip(track, '/strokes');
    await pressButton(EXPAND_BUTTON);

    await pressButton(buttonName);
    await loadVideo(track.durationMs);

    expect(getPositionMs()).toBe(peakMs + offsetMs);
  });

  test('nests no button inside another', async () => {
    await renderAnalyzedClip(track, '/strokes');

    await pressButton(EXPAND_BUTTON);

    const buttons = within(screen.getByTestId('swing-card-1')).getAllByRole('button');
    const nestedButtons = buttons.flatMap((button) =>
      within(button)
        .queryAllByRole('button')
        .filter((match) => match !== button),
    );
    expect(buttons).toHaveLength(6);
    expect(nestedButtons).toHaveLength(0);
  });
});

describe('an ungraded swing', () => {
  test('names the body part that was out of view', async () => {
    await renderAnalyzedClip(removeJoints(track, ['leftAnkle', 'rightAnkle']), '/strokes');

    expect(screen.getByText("We couldn't see your legs for enough of this swing.")).toBeOnTheScreen();
  });

  test.each([
    ['start', { startMs: peakMs - 300 }],
    ['end', { endMs: peakMs + 150 }],
  ])('states that the clip cuts off its %s', async (edge, range) => {
    await renderAnalyzedClip(trimTrack(track, range), '/strokes');

    expect(screen.getByText(new RegExp(`^The clip cuts off the ${edge} of this swing`))).toBeOnTheScreen();
  });

  test('marks the phase in which the player was not tracked', async () => {
    await renderAnalyzedClip(removePlayer(track, { startMs: peakMs + 100 }), '/strokes');

    await pressButton('What we saw, swing 1');

    expect(screen.getByRole('button', { name: 'Finish not seen, swing 1' })).toBeOnTheScreen();
  });

  test('shows no measurement', async () => {
    await renderStoredSwings([createUngradedSwing()], '/strokes');

    await pressButton('What we saw, swing 1');

    expect(listMeasurements()).toEqual([]);
  });
});
