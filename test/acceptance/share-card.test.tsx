import { screen, within } from 'expo-router/testing-library';

import type { Swing } from '@/src/analysis/types';
import { ServiceError } from '@/src/services/service-error';
import { createFakeServices, type FakeServices } from '@/test/fakes/fake-services';
import { createSwing, createUngradedSwing } from '@/test/fixtures/swings';
import { pressButton, renderApp } from '@/test/support/render-app';
import { storeSession } from '@/test/support/store-session';

let services: FakeServices;

beforeEach(() => {
  services = createFakeServices();
});

async function openShareCard(swings: Swing[]) {
  const { id } = await storeSession(services, swings, { createdAt: '2027-01-08T12:00:00.000Z' });
  await renderApp(services, `/session/${id}`);
  await pressButton('Session menu');
  await pressButton('Share card');
}

describe('acceptance check 8: share card', () => {
  test('opens the share sheet with the view that shows the median score and key numbers', async () => {
    const keyNumbers = { peakSpeedTorsoPerSec: 7.5, turnDeg: 120, minKneeDeg: 140, finishDeg: 95 };
    await openShareCard([60, 74, 90].map((score, index) => createSwing({ index, score, keyNumbers })));

    await pressButton('Share');

    expect(services.shareSheet.sharedTestIds).toEqual(['share-card']);
    const card = within(screen.getByTestId('share-card'));
    for (const text of ['8 Jan 2027', '74', '7.5', '120°', '140°', '95°']) {
      expect(card.getByText(text)).toBeOnTheScreen();
    }
  });
});

describe('card content', () => {
  test('shows the top strength and the top focus', async () => {
    await openShareCard([
      createSwing({ components: { turn: 75, legDrive: 20, bodyLed: 92, handSpeed: 40 } }),
    ]);

    const [strength, focus] = screen.getAllByTestId('card-highlight');
    expect(strength).toHaveTextContent(/Body-led swingTop strength/);
    expect(focus).toHaveTextContent(/Leg driveTop focus/);
  });

  test('shows the highest component when there is no strength', async () => {
    await openShareCard([
      createSwing({ components: { turn: 65, legDrive: 20, bodyLed: 55, handSpeed: 40 } }),
    ]);

    expect(screen.getByTestId('share-card')).toHaveTextContent(/Shoulder turnBest so far/);
  });

  test('shows the lowest component when there is no focus', async () => {
    await openShareCard([
      createSwing({ components: { turn: 85, legDrive: 80, bodyLed: 75, handSpeed: 60 } }),
    ]);

    expect(screen.getByTestId('share-card')).toHaveTextContent(/Hand speedNext step/);
  });

  test('shows filming advice when there is no score', async () => {
    await openShareCard([createUngradedSwing()]);

    expect(screen.getByTestId('share-card')).toHaveTextContent(/No score yet.*Film from the side/);
  });

  test('ignores the system font scale', async () => {
    await openShareCard([createSwing()]);

    const texts = within(screen.getByTestId('share-card')).getAllByText(/./, { includeHiddenElements: true });
    expect(new Set(texts.map(({ props }) => props.allowFontScaling))).toEqual(new Set([false]));
  });
});

describe('sharing', () => {
  test('ignores a second press while the share sheet is opening', async () => {
    const shareViewImage = jest
      .spyOn(services.shareSheet, 'shareViewImage')
      .mockReturnValue(new Promise(() => {}));
    await openShareCard([createSwing()]);

    await pressButton('Share');
    await pressButton('Share');

    expect(shareViewImage).toHaveBeenCalledTimes(1);
  });

  test.each([
    [new Error('Capture failed'), /Try again/],
    [new ServiceError('storage-full', 'ENOSPC'), /out of storage/],
  ])('reports %s', async (error, expectedMessage) => {
    jest.spyOn(services.shareSheet, 'shareViewImage').mockRejectedValue(error);
    await openShareCard([createSwing()]);

    await pressButton('Share');

    expect(services.systemDialogs.messages).toEqual([
      { title: "Couldn't share your card", message: expect.stringMatching(expectedMessage) },
    ]);
  });

  test('allows a retry after a failure', async () => {
    jest.spyOn(services.shareSheet, 'shareViewImage').mockRejectedValueOnce(new Error('Capture failed'));
    await openShareCard([createSwing()]);
    await pressButton('Share');

    await pressButton('Share');

    expect(services.shareSheet.sharedTestIds).toEqual(['share-card']);
  });

  test('reports an unknown session id', async () => {
    await renderApp(services, '/share/unknown');

    expect(screen.getByTestId('session-error')).toHaveTextContent(/may have been deleted/);
  });
});
