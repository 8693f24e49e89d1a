import { router } from 'expo-router';

/** Opens the session's Video tab, paused at `timeMs`. */
export function openVideoAt(sessionId: string, timeMs: number): void {
  router.navigate({ pathname: '/session/[id]/video', params: { id: sessionId, seekMs: timeMs } });
}
