import type { StoreApi } from 'zustand/vanilla';

import { SCORING_VERSION } from '@/src/analysis/analyze-samples';
import type { PoseTrack } from '@/src/analysis/pose-track';
import type { Services } from '@/src/services/services';
import { hasOutdatedScores } from '@/src/sessions/regrade-session';
import { FORMAT_VERSION } from '@/src/storage/format-version';
import { encodeJson } from '@/src/storage/json-codec';
import type { Session } from '@/src/storage/session-schema';
import { getSessionKey } from '@/src/storage/storage-layout';
import { isJobActive } from '@/src/stores/analysis-job';
import { createAppStores, type AppStores } from '@/src/stores/app-stores';
import { createFakeServices, type FakeServices } from '@/test/fakes/fake-services';
import { generatePlayerTrack } from '@/test/fixtures/player-track';

export const NEWER_FORMAT_JSON = JSON.stringify({ formatVersion: FORMAT_VERSION + 1 });
export const OUTDATED_SCORES = { scoringVersion: SCORING_VERSION - 1, medianScore: 1 };
export const SINGLE_SWING_TRACK = generatePlayerTrack();

/** Starts the stores of one launch, without the routes. */
export async function launchStores(services: Services): Promise<AppStores> {
  const stores = createAppStores(services);
  await stores.settings.getState().loadSettings();
  await stores.library.getState().loadLibrary();
  return stores;
}

export function getSessions(stores: AppStores): Session[] {
  return stores.library.getState().sessions;
}

/** Uses no timer, so that a wait on a crashed launch does not keep the test process alive. */
function waitForState<State>(store: StoreApi<State>, isExpected: (state: State) => boolean): Promise<void> {
  return new Promise((resolve) => {
    if (isExpected(store.getState())) resolve();
    else store.subscribe((state) => isExpected(state) && resolve());
  });
}

export function waitForAnalysis({ analysis }: AppStores) {
  return waitForState(analysis, ({ job }) => !isJobActive(job));
}

/** Resolves when every background re-grade has completed or failed. */
export function waitForRegrades({ library }: AppStores) {
  return waitForState(library, ({ sessions, regradeFailures }) =>
    sessions.filter(hasOutdatedScores).every(({ id }) => id in regradeFailures),
  );
}

export async function importSession(
  services: FakeServices,
  stores: AppStores,
  track = SINGLE_SWING_TRACK,
): Promise<Session> {
  services.videoPicker.enqueueClip(track);
  await stores.analysis.getState().importVideo();
  await waitForAnalysis(stores);
  return getSessions(stores)[0];
}

/** Returns a fake device with one analysed session per track, last track first. Switches to real timers. */
export async function createDeviceWithClips(tracks: PoseTrack[]) {
  jest.useRealTimers();
  const services = createFakeServices();
  const stores = await launchStores(services);
  for (const track of tracks) await importSession(services, stores, track);
  return { services, sessions: getSessions(stores) };
}

export function createDeviceWithSessions(sessionCount = 1) {
  return createDeviceWithClips(Array(sessionCount).fill(SINGLE_SWING_TRACK));
}

/** Overwrites fields of a stored record without validation. */
export function patchRecord(
  { keyValueStorage: { values } }: FakeServices,
  sessionId: string,
  fields: object,
) {
  const key = getSessionKey('session', sessionId);
  values.set(key, encodeJson({ ...JSON.parse(values.get(key)!).value, ...fields }));
}

/** Returns a deep copy of every stored value and file. */
export function copyStoredData({ fileStorage, keyValueStorage }: FakeServices) {
  return {
    values: new Map(keyValueStorage.values),
    files: new Map([...fileStorage.files].map(([path, bytes]) => [path, bytes.join()])),
  };
}
