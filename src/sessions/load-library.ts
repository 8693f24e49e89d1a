import { getVideoPath } from '@/src/storage/storage-layout';

import { readLibrary, type Library } from './read-library';
import type { WorkflowContext } from './workflow-context';

/**
 * Reads the library and completes what the previous run left unfinished. Call it once per launch, before any job
 * starts, because it deletes temporary files. A failed recovery step does not reject: the next launch repeats it.
 */
export async function loadLibrary(context: WorkflowContext): Promise<Library> {
  const { fileStorage, repository } = context;
  await fileStorage.prepareStorage().catch(() => {});
  await moveCachedRecordings(context).catch(() => {});
  const library = await readLibrary(context);
  await Promise.allSettled([
    ...library.deletableSessionIds.map((sessionId) => repository.deleteSession(sessionId)),
    ...library.unusedRevisions.map(({ sessionId, revision }) =>
      repository.deleteRevision(sessionId, revision),
    ),
  ]);
  return library;
}

/** Moves each recording into a new session directory, because the system can clear the camera's cache at any time. */
async function moveCachedRecordings(context: WorkflowContext): Promise<void> {
  const { fileStorage } = context;
  const uris = await fileStorage.listCachedRecordings();
  await Promise.allSettled(
    uris.map((uri) => fileStorage.moveTemporaryFile(uri, getVideoPath(context.generateUuid(), uri))),
  );
}
