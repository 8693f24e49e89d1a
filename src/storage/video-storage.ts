import type { FileStorage } from '@/src/services/file-storage';

import { getSessionDirectory, VIDEO_FILE_PREFIX } from './storage-layout';

/** Finds a session's video without its record, which holds the file extension. Resolves to null when it has none. */
export async function findVideoPath(fileStorage: FileStorage, sessionId: string): Promise<string | null> {
  const directory = getSessionDirectory(sessionId);
  const fileNames = await fileStorage.listDirectory(directory);
  const fileName = fileNames.find((name) => name.startsWith(VIDEO_FILE_PREFIX));
  return fileName ? `${directory}/${fileName}` : null;
}
