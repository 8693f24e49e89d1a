import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState, type AppStateStatus } from 'react-native';

import { loadLibrary } from '@/src/sessions/load-library';
import { createWorkflowContext } from '@/src/sessions/workflow-context';
import type { FakeServices } from '@/test/fakes/fake-services';

import { advanceTime, pressButton, renderApp } from './render-app';

const appStateListeners = new Set<(appState: AppStateStatus) => void>();

/** Launches an empty app in the foreground, and opens Record from Home. */
export async function openRecord(services: FakeServices) {
  appStateListeners.clear();
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((_eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  await renderApp(services);
  fireEvent.press(screen.getByTestId('record-card'));
  await advanceTime(0);
}

/** Resolves 5 s into a recording. */
export async function startRecording(services: FakeServices) {
  await openRecord(services);
  await pressButton('Start recording');
  await advanceTime(5000);
}

/** Requires an earlier `openRecord`. */
export async function setAppState(appState: AppStateStatus) {
  AppState.currentState = appState;
  act(() => [...appStateListeners].forEach((listener) => listener(appState)));
  await advanceTime(0);
}

export async function readStoredSessions(services: FakeServices) {
  const { sessions } = await loadLibrary(createWorkflowContext(services));
  return sessions;
}
