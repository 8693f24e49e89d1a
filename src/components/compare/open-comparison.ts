import { router } from 'expo-router';

/** Opens the Compare tab with `sessionId` on one side. */
export function openComparison(sessionId: string): void {
  router.dismissTo({ pathname: '/compare', params: { sessionIds: sessionId } });
}
