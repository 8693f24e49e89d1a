import { createContext, use } from 'react';

import type { Session } from '@/src/storage/session-schema';

export const SessionContext = createContext<Session | null>(null);

/** Returns the session of the enclosing `session/[id]` route. Its status is `ready`. */
export function useCurrentSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useCurrentSession requires a SessionContext provider');
  return session;
}
