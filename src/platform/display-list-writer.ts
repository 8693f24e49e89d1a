import type { TimedDisplayList } from '@/src/overlay/primitives';
import { yieldToEventLoop } from '@/src/services/event-loop';
import { throwIfAborted } from '@/src/services/service-error';

import { encodeDisplayLists } from './display-list-encoder';

const DISPLAY_LISTS_PER_CHUNK = 100;

/**
 * Passes the encoded `displayLists` to `appendBytes` and returns the string table. It holds one chunk in memory,
 * and between chunks it yields to the event loop and checks `signal`.
 */
export async function writeDisplayLists(
  displayLists: Iterable<TimedDisplayList>,
  appendBytes: (bytes: Uint8Array) => void,
  signal: AbortSignal,
): Promise<string[]> {
  const stringIndexes = new Map<string, number>();
  let chunk: TimedDisplayList[] = [];
  for (const displayList of displayLists) {
    chunk.push(displayList);
    if (chunk.length === DISPLAY_LISTS_PER_CHUNK) {
      appendBytes(encodeDisplayLists(chunk, stringIndexes));
      chunk = [];
      await yieldToEventLoop();
      throwIfAborted(signal);
    }
  }
  appendBytes(encodeDisplayLists(chunk, stringIndexes));
  return [...stringIndexes.keys()];
}
