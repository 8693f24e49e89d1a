import { Alert } from 'react-native';

import { systemDialogs } from './system-dialogs';

const REQUEST = {
  title: 'Delete session?',
  message: 'This is permanent.',
  confirmLabel: 'Delete',
  cancelLabel: 'Keep',
};

beforeEach(() => jest.spyOn(Alert, 'alert').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

test.each([
  ['destructive', 'Delete', true],
  ['cancel', 'Keep', false],
])('the %s button "%s" resolves the confirmation to %s', async (style, text, expected) => {
  const confirmation = systemDialogs.confirmDestructiveAction(REQUEST);
  const [, , buttons] = Alert.alert.mock.lastCall;

  buttons.find((button) => button.style === style && button.text === text).onPress();

  expect(await confirmation).toBe(expected);
});

test('dismissing the dialog resolves the confirmation to false', async () => {
  const confirmation = systemDialogs.confirmDestructiveAction(REQUEST);
  const [, , , options] = Alert.alert.mock.lastCall;

  options.onDismiss();

  expect(await confirmation).toBe(false);
});

test('showMessage shows the title and the message', () => {
  systemDialogs.showMessage({ title: 'Saved', message: 'Your video is in Photos.' });

  expect(Alert.alert).toHaveBeenLastCalledWith('Saved', 'Your video is in Photos.');
});
