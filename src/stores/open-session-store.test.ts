import { yieldToEventLoop } from '@/src/services/event-loop';
import type { Session } from '@/src/storage/session-schema';

import { createOpenSessionStore } from './open-session-store';

const session = { id: 'id', revision: 1 } as Session;

function createStoreWithReader() {
  const readValue = jest.fn(async ({ revision }: Session) => `revision ${revision}`);
  const store = createOpenSessionStore(readValue);
  return {
    readValue,
    retainResource: store.getState().retainResource,
    getResource: () => store.getState().resources.id,
  };
}

test('reads a value once for two callers', () => {
  const { readValue, retainResource } = createStoreWithReader();

  retainResource(session);
  retainResource(session);

  expect(readValue).toHaveBeenCalledTimes(1);
});

test('evicts a value after its last release', async () => {
  const { retainResource, getResource } = createStoreWithReader();
  const releaseResource = retainResource(session);
  await yieldToEventLoop();

  releaseResource();
  await yieldToEventLoop();

  expect(getResource()).toBeUndefined();
});

test('keeps the previous revision until the next one has loaded', async () => {
  const { retainResource, getResource } = createStoreWithReader();
  const releaseResource = retainResource(session);
  await yieldToEventLoop();

  releaseResource();
  retainResource({ ...session, revision: 2 });

  expect(getResource()).toEqual({ status: 'ready', value: 'revision 1' });
  await yieldToEventLoop();
  expect(getResource()).toEqual({ status: 'ready', value: 'revision 2' });
});
