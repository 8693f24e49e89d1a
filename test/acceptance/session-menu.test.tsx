import { screen } from 'expo-router/testing-library';

import type { Session } from '@/src/storage/session-schema';
import { createFakeServices, type FakeServices } from '@/test/fakes/fake-services';
import { createSwing } from '@/test/fixtures/swings';
import { pressButton, renderApp } from '@/test/support/render-app';
import { storeSession } from '@/test/support/store-session';
import { listStoredData } from '@/test/support/stored-data';

let services: FakeServices;
let session: Session;

beforeEach(async () => {
  services = createFakeServices();
  session = await storeSession(services, [createSwing()]);
  await renderApp(services, `/session/${session.id}`);
  await pressButton('Session menu');
});

test('"Export video" pushes the export route', async () => {
  await pressButton('Export video');

  expect(screen).toHavePathname(`/export/${session.id}`);
});

test('a confirmed deletion removes the stored data', async () => {
  await pressButton('Delete');

  expect(listStoredData(services)).toEqual([]);
});

test('a confirmed deletion leaves the session screen', async () => {
  await pressButton('Delete');

  expect(screen).toHavePathname('/');
});

test('a declined deletion keeps the session open', async () => {
  services.systemDialogs.confirmationAnswer = false;

  await pressButton('Delete');

  expect(screen.getByTestId('session-overview')).toBeOnTheScreen();
});

test('the confirmation opens only after the sheet has closed', async () => {
  let wasSheetOpen;
  services.systemDialogs.confirmDestructiveAction = async () => {
    wasSheetOpen = screen.queryByTestId('session-menu') !== null;
    return false;
  };

  await pressButton('Delete');

  expect(wasSheetOpen).toBe(false);
});
