import { FileMode, type File } from 'expo-file-system';

import type { TimedDisplayList } from '@/src/overlay/primitives';

import { writeDisplayLists } from './display-list-writer';
import { deleteIfExists, writeFile } from './file-operations';

/** Replaces `file` with `displayLists` and returns the string table. */
export async function writeDisplayListFile(
  file: File,
  displayLists: Iterable<TimedDisplayList>,
  signal: AbortSignal,
): Promise<string[]> {
  deleteIfExists(file);
  return writeDisplayLists(displayLists, (bytes) => writeFile(file, bytes, FileMode.Append), signal);
}
