import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { SessionSamples } from '@/src/analysis/frame-samples';
import type { Swing } from '@/src/analysis/types';
import type { Session } from '@/src/storage/session-schema';
import type { OpenSessionStore, Resource } from '@/src/stores/open-session-store';

import { useStores } from './use-stores';

const LOADING_RESOURCE = { status: 'loading' } as const;

export function useSwings(session: Session): Resource<Swing[]> {
  return useResource(useStores().swings, session);
}

export function useSessionSamples(session: Session): Resource<SessionSamples> {
  return useResource(useStores().samples, session);
}

function useResource<Value>(store: OpenSessionStore<Value>, session: Session): Resource<Value> {
  useEffect(() => store.getState().retainResource(session), [store, session]);
  return useStore(store, ({ resources }) => resources[session.id] ?? LOADING_RESOURCE);
}
