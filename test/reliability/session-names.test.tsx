import { fireEvent, screen } from 'expo-router/testing-library';

import type { Session } from '@/src/storage/session-schema';
import type { FakeServices } from '@/test/fakes/fake-services';
import { createDeviceWithSessions } from '@/test/support/device-sessions';
import { pressButton, relaunchApp, renderApp } from '@/test/support/render-app';
import { listStoredData } from '@/test/support/stored-data';

let services: FakeServices;
let session: Session;

beforeEach(async () => {
  const device = await createDeviceWithSessions();
  services = device.services;
  [session] = device.sessions;
  await renderApp(services, '/library');
});

async function renameSession(name: string) {
  fireEvent(screen.getByTestId('session-list-item'), 'longPress');
  await pressButton('Rename');
  fireEvent.changeText(screen.getByLabelText('Session name'), name);
  await pressButton('Save');
}

describe.each([
  ['emoji', '🎾 Serves with 👩\u200D👧 🇬🇧'],
  ['right-to-left text', 'تدريب الإرسال 2 אימון'],
  ['slashes', '../../8/1\\2027:%2F?a=1#b'],
  ['markup', '../<b>Süd</b> 🎾'],
  ['the maximum length', 'W'.repeat(60)],
])('a name with %s', (_, name) => {
  test('is shown verbatim on one line in the library', async () => {
    await renameSession(name);

    expect(screen.getByText(name)).toHaveProp('numberOfLines', 1);
  });

  test("is the session's one-line heading after a relaunch", async () => {
    await renameSession(name);

    await relaunchApp(services, `/session/${session.id}`);

    expect(screen.getByRole('heading', { name })).toHaveProp('numberOfLines', 1);
  });

  test('changes no path or storage key', async () => {
    const expectedData = listStoredData(services);

    await renameSession(name);

    expect(screen.getByText(name)).toBeOnTheScreen();
    expect(listStoredData(services)).toEqual(expectedData);
  });
});

test('joins the lines of a pasted name', async () => {
  await renameSession('Serve\r\n\npractice');

  expect(screen.getByText('Serve practice').props.children).toBe('Serve practice');
});

describe('a name of 500 characters', () => {
  const name = 'W'.repeat(500);

  beforeEach(() => renameSession(name));

  test('is rejected with a message that states the limit', () => {
    expect(screen.getByText('Keep the name to 60 characters or fewer.')).toBeOnTheScreen();
  });

  test('stays in the field for editing', () => {
    expect(screen.getByDisplayValue(name)).toBeOnTheScreen();
  });

  test('is not stored', async () => {
    await relaunchApp(services, '/library');

    expect(screen.getByText('Session 1')).toBeOnTheScreen();
  });
});
