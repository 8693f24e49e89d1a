import { FAKE_RENDER_DURATION_MS } from '@/test/fakes/fake-overlay-renderer';

import { advanceTime, pressButton } from './render-app';

/** Opens the export screen from the session that is on screen. */
export async function startExport() {
  await pressButton('Session menu');
  await pressButton('Export video');
}

/** Advances the fake renderer by `fraction` of a whole render. */
export async function advanceRender(fraction = 1) {
  await advanceTime(fraction * FAKE_RENDER_DURATION_MS);
}

/** Starts an export, and resolves when its outcome is on screen. */
export async function runExport() {
  await startExport();
  await advanceRender();
}
