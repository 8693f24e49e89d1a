import type { PoseTrack } from '@/src/analysis/pose-track';
import type { Swing } from '@/src/analysis/types';
import { createFakeServices } from '@/test/fakes/fake-services';

import { createDeviceWithClips } from './device-sessions';
import { importClip, renderApp } from './render-app';
import { storeSession } from './store-session';

/** The empty path is Overview. */
type TabPath = '' | '/video' | '/charts' | '/strokes' | '/coaching';

/** Imports `track` through the UI, and resolves on its Overview. Where the import is only setup, use `renderAnalyzedClip`. */
export async function renderImportedClip(track: PoseTrack) {
  const services = createFakeServices();
  await renderApp(services);
  await importClip(services, track);
  return services;
}

/** Analyses `track` without the UI, and launches the app on one tab of its session. */
export async function renderAnalyzedClip(track: PoseTrack, tabPath: TabPath = '') {
  const { services, sessions } = await createDeviceWithClips([track]);
  await renderApp(services, `/session/${sessions[0].id}${tabPath}`);
  return { services, session: sessions[0] };
}

/** Launches the app on one tab of a session that has `swings`, but no video and no samples. */
export async function renderStoredSwings(swings: Swing[], tabPath: TabPath) {
  const services = createFakeServices();
  const { id } = await storeSession(services, swings);
  await renderApp(services, `/session/${id}${tabPath}`);
}
