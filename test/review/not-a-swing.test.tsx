import { screen, within } from 'expo-router/testing-library';

import { analyzeTrack } from '@/src/analysis/analyze-track';
import { describeScore } from '@/src/format/numbers';
import type { Session } from '@/src/storage/session-schema';
import type { FakeServices } from '@/test/fakes/fake-services';
import { generatePlayerTrack } from '@/test/fixtures/player-track';
import { pressCorrectionButton } from '@/test/support/correction-actions';
import { navigateBack, pressButton, relaunchApp } from '@/test/support/render-app';
import { renderAnalyzedClip } from '@/test/support/render-session';
import { selectTab } from '@/test/support/select-tab';

const track = generatePlayerTrack({
  durationMs: 8000,
  strokes: [
    { peakMs: 2000, minKneeDeg: 120 },
    { peakMs: 6000, minKneeDeg: 156 },
  ],
});
const { swings, summary } = analyzeTrack(track);

let services: FakeServices;
let session: Session;

beforeEach(async () => {
  ({ services, session } = await renderAnalyzedClip(track, '/strokes'));
});

async function expectMedianScore(score: number | null) {
  await selectTab('Overview');
  const overview = within(screen.getByTestId('session-overview'));
  expect(overview.getByLabelText(describeScore('Form score', score))).toBeOnTheScreen();
}

describe('an excluded swing', () => {
  beforeEach(() => pressCorrectionButton('Not a swing, swing 1'));

  test('is omitted from the median', async () => {
    await expectMedianScore(swings[1].score);
  });

  test('is omitted from the coaching', async () => {
    await selectTab('Coaching');

    expect(within(screen.getByTestId('coaching-focus')).getByText('Leg drive')).toBeOnTheScreen();
    expect(screen.queryByText('Watch swing 1')).toBeNull();
  });

  test('is omitted from the trend', async () => {
    await navigateBack();

    expect(screen.getByLabelText(new RegExp(`oldest first: ${swings[1].score} on `))).toBeOnTheScreen();
  });

  test('is included again after Undo', async () => {
    await pressCorrectionButton('Undo, swing 1');

    expect(screen.getByTestId('swing-card-1')).toBeOnTheScreen();
    await expectMedianScore(summary.medianScore);
  });

  test('stays excluded after a relaunch', async () => {
    await relaunchApp(services, `/session/${session.id}/strokes`);

    expect(screen.getByTestId('excluded-swing-1')).toBeOnTheScreen();
    await expectMedianScore(swings[1].score);
  });

  test('can be restored after a relaunch', async () => {
    await relaunchApp(services, `/session/${session.id}/strokes`);

    await pressCorrectionButton('Undo, swing 1');

    await expectMedianScore(summary.medianScore);
  });
});

describe('a session whose swings are all excluded', () => {
  beforeEach(async () => {
    await pressCorrectionButton('Not a swing, swing 1');
    await pressCorrectionButton('Not a swing, swing 2');
  });

  test('offers Undo for each swing', () => {
    expect(screen.getAllByRole('button', { name: /^Undo/ })).toHaveLength(2);
  });

  test('links from Coaching to Strokes', async () => {
    await selectTab('Coaching');

    await pressButton('Open Strokes');

    expect(screen.getByRole('tab', { name: 'Strokes' })).toBeSelected();
  });
});

describe('saving', () => {
  test('disables the button while the write is pending', async () => {
    jest.spyOn(services.keyValueStorage, 'setItem').mockReturnValue(new Promise(() => {}));

    await pressCorrectionButton('Not a swing, swing 1');

    expect(screen.getByRole('button', { name: 'Not a swing, swing 1' })).toBeDisabled();
  });

  test('reports a failed exclusion and allows a retry', async () => {
    jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValue(new Error('Write failed'));

    await pressCorrectionButton('Not a swing, swing 1');

    expect(services.systemDialogs.messages).toMatchObject([{ title: "Couldn't save that change" }]);
    expect(screen.getByRole('button', { name: 'Not a swing, swing 1' })).toBeEnabled();
  });

  test('reports a failed Undo and allows a retry', async () => {
    await pressCorrectionButton('Not a swing, swing 1');
    jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValue(new Error('Write failed'));

    await pressCorrectionButton('Undo, swing 1');

    expect(services.systemDialogs.messages).toMatchObject([{ title: "Couldn't save that change" }]);
    expect(screen.getByRole('button', { name: 'Undo, swing 1' })).toBeEnabled();
  });
});
