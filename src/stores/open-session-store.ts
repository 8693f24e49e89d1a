import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Session } from '@/src/storage/session-schema';
import { getDataErrorCause, type DataErrorCause } from '@/src/storage/storage-errors';

export type Resource<Value> =
  { status: 'loading' } | { status: 'ready'; value: Value } | { status: 'failed'; cause: DataErrorCause };

/** Returns the cause of the first failed resource, or null when none has failed. */
export function findFailureCause(...resources: Resource<unknown>[]): DataErrorCause | null {
  return resources.find((resource) => resource.status === 'failed')?.cause ?? null;
}

export interface OpenSessionState<Value> {
  /** Keyed by session id. The previous revision's value stays until the next one has loaded. */
  resources: Partial<Record<string, Resource<Value>>>;
  /** Loads the session's value once for all callers. The returned function releases this caller's reference. */
  retainResource(session: Session): () => void;
}

export type OpenSessionStore<Value> = StoreApi<OpenSessionState<Value>>;

interface CacheEntry {
  referenceCount: number;
  revision: number | null;
  /** The record from which the ready value was read. */
  loadedSession?: Session;
}

/**
 * Holds one kind of large value, such as swings or samples, for each session that is on screen. It reads each new
 * revision, unless `haveSameValue` is true for the loaded and the new record.
 */
export function createOpenSessionStore<Value>(
  readValue: (session: Session) => Promise<Value>,
  haveSameValue: (first: Session, second: Session) => boolean = () => false,
): OpenSessionStore<Value> {
  return createStore<OpenSessionState<Value>>((set, get) => {
    const entries = new Map<string, CacheEntry>();

    function setResource(sessionId: string, resource: Resource<Value> | undefined): void {
      set({ resources: { ...get().resources, [sessionId]: resource } });
    }

    async function loadResource(session: Session): Promise<void> {
      const resource = await readValue(session).then(
        (value): Resource<Value> => ({ status: 'ready', value }),
        (error: unknown): Resource<Value> => ({ status: 'failed', cause: getDataErrorCause(error) }),
      );
      const entry = entries.get(session.id);
      if (entry?.revision !== session.revision) return;
      entry.loadedSession = resource.status === 'ready' ? session : undefined;
      setResource(session.id, resource);
    }

    function evictIfUnused(sessionId: string): void {
      if (entries.get(sessionId)?.referenceCount !== 0) return;
      entries.delete(sessionId);
      setResource(sessionId, undefined);
    }

    return {
      resources: {},

      retainResource(session) {
        const entry = entries.get(session.id) ?? { referenceCount: 0, revision: null };
        entries.set(session.id, entry);
        entry.referenceCount++;
        if (entry.revision !== session.revision) {
          entry.revision = session.revision;
          const isLoaded = entry.loadedSession && haveSameValue(entry.loadedSession, session);
          if (!isLoaded) void loadResource(session);
        }
        return () => {
          entry.referenceCount--;
          // Deferred, because an effect releases and retains in one commit when its session object changes.
          void Promise.resolve().then(() => evictIfUnused(session.id));
        };
      },
    };
  });
}
