import { fireEvent, screen, within } from 'expo-router/testing-library';

import { advanceTime, pressButton, selectRadio } from './render-app';

/** Covers the timers between the stages of a re-grade. */
export const REGRADE_DURATION_MS = 100;

/** Presses "Not a swing" or "Undo" on Strokes, and resolves after the re-grade. */
export async function pressCorrectionButton(name: string) {
  await pressButton(name);
  await advanceTime(REGRADE_DURATION_MS);
}

/** Selects one of the visible speed options, and resolves after the re-grade. */
export async function selectVideoSpeed(name: string) {
  await selectRadio(name);
  await advanceTime(REGRADE_DURATION_MS);
}

export async function selectVideoSpeedFromMenu(name: string) {
  await pressButton('Session menu');
  fireEvent.press(within(screen.getByTestId('session-menu')).getByRole('button', { name: 'Video speed' }));
  await selectVideoSpeed(name);
}
