import type { AppLifecycle, LifecycleState } from '@/src/services/app-lifecycle';

export interface FakeAppLifecycle extends AppLifecycle {
  listeners: Set<(state: LifecycleState) => void>;
  setState(state: LifecycleState): void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const listeners: FakeAppLifecycle['listeners'] = new Set();
  let currentState: LifecycleState = 'active';
  return {
    listeners,
    getState: () => currentState,
    setState(state) {
      currentState = state;
      for (const listener of [...listeners]) listener(state);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
