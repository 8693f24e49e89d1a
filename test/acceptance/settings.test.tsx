import { screen } from 'expo-router/testing-library';

import { COMPONENT_WEIGHTS, SCORING_CURVES } from '@/src/analysis/scoring/curves';
import { createFakeServices, type FakeServices } from '@/test/fakes/fake-services';
import { pressButton, relaunchApp, renderApp, selectRadio } from '@/test/support/render-app';
import { storeDailySessions } from '@/test/support/store-daily-sessions';

let services: FakeServices;

beforeEach(() => {
  services = createFakeServices();
});

test('keeps the hitting arm after a relaunch', async () => {
  await renderApp(services, '/settings');
  await selectRadio('Left');

  await relaunchApp(services, '/settings');

  expect(screen.getByRole('radio', { name: 'Left' })).toBeChecked();
});

test('reports a failed save and keeps the previous hitting arm', async () => {
  await renderApp(services, '/settings');
  jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValue(new Error('Injected write failure'));

  await selectRadio('Left');

  expect(services.systemDialogs.messages).toMatchObject([{ title: "Couldn't save your hitting arm" }]);
  expect(screen.getByRole('radio', { name: 'Auto' })).toBeChecked();
});

test.each([
  ['filming tips', 'Film from the side'],
  ['privacy statement', 'Everything stays on this phone'],
])('shows the %s', async (_section, expectedText) => {
  await renderApp(services, '/settings');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('shows the total size of the session files', async () => {
  for (const { videoPath } of await storeDailySessions(services, [60, 70])) {
    await services.fileStorage.writeBytes(videoPath, new Uint8Array(1_200_000));
  }

  await renderApp(services, '/settings');

  expect(screen.getByTestId('storage-panel')).toHaveTextContent(/2 sessions.*2\.4 MB/);
});

test('shows a dash when the size cannot be read', async () => {
  jest.spyOn(services.fileStorage, 'getByteCount').mockRejectedValue(new Error('Injected read failure'));

  await renderApp(services, '/settings');

  expect(screen.getByTestId('storage-panel')).toHaveTextContent(/Couldn't measure.*–$/);
});

describe('How scoring works', () => {
  beforeEach(async () => {
    await renderApp(services, '/settings');
    await pressButton('How scoring works');
  });

  test('shows the anchors of the scoring curves', () => {
    const { zeroScoreAt, fullScoreAt } = SCORING_CURVES.minKneeDeg;

    expect(screen.getByTestId('scoring-screen')).toHaveTextContent(
      new RegExp(`Knee angle at your lowest${zeroScoreAt}° scores 0${fullScoreAt}° scores 100`),
    );
  });

  test('shows the weight of a component', () => {
    const percentage = Math.round(COMPONENT_WEIGHTS.serve.reach! * 100);

    expect(screen.getByTestId('serve-weights')).toHaveTextContent(new RegExp(`Reach${percentage}%`));
  });

  test('omits the serve components from the groundstroke weights', () => {
    expect(screen.getByTestId('groundstroke-weights')).not.toHaveTextContent(/Reach|Trophy tilt/);
  });
});
