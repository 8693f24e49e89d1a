import { FileMode, type File } from 'expo-file-system';

import type { TimedDisplayList } from '@/src/overlay/primitives';
import { yieldToEventLoop } from '@/src/services/event-loop';
import { throwIfAborted } from '@/src/services/service-error';

import { encodeDisplayLists } from './display-list-encoder';
import { deleteIfExists, writeFile } from './file-operations';

const DISPLAY_LISTS_PER_CHUNK = 100;

/**
 * Replaces `file` with `displayLists` and returns the string table. It holds one chunk in memory, and
 * between chunks it yields to the event loop and checks `signal`.
 */
export async function writeDisplayListFile(
  file: File,
  displayLists: Iterable<TimedDisplayList>,
  signal: AbortSignal,
): Promise<string[]> {
  deleteIfExists(file);
  const stringIndexes = new Map<string, number>();
  let chunk: TimedDisplayList[] = [];
  for (const displayList of displayLists) {
    chunk.push(displayList);
    if (chunk.length === DISPLAY_LISTS_PER_CHUNK) {
      writeFile(file, encodeDisplayLists(chunk, stringIndexes), FileMode.Append);
      chunk = [];
      await yieldToEventLoop();
      throwIfAborted(signal);
    }
  }
  writeFile(file, encodeDisplayLists(chunk, stringIndexes), FileMode.Append);
  return [...stringIndexes.keys()];
}
