import { fireEvent, screen } from 'expo-router/testing-library';

import { getSessionKey } from '@/src/storage/storage-layout';
import { createFakeServices, type FakeServices } from '@/test/fakes/fake-services';
import { generateSampleTrack } from '@/test/fixtures/sample-track';
import { createSwing, createUngradedSwing } from '@/test/fixtures/swings';
import {
  advanceTime,
  importClip,
  listSessionNames,
  pressButton,
  relaunchApp,
  renderApp,
} from '@/test/support/render-app';
import { selectTab } from '@/test/support/select-tab';
import { storeDailySessions } from '@/test/support/store-daily-sessions';
import { storeSession } from '@/test/support/store-session';
import { listStoredData } from '@/test/support/stored-data';

let services: FakeServices;

beforeEach(() => {
  services = createFakeServices();
});

async function deleteFirstRow() {
  fireEvent.press(screen.getAllByTestId('delete-swipe-action', { includeHiddenElements: true })[0]);
  await advanceTime(0);
}

describe('acceptance check 11: delete', () => {
  test('removes the session from the Library', async () => {
    await storeDailySessions(services, [50, 60, 70]);
    await renderApp(services, '/library');

    await deleteFirstRow();

    expect(listSessionNames()).toEqual(['Session 2', 'Session 1']);
  });

  test('removes the session from the trend', async () => {
    await storeDailySessions(services, [50, 60, 70]);
    await renderApp(services);
    await pressButton('See all sessions');

    await deleteFirstRow();
    await selectTab('Home');

    expect(
      await screen.findByLabelText(/oldest first: 50 on 1 Jan 2027, 60 on 2 Jan 2027$/),
    ).toBeOnTheScreen();
  });

  test('removes the video, thumbnail, samples and records', async () => {
    await renderApp(services);
    await importClip(services, generateSampleTrack());
    await relaunchApp(services, '/library');
    expect(listStoredData(services)).toContainEqual(expect.stringMatching(/\/video\./));

    await deleteFirstRow();

    expect(listStoredData(services)).toEqual([]);
  });

  test('keeps the session when the player declines the confirmation', async () => {
    services.systemDialogs.confirmationAnswer = false;
    await storeDailySessions(services, [50]);
    await renderApp(services, '/library');

    await deleteFirstRow();

    expect(services.systemDialogs.confirmations).toMatchObject([{ title: 'Delete “Session 1”?' }]);
    expect(listSessionNames()).toEqual(['Session 1']);
  });

  test('reports a failed deletion', async () => {
    await storeDailySessions(services, [50]);
    await renderApp(services, '/library');
    jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValue(new Error('Injected write failure'));

    await deleteFirstRow();

    expect(services.systemDialogs.messages).toMatchObject([{ title: "Couldn't delete this session" }]);
    expect(listSessionNames()).toEqual(['Session 1']);
  });

  test('is available by long press', async () => {
    await storeDailySessions(services, [50]);
    await renderApp(services, '/library');

    fireEvent(screen.getByTestId('session-list-item'), 'longPress');
    await pressButton('Delete');

    expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
  });

  test('is available as an accessibility action', async () => {
    await storeDailySessions(services, [50]);
    await renderApp(services, '/library');

    fireEvent(screen.getByTestId('session-list-item'), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });

    expect(await screen.findByText('No sessions yet')).toBeOnTheScreen();
  });
});

test('shows the date, time, duration, graded count and score of a session', async () => {
  const swings = [createSwing({ score: 64 }), createUngradedSwing({ index: 1 })];
  await storeSession(services, swings, { createdAt: new Date(2027, 0, 8, 14, 5).toISOString() });

  await renderApp(services, '/library');

  expect(screen.getByTestId('session-list-item')).toHaveTextContent(
    /8 Jan 2027, 14:05 · 0:20.*1 of 2 swings graded.*64/,
  );
});

test('opens a session on a press', async () => {
  const [firstSession] = await storeDailySessions(services, [50, 60]);
  await renderApp(services, '/library');

  await pressButton(/Session 1/);

  expect(screen).toHavePathname(`/session/${firstSession.id}`);
});

test('offers to delete a session whose record is corrupt', async () => {
  await services.keyValueStorage.setItem(getSessionKey('session', services.generateUuid()), '{');
  await renderApp(services, '/library');

  await pressButton('Delete');

  expect(listStoredData(services)).toEqual([]);
});
