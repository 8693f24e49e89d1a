import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import type { PoseTrack } from '@/src/analysis/pose-track';
import type { Services } from '@/src/services/services';
import { ServicesContext } from '@/src/services/services-context';
import type { FakeServices } from '@/test/fakes/fake-services';

/** Launches the real routes with `services`, under fake timers. Resolves after the library has loaded. */
export async function renderApp(services: Services, initialUrl = '/') {
  const app = renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await advanceTime(0);
  return app;
}

/** Discards all in-memory state and launches again. Only what `services` has stored remains. */
export async function relaunchApp(services: Services, initialUrl = '/') {
  screen.unmount();
  jest.clearAllTimers();
  return renderApp(services, initialUrl);
}

/** Runs the timers that are due within `durationMs`, and every promise callback that they unblock. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Presses the button with the accessible `name`, and runs the work that needs no time to pass. */
export async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(0);
}

/** Presses `button` twice before React renders the result of the first press. */
export async function pressTwice(button: Parameters<typeof fireEvent.press>[0]) {
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime(0);
}

export async function selectRadio(name: string | RegExp) {
  fireEvent.press(screen.getByRole('radio', { name }));
  await advanceTime(0);
}

/** Navigates back as the system's gesture or button does. */
export async function navigateBack() {
  await act(async () => router.back());
}

/** Returns the default session names on screen, in display order. */
export function listSessionNames(): string[] {
  return screen.queryAllByText(/^Session \d+$/).map(({ props }) => props.children);
}

/** Picks a clip through the capture sheet of the current tab. A null `track` is a file that is not a video. */
export async function startImport(services: FakeServices, track: PoseTrack | null) {
  services.videoPicker.enqueueClip(track);
  await pressButton('New session');
  fireEvent.press(screen.getByTestId('import-tile'));
  await advanceTime(0);
}

/** Imports a clip, and resolves when its session is on screen. */
export async function importClip(services: FakeServices, track: PoseTrack) {
  await startImport(services, track);
  await waitForSessionScreen();
}

export async function waitForSessionScreen() {
  await screen.findByTestId('session-screen', {}, { timeout: 10_000 });
}
