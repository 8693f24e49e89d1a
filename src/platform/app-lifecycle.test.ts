import { AppState } from 'react-native';

import { appLifecycle } from './app-lifecycle';

test.each([
  ['active', 'active'],
  ['inactive', 'inactive'],
  ['background', 'background'],
  ['unknown', 'active'],
] as const)('reports currentState=%s as %s', (currentState, expectedState) => {
  AppState.currentState = currentState;

  expect(appLifecycle.getState()).toBe(expectedState);
});

test('forwards a change event to the listener', () => {
  const listener = jest.fn();
  appLifecycle.subscribe(listener);
  const [, emitChange] = jest.mocked(AppState.addEventListener).mock.lastCall!;

  emitChange('background');

  expect(listener.mock.calls).toEqual([['background']]);
});

test('removes the native subscription on unsubscribe', () => {
  const remove = jest.fn();
  jest.mocked(AppState.addEventListener).mockReturnValueOnce({ remove });
  const unsubscribe = appLifecycle.subscribe(() => {});

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
