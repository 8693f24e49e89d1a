import { act, fireEvent, screen } from 'expo-router/testing-library';

import type { LifecycleState } from '@/src/services/app-lifecycle';
import { loadLibrary } from '@/src/sessions/load-library';
import { createWorkflowContext } from '@/src/sessions/workflow-context';
import type { FakeServices } from '@/test/fakes/fake-services';

import { advanceTime, pressButton, renderApp } from './render-app';

/** Launches an empty app in the foreground, and opens Record from Home. */
export async function openRecord(services: FakeServices) {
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

export async function setAppState({ appLifecycle }: FakeServices, state: LifecycleState) {
  act(() => appLifecycle.setState(state));
  await advanceTime(0);
}

export async function readStoredSessions(services: FakeServices) {
  const { sessions } = await loadLibrary(createWorkflowContext(services));
  return sessions;
}
