import { fireEvent, screen } from 'expo-router/testing-library';

import { createFakeServices, type FakeServices } from '@/test/fakes/fake-services';
import { generatePlayerTrack } from '@/test/fixtures/player-track';
import { importClip, pressButton, relaunchApp, renderApp } from '@/test/support/render-app';
import { listStoredData } from '@/test/support/stored-data';

const TRACK = generatePlayerTrack();

let services: FakeServices;
let sessionUrl: string;

beforeEach(async () => {
  services = createFakeServices();
  const app = await renderApp(services);
  await importClip(services, TRACK);
  sessionUrl = app.getPathname();
  await relaunchApp(services, '/library');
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
  ['the maximum length', 'W'.repeat(60)],
])('a name with %s', (_, name) => {
  test('is shown verbatim on one line in the library', async () => {
    await renameSession(name);

    expect(screen.getByText(name)).toHaveProp('numberOfLines', 1);
  });

  test("is the session's one-line heading after a relaunch", async () => {
    await renameSession(name);

    await relaunchApp(services, sessionUrl);

    expect(screen.getByRole('heading', { name })).toHaveProp('numberOfLines', 1);
  });

  test('changes no path or storage key', async () => {
    const expectedData = listStoredData(services);

    await renameSession(name);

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

  test('is refused with the limit', () => {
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
