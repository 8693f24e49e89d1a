import { screen, within } from 'expo-router/testing-library';

import { generateSampleTrack, SAMPLE_PEAK_TIMES_MS } from '@/test/fixtures/sample-track';
import { removePlayer } from '@/test/fixtures/track-transforms';
import { pressButton } from '@/test/support/render-app';
import { renderImportedClip } from '@/test/support/render-session';
import { selectTab } from '@/test/support/select-tab';

const THIRD_PEAK_MS = SAMPLE_PEAK_TIMES_MS[2];
const track = removePlayer(generateSampleTrack(), {
  startMs: THIRD_PEAK_MS + 100,
  endMs: THIRD_PEAK_MS + 1500,
});

function readScore(containerTestId: string) {
  const ring = within(screen.getByTestId(containerTestId)).getByLabelText(/^Form score: \d+/);
  return Number(ring.props.accessibilityLabel.match(/\d+/)[0]);
}

describe('acceptance check 3: ungraded swing', () => {
  beforeEach(() => renderImportedClip(track));

  test('shows no score for the swing during which the player leaves the frame', async () => {
    await selectTab('Strokes');

    const card = within(screen.getByTestId('swing-card-3'));
    expect(card.getByText('Ungraded: tracking too weak')).toBeOnTheScreen();
    expect(card.queryByLabelText(/out of 100/)).toBeNull();
  });

  test('takes the median of the three graded swings', async () => {
    const medianScore = readScore('session-overview');
    await selectTab('Strokes');

    const scores = ['swing-card-1', 'swing-card-2', 'swing-card-4'].map(readScore);

    expect(medianScore).toBe(scores.sort((first, second) => first - second)[1]);
  });

  test('labels the swing as ungraded on the Video tab', async () => {
    await selectTab('Strokes');

    await pressButton(/^Swing 3/);

    expect(screen.getByTestId('current-swing')).toHaveTextContent(/Swing 3 · Ungraded/);
  });
});
