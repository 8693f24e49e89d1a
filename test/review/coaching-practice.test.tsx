import { fireEvent, screen, within } from 'expo-router/testing-library';

import { analyzeTrack } from '@/src/analysis/analyze-track';
import type { Swing } from '@/src/analysis/types';
import { getSwingsKey } from '@/src/storage/storage-layout';
import { createFakeServices } from '@/test/fakes/fake-services';
import { generateSampleTrack } from '@/test/fixtures/sample-track';
import { createSwing } from '@/test/fixtures/swings';
import { advanceTime, renderApp } from '@/test/support/render-app';
import { renderAnalyzedClip, renderStoredSwings } from '@/test/support/render-session';
import { storeSession } from '@/test/support/store-session';
import { getPositionMs, loadVideo } from '@/test/support/video-actions';

/** Every component other than `turn` scores 65, which is neither a strength nor a focus item. */
function createSwingWithTurn(turn: number, index: number): Swing {
  return createSwing({ index, components: { turn, legDrive: 65, bodyLed: 65, handSpeed: 65 } });
}

function getSection(kind: string) {
  return within(screen.getByTestId(`coaching-${kind}`));
}

describe.each([
  ['focus', [40, 20, 30]],
  ['next-step', [60, 52, 55]],
])('a %s item', (kind, turnScores) => {
  beforeEach(() => renderStoredSwings(turnScores.map(createSwingWithTurn), '/coaching'));

  test('has one drill', () => {
    expect(getSection(kind).getByTestId('drill')).toHaveTextContent(/Shoulder to shoulder/);
  });

  test('links to the swing with the lowest score for its component', () => {
    expect(getSection(kind).getByRole('button')).toHaveTextContent(/Watch swing 2/);
  });
});

describe('a strength', () => {
  test('has no drill', async () => {
    await renderStoredSwings([createSwingWithTurn(90, 0)], '/coaching');

    expect(getSection('strength').queryByTestId('drill')).toBeNull();
  });

  test('links to the swing with the highest score for its component', async () => {
    await renderStoredSwings([80, 95, 75].map(createSwingWithTurn), '/coaching');

    expect(getSection('strength').getByRole('button')).toHaveTextContent(/Watch swing 2.*Shoulder turn 95/);
  });

  test.each<[string, Partial<Swing>]>([
    ['an excluded swing', { excluded: true }],
    ['an ungraded swing', { graded: false, score: null }],
    ['a swing whose type does not weight the component', { type: 'serve' }],
  ])('does not link to %s', async (_, overrides) => {
    await renderStoredSwings(
      [{ ...createSwingWithTurn(100, 0), ...overrides }, createSwingWithTurn(80, 1)],
      '/coaching',
    );

    expect(getSection('strength').getByRole('button')).toHaveTextContent(/Watch swing 2/);
  });
});

test('a link seeks the video to the peak of its swing', async () => {
  const track = generateSampleTrack();
  await renderAnalyzedClip(track, '/coaching');

  fireEvent.press(getSection('focus').getByRole('button', { name: /Leg drive/ }));
  await advanceTime(0);
  await loadVideo(track.durationMs);

  expect(getPositionMs()).toBe(analyzeTrack(track).swings[1].peakMs);
});

test('shows the drill without a link when the stored swings are corrupt', async () => {
  const services = createFakeServices();
  const { id, revision } = await storeSession(services, [createSwingWithTurn(20, 0)]);
  await services.keyValueStorage.setItem(getSwingsKey(id, revision), '{');

  await renderApp(services, `/session/${id}/coaching`);

  expect(getSection('focus').getByTestId('drill')).toBeOnTheScreen();
  expect(getSection('focus').queryByRole('button')).toBeNull();
});
