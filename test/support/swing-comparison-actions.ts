import type { PoseTrack } from '@/src/analysis/pose-track';

import { createDeviceWithClips } from './device-sessions';
import { relaunchApp, renderApp, selectRadio } from './render-app';
import { getVideoPlayers, loadVideo } from './video-actions';

/** Analyses both tracks without the UI, and launches the app on Compare. */
export async function renderComparison(before: PoseTrack, after: PoseTrack) {
  const { services } = await createDeviceWithClips([before, after]);
  await renderApp(services, '/compare');
  return services;
}

/** Like `renderComparison`, and resolves in Swings mode with both players loaded. */
export async function renderSwingComparison(before: PoseTrack, after: PoseTrack) {
  await renderComparison(before, after);
  await loadSwingsMode(before, after);
}

/** Like `renderSwingComparison`, after running `correctSession` on the Overview of the session of `after`. */
export async function renderCorrectedSwingComparison(
  before: PoseTrack,
  after: PoseTrack,
  correctSession: () => Promise<void>,
) {
  const { services, sessions } = await createDeviceWithClips([before, after]);
  await renderApp(services, `/session/${sessions[0].id}`);
  await correctSession();
  await relaunchApp(services, '/compare');
  await loadSwingsMode(before, after);
}

async function loadSwingsMode(before: PoseTrack, after: PoseTrack) {
  await selectRadio('Swings');
  await loadVideo(before.durationMs, after.durationMs);
}

export function getPositionsMs() {
  return getVideoPlayers().map(({ positionMs }) => Math.floor(positionMs));
}
