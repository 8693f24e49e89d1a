import type { KeyValueStorage } from '@/src/services/key-value-storage';
import { decodeJson } from '@/src/storage/json-codec';
import { sessionSchema, type Session } from '@/src/storage/session-schema';
import { NewerFormatError } from '@/src/storage/storage-errors';
import { parseKeysOfKind, SESSIONS_DIRECTORY, type ParsedKey } from '@/src/storage/storage-layout';
import { findVideoPath } from '@/src/storage/video-storage';

import type { WorkflowContext } from './workflow-context';

/** A session without a valid record. Its data is not modified. */
export interface UnreadableSession {
  id: string;
  cause: 'corrupt' | 'missing-record' | 'newer-format';
}

interface SessionRecords {
  sessions: Session[];
  unreadableSessions: UnreadableSession[];
}

export interface Library extends SessionRecords {
  /** Each has a deletion marker, or has neither a record nor a video. */
  deletableSessionIds: string[];
  /** The swings keys that an interrupted grading left. */
  unusedRevisions: ParsedKey[];
}

/** Writes nothing. Rejects only when the key list cannot be read. */
export async function readLibrary({ fileStorage, keyValueStorage }: WorkflowContext): Promise<Library> {
  const keys = await keyValueStorage.getAllKeys();
  const deletableSessionIds = parseKeysOfKind(keys, 'deletion').map(({ sessionId }) => sessionId);
  const recordKeys = parseKeysOfKind(keys, 'session').filter(
    ({ sessionId }) => !deletableSessionIds.includes(sessionId),
  );
  const { sessions, unreadableSessions } = await readRecords(keyValueStorage, recordKeys);

  const knownIds = new Set([...deletableSessionIds, ...recordKeys.map(({ sessionId }) => sessionId)]);
  const directoryIds = await fileStorage.listDirectory(SESSIONS_DIRECTORY).catch(() => []);
  for (const id of directoryIds.filter((directoryId) => !knownIds.has(directoryId))) {
    try {
      if (await findVideoPath(fileStorage, id)) unreadableSessions.push({ id, cause: 'missing-record' });
      else deletableSessionIds.push(id);
    } catch {
      // A directory that cannot be listed may contain a video, so it is left for the next launch.
    }
  }
  return {
    sessions,
    unreadableSessions,
    deletableSessionIds,
    unusedRevisions: findUnusedRevisions(keys, sessions),
  };
}

async function readRecords(
  keyValueStorage: KeyValueStorage,
  recordKeys: readonly ParsedKey[],
): Promise<SessionRecords> {
  const textByKey = await readValues(
    keyValueStorage,
    recordKeys.map(({ key }) => key),
  );
  const records: SessionRecords = { sessions: [], unreadableSessions: [] };
  for (const { key, sessionId } of recordKeys) {
    try {
      records.sessions.push(decodeJson(key, textByKey.get(key) ?? null, sessionSchema));
    } catch (error) {
      const cause = error instanceof NewerFormatError ? 'newer-format' : 'corrupt';
      records.unreadableSessions.push({ id: sessionId, cause });
    }
  }
  return records;
}

/** One unreadable key fails a whole batch, so the keys are then read separately. An unreadable key maps to null. */
async function readValues(
  keyValueStorage: KeyValueStorage,
  keys: readonly string[],
): Promise<Map<string, string | null>> {
  try {
    return new Map(await keyValueStorage.multiGet(keys));
  } catch {
    const textByKey = new Map<string, string | null>();
    for (const key of keys) textByKey.set(key, await keyValueStorage.getItem(key).catch(() => null));
    return textByKey;
  }
}

function findUnusedRevisions(keys: readonly string[], sessions: readonly Session[]): ParsedKey[] {
  const revisionById = new Map(sessions.map(({ id, revision }) => [id, revision]));
  return parseKeysOfKind(keys, 'swings').filter(
    ({ sessionId, revision }) => revisionById.has(sessionId) && revisionById.get(sessionId) !== revision,
  );
}
