import { assertNoNewerFormat, assertNoNewerScoring } from '@/src/storage/format-version';
import { readGradedJointSamples, readJointSamples, readMetrics } from '@/src/storage/sample-storage';
import { UNSCORED_VERSION, type Session } from '@/src/storage/session-schema';
import { VideoNotFoundError } from '@/src/storage/storage-errors';
import { getSamplePath, parseKeysOfKind } from '@/src/storage/storage-layout';
import { findVideoPath } from '@/src/storage/video-storage';

import { prepareSession, type SessionDetails } from './create-session';
import type { WorkflowContext } from './workflow-context';

/** Each applies only when the stored record has no valid value for it. */
export type SessionDefaults = Pick<SessionDetails, 'name' | 'handedHint'>;

/**
 * Prepares a session for a new analysis. A ready session keeps its record and all of its readable data. Any other
 * record, which may be invalid or missing, is replaced with an "analyzing" one. Keeps the corrections. Rejects
 * without changing the session when its video is missing or unreadable, or when a later release wrote any of its data.
 */
export async function resetSession(
  context: WorkflowContext,
  id: string,
  defaults: SessionDefaults,
): Promise<Session> {
  const { fileStorage, repository } = context;
  const storedFields = await repository.readRecoverableFields(id);
  const { scoringVersion = UNSCORED_VERSION } = storedFields;
  const revision = storedFields.revision ?? (await findLatestRevision(context, id));
  assertNoNewerScoring({ id, scoringVersion });
  await assertNoNewerFormat([
    repository.readCorrections(id),
    repository.readSwings({ id, revision }),
    readJointSamples(fileStorage, { id }),
    readMetrics(fileStorage, { id, revision }),
  ]);

  const videoPath = await findVideoPath(fileStorage, id);
  if (!videoPath) throw new VideoNotFoundError(`No video exists for sessionId=${id}`);
  const session = await prepareSession(context, id, videoPath, {
    name: storedFields.name ?? defaults.name,
    handedHint: storedFields.handedHint ?? defaults.handedHint,
    // A video of unknown source may have no other copy, so it gets the deletion warnings of a recording.
    source: storedFields.source ?? 'recorded',
  });

  const storedSession = await repository.readSession(id).catch(() => null);
  if (storedSession?.status === 'ready') {
    await deleteUnreadableSamples(context, storedSession);
    return storedSession;
  }

  await fileStorage.deletePath(getSamplePath(id));
  return repository.insertSession({
    ...session,
    revision,
    createdAt: storedFields.createdAt ?? session.createdAt,
    slowMotionFactor: storedFields.slowMotionFactor ?? session.slowMotionFactor,
  });
}

/** Returns the highest revision among the session's swings keys, or 0 when it has none. */
async function findLatestRevision({ keyValueStorage }: WorkflowContext, id: string): Promise<number> {
  const revisions = parseKeysOfKind(await keyValueStorage.getAllKeys(), 'swings')
    .filter(({ sessionId }) => sessionId === id)
    .map(({ revision }) => revision);
  return Math.max(0, ...revisions);
}

async function deleteUnreadableSamples({ fileStorage }: WorkflowContext, session: Session): Promise<void> {
  try {
    await readGradedJointSamples(fileStorage, session);
  } catch {
    await fileStorage.deletePath(getSamplePath(session.id));
  }
}
