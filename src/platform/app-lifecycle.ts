import { AppState, type AppStateStatus } from 'react-native';

import type { AppLifecycle, LifecycleState } from '@/src/services/app-lifecycle';

export const appLifecycle: AppLifecycle = {
  getState: () => convertAppState(AppState.currentState),
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (status) => listener(convertAppState(status)));
    return () => subscription.remove();
  },
};

/** `unknown` counts as active, because no event may follow it to resume paused work. */
function convertAppState(status: AppStateStatus): LifecycleState {
  return status === 'inactive' || status === 'background' ? status : 'active';
}
