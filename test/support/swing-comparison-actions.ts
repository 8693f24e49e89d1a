import { fireEvent, screen } from 'expo-router/testing-library';

import type { PoseTrack } from '@/src/analysis/pose-track';
import { createFakeServices } from '@/test/fakes/fake-services';

import { advanceTime, importClip, relaunchApp, renderApp } from './render-app';
import { getVideoPlayers, loadVideo } from './video-actions';

export async function selectRadio(name: string | RegExp) {
  fireEvent.press(screen.getByRole('radio', { name }));
  await advanceTime(0);
}

/** Imports both tracks and relaunches on Compare. `correctAfter` runs on the Overview of the second session. */
export async function renderComparison(
  before: PoseTrack,
  after: PoseTrack,
  correctAfter?: () => Promise<void>,
) {
  const services = createFakeServices();
  await renderApp(services);
  await importClip(services, before);
  await relaunchApp(services);
  await importClip(services, after);
  await correctAfter?.();
  await relaunchApp(services, '/compare');
  return services;
}

/** Like `renderComparison`, and resolves in Swings mode with both players loaded. */
export async function renderSwingComparison(
  before: PoseTrack,
  after: PoseTrack,
  correctAfter?: () => Promise<void>,
) {
  await renderComparison(before, after, correctAfter);
  await selectRadio('Swings');
  await loadVideo(before.durationMs, after.durationMs);
}

export function getPositionsMs() {
  return getVideoPlayers().map(({ positionMs }) => Math.floor(positionMs));
}
