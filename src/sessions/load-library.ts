import { decodeJson } from '@/src/storage/json-codec';
import { sessionSchema, type Session } from '@/src/storage/session-schema';
import { NewerFormatError } from '@/src/storage/storage-errors';
import { parseKeysOfKind } from '@/src/storage/storage-layout';

import type { WorkflowContext } from './workflow-context';

/** A session whose record failed validation. Its data is left as it is. */
export interface UnreadableSession {
  id: string;
  cause: 'corrupt' | 'newer-format';
}

export interface Library {
  sessions: Session[];
  unreadableSessions: UnreadableSession[];
}

/** Completes writes that the previous run left unfinished, and reads every session record. */
export async function loadLibrary(context: WorkflowContext): Promise<Library> {
  const { fileStorage, keyValueStorage, repository } = context;
  await fileStorage.prepareStorage();
  for (const { sessionId } of parseKeysOfKind(await keyValueStorage.getAllKeys(), 'deletion')) {
    await repository.deleteSession(sessionId);
  }
  const keys = await keyValueStorage.getAllKeys();
  const library = await readRecords(context, keys);
  await deleteUnusedRevisions(context, keys, library.sessions);
  return library;
}

async function readRecords({ keyValueStorage }: WorkflowContext, keys: readonly string[]): Promise<Library> {
  const recordKeys = parseKeysOfKind(keys, 'session');
  const textByKey = new Map(await keyValueStorage.multiGet(recordKeys.map(({ key }) => key)));
  const library: Library = { sessions: [], unreadableSessions: [] };
  for (const { key, sessionId } of recordKeys) {
    try {
      library.sessions.push(decodeJson(key, textByKey.get(key) ?? null, sessionSchema));
    } catch (error) {
      library.unreadableSessions.push({
        id: sessionId,
        cause: error instanceof NewerFormatError ? 'newer-format' : 'corrupt',
      });
    }
  }
  return library;
}

async function deleteUnusedRevisions(
  { repository }: WorkflowContext,
  keys: readonly string[],
  sessions: readonly Session[],
): Promise<void> {
  const revisionById = new Map(sessions.map(({ id, revision }) => [id, revision]));
  for (const { sessionId, revision } of parseKeysOfKind(keys, 'swings')) {
    if (revisionById.has(sessionId) && revisionById.get(sessionId) !== revision) {
      await repository.deleteRevision(sessionId, revision);
    }
  }
}
