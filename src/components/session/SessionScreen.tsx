import type { ReactElement, ReactNode } from 'react';

import { EDGES_WITHOUT_BOTTOM, Screen } from '@/src/components/ui/Screen';
import { StackHeader } from '@/src/components/ui/StackHeader';
import { useSession } from '@/src/hooks/use-sessions';

import { SessionContext } from './session-context';
import { SessionFallback } from './SessionFallback';

interface SessionScreenProps {
  sessionId: string;
  /** Rendered only for a ready session, which it reads with `useCurrentSession`. */
  children: ReactNode;
}

export function SessionScreen({ sessionId, children }: SessionScreenProps): ReactElement {
  const session = useSession(sessionId);
  return (
    <Screen edges={EDGES_WITHOUT_BOTTOM} testID="session-screen">
      <StackHeader title={session?.name ?? 'Session'} />
      {session?.status === 'ready' ? (
        <SessionContext value={session}>{children}</SessionContext>
      ) : (
        <SessionFallback sessionId={sessionId} />
      )}
    </Screen>
  );
}
