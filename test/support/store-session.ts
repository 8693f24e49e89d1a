import { SCORING_VERSION } from '@/src/analysis/analyze-samples';
import { createRecord } from '@/src/analysis/records';
import { summarizeSession } from '@/src/analysis/session-summary';
import { METRIC_NAMES, type Swing } from '@/src/analysis/types';
import type { Services } from '@/src/services/services';
import { encodeJson } from '@/src/storage/json-codec';
import type { Session } from '@/src/storage/session-schema';
import { getSessionKey, getSwingsKey, getThumbnailPath, getVideoPath } from '@/src/storage/storage-layout';

const EMPTY_METRICS = createRecord(METRIC_NAMES, () => new Float32Array(0));

/** Stores `swings` and a ready session record that summarizes them. Writes no video, sample or metric file. */
export async function storeSession(
  { generateUuid, keyValueStorage }: Services,
  swings: Swing[],
  overrides: Partial<Session> = {},
): Promise<Session> {
  const id = generateUuid();
  const session: Session = {
    ...summarizeSession(swings, EMPTY_METRICS),
    id,
    name: 'Session 1',
    createdAt: '2027-01-08T12:00:00.000Z',
    source: 'imported',
    videoPath: getVideoPath(id, 'clip.mp4'),
    thumbPath: getThumbnailPath(id),
    durationMs: 20_000,
    fps: 30,
    width: 1280,
    height: 720,
    frameCount: 600,
    excludedSwingCount: swings.filter(({ excluded }) => excluded).length,
    status: 'ready',
    handedHint: 'auto',
    scoringVersion: SCORING_VERSION,
    revision: 1,
    slowMotionFactor: 1,
    slowMotionSuspected: false,
    ...overrides,
  };
  await keyValueStorage.setItem(getSwingsKey(id, session.revision), encodeJson(swings));
  await keyValueStorage.setItem(getSessionKey('session', id), encodeJson(session));
  return session;
}
