import { assertNoNewerFormat, assertNoNewerScoring } from '@/src/storage/format-version';
import { readJointSamples, readMetrics } from '@/src/storage/sample-storage';
import { UNSCORED_VERSION, type Session } from '@/src/storage/session-schema';
import { VideoNotFoundError } from '@/src/storage/storage-errors';
import { getSamplePath } from '@/src/storage/storage-layout';
import { findVideoPath } from '@/src/storage/video-storage';

import { prepareSession, type SessionDetails } from './create-session';
import type { WorkflowContext } from './workflow-context';

/** Each applies only when the stored record has no valid value for it. */
export type SessionDefaults = Pick<SessionDetails, 'name' | 'handedHint'>;

/**
 * Replaces a session's record, which may be invalid or missing, with an "analyzing" one and deletes its samples.
 * Keeps the corrections. Rejects without changing the session when its video is missing or unreadable, or when
 * a later release wrote any of its data.
 */
export async function resetSession(
  context: WorkflowContext,
  id: string,
  defaults: SessionDefaults,
): Promise<Session> {
  const { fileStorage, repository } = context;
  const storedFields = await repository.readRecoverableFields(id);
  const { revision = 0, scoringVersion = UNSCORED_VERSION } = storedFields;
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

  await fileStorage.deletePath(getSamplePath(id));
  return repository.insertSession({
    ...session,
    revision,
    createdAt: storedFields.createdAt ?? session.createdAt,
  });
}
