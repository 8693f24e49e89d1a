import { fireEvent, screen } from 'expo-router/testing-library';

import { createFakeServices, type FakeServices } from '@/test/fakes/fake-services';
import { advanceTime, pressButton, relaunchApp, renderApp } from '@/test/support/render-app';
import { storeDailySessions } from '@/test/support/store-daily-sessions';

let services: FakeServices;

beforeEach(async () => {
  services = createFakeServices();
  await storeDailySessions(services, [70]);
  await renderApp(services, '/library');
  await openRenameSheet();
});

async function openRenameSheet() {
  fireEvent(screen.getByTestId('library-row'), 'swipeableWillOpen', 'right');
  await advanceTime(0);
}

function typeName(name: string) {
  fireEvent.changeText(screen.getByLabelText('Session name'), name);
}

test('closes the sheet and shows the new name in the list', async () => {
  typeName('Serve practice');

  await pressButton('Save');

  expect(screen.queryByTestId('rename-sheet')).toBeNull();
  expect(screen.getByTestId('session-list-item')).toHaveTextContent(/Serve practice/);
});

test('keeps the new name after a relaunch', async () => {
  typeName('Serve practice');
  await pressButton('Save');

  await relaunchApp(services, '/library');

  expect(screen.getByText('Serve practice')).toBeOnTheScreen();
});

test('shows the validation error of a blank name', async () => {
  typeName('  ');

  await pressButton('Save');

  expect(screen.getByText('Give this session a name.')).toBeOnTheScreen();
});

test('shows a failed save and keeps the typed name', async () => {
  jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValue(new Error('Injected write failure'));
  typeName('Serve practice');

  await pressButton('Save');

  expect(screen.getByText("Couldn't save the name. Try again.")).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Serve practice')).toBeOnTheScreen();
});

test('keeps the typed name when the player declines to discard it', async () => {
  services.systemDialogs.confirmationAnswer = false;
  typeName('Serve practice');

  await pressButton('Close');

  expect(services.systemDialogs.confirmations).toMatchObject([{ title: 'Discard the new name?' }]);
  expect(screen.getByDisplayValue('Serve practice')).toBeOnTheScreen();
});

test('reopens with the stored name after a discard', async () => {
  typeName('Serve practice');
  await pressButton('Close');

  await openRenameSheet();

  expect(screen.getByDisplayValue('Session 1')).toBeOnTheScreen();
});

test('closes without confirmation when the name is unchanged', async () => {
  await pressButton('Close');

  expect(services.systemDialogs.confirmations).toEqual([]);
  expect(screen.queryByTestId('rename-sheet')).toBeNull();
});

test('is available by long press', async () => {
  await pressButton('Close');

  fireEvent(screen.getByTestId('session-list-item'), 'longPress');
  await pressButton('Rename');

  expect(screen.getByDisplayValue('Session 1')).toBeOnTheScreen();
});
